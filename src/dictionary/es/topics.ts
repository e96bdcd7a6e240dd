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
      'ótico, ótica, lingual, gingival, periodontal, interdental, sublingual, rectal, anal, perineal, pélvico, urinaria, intestinal, gástrico, hepático, renal, pulmonar, bronquial, vascular, venoso, linfático, óseo, dorsal, abdominal, inguinal, plantar, podológico, dérmico, dermatológico, tópico, transdérmico, intravenoso, enteral, hormonal, inmunitario',
      'pantorrilla, talón, dedos, cadera, pecho, senos, pezones, abdomen, axilas, mejillas, mentón, garganta, cuero cabelludo, bigote, vello, ojeras, arrugas, estrías, celulitis, varices, durezas, juanetes, caspa, rizos, mechas, aliento, sarro, caries',
      'posoperatorio, postoperatorio, posparto, embarazo, lactancia, fertilidad, ovulación, menopausia, diabético, diabetes, glucemia, asma, apnea, insomnio, artritis, migraña, náuseas, vómito, disfagia, escaras, lesiones, esguince, hernia, postura, postural, compresión, inmovilización, reflejos, audición, visión, respiración',
      'hospital, hospitalario, enfermería, geriátrico, discapacidad, minusválidos, estéril, hemostático, medicado, farmacéutico, homeopático, hipoalergénico, quiropráctica, reflexología, acupresión, crioterapia, termoterapia, oxigenoterapia, electroterapia, relajación, antiestrés, bienestar, biométrico, sexual, erótico',
      'peinado, alisado, rizado, teñido, trenzado, barbería, barbero, estética, spa, postizo, postiza, exfoliación, hidratación, aclarante, blanqueadora, reafirmante, tonificante, matificante, voluminizador, fortalecedor, nutritiva, perfumado, progresivas, bifocales, graduadas',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'techado, albañilería, carpintería, mampostería, construcción, obra, taller, cerrajería, soldar, lijar, lijado, pulido, taladrar, perforación, fresado, roscado, atornillar, sellado, alicatado, enlucido, poda, saneamiento, alcantarillado, climatización, medición, sujeción, fijación, elevación',
      'neumática, hidráulico, hidráulica, galvanizado, galvanizada, roscada, abrasiva, industrial, sumergible, solar fotovoltaico, fotovoltaico, voltaje, tensión eléctrica, electricidad, circuito, plagas, malas hierbas',
      'nivelación, alineación, trazado, marcado, replanteo, topografía, topográfico, calibración, agrimensura',
      'corte, biselado, rectificado, torneado, mecanizado, amolado, esmerilado, aserrado, cepillado, cincelado, taladrado, remachado, engarzado, prensado, doblado, bruñido, afilado, tallado, ranurado, mandrinado, granallado, arenado, decapado',
      'estanqueidad, estanco, impermeabilización, calafateo, rejuntado, revoque, enfoscado, solado, pavimentación, hormigonado, cimentación, cimientos, demolición, excavación, entramado, estructural, refuerzo, tabiquería, cubierta, fachada, acera, calzada',
      'antideslizante, antifatiga, ignífugo, ignífuga, cortafuegos, incendios, antichispa, anticorrosivo, antivibración, antiestático, dieléctrico, reflectante, refractario, refractaria, alta visibilidad, derrames, materiales peligrosos, intemperie',
      'empotrado, empotrable, corredizo, corrediza, abatible, basculante, telescópica, giratoria, elevadora, rotativo, rotativa, oscilante, alternativa, percusión, impacto, inoxidable, cincado, cromado, forjado, fundición, corrugado, corrugada, laminada, hexagonal, avellanado, autorroscante, ranurada, dentada, diamantado, carburo',
      'trifásico, monofásico, amperaje, corriente, puesta a tierra, conexionado, bobinado, inducción magnética, electromagnético, solenoide, eólico, eólica',
      'caudal, fugas, desatasco, evacuación, pluvial, aguas residuales, aguas grises, bombeo, achique, purga, cloaca, filtrante, filtración, condensados, combustión, refrigeración, aire comprimido, HVAC',
      'montaje, instalación, ensamblaje, amarre, izado, remolque, apriete, engrase, lubricación, arranque, transmisión, acceso, señalización, advertencia, maquinaria, mecánico, carpintero, albañil, fontanero, plomero, electricista, pintor, garaje, siega, labranza, siembra',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'oftálmico, oftálmica, óptico, espalda, cuello, rodilla, tobillo, hombro, párpados, bronceado, depilatoria, higiénico, higiénica, equilibrio, sueño, colesterol',
      'ayudas, dormir, vestirse, vida diaria, emergencia, medicación, dosificación, brazos, sudor, transpiración, afeitar, depilar, peinar, maquillar, RCP, VIH, picor, dentición, frío y calor, peso corporal, adelgazamiento',
      'ginecológico, urológico, neurológico, oncológico, anatómico, curativo, sedativo, aromaterapéutico, ostomía, colostomía, traqueostomía, estoma, diálisis, irrigación nasal, fototerapia, magnetoterapia, presoterapia, hidroterapia, logopedia, optometría, odontología, odontológico, pediátrico, obstétrico',
      'músculos, articulaciones, tendones, columna vertebral, sangre, orina, heces, saliva, esperma, moco, cerumen, lágrimas, retina, córnea, sinusitis, rinitis, eccema, psoriasis, dermatitis, rosácea, hongos de uñas, alopecia, calvicie, halitosis, bruxismo, vértigo, ansiedad, roncar, fumar, teñir, decolorar, broncear, exfoliar, masajear, inmunidad, digestión, circulación, metabolismo',
      'lima de unas, esmalte de unas',
      'accesibilidad, accesible, movilidad reducida, alerta médica, composición corporal, electrólisis, terapia ocupacional, grupo sanguíneo, aseo personal, nutrientes, calorías, dieta, vitamínico, herbal, uso tópico, pecas, manchas cutáneas, patillas, flequillo, rastas',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'utilitario, utilitaria, séptico, séptica, inspección, seguridad, mudanza, jardín, terraza, troncos, leñador, eléctricos industriales, rosca, presión',
      'químicos, grabado, almacenamiento industrial, mural, forestal, purgado, precisión, magnético, magnética, polvo de obra, escombros, goteo, grietas',
      'óxido, herrumbre, corrosión, hollín, virutas, serrín, astillas de madera, chispas, humos, fluidos, líquidos inflamables, inflamable, residuos peligrosos, asbesto, amianto, radón, monóxido, inundación',
      'encintar, enlucir, enyesar, pulir, bruñir, esmerilar, fresar, tornear, roscar, remachar, grapar, clavar, serrar, tallar, cincelar, doblar tubos, sellar, pegar, pintar, empapelar, barnizar, medir, nivelar, excavar, podar, fumigar, desbrozar, texturizado, inglete, ranura, chaflán, rebaje, mortaja, cola de milano',
      'eléctrico, suministro de agua, multifunción, convexo, salpicaduras, tráfico, vial, bloqueo, moldeo, subsuelo, muro, techumbre, ático, sótano, porche, vallado, cercado, grúa, carga pesada',
    ],
  },
  {
    categories: ['other'],
    kind: 'topic',
    entries: [
      'blanco y negro',
      'informática, informático, redes informáticas, Ethernet, wifi, Bluetooth, multimedia, estéreo, cine, fotografía, fotográfico, impresión, grabación, proyección, streaming, gaming, satélite, telefonía, telefónico, privacidad, datos',
      'comedor, dormitorio, sala de estar, oficina, recibidor, tapizado, tapizada, decorativo, decorativa',
      'dibujo, ciencia, científico, educativo, educativa, didáctico, aprendizaje, preescolar, magia, miniatura, coleccionable, teledirigido, radiocontrol, hinchable, inflable, musical, gimnasio',
      'moda, novia, boda, premamá, deportivo, ciclismo, baile, ballet, natación, ceremonial',
    ],
  },
];
