// The checks warn and never forbid. They cover only what the formulary knows, and name the rest.
import { leftToRight } from '../text.js';
import { DAY, toMs } from '../time.js';
import { AGE_CAUTIONS, maximumAt } from './age-cautions.js';
import { readAllergies } from './allergies.js';
import { exposuresOf, overlap, peakMg, totalMg } from './exposures.js';
import { drugsNamedIn } from './formulary.js';
import { interactionsBetween, isIn } from './interactions.js';

const DEFAULT_WASHOUT_DAYS = 2;
const ADULT_AGE = 18;
const ONE_AT_A_TIME = ['ssri', 'snri', 'tricyclic', 'antipsychotic', 'stimulant', 'gabapentinoid', 'nsaid'];

/** The id names the facts, so a reason given for one warning never answers another. */
function warning(kind, facts, drugs, { serious = false, en, ar }) {
  const names = language => drugs.map(drug => drug.name[language]).join(' + ');
  return {
    id: [kind, ...drugs.map(drug => drug.id).sort(), ...facts].join(':'),
    kind,
    serious,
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

function interactionWarnings([exposure, other], now) {
  if (exposure.drug === other.drug) return [];
  const drugs = [exposure.drug, other.drug];
  return interactionsBetween(...drugs).flatMap(rule => {
    if (other.until > now) return warning('interaction', [rule.id], drugs, rule);
    const washoutDays = other.drug.washoutDays ?? rule.washoutDays ?? DEFAULT_WASHOUT_DAYS;
    if (now >= other.until + washoutDays * DAY) return [];
    return warning('interaction', [rule.id], drugs, {
      serious: rule.serious,
      en: `${rule.en} ${other.drug.name.en} has stopped, but its ${washoutDays}-day washout has not passed.`,
      ar: `${rule.ar} توقف ${other.drug.name.ar} ولم تنقضِ فترة زوال أثره (بالأيام: ${washoutDays}).`,
    });
  });
}

function duplicateWarnings([exposure, other]) {
  if (!overlap(exposure, other)) return [];
  if (exposure.drug === other.drug) {
    return warning('duplicate', [], [exposure.drug], {
      en: 'another line or a current prescription already has it.',
      ar: 'موجود في بند آخر أو في وصفة سارية.',
    });
  }
  if (!ONE_AT_A_TIME.some(name => isIn(exposure.drug, [name]) && isIn(other.drug, [name]))) return [];
  return warning('duplicate', [], [exposure.drug, other.drug], {
    en: 'two drugs of one class.',
    ar: 'دواءان من فئة واحدة.',
  });
}

/** The prescriber's own earlier line is probably being renewed, so a total that needs it is only a caution. */
function doseWarnings(drug, { written, current, providerId, age, now }) {
  const maximum = maximumAt(drug, age);
  if (!maximum) return [];
  const [lines, earlier] = [written, current].map(exposures =>
    exposures.filter(exposure => exposure.drug === drug),
  );
  const peak = peakMg([...lines, ...earlier.filter(exposure => exposure.providerId !== providerId)], now);
  const serious = peak > maximum;
  const total = serious ? peak : totalMg([...lines, ...earlier]);
  if (total <= maximum) return [];
  const [en, ar] = serious
    ? ['', '']
    : ['if all its lines are taken together, ', 'إذا أُخذت كل بنوده معًا فإن '];
  return warning('dose', [total], [drug], {
    serious,
    en: `${en}${total} mg a day is over the usual maximum of ${maximum} mg.`,
    ar: `${ar}${leftToRight(`${total} mg`)} يوميًا تتجاوز الحد المعتاد ${leftToRight(`${maximum} mg`)}.`,
  });
}

const ageWarnings = (drug, age) =>
  AGE_CAUTIONS.filter(
    ({ classes, from = 0, under = Infinity }) => isIn(drug, classes) && age >= from && age < under,
  ).map(caution => warning('age', [caution.id], [drug], caution));

const distinct = values => [...new Set(values)];

function uncheckedNames(draft, history, now) {
  const isRunning = ({ signed_at: signedAt, voided_at: voidedAt }, item) =>
    !voidedAt && toMs(signedAt) + item.duration_days * DAY > now;
  const running = history.flatMap(earlier => earlier.items.filter(item => isRunning(earlier, item)));
  return distinct([...draft.items, ...running].map(item => item.name)).filter(
    name => name && drugsNamedIn(name).length === 0,
  );
}

/**
 * `history` is the patient's signed and voided prescriptions from every prescriber. Gives the warnings,
 * serious first; the names that the formulary lacks; and the names whose daily dose could not be judged.
 */
export function checkPrescription({ draft, history, allergies, age, now: instant }) {
  const now = toMs(instant);
  const written = exposuresOf(draft, now);
  const earlier = history.flatMap(prescription => exposuresOf(prescription, prescription.signed_at));
  const current = earlier.filter(exposure => exposure.until > now);
  const drugs = distinct(written.map(exposure => exposure.drug));
  const pairsWith = others =>
    written.flatMap((exposure, at) => [...written.slice(at + 1), ...others].map(other => [exposure, other]));

  const found = [
    ...allergyWarnings(drugs, allergies),
    ...pairsWith(earlier).flatMap(pair => interactionWarnings(pair, now)),
    ...drugs.flatMap(drug =>
      doseWarnings(drug, { written, current, providerId: draft.provider_id, age, now }),
    ),
    ...pairsWith(current).flatMap(duplicateWarnings),
    ...drugs.flatMap(drug => ageWarnings(drug, age)),
  ];
  const warnings = found.filter((one, at) => found.findIndex(({ id }) => id === one.id) === at);
  const isDoseUnknown = ({ drug, dailyMg, item }) =>
    age < ADULT_AGE || !drug.maxDailyMg || dailyMg === null || item.frequency === 'as_needed';
  return {
    warnings: [...warnings.filter(one => one.serious), ...warnings.filter(one => !one.serious)],
    unchecked: uncheckedNames(draft, history, now),
    uncheckedDoses: distinct(written.filter(isDoseUnknown).map(({ item }) => item.name)),
  };
}
