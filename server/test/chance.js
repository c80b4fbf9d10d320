import { hash } from 'node:crypto';

export const SEED = process.env.SEED ?? '1';

/** Choices that repeat for the same SEED and `label`. */
export function chanceFor(label) {
  let draws = 0;
  const below = limit => hash('sha256', `${SEED} ${label} ${draws++}`, 'buffer').readUInt32BE() % limit;
  function some(options, count) {
    const left = [...options];
    return Array.from({ length: Math.min(count, left.length) }, () => left.splice(below(left.length), 1)[0]);
  }
  return { below, some };
}
