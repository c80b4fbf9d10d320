import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { clinicForTests } from '#test/clinic.js';
import { SERTRALINE } from '#test/medicines.js';
import { LANGUAGES } from './support/browser.js';
import { fieldOf, inputOf, pickDrug, practiceOf, prescribe, sharedBy, sign } from './support/prescribing.js';

const clinic = clinicForTests();

async function assertAbsent(app, ...keys) {
  for (const key of keys) assert.equal(await app.control(app.t(`prescriptions:${key}`)).count(), 0, key);
}

for (const language of LANGUAGES) {
  test(`Acceptance check 8: only a psychiatrist signs, and it is then read-only with a PDF (${language})`, async () => {
    const { provider, patient, list, openProfile } = await practiceOf(clinic, { language });
    const app = await openProfile();
    const { t } = app;
    await prescribe(app, provider.password);
    const [signed] = await list();
    assert.deepEqual(await sharedBy(app, t('documents:share')), await provider.get(signed.pdf_path));
    await app.tap(t('back'));
    await app.see(t('prescriptions:readOnly'));
    await assertAbsent(app, 'edit', 'sign.action');
    assert.equal(await app.page.getByRole('textbox').filter({ visible: true }).count(), 0);
    assert.deepEqual(
      JSON.parse(await sharedBy(app, t('prescriptions:exportFhir'))).entry,
      (await fhirOf(provider, signed)).entry,
    );

    const colleague = await (
      await practiceOf(clinic, { language, specialty: 'psychologist', patient })
    ).openProfile();
    await colleague.see(signed.serial);
    await colleague.see('50 mg');
    await assertAbsent(colleague, 'new', 'renew.action');
    await colleague.tapText(signed.serial);
    await colleague.see(t('prescriptions:readOnly'));
    await assertAbsent(colleague, 'sign.action', 'void.action', 'renew.action', 'replace.action');
    await colleague.close();

    await app.tap(t('prescriptions:void.action'));
    await app.fill(t('prescriptions:void.reason'), 'Wrong dose');
    await app.tap(t('prescriptions:void.confirm'));
    await app.tap(t('prescriptions:openVoidPdf'));
    assert.deepEqual(
      await sharedBy(app, t('documents:share')),
      await provider.get((await list())[0].void_pdf_path),
    );
    await app.tap(t('back'));
    await app.picture('prescription-voided');
    await app.tap(t('back'));
    await app.see(t('prescriptions:current.none'));
    await app.close();
  });

  test(`a prescription is renewed, and the renewal is replaced through a washout warning (${language})`, async () => {
    const { provider, signed, list, openProfile } = await practiceOf(clinic, { language });
    const original = await signed([{ ...SERTRALINE, name: 'Phenelzine', dose: '60 mg' }]);
    const app = await openProfile();
    const t = (key, values) => app.t(`prescriptions:${key}`, values);
    await app.tap(t('renew.action'));
    await app.tap(t('review'));
    await app.see(t('checks.checked'));
    assert.equal(await app.page.getByText(t('checks.caution', { kind: '' })).count(), 0);
    await sign(app, provider.password);

    await app.tap(t('replace.action'));
    await app.fill(fieldOf(app, 'name'), 'sertr');
    await pickDrug(app, 'Sertraline');
    assert.equal(await inputOf(app, 'dose').inputValue(), '', "another drug's dose is not carried over");
    await app.tap('50 mg');
    await app.see(t('checks.serious', { kind: t('checks.kinds.interaction') }));
    await app.picture('replace-editor');
    await app.tap(t('review'));
    await app.fill(t('checks.reason'), 'Starts after the washout');
    await app.picture('replace-review');
    await sign(app, provider.password);
    await app.see(t('checks.kept'));

    const [replacement, renewal, first] = await list();
    assert.deepEqual([first.status, renewal.status, replacement.status], ['signed', 'voided', 'signed']);
    assert.deepEqual([renewal.renews_id, replacement.replaces_id], [original.id, renewal.id]);
    await app.tap(app.t('back'));
    await app.see(t('timeline.replaced', { serial: `\u2066${replacement.serial}` }));
    await app.tap(app.t('back'));
    await app.page
      .getByText(t('timeline.renewed', { serial: `\u2066${renewal.serial}` }))
      .filter({ visible: true })
      .scrollIntoViewIfNeeded();
    await app.picture('profile-timeline');
    await app.close();
  });
}

