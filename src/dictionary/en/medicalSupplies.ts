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
      'adhesive bandages, adhesive pads, abdominal pads, ABD pads, gauze sponges, alginate dressing, film dressing, island dressing, burn dressing, hydrogel, Xeroform, Telfa, Mepilex, Mepore, DuoDerm, Opsite, Hypafix, Leukotape, Transpore, Medipore, Kerlix, Medihoney, New-Skin, QuikClot, BleedStop, stockinette, cohesive wrap, pre-wrap, cloth tape, zinc oxide tape, skin prep, adhesive remover wipes, sutures, forceps, hemostat, bandage scissors, trauma shears, splinter remover, CPR mask, defibrillator, emergency blanket, saline wipes, nosebleed',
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
      'shoulder brace, thumb brace, hand brace, leg brace, foot brace, shoulder support, thumb support, neck support, calf sleeve, elbow sleeve, ankle sleeve, ankle wrap, wrist wrap, knee wrap, patella strap, support belt, maternity belt, belly band, rib belt, carpal tunnel, tennis elbow, sciatica, immobilizer, post-op shoe, cast shoe, Copper Fit, Mueller brace, Jobst, Sigvaris, Neo G',
      "wheat bag, cooling patches, Kool 'n' Soothe, muscle stimulator, massage gun, foot spa, paraffin bath, cupping set, acupuncture, therapy putty, hand exerciser, light therapy, traction device, coccyx cushion, wedge pillow",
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
      'pill organizer, pill box, pill case, pill cutter, pill splitter, pill crusher, dropper, medicine cup',
      '😷 face masks, surgical masks, KN95',
      'medical gloves, exam gloves, surgical gloves',
      'catheter, ostomy, ostomy bag, colostomy bag, stoma, feeding tube, specimen cup',
      'medical supplies, medical, surgical, sterile, medical alert bracelet',
      'bathroom scale, body scale',
      'sleep mask, eye mask, snoring',
      'blood test, urine test, strep test, flu test, A1C, cholesterol test, HIV test, paternity test, home test, ketone, Ketostix, glucose gel, glucose sensor, control solution, Contour Next, True Metrix, ReliOn, Omnipod, insulin pump, infusion set, insulin cooler',
      'ECG, EKG, KardiaMobile, heart monitor, fetal doppler, BP monitor, BP cuff, blood monitor, pressure cuff, penlight, reflex hammer',
      'CPAP tubing, CPAP hose, CPAP wipes, nasal pillows, oxygen tubing, oxygen tank, ResMed, nebulizer mask, nebulizer kit, AeroChamber, steam inhaler, chin strap, mouth tape, nasal dilator',
      'pill dispenser, pill bottle, pill reminder, dosette box, medicine spoon, medicine dispenser, drainage bag, leg bag, urine bag, emesis bags, sick bags, ostomy pouch, stoma powder, Hollister ostomy, Coloplast, ConvaTec, isolation gown, hospital gown, Thick-It, food thickener, SimplyThick',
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
      'commode, bedpan, urinal bottle, raised toilet seat',
      'shower chair, shower stool, bath seat, transfer bench, bed rail',
      'reacher, sock aid, dressing aid',
      'incontinence, incontinence pads, incontinence underwear, incontinence briefs, adult diapers, bladder pads, underpads, bed pads, Depend, Poise, Tena',
      'quad cane, walker glides, walker tray, walker basket, wheelchair cushion, power chair, patient lift, transfer board, hospital bed, overbed table, bed assist, toilet riser, toilet safety frame, commode liners, button hook, long handled sponge, no-rinse wash, bath wipes, body wipes, perineal, peri bottle, postpartum, Frida Mom',
      'protective underwear, adult briefs, adult wipes, male guards, booster pads, Chux, Prevail, Tranquility, Always Discreet, MoliCare',
    ],
  },
  // Eyes and ears
  {
    categories: ['pharmacy'],
    entries: [
      '👁️ contact lenses, contacts, lens solution, saline solution, lens case, contact lens case, Opti-Free, Biotrue, Renu, Clear Care, Acuvue, Bausch and Lomb',
      '👁️ artificial tears, Visine, Systane, Optrex, Clear Eyes, Lumify, Pataday, Zaditor, TheraTears',
      '👁️ eye wash, eye patch, eye pads, eyelid wipes, stye',
      '👓 reading glasses, readers, lens wipes, lens cleaner, eyeglass cleaner, eyeglass repair kit',
      '👂 ear drops, earwax, ear wax remover, ear spray, Debrox, Otex',
      '👂 hearing aid, hearing aid batteries',
      'Refresh Tears, Rohto, Murine, Hycosan, Blink Tears, Similasan, Opcon-A, Naphcon-A, Alaway, iVizia, GenTeal, Ocusoft, Blephaclean, Boston solution, Air Optix, Biofinity, multipurpose solution, eye spray, eye mist, eye lubricant, dry eye, pink eye, eye care, nose pads, glasses case, Foster Grant',
      "swimmer's ear, Swim-Ear, Earex, EarCalm, ear oil, ear syringe, ear cleaner, ear candles, EarPlanes, tinnitus, hearing amplifier, wax guards",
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
      'heel pads, heel protectors, foot pads, toe pads, toe caps, toe sleeves, toe protectors, ball of foot cushions, gel cushions, callus cushions, bunion corrector, hammer toe, foot rasp, foot gel, foot care, Superfeet, PowerStep, Spenco, Amopé, Baby Foot, Flexitol, toenail',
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
      '🩹 plasters',
      'ear plugs',
      'disposable gloves, latex gloves, nitrile gloves, vinyl gloves',
      'N95, N95 mask',
      'humidifier',
      'hand warmers',
      'mineral oil',
    ],
  },
];
