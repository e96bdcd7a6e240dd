import type { Department } from '../../domain/department';

/** Head nouns that several kinds of store sell; longer phrases in other files narrow them. */
export const GENERAL_TERMS: Department[] = [
  {
    categories: ['grocery', 'pharmacy'],
    entries: [
      'cream',
      'powder',
      'wipes',
      'wash, rinse',
      'extract',
      'chews',
      'bars',
    ],
  },
  {
    categories: ['grocery', 'hardware'],
    entries: [
      'oil',
      'paste',
      'seeds',
      'bags',
      'mix',
      'containers',
      'jars',
      'bottles',
      'refills',
      'scissors',
      'string',
      'glue, super glue, Krazy Glue',
    ],
  },
  {
    categories: ['grocery'],
    entries: [
      'pods',
      'cups',
      'slices, cubes, flakes, bites, chunks, halves, puffs',
    ],
  },
  {
    categories: ['pharmacy', 'hardware'],
    entries: [
      'brush',
      'pads',
      'mask',
      'gel',
      'wax',
      'patches',
      'polish',
      'solution',
      'treatment',
      'clippers',
      'foam',
      'acetone',
      'magnifying glass, magnifier',
      'test kit',
      'applicator',
    ],
  },
  {
    categories: ['hardware', 'pharmacy', 'grocery'],
    entries: ['spray'],
  },
  {
    categories: ['hardware'],
    entries: ['tape', 'filter', 'remover', 'gloves', 'strips', 'liners'],
  },
  // Paper
  {
    categories: ['grocery', 'hardware'],
    entries: ['paper'],
  },
  // Materials
  {
    categories: ['hardware'],
    entries: ['chalk'],
  },
  // Rubs
  {
    categories: ['grocery', 'pharmacy'],
    entries: ['rub'],
  },
];
