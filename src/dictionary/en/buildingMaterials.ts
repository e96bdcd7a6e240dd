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
      'plywood sheet, MDF sheet, drywall sheet, plastic sheet, PVC sheet, foam sheet, rubber sheet, copper sheet, brass sheet, polycarbonate sheet, plexiglass sheet, laminate sheet, veneer sheet, roofing sheet, corrugated sheet, insulation sheet, mosaic sheet, vinyl sheet, corrugated, expanded metal, diamond plate, tread plate, round bar, square tube, steel bar, aluminum angle, steel angle, metal',
      'fir, spruce, whitewood, mahogany, teak, maple board, walnut board, basswood, lauan, Masonite board, LVL, glulam, I-joist, CLS, purlins, lintel, header board, framing, blocking, kiln dried, tanalised, millwork, wood slab, wood round, wood block, shoe molding, scotia, dado rail, picture rail, beading, lattice strip, FRP, Azek, PVC board, acoustic panels',
    ],
  },
  // Walls and insulation
  {
    categories: ['hardware'],
    entries: [
      'drywall, Sheetrock, plasterboard, gypsum, wallboard, cement board, backer board, Durock',
      'plaster',
      'joint compound, compound, drywall mud, drywall tape, corner bead, ceiling texture, wall texture, plaster of Paris, patching plaster, finishing plaster, stucco, render',
      'ceiling tiles, ceiling grid, ceiling medallion, ceiling',
      'insulation, batts, Rockwool, foam board, Owens Corning, vapor barrier, house wrap, radiant barrier, pipe wrap, lagging',
      'spray foam, expanding foam, Great Stuff',
      'weather stripping, weatherstrip, door sweep, draft stopper, draught excluder',
      'insulation roll, loft roll, loft insulation, mineral wool, cellulose, polystyrene, polyiso, XPS, Foamular, Celotex, Kingspan, Reflectix, Knauf, USG, Gyproc, HardieBacker, Wonderboard, GoBoard, Kerdi, Ditra, RedGard, soundproofing, rafter vent, baffle, sill seal, damp proof, DPC, drywall patch, drywall hawk, drywall lift, skim coat, scrim, bonding agent, metal stud, wall stud, resilient channel, cross tee, main tee, wall angle',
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
      'concrete patch, cement mix, sand mix, topping mix, grout mix, stucco mix, play sand, polymeric sand, sharp sand, screed mix, resurfacer, crack filler, cold patch, pothole, parging, pointing, tuckpointing, wall block, wall cap, glass block, deck block, pier block, footing, coping, curb, kerb, cobblestones, setts, boulders, river rock, lava rock, limestone, sandstone, bluestone, ledger stone, decomposed granite, stone dust, chippings, geotextile, wire mesh, gabion, expansion joint',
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
      'roll roofing, roofing roll, roof tiles, roof patch, roof boot, pipe boot, ice and water shield, EPDM, starter strip, snow guard, GAF, gutter cover, gutter screen, gutter scoop, leaf guard, downspout extension, rain chain, J-channel, weatherboard, clapboard, LP SmartSide, trim coil',
      'deck board, deck tiles, rail kit, railing kit, post sleeve, post skirt, post anchor, post spike, mail post, sign post, metal post, steel post, vinyl post, porch post, gate post, end post, U-post, post driver, top rail, tension band, tension bar, gravel board, feather edge, palings, stair nose, staircase, stairway, fence roll, wire roll, welded wire, poultry netting, electric fence, privacy screen, Fiberon, Veranda',
      'balustrade, cupola, pediment, portico, sash weight, roof hatch, roof walkway, parapet, scupper, egress window, transom, sidelight, muntin, mullion, astragal',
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
      'doormat, floor mat, welcome mat, rubber mat, matting',
      'LVP, LVT, VCT, engineered wood, bamboo flooring, cork roll, underlayment roll, vinyl roll, carpet roll, turf roll, sod roll, carpet tiles, carpet runner, stair runner, gripper, knee kicker, seam binder, carpet bar, threshold bar, wall base, cove base, tapping block, pull bar, subway tile, tile trim, pencil liner, listello, terrazzo, terracotta, quarry tile, grout pen, grout sponge, grout brush, grout bag, leveling system, Daltile, Mohawk, Shaw, TrafficMaster, Armstrong, Laticrete, anti-fatigue mat, garage mat, entrance mat, boot tray, boot scraper',
    ],
  },
  // Cabinets and storage
  {
    categories: ['hardware'],
    entries: [
      'cabinets, base cabinet, cupboard, countertop, worktop, butcher block, Formica, toe kick',
      'shelves, shelving, shelving unit, floating shelf, ClosetMaid, closet system, closet organizer, shelf liner',
      'pegboard, slatwall, rack, storage rack, garage',
      'storage bins, storage box, storage tote, bins, crate, Rubbermaid, Sterilite, HDX',
      'trash can, garbage can, dustbin, wheelie bin, recycling bin, wastebasket',
      'moving boxes, moving blanket, stretch wrap, shrink wrap, contractor bags, rubble sacks',
      'squeegee, push broom, clothesline, washing line',
      'kitchen cabinet, wall cabinet, sink base, cabinet door, drawer front, drawer box, filler strip, end panel, pull-out, wire basket, wire shelf, shelf track, shelf standard, uprights, closet, closet kit, racking, garage storage, overhead storage, wall organizer, bike hook, bike rack, tool rack, tool holder, tool organizer, tool case, job box, truck box, lockers, Gladiator, Elfa, Rev-A-Shelf, Suncast, Keter, Toter, barrel, pallet, dumpster bag, Bagster, Corian, Silestone, Wilsonart',
    ],
  },
];
