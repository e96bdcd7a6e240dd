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
      'wall plate, wallplate, switch plate, outlet cover, cover plate, faceplate',
      'junction box, electrical box, outlet box, gang box, switch box, work box, back box, ceiling box, meter box, weatherproof box',
      'breaker, circuit breaker, breaker box, fuse box, load center, consumer unit, subpanel, disconnect, bus bar',
      'fuses',
      'wire nuts, terminals, terminal block, lugs, splice, Wago, heat shrink',
      'EMT, raceway, trunking, cord cover, cable gland, fish tape, ground rod',
      'power strip, surge protector, power cord, cord reel, smart plug',
      'transformer, relay, contactor, capacitor, solenoid, ballast',
      'timer, sensor, motion sensor, photocell, controller',
      'doorbell, door bell, chime, video doorbell, Ring doorbell, intercom',
      'security camera, security system, CCTV',
      'solar, solar panel, EV charger',
      'Leviton, Lutron, Legrand, Southwire, Square D, Eaton, Siemens, Hubbell',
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
      'floodlight, flood light, spotlight, security light, porch light, path lights, lantern, lamp post, bollard',
      'string lights, fairy lights, Christmas lights, LED strip, rope light',
      'night light, nightlight',
      'work light, shop light, headlamp, head torch',
      'lamp, lamp holder, lampholder, lamp shade, lampshade',
      'Philips Hue, Sylvania, Feit, Cree, Lithonia, Kichler, Hampton Bay',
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
    ],
  },
];
