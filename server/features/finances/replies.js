import { z } from 'zod';
import { boolean, instant, integer, string, uuid } from '#platform/http/replies.js';
import { LEDGER_KINDS, LEDGER_STATES } from '#rules/money/ledger.js';
import { BANK_ACCOUNT_STATUSES, PAYOUT_STATUSES } from '#rules/money/payouts.js';

export const balanceReply = z.object({
  currency: string,
  available_minor: integer,
  pending_minor: integer,
  in_transit_minor: integer,
  next_release_at: instant.nullable(),
  next_release_minor: integer.nullable(),
});

export const ledgerEntryReply = z.object({
  id: uuid,
  provider_id: uuid,
  session_id: uuid.nullable(),
  payout_id: uuid.nullable(),
  kind: z.enum(LEDGER_KINDS),
  amount_minor: integer,
  currency: string,
  state: z.enum(LEDGER_STATES),
  month: string,
  available_at: instant,
  created_at: instant,
  patient_name: string.nullable(),
  session_starts_at: instant.nullable(),
});

export const earningsReply = z.object({
  month: string,
  currency: string,
  fees_minor: integer,
  commission_minor: integer,
  refunds_minor: integer,
  net_minor: integer,
});

export const bankAccountReply = z.object({
  id: uuid,
  provider_id: uuid,
  holder_name: string,
  iban: string,
  verified: boolean,
  status: z.enum(BANK_ACCOUNT_STATUSES),
  rejection_reason: string.nullable(),
  letter_path: string.nullable(),
  created_at: instant,
});

export const bankReviewReply = bankAccountReply.extend({ provider_name: string });

export const payoutReply = z.object({
  id: uuid,
  provider_id: uuid,
  amount_minor: integer,
  currency: string,
  status: z.enum(PAYOUT_STATUSES),
  bank_account_id: uuid.nullable(),
  failure_reason: string.nullable(),
  requested_at: instant,
  sent_at: instant.nullable(),
  paid_at: instant.nullable(),
  failed_at: instant.nullable(),
});

export const waitingPayoutReply = payoutReply.extend({ holder_name: string, iban: string });

export const owedReply = z.object({
  items: z.array(
    balanceReply.omit({ next_release_at: true, next_release_minor: true }).extend({ amount_minor: integer }),
  ),
  bank_account: bankAccountReply.pick({ holder_name: true, iban: true, status: true }).nullable(),
});

export const booksReply = z.object({ balanced: boolean, problems: z.array(string) });
