import type { Department } from '../../domain/department';

/** Skin care, makeup, nail care and fragrance. */
export const COSMETICS: Department[] = [
  // Skin care
  {
    categories: ['pharmacy'],
    emoji: '🧴',
    entries: [
      'moisturizer, moisturiser, moisturizing cream, moisturising cream, face cream, facial cream, night cream, day cream, eye cream, skin cream, cold cream, neck cream, wrinkle cream, eye gel',
      'face wash, facial wash, cleanser, cleansing oil, cleansing balm, cleansing milk, cleansing foam, cleansing gel, micellar water',
      'toner, astringent, witch hazel, face mist, facial spray',
      'serum, retinol, hyaluronic acid, niacinamide, glycolic acid, azelaic acid, ceramides, squalane',
      'exfoliator, exfoliant, face scrub, facial scrub, scrub, facial peel, chemical peel',
      'sheet mask, clay mask, facial mask, mud mask, pore strips',
      'acne, acne cream, acne treatment, spot cream, spot treatment, pimple patches, acne patches, blackhead remover, benzoyl peroxide, salicylic acid, adapalene, Differin, PanOxyl, Clearasil, Proactiv, Clean and Clear',
      'face oil, facial oil, jojoba oil, rosehip oil, castor oil, almond oil, massage oil, glycerin',
      'essential oils, tea tree oil, lavender oil, eucalyptus oil, peppermint oil, aromatherapy',
      'self tanner, fake tan, tanning mousse',
      'jade roller, gua sha, derma roller, face brush',
      'skin care, skincare, skin, facial, anti-aging',
      "CeraVe, Cetaphil, Neutrogena, Olay, Eucerin, La Roche-Posay, Vanicream, Bioré, Pond's, Noxzema, Avène, Vichy, Bioderma, The Ordinary, No7, AmLactin, Clinique, Kiehl's",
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
      'eyeliner, eye liner, eye pencil, kohl, kajal',
      'eyeshadow, eye shadow, palette',
      'eyebrow pencil, brow pencil, brow gel, eyebrow, brow',
      'lipstick, lip gloss, lipgloss, lip liner, lip stain, lip tint, lip oil, lip color, lip',
      'eyelashes, lashes, lash glue, eyelash glue, eyelash curler',
      'makeup remover, makeup wipes, face wipes, facial wipes, cleansing wipes, blotting paper',
      'makeup brush, foundation brush, blush brush, powder brush, eyeshadow brush, makeup sponge, beauty blender, powder puff, compact mirror, makeup mirror, makeup bag',
      "Maybelline, L'Oréal, Revlon, CoverGirl, NYX, Rimmel, Max Factor, Almay, Wet n Wild, Milani, Physicians Formula, Estée Lauder, Lancôme",
    ],
  },
  // Nail care
  {
    categories: ['pharmacy'],
    emoji: '💅',
    entries: [
      'nail polish remover, nail varnish remover, polish remover',
      'gel polish, nail lacquer, base coat, top coat, nail hardener, nail strengthener, OPI, Essie, Sally Hansen',
      'nail clippers, toenail clippers, nail scissors, nail file, emery boards, nail buffer',
      'cuticle, cuticle oil, cuticle cream, cuticle remover, cuticle pusher, cuticle nippers',
      'press-on nails, fake nails, false nails, acrylic nails, gel nails, nail glue, nail tips, nail art, nail stickers',
      'manicure, manicure set, pedicure, pedicure kit',
    ],
  },
  // Fragrance
  {
    categories: ['pharmacy'],
    entries: [
      'perfume, cologne, fragrance, eau de toilette, eau de parfum, parfum, body mist',
    ],
  },
];
