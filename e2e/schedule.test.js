import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dateIn } from '#rules/time.js';
import { scheduleRefusals } from '#rules/schedule/refusals.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests();

for (const language of LANGUAGES) {
  test(`Acceptance check 3: an overlapping rule is refused (${language})`, async () => {
    const provider = await clinic.provider({ language });
    const app = await openApp(clinic, { language, as: provider });
    const { t } = app;
    async function addMonday(start, end) {
      await app.tap(t('schedule:addRule'));
      await app.tap(t('schedule:days.1'), 'radio');
      await app.fill(t('schedule:startTime'), start);
      await app.fill(t('schedule:endTime'), end);
      await app.fill(t('schedule:price'), '200');
      await app.tap(t('save'));
    }

    await app.tab('Schedule');
    await app.see(t('schedule:empty'));
    await addMonday('09:00', '12:00');
    await app.see('SAR 200.00');
    await addMonday('11:00', '13:00');
    await app.see(scheduleRefusals.rule_overlap().textIn(language));
    await app.picture('schedule-rule');
    const { items } = await provider.get('/availability-rules');
    assert.deepEqual(
      items.map(rule => [
        rule.weekday,
        rule.start_time,
        rule.end_time,
        rule.session_minutes,
        rule.price_minor,
      ]),
      [[1, '09:00', '12:00', 60, 20_000]],
    );

    await app.tap(t('close'));
    await app.picture('schedule-discard');
    await app.tap(t('leave.stay'));
    assert.equal(await app.page.getByLabel(t('schedule:startTime')).inputValue(), '11:00');
    await app.tap(t('close'));
    await app.tap(t('leave.confirm'));
    await app.page.getByRole('button', { name: `${t('remove')}:` }).click();
    await app.tap(t('remove'));
    await app.see(t('schedule:empty'));
    await app.close();
  });

  test(`a bad value gets its message beside its field, and stays (${language})`, async context => {
    const app = await openApp(clinic, { language, as: await clinic.provider({ language }) });
    context.after(app.close);
    const { t } = app;
    const field = label => app.page.getByLabel(t(label), { exact: true });
    async function expectBeside(label, refusal) {
      const message = app.page.getByText(refusal.textIn(language), { exact: true });
      const frame = app.page
        .locator('div')
        .filter({ has: field(label) })
        .filter({ has: message })
        .last();
      await frame.waitFor();
      assert.equal(await frame.locator('input').count(), 1);
    }

    await app.tab('Schedule');
    await app.tap(t('schedule:addRule'));
    await app.tap(t('schedule:days.1'), 'radio');
    await app.fill(t('schedule:endTime'), '10:20');
    await app.fill(t('schedule:price'), '٢٠٠');
    await app.tap(t('save'));
    await expectBeside('schedule:endTime', scheduleRefusals.rule_not_multiple({ minutes: 60 }));
    await app.fill(t('schedule:price'), '0');
    await expectBeside('schedule:price', scheduleRefusals.price_missing());
    assert.equal(await field('schedule:endTime').inputValue(), '10:20');
    await app.tap(t('close'));
    await app.tap(t('leave.confirm'));

    await app.tap(t('schedule:addBlock'));
    await app.tap(t('schedule:setTimes'), 'radio');
    await app.fill(t('schedule:endTime'), '08:00');
    await app.tap(t('save'));
    await expectBeside('schedule:endTime', scheduleRefusals.end_before_start());
    // A time that whole days hide no longer stands in the way.
    await app.fill(t('schedule:endTime'), '');
    await app.tap(t('schedule:wholeDays'), 'radio');
    await app.tap(t('save'));
    await app.see(t('schedule:blockAdded'));
  });

  test(`a refused block lists its sessions, and a free day is blocked (${language})`, async () => {
    const provider = await clinic.provider({ language });
    const hours = { start_time: '09:00', end_time: '12:00', session_minutes: 60, price_minor: 20_000 };
    for (const weekday of [0, 1, 3]) await provider.post('/availability-rules', { ...hours, weekday });
    const session = await clinic.book(provider, { inMinutes: 0 });
    const day = dateIn(session.starts_at, provider.timezone);
    const app = await openApp(clinic, { language, as: provider });
    const { t } = app;
    async function block(date) {
      await app.fill(t('schedule:firstDay'), date);
      await app.fill(t('schedule:lastDay'), date);
      await app.tap(t('save'));
    }

    await app.tab('Schedule');
    const onGrid = app.page.getByRole('button', { name: /^[\d:]+ Omar Farouk, / }).first();
    await onGrid.waitFor();
    await app.tap(t('schedule:addBlock'));
    await app.fill(t('schedule:reason'), 'Conference');
    await block(day);
    await app.page.getByRole('dialog').getByText('Omar Farouk').waitFor();
    await app.picture('schedule-block');
    await block(addDays(day, 2));
    await app.see(t('schedule:blocks'));
    await app.see('Conference');
    await app.picture('schedule');
    await app.tap(t('schedule:previousWeek'));
    await onGrid.waitFor({ state: 'detached' });
    await app.tap(t('schedule:thisWeek'));
    await onGrid.click();
    await app.see(t('sessions:openPatient'));
    await app.close();
  });

  test(`the team is listed, and settings change the zone and password (${language})`, async () => {
    await clinic.provider({ full_name: 'Huda Nasser', specialty: 'therapist' });
    const provider = await clinic.provider({ language });
    const app = await openApp(clinic, { language, as: provider });
    const { t } = app;

    await app.tap(t('menu'));
    await app.tap(t('places.Team'));
    await app.see('Huda Nasser');
    await app.picture('team');
    await app.tap(t('back'));
    await app.tap(t('menu'));
    await app.tap(t('places.Settings'));
    await app.picture('settings');

    await app.tapText('Asia/Riyadh');
    await app.tap(t('settings:timeZone'));
    await app.fill(t('search'), 'cairo');
    await app.tap('Africa/Cairo', 'radio');
    await app.tap(t('save'));
    await app.see(t('settings:timeZoneChanged'));

    const password = 'another long password';
    await app.tap(t('settings:changePassword'));
    await app.fill(t('settings:currentPassword'), provider.password);
    await app.fill(t('settings:newPassword'), password);
    await app.tap(t('save'));
    await app.see(t('settings:passwordChanged'));
    await app.tap(t('settings:signOut'));
    await app.see(t('settings:signOutTitle'));
    await app.tap(t('settings:signOut'));
    await app.control(t('account:signIn')).waitFor();

    const signedIn = await clinic.stranger.post('/auth/login', { email: provider.email, password });
    assert.equal(signedIn.provider.timezone, 'Africa/Cairo');
    await app.close();
  });
}
