import type { Department } from '../../domain/department';

/** Oral care, hair care, bathing, shaving and period care. */
export const TOILETRIES: Department[] = [
  // Oral care
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🦷',
    entries: [
      "Colgate, Crest, Sensodyne, Aquafresh, Parodontax, Pronamel, Tom's of Maine, tooth paste",
      'tooth brush, toothbrush heads, brush heads, Oral-B, Sonicare',
      'Listerine, Scope, Corsodyl, TheraBreath, Biotene, mouth wash, mouth rinse, oral rinse, fluoride, breath spray',
      'flossers, floss picks, dental picks, dental tape, interdental brushes, TePe, Plackers',
    ],
  },
  {
    categories: ['pharmacy'],
    emoji: '🦷',
    entries: [
      'whitening strips, Whitestrips, teeth whitening, whitening kit, whitening pen, tooth powder',
      'water flosser, Waterpik, tongue scraper, tongue cleaner',
      'dentures, denture adhesive, denture cream, denture cleaner, denture brush, Polident, Fixodent, Poligrip, Efferdent, Steradent, retainer cleaner',
      'night guard, mouth guard, mouthguard, dental guard, dental wax, orthodontic wax',
      'Orajel, Anbesol, Bonjela, oral gel, canker sore, mouth ulcer, toothache, clove oil, dental, teeth',
    ],
  },
  // Hair care
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🧴',
    entries: [
      'dry shampoo, Batiste',
      'shampoo and conditioner, leave-in conditioner, detangler, shampoo bar',
      'Head and Shoulders, Selsun Blue, dandruff',
      'Pantene, Herbal Essences, TRESemmé, Suave, Garnier, Fructis, Aussie, OGX, John Frieda, Nexxus, Elvive, VO5, SheaMoisture, Cantu',
      'hairspray, hair spray, hair gel, styling gel, mousse, pomade, hair wax, hair clay, hair paste, hair cream, styling cream, curl cream, Brylcreem, Got2b',
    ],
  },
  // Hair colour and accessories
  {
    categories: ['pharmacy'],
    entries: [
      "hair dye, hair color, hair colour, hair bleach, root touch up, henna, Clairol, Just For Men, Nice'n Easy, Schwarzkopf",
      'hair mask, hair oil, hair serum, hair treatment, argan oil, keratin, heat protectant, texture spray, Olaplex, Moroccanoil, Redken',
      'relaxer, perm, edge control',
      'hair, scalp',
      'hairbrush, hair brush, comb, paddle brush, hair pick',
      'hair ties, hair bands, hair elastics, scrunchies, bobbles, ponytail holders, headbands',
      'bobby pins, hair pins, hairpins, hair grips, hair clips, barrettes, claw clips',
      'hair rollers, curlers, hair net, shower cap, durag',
      'hair dryer, hairdryer, blow dryer, curling iron, flat iron, straightener, Conair',
    ],
  },
  // Bath and body
  {
    categories: ['pharmacy', 'grocery'],
    entries: [
      '🧼 bar soap, soap bar, hand wash, handwash, castile soap, soap refill',
      "🧼 Dove, Dial, Irish Spring, Softsoap, Ivory soap, Dr Bronner's, Carex, Radox, Imperial Leather, Sanex",
      '🛁 bubble bath, bath bombs, bath salts, bath oil, bath soak, bath foam, bath gel, shower cream, shower oil',
      'loofah, bath sponge, shower pouf, bath brush, nail brush',
      'antiperspirant, deodorant spray, deodorant stick, body spray, roll-on, Old Spice, Speed Stick, Right Guard, Mitchum, Lynx, Rexona',
      '🧴 body lotion, hand cream, body cream, body butter, body oil, body scrub, shea butter, cocoa butter',
      "🧴 Nivea, Aveeno, Jergens, Lubriderm, Gold Bond, Palmer's, Curél, St Ives, O'Keeffe's",
      'Vaseline, petroleum jelly, Aquaphor',
      'talc, talcum powder, body powder',
      'cotton balls, cotton wool, cotton pads, cotton rounds',
      'sanitizer, sanitiser, hand gel, hand wipes, Purell, Germ-X, Wet Ones',
      "Burt's Bees, Carmex, Blistex",
      '🧴 suntan lotion, sunscreen spray, sun spray, tanning oil, after sun, aftersun, SPF, Coppertone, Banana Boat, Hawaiian Tropic, Sun Bum, Ambre Solaire',
      'aloe vera, aloe, aloe gel, aloe vera gel',
      'toiletries, travel size',
    ],
  },
  // Shaving
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🪒',
    entries: [
      "razor blades, razor cartridges, razor refills, Gillette, Schick, Bic, Harry's, Venus, Wilkinson Sword",
      'shaving gel, shave gel, shaving foam, shave cream, shaving brush, shaving, Barbasol',
      'aftershave, after shave',
    ],
  },
  // Grooming
  {
    categories: ['pharmacy'],
    entries: [
      'shaver, beard trimmer, hair trimmer, nose trimmer, hair clippers, epilator, Norelco, Wahl',
      'beard oil, beard balm, beard wax, beard wash, beard, mustache wax',
      'hair removal cream, hair remover, depilatory, wax strips, waxing kit, Nair, Veet',
      'tweezers, Tweezerman',
    ],
  },
  // Period care
  {
    categories: ['pharmacy', 'grocery'],
    entries: [
      'sanitary pads, sanitary towels, sanitary napkins, maxi pads, period pads, menstrual pads, overnight pads, maternity pads, Always pads',
      'panty liners, pantyliners, pantiliners',
      'Tampax, Kotex, Playtex, Stayfree, Carefree, Bodyform, Lil-Lets',
      'menstrual cup, menstrual disc, DivaCup, period underwear',
      "feminine wash, feminine wipes, feminine hygiene, feminine products, intimate wash, douche, Summer's Eve, Femfresh",
    ],
  },
  {
    categories: ['pharmacy', 'grocery', 'hardware'],
    emoji: '🦟',
    entries: [
      'bug spray, insect repellent, mosquito repellent, mosquito spray, bug repellent, tick repellent, DEET, picaridin',
    ],
  },
];
