import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { statusAt } from '#rules/accounts/licence.js';
import { generalRefusals } from '#rules/general-refusals.js';

/** Every column but the password's hash. */
export const PROVIDER_COLUMNS = [
  'id',
  'full_name',
  'email',
  'specialty',
  'licence_number',
  'licence_country',
  'licence_expiry',
  'licence_ends_at',
  'licence_doc_path',
  'status',
  'rejection_reason',
  'is_reviewer',
  'language',
  'timezone',
  'created_at',
  'closed_at',
].map(column => `providers.${column}`);

export const asOfNow = (provider, now) => ({ ...provider, status: statusAt(provider, now) });

const selectProviders = db => db.selectFrom('providers').select(PROVIDER_COLUMNS);

const byId = (db, providerId) => selectProviders(db).where('id', '=', providerId);

export const readProvider = async ({ db, clock }, providerId) =>
  asOfNow(await oneOrNotFound(byId(db, providerId)), clock.now());

/** Reads a provider afresh, and makes other changes to their account or calendar wait. */
export const lockProvider = async ({ db, clock }, providerId) =>
  asOfNow(await oneOrNotFound(byId(db, providerId).forNoKeyUpdate()), clock.now());

/** Like `lockProvider`, but an account that a deletion request has closed is a 404. */
export async function lockOpenAccount(tx, providerId) {
  const provider = await lockProvider(tx, providerId);
  if (provider.closed_at) throw generalRefusals.not_found();
  return provider;
}

const selectOpenAccounts = db => selectProviders(db).where('closed_at', 'is', null);

export const findOpenAccount = ({ db }, email) =>
  selectOpenAccounts(db).select('password_hash').where('email', '=', email).executeTakeFirst();

/** The team: approved clinicians whose licence is valid now. */
export const selectPractising = ({ db, clock }) =>
  selectOpenAccounts(db).where('status', '=', 'approved').where('licence_ends_at', '>', clock.now());

const BY_NAME = { by: ['full_name', 'id'] };

export const listPractising = (context, page) => readPage(selectPractising(context), page, BY_NAME);

export async function listOpenAccounts({ db, clock }, page) {
  const list = await readPage(selectOpenAccounts(db), page, BY_NAME);
  return { ...list, items: list.items.map(provider => asOfNow(provider, clock.now())) };
}

/** The provider as they see themselves, with their latest licence submission. */
export async function readAccount(context, providerId) {
  const provider = await readProvider(context, providerId);
  const submission = await context.db
    .selectFrom('licence_submissions')
    .selectAll()
    .where('provider_id', '=', providerId)
    .where('status', '<>', 'replaced')
    .orderBy('submitted_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { ...provider, auth_user_id: provider.id, submission: submission ?? null };
}
