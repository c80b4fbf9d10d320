// Finds drugs in the model-compiled table, which no clinician has reviewed.
import { searchKey } from '../text.js';
import { OTHER_DRUGS, PSYCHIATRIC_DRUGS } from './formulary-table.js';
import { isOneTypoFrom, mayMean, phrasesIn, spellingKey, wordsIn } from './spelling.js';

function readDrug(row, psychiatric) {
  const [tallMan, arabic, brands, classes, forms, strengths, maximum, washout] = row.split(' | ');
  const id = tallMan.toLowerCase();
  return {
    id,
    tallMan,
    name: { en: id[0].toUpperCase() + id.slice(1), ar: arabic },
    brands: brands.split(', '),
    // A drug is a class of one, so that a rule can name either.
    classes: [id, ...classes.split(' ')],
    controlled: classes.includes('controlled'),
    psychiatric,
    form: forms.split(' ')[0],
    forms: forms.split(' '),
    strengthsMg: strengths === '-' ? [] : strengths.split(' ').map(Number),
    maxDailyMg: maximum === '-' ? null : Number(maximum),
    washoutDays: washout ? Number(washout) : null,
  };
}

const rowsOf = table => table.trim().split('\n');

/** Each drug is `{id, tallMan, name: {en, ar}, brands, classes, controlled, form, forms, strengthsMg, maxDailyMg}`. */
export const FORMULARY = [
  ...rowsOf(PSYCHIATRIC_DRUGS).map(row => readDrug(row, true)),
  ...rowsOf(OTHER_DRUGS).map(row => readDrug(row, false)),
];

const SPELLINGS = FORMULARY.flatMap(drug =>
  [drug.name.en, drug.name.ar, ...drug.brands].map(name => ({
    drug,
    name,
    plain: searchKey(name),
    key: spellingKey(name),
  })),
);

const drugsOf = spellings => [...new Set(spellings.map(({ drug }) => drug))];

// Most lines hold a name exactly as it was picked, which needs no reading.
const DRUGS_BY_NAME = new Map(SPELLINGS.map(({ name, drug }) => [name, drug]));
const DRUGS_BY_KEY = new Map(SPELLINGS.map(({ key, drug }) => [key, drug]));

/** The drugs that a line names. It never guesses at a typo: checking the wrong drug is worse than saying so. */
export function drugsNamedIn(text) {
  if (DRUGS_BY_NAME.has(text)) return [DRUGS_BY_NAME.get(text)];
  const keys = [...wordsIn(text), ...phrasesIn(text)];
  return [...new Set(keys.flatMap(key => DRUGS_BY_KEY.get(key) ?? []))];
}

/** The generic names that a line does not spell out in Latin letters, as with a brand. Otherwise null. */
export const genericsBehind = name =>
  drugsNamedIn(name)
    .filter(drug => !name.toLowerCase().includes(drug.id))
    .map(drug => drug.name.en)
    .join(' + ') || null;

/** As in `Lustral (Sertraline)`. */
export const withGenerics = (name, generics) => (generics ? `${name} (${generics})` : name);

/** The drugs that a note may mean, for allergies, where a miss is worse than a wrong guess. */
export function drugsSuggestedBy(text) {
  const unknown = wordsIn(text).filter(word => !DRUGS_BY_KEY.has(word));
  const near = SPELLINGS.filter(({ key }) => unknown.some(word => mayMean(word, key)));
  return [...new Set([...drugsNamedIn(text), ...drugsOf(near)])];
}

/** Names that start as typed, then those that sound so, in either script; or failing both, names one typo away. */
export function searchFormulary(typed, limit = 5) {
  const [plainQuery, query] = [searchKey(typed), spellingKey(typed)];
  if (plainQuery.length < 2 || !query) return [];
  const starting = [
    ...SPELLINGS.filter(({ plain }) => plain.startsWith(plainQuery)),
    ...SPELLINGS.filter(({ key }) => key.startsWith(query)),
  ];
  if (starting.length > 0 || query.length < 4) return drugsOf(starting).slice(0, limit);

  const startsNearly = key =>
    [-1, 0, 1].some(more => isOneTypoFrom(query, key.slice(0, query.length + more)));
  return drugsOf(SPELLINGS.filter(({ key }) => startsNearly(key))).slice(0, limit);
}
