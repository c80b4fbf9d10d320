// Reads the free text of a patient's allergies. Model-compiled and not clinically reviewed.
import { searchKey } from '../text.js';
import { drugsSuggestedBy, FORMULARY } from './formulary.js';
import { isIn } from './interactions.js';
import { mayMean, phrasesIn, spellingKey, wordsIn } from './spelling.js';

const readGroups = rows =>
  rows.map(([classes, names = '']) => ({
    classes: classes.split(' '),
    keys: names.split(' ').filter(Boolean).map(spellingKey),
  }));

/** Classes whose members may cross-react, and the words that name each. A hyphen stands for a space. */
const FAMILIES = readGroups([
  ['ssri', 'ssri ssris serotonin-reuptake السيروتونين'],
  ['snri', 'snri snris'],
  ['tricyclic', 'tricyclic tca tcas الحلقات'],
  ['tricyclic carbamazepine'],
  ['maoi', 'maoi maois mao monoamine أوكسيديز أكسيداز'],
  ['phenothiazine', 'phenothiazine فينوثيازين فينوثيازينات'],
  ['thioxanthene', 'thioxanthene'],
  ['benzamide', 'benzamide'],
  ['risperidone paliperidone'],
  ['aripiprazole brexpiprazole'],
  ['benzodiazepine', 'benzodiazepine benzo benzos bzd بنزوديازيبين بنزوديازيبينات'],
  ['z_drug', 'z-drug z-drugs'],
  ['gabapentinoid', 'gabapentinoid'],
  ['aromatic_antiseizure'],
  ['amphetamine', 'amphetamine adderall أمفيتامين أمفيتامينات'],
  ['opioid', 'opioid opioids opiate opiates narcotics أفيون أفيونات أفيونية'],
  ['nsaid salicylate', 'nsaid nsaids nonsteroidal salicylate الستيرويدية'],
  ['penicillin', 'penicillin pcn ampicillin بنسلين بنسلينات'],
  ['macrolide', 'macrolide ماكروليد ماكروليدات'],
  ['quinolone', 'quinolone fluoroquinolone كينولون كينولونات'],
  ['azole', 'azole azoles'],
  ['ace_inhibitor', 'ace acei'],
  ['arb', 'arb arbs sartans'],
  ['beta_blocker', 'beta-blocker حاصرات-بيتا'],
]);

/** Too broad for one member to implicate the rest, so only the word itself counts. */
const GROUPS = readGroups([
  ['antidepressant', 'antidepressant مضادات-الاكتئاب أدوية-الاكتئاب'],
  ['antipsychotic', 'antipsychotic neuroleptic الذهان'],
  ['antiseizure', 'anticonvulsant antiepileptic antiseizure الصرع'],
  ['stimulant', 'stimulant منبهات'],
  ['antihistamine', 'antihistamine الهيستامين'],
  ['sulfonamide', 'sulfa sulfonamide سلفا'],
]);

const CLAUSE_END = /[\n.,;،؛]|\s(?:but|و?لكن)\s/i;
// Only a clause that says this and nothing more is set aside. "No sertraline" may well mean to avoid it.
const DENIAL = new RegExp(
  '^(?:(?:no(?: known)?|denies) allerg(?:y|ies) to|not allergic to|tolerates' +
    '|(?:لا (?:يوجد |توجد |يعاني من |تعاني من )?|ليست? لديها? )حساسيه (?:من|تجاه|ضد)|[يت]تحمل)' +
    String.raw` \S+[^\s?؟](?: (?:or|او) \S+)*(?: well)?$`,
);

function readClause(clause) {
  const words = [...wordsIn(clause), ...phrasesIn(clause)];
  const isWritten = ({ keys }) => keys.some(key => words.some(word => mayMean(word, key)));
  const named = drugsSuggestedBy(clause);
  const families = FAMILIES.filter(isWritten);
  // In "tricyclic antidepressants" the second word does not widen the first.
  const isNarrowed = ({ classes }) =>
    families.some(family => FORMULARY.every(drug => !isIn(drug, family.classes) || isIn(drug, classes)));
  const groups = GROUPS.filter(group => isWritten(group) && !isNarrowed(group));
  const kin = FAMILIES.filter(({ classes }) => named.some(drug => isIn(drug, classes)));
  return { named, related: [...families, ...groups, ...kin].flatMap(({ classes }) => classes) };
}

/** Gives a function from a drug to `'named'`, `'related'` or null. */
export function readAllergies(text) {
  const clauses = text
    .split(CLAUSE_END)
    .filter(clause => !DENIAL.test(searchKey(clause)))
    .map(readClause);
  return drug => {
    if (clauses.some(({ named }) => named.includes(drug))) return 'named';
    return clauses.some(({ related }) => isIn(drug, related)) ? 'related' : null;
  };
}
