import type { Department } from '../../domain/department';

/** Plants, garden care, outdoor equipment and pest control. */
export const GARDEN: Department[] = [
  // Soil and plant care
  {
    categories: ['hardware'],
    emoji: '🌱',
    entries: [
      'soil, topsoil, dirt, potting mix, seed starting mix, compost, manure, humus',
      'peat, peat moss, moss, sphagnum, perlite, vermiculite, coir',
      'bark, wood chips, bark nuggets, pine straw, straw bale, hay',
      'fertilizer, fertiliser, plant food, plant feed, lawn food, lawn feed, tomato feed, rose food, weed and feed, bone meal, blood meal, garden lime, rooting hormone, rooting powder',
      'Miracle-Gro, Miracle Grow, Scotts, Osmocote, Vigoro, Espoma, Milorganite, Pennington, Burpee',
      'grass seed, lawn seed, flower seeds, vegetable seeds, wildflower seeds, tomato seeds, garden seeds, seed packets, seed potatoes, onion sets',
      'grass, sod, turf, lawn, fescue, ryegrass, clover',
      'weed killer, weedkiller, herbicide, Roundup, glyphosate, weed preventer, crabgrass, Preen, weeds',
      'fungicide, neem oil, insecticidal soap',
      'landscape fabric, weed barrier, edging, netting, burlap, frost cloth',
      'garden, gardening, landscape, landscaping, yard, patio',
    ],
  },
  // Plants
  {
    categories: ['hardware'],
    emoji: '🌱',
    entries: [
      'plants, houseplants, seedlings, annuals, perennials, bedding plants, ground cover',
      '🌳 trees, shrubs, hedge, sapling, vines, topiary, bonsai',
      '🎄 Christmas tree, tree stand, wreath, garland',
      '🌵 succulents, cactus, cacti',
      'ferns, hostas, ivy, pothos, monstera, philodendron, ficus, dracaena, peace lily',
      'petunias, geraniums, marigold plants, begonias, impatiens, pansies, zinnias, chrysanthemums, dahlias, lobelia, coleus, salvia, poinsettia',
      'hydrangea, azalea, rhododendron, camellia, gardenia, hibiscus, lilac, magnolia, clematis, wisteria, peonies, lavender, rose bush',
      'boxwood, arborvitae, juniper, holly, conifer, Japanese maple',
      'daffodils, crocus, hyacinth, lilies, flower bulbs',
    ],
  },
  // Garden tools and containers
  {
    categories: ['hardware'],
    entries: [
      'shovel, spade, snow shovel, post hole digger, digger',
      'rake, hoe, pitchfork, garden fork, cultivator, weeder, dibber',
      'pruners, secateurs, shears, loppers, pruning',
      'wheelbarrow, garden cart, spreader',
      'pots, flower pots, plant pots, flowerpot, plant saucer, plant stand, hanging basket, window box, raised bed, garden bed, grow bags, seed tray',
      'trellis, stakes, tomato cages, plant supports, plant ties, plant labels, bamboo canes, garden canes',
      'greenhouse, cold frame, grow light, grow tent, hydroponics',
      'composter, compost bin, rain barrel, water butt, leaf bags, lawn bags, yard waste bags',
      'garden hose, hosepipe, hose reel, nozzle, watering wand, watering can',
      'sprinkler, sprinkler head, irrigation, drip line, drippers, emitters, Rain Bird, Hozelock, Gardena, Fiskars',
      'bird feeder, feeder, bird bath, birdbath, birdhouse, bird house',
      'pond liner, fountain, garden gnome, wind chimes, rain gauge, weathervane, flagpole, flag',
    ],
  },
  // Outdoor power equipment
  {
    categories: ['hardware'],
    entries: [
      'lawn mower, lawnmower, mower, tractor, zero turn, bagger, mower belt',
      'string trimmer, trimmer, strimmer, weed eater, weed wacker, weed whacker, hedge trimmer, edger, brush cutter',
      'trimmer line, strimmer line, trimmer head, trimmer string, spool',
      'leaf blower, blower, snow blower, snowblower, snow thrower, plow',
      'chainsaw, chain saw, pole saw, guide bar',
      'chain oil, bar and chain oil, bar oil, 2 stroke oil, 2 cycle oil, mower oil',
      'pressure washer, power washer, jet wash, Kärcher',
      'tiller, rototiller, dethatcher, scarifier, chipper, log splitter, splitter',
      'Stihl, Husqvarna, Toro, John Deere, Cub Cadet, Troy-Bilt, Greenworks, Briggs and Stratton, Generac, Flymo',
    ],
  },
  // Outdoor living
  {
    categories: ['hardware'],
    entries: [
      'grill, barbecue, BBQ, smoker, pizza oven, grill cover, grill brush, Weber, Traeger, Char-Broil, Blackstone',
      'propane, propane tank, gas bottle, gas cylinder',
      'fire pit, firepit, chiminea, tiki torch, citronella, citronella candles',
      'shed, gazebo, pergola, arbour, canopy, carport, shade sail, deck box, patio umbrella, parasol, umbrella base',
      'patio furniture, garden furniture, patio set, patio chairs, Adirondack chair, porch swing',
      'pool, hot tub, chlorine, chlorine tablets, pool shock, pool salt, pool cover, pool test strips, algaecide, clarifier, bromine, skimmer',
      'ice melt, rock salt, road salt, sidewalk salt',
    ],
  },
  // Pest control
  {
    categories: ['hardware', 'grocery'],
    entries: [
      '🐭 mouse traps, mousetraps, rat traps, glue traps, fly traps, ant traps, moth traps',
      'rat poison, mouse poison, poison, rodenticide, bait, bait stations, d-Con, Tomcat',
      '🐜 ant killer, ant bait, ant spray, ant powder, roach killer, roach spray, bug killer, insect killer, killer, Raid, Terro, Hot Shot',
      'wasp spray, hornet spray, fly spray, fly paper, fly swatter, flyswatter',
    ],
  },
  {
    categories: ['hardware'],
    entries: [
      'insecticide, pesticide, pest control, Ortho, Spectracide, Sevin, permethrin, diatomaceous earth, boric acid',
      'repellent, repeller, deterrent, fogger, bug bomb, bug zapper, zapper, Thermacell, mosquito dunks, mosquito coils',
      'slug pellets, termites, bed bugs, rodent, gopher, grub control',
    ],
  },
];
