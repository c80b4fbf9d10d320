import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { checkPrescription } from './checks.js';
import { drugsNamedIn } from './formulary.js';
import { INTERACTIONS, interactionsBetween } from './interactions.js';

const rowsOf = table =>
  table
    .trim()
    .split(/\s*[\n,]\s*/)
    .map(row => row.split(/\s+/));

function between(...names) {
  const drugs = names.flatMap(drugsNamedIn);
  assert.equal(drugs.length, 2, `${names} are in the formulary`);
  const rules = interactionsBetween(...drugs);
  assert.deepEqual(interactionsBetween(...drugs.reverse()), rules);
  return rules;
}

// A rule, a drug, one that it fires with, and a near miss that it stays silent with.
const CASES = rowsOf(`
  maoi                     selegiline     sertraline       levodopa
  maoi_antihistamine       phenelzine     promethazine     lorazepam
  serotonin                sertraline     tramadol         morphine
  two_reuptake_inhibitors  sertraline     venlafaxine      mirtazapine
  serotonin_lesser         sertraline     sumatriptan      methylphenidate
  serotonin_atypical       trazodone      tramadol         sertraline
  lithium_serotonin        lithium        sertraline       bupropion
  lithium_nerves           lithium        haloperidol      valproate
  breathing                morphine       diazepam         buspirone
  sedative_stack           lorazepam      zolpidem         melatonin
  sedation                 lorazepam      mirtazapine      zolpidem
  opioid_withdrawal        naltrexone     codeine          ibuprofen
  clozapine_marrow         clozapine      carbamazepine    lamotrigine
  seizure                  bupropion      tramadol         escitalopram
  dopamine                 levodopa       amisulpride      quetiapine
  dopamine_lesser          levodopa       risperidone      amisulpride
  movement                 risperidone    metoclopramide   ondansetron
  tics                     pimozide       methylphenidate  guanfacine
  ammonia                  valproate      topiramate       lithium
  haemorrhage              warfarin       ibuprofen        paracetamol
  bleeding                 warfarin       sertraline       mirtazapine
  anticholinergic          biperiden      amitriptyline    haloperidol
  cholinergic              donepezil      amitriptyline    memantine
  disulfiram               disulfiram     metronidazole    amoxicillin
  qt                       citalopram     haloperidol      aripiprazole
  qt_strict                ziprasidone    quetiapine       lithium
  qt_citalopram            escitalopram   amitriptyline    mirtazapine
  qt_antipsychotic         haloperidol    trifluoperazine  procyclidine
  qt_lesser                escitalopram   quetiapine       amitriptyline
  qt_levels                pimozide       sertraline       mirtazapine
  heart_block              propranolol    verapamil        amlodipine
  bradycardia              propranolol    donepezil        memantine
  isocarboxazid_pressure   isocarboxazid  furosemide       paracetamol
  maoi_pressure            amlodipine     phenelzine       linezolid
  esketamine_pressure      esketamine     methylphenidate  sertraline
  dual_blockade            ramipril       valsartan        amlodipine
  lithium                  lithium        ibuprofen        aspirin
  clozapine_level          clozapine      ciprofloxacin    amoxicillin
  clozapine_lesser         clozapine      clarithromycin   aripiprazole
  lamotrigine_rash         lamotrigine    valproate        lithium
  lamotrigine_level        lamotrigine    Yasmin           quetiapine
  carbamazepine_level      carbamazepine  clarithromycin   azithromycin
  phenytoin_level          phenytoin      disulfiram       acamprosate
  warfarin_level           warfarin       fluvoxamine      sertraline
  induction                carbamazepine  lurasidone       olanzapine
  contraception            Yasmin         modafinil        methylphenidate
  induction_lesser         carbamazepine  olanzapine       lurasidone
  1a2                      agomelatine    fluvoxamine      sertraline
  fluvoxamine              fluvoxamine    diazepam         lorazepam
  3a4                      quetiapine     clarithromycin   azithromycin
  3a4_moderate             cariprazine    diltiazem        amlodipine
  azole                    fluconazole    quetiapine       olanzapine
  ritonavir                ritonavir      diazepam         lorazepam
  3a4_lesser               diltiazem      lurasidone       paliperidone
  tamoxifen                tamoxifen      paroxetine       venlafaxine
  metoprolol               fluoxetine     metoprolol       bisoprolol
  2d6                      atomoxetine    paroxetine       sertraline
  codeine                  paroxetine     codeine          morphine
  2c19                     omeprazole     citalopram       sertraline
`);

test('every rule has exactly one row of cases, and speaks both languages', () => {
  assert.deepEqual(CASES.map(([id]) => id).sort(), INTERACTIONS.map(({ id }) => id).sort());
  for (const { id, en, ar, unless } of INTERACTIONS) {
    assert.ok(/^[ -~]+\.$/.test(en) && /^\p{Script=Arabic}.+\.$/u.test(ar), id);
    for (const graver of unless)
      assert.ok(
        INTERACTIONS.some(rule => rule.id === graver && rule.serious),
        id,
      );
  }
});

test('each rule fires for its pair, and stays silent for a near miss', () => {
  for (const [id, drug, firing, silent] of CASES) {
    const fires = other => between(drug, other).some(rule => rule.id === id);
    assert.deepEqual([fires(firing), fires(silent)], [true, false], id);
  }
});

