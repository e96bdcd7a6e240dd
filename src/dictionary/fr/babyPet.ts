import type { Department } from '../../domain/department';

export const BABY_PET: Department[] = [
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '👶',
    entries: [
      'petits pots, repas bébé',
      '🍼 lait infantile, lait en poudre, lait de croissance, lait bébé, lait maternisé',
      'Blédina, Gallia, Guigoz',
      'Pampers',
      'liniment',
    ],
  },
  {
    categories: ['pharmacy'],
    emoji: '👶',
    entries: [
      '🍼 biberon',
      'tétines, suces',
      'anneau de dentition',
      "crème pour le change, pâte à l'eau, Mitosyl",
      'Mustela',
      'tire-lait',
      "coussinets d'allaitement",
      'bouts de sein',
      'stérilisateur',
      'chauffe-biberon',
      'goupillon',
    ],
  },
  {
    categories: ['grocery'],
    emoji: '🐾',
    entries: [
      'pâtée pour chat, pâtée pour chien',
      'nourriture pour chat, nourriture pour chien',
      'os à mâcher',
      'sacs à crottes',
      'herbe à chat',
      'graines pour oiseaux, boules de graisse',
      'foin',
      'Whiskas, Purina, Friskies',
    ],
  },
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🐾',
    entries: ['anti-puces, antiparasitaire, collier anti-puces, Frontline'],
  },
];
