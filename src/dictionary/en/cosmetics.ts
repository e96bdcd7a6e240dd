import type { Department } from '../../domain/department';

/** Skin care, makeup, nail care and fragrance. */
export const COSMETICS: Department[] = [
  // Skin care
  {
    categories: ['pharmacy'],
    emoji: '🧴',
    entries: [
      'moisturizer, moisturiser, moisturizing cream, moisturising cream, face cream, facial cream, night cream, day cream, eye cream, skin cream, cold cream, neck cream, wrinkle cream, eye gel',
      'toner, astringent, witch hazel, face mist, facial spray',
      'serum, retinol, hyaluronic acid, niacinamide, glycolic acid, azelaic acid, ceramides, squalane',
      'exfoliator, exfoliant, face scrub, facial scrub, scrub, facial peel, chemical peel',
      'sheet mask, clay mask, facial mask, mud mask, pore strips',
      'acne, acne cream, acne treatment, spot cream, spot treatment, pimple patches, acne patches, blackhead remover, benzoyl peroxide, salicylic acid, adapalene, Differin, PanOxyl, Clearasil, Proactiv, Clean and Clear',
      'face oil, facial oil, jojoba oil, rosehip oil, castor oil, almond oil, massage oil, glycerin',
      'essential oils, tea tree oil, lavender oil, eucalyptus oil, peppermint oil, aromatherapy',
      'self tanner, fake tan, tanning mousse',
      'jade roller, gua sha, derma roller, face brush',
      'skin care, skin, facial, anti-aging',
      "CeraVe, Cetaphil, Neutrogena, Olay, Eucerin, La Roche-Posay, Vanicream, Bioré, Noxzema, Avène, Vichy, Bioderma, The Ordinary, No7, AmLactin, Clinique, Kiehl's",
      'hydrating cream, firming cream, anti-aging cream, retinol cream, collagen cream, brightening cream, whitening cream, gel cream, water cream, snail mucin, ampoule, facial essence, face gel, face lotion, face balm, face pack, face peel, face roller, face steamer, face pads, peel pads, acne pads, toner pads, acne wash, acne gel, spot gel, blemish, pimple, pore, wrinkle, dark spot, under eye patches, eye balm, eye roller, lip mask, lip scrub, lip treatment, sleeping mask, hydrating mask, charcoal mask, peel-off mask, hand mask, gel mask, bentonite, retinoid, bakuchiol, lactic acid, kojic acid, AHA, BHA, thermal water, marula oil, emu oil, carrier oil, frankincense, patchouli, ylang ylang, bergamot oil, self tan, spray tan, tanning mitt, tanning drops',
      "COSRX, Paula's Choice, Drunk Elephant, Laneige, Tatcha, SkinCeuticals, Dermalogica, Murad, Elemis, Clarins, Shiseido, Weleda, Embryolisse, Mario Badescu, Thayers, Stridex, Mighty Patch, RoC, Inkey List, Hada Labo, Innisfree, St Tropez, Bondi Sands, Body Shop, Bath and Body Works",
    ],
  },
  // Makeup
  {
    categories: ['pharmacy'],
    emoji: '💄',
    entries: [
      'cosmetics, beauty',
      'foundation, BB cream, CC cream, skin tint',
      'concealer, color corrector',
      'face primer, makeup primer, eye primer',
      'face powder, setting powder, pressed powder, loose powder, compact powder, setting spray',
      'blush, blusher, bronzer, contour, rouge',
      'mascara',
      'eyeliner, eye pencil, kohl, kajal',
      'eyeshadow, palette',
      'eyebrow pencil, brow pencil, brow gel, eyebrow, brow',
      'lipstick, lip gloss, lip liner, lip stain, lip tint, lip oil, lip color, lip',
      'eyelashes, lashes, lash glue, eyelash glue, eyelash curler',
      'makeup brush, foundation brush, blush brush, powder brush, eyeshadow brush, makeup sponge, beauty blender, powder puff, compact mirror, makeup mirror, makeup bag',
      "Maybelline, L'Oréal, Revlon, CoverGirl, NYX, Rimmel, Max Factor, Almay, Wet n Wild, Milani, Physicians Formula, Estée Lauder, Lancôme",
      'powder foundation, mineral powder, translucent powder, finishing powder, bronzing powder, brow powder, illuminator, luminizer, highlighter makeup, face highlighter, contour stick, concealer stick, cheek tint, cheek stain, lip pencil, lip crayon, lip plumper, lip colour, lip cream, lip brush, brow pen, brow wax, brow brush, brow tint, eyeliner pen, eyeliner pencil, liquid liner, gel liner, eye makeup, lash serum, lash lift, lash adhesive, falsies, spoolie, kabuki, concealer brush, contour brush, blending brush, cosmetic sponges, cosmetic wedges, cosmetic bag, toiletry bag, body glitter, face paint, pore primer',
      'Fenty, NARS, Urban Decay, Too Faced, Tarte, bareMinerals, Charlotte Tilbury, Glossier, Rare Beauty, Morphe, ColourPop, Smashbox, Laura Mercier, Bobbi Brown, Bourjois, Catrice, Barry M, Ardell, Eylure, Real Techniques, EcoTools, Sephora, Ulta',
      'brow lamination, microblading, makeup fixer, putty primer, brush cleaner, travel bottles, freckle pen, body shimmer, stage makeup, body wrap',
    ],
  },
  // Nail care
  {
    categories: ['pharmacy'],
    emoji: '💅',
    entries: [
      'gel polish, nail lacquer, base coat, top coat, nail hardener, nail strengthener, OPI, Essie, Sally Hansen',
      'cuticle, cuticle oil, cuticle cream, cuticle remover, cuticle pusher, cuticle nippers',
      'press-on nails, fake nails, false nails, acrylic nails, gel nails, nail glue, nail tips, nail art, nail stickers',
      'manicure, manicure set, pedicure, pedicure kit',
      'nail color, nail colour, nail enamel, nail gel, nail oil, nail treatment, nail care, nail wraps, nail strips, nail lamp, nail drill, nail cutter, nail powder, dip powder, acrylic powder, builder gel, polygel, cuticle sticks, orange sticks, Cutex, Orly, Gelish, Olive and June, Dashing Diva',
      'nail forms, nail foil, nail stamper, nail primer, nail thinner, nail dust collector, nail bits, nail whitener, nail repair, monomer, chrome powder, dotting tool, practice hand, soak off clips, paraffin refills',
    ],
  },
  // Fragrance
  {
    categories: ['pharmacy'],
    entries: [
      'perfume, cologne, fragrance, eau de toilette, eau de parfum, parfum, body mist',
      'perfume oil, perfume spray, fragrance mist, cologne spray, toilette spray, parfum spray, rollerball perfume, attar, atomizer, EDT, EDP',
    ],
  },
  // Beauty brands
  {
    categories: ['pharmacy'],
    entries: [
      "e.l.f. Cosmetics, Anastasia Beverly Hills, Benefit Cosmetics, Huda Beauty, Stila, Laura Geller, Jane Iredale, Dermablend, Pixi, LA Girl, Makeup Revolution, Juvia's Place, Kosas, Ilia, Grande Cosmetics, Peripera, Etude, Missha, Rom&nd, Mehron, Ben Nye, Coty, Lilly Lashes, Revitalash, Sigma Beauty, Morovan, Modelones, Beetles Gel, Makartt, Kiara Sky, CND, Zoya, China Glaze, Seche Vite, Nailtiques, Mia Secret",
      "Sol de Janeiro, Peter Thomas Roth, StriVectin, Sunday Riley, Glow Recipe, Farmacy, Youth to the People, Caudalie, L'Occitane, Obagi, PCA Skin, Dr Jart, Beauty of Joseon, Anua, Some By Mi, Medicube, Mediheal, TonyMoly, TruSkin, Naturium, Good Molecules, Byoma, Acure, Andalou, Derma E, Alba Botanica, Pacifica, Dickinson's, Hempz, Sky Organics, Cliganic, Aura Cacia, doTERRA, Young Living, Jack Black, Bulldog Skincare, Every Man Jack, Duke Cannon, Method Men, Native Deodorant, Foreo, NuFace",
      "Kenra, Joico, Amika, Briogeo, Ouai, Bumble and Bumble, Oribe, Davines, Nioxin, TIGI, Sexy Hair, Color Wow, K18, It's a 10, DevaCurl, Ouidad, Aunt Jackie's, Camille Rose, As I Am, Creme of Nature, Dark and Lovely, African Pride, Design Essentials, Marc Anthony, Maui Moisture, Hask, Kristin Ess, BioSilk, Fanola, Pravana, Overtone, Hot Tools, GHD, T3, Denman, Kitsch, Andis, Oster Clippers, Layrite, Reuzel, Uppercut, Viking Revolution, Merkur",
    ],
  },
  // Basics that supermarkets also stock
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🧴',
    entries: [
      'face wash, facial wash, cleanser, cleansing oil, cleansing balm, cleansing milk, cleansing foam, cleansing gel, micellar water',
      'makeup remover, makeup wipes, face wipes, facial wipes, cleansing wipes, blotting paper',
      '💅 nail polish remover, nail varnish remover, polish remover',
      '💅 nail clippers, toenail clippers, nail scissors, nail file, emery boards, nail buffer',
    ],
  },
];
