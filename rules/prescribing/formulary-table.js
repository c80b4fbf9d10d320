// MODEL-COMPILED AND NOT CLINICALLY REVIEWED. A language model wrote this from memory.
// A clinician must check it before real use. One drug a line:
//
//   name (tall-man letters) | Arabic name | brands and other names | classes | forms, the usual one first |
//   the usual form's strengths, mg | usual adult daily maximum by mouth, mg | washout, days (optional)
//
// "-" means that there is no fixed figure. A washout here overrides that of every interaction rule.
// Classes are what the interaction, allergy and age rules refer to. "controlled" varies by country.
//   qt, qt_lesser               a known risk of torsades de pointes; a possible or conditional one
//   qt_strict                   its label forbids any other drug that prolongs QT
//   3a4_inhibitor, _moderate    strong and moderate inhibitors of CYP3A4; likewise 1a2 and 2d6
//   3a4_sensitive, _substrate   an inhibitor makes it dangerous; an inhibitor calls for a lower dose
//   depressant, sedating        it depresses breathing along with an opioid; it makes drowsy

export const PSYCHIATRIC_DRUGS = `
Sertraline | سيرترالين | Lustral, Zoloft, Moodapex, لوسترال, زولوفت, Serlift, Sirto, مودابكس | antidepressant ssri serotonergic | tablet oral_solution | 25 50 100 | 200
FLUoxetine | فلوكسيتين | Prozac, Philozac, بروزاك, Flutin, Salipax, فيلوزاك | antidepressant ssri serotonergic 2d6_inhibitor | capsule tablet oral_solution | 20 | 80 | 35
PARoxetine | باروكسيتين | Seroxat, Paxil, سيروكسات, Xandol | antidepressant ssri serotonergic 2d6_inhibitor | tablet extended_release_tablet | 10 20 | 60
Citalopram | سيتالوبرام | Cipram, Celexa, سيبرام, Cipramil, Depram | antidepressant ssri serotonergic qt | tablet drops | 20 40 | 40
Escitalopram | إسيتالوبرام | Cipralex, Lexapro, سيبرالكس, Entapro, Estikan, Cipra-Pro, انتابرو | antidepressant ssri serotonergic qt | tablet drops | 5 10 20 | 20
fluvoxaMINE | فلوفوكسامين | Faverin, Luvox, فافرين | antidepressant ssri serotonergic 1a2_inhibitor | tablet | 50 100 | 300
Venlafaxine | فينلافاكسين | Efexor, Effexor, إيفكسور, Venlamash | antidepressant snri serotonergic qt_lesser | extended_release_capsule tablet | 37.5 75 150 | 375
Desvenlafaxine | ديسفينلافاكسين | Pristiq, بريستيك | antidepressant snri serotonergic | extended_release_tablet | 50 100 | 100
DULoxetine | دولوكسيتين | Cymbalta, سيمبالتا | antidepressant snri serotonergic 1a2_sensitive | capsule | 30 60 | 120
Milnacipran | ميلناسيبران | Ixel, Savella | antidepressant snri serotonergic | capsule | 25 50 | 200
Vortioxetine | فورتيوكسيتين | Brintellix, برينتليكس, Trintellix | antidepressant serotonergic | tablet | 5 10 15 20 | 20 | 21
Vilazodone | فيلازودون | Viibryd | antidepressant serotonergic 3a4_substrate | tablet | 10 20 40 | 40
Mirtazapine | ميرتازابين | Remeron, ريميرون, Mirzagen, Mirtimash | antidepressant avoid_maoi sedating | tablet orodispersible_tablet | 15 30 45 | 45
Mianserin | ميانسيرين | Tolvon | antidepressant avoid_maoi sedating | tablet | 10 30 | 90
traZODone | ترازودون | Trittico, تريتيكو | antidepressant avoid_maoi sedating qt_lesser 3a4_substrate | tablet extended_release_tablet | 50 100 150 | 400
buPROPion | بوبروبيون | Wellbutrin, Zyban, ويلبوترين | antidepressant avoid_maoi 2d6_inhibitor | extended_release_tablet | 150 300 | 450
Agomelatine | أجوميلاتين | Valdoxan, فالدوكسان | antidepressant 1a2_sensitive | tablet | 25 | 50
Reboxetine | ريبوكسيتين | Edronax | antidepressant avoid_maoi 3a4_substrate | tablet | 4 | 12
Esketamine | إسكيتامين | Spravato, سبرافاتو | antidepressant sedating controlled | nasal_spray | 28 | -
Amitriptyline | أميتريبتيلين | Tryptizol, تريبتيزول | antidepressant tricyclic sedating anticholinergic qt_lesser | tablet oral_solution | 10 25 50 | 150
Nortriptyline | نورتريبتيلين | Pamelor | antidepressant tricyclic anticholinergic qt_lesser | tablet oral_solution | 10 25 | 150
clomiPRAMINE | كلوميبرامين | Anafranil, أنافرانيل | antidepressant tricyclic serotonergic anticholinergic qt_lesser | tablet extended_release_tablet | 10 25 | 250 | 21
Imipramine | إيميبرامين | Tofranil, توفرانيل | antidepressant tricyclic serotonergic anticholinergic qt_lesser | tablet | 10 25 | 200 | 21
Dosulepin | دوسوليبين | Prothiaden, Dothiepin | antidepressant tricyclic sedating anticholinergic qt_lesser | capsule tablet | 25 75 | 225
Doxepin | دوكسيبين | Sinequan | antidepressant tricyclic sedating anticholinergic qt_lesser | capsule | 25 50 | 300
Maprotiline | مابروتيلين | Ludiomil | antidepressant tricyclic sedating anticholinergic qt_lesser | tablet | 25 50 | 150
Trimipramine | تريميبرامين | Surmontil | antidepressant tricyclic sedating anticholinergic qt_lesser | tablet | 10 25 50 | 300
Phenelzine | فينيلزين | Nardil | antidepressant maoi | tablet | 15 | 90 | 14
Tranylcypromine | ترانيلسيبرومين | Parnate | antidepressant maoi | tablet | 10 | 60 | 14
Isocarboxazid | إيزوكاربوكسازيد | Marplan | antidepressant maoi | tablet | 10 | 60 | 14
Moclobemide | موكلوبيميد | Aurorix | antidepressant maoi | tablet | 150 300 | 600 | 1
Selegiline | سيليجيلين | Jumex | maoi mao_b | tablet | 5 | 10 | 14
risperiDONE | ريسبيريدون | Risperdal, Apexidone, ريسبردال, Psychodal, Ridon | antipsychotic qt_lesser | tablet orodispersible_tablet oral_solution injection | 0.5 1 2 3 4 | 16
Paliperidone | باليبيريدون | Invega, إنفيجا, Xeplion, Trevicta | antipsychotic qt_lesser | extended_release_tablet injection | 3 6 9 | 12
OLANZapine | أولانزابين | Zyprexa, زيبريكسا, Olapex, أولابكس | antipsychotic sedating | tablet orodispersible_tablet injection | 2.5 5 10 15 20 | 20
QUEtiapine | كويتيابين | Seroquel, Quitapex, سيروكويل, Quetiazic, كيتيابين | antipsychotic sedating qt_lesser 3a4_sensitive | tablet extended_release_tablet | 25 50 100 200 300 400 | 800
ARIPiprazole | أريبيبرازول | Abilify, Aripiprex, أبيليفاي | antipsychotic 2d6_substrate 3a4_substrate | tablet orodispersible_tablet oral_solution injection | 5 10 15 30 | 30 | 14
Brexpiprazole | بريكسبيبرازول | Rexulti | antipsychotic 2d6_substrate 3a4_substrate | tablet | 1 2 3 4 | 4 | 14
Cariprazine | كاريبرازين | Reagila, Vraylar | antipsychotic 3a4_sensitive | capsule | 1.5 3 4.5 6 | 6 | 28
cloZAPine | كلوزابين | Leponex, Clozaril, Clozapex, ليبونكس | antipsychotic sedating anticholinergic qt_lesser | tablet | 25 100 | 900
Amisulpride | أميسولبرايد | Solian, سوليان | antipsychotic qt benzamide | tablet | 50 200 400 | 1200
Sulpiride | سولبيريد | Dogmatil, دوجماتيل | antipsychotic qt benzamide | capsule tablet | 50 200 | 2400
Ziprasidone | زيبراسيدون | Zeldox, Geodon | antipsychotic qt qt_strict avoid_maoi | capsule | 20 40 60 80 | 160
Lurasidone | لوراسيدون | Latuda, لاتودا | antipsychotic 3a4_sensitive | tablet | 20 40 80 | 160
Asenapine | أسينابين | Saphris | antipsychotic sedating qt_lesser | orodispersible_tablet | 5 10 | 20
Haloperidol | هالوبيريدول | Haldol, هالدول, Serenace, Safinace | antipsychotic qt 2d6_substrate | tablet drops injection | 1.5 5 10 | 20
chlorproMAZINE | كلوربرومازين | Largactil, Neurazine, لارجاكتيل, نيورازين | antipsychotic phenothiazine sedating anticholinergic qt | tablet injection | 25 100 | 1000
Trifluoperazine | تريفلوبيرازين | Stelazine | antipsychotic phenothiazine qt_lesser | tablet | 1 5 | 40
fluPHENAZine | فلوفينازين | Modecate | antipsychotic phenothiazine qt_lesser | tablet injection | 1 5 | 20
Perphenazine | بيرفينازين | Trilafon | antipsychotic phenothiazine 2d6_substrate qt_lesser | tablet | 2 4 8 | 24
Thioridazine | ثيوريدازين | Melleril | antipsychotic phenothiazine anticholinergic qt qt_strict | tablet | 25 100 | 800
Flupentixol | فلوبنتيكسول | Fluanxol, فلوانكسول, Depixol | antipsychotic qt_lesser thioxanthene | tablet injection | 0.5 1 3 | 18
Zuclopenthixol | زوكلوبنثيكسول | Clopixol, كلوبيكسول | antipsychotic sedating qt_lesser thioxanthene | tablet injection | 2 10 25 | 150
Pimozide | بيموزيد | Orap | antipsychotic qt qt_strict 3a4_sensitive | tablet | 1 4 | 20
Lithium | ليثيوم | Priadel, Prianil, Camcolit, بريانيل, بريادل | qt_lesser | extended_release_tablet tablet capsule | 300 400 | 1800
Valproate | فالبروات | Depakine, Depakote, Valproic, Divalproex, ديباكين, Epilim, Convulex, فالبرويك | antiseizure | extended_release_tablet tablet syrup | 200 250 500 | 3000
lamoTRIgine | لاموتريجين | Lamictal, لاميكتال, Lamotrine, لاموترين | antiseizure aromatic_antiseizure | tablet orodispersible_tablet | 25 50 100 200 | 400
carBAMazepine | كاربامازيبين | Tegretol, تيجريتول | antiseizure aromatic_antiseizure inducer avoid_maoi | tablet extended_release_tablet syrup | 200 400 | 1600 | 14
OXcarbazepine | أوكسكاربازيبين | Trileptal, تريليبتال | antiseizure aromatic_antiseizure weak_inducer | tablet oral_solution | 300 600 | 2400
Topiramate | توبيراميت | Topamax, توباماكس | antiseizure weak_inducer | tablet | 25 100 | 400
Gabapentin | جابابنتين | Neurontin, نيورونتين, Gaptin, Conventin, كونفنتين | gabapentinoid depressant sedating controlled | capsule | 100 300 400 | 3600
Pregabalin | بريجابالين | Lyrica, ليريكا, Lyrolin, ليرولين | gabapentinoid depressant sedating controlled | capsule | 25 50 75 150 300 | 600
ALPRAZolam | ألبرازولام | Xanax, زاناكس, Zolam, Prazolam | benzodiazepine depressant sedating 3a4_sensitive controlled | tablet extended_release_tablet | 0.25 0.5 1 | 10
LORazepam | لورازيبام | Ativan, أتيفان | benzodiazepine depressant sedating controlled | tablet injection | 0.5 1 2 | 10
clonazePAM | كلونازيبام | Rivotril, Apetryl, ريفوتريل, Klonopin, Amotril, أبتريل | benzodiazepine depressant sedating controlled | tablet drops | 0.5 2 | 4 | 7
diazePAM | ديازيبام | Valium, فاليوم, Valinil, Neuril | benzodiazepine depressant sedating controlled 3a4_substrate | tablet injection | 2 5 10 | 40 | 10
Bromazepam | برومازيبام | Lexotanil, Calmepam, لكسوتانيل, كالميبام | benzodiazepine depressant sedating controlled | tablet | 1.5 3 | 18
chlordiazePOXIDE | كلورديازيبوكسيد | Librium, Librax, ليبراكس | benzodiazepine depressant sedating controlled | capsule | 5 10 25 | 100 | 10
cloBAZam | كلوبازام | Frisium | benzodiazepine depressant sedating controlled | tablet | 10 | 60 | 10
Oxazepam | أوكسازيبام | Serax | benzodiazepine depressant sedating controlled | tablet | 10 15 | 120
Temazepam | تيمازيبام | Restoril | benzodiazepine depressant sedating controlled | capsule | 10 20 | 40
Triazolam | تريازولام | Halcion | benzodiazepine depressant sedating 3a4_sensitive controlled | tablet | 0.125 0.25 | 0.5
Nitrazepam | نيترازيبام | Mogadon | benzodiazepine depressant sedating controlled | tablet | 5 | 10
Zolpidem | زولبيديم | Stilnox, Ambien, ستيلنوكس | z_drug depressant sedating controlled | tablet extended_release_tablet | 5 10 | 10
Zopiclone | زوبيكلون | Imovane | z_drug depressant sedating controlled 3a4_substrate | tablet | 3.75 7.5 | 7.5
Eszopiclone | إسزوبيكلون | Lunesta | z_drug depressant sedating controlled 3a4_substrate | tablet | 1 2 3 | 3
Melatonin | ميلاتونين | Circadin | hypnotic | tablet extended_release_tablet | 2 3 5 | 10
Ramelteon | راميلتيون | Rozerem | hypnotic 1a2_sensitive | tablet | 8 | 8
Lemborexant | ليمبوريكسانت | Dayvigo | hypnotic depressant sedating 3a4_sensitive controlled | tablet | 5 10 | 10
busPIRone | بوسبيرون | Buspar, بوسبار | avoid_maoi 3a4_substrate | tablet | 5 10 | 60
hydrOXYzine | هيدروكسيزين | Atarax, أتاراكس | sedating anticholinergic qt antihistamine | tablet oral_solution | 10 25 | 100
Promethazine | بروميثازين | Phenergan | phenothiazine sedating anticholinergic qt_lesser antihistamine | tablet | 10 25 | 100
Methylphenidate | ميثيلفينيديت | Ritalin, Concerta, ريتالين, كونسيرتا | stimulant avoid_maoi controlled | tablet extended_release_tablet | 5 10 20 | 108
Lisdexamfetamine | ليسديكسامفيتامين | Vyvanse, Elvanse | stimulant avoid_maoi controlled amphetamine | capsule | 30 50 70 | 70
Dexamfetamine | ديكسامفيتامين | Dexedrine, Dextroamphetamine | stimulant avoid_maoi controlled amphetamine | tablet | 5 10 | 60
Atomoxetine | أتوموكسيتين | Strattera, ستراتيرا, Atomox | avoid_maoi 2d6_substrate | capsule | 10 18 25 40 60 | 120
guanFACINE | جوانفاسين | Intuniv | sedating 3a4_substrate antihypertensive | extended_release_tablet | 1 2 3 4 | 7
cloNIDine | كلونيدين | Catapres | sedating antihypertensive | tablet | 0.1 0.15 | 1.2
Modafinil | مودافينيل | Provigil | stimulant controlled weak_inducer | tablet | 100 200 | 400
Donepezil | دونيبيزيل | Aricept, أريسبت | cholinesterase_inhibitor qt_lesser | tablet orodispersible_tablet | 5 10 | 23
Rivastigmine | ريفاستيجمين | Exelon | cholinesterase_inhibitor | capsule patch | 1.5 3 4.5 6 | 12
Galantamine | جالانتامين | Reminyl | cholinesterase_inhibitor | extended_release_capsule | 8 16 24 | 24
Memantine | ميمانتين | Ebixa, إبيكسا | dementia | tablet drops | 10 20 | 20
Naltrexone | نالتريكسون | Revia | opioid_blocker | tablet injection | 50 | 100 | 3
Nalmefene | نالميفين | Selincro | opioid_blocker | tablet | 18 | 18
Acamprosate | أكامبروسيت | Campral | dependence | tablet | 333 | 1998
Disulfiram | ديسلفيرام | Antabuse | dependence | tablet | 200 250 | 500 | 14
Varenicline | فارينيكلين | Champix | dependence | tablet | 0.5 1 | 2
Buprenorphine | بوبرينورفين | Subutex, Suboxone | opioid sedating controlled 3a4_substrate | tablet | 2 8 | 32 | 10
Methadone | ميثادون | Physeptone | opioid sedating avoid_maoi qt controlled | tablet oral_solution | 5 10 | - | 14
Procyclidine | بروسيكليدين | Kemadrin, كيمادرين | anticholinergic | tablet oral_solution | 5 | 30
Biperiden | بيبيريدين | Akineton, أكينيتون | anticholinergic | tablet injection | 2 | 16
Trihexyphenidyl | تريهكسيفينيديل | Artane, Parkinol, Benzhexol, باركينول | anticholinergic controlled | tablet | 2 5 | 20
Benzatropine | بنزتروبين | Benztropine, Cogentin, Cogintol | anticholinergic | tablet | 1 2 | 6
Tetrabenazine | تيترابينازين | Xenazine | avoid_maoi 2d6_substrate qt_lesser | tablet | 12.5 25 | 100
Propranolol | بروبرانولول | Inderal, إندرال | beta_blocker antihypertensive | tablet | 10 40 | 320
Prazosin | برازوسين | Minipress | antihypertensive | tablet | 1 2 5 | 20
`;

