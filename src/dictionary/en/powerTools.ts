import type { Department } from '../../domain/department';

/** Power tools, welding equipment and their accessories. */
export const POWER_TOOLS: Department[] = [
  // Machines
  {
    categories: ['hardware'],
    emoji: '🛠️',
    entries: [
      'power tools, cordless, brushless, combo kit',
      'drill, hammer drill, drill press, rotary hammer, impact driver, impact wrench, screw gun',
      'circular saw, miter saw, mitre saw, table saw, chop saw, tile saw, scroll saw',
      'jigsaw, bandsaw, band saw, reciprocating saw, Sawzall',
      'sander, orbital sander, belt sander, polisher, buffer',
      'grinder, angle grinder, bench grinder',
      'router, plunge router, router table',
      'planer, jointer, biscuit joiner, lathe',
      'rotary tool, Dremel, oscillating tool, engraver',
      'nailer, nail gun, brad nailer, pinner',
      'compressor, air compressor, air hose, blow gun, pneumatic, inflator',
      'heat gun, glue gun, hot glue, hot glue sticks',
      'jackhammer, compactor, cement mixer, concrete mixer, mixing paddle',
      'shop vac, wet dry vac, vac, dust collector',
      'generator, inverter, power station, transfer switch',
      'motor, engine',
    ],
  },
  // Accessories
  {
    categories: ['hardware'],
    entries: [
      'bits, bit set, bit holder, driver bits, router bits, spade bit, Forstner, countersink, masonry bit, auger',
      'hole saw, arbor, mandrel, collet, chuck key, drill chuck',
      'saw blade, jigsaw blades, diamond blade',
      'grinding wheel, cutting wheel, cut-off wheel, flap disc, disc, cutting disc',
      'sanding discs, sanding belt, sanding block, sanding sponge, sanding pads, sanding sheets, sand paper, emery cloth, abrasive, sanding',
      'steel wool, wire wool, buffing pad, polishing pad, polishing compound',
      'jig, pocket hole jig, router template, push stick',
      'drill battery, tool battery, battery pack, battery charger, 18V battery, 20V battery, 40V battery',
      'carbon brushes',
      'attachment, replacement parts, parts, repair kit, rebuild kit, installation kit, conversion kit, assembly',
    ],
  },
  // Welding and soldering
  {
    categories: ['hardware'],
    entries: [
      'welder, welding, welding rod, welding wire, electrodes, plasma cutter, MIG, TIG',
      'soldering iron, soldering, solder, flux, brazing',
      'blowtorch, blow torch, propane torch, Bernzomatic, butane, MAPP gas',
    ],
  },
];
