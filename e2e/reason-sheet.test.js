import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { openWithBooking } from './support/booked.js';
import { typedIn } from './support/notes.js';

const clinic = clinicForTests();

test('closing a sheet asks before it drops a typed reason', async context => {
  const { app, t, stored } = await openWithBooking(clinic, context);
  await app.tapText(t('sessions:status.booked'));
  await app.tap(t('sessions:cancel.action'));
  await app.fill(t('sessions:cancel.reason'), 'I am unwell');
  await app.tap(t('close'));
  await app.tap(t('leave.stay'));
  assert.equal(await typedIn(app, 'sessions:cancel.reason'), 'I am unwell');

  await app.tap(t('close'));
  await app.tap(t('leave.confirm'));
  await app.page.getByText(t('sessions:cancel.title')).waitFor({ state: 'hidden' });
  assert.equal((await stored()).status, 'booked');
});
