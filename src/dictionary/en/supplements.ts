import type { Department } from '../../domain/department';

/** Vitamins, minerals and nutrition products. */
export const SUPPLEMENTS: Department[] = [
  // Vitamins and minerals
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'multivitamins, prenatal vitamins, prenatals, gummy vitamins, vitamin gummies',
      'supplements',
      'vitamin C, ascorbic acid',
      'vitamin D3, D3',
      'vitamin B12, B12, B6, B complex, thiamine, riboflavin, niacin',
      'vitamin A, beta carotene',
      'vitamin E, vitamin E oil',
      'vitamin K, K2',
      'biotin',
      'folic acid, folate',
      'calcium, Caltrate, Citracal',
      'magnesium, magnesium glycinate, magnesium citrate',
      'zinc',
      'iron tablets, iron pills, iron supplement, ferrous sulfate',
      'potassium, selenium, chromium picolinate',
      "Centrum, One A Day, Nature Made, Nature's Bounty, Vitafusion, Olly, Flintstones, Berocca, Vitabiotics, Seven Seas, Solgar, Natrol, Garden of Life, SmartyPants, Spring Valley, PreserVision, Ocuvite",
      'vit C, vit D, vit B, vitamin B, B1, vitamin powder, vitamin C powder, magnesium powder, calcium chews, methylfolate, pantothenic acid, cholecalciferol, ferrous gluconate, Slow Fe, Feosol, Floradix, Spatone, Feroglobin, manganese, boron, trace minerals, multimineral, colloidal silver, Os-Cal, Viactiv, Slow-Mag, Natural Calm',
      "Pregnacare, Wellman, Wellwoman, Haliborange, Sanatogen, Geritol, L'il Critters, Nature's Way, Nature's Truth, Sundown, Jarrow, Thorne, Pure Encapsulations, Life Extension, Nordic Naturals, MegaFood, New Chapter, Doctor's Best, Puritan's Pride, Qunol, MegaRed, Goli, MaryRuth's, GNC, Holland and Barrett, Blackmores, Swisse, Jamieson",
    ],
  },
  // Other supplements
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'fish oil, omega 3, omega, cod liver oil, krill oil, flaxseed oil, DHA',
      'probiotics, prebiotics, acidophilus, Culturelle, Florastor',
      'enzymes, digestive enzymes',
      'glucosamine, chondroitin, MSM, Osteo Bi-Flex',
      'collagen, collagen powder, peptides',
      'CoQ10, coenzyme Q10, ubiquinol',
      'lutein, resveratrol, quercetin, glutathione, antioxidants',
      'curcumin, berberine',
      'ashwagandha, rhodiola, maca, ginseng',
      'echinacea, goldenseal, astragalus',
      'ginkgo, ginkgo biloba',
      "St John's wort, valerian, valerian root, kava",
      'milk thistle, saw palmetto, black cohosh, evening primrose oil, black seed oil',
      'spirulina, chlorella, moringa, sea moss, greens powder',
      'lysine, arginine, theanine, carnitine, glutamine, taurine, amino acids, 5-HTP, GABA, DHEA, inositol, choline, lecithin',
      'CBD, CBD oil, hemp oil',
      'propolis, royal jelly, bee pollen',
      'weight loss, appetite suppressant, orlistat, Hydroxycut',
      'Prevagen, Neuriva, nootropics, adaptogens, Nutrafol, Viviscal, Estroven, Amberen, menopause, prostate, immune support, immune, joint support, Move Free, Instaflex, Vital Proteins, Align probiotic, Bio-Kult, Renew Life, AG1',
      'NAC, NAD, NMN, SAM-e, alpha lipoic acid, astaxanthin, lycopene, zeaxanthin, bromelain, nattokinase, serrapeptase, colostrum, D-mannose, glycine, tryptophan, tyrosine, citrulline, beta alanine, betaine, HMB, CLA, ZMA, phosphatidylserine, monolaurin',
      "reishi, cordyceps, chaga, lion's mane, shilajit, tribulus, tongkat ali, bacopa, boswellia, triphala, gotu kola, garcinia, guarana, feverfew, hawthorn, slippery elm, mullein, passionflower, vitex, dong quai, red yeast rice, horse chestnut, cat's claw, devil's claw, olive leaf extract, grape seed extract, green tea extract, oil of oregano, oregano oil, borage oil, salmon oil, Rescue Remedy, detox, cleanse, fat burner",
    ],
  },
  // Nutrition
  {
    categories: ['pharmacy', 'grocery'],
    entries: [
      'protein powder, whey, protein, casein',
      'protein bars, protein shakes, Premier Protein, Muscle Milk, Quest bars, Orgain',
      'creatine, BCAA, pre-workout, energy gel, MCT oil',
      'meal replacement, nutrition shakes, Ensure, Glucerna, PediaSure, SlimFast, Huel, Complan',
      'electrolytes, electrolyte powder, Liquid IV, Nuun',
      'gummies',
    ],
  },
];
