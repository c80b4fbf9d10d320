// The tour's legs for the sample psychiatrist.
import { randomUUID } from 'node:crypto';
import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { addDays, dateIn, MINUTE, wallClockInstant, weekdayOf } from '#rules/time.js';
import { earlierBy } from '../../server/demo/samples/past.js';
import { holdVisit } from '../../server/demo/samples/visits.js';
import { CAST, PSYCHOLOGIST, sampleAccount } from './tour-people.js';

const TUESDAY = 2;

/** Moves to a working morning after the sample bookings, and books it. Gives its first session, about to start. */
async function bookMorning(clinic, provider, patient) {
  const booked = await clinic.db
    .selectFrom('sessions')
    .selectAll()
    .where('provider_id', '=', provider.id)
    .where('status', '=', 'booked')
    .orderBy('starts_at')
    .execute();
  for (const session of booked) await holdVisit(earlierBy(clinic.context, 0), provider, session);
  const lastBooked = dateIn(booked.at(-1).ends_at, provider.timezone);
  const tuesday = addDays(lastBooked, (TUESDAY + 7 - weekdayOf(lastBooked)) % 7 || 7);
  const nine = wallClockInstant(tuesday, 9 * 60, provider.timezone);
  await clinic.advanceTo(nine - 9 * MINUTE);

  const others = [...new Set(booked.map(session => session.patient_id))].filter(id => id !== patient.id);
  const sessions = [];
  for (const [index, id] of [patient.id, ...others].entries()) {
    const inMinutes = (nine - clinic.now()) / MINUTE + index * 90 + 0.1;
    sessions.push(await clinic.book(provider, { patient: { id }, inMinutes }));
    await clinic.pay(sessions.at(-1));
  }
  return sessions[0];
}

export async function day({ clinic, language, open }) {
  const { patient, note } = CAST[language];
  const provider = await sampleAccount(clinic);
  const session = await bookMorning(clinic, provider, patient);
  const { t, page, tap, tapRow, choose, tab, fill, stop, sheet, back } = await open(provider);
  await stop('today', t('today:next'));

  await tab('Schedule');
  await stop('schedule', t('schedule:legend.booked'));
  await tap('schedule:addRule');
  await sheet('hours-sheet', t('schedule:price'));
  await tap('schedule:addBlock');
  await sheet('block-sheet', t('schedule:firstDay'));
  await page
    .getByRole('button', { name: t('remove') })
    .first()
    .click();
  await sheet('remove-hours-sheet', t('schedule:removeRule'));

  await tab('Chats');
  await stop('chats', patient.full_name);
  await tapRow(patient.full_name);
  await page.getByLabel(t('chat:message'), { exact: true }).waitFor();
  await stop('chat', patient.full_name);
  await back();

  await tab('Today');
  await tapRow(patient.full_name);
  await stop('session', t('sessions:openPatient'));
  await tap('sessions:cancel.action');
  await sheet('cancel-sheet', t('sessions:cancel.title'));
  await clinic.advanceTo(session.starts_at);
  await tap('sessions:join');
  await page.getByText(t('call:phase.together'), { exact: true }).waitFor();
  await tap('call:cameraOff');
  await stop('call', t('call:phase.together'));
  await clinic.advance(6 * 60);
  await tap('call:end');

  await fill('notes:text', note);
  await tap('notes:risks.none', 'radio');
  await choose('7');
  await stop('notes', t('notes:locks'));
  await tap('notes:submit');
  await stop('note-submitted', t('notes:addAddendum'));
}

