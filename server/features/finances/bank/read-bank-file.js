// Reads a pain.002 or camt.053 of any version. No schema is applied: real files do not always pass theirs.
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { bankRefusals } from './refusals.js';

const SETTLED = ['ACSC', 'ACCC'];
const DUPLICATE = /^(DU0\d|DUPL|AM05|RF01)$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
});

const many = node => [node ?? []].flat();
const textOf = node => (typeof node === 'string' ? node : node?.['#text']) || undefined;
const referenceIn = node => (textOf(node) === 'NOTPROVIDED' ? undefined : textOf(node));
const amountOf = node => ({ amount: textOf(node), currency: node?.['@_Ccy'] });

function reasonOf(nodes) {
  const codes = nodes.map(node => textOf(node.Rsn?.Cd) ?? textOf(node.Rsn?.Prtry)).filter(Boolean);
  const words = nodes.flatMap(node => many(node.AddtlInf).map(textOf));
  const reason = [...codes.filter(code => code !== 'NARR'), ...words].join(' ');
  return {
    reason: reason
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, 500),
    duplicate: codes.some(code => DUPLICATE.test(code)),
  };
}

function verdict(status, reasons) {
  const { reason, duplicate } = reasonOf(reasons);
  if (status === 'RJCT') return { status, reason, outcome: duplicate ? 'duplicate' : 'failed' };
  return { status, reason, outcome: SETTLED.includes(status) ? 'paid' : 'none' };
}

/**
 * A message holds groups, and a group transfers. Each inherits the status and reasons above it, and
 * a level speaks for what it does not list only when all that it lists agrees with it.
 */
function readLevel(level, above = { reasons: [] }) {
  const status = textOf(level.status) ?? above.status;
  const reasons = [...many(level.reasons), ...above.reasons];
  const own = { ...level.line, ...verdict(status, reasons) };
  const below = (level.parts ?? []).flatMap(part => readLevel(part, { status, reasons }));
  if (below.length === 0) return [own];
  const speaksForRest = own.outcome !== 'none' && below.every(line => line.outcome === own.outcome);
  return speaksForRest ? [...below, { ...own, summary: true }] : below;
}

const transferLevel = node => ({
  status: node.TxSts,
  reasons: node.StsRsnInf,
  line: {
    scope: 'transfer',
    reference: referenceIn(node.OrgnlEndToEndId) ?? referenceIn(node.OrgnlInstrId),
    ...amountOf(node.OrgnlTxRef?.Amt?.InstdAmt),
  },
});

const groupLevel = node => ({
  status: node.PmtInfSts,
  reasons: node.StsRsnInf,
  line: { scope: 'group', reference: referenceIn(node.OrgnlPmtInfId), amount: textOf(node.OrgnlCtrlSum) },
  parts: many(node.TxInfAndSts).map(transferLevel),
});

const readStatusReport = ({ OrgnlGrpInfAndSts: node, OrgnlPmtInfAndSts: groups }) =>
  readLevel({
    status: node.GrpSts,
    reasons: node.StsRsnInf,
    line: { scope: 'message', reference: referenceIn(node.OrgnlMsgId), amount: textOf(node.OrgnlCtrlSum) },
    parts: many(groups).map(groupLevel),
  });

/** The narrowest reference that the bank gives. */
function subjectOf(refs) {
  const subjects = [
    { scope: 'transfer', reference: referenceIn(refs.EndToEndId) ?? referenceIn(refs.InstrId) },
    { scope: 'group', reference: referenceIn(refs.PmtInfId) },
    { scope: 'message', reference: referenceIn(refs.MsgId) },
  ];
  return subjects.find(({ reference }) => reference) ?? subjects[0];
}

function outcomeOfBooking(status, direction, reversal) {
  if (status !== 'BOOK') return 'none';
  if (direction === 'CRDT') return 'failed';
  return direction === 'DBIT' && !reversal ? 'paid' : 'unclear';
}

function readEntry(entry) {
  const status = textOf(entry.Sts) ?? textOf(entry.Sts?.Cd);
  const reversal = ['true', '1'].includes(textOf(entry.RvslInd));
  const details = many(entry.NtryDtls ?? {}).flatMap(({ Btch, TxDtls }) =>
    many(TxDtls ?? { Amt: Btch?.TtlAmt }).map(detail => ({ ...detail, Refs: { ...Btch, ...detail.Refs } })),
  );
  return details.map(detail => {
    const direction = textOf(detail.CdtDbtInd) ?? textOf(entry.CdtDbtInd);
    const booked = details.length === 1 ? entry.Amt : detail.Amt;
    const line = {
      ...subjectOf(detail.Refs),
      // The booked amount may be converted, or include charges.
      ...amountOf(detail.AmtDtls?.InstdAmt?.Amt ?? detail.AmtDtls?.TxAmt?.Amt ?? booked),
      status: `${status} ${direction}`,
      reason: reasonOf(many(detail.RtrInf)).reason,
      outcome: outcomeOfBooking(status, direction, reversal),
    };
    // With neither its own reference nor an amount, it could be any part of a batch.
    return line.scope === 'transfer' || line.amount ? line : { ...line, outcome: 'unclear' };
  });
}

function parse(bytes) {
  const xml = new TextDecoder().decode(bytes).trim();
  if (xml.includes('<!DOCTYPE') || XMLValidator.validate(xml) !== true) return undefined;
  return parser.parse(xml).Document;
}

/** Gives lines of `{scope, reference, status, outcome, reason, amount, currency}`, the narrowest first. */
export function readBankFile(bytes) {
  let document;
  try {
    document = parse(bytes);
  } catch {
    throw bankRefusals.not_a_bank_file();
  }
  if (document?.CstmrPmtStsRpt?.OrgnlGrpInfAndSts) return readStatusReport(document.CstmrPmtStsRpt);
  if (!document?.BkToCstmrStmt?.Stmt) throw bankRefusals.not_a_bank_file();
  return many(document.BkToCstmrStmt.Stmt).flatMap(({ Ntry }) => many(Ntry).flatMap(readEntry));
}
