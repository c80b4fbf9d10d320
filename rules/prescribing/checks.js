// The checks warn and never forbid. They cover only what the formulary knows, and name the rest.
import { leftToRight } from '../text.js';
import { DAY, toMs } from '../time.js';
import { AGE_CAUTIONS, maximumAt } from './age-cautions.js';
import { readAllergies } from './allergies.js';
import { replacedBy, withoutRenewed } from './courses.js';
import { exposuresOf, overlap, peakMg, periodsOf } from './exposures.js';
import { interactionsBetween, isIn } from './interactions.js';

const DEFAULT_WASHOUT_DAYS = 2;
const ADULT_AGE = 18;
const ONE_AT_A_TIME = new Set([
  'ssri',
  'snri',
  'tricyclic',
  'antipsychotic',
  'stimulant',
  'gabapentinoid',
  'nsaid',
]);

/** The id names the facts, so a reason given for one warning never answers another. */
function warning(kind, facts, drugs, { serious = false, en, ar }) {
  const names = language => drugs.map(drug => drug.name[language]).join(' + ');
  return {
    id: [kind, ...drugs.map(drug => drug.id).sort(), ...facts].join(':'),
    kind,
    serious,
    drugs,
    text: { en: `${names('en')}: ${en}`, ar: `${names('ar')}: ${ar}` },
  };
}

const ALLERGY_TEXTS = {
  named: { en: "it appears in the patient's allergies.", ar: 'مذكور في حساسية المريض.' },
  related: {
    en: "its class, or a related drug, appears in the patient's allergies.",
    ar: 'فئته أو دواء قريب منه مذكور في حساسية المريض.',
  },
};

function allergyWarnings(drugs, allergies) {
  const matchOf = readAllergies(allergies);
  return drugs
    .filter(matchOf)
    .map(drug => warning('allergy', [], [drug], { serious: true, ...ALLERGY_TEXTS[matchOf(drug)] }));
}

function interactionWarnings({ drug }, other, now) {
  if (drug === other.drug) return [];
  const drugs = [drug, other.drug];
  const washoutOf = rule => other.drug.washoutDays ?? rule.washoutDays ?? DEFAULT_WASHOUT_DAYS;
  const afterStopping = rule => ({
    serious: rule.serious,
    en: `${rule.en} ${other.drug.name.en} has stopped, but its ${washoutOf(rule)}-day washout has not passed.`,
    ar: `${rule.ar} توقف ${other.drug.name.ar} ولم تنقضِ فترة زوال أثره (بالأيام: ${washoutOf(rule)}).`,
  });
  return interactionsBetween(drug, other.drug)
    .filter(rule => now < other.until + washoutOf(rule) * DAY)
    .map(rule => warning('interaction', [rule.id], drugs, other.until > now ? rule : afterStopping(rule)));
}

const SAME_DRUG = {
  en: 'another line or a current prescription already has it.',
  ar: 'موجود في بند آخر أو في وصفة سارية.',
};
const SAME_CLASS = { en: 'two drugs of one class.', ar: 'دواءان من فئة واحدة.' };

function duplicateWarnings(exposure, other) {
  const { drug } = exposure;
  if (!overlap(exposure, other)) return [];
  if (drug === other.drug) return [warning('duplicate', [], [drug], SAME_DRUG)];
  const isShared = name => ONE_AT_A_TIME.has(name) && other.drug.classes.includes(name);
  return drug.classes.some(isShared) ? [warning('duplicate', [], [drug, other.drug], SAME_CLASS)] : [];
}

const DOSE_TEXTS = {
  inDraft: { en: excess => excess, ar: excess => excess },
  withCurrent: {
    en: excess => `together with a current prescription, ${excess} To change its dose, renew or replace it.`,
    ar: excess => `مع وصفة سارية، ${excess} لتغيير جرعتها جدّدها أو استبدلها.`,
  },
  doubtful: {
    en: excess => `if all its lines are taken together, ${excess}`,
    ar: excess => `إذا أُخذت كل بنوده معًا فإن ${excess}`,
  },
};

const atEarliest = exposures => exposures.map(exposure => ({ ...exposure, from: exposure.earliestFrom }));

