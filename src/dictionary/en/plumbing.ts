import type { Department } from '../../domain/department';

/** Pipes, fittings, and bath and kitchen fixtures. */
export const PLUMBING: Department[] = [
  // Pipes and fittings
  {
    categories: ['hardware'],
    entries: [
      'plumbing',
      'pipe, piping, tubing, tube, conduit',
      'PVC, CPVC, PEX, ABS pipe, copper, brass, galvanized',
      'fittings, SharkBite, push fit, compression fitting',
      'elbow, pipe tee, PVC tee, sanitary tee, copper tee, reducing tee, tee fitting, wye',
      'coupling, coupler, union, reducer, nipple, barb, manifold',
      'adapter, adaptor, connector',
      'end cap, pipe cap, PVC cap, test cap, cap, plug, cleanout',
      'flange, escutcheon',
      'valve, ball valve, check valve, shut off valve, stopcock, angle stop, backflow preventer, vacuum breaker, regulator, water hammer arrestor',
      'hose, supply line, water line, gas line, hose clamp, jubilee clip',
      'gasket, O-rings, seal, crimp rings',
      "PVC cement, pipe dope, plumber's putty",
      'drain, P-trap, trap, tailpiece, strainer, stopper, grate, catch basin, hair catcher, overflow',
      'plunger, drain snake, snake, drain rods',
      'pump, sump pump, well pump, float switch, pressure tank, expansion tank, tank',
      'septic, septic treatment, Rid-X, sewer',
      'street elbow, pipe bend, closet bend, bulkhead, saddle valve, saddle tee, branch tee, barb tee, PEX tee, brass tee, drain tee, cross fitting, slip joint, quick connect, push-to-connect, Speedfit, John Guest, Fernco, Uponor, Viega, Charlotte Pipe, Nibco, BrassCraft, Sioux Chief, Watts valve, Zurn, Zoeller, Grundfos, NPT, schedule 40, DWV',
      'pipe strap, pipe hanger, pipe clip, pipe sleeve, pipe support, pipe insulation, clamp ring, cinch ring, flange ring, split flange, valve box, valve cover, valve key, valve seat, drain cover, drain pan, drain tube, drain kit, floor drain, channel drain, French drain, pop-up drain, waste pipe, soil pipe, standpipe, culvert, dry well, siphon, impeller, circulator, well cap, water meter, water main, leak, faucet cover, freeze protection',
    ],
  },
  // Faucets and water treatment
  {
    categories: ['hardware'],
    emoji: '🚰',
    entries: [
      'faucet, tap, mixer tap, spigot, hose bib, sillcock, spout, pot filler',
      'aerator, cartridge, faucet stem, diverter, trim kit',
      'sink, basin, kitchen sink, lavatory, pedestal, laundry tub, laundry sink',
      'garbage disposal, disposal, disposer, InSinkErator',
      'water heater, tankless, anode rod, heating element, element, Rheem',
      'water softener, softener salt, salt pellets, reverse osmosis, filtration, filtration system, water dispenser, water cooler',
      'Moen, Kohler, Delta, American Standard, Pfister, Grohe, Hansgrohe, Glacier Bay, Toto, Oatey, Fluidmaster, Korky, Danco, Elkay',
      'faucet handle, faucet kit, side spray, sprayer head, spray head, spray hose, air gap, sink grid, sink basket, sink mat, vessel sink, undermount, farmhouse sink, drinking fountain, bottle filler, sediment filter, carbon filter, refrigerator filter, fridge filter, filter cartridge, filter housing, whole house filter, RO membrane, Culligan, iSpring, EveryDrop, Rinnai, Navien, AO Smith, Kraus, Peerless, Symmons, Speakman, Brizo, Kingston Brass, Vigo',
      'salt for softener',
    ],
  },
  // Bathroom fixtures
  {
    categories: ['hardware'],
    entries: [
      '🚽 toilet, toilet seat, toilet bowl, toilet tank, cistern, bidet, urinal',
      '🚽 flapper, fill valve, flush valve, ballcock, wax ring, flush',
      '🚿 shower, shower head, shower arm, hand shower, shower system, shower kit',
      '🚿 shower door, shower pan, shower base, shower tray, shower enclosure, shower stall, shower wall, shower niche, shower rod, shower caddy',
      'shower curtain, shower liner, curtain rings',
      '🛁 bathtub, tub, tub surround, whirlpool tub, Jacuzzi',
      'vanity, vanity top, medicine cabinet, bathroom mirror, vanity mirror',
      'towel bar, towel rail, towel ring, towel rack, towel warmer, robe hook, toilet paper holder, paper towel holder, toilet roll holder, soap dispenser, soap dish',
      'bathroom, bath',
      'toilet lid, tank lid, tank lever, trip lever, flushometer, flush button, bidet seat, washlet, macerator, closet flange, toilet kit',
      'shower trim, shower column, shower panel, shower bar, slide bar, shower rail, shower drain, shower screen, shower seat, shower bench, shower basket, shower curb, rain shower, rainhead, handheld shower, tub spout, tub filler, bath panel, bath screen, DreamLine, vanity cabinet, vanity unit, vanity combo, linen cabinet, bathroom cabinet, towel holder, tissue holder, toothbrush holder, soap holder, hand dryer, dispenser',
    ],
  },
  {
    categories: ['hardware', 'pharmacy'],
    entries: ['grab bar, grab rail'],
  },
];
