import type { Department } from '../../domain/department';

/** Clothes, shoes, jewellery and accessories, which no store category sells. */
export const CLOTHING: Department[] = [
  // Clothes
  {
    categories: ['other'],
    entries: [
      'clothes, clothing, apparel, outfit, activewear, sportswear, loungewear, outerwear, menswear, womenswear, workwear',
      '👕 shirt, T-shirt, tee, polo, henley, jersey',
      '👚 top, blouse, tank top, crop top, tube top, camisole, cami, tunic, bodysuit, halter',
      'sweater, jumper, cardigan, pullover, turtleneck, knitwear',
      'hoodie, sweatshirt, fleece',
      '🧥 coat, jacket, parka, anorak, raincoat, windbreaker, overcoat, trench coat, puffer, poncho, cape, cloak',
      'blazer, suit, tuxedo, waistcoat, vest, gilet',
      '👖 pants, trousers, jeans, chinos, khakis, slacks, capris, culottes, denim, bottoms',
      'leggings, jeggings, joggers, sweatpants, tracksuit, yoga pants',
      '🩳 shorts',
      '👗 dress, gown, sundress, frock, kaftan, kimono, sari, kurta, abaya',
      'skirt, skort, kilt, tutu, sarong',
      'jumpsuit, romper, playsuit, overalls, dungarees',
      'underwear, underpants, boxers, briefs, panties, knickers, thong, undershirt, long johns, thermals, base layer',
      'bra, bralette, lingerie, corset, shapewear, garter, petticoat',
      'tights, stockings, pantyhose, hosiery, leg warmers',
      'pajamas, pyjamas, PJs, nightgown, nightie, sleepwear, nightwear',
      'robe, bathrobe, dressing gown',
      '👙 swimsuit, swimwear, bikini, tankini, bathing suit, trunks, rash guard, wetsuit, cover up',
      'onesie, babygrow, sleepsuit, snowsuit, bib',
      'uniform, costume, leotard, apron, lab coat',
      'dress shirt, button down, flannel shirt, crew neck, V-neck, long sleeve, short sleeve, sleeveless, quarter zip, half zip, sweater vest, twinset, shrug, bolero, peacoat, duster coat, bomber, shacket, cagoule, wind shell, softshell, rainwear, snow pants, salopettes, corduroys, cargos, bermudas, boardshorts, breeches, jodhpurs, palazzo, sweats, tracksuit bottoms, maxi, midi, pinafore, ball gown, wedding dress, cheongsam, hanbok, lehenga, salwar, dashiki, thobe, muumuu',
      'slip dress, half slip, chemise, negligee, babydoll, bustier, bandeau, girdle, Spanx, boyshorts, G-string, jockstrap, undies, singlet, nightshirt, nightdress, pajama set, housecoat, unitard, swim shorts, monokini, Speedo, layette, sleep sack, burp cloths, medical scrubs, scrub top, maternity wear, knee highs, footies, arm warmers, cummerbund, cravat, ascot, cosplay, fancy dress',
    ],
  },
  // Shoes
  {
    categories: ['other'],
    entries: [
      '👟 shoes, footwear, sneakers, trainers, running shoes, tennis shoes, high tops, football cleats, soccer cleats',
      '👢 boots, booties, wellies, wellingtons, galoshes, waders',
      '👡 sandals, flip flops, espadrilles, clogs, mules, pool slides',
      '👠 heels, stilettos, wedges, ballet flats, flats',
      'loafers, moccasins, oxfords, brogues, slip-ons',
      'slippers',
      'shoelaces, laces, shoe horn, shoe tree, shoe rack',
      'Chelsea boots, chukkas, derbies, boat shoes, plimsolls, Mary Janes, slingbacks, court shoes, dress pumps, heel pumps, leather pumps, platform heels, peep toe, huaraches, overshoes, Air Jordan, Air Max, Yeezy, Chuck Taylor, Keds, Clarks, Merrell, Saucony, Teva, Sperry, Steve Madden, Havaianas, Sorel',
    ],
  },
  // Accessories
  {
    categories: ['other'],
    entries: [
      '🧢 hat, beanie, baseball cap, ball cap, swim cap, flat cap, trucker cap, snapback, beret, fedora, visor, bonnet, balaclava, earmuffs',
      '🧣 scarf, shawl, bandana, snood, gaiter, hijab, veil',
      '🧤 mittens, winter gloves, leather gloves, ski gloves, wool gloves, ski mask',
      'belt, buckle, suspenders',
      '👔 tie, necktie, bow tie, cufflinks, tie clip, pocket square, handkerchief',
      '🕶️ sunglasses, glasses, eyeglasses',
      '👜 handbag, purse, clutch, tote, tote bag, shoulder bag, crossbody bag, messenger bag, satchel, fanny pack, bum bag',
      '🎒 backpack, rucksack, school bag, gym bag, duffel, duffel bag, laptop bag, camera bag, diaper bag, beach bag, travel bag, garment bag',
      '🧳 suitcase, luggage, briefcase, carry-on, luggage tag, packing cubes',
      'wallet, card holder, money clip, passport holder, keychain, lanyard',
      '☂️ umbrella',
      'wig, tiara',
      'fascinator, turban, kippah, sombrero, Stetson, boater, trilby, knit cap, skull cap, newsboy cap, golf cap, graduation cap, neck warmer, pashmina, stole, sash, touchscreen gloves, driving gloves, fingerless gloves, cycling gloves, knit gloves, evening gloves, costume mask, Halloween mask, masquerade mask, aviators, spectacles',
      'hobo bag, bucket bag, belt bag, sling bag, evening bag, leather bag, weekender, holdall, carryall, book bag, knapsack, daypack, wristlet, coin purse, billfold, hand fan, travel pillow, neck pillow, Samsonite, JanSport, Herschel, Michael Kors, Kate Spade, Louis Vuitton',
    ],
  },
  // Jewellery
  {
    categories: ['other'],
    emoji: '💍',
    entries: [
      'jewelry, jewellery, jewelry box',
      'ring, engagement ring, wedding band',
      'earrings, ear studs, hoops, piercing',
      'necklace, pendant, locket, choker, gold chain, silver chain',
      'bracelet, bangle, anklet, charm',
      'brooch, lapel pin, badge',
      '⌚ watch, wristwatch, watch band, watch strap',
      'diamond, pearls, gemstone',
      'stud earrings, diamond studs, nose stud, nose ring, ear cuff, cuff, signet, solitaire, cameo, amulet, rosary, dog tags, birthstone, sapphire, emerald, ruby, amethyst, opal, topaz, zirconia, moissanite, sterling silver, chronograph, Rolex, Seiko, Casio, Timex, Swarovski, Pandora',
    ],
  },
  // Brands
  {
    categories: ['other'],
    entries: [
      'Nike, Adidas, Puma, Reebok, New Balance, Asics, Converse, Skechers, Crocs, Birkenstock, Ugg, Timberland, Dr Martens, Hoka',
      "Levi's, Wrangler, Hanes, Fruit of the Loom, Calvin Klein, Tommy Hilfiger, Ralph Lauren, Under Armour, Lululemon, North Face, Patagonia, Uniqlo, Zara, Old Navy, Gucci, Ray-Ban",
    ],
  },
];
