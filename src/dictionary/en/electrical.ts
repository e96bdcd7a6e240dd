import type { Department } from '../../domain/department';

/** Wiring, lighting, heating and cooling. */
export const ELECTRICAL: Department[] = [
  // Wiring
  {
    categories: ['hardware'],
    emoji: '🔌',
    entries: [
      'electrical',
      'wire, wiring, cable, Romex, THHN, coax, coaxial, speaker wire',
      'outlet, receptacle, GFCI, GFI, AFCI, plug socket',
      'switch, light switch, dimmer, rocker switch, toggle',
      'wall plate, switch plate, outlet cover, cover plate, faceplate',
      'junction box, electrical box, outlet box, gang box, switch box, work box, back box, ceiling box, meter box, weatherproof box',
      'breaker, circuit breaker, breaker box, fuse box, load center, consumer unit, subpanel, disconnect, bus bar',
      'fuses',
      'wire nuts, terminals, terminal block, lugs, splice, Wago, heat shrink',
      'EMT, raceway, trunking, cord cover, cable gland, fish tape, ground rod',
      'power strip, surge protector, power cord, cord reel, smart plug',
      'transformer, relay, contactor, capacitor, solenoid, ballast',
      'timer, sensor, motion sensor, photocell, controller',
      'doorbell, chime, video doorbell, Ring doorbell, intercom',
      'security camera, security system, CCTV',
      'solar, solar panel, EV charger',
      'Leviton, Lutron, Legrand, Southwire, Square D, Eaton, Siemens, Hubbell',
      'duplex, Decora, tamper resistant, USB outlet, dimmer switch, 3 way switch, pull chain, pull cord, push button, lamp cord, lamp socket, pigtail, whip, cord grip, strain relief, knockout, weatherhead, meter socket, meter base, ground bar, grounding, interlock, RCD, MCB, isolator, Homeline, enclosure, handy box, device box, ceiling rose, mud ring, extension ring, box cover, box extender, blank plate, blank cover, in-use cover, wire channel, wire mold, wire loom, cable tray, cable sleeve, cable management, cable cover, wire connectors, butt connectors, ring terminals, alligator clips, keystone jack, phone jack, wall jack, RJ45, Cat6, Cat5e, bell wire, twin and earth, AWG, voltage, LED driver, rectifier, resistor, diode, potentiometer, rheostat, power inlet, twist lock, charge controller, Carlon, Raco, Halex, Cantex, Gardner Bender, Intermatic, Bussmann, Caseta, Commercial Electric',
    ],
  },
  // Lighting
  {
    categories: ['hardware'],
    emoji: '💡',
    entries: [
      'bulbs, LED bulbs, LED, halogen, incandescent, fluorescent, fluorescent tube, CFL, GU10, A19, BR30',
      'lights, lighting, light fixture, fixture, luminaire',
      'ceiling light, flush mount, pendant light, chandelier, sconce, vanity light, track lighting',
      'recessed light, downlight, can light, recessed housing, recessed trim, troffer',
      'floodlight, spotlight, security light, porch light, path lights, lantern, lamp post, bollard',
      'string lights, fairy lights, Christmas lights, LED strip, rope light',
      'night light',
      'work light, shop light, headlamp, head torch',
      'lamp, lamp holder, lamp shade',
      'Philips Hue, Sylvania, Feit, Cree, Lithonia, Kichler, Hampton Bay',
      'light kit, light bar, light strip, light panel, strip light, tube light, LED tube, puck light, under cabinet light, wall light, wall pack, high bay, batten light, step light, stair light, bulkhead light, exit sign, emergency light, uplight, semi-flush, mini pendant, island light, downlighter, torchiere, lamp harp, glass shade, light shade, light cover, light globe, canopy kit, candelabra, Edison bulb, filament bulb, E26, E27, E12, B22, MR16, PAR38, T8, T12, metal halide, dimmable, lumens, dusk to dawn, EcoSmart, Satco, Osram, Westinghouse, Progress Lighting, Govee, Streamlight, glow sticks',
    ],
  },
  {
    categories: ['hardware', 'grocery'],
    emoji: '🔦',
    entries: ['flashlight, torch, Maglite'],
  },
  // Heating, cooling and ventilation
  {
    categories: ['hardware'],
    entries: [
      'air filter, HVAC filter, AC filter, HEPA filter, Filtrete, MERV, HVAC',
      'thermostat, Honeywell, Ecobee, Nest thermostat, hygrometer',
      'air conditioner, air conditioning, AC unit, mini split, heat pump, evaporative cooler, swamp cooler, condenser, coil, refrigerant, BTU',
      'heater, space heater, furnace, boiler, radiator, underfloor heating, heat cable',
      'thermocouple, igniter, ignitor, burner',
      'fan, ceiling fan, box fan, exhaust fan, extractor fan, downrod, ventilator, ventilation',
      'dehumidifier, air purifier, purifier, moisture absorber, DampRid',
      'duct, ducting, ductwork, damper, diffuser',
      'vent, dryer vent, vent cover, register, grille, louver, air deflector',
      'fireplace, wood stove, pellet stove, mantel, hearth, chimney, flue, stovepipe, gas logs',
      'wood pellets, pellets, coal, kerosene, paraffin, lamp oil, fuel',
      'pleated filter, humidifier filter, humidifier pad, evaporator pad, cooler pad, dryer duct, lint trap, vent hood, vent cap, roof vent, ridge vent, gable vent, turbine vent, foundation vent, vent brush, dryer brush, chimney brush, chimney cap, chimney liner, register boot, duct boot, takeoff, plenum, air handler, line set, condensate, evaporator, blower motor, fan blades, fan remote, fan control, air circulator, air curtain, air cleaner, AC cover, AC, PTAC, convector, radiant heat, floor heating, heating mat, heat tape, heat lamp, pilot light, flame sensor, radiator key, radiator cover, TRV, firebox, fire brick, fire glass, fireplace insert, fire screen, fireguard, andirons, log rack, log holder, ash bucket, stove rope, wick, Broan, NuTone, Lasko, Vornado, Hunter fan, Mr Heater, Aprilaire, Trane, Lennox, MrCool',
    ],
  },
];
