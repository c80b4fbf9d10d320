// Payouts on their way to a bank, and the files that a bank sends back.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { referenceOf } from '#features/finances/bank/references.js';
import { itemsOf, moneySteps } from './money.js';

export const XML = { 'content-type': 'application/xml' };
export const SAMPLES =
  process.env.BANK_SAMPLES_DIR ?? fileURLToPath(new URL('../../../shared/bank', import.meta.url));
export const withSamples = { skip: !existsSync(SAMPLES) && process.env.CI !== 'true' && 'no bank samples' };
export const sample = name => readFileSync(join(SAMPLES, name));

export const because = code => `<StsRsnInf><Rsn><Cd>${code}</Cd></Rsn></StsRsnInf>`;
export const transfer = (id, status, extra = '') =>
  `<TxInfAndSts><OrgnlEndToEndId>${referenceOf(id)}</OrgnlEndToEndId><TxSts>${status}</TxSts>${extra}</TxInfAndSts>`;
export const report = (batch, status, { reason = '', transfers } = {}) => `<Document><CstmrPmtStsRpt>
  <OrgnlGrpInfAndSts><OrgnlMsgId>${referenceOf(batch.id)}</OrgnlMsgId><GrpSts>${status}</GrpSts>${reason}</OrgnlGrpInfAndSts>
  ${transfers ? `<OrgnlPmtInfAndSts><OrgnlPmtInfId>${referenceOf(batch.id)}SAR</OrgnlPmtInfId>${transfers}</OrgnlPmtInfAndSts>` : ''}
  </CstmrPmtStsRpt></Document>`;
export const detail = id => `<TxDtls><Refs><EndToEndId>${referenceOf(id)}</EndToEndId></Refs></TxDtls>`;
export const booking = (details, amount, { direction = 'DBIT', currency = 'SAR', status = 'BOOK' } = {}) =>
  `<Document><BkToCstmrStmt><Stmt><Ntry><Amt Ccy="${currency}">${amount}</Amt><CdtDbtInd>${direction}</CdtDbtInd>
  <Sts>${status}</Sts><NtryDtls>${details}</NtryDtls></Ntry></Stmt></BkToCstmrStmt></Document>`;

export function bankSteps(clinic) {
  const { assertBooksBalance, readyToPayOut } = moneySteps(clinic);

  /** A provider who has earned 80,000 and asked for these payouts. */
  async function requested(amounts, options) {
    const patient = await clinic.patient({ full_name: 'عمر فاروق' });
    const bank = { holder_name: '=1+1 & <Sons>' };
    const { provider, ask } = await readyToPayOut({ patient, price: 100_000, bank, ...options });
    const ids = [];
    for (const amount of amounts) ids.push((await ask(amount)).body.id);
    const statuses = async () => (await itemsOf(provider, '/payouts')).map(({ status }) => status).reverse();
    return { provider, ids, statuses };
  }

  async function sent(amounts) {
    const payouts = await requested(amounts);
    return { ...payouts, batch: await clinic.operator.post('/operator/payout-batches') };
  }

  const fileOf = async (batch, version) =>
    String(await clinic.operator.get(`/operator/payout-batches/${batch.id}/file?version=${version}`));
  const upload = xml => clinic.operator.post('/operator/bank-files', xml, XML);

  return { assertBooksBalance, requested, sent, fileOf, upload };
}