// A drug, then those that must not go with it. Model-compiled.
const DANGEROUS = rowsOf(`
  phenelzine fluoxetine venlafaxine vortioxetine clomipramine mirtazapine trazodone bupropion buspirone reboxetine
  tranylcypromine carbamazepine cyclobenzaprine dextromethorphan pethidine tapentadol sumatriptan tetrabenazine
  tranylcypromine levodopa methyldopa rasagiline pseudoephedrine lisdexamfetamine methylphenidate chlorphenamine
  moclobemide selegiline tramadol atomoxetine ziprasidone
  linezolid sertraline duloxetine amitriptyline bupropion phenelzine tramadol
  rasagiline methadone hypericum fluoxetine
  pimozide citalopram escitalopram paroxetine fluoxetine fluvoxamine sertraline azithromycin clarithromycin
  pimozide erythromycin itraconazole ketoconazole fluconazole ritonavir amiodarone sotalol chlorpromazine
  thioridazine fluoxetine paroxetine fluvoxamine duloxetine bupropion propranolol ziprasidone haloperidol
  ziprasidone sotalol amiodarone moxifloxacin chlorpromazine pimozide methadone
  lurasidone ketoconazole clarithromycin ritonavir carbamazepine phenytoin rifampicin hypericum
  quetiapine erythromycin clarithromycin itraconazole fluconazole ritonavir carbamazepine
  fluvoxamine ramelteon agomelatine tizanidine duloxetine clozapine theophylline warfarin
  ciprofloxacin tizanidine agomelatine duloxetine clozapine
  triazolam ketoconazole itraconazole ritonavir clarithromycin
  alprazolam ketoconazole itraconazole methadone
  domperidone erythromycin itraconazole ritonavir escitalopram
  naltrexone methadone buprenorphine tramadol fentanyl
  nalmefene morphine
  methadone itraconazole ketoconazole citalopram pregabalin
  lithium diclofenac celecoxib enalapril candesartan hydrochlorothiazide indapamide
  sulpiride levodopa cabergoline amiodarone
  amisulpride trifluoperazine ketoconazole methadone
  hydroxyzine citalopram haloperidol
`);

test('pairs that a label forbids, or that are known to harm, are serious', () => {
  const missed = DANGEROUS.flatMap(([drug, ...others]) =>
    others.filter(other => !between(drug, other).some(rule => rule.serious)).map(other => `${drug} ${other}`),
  );
  assert.deepEqual(missed, []);
});

const ORDINARY = rowsOf(`
  sertraline mirtazapine, sertraline trazodone, sertraline bupropion, sertraline buspirone, sertraline quetiapine
  sertraline lorazepam, sertraline propranolol, sertraline lithium, sertraline ibuprofen, sertraline hydroxyzine
  escitalopram clonazepam, escitalopram aripiprazole, escitalopram quetiapine, escitalopram zolpidem
  escitalopram bupropion, escitalopram omeprazole, fluoxetine olanzapine, fluoxetine methylphenidate
  venlafaxine mirtazapine, venlafaxine quetiapine, duloxetine pregabalin, vortioxetine melatonin
  lithium quetiapine, lithium valproate, lithium lamotrigine, lithium ziprasidone, lithium levothyroxine
  lithium lurasidone, lithium paracetamol, valproate olanzapine, valproate risperidone, lamotrigine quetiapine
  haloperidol procyclidine, haloperidol lorazepam, risperidone biperiden, aripiprazole propranolol
  clozapine aripiprazole, clozapine metformin, olanzapine metformin, methylphenidate guanfacine
  methylphenidate melatonin, lisdexamfetamine sertraline, donepezil memantine, naltrexone acamprosate
  naltrexone bupropion, rasagiline levodopa, paroxetine amoxicillin, mirtazapine amlodipine
`);

test('ordinary combinations raise no serious warning', () => {
  assert.deepEqual(
    ORDINARY.filter(pair => between(...pair).some(rule => rule.serious)),
    [],
  );
});

test('a stopped drug counts for as long as its washout, and a usual switch needs none', () => {
  const now = Date.parse('2027-01-06T09:00:00Z');
  const itemsOf = name => [
    { name, dose: '1 mg', form: 'tablet', frequency: 'once_daily', duration_days: 30 },
  ];
  const isSerious = (stopped, daysAgo, next) =>
    checkPrescription({
      draft: { items: itemsOf(next) },
      history: [{ id: 'earlier', signed_at: now - (30 + daysAgo) * DAY, items: itemsOf(stopped) }],
      allergies: '',
      age: 40,
      now,
    }).warnings.some(warning => warning.serious);

  const washouts = rowsOf(`
    phenelzine 14 sertraline, sertraline 14 phenelzine, fluoxetine 35 phenelzine, fluoxetine 35 thioridazine
    vortioxetine 21 phenelzine, moclobemide 1 sertraline, tramadol 10 naltrexone, methadone 14 naltrexone`);
  for (const [stopped, days, next] of washouts) {
    assert.deepEqual(
      [isSerious(stopped, days - 1, next), isSerious(stopped, +days, next)],
      [true, false],
      stopped,
    );
  }
  assert.equal(isSerious('sertraline', 0, 'escitalopram'), false);
  assert.equal(isSerious('venlafaxine', 0, 'duloxetine'), false);
});
