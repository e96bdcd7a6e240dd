import type { Department } from '../../domain/department';

/** Words that point to a department without naming a product. */
export const TOPICS: Department[] = [
  {
    categories: ['grocery'],
    kind: 'topic',
    entries: [
      'congelé, fumé, séché, déshydraté, mariné, farci, précuit, écrémé, complet',
      'comestible, alimentaire, sans gluten, sans lactose, sans sucre',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'thérapie, thérapeutique, kinésithérapie, rééducation, massage, santé, hygiénique, chirurgical, clinique, diagnostic, patient, mobilité, premiers secours',
      'buccal, nasal, oculaire, auditif, auditive, auriculaire, respiratoire, urinaire, menstruel, menstruelle, vaginal, intime, cutané, musculaire, articulaire, cervical, lombaire, prénatal, cardiaque, sanguin, artériel, artérielle, facial, plantaire',
      'cheveux, peau, visage, corps, lèvres, yeux, cils, sourcils, oreilles, nez, bouche, dents, gencives, ongles, barbe, cérumen, orthodontie, orthodontique, coiffure, coiffant, nutritionnel, diététique, sevrage tabagique',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'construction, chantier, atelier, serrurerie, souder, soudage, poncer, ponçage, polissage, percer, perçage, fraisage, filetage, vissage, sciage, meulage, élagage, assainissement, serrage, levage, débouchage, rempotage',
      'pneumatique, hydraulique, galvanisé, fileté, industriel, industrielle, immergé, photovoltaïque, nuisibles, mauvaises herbes',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'ophtalmique, optique, dos, cou, genou, langue, paupières, bronzage, épilatoire, équilibre, sommeil, cholestérol, glycémie, gingival, comédons',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'utilitaire, septique, inspection, sécurité, déménagement, jardin, pieux, pression, carburant',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'jour et nuit',
      'mains et ongles',
      'visage et corps',
      'corps et cheveux',
    ],
  },
  {
    categories: ['other'],
    kind: 'topic',
    entries: ['noir et blanc'],
  },
];
