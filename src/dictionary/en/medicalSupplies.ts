import type { Department } from '../../domain/department';

/** First aid, home health, mobility, and eye, ear, foot and sexual health. */
export const MEDICAL_SUPPLIES: Department[] = [
  // First aid
  {
    categories: ['pharmacy'],
    emoji: '🩹',
    entries: [
      'first aid, first aid kit',
      'gauze, gauze pads, gauze roll, sterile pads, non-stick pads',
      'wound dressing, wound wash, wound care, wound, hydrocolloid, Tegaderm, foam dressing, sterile dressing',
      'medical tape, surgical tape, first aid tape, micropore tape, paper tape, bandage tape',
      'athletic tape, sports tape, kinesiology tape, KT Tape',
      'Steri-Strips, butterfly closures, liquid bandage, styptic pencil',
      'Ace bandage, elastic wrap, compression wrap, Tubigrip, Coban',
      'Elastoplast, Nexcare, Curad, Compeed, Medline, McKesson',
      'antiseptic, antiseptic cream, antiseptic wipes, antiseptic spray, Savlon, Germolene, TCP, Bactine, Hibiclens, chlorhexidine',
      'Neosporin, Polysporin, bacitracin, antibiotic cream',
      'iodine, Betadine, povidone',
      'rubbing alcohol, isopropyl alcohol, isopropyl, surgical spirit, alcohol wipes, alcohol pads, prep pads, swabs',
      'hydrogen peroxide, peroxide',
      'burn gel, burn cream, burn spray',
      'tourniquet, tick remover, finger cots, tongue depressors, smelling salts',
    ],
  },
  // Therapy and supports
  {
    categories: ['pharmacy'],
    entries: [
      'ice pack, cold pack, gel pack, heat pack, hot pack, compress',
      'heating pad, heat pad, heat wraps, heat patches, ThermaCare, hot water bottle',
      'Epsom salt',
      'brace, knee brace, wrist brace, ankle brace, back brace, elbow brace, neck brace',
      'knee support, wrist support, ankle support, back support, elbow support, lumbar support, knee sleeve, knee strap, Futuro',
      'splint, sling, cervical collar, walking boot, cast cover, hernia belt, abdominal binder, posture corrector, orthopedic',
      'compression socks, compression stockings, compression sleeve, compression gloves, support hose, diabetic socks, flight socks',
      'TENS unit, electrode pads, massager, acupressure',
      'sitz bath, donut cushion',
    ],
  },
  // Tests and devices
  {
    categories: ['pharmacy'],
    entries: [
      '🌡️ thermometer, probe covers',
      'blood pressure monitor, blood pressure cuff, blood pressure, sphygmomanometer, Omron',
      'pulse oximeter, oximeter',
      '🩺 stethoscope, otoscope',
      'glucose meter, glucometer, glucose monitor, glucose, test strips, lancets, lancing device, Accu-Chek, OneTouch, Dexcom, FreeStyle Libre, ketone strips, diabetic, diabetes',
      '💉 syringes, pen needles, hypodermic needles, insulin needles, sharps container, sharps bin',
      'covid test, covid, antigen test, rapid test, lateral flow test, drug test, UTI test, DNA test, breathalyzer, BinaxNOW',
      'nebulizer, nebuliser, peak flow meter, spirometer, inhaler spacer, vaporizer',
      'CPAP, CPAP mask, CPAP filter, cannula, oxygen, oxygen concentrator, oxygen mask',
      'pill organizer, pill box, pillbox, pill case, pill cutter, pill splitter, pill crusher, dropper, medicine cup',
      '😷 face masks, surgical masks, KN95',
      'medical gloves, exam gloves, surgical gloves',
      'catheter, ostomy, ostomy bag, colostomy bag, stoma, feeding tube, specimen cup',
      'medical supplies, medical, surgical, sterile, medical alert bracelet',
      'bathroom scale, body scale',
      'sleep mask, eye mask, snoring',
    ],
  },
  // Mobility and continence
  {
    categories: ['pharmacy'],
    entries: [
      'cane, walking stick, cane tips',
      'crutches, crutch pads',
      'walker, rollator, walking frame, Zimmer frame',
      '🦽 wheelchair, transport chair, mobility scooter, knee scooter, mobility aid, gait belt',
      'commode, bedpan, bed pan, urinal bottle, raised toilet seat',
      'shower chair, shower stool, bath seat, transfer bench, bed rail',
      'reacher, sock aid, dressing aid',
      'incontinence, incontinence pads, incontinence underwear, incontinence briefs, adult diapers, bladder pads, underpads, bed pads, Depend, Poise, Tena',
    ],
  },
  // Eyes and ears
  {
    categories: ['pharmacy'],
    entries: [
      '👁️ contact lenses, contacts, lens solution, saline solution, lens case, contact lens case, Opti-Free, Biotrue, Renu, Clear Care, Acuvue, Bausch and Lomb',
      '👁️ artificial tears, Visine, Systane, Optrex, Clear Eyes, Lumify, Pataday, Zaditor, TheraTears',
      '👁️ eye wash, eyewash, eye patch, eye pads, eyelid wipes, stye',
      '👓 reading glasses, readers, lens wipes, lens cleaner, eyeglass cleaner, eyeglass repair kit',
      '👂 ear drops, earwax, ear wax, ear wax remover, ear spray, Debrox, Otex',
      '👂 hearing aid, hearing aid batteries',
    ],
  },
  // Foot care
  {
    categories: ['pharmacy'],
    emoji: '🦶',
    entries: [
      "insoles, shoe inserts, orthotics, arch supports, heel cups, heel cushions, heel liners, heel grips, metatarsal pads, Dr Scholl's, Scholl",
      'moleskin, blister pads, blister, corn pads, corn remover, corn cushions, callus remover, callus, bunion, bunion pads, toe separators, toe spacers',
      'foot cream, foot powder, foot spray, foot soak, foot scrub, foot mask, foot peel, heel balm, Odor-Eaters, Kerasal',
      'pumice, pumice stone, foot file',
      'nail fungus, ingrown toenail, plantar fasciitis',
    ],
  },
  // Sexual health
  {
    categories: ['pharmacy'],
    entries: [
      'condoms, Durex, Trojan, Skyn, dental dam',
      'lube, personal lubricant, K-Y, KY Jelly, Astroglide, Replens',
      'pregnancy test, ovulation test, fertility test, Clearblue, First Response',
      'Plan B, morning after pill, spermicide',
    ],
  },
  {
    categories: ['pharmacy', 'hardware'],
    entries: [
      'ear plugs, earplugs',
      'disposable gloves, latex gloves, nitrile gloves, vinyl gloves',
      'N95, N95 mask',
      'humidifier',
      'hand warmers',
      'mineral oil',
    ],
  },
];
