import type { Department } from '../../domain/department';

/** Prescription medicines and pharmacy services. */
export const PRESCRIPTIONS: Department[] = [
  // Antimicrobials
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'amoxicillin, Augmentin, penicillin, flucloxacillin',
      'azithromycin, Z-Pak, clarithromycin, erythromycin',
      'doxycycline, minocycline, tetracycline',
      'cephalexin, Keflex, cefdinir',
      'ciprofloxacin, Cipro, levofloxacin',
      'clindamycin',
      'metronidazole, Flagyl',
      'nitrofurantoin, Macrobid, Bactrim, trimethoprim',
      'mupirocin',
      'fluconazole, Diflucan, nystatin',
      'acyclovir, aciclovir, valacyclovir, Valtrex',
      'Tamiflu, oseltamivir, Paxlovid',
      'ivermectin, hydroxychloroquine',
      'ampicillin, cefuroxime, ceftriaxone, cefalexin, moxifloxacin, ofloxacin, tobramycin, gentamicin, neomycin, vancomycin, chloramphenicol, fusidic acid, Fucidin, sulfamethoxazole, famciclovir, itraconazole, mebendazole, albendazole, Malarone, antimalarials, Truvada, Descovy, Biktarvy',
    ],
  },
  // Cardiovascular and metabolic
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'statins, atorvastatin, Lipitor, simvastatin, rosuvastatin, Crestor, pravastatin, ezetimibe, fenofibrate',
      'lisinopril, ramipril, enalapril',
      'losartan, valsartan, candesartan, olmesartan',
      'amlodipine, nifedipine, diltiazem, verapamil',
      'beta blockers, metoprolol, atenolol, propranolol, bisoprolol, carvedilol',
      'diuretic, furosemide, Lasix, hydrochlorothiazide, spironolactone',
      'blood thinner, warfarin, Coumadin, Eliquis, apixaban, Xarelto, clopidogrel, Plavix',
      'nitroglycerin, digoxin, clonidine',
      'metformin, glipizide, gliclazide, Januvia, Jardiance, Farxiga',
      '💉 insulin, insulin pen, Lantus, Humalog, NovoLog, glucagon',
      '💉 Ozempic, Wegovy, Mounjaro, Zepbound, Trulicity, semaglutide',
      'levothyroxine, Synthroid, thyroid',
      'allopurinol, colchicine',
      'pantoprazole, Protonix, ondansetron, Zofran, promethazine',
      'benazepril, perindopril, irbesartan, telmisartan, Entresto, nebivolol, labetalol, sotalol, felodipine, hydralazine, isosorbide, amiodarone, flecainide, doxazosin, prazosin, indapamide, chlorthalidone, bumetanide, torsemide, bendroflumethiazide, lovastatin, gemfibrozil, Repatha, rivaroxaban, Pradaxa, Brilinta, heparin, enoxaparin',
      'glimepiride, pioglitazone, sitagliptin, empagliflozin, dapagliflozin, tirzepatide, liraglutide, Victoza, Saxenda, Rybelsus, Levemir, Tresiba, Basaglar, Humulin, Novolin, phentermine, methimazole, liothyronine',
      'sucralfate, dicyclomine, metoclopramide, prochlorperazine, mesalamine, Linzess, Creon',
    ],
  },
  // Neurological and psychiatric
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'antidepressants, sertraline, Zoloft, fluoxetine, Prozac, citalopram, escitalopram, Lexapro, paroxetine',
      'bupropion, Wellbutrin, venlafaxine, Effexor, duloxetine, Cymbalta, mirtazapine, trazodone, amitriptyline',
      'alprazolam, Xanax, lorazepam, Ativan, diazepam, Valium, clonazepam, buspirone, hydroxyzine',
      'zolpidem, Ambien, zopiclone',
      'Adderall, Ritalin, Vyvanse, Concerta, methylphenidate',
      'gabapentin, pregabalin, Lyrica, lamotrigine, topiramate, levetiracetam',
      'quetiapine, Seroquel, aripiprazole, Abilify, risperidone',
      'sumatriptan, Imitrex, donepezil, levodopa',
      'tramadol, codeine, oxycodone, hydrocodone, morphine',
      'meloxicam, celecoxib, Celebrex',
      'muscle relaxant, cyclobenzaprine, baclofen, tizanidine',
      'naloxone, Narcan',
      'Celexa, Paxil, Pristiq, Trintellix, nortriptyline, doxepin, Klonopin, temazepam, Lunesta, Strattera, atomoxetine, guanfacine, Focalin, Elvanse, modafinil, olanzapine, Latuda, haloperidol, Lamictal, Keppra, Topamax, Depakote, valproate, carbamazepine, phenytoin, Neurontin, memantine, ropinirole, rizatriptan, Nurtec, Ubrelvy, Percocet, Vicodin, Norco, buprenorphine, Suboxone, methadone, naltrexone, Chantix, varenicline, methocarbamol, Flexeril, ketorolac, indomethacin',
    ],
  },
  // Respiratory, hormonal and immune
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'inhaler, albuterol, salbutamol, Ventolin, Symbicort, Advair, budesonide, asthma',
      'montelukast, Singulair, benzonatate',
      'prednisone, prednisolone, dexamethasone, triamcinolone, clobetasol',
      'EpiPen, epinephrine',
      'birth control, contraceptive, contraception, NuvaRing',
      'estradiol, estrogen, progesterone, testosterone, HRT',
      'sildenafil, Viagra, tadalafil, Cialis',
      'tamsulosin, Flomax, finasteride, oxybutynin',
      'tretinoin, Retin-A, isotretinoin, Accutane',
      'methotrexate, Humira, alendronate',
      'latanoprost, timolol, Restasis',
      'Flovent, Breo, Trelegy, Spiriva, Qvar, Fostair, Seretide, Clenil, ipratropium, beclomethasone, methylprednisolone, betamethasone, Betnovate, tacrolimus, Dupixent, Enbrel, azathioprine, tamoxifen, anastrozole, letrozole, Fosamax',
      'levonorgestrel, norethindrone, Microgynon, Sprintec, Depo-Provera, Premarin, Oestrogel, Clomid, dutasteride, Myrbetriq, phenazopyridine, brimonidine, Lumigan, olopatadine, ketotifen, Xiidra',
    ],
  },
  // Services
  {
    categories: ['pharmacy'],
    entries: [
      '💊 prescription refill, repeat prescription, refill prescription',
      '💉 flu shot, flu jab, vaccine, vaccination, immunization, booster shot, covid shot, shingles shot, tetanus shot',
      'pharmacist',
    ],
  },
  {
    categories: ['pharmacy', 'post_office'],
    entries: ['📷 passport photos'],
  },
  {
    categories: ['pharmacy'],
    emoji: '📷',
    entries: ['photo prints, develop film'],
  },
];
