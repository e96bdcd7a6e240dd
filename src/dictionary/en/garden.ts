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
      'weed killer, herbicide, Roundup, glyphosate, weed preventer, crabgrass, Preen, weeds',
      'fungicide, neem oil, insecticidal soap',
      'landscape fabric, weed barrier, edging, netting, burlap, frost cloth',
      'garden, gardening, landscape, landscaping, yard, patio',
      "seed compost, garden mix, cactus mix, orchid mix, orchid bark, loam, grow medium, leca, worm castings, guano, fish emulsion, humic acid, biochar, potash, phosphate, nitrogen, sulfur, sulphur, sulfate, Ironite, Holly-tone, Tomorite, Growmore, Baby Bio, Jobe's, FoxFarm, Black Kow, Westland, Turf Builder, GrubEx, EZ Seed, lawn patch, lawn repair, lawn sand, lawn dressing, top dressing, moss killer, stump remover, pre-emergent, Weedol, BioAdvanced, Bonide, horticultural oil, dormant oil, tree wrap, tree guard, tree ring, grafting, mulch ring, erosion control, straw blanket, ground staples, AstroTurf",
      'plant seeds, herb seeds, veggie seeds, heirloom seeds, lettuce seeds, carrot seeds, cucumber seeds, pepper seeds, clover seed, fescue seed, seed starter, seed mat, peat pots, peat pellets, bluegrass, Bermuda grass, zoysia',
    ],
  },
  // Plants
  {
    categories: ['hardware'],
    emoji: '🌱',
    entries: [
      'plants, houseplants, seedlings, annuals, perennials, bedding plants, ground cover',
      '🌳 trees, shrubs, bushes, hedge, sapling, vines, topiary, bonsai',
      '🎄 Christmas tree, tree stand, wreath, garland',
      '🌵 succulents, cactus',
      'ferns, hostas, ivy, pothos, monstera, philodendron, ficus, dracaena, peace lily',
      'petunias, geraniums, marigold plants, begonias, impatiens, pansies, zinnias, chrysanthemums, dahlias, lobelia, coleus, salvia, poinsettia',
      'hydrangea, azalea, rhododendron, camellia, gardenia, hibiscus, lilac, magnolia, clematis, wisteria, peonies, lavender, rose bush',
      'boxwood, arborvitae, juniper, holly, conifer, Japanese maple',
      'daffodils, crocus, hyacinth, lilies, flower bulbs',
      'asters, astilbe, alyssum, calibrachoa, campanula, canna, caladium, coneflower, coreopsis, cyclamen, daisies, daylily, delphinium, dianthus, foxglove, freesia, fuchsia, gladiolus, hellebore, heuchera, hollyhock, lantana, liriope, lupine, mandevilla, milkweed, nasturtium, phlox, portulaca, primrose, ranunculus, rudbeckia, sedum, snapdragons, snowdrops, sunflowers, verbena, vinca, violas, yarrow, allium, amaryllis',
      'bougainvillea, buddleia, forsythia, honeysuckle, oleander, privet, spirea, viburnum, weigela, euonymus, nandina, loropetalum, crape myrtle, dogwood, redbud, cypress, yew, thuja',
      'alocasia, anthurium, bromeliad, calathea, croton, dieffenbachia, echeveria, fiddle leaf fig, hoya, kalanchoe, peperomia, sansevieria, schefflera, yucca plant, African violet, bare root, Proven Winners, Costa Farms',
      'garden mums',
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
      'planters, pots, flower pots, plant pots, plant saucer, plant stand, hanging basket, window box, raised bed, garden bed, grow bags, seed tray',
      'trellis, stakes, tomato cages, plant supports, plant ties, plant labels, bamboo canes, garden canes',
      'greenhouse, cold frame, grow light, grow tent, hydroponics',
      'composter, compost bin, rain barrel, water butt, leaf bags, lawn bags, yard waste bags',
      'garden hose, hosepipe, hose reel, nozzle, watering wand, watering can',
      'sprinkler, sprinkler head, irrigation, drip line, drippers, emitters, Rain Bird, Hozelock, Gardena, Fiskars',
      'bird feeder, feeder, bird bath, birdhouse',
      'pond, pond liner, fountain, garden gnome, wind chimes, rain gauge, weathervane, flagpole, flag',
      "hand fork, hand rake, transplanter, hori hori, scythe, sickle, grass shears, tree pruner, bulb planter, weed puller, lawn roller, lawn aerator, soil sieve, garden sieve, scoop, snow pusher, roof rake, garden kneeler, garden stool, potting bench, trug, urn, trough, nursery pots, clay pots, plant hanger, plant caddy, plant cover, plant markers, plant clips, moss pole, obelisk, garden arch, cloche, propagator, polytunnel, row cover, shade cloth, coco liner, shepherd's hook, worm farm, compost tumbler",
      'soaker hose, hose mender, hose hanger, hose holder, hose end, hose timer, water timer, spray nozzle, misting, mister, bubbler, rotor, drip tape, drip kit, watering, Melnor, Gilmour, Flexzilla, Felco, Ames, True Temper',
      'bee house, bat house, beehive, chicken coop, chicken feed, layer pellets, scratch grain, livestock, salt lick, stock tank, waterer, wood shavings, scarecrow, sundial, gazing ball, garden statue, yard sign, pond pump, waterfall, water feature',
    ],
  },
  // Outdoor power equipment
  {
    categories: ['hardware'],
    entries: [
      'lawn mower, mower, tractor, zero turn, bagger, mower belt',
      'string trimmer, trimmer, strimmer, weed eater, weed wacker, weed whacker, hedge trimmer, edger, brush cutter',
      'trimmer line, strimmer line, trimmer head, trimmer string, spool',
      'leaf blower, blower, snow blower, snow thrower, plow',
      'chainsaw, pole saw, guide bar',
      'chain oil, bar and chain oil, bar oil, 2 stroke oil, 2 cycle oil, mower oil',
      'pressure washer, power washer, jet wash, Kärcher',
      'tiller, rototiller, dethatcher, scarifier, chipper, log splitter, splitter',
      'Stihl, Husqvarna, Toro, John Deere, Cub Cadet, Troy-Bilt, Greenworks, Briggs and Stratton, Generac, Flymo',
      'mower blade, mower deck, mower cover, mulching kit, grass catcher, lawn sweeper, dump cart, recoil starter, starter rope, primer bulb, shear pins, skid shoes, bump head, cutting chain, saw chain, chainsaw chaps, felling wedge, stump grinder, mulcher, wood chipper, earth auger, spray wand, spray lance, foam cannon, TruFuel, Ariens, Poulan, Homelite, Snapper mower, Sun Joe, Snow Joe, EGO Power, MTD, Tecumseh, Nilfisk',
    ],
  },
  // Outdoor living
  {
    categories: ['hardware'],
    entries: [
      'grill, barbecue, BBQ, smoker, pizza oven, grill cover, grill brush, Weber, Traeger, Char-Broil, Blackstone',
      'propane, propane tank, gas bottle, gas cylinder',
      'fire pit, chiminea, tiki torch, citronella, citronella candles',
      'shed, gazebo, pergola, arbour, canopy, carport, shade sail, deck box, patio umbrella, parasol, umbrella base',
      'patio furniture, garden furniture, patio set, patio chairs, Adirondack chair, porch swing',
      'pool, hot tub, chlorine, chlorine tablets, pool shock, pool salt, pool cover, pool test strips, algaecide, clarifier, bromine, skimmer',
      'ice melt, rock salt, road salt, sidewalk salt',
      'griddle, kamado, rotisserie kit, grill mat, grill basket, grill tools, grill thermometer, grate brush, smoker box, smoking chips, wood chunks, chimney starter, Flavorizer, turkey fryer, Blue Rhino, Nexgrill, Pit Boss, Big Green Egg, Solo Stove, fire bowl, fire ring, fire table, patio cover, furniture cover, outdoor cushions, conversation set, bistro set, garden bench, picnic table, deck chair, lawn chair, sun lounger',
      'pool brush, pool net, pool liner, pool filter, pool chemicals, pool tablets, pH up, pH down, alkalinity, cyanuric acid, flocculant, chlorinator, spa, sauna, Hayward, Pentair, Intex, HTH, calcium chloride, snow melt',
    ],
  },
  // Pest control
  {
    categories: ['hardware', 'grocery'],
    entries: [
      '🐭 mouse traps, rat traps, glue traps, fly traps, ant traps, moth traps',
      'rat poison, mouse poison, poison, rodenticide, bait, bait stations, d-Con, Tomcat',
      '🐜 ant killer, ant bait, ant spray, ant powder, roach killer, roach spray, bug killer, insect killer, killer, Raid, Terro, Hot Shot',
      'wasp spray, hornet spray, fly spray, fly paper, fly swatter',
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
  // Outdoor pest control
  {
    categories: ['hardware'],
    entries: [
      'mole trap, mole repellent, vole, deer repellent, animal trap, live trap, Havahart, Victor trap, Catchmaster, Amdro, Advion, Mosquito Bits, bird spikes, bird netting, decoy, slug killer, snail bait, ants, roaches, cockroach, wasps, hornets, aphids, gnats, fruit flies, rats, bifenthrin, pyrethrin, malathion, Home Defense',
    ],
  },
];
