import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { findRepeat, insertOnce, oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { currencyOfCountry } from '#rules/money/currencies.js';
import { scheduleRefusals } from '#rules/schedule/refusals.js';
import { rulesOverlap } from '#rules/schedule/slots.js';
import { fieldRefusals } from '#rules/validation.js';
import { lockProvider } from '../accounts/providers.js';
import { listUnfinishedBetween } from '../sessions/queries.js';

const RULES = { table: 'availability_rules', resource: 'availability-rules', subject: 'rule' };
const BLOCKS = { table: 'availability_blocks', resource: 'availability-blocks', subject: 'block' };

const selectOwn = ({ db, provider }, { table }) =>
  db.selectFrom(table).selectAll().where('provider_id', '=', provider.id);

async function record(tx, kind, change, row) {
  await audit(tx, `${kind.subject}.${change}`, row.id);
  announceChange(tx, tx.provider.id, kind.resource);
  return row;
}

/** The provider's row is locked, so that no booking slips in between the check and the insert. */
const add = (context, kind, fields, check) =>
  transact(context, async tx => {
    const content = { ...fields, provider_id: tx.provider.id };
    await lockProvider(tx, tx.provider.id);
    const repeat = await findRepeat(tx, kind.table, content);
    if (repeat) return repeat;
    await check(tx);
    return record(tx, kind, 'added', (await insertOnce(tx, kind.table, content)).row);
  });

const remove = (context, kind, id) =>
  transact(context, async tx => {
    const removal = tx.db
      .deleteFrom(kind.table)
      .where('id', '=', id)
      .where('provider_id', '=', tx.provider.id);
    return record(tx, kind, 'removed', await oneOrNotFound(removal.returningAll()));
  });

export function addRule(context, request) {
  const rule = {
    ...request,
    currency: request.currency ?? currencyOfCountry(context.provider.licence_country),
  };
  if (!rule.currency) throw fieldRefusals.required().at('currency');
  return add(context, RULES, rule, async tx => {
    const existing = await selectOwn(tx, RULES).execute();
    if (existing.some(other => rulesOverlap(rule, other)))
      throw scheduleRefusals.rule_overlap().at('start_time');
  });
}

export const addBlock = (context, block) =>
  add(context, BLOCKS, block, async tx => {
    const sessions = await listUnfinishedBetween(tx, block.starts_at, block.ends_at);
    if (sessions.length > 0) throw scheduleRefusals.block_has_sessions().with({ sessions });
  });

export const removeRule = (context, id) => remove(context, RULES, id);

export const removeBlock = (context, id) => remove(context, BLOCKS, id);

export const listRules = (context, page) =>
  readPage(selectOwn(context, RULES), page, { by: ['weekday', 'start_time'] });

export function listBlocks(context, { from, to, ...page }) {
  const query = selectOwn(context, BLOCKS)
    .$if(Boolean(from), blocks => blocks.where('ends_at', '>', from))
    .$if(Boolean(to), blocks => blocks.where('starts_at', '<', to));
  return readPage(query, page, { by: ['starts_at', 'id'] });
}
