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
      'lag bolts, carriage bolts, toggle bolts, eye bolts, U-bolts, nuts and bolts',
      'hex nuts, lock nuts, locknuts, wing nuts, cap nuts, T-nuts, coupling nuts, flange nuts, nylon nuts, acorn nuts, rivet nuts, slip nuts',
      'washers',
      'anchors, wall anchors, wall plugs, rawl plugs, Rawlplug',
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
    ],
  },
  // Locks
  {
    categories: ['hardware'],
    emoji: '🔑',
    entries: [
      'keys, key copy, copy key, cut key, key blank, key ring, key tags, rekey, rekey kit',
      '🔒 lock, padlock, deadbolt, lockset, smart lock, keypad, lock cylinder, hasp',
      'lock box, lockbox, key safe, safe',
      'Schlage, Kwikset, Yale, Master Lock, Baldwin',
    ],
  },
  // Door and cabinet hardware
  {
    categories: ['hardware'],
    entries: [
      'hinges',
      'doorknob, door knob, knobs',
      'handles, handleset, levers, pulls, drawer pulls, cabinet pulls, backplate',
      'latch, catch, strike plate, barrel bolt',
      'drawer slides, drawer runners, slides, track, rollers',
      'door stop, doorstop, door closer, closer, kick plate, door knocker, peephole, door viewer',
      '📫 mailbox, mail box, letterbox, mail slot, mailbox post, house numbers, address plaque, signs',
      'shelf brackets, shelf pins, shelf supports',
      'curtain rod, curtain pole, curtain rail, tension rod, closet rod, finials',
      'wall mount, mount, mounting kit',
    ],
  },
  // Tapes and adhesives
  {
    categories: ['hardware'],
    entries: [
      "painter's tape, masking tape, blue tape, FrogTape, Frog Tape",
      'electrical tape, insulating tape',
      "Teflon tape, PTFE tape, plumber's tape, thread tape",
      'double sided tape, mounting tape, foil tape, gaffer tape, Duck Tape, carpet tape, foam tape',
      'adhesive, construction adhesive, spray adhesive, Liquid Nails, No More Nails, contact cement, mastic',
      'epoxy, resin, hardener, J-B Weld, JB Weld, Araldite',
      'Gorilla Glue, Gorilla Tape, Gorilla, Titebond, Loctite, threadlocker, PVA, E6000',
      'caulking, caulk gun, caulking gun, silicone, sealant, DAP, Sikaflex, Flex Seal, backer rod',
      'Blu Tack, Goo Gone, Goof Off',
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
