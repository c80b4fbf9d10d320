// Everything of a provider's that is neither a clinical record nor a money record.
import { forgetFailures } from '#features/accounts/passwords.js';
import { react } from '#platform/reactions.js';

const OWN_TABLES = ['licence_submissions', 'reset_codes', 'availability_rules', 'availability_blocks'];

const NO_PROFILE = {
  email: null,
  password_hash: null,
  licence_expiry: null,
  licence_ends_at: null,
  licence_doc_path: null,
  rejection_reason: null,
  language: 'en',
  timezone: 'UTC',
};
const NO_AUTHOR = { full_name: '', specialty: null, licence_number: null, licence_country: null };

async function eraseDrafts({ db }, providerId) {
  const drafts = db
    .selectFrom('prescriptions')
    .select('id')
    .where('provider_id', '=', providerId)
    .where('status', '=', 'draft');
  await db.deleteFrom('prescription_items').where('prescription_id', 'in', drafts).execute();
  await db.deleteFrom('prescriptions').where('id', 'in', drafts).execute();
}

async function eraseFiles({ db }, providerId) {
  await db
    .updateTable('bank_accounts')
    .set({ letter_path: null })
    .where('provider_id', '=', providerId)
    .execute();
  await db
    .deleteFrom('files')
    .where('owner_id', '=', providerId)
    .where('purpose', '<>', 'prescription')
    .execute();
}

/** Someone who never had a patient authored nothing, so their name and licence number go too. */
async function eraseProfile({ db }, providerId) {
  const hadPatient = await db
    .selectFrom('care_links')
    .select('patient_id')
    .where('provider_id', '=', providerId)
    .limit(1)
    .executeTakeFirst();
  await db
    .updateTable('providers')
    .set({ ...NO_PROFILE, ...(!hadPatient && NO_AUTHOR) })
    .where('id', '=', providerId)
    .execute();
}

/** Other features erase their share in a `provider.erased` reaction. */
export async function eraseProvider(tx, { id, email }) {
  await react(tx, 'provider.erased', { id });
  for (const table of OWN_TABLES) await tx.db.deleteFrom(table).where('provider_id', '=', id).execute();
  // Each signed PDF carries its own copy of the certificate, so only the power to sign is lost.
  await tx.db.deleteFrom('certificates').where('holder', '=', id).execute();
  await forgetFailures(tx, email);
  await eraseDrafts(tx, id);
  await eraseFiles(tx, id);
  await eraseProfile(tx, id);
}
