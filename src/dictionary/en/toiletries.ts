import type { Department } from '../../domain/department';

/** Oral care, hair care, bathing, shaving and period care. */
export const TOILETRIES: Department[] = [
  // Oral care
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🦷',
    entries: [
      "Colgate, Crest, Sensodyne, Aquafresh, Parodontax, Pronamel, Tom's of Maine",
      'toothbrush heads, brush heads, Oral-B, Sonicare',
      'Listerine, Corsodyl, TheraBreath, Biotene, mouth rinse, oral rinse, fluoride, breath spray',
      'flossers, floss picks, dental picks, dental tape, interdental brushes, TePe, Plackers',
      'Marvis, Macleans, Euthymol, Elmex, Ultrabrite, Pepsodent, ACT mouthwash, SmartMouth, CloSYS, DenTek, Soft-Picks, Cocofloss, Quip, floss threaders, oral care, tooth gel, whitening gel',
    ],
  },
  {
    categories: ['pharmacy'],
    emoji: '🦷',
    entries: [
      'whitening strips, Whitestrips, teeth whitening, whitening kit, whitening pen, tooth powder',
      'water flosser, Waterpik, tongue scraper, tongue cleaner',
      'dentures, denture adhesive, denture cream, denture cleaner, denture brush, Polident, Fixodent, Poligrip, Efferdent, Steradent, retainer cleaner',
      'night guard, mouth guard, dental guard, dental wax, orthodontic wax',
      'Orajel, Anbesol, Bonjela, oral gel, canker sore, mouth ulcer, toothache, clove oil, dental, teeth',
    ],
  },
  // Hair care
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🧴',
    entries: [
      'dry shampoo, Batiste',
      'leave-in conditioner, detangler, shampoo bar',
      'Head and Shoulders, Selsun Blue, dandruff',
      'Pantene, Herbal Essences, TRESemmé, Suave, Garnier, Fructis, Aussie, OGX, John Frieda, Nexxus, Elvive, VO5, SheaMoisture, Cantu',
      'hairspray, hair gel, styling gel, mousse, pomade, hair wax, hair clay, hair paste, hair cream, styling cream, curl cream, Brylcreem, Got2b',
    ],
  },
  // Hair colour and accessories
  {
    categories: ['pharmacy'],
    entries: [
      'hair mask, hair oil, hair serum, hair treatment, argan oil, keratin, heat protectant, texture spray, Olaplex, Moroccanoil, Redken',
      'relaxer, perm, edge control',
      'hair, scalp',
      'hair rollers, curlers, hair net, shower cap, durag',
      'hair dryer, blow dryer, curling iron, flat iron, straightener, Conair',
      'hair toner, hair developer, hair tint, hair lightener, hair gloss, hair glaze, hair chalk, hair mascara, root spray, hair powder, hair fibers, Toppik, Manic Panic, Arctic Fox, Madison Reed, ColorSilk, Nutrisse, Féria, Wella',
      'hair butter, hair milk, hair mist, hair tonic, hair lotion, hair grease, hair food, hair putty, hair mousse, hair glue, hair growth, hair loss, scalp oil, scalp scrub, rosemary oil, amla oil, co-wash, curl gel, curl spray, curl activator, leave-in, detangling spray, salt spray, shine spray, volumizer, texturizer, styling paste, styling wax, styling foam, styling spray, frizz',
      "Pureology, Kérastase, Biolage, Paul Mitchell, Living Proof, Bed Head, Aveda, Mielle, Carol's Daughter, Eco Styler, Not Your Mother's, Aqua Net, Elnett, American Crew, Suavecito, Alpecin, Mane 'n Tail",
      'detangling brush, round brush, Wet Brush, Tangle Teezer, hair bows, hair accessories, hair extensions, hair scissors, hair curler, hair wrap, curling wand, hot rollers, flexi rods, Scünci, Goody hair, Invisibobble, BaByliss',
      'hair bundles, human hair, lace front, hair weave, clip-in extensions, toupee, wig cap, wig stand, mannequin head, satin bonnet, sleep bonnet, neck duster, tint bowl, highlighting cap, highlighting foil, thinning shears, hair waver, heatless curls, wave cap',
    ],
  },
  // Bath and body
  {
    categories: ['pharmacy', 'grocery'],
    entries: [
      '🧼 bar soap, soap bar, hand wash, castile soap, soap refill',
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
      '🧴 suntan lotion, sunscreen spray, sun spray, tanning oil, after sun, SPF, Coppertone, Banana Boat, Hawaiian Tropic, Sun Bum, Ambre Solaire',
      'aloe vera, aloe, aloe gel, aloe vera gel',
      'toiletries, travel size',
      "body milk, body balm, body polish, body gel, body cleanser, hand lotion, hand balm, foaming soap, liquid soap, shower foam, shower puff, bath milk, bath melts, exfoliating gloves, exfoliating mitt, sugar scrub, salt scrub, Dr Teal's, Tree Hut, Caress, Lever 2000, Safeguard, Zest soap, Pears soap, Yardley, Baylis and Harding, Original Source, Soap and Glory, Mr Bubble, Matey",
      "deo, Secret deodorant, Axe body spray, Certain Dri, Driclor, Schmidt's, Lume, Arrid, Dr Squatch",
      'sunscreen stick, sunscreen lotion, sun lotion, sun protection, suncare, tanning lotion, Supergoop, EltaMD, Blue Lizard, Piz Buin, Soltan, Australian Gold',
      'lip salve, Lypsyl, Labello, EOS, Lip Smacker',
    ],
  },
  // Shaving
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🪒',
    entries: [
      'razor blades, razor cartridges, razor refills, Gillette, Schick, Bic, Wilkinson Sword',
      'shaving gel, shave gel, shaving foam, shave cream, shaving brush, shaving, Barbasol',
      'aftershave',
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
      'beard comb, beard brush, beard dye, beard kit, shaving oil, shave oil, pre-shave, shaving kit, grooming kit, razor bump, Tend Skin, alum block, shaver heads, body groomer, OneBlade, Manscaped, Braun, Remington, Cremo, Proraso, Skintimate',
      'hair removal, hard wax, wax beads, body wax, facial wax, sugaring, dermaplaning, bikini trimmer, facial trimmer, eyebrow trimmer, bleach cream',
    ],
  },
  // Period care
  {
    categories: ['pharmacy', 'grocery'],
    entries: [
      'sanitary pads, sanitary towels, sanitary napkins, maxi pads, period pads, menstrual pads, overnight pads, maternity pads, Always pads',
      'panty liners',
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
  // Hair basics that supermarkets also stock
  {
    categories: ['pharmacy', 'grocery'],
    entries: [
      "hair dye, hair color, hair colour, hair bleach, root touch up, henna, Clairol, Just For Men, Nice'n Easy, Schwarzkopf",
      'hairbrush, comb, paddle brush, hair pick',
      'hair ties, hair bands, hair elastics, scrunchies, bobbles, ponytail holders, headbands',
      'bobby pins, hair pins, hair grips, hair clips, barrettes, claw clips',
    ],
  },
];
