import { openApp } from './browser.js';

/** Late in the evening, a booking made a little ahead would fall past midnight and off Today. */
export function advanceToMorning(clinic) {
  const morning = new Date(clinic.now());
  morning.setUTCHours(24 + 6, 0, 0, 0);
  return clinic.advanceTo(morning);
}

/** Signs a new provider in, who has one booking today. */
export async function openWithBooking(
  clinic,
  context,
  { inMinutes, patient: details, prepare, ...options } = {},
) {
  await advanceToMorning(clinic);
  const provider = await clinic.provider({ language: options.language ?? 'en' });
  const patient = await clinic.patient({ allergies: 'Penicillin', ...details });
  const session = await clinic.book(provider, { patient, inMinutes });
  const app = await openApp(clinic, options);
  context.after(app.close);
  if (prepare) {
    await prepare(app.page.context());
    await app.page.reload();
  }
  await app.signIn(provider);
  const stored = () => clinic.patientApp.get(`/patient-service/sessions/${session.id}`);
  return { app, t: app.t, provider, session, stored };
}
