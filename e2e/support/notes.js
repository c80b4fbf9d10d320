/** From Today, opens the notes of the provider's only session. */
export async function openNotes(app) {
  await app.tapText(app.t('sessions:status.booked'));
  await app.tap(app.t('notes:open'));
}

export const typedIn = (app, key) => app.control(app.t(key), 'textbox').inputValue();

export async function submitNote(app, text, risk = 'none') {
  await app.fill(app.t('notes:text'), text);
  await app.tap(app.t(`notes:risks.${risk}`), 'radio');
  await app.tap(app.t('notes:submit'));
}

export const notesOf = async (provider, session) =>
  (await provider.get(`/session-notes?patient_id=${session.patient_id}`)).items;