export async function record({ clinic, language, open }) {
  const { patient, diagnosis, interventions, goal, instructions } = CAST[language];
  const provider = await sampleAccount(clinic);
  const { t, page, tap, tapRow, choose, tab, fill, stop, sheet, back } = await open(provider);
  await tab('Patients');
  await stop('patients', t('patients:sex.female'));
  await tapRow(patient.full_name);
  await stop('patient', t('prescriptions:status.signed'));

  await tap('plans:new');
  await fill('plans:diagnosis', diagnosis);
  await fill('plans:interventions', interventions);
  await fill('plans:reviewDate', addDays(dateIn(clinic.now(), provider.timezone), 60));
  await tap('plans:addGoal');
  await fill('plans:goal', goal);
  await fill('plans:targetDate', addDays(dateIn(clinic.now(), provider.timezone), 30));
  await stop('plan-editor', t('plans:addGoal'));
  await tapRow(t('plans:save', { version: 1 }));
  await tapRow(t('plans:active'));
  await sheet('plan-sheet', goal);

  await tap('prescriptions:new');
  await fill('prescriptions:fields.diagnosis', diagnosis);
  await fill('prescriptions:fields.name', 'Melatonin');
  await fill('prescriptions:fields.dose', '2 mg');
  await tap('prescriptions:fields.form');
  await stop('form-sheet', FORMS.capsule[language]);
  await choose(FORMS.tablet[language]);
  await tap('prescriptions:fields.frequency');
  await choose(FREQUENCIES.once_daily[language]);
  await fill('prescriptions:fields.duration_days', '14');
  await fill('prescriptions:fields.quantity', '14');
  await fill('prescriptions:fields.instructions', instructions);
  await stop('prescription-editor', t('prescriptions:saving.saved'));
  await tap('prescriptions:review');
  await stop('prescription-review', t('prescriptions:checks.title'));
  await tap('prescriptions:sign.action');
  await stop('sign-sheet', t('prescriptions:sign.title'));
  await fill('prescriptions:sign.password', provider.password);
  await tap('prescriptions:sign.confirm');
  await stop('prescription', t('prescriptions:readOnly'));
  await tap('prescriptions:openPdf');
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await stop('document', /RX-/);
  await back();
  await tap('prescriptions:void.action');
  await sheet('void-sheet', t('prescriptions:void.title'));
}

export async function money({ clinic, open }) {
  const { t, tap, tapRow, tab, fill, stop, sheet } = await open(await sampleAccount(clinic));
  await tab('Finances');
  await stop('finances', t('finances:earnings.year'));
  await tap('finances:statement.open');
  await sheet('statement-sheet', t('finances:statement.title'));
  await tapRow(t('finances:kind.fee'));
  await sheet('earnings-sheet', t('finances:story.net'));
  await tap('finances:request.title');
  await fill('finances:request.amount', '500', { currency: 'SAR' });
  await stop('payout', t('finances:request.all'));
  await tap('finances:request.send');
  await stop('payout-sheet', t('finances:request.confirmTitle'));
  await tap('finances:request.confirm');
  await tap('finances:payouts.title', 'radio');
  await stop('payouts', t('finances:payouts.status.requested'));
  await tapRow(t('finances:bank.title'));
  await stop('bank-account', t('finances:bank.saved'));
  await tap('finances:bank.change');
  await stop('bank-account-form', t('finances:bank.changeHint'));
}

export async function office({ clinic, language, open }) {
  const { referral, patient } = CAST[language];
  const provider = await sampleAccount(clinic);
  const sender = await sampleAccount(clinic, PSYCHOLOGIST);
  const [{ id }] = (await sender.get('/patients')).items;
  await sender.post('/referrals', {
    id: randomUUID(),
    to_provider_id: provider.id,
    patient_id: id,
    note: referral,
  });

  const { t, page, tap, tapRow, stop, sheet, place, back } = await open(provider);
  await tap('menu');
  await sheet('menu-sheet', t('places.Team'));
  await place('Team');
  await stop('team', PSYCHOLOGIST.full_name);
  await tapRow(t('team:refer'));
  await stop('referral', t('team:form.privacy'));
  await tap('team:form.patient');
  await sheet('patient-sheet', patient.full_name);
  await back();
  await tap('team:lists.received', 'radio');
  await stop('referrals', referral);
  await back();

  await place('LicenceStatus');
  await stop('licence-approved', t('account:status.approved.hint'));
  await back();
  await place('Settings');
  await stop('settings', t('settings:changePassword'));
  await tapRow(t('settings:timeZone'));
  await sheet('time-zone-sheet', t('settings:timeZoneHint'));
  await tap('settings:changePassword');
  await sheet('password-sheet', t('settings:currentPassword'));
  await tap('settings:signOut');
  await sheet('sign-out-sheet', t('settings:signOutTitle'));
  await tap('settings:deletion.title');
  await stop('data-deletion', t('settings:deletion.retype'));

  await page.clock.setSystemTime(Date.now() + 16 * MINUTE);
  await stop('lock', t('lock:title'));
}
