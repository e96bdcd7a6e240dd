import type { Department } from '../../domain/department';

/** Vitamins, minerals and nutrition products. */
export const SUPPLEMENTS: Department[] = [
  // Vitamins and minerals
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'multivitamins, multi vitamins, prenatal vitamins, prenatals, gummy vitamins, vitamin gummies',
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
