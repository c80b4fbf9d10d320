import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leftToRight } from '#rules/text.js';
import { clinicForTests } from '#test/clinic.js';
import { openWithBooking } from './support/booked.js';
import { LANGUAGES } from './support/browser.js';

const clinic = clinicForTests();

test('Acceptance check 4: Join is disabled 20 minutes before the start, and enabled at 9', async context => {
  const { app, t } = await openWithBooking(clinic, context, { inMinutes: 20 });
  assert.equal(await app.control(t('sessions:join')).isDisabled(), true);
  await clinic.advance(11 * 60);
  await app.see(t('today:inMinutes', { minutes: 9 }));
  assert.equal(await app.control(t('sessions:join')).isEnabled(), true);
});

for (const language of LANGUAGES) {
  test(`a short call says why it did not count, and a full one completes (${language})`, async context => {
    const { app, t, session, stored } = await openWithBooking(clinic, context, { language });
    await app.see(t('today:next'));
    await app.picture('today');
    await app.tap(t('sessions:join'));
    await app.see(t('call:phase.waiting'));
    await app.tap(t('call:end'));
    await app.see(t('notes:text'));
    await app.see(t('call:tooShort.body'));
    await app.picture('too-short');
    await app.tap(t('back'));
    await app.page.getByText(t('call:tooShort.body'), { exact: true }).waitFor();
    assert.equal((await stored()).status, 'in_progress');

    await app.tap(t('sessions:join'));
    await app.see(t('call:phase.waiting'));
    const patientSide = await clinic.joinCall(session);
    context.after(patientSide.close);
    await app.see(t('call:phase.together'));
    await app.see(t('call:noMedia'));
    await clinic.advance(30 * 60);
    await app.see(/^30:\d\d$/);
    await app.tap(t('call:mute'));
    await app.see(t('call:youMuted'));
    await app.picture('call-placeholder');
    await app.tap(t('call:end'));
    await app.see(t('notes:text'));
    await app.tap(t('back'));
    await app.see(t('sessions:facts.together'));
    await patientSide.next('call.ended');
    assert.equal((await stored()).status, 'completed');

    await app.tap(t('back'));
    await app.see(t('today:noMore'));
    await app.tab('Patients');
    await app.fill(t('patients:search'), 'nobody');
    await app.see(t('noMatches'));
    await app.fill(t('patients:search'), 'faro');
    await app.picture('patients');
    await app.tapText(t('patients:sex.male'));
    await app.see('Penicillin');
    await app.picture('patient');
  });
}

for (const language of LANGUAGES) {
  test(`a session shows whom to ring, and cancelling needs a reason and refunds (${language})`, async context => {
    const contacts = { phone: '+966 50 123 4567', emergency_contact: 'سلمى (أخته) +966 55 765 4321' };
    const { app, t, session, stored } = await openWithBooking(clinic, context, {
      language,
      patient: contacts,
    });
    await clinic.pay(session);
    await app.tapText(t('sessions:status.booked'));
    await app.see(contacts.phone);
    await app.see(`سلمى (أخته) ${leftToRight('+966 55 765 4321')}`);
    await app.picture('session');
    await app.tap(t('sessions:cancel.action'));
    await app.page.getByRole('dialog').getByText('SAR 200.00').waitFor();
    await app.see(t('sessions:cancel.late'));
    await app.tap(t('sessions:cancel.confirm'));
    await app.page.locator('[aria-invalid=true]').waitFor();
    await app.picture('cancel');
    await app.fill(t('sessions:cancel.reason'), 'Called to the ward');
    await app.tap(t('sessions:cancel.confirm'));
    await app.see(t('sessions:cancel.done'));
    const { cancel_reason: reason, payment_status: payment } = await stored();
    assert.deepEqual([reason, payment], ['Called to the ward', 'refunded']);
  });
}

test('offline, Today and Schedule keep what they had, and Join says that it needs a connection', async context => {
  const { app, t } = await openWithBooking(clinic, context);
  await app.tab('Schedule');
  const onGrid = app.control(/ Omar Farouk, /);
  await onGrid.waitFor();
  const failed = app.page.waitForEvent('requestfailed', request => request.url().includes('/sessions?from'));
  await app.page.route(/\/(sessions|availability-\w+)\?/, route => route.abort());
  await clinic.advance(1);
  await failed;
  await app.page.context().setOffline(true);
  await onGrid.waitFor();
  await app.tab('Today');
  await app.see(t('sessions:joinOffline'));
  assert.equal(await app.control(t('sessions:join')).isDisabled(), true);
});

test('a missed session needs action, and can be marked a no-show', async context => {
  const { app, t, stored } = await openWithBooking(clinic, context);
  await app.see(t('today:next'));
  await clinic.advance(70 * 60);
  await app.see(t('today:needsAction'));
  await app.tapText(t('sessions:status.booked'));
  await app.tap(t('sessions:noShow.action'));
  await app.tap(t('sessions:noShow.confirm'));
  await app.see(new RegExp(`^${t('sessions:status.no_show')}$`));
  assert.equal((await stored()).status, 'no_show');
});
