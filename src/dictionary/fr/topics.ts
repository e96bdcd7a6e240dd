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
      'lingual, parodontal, interdentaire, bucco-dentaire, sublingual, rectal, anal, périnéal, périnée, pelvien, intestinal, gastrique, hépatique, rénal, pulmonaire, bronchique, vasculaire, veineux, lymphatique, osseux, dorsal, abdominal, podologie, dermique, dermatologique, topique, transdermique, intraveineux, entéral, hormonal, immunitaire, labial',
      'poignet, nuque, mollet, orteils, doigts, hanche, seins, ventre, aisselles, menton, gorge, cuir chevelu, moustache, poils, pores, teint, cernes, rides, vergetures, cellulite, varices, callosités, pellicules, haleine, tartre dentaire, caries',
      'postopératoire, post-partum, grossesse, allaitement, fertilité, ovulation, ménopause, diabétique, diabète, asthme, apnée, insomnie, arthrose, nausée, vomitoire, dysphagie, escarres, blessures, entorse, hernie, posture, postural, contention, compression, immobilisation, réflexes, audition, respiration, PPC',
      'hôpital, hospitalier, infirmier, médicalisé, gériatrique, handicap, stérile, hémostatique, médicamenteux, médicinal, pharmaceutique, homéopathique, hypoallergénique, chiropratique, réflexologie, acupression, cryothérapie, thermothérapie, oxygénothérapie, électrothérapie, relaxation, anti-stress, bien-être, biométrique, sexuel, érotique, examen, dépistage',
      'coiffer, coiffage, brushing, défrisage, frisage, tressage, barbier, coiffeur, esthétique, raser, épiler, démaquiller, exfoliation, hydratation, éclaircissant, blanchissant, raffermissant, tonifiant, matifiant, volumateur, fortifiant, nourrissant, apaisant, purifiant, bronzant, progressifs, bifocaux',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'construction, chantier, atelier, serrurerie, souder, soudage, poncer, ponçage, polissage, percer, perçage, fraisage, filetage, vissage, sciage, meulage, élagage, assainissement, serrage, levage, débouchage, rempotage',
      'pneumatique, hydraulique, galvanisé, fileté, industriel, industrielle, immergé, photovoltaïque, nuisibles, mauvaises herbes',
      'nivellement, alignement, traçage, marquage, arpentage, topographie, étalonnage, mesure',
      'découpe, tronçonnage, rabotage, tournage, usinage, alésage, taraudage, chanfreinage, ébavurage, affûtage, rivetage, sertissage, pliage, cintrage, clouage, agrafage, brasage, décapage, sablage, burinage, forage, carottage, rainurage, copiage, dénudage',
      'jointoiement, ravalement, plâtrerie, couvreur, zinguerie, dallage, pavage, bétonnage, fondation, démolition, terrassement, ossature, structurel, renfort, soutènement, ramonage, lissage du béton, rebouchage, encollage, enduire, peindre, carreler',
      'antidérapant, anti-fatigue, ignifuge, coupe-feu, incendie, anticorrosion, antivibration, antistatique, réfléchissant, réfractaire, haute visibilité, déversement, rétention, matières dangereuses, intempéries, étanche, anti-effraction',
      'encastré, encastrable, coulissant, battant, basculant, télescopique, rotatif, rotative, oscillant, pivotant, percussion, inoxydable, zingué, fonte, ondulé, hexagonal, autoforeuse, autotaraudeuse, cranté, carbure, bitumineux, thermorétractable',
      'triphasé, monophasé, ampérage, voltage, courant, mise à la terre, bobinage, électromagnétique, solénoïde, éolien, modulaire',
      'débit, fuites, eaux usées, pluvial, pluviale, pompage, relevage, purge, égout, drainage, filtrant, filtration, condensats, combustion, réfrigération, air comprimé, CVC',
      'montage, installation, assemblage, raccordement, arrimage, remorquage, manutention, graissage, lubrification, démarrage, transmission, verrouillage, accès, avertissement, mécanique, mécanicien, menuisier, charpentier, maçon, plombier, électricien, peintre, carreleur, plaquiste, soudeur, garage, tonte, semis, ombrage, désherbage',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'ophtalmique, optique, dos, cou, genou, langue, paupières, bronzage, épilatoire, équilibre, sommeil, cholestérol, glycémie, gingival, comédons',
      'aides, dormir, habillage, vie quotidienne, urgence, médication, posologie, jambes, sueur, transpiration, maquiller, RCP, VIH, démangeaisons, dentition, chaud et froid, effiler',
      'gynécologique, urologique, neurologique, anatomique, dépilatoire, exfoliateur, curatif, stomie, colostomie, trachéotomie, dialyse, photothérapie, magnétothérapie, pressothérapie, hydrothérapie, orthophonie, optométrie, odontologie, pédiatrique, obstétrique, blanchiment, périodique, pectoral, buvable, injectable',
      'muscles, articulations, tendons, colonne vertébrale, sang, urine, salive, sperme, mucus, larmes, rétine, cornée, sinus, sinusite, rhinite, eczéma, psoriasis, dermatite, alopécie, calvitie, halitose, bruxisme, vertiges, anxiété, tabagisme, décolorer, exfolier, masser, immunité, digestion, circulation, métabolisme, voûte plantaire',
      'accessibilité, accessible, mobilité réduite, alerte médicale, composition corporelle, électrolyse, mains, ergothérapie, groupe sanguin, nutriments, calories, grains de beauté, taches de rousseur, alun, hypodermique',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'utilitaire, septique, inspection, sécurité, déménagement, jardin, pieux, pression, carburant',
      'chimique, gravure, mural, murale, forestier, précision, magnétique, gravats, égouttage, fissures, colmatage, espacement, plongeant, plongeante, conique, élévatrice, anti-bruit, programmable, grumes',
      'corrosion, suie, copeaux de bois, sciure, étincelles, inflammable, amiante, radon, monoxyde, inondation, recouvrement, survitrage, rayonnant, moleté, barbelé, tranchée, voirie',
      "crépir, jointoyer, polir, lustrer, meuler, fraiser, tarauder, fileter, riveter, agrafer, clouer, scier, sculpter, raboter, cintrer, sceller, coller, vernir, mesurer, niveler, creuser, élaguer, tronçonner, sertir, dénuder, frapper, calfeutrer, rainure, chanfrein, feuillure, mortaise, tenon, queue d'aronde",
      'électrique, alimentation en eau, convexe, éclaboussures, routier, consignation, coulée, moulage, sous-sol, combles, véranda, grue, charges lourdes',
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
    entries: [
      'noir et blanc',
      'informatique, réseau, Ethernet, wifi, Bluetooth, multimédia, stéréo, cinéma, photographie, photo, impression, enregistrement, projection, streaming, gaming, satellite, téléphonique, confidentialité, données',
      'salle à manger, chambre, chambre à coucher, salon, rembourré, capitonné, décoratif, décorative',
      'dessin, science, scientifique, éducatif, éducative, éveil, apprentissage, magie, miniature, collection, radiocommandé, gonflable, musical, rebondissant',
      'mode, mariée, mariage, sport, sportif, cyclisme, danse, natation, cérémonie',
    ],
  },
];
