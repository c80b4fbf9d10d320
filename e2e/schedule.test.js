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
    await app.page.getByRole('button', { name: `${t('remove')}:` }).click();
    await app.tap(t('remove'));
    await app.see(t('schedule:empty'));
    await app.close();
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
    const onGrid = app.page.getByRole('button', { name: /^Omar Farouk, / }).first();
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
