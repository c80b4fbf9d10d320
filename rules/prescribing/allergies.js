// Reads the free text of a patient's allergies. Model-compiled and not clinically reviewed.
import { drugsSuggestedBy } from './formulary.js';
import { isIn } from './interactions.js';
import { isOneTypoFrom, spellingKey, wordsIn } from './spelling.js';

/** Classes whose members may cross-react, and the words that name each. */
const FAMILIES = [
  ['ssri', 'ssri ssris السيروتونين'],
  ['snri', 'snri snris'],
  ['tricyclic', 'tricyclic tca tcas الحلقات'],
  ['maoi', 'maoi maois أوكسيديز'],
  ['phenothiazine', 'phenothiazine فينوثيازين فينوثيازينات'],
  ['benzodiazepine', 'benzodiazepine benzo benzos بنزوديازيبين بنزوديازيبينات'],
  ['z_drug', ''],
  ['gabapentinoid', 'gabapentinoid'],
  ['aromatic_antiseizure', ''],
  ['opioid', 'opioid opioids opiate opiates أفيون أفيونات أفيونية'],
  ['nsaid salicylate', 'nsaid nsaids salicylate الستيرويدية'],
  ['penicillin', 'penicillin بنسلين'],
  ['macrolide', 'macrolide ماكروليد'],
  ['quinolone', 'quinolone fluoroquinolone كينولون'],
  ['ace_inhibitor', 'ace'],
];

/** Too broad for one member to implicate the rest, so only the word itself counts. */
const GROUPS = [
  ['antipsychotic', 'antipsychotic neuroleptic الذهان'],
  ['antiseizure', 'anticonvulsant antiepileptic الصرع'],
  ['stimulant', 'stimulant amphetamine أمفيتامين منبهات'],
  ['celecoxib hydrochlorothiazide furosemide', 'sulfa sulpha sulfonamide سلفا'],
];

/** Gives a function from a drug to `'named'`, `'related'` or null. */
export function readAllergies(text) {
  const named = drugsSuggestedBy(text);
  const words = wordsIn(text);
  const isWritten = key => words.some(word => (key.length >= 7 ? isOneTypoFrom(word, key) : word === key));
  const byWord = ([, names]) => names.split(' ').map(spellingKey).filter(Boolean).some(isWritten);
  const byMember = ([classes]) => named.some(drug => isIn(drug, classes.split(' ')));
  const related = [...FAMILIES.filter(byMember), ...[...FAMILIES, ...GROUPS].filter(byWord)].flatMap(
    ([classes]) => classes.split(' '),
  );
  return drug => {
    if (named.includes(drug)) return 'named';
    return isIn(drug, related) ? 'related' : null;
  };
}