async function fhirOf(provider, { id }) {
  const headers = { authorization: `Bearer ${await provider.token()}` };
  return (await fetch(`${clinic.url}/prescriptions/${id}/fhir`, { headers })).json();
}

test('an open PDF turns into the void copy when another device voids it', async () => {
  const { provider, signed, openProfile } = await practiceOf(clinic);
  const { id, serial } = await signed();
  const app = await openProfile();
  await app.tapText(serial);
  await app.tap(app.t('prescriptions:openPdf'));
  await app.control(app.t('documents:share')).waitFor();
  const fetching = app.page.waitForRequest(async request =>
    request.url().endsWith((await voiding).void_pdf_path),
  );
  const voiding = provider.post(`/prescriptions/${id}/void`, { reason: 'Wrong patient' });
  await fetching;
  assert.deepEqual(
    await sharedBy(app, app.t('documents:share')),
    await provider.get((await voiding).void_pdf_path),
  );
  await app.close();
});

test('a lost reply to Sign leaves one prescription, one serial and one PDF', async () => {
  const { provider, draft, list, openProfile } = await practiceOf(clinic);
  const { id } = await draft();
  const app = await openProfile();
  await app.tapText('Sertraline');
  await app.tap(app.t('prescriptions:review'));
  await app.page.route('**/sign', route => route.fetch().then(() => route.abort()), { times: 1 });
  await sign(app, provider.password);
  const [record, ...others] = await list();
  await app.see(record.serial);
  assert.deepEqual(others, []);
  assert.deepEqual(
    await provider.post(`/prescriptions/${id}/sign`, { password: provider.password, revision: 1 }),
    record,
  );
  const files = await clinic.db
    .selectFrom('files')
    .select('id')
    .where('owner_id', '=', provider.id)
    .where('purpose', '=', 'prescription')
    .execute();
  assert.equal(files.length, 1);
  await app.close();
});

test('from the profile, a usual drug takes 8 taps, a recent one 6 and a renewal 4', async () => {
  const { provider, list, openProfile } = await practiceOf(clinic);
  const app = await openProfile();
  const t = key => app.t(`prescriptions:${key}`);
  await app.control(t('new')).waitFor();
  // The page counts, and text goes only where the app or a tap has put the focus.
  await app.page.evaluate(() => document.addEventListener('pointerdown', () => (window.taps += 1), true));
  async function type(label, text) {
    await app.control(label, 'textbox').and(app.page.locator(':focus')).waitFor();
    await app.page.keyboard.type(text);
  }
  async function tapsToSign(write) {
    await app.page.evaluate(() => (window.taps = 0));
    await write();
    await app.tap(t('review'));
    await app.tap(t('sign.action'));
    await type(t('sign.password'), provider.password);
    await app.tap(t('sign.confirm'));
    await app.see(t('readOnly'));
    const taps = await app.page.evaluate(() => window.taps);
    await app.tap(app.t('back'));
    return taps;
  }

  const usual = await tapsToSign(async () => {
    await app.tap(t('new'));
    await type(t('fields.diagnosis'), 'Panic disorder');
    await inputOf(app, 'name').click();
    await type(t('fields.name'), 'sertr');
    await app.picture('editor-names');
    await pickDrug(app, 'Sertraline');
    await app.picture('editor-offers');
    await app.tap('50 mg');
    await app.tap(FREQUENCIES.once_daily.en);
    await type(t('fields.duration_days'), '30');
  });
  const renewal = await tapsToSign(() => app.tap(t('renew.action')));
  const recent = await tapsToSign(async () => {
    await app.tap(t('new'));
    await app.picture('editor-recent');
    await app.tap('Panic disorder');
    await app.control(t('offers.lines'), 'group').getByRole('button').click();
  });

  assert.deepEqual({ usual, recent, renewal }, { usual: 8, recent: 6, renewal: 4 });
  const written = (await list()).map(({ status, diagnosis, items: [item] }) => [
    status,
    diagnosis,
    ...Object.keys(SERTRALINE).map(field => item[field]),
  ]);
  assert.deepEqual(written, Array(3).fill(['signed', 'Panic disorder', ...Object.values(SERTRALINE)]));
  await app.close();
});
