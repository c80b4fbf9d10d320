// Finds drugs in the model-compiled table, which no clinician has reviewed.
import { searchKey } from '../text.js';
import { OTHER_DRUGS, PSYCHIATRIC_DRUGS } from './formulary-table.js';
import { isOneTypoFrom, spellingKey, wordsIn } from './spelling.js';

function readDrug(row, psychiatric) {
  const [tallMan, arabic, brands, classes, form, strengths, maximum, washout] = row.split(' | ');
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
    form,
    strengthsMg: strengths.split(' ').map(Number),
    maxDailyMg: maximum === '-' ? null : Number(maximum),
    washoutDays: washout ? Number(washout) : null,
  };
}

const rowsOf = table => table.trim().split('\n');

export const FORMULARY = [
  ...rowsOf(PSYCHIATRIC_DRUGS).map(row => readDrug(row, true)),
  ...rowsOf(OTHER_DRUGS).map(row => readDrug(row, false)),
];

const SPELLINGS = FORMULARY.flatMap(drug =>
  [drug.id, drug.name.ar, ...drug.brands].map(name => ({ drug, key: spellingKey(name) })),
);

const drugsOf = spellings => [...new Set(spellings.map(({ drug }) => drug))];

/** The drugs that a line names. It never guesses at a typo: checking the wrong drug is worse than saying so. */
export function drugsNamedIn(text) {
  const words = new Set([spellingKey(text), ...wordsIn(text)]);
  return drugsOf(SPELLINGS.filter(({ key }) => words.has(key)));
}

/** The drugs that a note may mean, for allergies, where a miss is worse than a wrong guess. */
export function drugsSuggestedBy(text) {
  const longWords = wordsIn(text).filter(word => word.length >= 7);
  const near = SPELLINGS.filter(({ key }) => longWords.some(word => isOneTypoFrom(word, key)));
  return [...new Set([...drugsNamedIn(text), ...drugsOf(near)])];
}

/** Names that start as typed, in either script, or failing that names one typo away. */
export function searchFormulary(typed, limit = 5) {
  if (searchKey(typed).length < 2) return [];
  const query = spellingKey(typed);
  const starting = SPELLINGS.filter(({ key }) => key.startsWith(query));
  if (starting.length > 0 || query.length < 4) return drugsOf(starting).slice(0, limit);

  const startsNearly = key =>
    [-1, 0, 1].some(more => isOneTypoFrom(query, key.slice(0, query.length + more)));
  return drugsOf(SPELLINGS.filter(({ key }) => startsNearly(key))).slice(0, limit);
}
