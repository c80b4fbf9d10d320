// The tour's legs for everyone who is not seeing patients.
import { addDays, dateIn, DAY, MINUTE, SECOND } from '#rules/time.js';
import { APPLICANT, CAST, REVIEWER, sampleAccount } from './tour-people.js';

export async function signedOut({ open }) {
  const { t, tap, fill, stop, sheet, back } = await open();
  await stop('sign-in', t('account:welcome.title'));
  await tap('account:forgotPassword');
  await stop('reset-request', t('account:reset.hint'));
  await tap('account:reset.haveCode');
  await stop('reset-code', t('account:reset.save'));
  await back();
  await tap('account:signUp.title');
  await stop('sign-up', t('account:signUp.hint'));
  await tap('account:licence.country');
  await sheet('country-sheet', t('account:licence.country'));
  await fill('account:email', 'huda@');
  await tap('account:licence.submit');
  await stop('sign-up-errors', t('account:signUp.hint'));
  await back();
  await sheet('discard-sheet', t('leave.body'));
}

export async function applicant({ clinic, language, open }) {
  const { colleague, rejection } = CAST[language];
  const pending = await open(await sampleAccount(clinic, APPLICANT));
  await pending.stop('licence-pending', pending.t('account:status.pending_review.hint'));

  const account = await clinic.pendingProvider({ full_name: colleague });
  await (
    await sampleAccount(clinic, REVIEWER)
  ).post(`/review/licences/${account.id}/reject`, { reason: rejection });
  const { t, tap, stop } = await open(account);
  await stop('licence-rejected', rejection);
  await tap('account:status.rejected.action');
  await stop('licence-form', t('account:licence.submit'));
}

export async function reviewer({ clinic, language, open }) {
  const { colleague } = CAST[language];
  const holder = await clinic.provider({ full_name: colleague, specialty: 'therapist' });
  const account = { holder_name: colleague, iban: 'SA4420000001234567891234', password: holder.password };
  await holder.post('/bank-accounts', account);

  const { t, tap, tapRow, stop, sheet, back } = await open(await sampleAccount(clinic, REVIEWER));
  await stop('licence-queue', APPLICANT.full_name);
  await tapRow(APPLICANT.full_name);
  await stop('licence-review', t('review:submitted'));
  await tap('review:approve');
  await sheet('approve-sheet', t('review:approveTitle'));
  await tap('review:reject');
  await sheet('reject-sheet', t('review:rejectTitle'));
  await back();
  await tapRow(colleague);
  await stop('bank-review', t('finances:review.hint'));
  await tap('finances:review.reject');
  await sheet('bank-reject-sheet', t('finances:review.reason'));
}

/** A new practice with nothing in it, whose licence then runs out. */
export async function suspended({ clinic, language, open }) {
  const { colleague, patient } = CAST[language];
  const expiry = addDays(dateIn(clinic.now(), 'Asia/Riyadh'), 1);
  const account = await clinic.provider({ full_name: colleague, licence_expiry: expiry });
  const fresh = await open(account);
  await fresh.stop('today-empty', fresh.t('today:empty'));
  for (const [tab, sign] of [
    ['Schedule', 'schedule:empty'],
    ['Chats', 'chat:empty'],
    ['Patients', 'patients:empty'],
    ['Finances', 'finances:transactions.none'],
  ]) {
    await fresh.tab(tab);
    await fresh.stop(`${tab.toLowerCase()}-empty`, fresh.t(sign));
  }
  await fresh.close();

  await clinic.book(account, { patient, inMinutes: (5 * DAY) / MINUTE });
  await clinic.advance((3 * DAY) / SECOND);
  const { t, tap, stop, back } = await open(account);
  await stop('licence-suspended', t('account:status.suspended.hint'));
  await tap('tabs.Patients');
  await stop('suspended-patients', patient.full_name);
  await back();
  await tap('tabs.Finances');
  await stop('suspended-finances', t('finances:balance.hold'));
}
