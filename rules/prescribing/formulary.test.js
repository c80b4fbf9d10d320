import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drugsNamedIn, FORMULARY, searchFormulary } from './formulary.js';
import { FORMS } from './vocabulary.js';

const idsOf = drugs => drugs.map(({ id }) => id);

test('every form is one that prints, and every figure is a number', () => {
  for (const { id, forms, strengthsMg, maxDailyMg, washoutDays } of FORMULARY) {
    assert.ok(
      forms.every(form => FORMS[form]),
      id,
    );
    assert.ok(
      [...strengthsMg, maxDailyMg ?? 1, washoutDays ?? 1].every(figure => figure > 0),
      id,
    );
  }
});

test('every benzodiazepine, sleeping drug of that kind, opioid, stimulant and gabapentinoid is controlled', () => {
  const classes = ['benzodiazepine', 'z_drug', 'opioid', 'stimulant', 'gabapentinoid'];
  const members = FORMULARY.filter(drug => drug.classes.some(name => classes.includes(name)));
  assert.deepEqual(idsOf(members.filter(drug => !drug.controlled)), []);
});

test('a line is read with its salt, strength or brand suffix, but a typo is not guessed at', () => {
  const lines = {
    'Sertraline HCl 50mg': ['sertraline'],
    'Seroquel XR': ['quetiapine'],
    'Sodium valproate (Depakine Chrono)': ['valproate'],
    'كربونات الليثيوم': ['lithium'],
    'إيثينيل إستراديول 30': ['ethinylestradiol'],
    'Olanzapine/fluoxetine': ['olanzapine', 'fluoxetine'],
    Escitalopram: ['escitalopram'],
    Sertaline: [],
  };
  for (const [name, ids] of Object.entries(lines)) assert.deepEqual(idsOf(drugsNamedIn(name)), ids, name);
});

test('search finds each drug from every start of its name, and first once the name is whole', () => {
  for (const drug of FORMULARY) {
    for (const name of [drug.name.en, drug.name.ar]) {
      assert.equal(searchFormulary(name)[0], drug, name);
      for (let length = 3; length < name.length; length += 1) {
        assert.ok(searchFormulary(name.slice(0, length), Infinity).includes(drug), name.slice(0, length));
      }
    }
  }
});
