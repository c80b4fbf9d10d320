import { itemsInOrder } from './queries.js';

const PRESCRIPTIONS_READ = 100;
const MAX_OFFERED = 30;

// Instructions are left out: they may be about one patient, and must not slip into another's prescription.
export const RECENT_FIELDS = [
  'name',
  'dose',
  'form',
  'route',
  'frequency',
  'max_per_day',
  'duration_days',
  'quantity',
];

/** What the provider signed lately, newest first and each once. A voided line may have been a mistake. */
export async function readRecent({ db, provider }) {
  const signed = await db
    .selectFrom('prescriptions')
    .select(['diagnosis', itemsInOrder.as('items')])
    .where('provider_id', '=', provider.id)
    .where('status', '=', 'signed')
    .orderBy('created_at', 'desc')
    .limit(PRESCRIPTIONS_READ)
    .execute();
  const newestOf = texts => [...new Set(texts)].slice(0, MAX_OFFERED);
  const lines = signed.flatMap(({ items }) => items).filter(item => !item.follows_previous);
  return {
    diagnoses: newestOf(signed.map(({ diagnosis }) => diagnosis)),
    lines: newestOf(lines.map(item => JSON.stringify(item, RECENT_FIELDS))).map(text => JSON.parse(text)),
  };
}
