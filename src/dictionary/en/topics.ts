import type { Department } from '../../domain/department';

/** Words that point to a department without naming a product. */
export const TOPICS: Department[] = [
  {
    categories: ['grocery'],
    kind: 'topic',
    entries: [
      'canned, tinned, dried, smoked, roasted, pickled, sliced, shredded, boneless, unsweetened, unsalted',
      'frozen, baked, fried, grilled, toasted, cured, candied, marinated, seasoned, breaded, stuffed, glazed, salted, sweetened, fermented, sprouted, dehydrated, freeze dried',
      'edible, gourmet, savoury, crunchy, crispy, creamy, spicy, tangy, ripe, bite size, ready to eat, microwavable',
      'keto, paleo, dairy free, low carb, low fat, fat free, grass fed, free range, wild caught, decaffeinated, non-GMO',
      'baking, cooking, snacking, brewing, culinary, refreshments, side dishes, fillings, garnish',
      'picnic, potluck, cookout, meal prep, recipe',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'eyewear, optical, ophthalmic, vision care, orthodontic, periodontal, oral, plaque control, tartar control, enamel care, fresh breath',
      'therapy, therapeutic, physiotherapy, rehabilitation, rehab, prosthetic, podiatry, chiropractic, massage, reflexology',
      'health, healthcare, wellness, hygiene, personal care, grooming, pharmaceutical, clinical, diagnostic, biometric, patient, caregiver, elderly, disability, handicap',
      'respiratory, cardiac, urinary, menstrual, postnatal, fertility, lactation, hormonal, lymphatic, cholesterol, blood sugar, apnea, insomnia, anxiety',
      'smoking cessation, quit smoking, stop smoking, weight management, dietary, nutritional, nutrition',
      'moisturizing, moisturising, hydrating, exfoliating, volumizing, mattifying, brightening, plumping, detangling, soothing, anti-wrinkle, anti-frizz, hypoallergenic, dermatologist, non-comedogenic, antimicrobial',
      'hair styling, hairdressing, salon, barber, curling, straightening, braiding, tanning, waxing, depilation, electrolysis, manicuring',
      'face, foot, eye, ear, nose, mouth, tongue, knee, ankle, wrist, eyelid, fingernail, underarm, complexion',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'tiling, carpentry, joinery, woodworking, metalworking, machining, grinding, drilling, sawing, milling, plastering, weatherproofing, demolition, excavation, construction, renovation, surveying',
      'galvanised, zinc plated, threaded, submersible, industrial, structural, jobsite, contractor, workshop',
      'drainage, solar power, solar energy',
    ],
  },
  {
    categories: ['bank'],
    kind: 'topic',
    entries: [
      'account, payment, transfer, finance, financial, financing, credit, debit, investment, pension, annuity, dividend, overdrawn, repayment, remit, payroll, insurance, debt, bills to pay',
    ],
  },
  {
    categories: ['other'],
    kind: 'topic',
    entries: [
      'audio, video, stereo sound, wireless earbud, gamer, multimedia, networking, broadcast, photography, karaoke night',
      'bridal, maternity clothes, plus size, petite, knitted, embroidered, upholstered, tufted, inflatable, collectible, educational, Montessori, preschool',
    ],
  },
  {
    categories: ['other'],
    kind: 'topic',
    entries: [
      'unisex, boys, girls, juniors, casual, formal wear, slim fit, loose fit, relaxed fit, regular fit, classic fit, high waisted, hooded, button up, zip up, pleated, floral, striped, plaid, chiffon, satin, silk, cashmere, merino, suede, velvet, polyester, spandex, athletic, fashion, vintage, boho, cosplay wig',
      'mid-century, farmhouse, ergonomic, reclining, living room, bedroom, dining room, home office, nursery, dorm',
      'wireless, noise cancelling, noise canceling, 4K, 1080p, HD, 5G, unlocked, GB, RGB, Hz, streaming, smart home',
      'learning, STEM toys, sensory, party favors, role play, remote controlled, for ages',
    ],
  },
];
