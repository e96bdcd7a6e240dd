import type { Department } from '../../domain/department';

export const BABY_PET: Department[] = [
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '👶',
    entries: [
      'potitos, papillas, compota para bebé, comida para bebé',
      'leche de fórmula, leche infantil, leche de continuación, fórmula',
      'toallitas húmedas',
      'Dodot, Huggies, Pampers',
    ],
  },
  {
    categories: ['pharmacy'],
    emoji: '👶',
    entries: [
      '🍼 biberón, mamadera, mamila, tetero',
      'tetinas',
      'chupete, chupón',
      'mordedor',
      'crema de pañal, pasta al agua, crema para rozaduras',
      'aceite para bebé',
      'sacaleches, extractor de leche',
      'discos de lactancia',
      'pezoneras',
      'esterilizador',
      'calientabiberones',
    ],
  },
  {
    categories: ['grocery'],
    emoji: '🐾',
    entries: [
      'pienso, alimento para mascotas',
      'arena sanitaria',
      'premios para perros, golosinas para perros',
      'bolsas para heces, bolsas de caca',
      'hierba gatera',
      'alpiste',
      'heno',
      'Whiskas, Purina, Pedigree',
      'comida húmeda',
      'hueso para perro',
      'lecho para mascotas, viruta para roedores',
      'alimento para peces, comida para peces',
    ],
  },
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🐾',
    entries: ['antipulgas, pipetas, collar antipulgas'],
  },
];