/** A total is only a caution where it rests on a doubt: an unmarked line that looks like a taper's step. */
function doseWarnings(drug, { written, current, age }) {
  const maximum = maximumAt(drug, age);
  if (!maximum) return [];
  const [lines, earlier] = [written, current].map(exposures =>
    exposures.filter(exposure => exposure.drug === drug),
  );
  const peak = peakMg(lines, earlier);
  const serious = peak > maximum;
  const total = serious ? peak : peakMg(atEarliest(lines), atEarliest(earlier));
  if (total <= maximum) return [];
  const source = peak > peakMg(lines, []) ? 'withCurrent' : 'inDraft';
  const { en, ar } = DOSE_TEXTS[serious ? source : 'doubtful'];
  return warning('dose', [total], [drug], {
    serious,
    en: en(`${total} mg a day is over the usual maximum of ${maximum} mg.`),
    ar: ar(`${leftToRight(`${total} mg`)} يوميًا تتجاوز الحد المعتاد ${leftToRight(`${maximum} mg`)}.`),
  });
}

const ageWarnings = (drug, age) =>
  AGE_CAUTIONS.filter(
    ({ classes, from = 0, under = Infinity }) => isIn(drug, classes) && age >= from && age < under,
  ).map(caution => warning('age', [caution.id], [drug], caution));

/** What `compare` finds between each written exposure and the rest. A loop, since there may be 2,000 pairs. */
function overPairs(written, others, compare) {
  const all = [...written, ...others];
  const found = [];
  written.forEach((exposure, at) => {
    for (let next = at + 1; next < all.length; next += 1) found.push(...compare(exposure, all[next]));
  });
  return found;
}

const distinct = values => [...new Set(values)];

function firstOfEach(values, keyOf) {
  const seen = new Set();
  return values.filter(value => !seen.has(keyOf(value)) && seen.add(keyOf(value)));
}

const namesOf = periods => distinct(periods.map(({ item }) => item.name)).filter(Boolean);

const isAmountUnknown = ({ dailyMg, item }) =>
  dailyMg === null || (item.frequency === 'as_needed' && !item.max_per_day);

/** A total is also unknown when a current line of the same drug has no known amount. */
const isDoseUnknown = (exposure, current, age) =>
  age < ADULT_AGE ||
  !exposure.drug.maxDailyMg ||
  isAmountUnknown(exposure) ||
  current.some(other => other.drug === exposure.drug && overlap(exposure, other) && isAmountUnknown(other));

/** The earlier lines as they will stand once the draft is signed, the last to end first. */
const earlierPeriods = (draft, history, now) =>
  history
    .map(earlier =>
      draft.replaces_id && earlier.id === draft.replaces_id
        ? { ...earlier, voided_at: earlier.voided_at ?? now }
        : earlier,
    )
    .flatMap(earlier => periodsOf(earlier, earlier.signed_at))
    .sort((one, other) => other.until - one.until);

/**
 * `history` is the patient's signed and voided prescriptions from every prescriber. Gives the warnings, serious
 * first; the names that were `checked`; those that the formulary lacks; and those whose daily dose it cannot judge.
 */
export function checkPrescription({ draft, history, allergies, age, now: instant }) {
  const now = toMs(instant);
  const lines = periodsOf(draft, now);
  const past = earlierPeriods(draft, history, now);
  const running = withoutRenewed(
    past.filter(({ until }) => until > now),
    replacedBy([draft, ...history], history),
  );
  const isRenewed = ({ prescription }) => draft.renews_id && prescription.id === draft.renews_id;

  const written = exposuresOf(lines);
  const current = exposuresOf(running.filter(period => !isRenewed(period)));
  const lastTaken = firstOfEach(exposuresOf(past), ({ drug }) => drug);
  const drugs = distinct(written.map(exposure => exposure.drug));

  const found = [
    ...allergyWarnings(drugs, allergies),
    ...overPairs(written, lastTaken, (exposure, other) => interactionWarnings(exposure, other, now)),
    ...drugs.flatMap(drug => doseWarnings(drug, { written, current, age })),
    ...overPairs(written, current, duplicateWarnings),
    ...drugs.flatMap(drug => ageWarnings(drug, age)),
  ];
  const warnings = firstOfEach(found, ({ id }) => id);
  const all = [...lines, ...running];
  return {
    warnings: [...warnings.filter(one => one.serious), ...warnings.filter(one => !one.serious)],
    checked: namesOf(all.filter(period => period.drugs.length > 0)),
    unchecked: namesOf(all.filter(period => period.drugs.length === 0)),
    uncheckedDoses: namesOf(written.filter(exposure => isDoseUnknown(exposure, current, age))),
  };
}
