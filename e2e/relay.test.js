import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startClinic } from '#test/clinic.js';
import { openWithBooking } from './support/booked.js';
import { hearsSound, joinFromPatientPage, seesPicture, statsOf, watchMedia } from './support/calling.js';
import { startCoturn, TURNSERVER } from './support/coturn.js';

async function candidateTypesInUse(page) {
  const reports = await statsOf(page);
  const byId = id => reports.find(report => report.id === id);
  const pair = byId(reports.find(report => report.type === 'transport').selectedCandidatePairId);
  return [byId(pair.localCandidateId).candidateType, byId(pair.remoteCandidateId).candidateType];
}

const skip = !TURNSERVER && !process.env.CI && 'coturn is not installed';

test("a call goes through the operator's coturn, relay only", { skip }, async context => {
  const coturn = await startCoturn();
  context.after(coturn.stop);
  const clinic = await startClinic({ env: { ...coturn.env, TURN_RELAY_ONLY: 'true' } });
  context.after(clinic.stop);

  const { app, t, session } = await openWithBooking(clinic, context, { prepare: watchMedia });
  await app.tap(t('sessions:join'));
  for (const page of [app.page, await joinFromPatientPage(clinic, app, session)]) {
    await Promise.all([seesPicture(page), hearsSound(page)]);
    assert.deepEqual(await candidateTypesInUse(page), ['relay', 'relay']);
  }
});
