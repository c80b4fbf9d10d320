// Name, specialty and licence change only through a submission that a reviewer approves.
import { randomUUID } from 'node:crypto';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { transact } from '#platform/database/transact.js';
import { claimFile } from '#platform/files.js';
import { hasExpired, hasPractice } from '#rules/accounts/licence.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { endOfDate } from '#rules/time.js';
import { fieldRefusals } from '#rules/validation.js';
import { announceAccountChange } from './sign-in-cache.js';
import { lockOpenAccount, lockProvider, readAccount } from './providers.js';
import { announceToReviewers } from './reviewers.js';

const REVIEWED_FIELDS = [
  'full_name',
  'specialty',
  'licence_number',
  'licence_country',
  'licence_expiry',
  'licence_doc_path',
];

const reviewedFieldsOf = source => Object.fromEntries(REVIEWED_FIELDS.map(field => [field, source[field]]));

const columnsFor = (details, { timezone }, status) => ({
  ...reviewedFieldsOf(details),
  licence_ends_at: endOfDate(details.licence_expiry, timezone),
  status,
  rejection_reason: null,
});

const updateProvider = ({ db }, providerId, columns) =>
  db.updateTable('providers').set(columns).where('id', '=', providerId).execute();

const updatePending = ({ db }, providerId, columns) =>
  db
    .updateTable('licence_submissions')
    .set(columns)
    .where('provider_id', '=', providerId)
    .where('status', '=', 'pending');

function refuseIfExpired({ clock }, details, { timezone }) {
  if (hasExpired(details.licence_expiry, timezone, clock.now()))
    throw accountRefusals.licence_expired().at('licence_expiry');
}

/** A provider with a practice keeps their approved details and status while a renewal waits. */
export const submitLicence = (context, providerId, request) =>
  transact(context, async tx => {
    const provider = await lockOpenAccount(tx, providerId);
    const details = reviewedFieldsOf({ ...provider, ...request });
    if (!details.specialty) throw fieldRefusals.required().at('specialty');
    refuseIfExpired(tx, details, provider);
    await claimFile(tx, {
      path: details.licence_doc_path,
      purpose: 'licence',
      ownerId: providerId,
      field: 'licence_doc_path',
    });

    await updatePending(tx, providerId, { status: 'replaced' }).execute();
    await tx.db
      .insertInto('licence_submissions')
      .values({
        id: randomUUID(),
        provider_id: providerId,
        ...details,
        status: 'pending',
        submitted_at: tx.clock.now(),
      })
      .execute();
    if (!hasPractice(provider))
      await updateProvider(tx, providerId, columnsFor(details, provider, 'pending_review'));
    await audit(tx, 'licence.submitted', providerId);
    announceAccountChange(tx, providerId);
    await announceToReviewers(tx, 'review');
    return readAccount(tx, providerId);
  });

const detailsOnFile = ({ ref }) =>
  jsonBuildObject(Object.fromEntries(REVIEWED_FIELDS.map(field => [field, ref(`providers.${field}`)]))).as(
    'on_file',
  );

/**
 * Oldest first. An item's `id` is the provider's, as the approve and reject routes take it.
 * `on_file` holds the details that a renewal would replace.
 */
export const listLicenceQueue = ({ db, provider: reviewer }, page) =>
  readPage(
    db
      .selectFrom('licence_submissions as submissions')
      .innerJoin('providers', 'providers.id', 'submissions.provider_id')
      .select([
        'providers.id',
        'provider_id',
        'submissions.id as submission_id',
        'email',
        'providers.status',
        'submitted_at',
      ])
      .select(REVIEWED_FIELDS.map(field => `submissions.${field}`))
      .select(detailsOnFile)
      .where('submissions.status', '=', 'pending')
      .where('closed_at', 'is', null)
      .where('provider_id', '<>', reviewer.id),
    page,
    { by: ['submitted_at', 'provider_id'] },
  );

const decide = (context, providerId, { submissionId, verdict, reason = null }, apply) =>
  transact(context, async tx => {
    if (providerId === tx.provider.id) throw accountRefusals.own_review();
    const provider = await lockProvider(tx, providerId);
    if (provider.closed_at) throw accountRefusals.nothing_to_review();
    const review = {
      status: verdict,
      rejection_reason: reason,
      reviewer_id: tx.provider.id,
      reviewed_at: tx.clock.now(),
    };
    const submission = await updatePending(tx, providerId, review)
      .returningAll()
      .executeTakeFirstOrThrow(() => accountRefusals.nothing_to_review());
    if (submissionId && submissionId !== submission.id) throw accountRefusals.stale_submission();

    await apply(tx, provider, submission);
    await audit(tx, `licence.${verdict}`, providerId, { submission_id: submission.id });
    announceAccountChange(tx, providerId);
    await announceToReviewers(tx, 'review');
    return readAccount(tx, providerId);
  });

export const approveLicence = (context, providerId, { submission_id: submissionId } = {}) =>
  decide(context, providerId, { submissionId, verdict: 'approved' }, (tx, provider, submission) => {
    refuseIfExpired(tx, submission, provider);
    return updateProvider(tx, providerId, columnsFor(submission, provider, 'approved'));
  });

export const rejectLicence = (context, providerId, { submission_id: submissionId, reason }) =>
  decide(context, providerId, { submissionId, verdict: 'rejected', reason }, (tx, provider) =>
    updateProvider(tx, providerId, {
      status: hasPractice(provider) ? provider.status : 'rejected',
      rejection_reason: reason,
    }),
  );

/** Every request already treats them as suspended; this stores it and tells their open apps. */
export const suspendExpiredLicences = context =>
  transact(context, async tx => {
    const suspended = await tx.db
      .updateTable('providers')
      .set({ status: 'suspended' })
      .where('status', '=', 'approved')
      .where('licence_ends_at', '<=', tx.clock.now())
      .returning('id')
      .execute();
    for (const { id } of suspended) {
      await audit(tx, 'licence.expired', id);
      announceAccountChange(tx, id);
    }
  });
