import type { Department } from '../../domain/department';

export const BABY_PET: Department[] = [
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '👶',
    entries: [
      'Babynahrung, Babybrei, Brei, Gläschen, Beikost',
      '🍼 Milchpulver, Folgemilch, Anfangsmilch, Pre-Nahrung, Säuglingsnahrung',
      'Hipp, Aptamil',
      'Quetschies',
      'Pampers',
      'Wickelunterlagen',
      'Babyöl',
      'Wundschutzcreme, Penaten',
    ],
  },
  {
    categories: ['pharmacy'],
    emoji: '👶',
    entries: [
      '🍼 Babyflasche, Fläschchen',
      'Trinksauger, Flaschensauger',
      'Schnuller, Nuggi',
      'Beißring',
      'Milchpumpe',
      'Stilleinlagen, Stillhütchen',
      'Sterilisator, Flaschenwärmer',
    ],
  },
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '🐾',
    entries: [
      'Futter, Tierfutter',
      'Leckerlis',
      'Kauknochen',
      'Kotbeutel',
      'Streu',
      'Heu',
      'Katzengras',
      'Whiskas, Sheba',
    ],
  },
  {
    categories: ['hardware', 'grocery'],
    emoji: '🐾',
    entries: ['Vogelfutter, Meisenknödel'],
  },
  {
    categories: ['pharmacy'],
    emoji: '🐾',
    entries: ['Flohmittel, Flohhalsband, Zeckenhalsband'],
  },
];
