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
      'jigsaw, bandsaw, reciprocating saw, Sawzall',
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
      'drill driver, drill kit, driver kit, saw kit, saw stand, saw guide, track saw, die grinder, air hammer, air tool, needle scaler, sandblaster, blast media, shaper, mortiser, CNC, milling machine, end mill, shop press, hydraulic, hydraulic cylinder, actuator, gearbox, sprocket, air tank, air fittings, dust extractor, dust bag, air mover, power trowel, concrete vibrator, powder actuated, SDS, M12, M18, FlexVolt, 18V, 20V',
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
      'sanding discs, sanding belt, sanding block, sanding sponge, sanding pads, sanding sheets, emery cloth, abrasive, sanding',
      'steel wool, wire wool, buffing pad, polishing pad, polishing compound',
      'jig, pocket hole jig, router template, push stick',
      'drill battery, tool battery, battery pack, battery charger, 18V battery, 20V battery, 40V battery',
      'carbon brushes',
      'attachment, replacement parts, parts, repair kit, rebuild kit, installation kit, conversion kit, assembly',
      'step drill, twist drill, brad point, core bit, plug cutter, drill guide, drill stop, drill set, dado, rip fence, featherboard, miter gauge, blade set, blade guard, backing pad, sanding drum, sanding roll, sandpaper roll, sandpaper sheets, sanding screen, abrasive pads, scuff pads, flap wheel, cup wheel, cup brush, buffing wheel, polishing bonnet, grinding stone, carbide, nail coil, collated nails, contact tips, welding cart, argon, acetylene, solder paste, soldering paste, flux paste, flux brush, acid brush, solder wick, desoldering',
    ],
  },
  // Welding and soldering
  {
    categories: ['hardware'],
    entries: [
      'welder, welding, welding rod, welding wire, electrodes, plasma cutter, MIG, TIG',
      'soldering iron, soldering, solder, flux, brazing',
      'blowtorch, propane torch, Bernzomatic, butane, MAPP gas',
    ],
  },
];
