import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { sql } from 'kysely';
import { transact } from '#platform/database/transact.js';
import { toDecimal } from '#rules/money/amounts.js';
import { clinicForTests } from '#test/clinic.js';
import { onPostgres } from '#test/database.js';
import { itemsOf, moneySteps } from '#test/money.js';
import { seedLedger } from '#test/seed-ledger.js';
import { checkBooks } from './books.js';
import { recordPayment } from './payments.js';

const clinic = clinicForTests();
const { assertBooksBalance, earned, readyToPayOut, refund, settle } = moneySteps(clinic);
afterEach(assertBooksBalance);

test('the database refuses a changed, deleted, repeated or one-sided posting', async () => {
  const { session } = await earned();
  const posting = await clinic.db
    .selectFrom('journal')
    .selectAll()
    .where('session_id', '=', session.id)
    .where('kind', '=', 'commission')
    .executeTakeFirst();
  const insert = changes =>
    clinic.db
      .insertInto('journal')
      .values({ ...posting, position: undefined, provider_minor: undefined, id: randomUUID(), ...changes })
      .execute();
  await assert.rejects(insert(), /each_event_once/);
  await assert.rejects(insert({ event: 'other', credit: null }), /not-null/);
  await assert.rejects(sql`update journal set amount_minor = 1`.execute(clinic.db), /permanent/);
  await assert.rejects(sql`delete from journal`.execute(clinic.db), /permanent/);
});

test('the books check names a total that has drifted from the journal', async () => {
  const { provider } = await earned();
  const shift = by =>
    sql`update ledger_months set fees_minor = fees_minor + ${by} where provider_id = ${provider.id}`.execute(
      clinic.db,
    );
  await shift(1);
  const { balanced, problems } = await clinic.operator.get('/operator/books');
  await shift(-1);
  assert.equal(balanced, false);
  assert.match(problems.join(), new RegExp(`${provider.id}.*20001.*20000`));
});

test('the books check names a stray posting, and a session whose payment status has drifted', async () => {
  const { provider, session } = await earned();
  const undone = transact(clinic.context, async tx => {
    await tx.db
      .updateTable('sessions')
      .set({ payment_status: 'unpaid' })
      .where('id', '=', session.id)
      .execute();
    await sql`
      insert into journal (
        id, event, subject_id, debit, credit, amount_minor, currency, provider_id, session_id, available_at, created_at
      ) values (
        gen_random_uuid(), 'refund_sent', gen_random_uuid(), 'refunds_due', 'bank', 777, 'SAR', ${provider.id},
        ${session.id}, now(), now()
      )`.execute(tx.db);
    // Thrown, so that the damage is rolled back.
    throw new Error((await checkBooks(tx)).problems.join(' '));
  });
  await assert.rejects(undone, new RegExp(`session ${session.id} should be 0.*no payment or payout.*777`));
});

test(
  'one provider’s open posting does not hold up another’s',
  { skip: !onPostgres && 'needs PostgreSQL' },
  async () => {
    const sessions = [];
    for (const provider of [await clinic.provider(), await clinic.provider()]) {
      sessions.push(await clinic.holdSession(provider, await clinic.book(provider)));
    }
    const pay = (context, session) =>
      recordPayment(context, session.id, { payment_ref: session.id, amount_minor: 20_000, currency: 'SAR' });
    const context = { ...clinic.context, caller: { kind: 'patient_service' } };
    await transact(context, async first => {
      await pay(first, sessions[0]);
      await transact(context, async second => {
        await sql`set local lock_timeout = '5s'`.execute(second.db);
        assert.equal((await pay(second, sessions[1])).payment_status, 'paid');
      });
    });
  },
);

const noHledger = process.env.CI !== 'true' && spawnSync('hledger', ['--version']).error && 'no hledger';

test('hledger’s balances equal ours', { skip: noHledger }, async () => {
  const { provider, ask } = await readyToPayOut({ price: 62_345, currency: 'BHD' });
  await settle((await ask(10_000)).body, { status: 'paid' });
  await settle((await ask(11_000)).body, { status: 'failed', reason: 'Account closed' });
  await ask(12_345);
  const { session, ref } = await earned({ provider, currency: 'BHD' });
  await refund(session, ref);
  await earned({ provider, price: 19_999, currency: 'SAR' });

  const input = await clinic.operator.get('/operator/books/journal');
  function assertCredit(account, amountMinor, currency) {
    const query = ['-f-', 'balance', '-N', '--invert', '--format=%(total)', account, `cur:${currency}`];
    const theirs = String(execFileSync('hledger', query, { input })).trim();
    assert.equal(theirs, `${toDecimal(amountMinor, currency)} ${currency}`, account);
  }
  const [dinars, riyals] = await itemsOf(provider, '/balances');
  assertCredit(provider.id, dinars.available_minor, 'BHD');
  assertCredit(provider.id, riyals.pending_minor, 'SAR');
  assertCredit('payouts-in-transit', dinars.in_transit_minor, 'BHD');
  assertCredit('commission', 12_469, 'BHD');
  assertCredit('assets:bank', -52_345, 'BHD');
});

test('a long journal is exported whole', async () => {
  const provider = await clinic.provider();
  await clinic.book(provider);
  await seedLedger(clinic.db, [provider.id], 1500);
  const postings = await clinic.db.selectFrom('journal').select('subject_id').orderBy('position').execute();
  const text = String(await clinic.operator.get('/operator/books/journal'));
  assert.deepEqual(
    text.match(/(?<=subject:).*/g),
    postings.map(posting => posting.subject_id),
  );
});
