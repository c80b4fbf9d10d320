import { generalRefusals } from '#rules/general-refusals.js';

const MAX_DEPTH = 10;

export function refuseDeepNesting(value, depth = 1) {
  if (value === null || typeof value !== 'object') return;
  if (depth > MAX_DEPTH) throw generalRefusals.too_deeply_nested({ max: MAX_DEPTH });
  for (const child of Object.values(value)) refuseDeepNesting(child, depth + 1);
}
