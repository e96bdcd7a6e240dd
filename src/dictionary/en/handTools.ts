import type { Department } from '../../domain/department';

/** Hand tools, measuring tools, tool storage and safety gear. */
export const HAND_TOOLS: Department[] = [
  // Wrenches, drivers and pliers
  {
    categories: ['hardware'],
    emoji: '🔧',
    entries: [
      'tools, hand tools, tool set, tool kit, toolkit, multi-tool, multitool',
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
    ],
  },
  // Striking and cutting
  {
    categories: ['hardware'],
    emoji: '🔨',
    entries: [
      'claw hammer, sledgehammer, sledge hammer, mallet',
      '🪓 axe, ax, hatchet, maul, splitting wedge, mattock, pickaxe, pick axe, machete',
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
    ],
  },
  // Measuring
  {
    categories: ['hardware'],
    emoji: '📏',
    entries: [
      'level, spirit level, laser level, torpedo level',
      'speed square, framing square, combination square, carpenter square, rafter square, try square, T-square, bevel',
      'straight edge, straightedge, yardstick, ruler, folding rule, protractor, angle finder',
      'calipers, micrometer, gauge, dial indicator',
      'chalk line, chalk reel, marking chalk, plumb bob, mason line, carpenter pencil, lumber crayon, marking flags',
      'stud finder, stud sensor',
      'laser, laser measure, measuring wheel',
      'meter, moisture meter, multimeter, voltmeter, tester, voltage tester',
      'infrared thermometer, thermal camera, inspection camera, borescope',
    ],
  },
  // Storage and access
  {
    categories: ['hardware'],
    emoji: '🧰',
    entries: [
      'toolbox, tool box, tool chest, tool bag, tool belt, tool pouch, holster, tool cabinet, parts organizer, Packout',
      'workbench, work bench, sawhorse, saw horse, trestle, work table',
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
];
