import type { Department } from '../../domain/department';

/** Hand tools, measuring tools, tool storage and safety gear. */
export const HAND_TOOLS: Department[] = [
  // Wrenches, drivers and pliers
  {
    categories: ['hardware'],
    emoji: '🔧',
    entries: [
      'tools, hand tools, tool set, tool kit, multi-tool',
      'wrench, spanner, adjustable wrench, pipe wrench, torque wrench, basin wrench',
      'Allen key, Allen wrench, hex key, Torx',
      'socket set, sockets, ratchet, breaker bar, extension bar, universal joint, crowfoot',
      'Phillips screwdriver, flathead, Phillips, nut driver, driver',
      'pliers, needle nose, Channellock, Vise-Grip, mole grips, pincers, nippers',
      'wire cutters, bolt cutters, side cutters, cutter, snips, tin snips',
      'wire stripper, stripper, crimper, crimping tool',
      'clamps, C-clamp, bar clamp, vise, vice',
      'puller, extractor, pickup tool',
      'tap and die, threader, reamer, deburring tool, flaring tool, bender',
      'socket adapter, socket rail, impact sockets, deep sockets, hex driver, nut setter, tommy bar, T-handle, pick set, hook set, O-ring pick, seal puller, nut splitter, screw extractor, die set, tap set, thread chaser, Helicoil, lineman, dikes, nibbler, seamer, swaging tool, pipe cutter, tubing cutter, glass cutter, tile cutter, cable cutter, punch down tool, inspection mirror, magnetic tray, bench dog, hold down, clamp pads, Quick-Grip, Bessey, Jorgensen, Crescent wrench, Snap-on, Bahco, Stabila, Starrett, Mitutoyo, Fluke, Olfa, Marshalltown, Bondhus, Draper, Silverline, WEN, Vevor, Hyper Tough',
    ],
  },
  // Striking and cutting
  {
    categories: ['hardware'],
    emoji: '🔨',
    entries: [
      'claw hammer, sledgehammer, mallet',
      '🪓 axe, ax, hatchet, maul, splitting wedge, mattock, pickaxe, machete',
      "crowbar, pry bar, wrecking bar, cat's paw, nail puller, digging bar",
      'chisel, gouge',
      'punch, center punch, nail set, awl, bradawl, scriber',
      'saw, handsaw, hacksaw, coping saw, miter box',
      'utility knife, box cutter, Stanley knife, X-Acto, craft knife, pocket knife, knife',
      'blades, utility blades',
      'hand plane, block plane, plane, spokeshave, drawknife',
      'rasp, file, file set',
      'scraper',
      'sharpener, sharpening stone, whetstone',
      'staple gun, staples, stapler, tacker',
      'rivet gun, riveter',
      'anvil',
      'wire brush, wire wheel',
      'ball peen, dead blow, sledge, adze, froe, cant hook, bolster chisel, wrecking tool, pull saw, tenon saw, bow saw, fret saw, snap-off knife, putty blade, scalpel, carving tools, burnisher, honing guide, strop, burr, rotary burr, tool handle, hammer tacker, grommet kit',
    ],
  },
  // Measuring
  {
    categories: ['hardware'],
    emoji: '📏',
    entries: [
      'level, spirit level, laser level, torpedo level',
      'speed square, framing square, combination square, carpenter square, rafter square, try square, T-square, bevel',
      'straight edge, yardstick, ruler, folding rule, protractor, angle finder',
      'calipers, micrometer, gauge, dial indicator',
      'chalk line, chalk reel, marking chalk, plumb bob, mason line, carpenter pencil, lumber crayon, marking flags',
      'stud finder, stud sensor',
      'laser, laser measure, measuring wheel',
      'meter, moisture meter, multimeter, voltmeter, tester, voltage tester',
      'infrared thermometer, thermal camera, inspection camera, borescope',
      'steel rule, feeler gauge, contour gauge, depth gauge, pressure gauge, marking gauge, string line, line level, transit level, grade rod, rangefinder, distance measurer, clamp meter, circuit finder, test leads, test probe, oscilloscope, tachometer, anemometer, manometer, leak detector, paint marker, paint pen, soapstone, dividers, trammel, measuring',
    ],
  },
  // Storage and access
  {
    categories: ['hardware'],
    emoji: '🧰',
    entries: [
      'toolbox, tool chest, tool bag, tool belt, tool pouch, holster, tool cabinet, parts organizer, Packout',
      'workbench, sawhorse, trestle, work table',
      'ladder, stepladder, step stool, scaffold, scaffolding, work platform',
      'hand truck, dolly, sack truck, cart, pallet jack, furniture sliders, lifting straps',
      'hoist, winch, pulley, come along, ramp',
      'magnets',
      'tarp, tarpaulin',
      'rope, paracord, twine, cord, bungee, bungee cords',
      'straps, ratchet straps, tie downs, cargo net',
      'bucket, pail',
      'funnel',
    ],
  },
  // Safety gear
  {
    categories: ['hardware'],
    emoji: '🦺',
    entries: [
      '🥽 safety glasses, goggles, safety goggles, face shield, eye protection',
      '🧤 work gloves, gardening gloves, garden gloves, welding gloves',
      'respirator, dust mask, respirator mask',
      'hard hat, welding helmet, welding mask',
      'ear defenders, ear protection, hearing protection',
      'knee pads, kneeling pad, kneeler',
      'safety vest, hi vis, hi vis vest, reflective vest, coveralls, Tyvek, shoe covers, tool apron',
      'safety harness, fall protection',
      'traffic cones, safety cones, caution tape, barricade',
      '🧯 fire extinguisher, extinguisher, fire blanket',
      'smoke detector, smoke alarm, fire alarm, carbon monoxide detector, carbon monoxide, CO detector, detector, alarm, Kidde, First Alert',
      'radon test, mold test, lead test, soil test, water test',
    ],
  },
  // Tool brands
  {
    categories: ['hardware'],
    emoji: '🛠️',
    entries: [
      'DeWalt, Makita, Milwaukee, Ryobi, Bosch, Ridgid, Craftsman, Kobalt, Black and Decker, Black Decker, Porter-Cable, Skil, Metabo, Festool, Hilti, Worx, Einhell, Paslode, Bostitch, Senco',
      'Stanley, Husky, Irwin, Klein Tools, Knipex, Wera, Wiha, Estwing, GearWrench, Tekton, Leatherman, Kreg, Diablo, Freud, Lenox, Werner, 3M',
    ],
  },
  // Instruments and site tools
  {
    categories: ['hardware'],
    entries: [
      'barometer',
      'humidistat',
      'theodolite',
      'seismometer',
      'thermal imager',
      'transducer',
      'altimeter',
      'clinometer',
      'pyrometer',
      'deburrer',
      'plaster hawk',
      'brick tongs',
      'pipe threader, threading machine',
      'tool tether',
      'nail magazine',
      'fluorescent starter',
      'sink waste',
      'key cover',
      'strap buckle',
      'lift table, spill kit, oil absorbent, eye nuts, load binder, glass lifter, darby, groover',
    ],
  },
  // Tool and building brands
  {
    categories: ['hardware'],
    entries: [
      'Neiko, Mechanix Wear, NoCry, Wells Lamont, Ironclad, Pyramex, Ergodyne, Radians, MSA Safety, Workpro, Horusdy, Sunex, Capri Tools, Lisle, Eklind, Swanson Tool, Empire Level, Zircon, Franklin Sensors, iGaging, Woodpeckers, Powertec, Rockler, Milescraft, Whiteside, Bora, Rikon, Grizzly Industrial, SawStop, Mirka, Norton Abrasives, Gator Finishing, Forney, Lincoln Electric, YesWelder, Weller, Hakko, Ingersoll Rand, Campbell Hausfeld, Greenlee, Ideal Industries, Surebonder, Goldblatt, QEP, Rubi, Hyde Tools, Little Giant, Louisville Ladder, ToughBuilt, Veto Pro Pac',
      'Cerrowire, Enbrighten, Kasa, Sunco, Maxxima, Torchstar, Lepro, Luxrite, Juno Lighting, Globe Electric, Minka-Aire, Casablanca Fan, Harbor Breeze, Project Source, ReliaBilt, Utilitech, Home Decorators Collection, Design House, Franklin Brass, Gatco, Ravinte, Homdiy, Cosmas, Probrico, Hickory Hardware, Emtek, Weiser, Frost King, M-D Building, Marazzi, Merola, Jeffrey Court, Bruce Hardwood, Roppe, Art3d, RoomMates, NuWallpaper, Ekena, Teks, Camco, Aqua Crest, Waterdrop, APEC Water, Aquasana, Keeney, Plumb Pak, Saniflo, Tushy, Bemis, Swiss Madison, Liftmaster, Chamberlain',
    ],
  },
];
