import type { Department } from '../../domain/department';

/** Words that point to a department without naming a product. */
export const TOPICS: Department[] = [
  {
    categories: ['grocery'],
    kind: 'topic',
    entries: [
      'congelada, ahumada, deshidratado, adobado, rallado, tostado, desnatado, integral',
      'alimentario, alimenticio, sin gluten, sin lactosa, sin azúcar',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'terapia, terapéutico, terapéutica, fisioterapia, rehabilitación, masaje, salud, sanitaria, quirúrgico, quirúrgica, clínico, diagnóstico, paciente, movilidad',
      'bucal, nasal, ocular, auditivo, auditiva, respiratorio, respiratoria, menstrual, vaginal, íntimo, íntima, cutáneo, muscular, articular, cervical, lumbar, prenatal, cardíaco, cardíaca, sanguíneo, sanguínea, arterial',
      'cabello, pelo, piel, cara, rostro, cuerpo, labios, ojos, cejas, oídos, nariz, boca, dientes, encías, uñas, pies, barba, ortodoncia, peluquería, cosmética, nutricional, dietético, medicinal, tabaquismo',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'techado, albañilería, carpintería, mampostería, construcción, obra, taller, cerrajería, soldar, lijar, lijado, pulido, taladrar, perforación, fresado, roscado, atornillar, sellado, alicatado, enlucido, poda, saneamiento, alcantarillado, climatización, medición, sujeción, fijación, elevación',
      'neumática, hidráulico, hidráulica, galvanizado, galvanizada, roscada, abrasiva, industrial, sumergible, solar fotovoltaico, fotovoltaico, voltaje, tensión eléctrica, electricidad, circuito, plagas, malas hierbas',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'oftálmico, oftálmica, óptico, espalda, cuello, rodilla, tobillo, hombro, párpados, bronceado, depilatoria, higiénico, higiénica, equilibrio, sueño, colesterol',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'utilitario, utilitaria, séptico, séptica, inspección, seguridad, mudanza, jardín, terraza, troncos, leñador, eléctricos industriales, rosca, presión',
    ],
  },
  {
    categories: ['other'],
    kind: 'topic',
    entries: ['blanco y negro'],
  },
];
