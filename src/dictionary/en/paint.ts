import type { Department } from '../../domain/department';

/** Paint, finishes and decorating tools. */
export const PAINT: Department[] = [
  // Coatings
  {
    categories: ['hardware'],
    emoji: '🎨',
    entries: [
      'spray paint, emulsion, enamel, gloss, semi-gloss, eggshell, satin finish, chalk paint, limewash, paint sample, paint chips, paint swatches, colorant',
      'primer, undercoat, Kilz, Zinsser',
      'stain, wood stain, deck stain, wood dye',
      'varnish, polyurethane, Polycrylic, urethane, lacquer, shellac, wood finish, clear coat',
      "sealer, waterproofer, waterproofing, coating, wood preservative, creosote, Drylok, Thompson's WaterSeal",
      'linseed oil, tung oil, Danish oil, teak oil, decking oil, butcher block oil, paste wax, finishing wax, wood conditioner',
      'Behr, Valspar, Sherwin-Williams, Benjamin Moore, Glidden, Dulux, Farrow and Ball, Rust-Oleum, Krylon, Minwax, Varathane, Cabot stain, Ronseal, Cuprinol, Hammerite',
      'interior paint, exterior paint, latex paint, masonry paint, touch up paint, touch up pen, stain marker, gel stain, wood oil, deck oil, decking stain, hardwax oil, cedar oil, furniture oil, furniture wax, beeswax, wood wax, Briwax, Osmo, Watco, spar varnish, floor finish, matte finish, flat finish, gloss finish, whitewash, elastomeric, gelcoat, rust converter, galvanizing spray, undercoating, Plasti Dip, pigment, Floetrol, Penetrol, knotting, wood hardener, damp seal, PPG, Olympic stain, Sikkens, Sadolin, Sandtex, Ready Seal, Zar, General Finishes, Dutch Boy',
    ],
  },
  // Preparation
  {
    categories: ['hardware'],
    entries: [
      'paint thinner, thinner, mineral spirits, white spirit, turpentine, turps, denatured alcohol, methylated spirits, naphtha, xylene, solvent',
      'paint stripper, paint remover, Citristrip',
      'sugar soap, TSP cleaner, muriatic acid, deck cleaner, deck wash, concrete cleaner',
      'spackle, spackling, filler, wood filler, Polyfilla, putty, Bondo, wall patch, patching, glazing',
      'putty knife, taping knife, joint knife, mud pan',
    ],
  },
  // Application
  {
    categories: ['hardware'],
    emoji: '🖌️',
    entries: [
      'paint roller, roller cover, roller frame, roller sleeve, paint pad, chip brush, foam brush, sash brush, Purdy, Wooster',
      'paint tray, tray liner, roller tray, paint can, paint stirrer, stir sticks, paint mixer',
      'extension pole, pole',
      'paint sprayer, sprayer, spray gun, spray tip, Graco, Wagner',
      'drop cloth, dust sheet, plastic sheeting, sheeting, masking paper, masking film, rosin paper, tack cloth, rags, shop towels',
      'wallpaper, wallpaper paste, lining paper, contact paper, stencil',
      'angled brush, stain brush, trim brush, masonry brush, wallpaper brush, paint edger, paint shield, paint grid, paint kit, paint cup, paint pail, paint key, paint spout, roller nap, mini roller, texture roller, seam roller, airless, HVLP, airbrush, hopper gun, painting supplies, painting, decorating, dust barrier, ZipWall, Ram Board, floor protection, wall mural, wallcovering, peel and stick, border paper',
    ],
  },
];
