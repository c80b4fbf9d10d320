// A line as a FHIR Dosage. FHIR allows no empty value, so what a draft lacks is left undefined.
import { readDose } from '#rules/prescribing/dose.js';
import { FREQUENCIES, ROUTES } from '#rules/prescribing/vocabulary.js';

const UCUM = 'http://unitsofmeasure.org';
const UCUM_CODES = { mg: 'mg', mcg: 'ug', g: 'g', mL: 'mL', mmol: 'mmol' };

const every = (period, periodUnit, frequency = 1) => ({ frequency, period, periodUnit });

export const REPEATS = {
  once_daily: every(1, 'd'),
  twice_daily: every(1, 'd', 2),
  three_times_daily: every(1, 'd', 3),
  four_times_daily: every(1, 'd', 4),
  every_morning: { ...every(1, 'd'), when: ['MORN'] },
  at_bedtime: { ...every(1, 'd'), when: ['HS'] },
  every_other_day: every(2, 'd'),
  once_weekly: every(1, 'wk'),
  every_two_weeks: every(2, 'wk'),
  every_four_weeks: every(4, 'wk'),
  as_needed: {},
};

export const given = (value, build) => (value ? build(value) : undefined);
export const joined = parts => parts.filter(Boolean).join(', ') || undefined;
export const daysOf = value => ({ value, unit: 'days', system: UCUM, code: 'd' });

const quantityOf = (value, unit) => ({
  value,
  unit,
  ...given(UCUM_CODES[unit], code => ({ system: UCUM, code })),
});

const doseOf = ({ amount, upTo, unit }) =>
  upTo > amount
    ? { doseRange: { low: quantityOf(amount, unit), high: quantityOf(upTo, unit) } }
    : { doseQuantity: quantityOf(amount, unit) };

function timingOf(item, period) {
  const bounds = period
    ? { boundsPeriod: period }
    : given(item.duration_days, days => ({ boundsDuration: daysOf(days) }));
  const repeat = { ...bounds, ...REPEATS[item.frequency] };
  return given(Object.keys(repeat).length, () => ({ repeat }));
}

/** `step` is the line's place in a taper, if any, and `period` its dates, once signed. */
export function dosageOf(item, step, period) {
  const dose = readDose(item.dose);
  return {
    sequence: step?.number,
    text: joined([
      item.dose,
      ROUTES[item.route]?.en,
      FREQUENCIES[item.frequency]?.en,
      given(item.max_per_day, doses => `Most doses a day: ${doses}`),
    ]),
    patientInstruction: item.instructions || undefined,
    timing: timingOf(item, period),
    asNeededBoolean: item.frequency === 'as_needed',
    route: given(ROUTES[item.route], ({ en }) => ({ text: en })),
    doseAndRate: given(dose.unit, () => [doseOf(dose)]),
    maxDosePerPeriod: given(dose.unit && item.max_per_day, doses => ({
      numerator: quantityOf(Number((dose.upTo * doses).toFixed(4)), dose.unit),
      denominator: daysOf(1),
    })),
  };
}
