// A referral shows a colleague the patient's name, age and a note. It opens no record.
import { selectPractising } from '#features/accounts/providers.js';
import { requireOwnPatient } from '#features/patients/care.js';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { findRepeat, insertOnce } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { referralRefusals } from '#rules/referrals/refusals.js';
import { ageOn, dateIn } from '#rules/time.js';

const selectReferrals = ({ db }) =>
  db
    .selectFrom('referrals')
    .innerJoin('patients', 'patients.id', 'referrals.patient_id')
    .innerJoin('providers', 'providers.id', 'referrals.from_provider_id')
    .selectAll('referrals')
    .select([
      'patients.full_name as patient_name',
      'birth_date',
      'providers.full_name as from_provider_name',
    ]);

const present = ({ clock, provider }, row) => ({
  ...row,
  patient_age: Math.max(0, ageOn(row.birth_date, dateIn(clock.now(), provider.timezone))),
});

async function requireColleague(context, providerId) {
  if (providerId === context.provider.id) throw referralRefusals.referral_to_self().at('to_provider_id');
  await selectPractising(context)
    .where('id', '=', providerId)
    .executeTakeFirstOrThrow(() => referralRefusals.colleague_not_practising().at('to_provider_id'));
}

async function send(tx, referral) {
  await requireOwnPatient(tx, referral.patient_id);
  await requireColleague(tx, referral.to_provider_id);
  const { row, created } = await insertOnce(tx, 'referrals', referral, { created_at: tx.clock.now() });
  if (created) {
    await audit(tx, 'referral.sent', row.patient_id, { referral_id: row.id, to: row.to_provider_id });
    announceChange(tx, row.to_provider_id, 'referrals');
  }
  return row;
}

export const referPatient = (context, request) =>
  transact(context, async tx => {
    const referral = { ...request, from_provider_id: tx.provider.id };
    const { id } = (await findRepeat(tx, 'referrals', referral)) ?? (await send(tx, referral));
    return present(tx, await selectReferrals(tx).where('referrals.id', '=', id).executeTakeFirstOrThrow());
  });

/** Newest first. */
export async function listReceivedReferrals(context, page) {
  const { provider } = context;
  const received = selectReferrals(context).where('to_provider_id', '=', provider.id);
  const list = await readPage(received, page, {
    by: ['referrals.created_at', 'referrals.id'],
    order: 'desc',
  });
  if (list.items.length > 0)
    await audit(context, 'referrals.read', provider.id, { referral_ids: list.items.map(({ id }) => id) });
  return { ...list, items: list.items.map(row => present(context, row)) };
}
