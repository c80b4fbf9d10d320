// MODEL-COMPILED AND NOT CLINICALLY REVIEWED. A language model wrote this from memory and consulted no source.
// A clinician must check it before real use. One drug a line:
//
//   name (tall-man letters) | Arabic name | brands and other names | classes | usual form | strengths, mg |
//   usual adult daily maximum by mouth, mg ("-": no fixed one) | washout, days (optional)
//
// Classes are what interactions.js, allergies.js and age-cautions.js refer to. "controlled" varies by country.

export const PSYCHIATRIC_DRUGS = `
Sertraline | سيرترالين | Lustral, Zoloft, Moodapex, لوسترال, زولوفت | ssri serotonergic | tablet | 50 100 | 200
FLUoxetine | فلوكسيتين | Prozac, Philozac, بروزاك | ssri serotonergic 2d6_inhibitor | capsule | 20 | 80 | 35
PARoxetine | باروكسيتين | Seroxat, Paxil, سيروكسات | ssri serotonergic 2d6_inhibitor | tablet | 20 | 60
Citalopram | سيتالوبرام | Cipram, Celexa, سيبرام | ssri serotonergic qt | tablet | 20 40 | 40
Escitalopram | إسيتالوبرام | Cipralex, Lexapro, سيبرالكس | ssri serotonergic qt | tablet | 10 20 | 20
fluvoxaMINE | فلوفوكسامين | Faverin, Luvox, فافرين | ssri serotonergic 1a2_inhibitor | tablet | 50 100 | 300
Venlafaxine | فينلافاكسين | Efexor, Effexor, إيفكسور | snri serotonergic | extended_release_capsule | 37.5 75 150 | 375 | 7
Desvenlafaxine | ديسفينلافاكسين | Pristiq, بريستيك | snri serotonergic | extended_release_tablet | 50 100 | 100 | 7
DULoxetine | دولوكسيتين | Cymbalta, سيمبالتا | snri serotonergic | capsule | 30 60 | 120 | 5
Milnacipran | ميلناسيبران | Ixel, Savella | snri serotonergic | capsule | 25 50 | 200 | 7
Vortioxetine | فورتيوكسيتين | Brintellix, برينتليكس | serotonergic | tablet | 5 10 20 | 20 | 21
Vilazodone | فيلازودون | Viibryd | serotonergic | tablet | 10 20 40 | 40
Mirtazapine | ميرتازابين | Remeron, ريميرون | avoid_maoi sedating | tablet | 15 30 45 | 45
Mianserin | ميانسيرين | Tolvon | avoid_maoi sedating | tablet | 10 30 | 90
traZODone | ترازودون | Trittico, تريتيكو | avoid_maoi sedating qt_lesser | tablet | 50 100 | 400
buPROPion | بوبروبيون | Wellbutrin, Zyban, ويلبوترين | avoid_maoi 2d6_inhibitor | extended_release_tablet | 150 300 | 450
Agomelatine | أجوميلاتين | Valdoxan, فالدوكسان | 1a2_sensitive | tablet | 25 | 50
Amitriptyline | أميتريبتيلين | Tryptizol, تريبتيزول | tricyclic sedating anticholinergic qt_lesser | tablet | 10 25 | 150
Nortriptyline | نورتريبتيلين | Pamelor | tricyclic anticholinergic qt_lesser | tablet | 10 25 | 150
clomiPRAMINE | كلوميبرامين | Anafranil, أنافرانيل | tricyclic serotonergic anticholinergic qt_lesser | tablet | 25 75 | 250 | 21
Imipramine | إيميبرامين | Tofranil, توفرانيل | tricyclic serotonergic anticholinergic qt_lesser | tablet | 10 25 | 200 | 21
Dosulepin | دوسوليبين | Prothiaden, Dothiepin | tricyclic sedating anticholinergic qt_lesser | capsule | 25 75 | 225
Doxepin | دوكسيبين | Sinequan | tricyclic sedating anticholinergic qt_lesser | capsule | 25 50 | 300
Maprotiline | مابروتيلين | Ludiomil | tricyclic sedating anticholinergic qt_lesser | tablet | 25 50 | 150
Phenelzine | فينيلزين | Nardil | maoi | tablet | 15 | 90 | 14
Tranylcypromine | ترانيلسيبرومين | Parnate | maoi | tablet | 10 | 60 | 14
Isocarboxazid | إيزوكاربوكسازيد | Marplan | maoi | tablet | 10 | 60 | 14
Moclobemide | موكلوبيميد | Aurorix | maoi | tablet | 150 300 | 600 | 1
Selegiline | سيليجيلين | Jumex | maoi | tablet | 5 | 10 | 14
risperiDONE | ريسبيريدون | Risperdal, Apexidone, ريسبردال | antipsychotic qt_lesser | tablet | 1 2 3 4 | 16
Paliperidone | باليبيريدون | Invega, إنفيجا | antipsychotic qt_lesser | extended_release_tablet | 3 6 9 | 12
OLANZapine | أولانزابين | Zyprexa, زيبريكسا | antipsychotic sedating | tablet | 5 10 | 20
QUEtiapine | كويتيابين | Seroquel, Quitapex, سيروكويل | antipsychotic sedating qt_lesser 3a4_sensitive | tablet | 25 100 200 300 | 800
ARIPiprazole | أريبيبرازول | Abilify, Aripiprex, أبيليفاي | antipsychotic 2d6_substrate | tablet | 5 10 15 | 30 | 14
Brexpiprazole | بريكسبيبرازول | Rexulti | antipsychotic 2d6_substrate | tablet | 1 2 3 4 | 4 | 14
Cariprazine | كاريبرازين | Reagila, Vraylar | antipsychotic 3a4_sensitive | capsule | 1.5 3 4.5 6 | 6 | 28
cloZAPine | كلوزابين | Leponex, Clozaril, Clozapex, ليبونكس | antipsychotic sedating anticholinergic qt_lesser | tablet | 25 100 | 900
Amisulpride | أميسولبرايد | Solian, سوليان | antipsychotic qt | tablet | 50 200 400 | 1200
Sulpiride | سولبيريد | Dogmatil, دوجماتيل | antipsychotic qt | capsule | 50 200 | 2400
Ziprasidone | زيبراسيدون | Zeldox, Geodon | antipsychotic qt qt_strict | capsule | 20 40 60 80 | 160
Lurasidone | لوراسيدون | Latuda, لاتودا | antipsychotic 3a4_sensitive | tablet | 20 40 80 | 160
Asenapine | أسينابين | Saphris | antipsychotic sedating | orodispersible_tablet | 5 10 | 20
Haloperidol | هالوبيريدول | Haldol, هالدول | antipsychotic qt 2d6_substrate | tablet | 1.5 5 10 | 20
chlorproMAZINE | كلوربرومازين | Largactil, Neurazine | antipsychotic phenothiazine sedating anticholinergic qt | tablet | 25 100 | 1000
Trifluoperazine | تريفلوبيرازين | Stelazine | antipsychotic phenothiazine qt_lesser | tablet | 1 5 | 40
fluPHENAZine | فلوفينازين | Modecate | antipsychotic phenothiazine qt_lesser | tablet | 1 5 | 20
Perphenazine | بيرفينازين | Trilafon | antipsychotic phenothiazine 2d6_substrate | tablet | 2 4 8 | 24
Thioridazine | ثيوريدازين | Melleril | antipsychotic phenothiazine anticholinergic qt qt_strict | tablet | 25 100 | 800
Flupentixol | فلوبنتيكسول | Fluanxol, فلوانكسول | antipsychotic qt_lesser | tablet | 0.5 1 3 | 18
Zuclopenthixol | زوكلوبنثيكسول | Clopixol, كلوبيكسول | antipsychotic sedating qt_lesser | tablet | 2 10 25 | 150
Pimozide | بيموزيد | Orap | antipsychotic qt qt_strict 3a4_sensitive | tablet | 1 4 | 20
Lithium | ليثيوم | Priadel, Prianil, Camcolit, بريانيل | qt_lesser | extended_release_tablet | 300 400 | 1800
Valproate | فالبروات | Depakine, Depakote, Valproic, Divalproex, ديباكين | antiseizure | extended_release_tablet | 200 500 | 3000
lamoTRIgine | لاموتريجين | Lamictal, لاميكتال | antiseizure | tablet | 25 50 100 | 400
carBAMazepine | كاربامازيبين | Tegretol, تيجريتول | antiseizure aromatic_antiseizure inducer avoid_maoi | tablet | 200 400 | 1600 | 14
OXcarbazepine | أوكسكاربازيبين | Trileptal, تريليبتال | antiseizure aromatic_antiseizure | tablet | 300 600 | 2400
Topiramate | توبيراميت | Topamax, توباماكس | antiseizure | tablet | 25 100 | 400
Gabapentin | جابابنتين | Neurontin, نيورونتين | gabapentinoid depressant sedating controlled | capsule | 300 400 | 3600
Pregabalin | بريجابالين | Lyrica, ليريكا | gabapentinoid depressant sedating controlled | capsule | 75 150 | 600
ALPRAZolam | ألبرازولام | Xanax, زاناكس | benzodiazepine depressant sedating 3a4_sensitive controlled | tablet | 0.25 0.5 1 | 10
LORazepam | لورازيبام | Ativan, أتيفان | benzodiazepine depressant sedating controlled | tablet | 1 2 | 10
clonazePAM | كلونازيبام | Rivotril, Apetryl, ريفوتريل | benzodiazepine depressant sedating controlled | tablet | 0.5 2 | 4 | 7
diazePAM | ديازيبام | Valium, فاليوم | benzodiazepine depressant sedating controlled | tablet | 2 5 10 | 40 | 10
Bromazepam | برومازيبام | Lexotanil, Calmepam, لكسوتانيل | benzodiazepine depressant sedating controlled | tablet | 1.5 3 | 18
chlordiazePOXIDE | كلورديازيبوكسيد | Librium | benzodiazepine depressant sedating controlled | capsule | 5 10 25 | 100 | 10
cloBAZam | كلوبازام | Frisium | benzodiazepine depressant sedating controlled | tablet | 10 | 60 | 10
Oxazepam | أوكسازيبام | Serax | benzodiazepine depressant sedating controlled | tablet | 10 15 | 120
Temazepam | تيمازيبام | Restoril | benzodiazepine depressant sedating controlled | capsule | 10 20 | 40
Zolpidem | زولبيديم | Stilnox, Ambien, ستيلنوكس | z_drug depressant sedating controlled | tablet | 5 10 | 10
Zopiclone | زوبيكلون | Imovane | z_drug depressant sedating controlled | tablet | 3.75 7.5 | 7.5
Eszopiclone | إسزوبيكلون | Lunesta | z_drug depressant sedating controlled | tablet | 1 2 3 | 3
Melatonin | ميلاتونين | Circadin | hypnotic | tablet | 2 3 5 | 10
Ramelteon | راميلتيون | Rozerem | hypnotic 1a2_sensitive | tablet | 8 | 8
busPIRone | بوسبيرون | Buspar, بوسبار | avoid_maoi | tablet | 5 10 | 60
hydrOXYzine | هيدروكسيزين | Atarax, أتاراكس | sedating anticholinergic qt | tablet | 10 25 | 100
Promethazine | بروميثازين | Phenergan | phenothiazine sedating anticholinergic avoid_maoi qt_lesser | tablet | 10 25 | 100
Methylphenidate | ميثيلفينيديت | Ritalin, Concerta, ريتالين, كونسيرتا | stimulant avoid_maoi controlled | tablet | 10 18 36 54 | 108
Lisdexamfetamine | ليسديكسامفيتامين | Vyvanse, Elvanse | stimulant avoid_maoi controlled | capsule | 30 50 70 | 70
Dexamfetamine | ديكسامفيتامين | Dexedrine, Dextroamphetamine | stimulant avoid_maoi controlled | tablet | 5 10 | 60
Atomoxetine | أتوموكسيتين | Strattera, ستراتيرا | avoid_maoi 2d6_substrate | capsule | 10 18 25 40 60 | 120
Guanfacine | جوانفاسين | Intuniv | sedating | extended_release_tablet | 1 2 3 4 | 7
cloNIDine | كلونيدين | Catapres | sedating | tablet | 0.1 0.15 | 1.2
Modafinil | مودافينيل | Provigil | stimulant controlled | tablet | 100 200 | 400
Donepezil | دونيبيزيل | Aricept, أريسبت | cholinesterase_inhibitor qt_lesser | tablet | 5 10 | 23
Rivastigmine | ريفاستيجمين | Exelon | cholinesterase_inhibitor | capsule | 1.5 3 4.5 6 | 12
Memantine | ميمانتين | Ebixa, إبيكسا | dementia | tablet | 10 20 | 20
Naltrexone | نالتريكسون | Revia | opioid_blocker | tablet | 50 | 100 | 3
Acamprosate | أكامبروسيت | Campral | dependence | tablet | 333 | 1998
Disulfiram | ديسلفيرام | Antabuse | dependence | tablet | 200 250 | 500 | 14
Varenicline | فارينيكلين | Champix | dependence | tablet | 0.5 1 | 2
Buprenorphine | بوبرينورفين | Subutex, Suboxone | opioid sedating controlled | tablet | 2 8 | 32 | 10
Methadone | ميثادون | Physeptone | opioid sedating avoid_maoi qt controlled | tablet | 5 10 | - | 14
Procyclidine | بروسيكليدين | Kemadrin, كيمادرين | anticholinergic | tablet | 5 | 30
Biperiden | بيبيريدين | Akineton, أكينيتون | anticholinergic | tablet | 2 | 16
Trihexyphenidyl | تريهكسيفينيديل | Artane, Parkinol, Benzhexol | anticholinergic controlled | tablet | 2 5 | 20
Propranolol | بروبرانولول | Inderal, إندرال | beta_blocker | tablet | 10 40 | 320
`;

