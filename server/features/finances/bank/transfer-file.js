// Writes a batch as an ISO 20022 pain.001 credit transfer.
import { XMLBuilder } from 'fast-xml-parser';
import { toDecimal } from '#rules/money/amounts.js';
import { groupReferenceOf, referenceOf } from './references.js';
import { controlSumOf } from './sums.js';

const VERSIONS = {
  '03': { executionDate: date => date, bank: bic => ({ BIC: bic }) },
  '09': { executionDate: date => ({ Dt: date }), bank: bic => ({ BICFI: bic }) },
};
export const TRANSFER_FILE_VERSIONS = Object.keys(VERSIONS);

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

// XML cannot hold control characters, even escaped.
const party = name => ({ Nm: name.replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ') });
const account = iban => ({ Id: { IBAN: iban } });
const totals = payouts => ({ NbOfTxs: payouts.length, CtrlSum: controlSumOf(payouts) });

const transfer = payout => ({
  PmtId: { InstrId: referenceOf(payout.id), EndToEndId: referenceOf(payout.id) },
  Amt: { InstdAmt: { '@_Ccy': payout.currency, '#text': toDecimal(payout.amount_minor, payout.currency) } },
  Cdtr: party([...payout.holder_name].slice(0, 140).join('')),
  CdtrAcct: account(payout.iban),
  RmtInf: { Ustrd: `Payout ${referenceOf(payout.id)}` },
});

export function writeTransferFile(batch, payouts, version) {
  const { executionDate, bank } = VERSIONS[version];
  const createdAt = batch.created_at.toISOString();

  function groupIn(currency) {
    const group = payouts.filter(payout => payout.currency === currency);
    return {
      PmtInfId: groupReferenceOf(batch.id, currency),
      PmtMtd: 'TRF',
      BtchBookg: false,
      ...totals(group),
      ReqdExctnDt: executionDate(createdAt.slice(0, 10)),
      Dbtr: party(batch.payer_name),
      DbtrAcct: account(batch.payer_iban),
      DbtrAgt: { FinInstnId: batch.payer_bic ? bank(batch.payer_bic) : { Othr: { Id: 'NOTPROVIDED' } } },
      CdtTrfTxInf: group.map(transfer),
    };
  }

  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': `urn:iso:std:iso:20022:tech:xsd:pain.001.001.${version}`,
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: referenceOf(batch.id),
          CreDtTm: `${createdAt.slice(0, 19)}Z`,
          ...totals(payouts),
          InitgPty: party(batch.payer_name),
        },
        PmtInf: [...new Set(payouts.map(payout => payout.currency))].map(groupIn),
      },
    },
  });
}
