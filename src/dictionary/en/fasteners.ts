import type { Department } from '../../domain/department';

/** Fasteners, door and cabinet hardware, locks, tapes and adhesives. */
export const FASTENERS: Department[] = [
  // Fasteners
  {
    categories: ['hardware'],
    emoji: '🔩',
    entries: [
      'fasteners, fixings',
      'wood screws, deck screws, drywall screws, machine screws, self-tapping, Tapcon, Spax, GRK',
      'lag bolts, carriage bolts, toggle bolts, eye bolts, U-bolts',
      'hex nuts, lock nuts, wing nuts, cap nuts, T-nuts, coupling nuts, flange nuts, nylon nuts, acorn nuts, rivet nuts, slip nuts',
      'washers',
      'anchors, wall anchors, wall plugs, rawl plugs',
      'brads, tacks, thumbtacks, push pins, drawing pins, spikes',
      'rivets, grommets, eyelets',
      'threaded rod, rod, threaded inserts, inserts, studs',
      'pins, cotter pins, clevis, dowel pins, retaining ring, circlips',
      'springs, bearings, bushings, spacers, standoffs, shims',
      'hooks, cup hooks, S-hooks, screw eyes, hook and eye, carabiner, shackle, turnbuckle',
      '⛓️ chain, quick link, wire rope, ferrules',
      'brackets, angle bracket, corner brace, mending plate, joist hanger, hurricane ties, Strong-Tie, strapping',
      'zip ties, cable ties, twist ties, clips',
      'picture hangers, picture hooks, picture wire, hanging kit, hanger, French cleat, cleat',
      'Command strips, Command hooks, Velcro, hook and loop, suction cups',
      'casters, castors, wheels, felt pads, furniture pads, glides, bumpers, leveling feet',
      'steel nuts, zinc nuts, brass nuts, metric nuts, stainless nuts, square nuts, jam nuts, castle nuts, cage nuts, barrel nuts, insert nuts, speed nuts, push nuts, flare nuts, compression nuts, lug nuts, axle nuts, channel nuts, spring nuts, stop nuts, nyloc, rivnuts, M4 nuts, M5 nuts, M6 nuts, M8 nuts, M10 nuts',
      'setscrews, thumbscrews, grub screws, hex head, pan head, socket head, countersunk, all thread, mollies, Toggler, EZ Anchor, Red Head, Deckmate, FastenMaster, Grip-Rite, Everbilt, Hillman, National Hardware, screw caps, screw covers',
      'panel pins, clout nails, split ring, snap ring, D-ring, pull ring, hog rings, E-clips, R-clips, lynch pin, hitch pin, key stock, shaft collar, shaft, swivel, pad eye, snap hook, hook rail, gas strut, gas spring, lid support, ball bearing, pillow block, lazy Susan',
      'L bracket, angle brace, flat brace, gate brace, gusset, tie plate, nail plate, base plate, mounting plate, steel plate, corner guard, edge guard, wall guard, wall protector, floor protectors, chair glides, furniture legs, table legs, hairpin legs, rubber feet, mirror clips, sawtooth hangers, Monkey Hooks, OOK, cable clips, cable staples, wire ties, rebar ties, wall ties, tie wraps, screw assortment',
    ],
  },
  // Locks
  {
    categories: ['hardware'],
    emoji: '🔑',
    entries: [
      'keys, key copy, copy key, cut key, key blank, key ring, key tags, rekey, rekey kit',
      '🔒 lock, padlock, deadbolt, lockset, smart lock, keypad, lock cylinder, hasp',
      'lock box, key safe, safe',
      'Schlage, Kwikset, Yale, Master Lock, Baldwin',
      'door lock, mortise, cam lock, combination lock, sash lock, window lock, door chain, door guard, security bar, keyless entry, dummy knob, door bolt, night latch, Defiant, Abus, Brinks, SentrySafe, duplicate key, key cutting, keys cut, keys made, locksmith',
    ],
  },
  // Door and cabinet hardware
  {
    categories: ['hardware'],
    entries: [
      'hinges',
      'doorknob, knobs',
      'handles, handleset, levers, pulls, drawer pulls, cabinet pulls, backplate',
      'latch, catch, strike plate, barrel bolt',
      'drawer slides, drawer runners, slides, track, rollers',
      'door stop, door closer, closer, kick plate, door knocker, peephole, door viewer',
      '📫 mailbox, letterbox, mail slot, mailbox post, house numbers, address plaque, signs',
      'shelf brackets, shelf pins, shelf supports',
      'curtain rod, curtain pole, curtain rail, tension rod, closet rod, finials',
      'wall mount, mount, mounting kit',
      'door handle, door pull, bar pull, cup pull, ring pull, door plate, push plate, door bottom, door seal, door bumper, door holder, door wedge, door track, door guide, door kit, panic bar, exit device, pivot, window crank, window operator, sash balance, sash cord, casement stay, cabin hook, rosette, Amerock, Blum, Liberty Hardware, Prime-Line, Richelieu, Häfele, house letters, address numbers, reflectors',
    ],
  },
  // Tapes and adhesives
  {
    categories: ['hardware'],
    entries: [
      "painter's tape, masking tape, blue tape, FrogTape",
      'electrical tape, insulating tape',
      "Teflon tape, PTFE tape, plumber's tape, thread tape",
      'double sided tape, mounting tape, foil tape, gaffer tape, Duck Tape, carpet tape, foam tape',
      'adhesive, construction adhesive, spray adhesive, Liquid Nails, No More Nails, contact cement, mastic',
      'epoxy, resin, hardener, J-B Weld, Araldite',
      'Gorilla Glue, Gorilla Tape, Gorilla, Titebond, Loctite, threadlocker, PVA, E6000',
      'caulking, caulk gun, caulking gun, silicone, sealant, DAP, Sikaflex, Flex Seal, backer rod',
      'Blu Tack, Goo Gone, Goof Off',
      'tape roll, seam tape, joint tape, mesh tape, flashing tape, butyl tape, anti-slip tape, grip tape, reflective tape, flagging tape, magnetic tape, silicone tape, repair tape, weatherproof tape, Flex Tape, T-Rex tape, VHB',
      "carpenter's glue, PVC glue, tile glue, CA glue, cyanoacrylate, rubber cement, Barge, Shoe Goo, Sugru, Gorilla Grip, Permatex, RTV, gasket maker, Lexel, Dynaflex, Alex Plus, Sika, Evo-Stik, UniBond, Gripfill, CT1, Weldwood, adhesive remover, caulk remover, caulk strip, firestop",
    ],
  },
  // Lubricants
  {
    categories: ['hardware'],
    emoji: '🛢️',
    entries: [
      'lubricant, spray lube, chain lube, dry lube, silicone spray, graphite, graphite powder',
      '3 in 1 oil, penetrating oil, machine oil, cutting oil, compressor oil, hydraulic oil, PB Blaster',
      'grease, grease gun, anti-seize',
      'degreaser, Simple Green, Krud Kutter, Zep',
      'rust remover, rust',
    ],
  },
];
