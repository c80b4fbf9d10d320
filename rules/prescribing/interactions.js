import { LEVEL_RULES } from './interactions-of-levels.js';
import { HEART_RULES } from './interactions-of-heart.js';
import { EFFECT_RULES } from './interactions-of-effects.js';

export const INTERACTIONS = [...EFFECT_RULES, ...HEART_RULES, ...LEVEL_RULES];

export const isIn = (drug, classes) => classes.some(name => drug.classes.includes(name));

const sidesByDrug = new Map();

/** The rules that name a drug on each side, worked out once, since a check compares a thousand pairs. */
function sidesOf(drug) {
  if (!sidesByDrug.has(drug)) {
    const on = side => new Set(INTERACTIONS.filter(rule => isIn(drug, rule[side])));
    const [between, and] = [on('between'), on('and')];
    sidesByDrug.set(drug, {
      between,
      and,
      all: INTERACTIONS.filter(rule => between.has(rule) || and.has(rule)),
    });
  }
  return sidesByDrug.get(drug);
}

const isExcepted = ({ except }, drugs) =>
  except?.every(name => drugs.some(drug => drug.classes.includes(name)));

export function interactionsBetween(one, other) {
  const [first, second] = [sidesOf(one), sidesOf(other)];
  const fits = rule =>
    (first.between.has(rule) && second.and.has(rule)) || (second.between.has(rule) && first.and.has(rule));
  const fired = first.all.filter(rule => fits(rule) && !isExcepted(rule, [one, other]));
  if (fired.length < 2) return fired;
  return fired.filter(rule => !fired.some(graver => rule.unless.includes(graver.id)));
}