export const OTHER_DRUGS = `
traMADol | ترامادول | Tramal, ترامال | opioid serotonergic sedating controlled | capsule | 50 100 | 400 | 7
Pethidine | بيثيدين | Meperidine, Demerol | opioid serotonergic sedating controlled | tablet | 50 | - | 7
Codeine | كودايين | Methylmorphine | opioid sedating controlled | tablet | 15 30 | 240 | 7
Morphine | مورفين | Sevredol | opioid sedating controlled | tablet | 10 30 | - | 7
oxyCODONE | أوكسيكودون | OxyContin | opioid sedating controlled | tablet | 5 10 | - | 7
Dextromethorphan | ديكستروميثورفان | Delsym | serotonergic | tablet | 15 | 120
Pseudoephedrine | سودوإيفيدرين | Sudafed | avoid_maoi | tablet | 60 | 240
SUMAtriptan | سوماتريبتان | Imigran | avoid_maoi | tablet | 50 100 | 300
Paracetamol | باراسيتامول | Panadol, Acetaminophen, بنادول | analgesic | tablet | 500 | 4000
Aspirin | أسبرين | Aspocid, Jusprin | salicylate bleeding | tablet | 81 100 300 | 4000
Ibuprofen | إيبوبروفين | Brufen, Advil, بروفين | nsaid bleeding | tablet | 200 400 600 | 3200
Diclofenac | ديكلوفيناك | Voltaren, Cataflam, فولتارين | nsaid bleeding | tablet | 25 50 | 150
Naproxen | نابروكسين | Naprosyn, Proxen | nsaid bleeding | tablet | 250 500 | 1500
Celecoxib | سيليكوكسيب | Celebrex | nsaid bleeding | capsule | 100 200 | 400
tiZANidine | تيزانيدين | Sirdalud, سيردالود | sedating 1a2_sensitive | tablet | 2 4 | 36
Amoxicillin | أموكسيسيلين | Amoxil, Augmentin, أوجمنتين | penicillin | capsule | 500 | 6000
Ciprofloxacin | سيبروفلوكساسين | Ciprobay, Cipro | quinolone 1a2_inhibitor qt | tablet | 250 500 | 1500
Moxifloxacin | موكسيفلوكساسين | Avalox | quinolone qt | tablet | 400 | 400
Clarithromycin | كلاريثروميسين | Klacid, كلاسيد | macrolide 3a4_inhibitor qt | tablet | 250 500 | 1000
Erythromycin | إريثروميسين | Erythrocin | macrolide 3a4_inhibitor qt | tablet | 250 500 | 4000
Azithromycin | أزيثروميسين | Zithromax | macrolide qt | tablet | 250 500 | 2000 | 10
metroNIDAZOLE | ميترونيدازول | Flagyl, فلاجيل | antibiotic | tablet | 250 500 | 4000
Linezolid | لينزوليد | Zyvox | maoi | tablet | 600 | 1200 | 1
rifAMPicin | ريفامبيسين | Rifampin, Rimactane | inducer | capsule | 150 300 | 1200 | 14
Itraconazole | إيتراكونازول | Sporanox | 3a4_inhibitor qt_lesser | capsule | 100 | 400 | 14
Phenytoin | فينيتوين | Epanutin | antiseizure aromatic_antiseizure inducer | capsule | 100 | 600 | 14
Lisinopril | ليسينوبريل | Zestril | ace_inhibitor | tablet | 5 10 20 | 80
Ramipril | راميبريل | Tritace | ace_inhibitor | tablet | 2.5 5 10 | 20
Losartan | لوسارتان | Cozaar | arb | tablet | 50 100 | 150
Valsartan | فالسارتان | Diovan, Tareg | arb | tablet | 80 160 | 320
hydroCHLOROthiazide | هيدروكلوروثيازيد | Esidrex | diuretic | tablet | 12.5 25 | 100
Furosemide | فوروسيميد | Lasix, لازكس | diuretic | tablet | 40 | 600
Amiodarone | أميودارون | Cordarone | qt | tablet | 200 | 1600 | 90
Warfarin | وارفارين | Marevan, Coumadin | bleeding anticoagulant | tablet | 1 3 5 | - | 5
Ondansetron | أوندانسيترون | Zofran | qt | tablet | 4 8 | 24
Domperidone | دومبيريدون | Motilium, موتيليوم | qt qt_strict | tablet | 10 | 30
Ethinylestradiol | إيثينيل إستراديول | Yasmin, Marvelon, Gynera | oestrogen | tablet | 0.03 | -
`;