export const OTHER_DRUGS = `
traMADol | ترامادول | Tramal, ترامال, Ultram, Amadol | opioid serotonergic sedating controlled | capsule | 50 100 | 400
Pethidine | بيثيدين | Meperidine, Demerol | opioid serotonergic sedating controlled | tablet | 50 | -
Codeine | كودايين | Methylmorphine, Co-codamol | opioid sedating controlled | tablet | 15 30 | 240
Morphine | مورفين | Sevredol | opioid sedating controlled | tablet | 10 30 | -
oxyCODONE | أوكسيكودون | OxyContin | opioid sedating controlled | tablet | 5 10 | -
fentaNYL | فنتانيل | Durogesic | opioid sedating 3a4_sensitive controlled | patch | - | -
Tapentadol | تابنتادول | Palexia, Nucynta | opioid serotonergic sedating controlled | tablet | 50 75 100 | 600
Dextromethorphan | ديكستروميثورفان | Delsym | serotonergic | tablet | 15 | 120
Pseudoephedrine | سودوإيفيدرين | Sudafed | avoid_maoi | tablet | 60 | 240
Chlorphenamine | كلورفينيرامين | Chlorpheniramine, Piriton, Histop | antihistamine sedating anticholinergic | tablet syrup | 4 | 24
diphenhydrAMINE | ديفينهيدرامين | Benadryl | antihistamine sedating anticholinergic | tablet syrup | 25 50 | 300
Theophylline | ثيوفيلين | Quibron, Uniphyllin | 1a2_sensitive | extended_release_tablet | 200 300 400 | -
Hypericum | عشبة القديس يوحنا | St John's wort, عشبة سانت جون | serotonergic inducer | tablet | 300 | 1800 | 14
SUMAtriptan | سوماتريبتان | Imigran | avoid_maoi triptan | tablet | 50 100 | 300
Paracetamol | باراسيتامول | Panadol, Acetaminophen, بنادول, Adol, Fevadol, أدول, فيفادول | analgesic | tablet | 500 | 4000
Aspirin | أسبرين | Aspocid, Jusprin, Acetylsalicylic, أسبوسيد, جوسبرين | salicylate bleeding | tablet | 81 100 300 | 4000
Ibuprofen | إيبوبروفين | Brufen, Advil, بروفين | nsaid bleeding | tablet | 200 400 600 | 3200
Diclofenac | ديكلوفيناك | Voltaren, Cataflam, فولتارين, كتافلام | nsaid bleeding | tablet | 25 50 | 150
Naproxen | نابروكسين | Naprosyn, Proxen | nsaid bleeding | tablet | 250 500 | 1500
Celecoxib | سيليكوكسيب | Celebrex | nsaid bleeding sulfonamide | capsule | 100 200 | 400
Meloxicam | ميلوكسيكام | Mobic, موبيك | nsaid bleeding | tablet | 7.5 15 | 15
Etoricoxib | إيتوريكوكسيب | Arcoxia, أركوكسيا | nsaid bleeding | tablet | 60 90 120 | 120
Indometacin | إندوميثاسين | Indomethacin, Indocid | nsaid bleeding | capsule | 25 50 | 200
tiZANidine | تيزانيدين | Sirdalud, سيردالود | sedating 1a2_sensitive | tablet | 2 4 | 36
Cyclobenzaprine | سيكلوبنزابرين | Flexeril, Multi-Relax | sedating anticholinergic avoid_maoi | tablet | 5 10 | 30
Amoxicillin | أموكسيسيلين | Amoxil, Augmentin, أوجمنتين, Hibiotic, أموكسيل | penicillin | capsule | 500 | 6000
Ciprofloxacin | سيبروفلوكساسين | Ciprobay, Cipro, سيبروباي | quinolone 1a2_inhibitor qt | tablet | 250 500 | 1500
Moxifloxacin | موكسيفلوكساسين | Avalox | quinolone qt | tablet | 400 | 400
levoFLOXacin | ليفوفلوكساسين | Tavanic, تافانيك | quinolone qt | tablet | 250 500 750 | 1000
Clarithromycin | كلاريثروميسين | Klacid, كلاسيد | macrolide 3a4_inhibitor qt | tablet | 250 500 | 1000
Erythromycin | إريثروميسين | Erythrocin | macrolide 3a4_inhibitor qt | tablet | 250 500 | 4000
Azithromycin | أزيثروميسين | Zithromax, زيثروماكس | macrolide qt | tablet | 250 500 | 2000 | 10
metroNIDAZOLE | ميترونيدازول | Flagyl, فلاجيل | antibiotic | tablet | 250 500 | 4000
Co-trimoxazole | كوتريموكسازول | Septrin, Bactrim, Sulfamethoxazole, سبترين | sulfonamide | tablet | 480 960 | -
Linezolid | لينزوليد | Zyvox | maoi | tablet | 600 | 1200 | 1
rifAMPicin | ريفامبيسين | Rifampin, Rimactane | inducer | capsule | 150 300 | 1200 | 14
Itraconazole | إيتراكونازول | Sporanox | 3a4_inhibitor qt_lesser azole | capsule | 100 | 400 | 14
Ketoconazole | كيتوكونازول | Nizoral | azole 3a4_inhibitor qt_lesser | tablet | 200 | 1200
Fluconazole | فلوكونازول | Diflucan, ديفلوكان | azole 3a4_moderate qt | capsule | 50 150 200 | 800 | 7
Ritonavir | ريتونافير | Norvir, Paxlovid | 3a4_inhibitor | tablet | 100 | 1200 | 3
Phenytoin | فينيتوين | Epanutin, Dilantin, إيبانوتين | antiseizure aromatic_antiseizure inducer | capsule | 100 | 600 | 14
PHENobarbital | فينوباربيتال | Phenobarbitone, Luminal | antiseizure aromatic_antiseizure inducer depressant sedating controlled | tablet | 30 60 100 | 300 | 21
levETIRAcetam | ليفيتيراسيتام | Keppra, Tiratam, كيبرا | antiseizure | tablet oral_solution | 250 500 1000 | 3000
Levodopa | ليفودوبا | Sinemet, Madopar, سينيميت | dopaminergic avoid_maoi | tablet | 100 250 | 2000
Cabergoline | كابيرجولين | Dostinex, دوستينكس | dopaminergic | tablet | 0.5 | 3 | 14
Rasagiline | راساجيلين | Azilect | maoi mao_b | tablet | 0.5 1 | 1 | 14
Lisinopril | ليسينوبريل | Zestril | ace_inhibitor antihypertensive | tablet | 5 10 20 | 80
Ramipril | راميبريل | Tritace | ace_inhibitor antihypertensive | tablet | 2.5 5 10 | 20
Enalapril | إنالابريل | Renitec, Ezapril | ace_inhibitor antihypertensive | tablet | 5 10 20 | 40
Perindopril | بيريندوبريل | Coversyl, كوفرسيل | ace_inhibitor antihypertensive | tablet | 5 10 | 16
Losartan | لوسارتان | Cozaar | arb antihypertensive | tablet | 50 100 | 150
Valsartan | فالسارتان | Diovan, Tareg | arb antihypertensive | tablet | 80 160 | 320
Candesartan | كانديسارتان | Atacand, أتاكاند | arb antihypertensive | tablet | 8 16 32 | 32
hydroCHLOROthiazide | هيدروكلوروثيازيد | Esidrex | diuretic antihypertensive sulfonamide | tablet | 12.5 25 | 100
Furosemide | فوروسيميد | Lasix, لازكس | diuretic antihypertensive sulfonamide | tablet | 40 | 600
Indapamide | إنداباميد | Natrilix, ناتريليكس | diuretic antihypertensive sulfonamide | extended_release_tablet tablet | 1.5 | 5
Spironolactone | سبيرونولاكتون | Aldactone, ألداكتون | diuretic antihypertensive | tablet | 25 100 | 400
amLODIPine | أملوديبين | Norvasc, Amlor, أملور | antihypertensive | tablet capsule | 5 10 | 10
dilTIAZem | ديلتيازيم | Altiazem, Dilzem | 3a4_moderate rate_limiting antihypertensive | tablet extended_release_capsule | 60 | 540
Verapamil | فيراباميل | Isoptin | 3a4_moderate rate_limiting antihypertensive | tablet extended_release_tablet | 40 80 | 480
Bisoprolol | بيسوبرولول | Concor, كونكور | beta_blocker antihypertensive | tablet | 2.5 5 10 | 20
Metoprolol | ميتوبرولول | Betaloc, Lopressor | beta_blocker antihypertensive 2d6_substrate | tablet | 50 100 | 400
Methyldopa | ميثيل دوبا | Aldomet, ألدوميت | antihypertensive avoid_maoi | tablet | 250 | 3000
Sotalol | سوتالول | Betacor, Sotacor | beta_blocker qt | tablet | 80 | 640
Amiodarone | أميودارون | Cordarone | qt | tablet | 200 | 1600 | 90
Warfarin | وارفارين | Marevan, Coumadin, ماريفان | bleeding anticoagulant | tablet | 1 3 5 | - | 5
Rivaroxaban | ريفاروكسابان | Xarelto, زاريلتو | bleeding anticoagulant | tablet | 10 15 20 | 30
Clopidogrel | كلوبيدوجريل | Plavix, بلافيكس | bleeding | tablet | 75 | 600
Ondansetron | أوندانسيترون | Zofran | qt | tablet | 4 8 | 24
Domperidone | دومبيريدون | Motilium, موتيليوم | qt qt_strict 3a4_sensitive | tablet | 10 | 30
Metoclopramide | ميتوكلوبراميد | Primperan, بريمبران | antiemetic | tablet | 10 | 30
Omeprazole | أوميبرازول | Losec, Risek, Gasec | proton_pump_inhibitor | capsule | 20 40 | 120
metFORMIN | ميتفورمين | Glucophage, Cidophage, جلوكوفاج | antidiabetic | tablet extended_release_tablet | 500 850 1000 | 3000
Levothyroxine | ليفوثيروكسين | Euthyrox, Eltroxin, إلتروكسين | thyroid | tablet | 0.025 0.05 0.1 | 0.3
Tamoxifen | تاموكسيفين | Nolvadex | antioestrogen | tablet | 10 20 | 40
Ethinylestradiol | إيثينيل إستراديول | Yasmin, Marvelon, Gynera, Microgynon, مارفيلون, جينيرا | oestrogen | tablet | 0.03 | -
`;
