import { z } from 'zod';
import { sessionReply } from '#features/sessions/replies.js';
import { listOf, wholeList } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { choice, pageQuery, withReason } from '#rules/fields.js';
import { earningsSearch, ledgerSearch, paymentRequest, refundRequest } from '#rules/money/ledger.js';
import {
  bankAccountRequest,
  debtSettlementRequest,
  payoutRequest,
  payoutSearch,
  settlementRequest,
} from '#rules/money/payouts.js';
import {
  addBankAccount,
  approveBankAccount,
  listBankAccountsToReview,
  listOwnBankAccounts,
  rejectBankAccount,
} from './bank-accounts.js';
import { exportBooks } from './books-export.js';
import { checkBooks } from './books.js';
import { settleDebt } from './closing.js';
import { listLedgerEntries, readBalances, readEarnings } from './ledger.js';
import { recordPayment, recordRefund } from './payments.js';
import { listOwnPayouts, listWaitingPayouts, requestPayout, settlePayout } from './payouts.js';
import {
  balanceReply,
  bankAccountReply,
  bankReviewReply,
  booksReply,
  earningsReply,
  ledgerEntryReply,
  owedReply,
  payoutReply,
  waitingPayoutReply,
} from './replies.js';
import { statementAsCsv } from './statement-csv.js';
import { statementAsPdf } from './statement-pdf.js';
import { readStatement } from './statement.js';

const own = { access: 'practice' };
const fromPatientApp = { access: 'patient_service', reply: sessionReply };
const verdict = { access: 'reviewer', reply: bankAccountReply };
const pageOf = item => ({ query: pageQuery, reply: listOf(item) });

export const routes = [
  post(
    '/patient-service/sessions/:id/payment',
    { ...fromPatientApp, summary: 'Report a payment; each reference counts once', body: paymentRequest },
    (context, { params, body }) => recordPayment(context, params.id, body),
  ),
  post(
    '/patient-service/sessions/:id/refund',
    { ...fromPatientApp, summary: 'Report that a payment was returned in full', body: refundRequest },
    (context, { params, body }) => recordRefund(context, params.id, body),
  ),

  get(
    '/balances',
    { ...own, summary: 'Your balance in each currency', reply: listOf(balanceReply) },
    async context => wholeList(await readBalances(context, context.provider.id)),
  ),
  get(
    '/ledger-entries',
    {
      ...own,
      summary: 'Your transactions, newest first',
      query: ledgerSearch,
      reply: listOf(ledgerEntryReply),
    },
    (context, { query }) => listLedgerEntries(context, query),
  ),
  get(
    '/earnings',
    {
      ...own,
      summary: 'The last 12 months, oldest first',
      query: earningsSearch,
      reply: listOf(earningsReply),
    },
    async (context, { query }) => wholeList(await readEarnings(context, query)),
  ),
  get(
    '/statements/:month',
    {
      ...own,
      summary: 'A month’s statement: a CSV in your language, or a PDF in both',
      params: z.object({ month: ledgerSearch.shape.month.unwrap() }),
      query: earningsSearch.extend({ format: choice(['csv', 'pdf']).default('csv') }),
      produces: ['text/csv', 'application/pdf'],
    },
    async (context, { params, query }, reply) => {
      const statement = await readStatement(context, params.month, query.currency);
      const [type, file] =
        query.format === 'pdf'
          ? ['application/pdf', await statementAsPdf(statement, context)]
          : ['text/csv; charset=utf-8', statementAsCsv(statement, context.provider)];
      return reply
        .type(type)
        .header(
          'content-disposition',
          `attachment; filename="statement-${statement.month}-${statement.currency}.${query.format}"`,
        )
        .send(file);
    },
  ),

  get(
    '/bank-accounts',
    { ...own, summary: 'Your bank accounts, the current one first', ...pageOf(bankAccountReply) },
    (context, { query }) => listOwnBankAccounts(context, query),
  ),
  post(
    '/bank-accounts',
    {
      ...own,
      summary: 'Set your bank account; unsent payouts fail',
      body: bankAccountRequest,
      reply: bankAccountReply,
    },
    (context, { body }) => addBankAccount(context, body),
  ),
  get(
    '/review/bank-accounts',
    { access: 'reviewer', summary: 'Bank accounts to verify, oldest first', ...pageOf(bankReviewReply) },
    (context, { query }) => listBankAccountsToReview(context, query),
  ),
  post(
    '/review/bank-accounts/:id/approve',
    { ...verdict, summary: 'Verify a bank account' },
    (context, { params }) => approveBankAccount(context, params.id),
  ),
  post(
    '/review/bank-accounts/:id/reject',
    { ...verdict, summary: 'Reject a bank account', body: withReason },
    (context, { params, body }) => rejectBankAccount(context, params.id, body.reason),
  ),

  get(
    '/payouts',
    { ...own, summary: 'Your payouts, newest first', query: payoutSearch, reply: listOf(payoutReply) },
    (context, { query }) => listOwnPayouts(context, query),
  ),
  post(
    '/payouts',
    { ...own, summary: 'Request a payout', body: payoutRequest, reply: payoutReply },
    (context, { body }) => requestPayout(context, body),
  ),
  get(
    '/operator/payouts',
    { access: 'operator', summary: 'Payouts that are not settled yet', ...pageOf(waitingPayoutReply) },
    (context, { query }) => listWaitingPayouts(context, query),
  ),
  post(
    '/operator/payouts/:id/settle',
    {
      access: 'operator',
      summary: 'Mark a payout paid or failed',
      body: settlementRequest,
      reply: payoutReply,
    },
    (context, { params, body }) => settlePayout(context, params.id, body),
  ),
  post(
    '/operator/providers/:id/settle-debt',
    {
      access: 'operator',
      summary: 'Record that a closed account’s balance was paid by hand, or write off a negative one',
      body: debtSettlementRequest,
      reply: owedReply,
    },
    (context, { params, body }) => settleDebt(context, params.id, body),
  ),
  get(
    '/operator/books',
    { access: 'operator', summary: 'Check every total against the journal', reply: booksReply },
    checkBooks,
  ),
  get(
    '/operator/books/journal',
    { access: 'operator', summary: 'The whole journal, for hledger', produces: ['text/plain'] },
    (context, request, reply) => reply.type('text/plain; charset=utf-8').send(exportBooks(context)),
  ),
];
