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
    ],
  },
  // Bathroom fixtures
  {
    categories: ['hardware'],
    entries: [
      '🚽 toilet, toilet seat, toilet bowl, toilet tank, cistern, bidet, urinal',
      '🚽 flapper, fill valve, flush valve, ballcock, wax ring, flush',
      '🚿 shower, shower head, showerhead, shower arm, hand shower, shower system, shower kit',
      '🚿 shower door, shower pan, shower base, shower tray, shower enclosure, shower stall, shower wall, shower niche, shower rod, shower caddy',
      'shower curtain, shower liner, curtain rings',
      '🛁 bathtub, bath tub, tub, tub surround, whirlpool tub, Jacuzzi',
      'vanity, vanity top, medicine cabinet, bathroom mirror, vanity mirror',
      'towel bar, towel rail, towel ring, towel rack, towel warmer, robe hook, toilet paper holder, paper towel holder, toilet roll holder, soap dispenser, soap dish',
      'bathroom, bath',
    ],
  },
  {
    categories: ['hardware', 'pharmacy'],
    entries: ['grab bar, grab rail'],
  },
];
