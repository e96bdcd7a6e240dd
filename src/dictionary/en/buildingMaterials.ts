import type { Department } from '../../domain/department';

/** Lumber, masonry, roofing, doors, windows and flooring. */
export const BUILDING_MATERIALS: Department[] = [
  // Lumber and sheet goods
  {
    categories: ['hardware'],
    entries: [
      'lumber, timber, wood, hardwood, softwood, pressure treated',
      '2x4, 2x6, 2x8, 2x10, 2x12, 2x2, 4x4, 6x6, 1x2, 1x4, 1x6, two by four',
      'boards, planks, battens, furring strips, lath',
      'plywood, MDF, OSB, particleboard, chipboard, hardboard, melamine, sheathing, subfloor',
      'beams, joists, rafters, trusses, columns, sleepers, railroad ties',
      'cedar, oak, pine, poplar, redwood, birch, balsa',
      'dowels, veneer, edge banding',
      'molding, moulding, trim, baseboard, skirting, casing, architrave, coving, cornice, quarter round, chair rail, corbel, plinth',
      'panels, paneling, panelling, beadboard, shiplap, wainscoting, tongue and groove, cladding',
      'plexiglass, Perspex, acrylic sheet, polycarbonate, Lexan, glass sheet, pane, fiberglass',
      'sheet metal, steel, stainless steel, aluminum, metal sheet, steel sheet, aluminum sheet, angle iron, flat bar, channel, strut, Unistrut',
    ],
  },
  // Walls and insulation
  {
    categories: ['hardware'],
    entries: [
      'drywall, Sheetrock, plasterboard, gypsum, wallboard, cement board, backer board, Durock',
      'joint compound, compound, drywall mud, drywall tape, corner bead, ceiling texture, wall texture, plaster of Paris, patching plaster, finishing plaster, stucco, render',
      'ceiling tiles, ceiling grid, ceiling medallion, ceiling',
      'insulation, batts, Rockwool, foam board, Owens Corning, vapor barrier, house wrap, radiant barrier, pipe wrap, lagging',
      'spray foam, expanding foam, Great Stuff',
      'weather stripping, weatherstripping, weatherstrip, weather strip, door sweep, draft stopper, draught excluder',
    ],
  },
  // Masonry
  {
    categories: ['hardware'],
    emoji: '🧱',
    entries: [
      'concrete, concrete mix, cement, Quikrete, Sakrete, Postcrete, self leveler, concrete form, Sonotube',
      'mortar, mortar mix, thinset, hydrated lime',
      'bricks, cinder blocks, concrete blocks, breeze blocks, blocks, retaining wall, masonry',
      'pavers, paving, slabs, stepping stones, flagstone, paver base',
      'sand, gravel, pea gravel, aggregate, stone, rocks, pebbles, marble chips, sandbags',
      'rebar, remesh',
      'asphalt, blacktop, tarmac, driveway, bitumen',
      'trowel, float, screed, tamper',
    ],
  },
  // Roofing and exterior
  {
    categories: ['hardware'],
    entries: [
      'roofing, roof, shingles, roofing felt, tar paper, underlayment, membrane, ridge cap, roof shakes',
      'flashing, drip edge, fascia, soffit',
      'gutters, guttering, gutter guard, downspout, downpipe, splash block',
      'siding, HardiePlank',
      'decking, deck, Trex, TimberTech',
      'railing, rail, handrail, banister, balusters, spindles, newel',
      'stairs, stair treads, treads, risers, stringer, nosing',
      'fence, fencing, pickets, gate, fence post, deck post, wood post, corner post, line post, T-post, post cap, post base, chain link, lattice',
      'chicken wire, hardware cloth, mesh, barbed wire',
    ],
  },
  // Doors and windows
  {
    categories: ['hardware'],
    entries: [
      '🚪 door, screen door, storm door, barn door, patio door, bifold, prehung, door frame, jamb, threshold, sill',
      '🚪 garage door, garage door opener, garage remote, gate opener, opener',
      'pet door, dog door, cat flap, access panel, attic ladder',
      'windows, skylight, casement, double hung, window sash, window well, window film, Andersen, Pella, Jeld-Wen, Velux, Masonite',
      'screen, window screen, spline, screening',
      'blinds, shades, shutters, valance, awning, slats',
    ],
  },
  // Flooring
  {
    categories: ['hardware'],
    entries: [
      'flooring, floor, floorboards, laminate, vinyl plank, vinyl, linoleum, lino, parquet, Pergo, Lifeproof, underlay',
      'tiles, mosaic, backsplash, splashback, bullnose, porcelain, ceramic, travertine, slate, marble, granite, quartz',
      'grout, tile spacers, Schluter, Mapei',
      'carpet, carpeting, carpet pad, tack strip, transition strip, T-molding',
      'doormat, door mat, floor mat, welcome mat, rubber mat, matting',
    ],
  },
  // Cabinets and storage
  {
    categories: ['hardware'],
    entries: [
      'cabinets, base cabinet, cupboard, countertop, counter top, worktop, butcher block, Formica, toe kick',
      'shelves, shelving, shelving unit, floating shelf, ClosetMaid, closet system, closet organizer, shelf liner',
      'pegboard, slatwall, rack, storage rack, garage',
      'storage bins, storage box, storage tote, bins, crate, Rubbermaid, Sterilite, HDX',
      'trash can, garbage can, dustbin, wheelie bin, recycling bin, wastebasket',
      'moving boxes, moving blanket, stretch wrap, shrink wrap, contractor bags, rubble sacks',
      'squeegee, push broom, clothesline, washing line',
    ],
  },
];
