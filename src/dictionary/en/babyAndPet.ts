import type { Department } from '../../domain/department';

/** Baby and pet supplies. */
export const BABY_AND_PET: Department[] = [
  // Baby care
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '👶',
    entries: [
      'Pampers, Huggies, Luvs, Pull-Ups, training pants, Goodnites, swim diapers',
      'wet wipes, WaterWipes, flushable wipes',
      '🍼 baby formula, formula, Similac, Enfamil, Aptamil, Kendamil, Cow and Gate',
      "baby oil, baby powder, baby wash, baby lotion, baby shampoo, Johnson's",
      "🍼 baby bottles, bottle nipples, teats, sippy cup, Dr Brown's, Avent, Tommee Tippee, NUK",
      'pacifier, dummy, soother, teether, teething ring',
      'nappy sacks, Diaper Genie',
      'baby cream, baby bath, baby soap, Aveeno Baby, Mustela, Baby Dove, Honest Company, Hello Bello, Millie Moon, Little Swimmers, Easy Ups, DryNites, Boogie Wipes, Nuby, Munchkin',
      'infant formula, follow-on milk, formula powder, Nutramigen, Alimentum, HiPP, SMA, bottle sterilizer, sterilising tablets, changing liners, baby supplies',
      'diaper cream, nappy cream, rash cream, Desitin, Sudocrem, Bepanthen, Butt Paste, Triple Paste',
    ],
  },
  {
    categories: ['grocery', 'pharmacy'],
    emoji: '👶',
    entries: [
      "baby food, baby cereal, baby snacks, baby puffs, food pouches, Gerber, Beech-Nut, Ella's Kitchen",
    ],
  },
  // Infant health and nursing
  {
    categories: ['pharmacy'],
    emoji: '👶',
    entries: [
      'gripe water, gas drops, colic drops, Mylicon, Infacol',
      'teething gel, teething tablets',
      'nasal aspirator, NoseFrida, bulb syringe',
      'breast pump, breast pads, nursing pads, breast milk bags, nipple shield, Medela, Lansinoh',
      'nipple cream, lanolin',
    ],
  },
  // Pet food and supplies
  {
    categories: ['grocery'],
    emoji: '🐾',
    entries: [
      'pet food, kibble, puppy food, kitten food, wet food, dry food',
      '🦴 dog treats, cat treats, treats, dog biscuits, dog chews, dog bones, rawhide, bully sticks, pill pockets',
      '🐕 Pedigree, Purina, Iams, Blue Buffalo, Beneful, Cesar, Milk-Bone, Greenies, Dentastix, Pup-Peroni, Royal Canin, Science Diet, Freshpet, Nylabone',
      '🐈 Friskies, Fancy Feast, Meow Mix, Whiskas, Sheba, Temptations, Dreamies, 9Lives, catnip',
      '🐈 litter, litter liners, Tidy Cats, Fresh Step, Catsan',
      'poop bags, poo bags, dog waste bags',
      'puppy pads, pee pads, training pads',
      'dog shampoo, pet shampoo, pet wipes',
      'dog toys, cat toys, chew toys',
      'fish food, fish flakes, rabbit food, hamster food, timothy hay, pet bedding',
      'pet supplies, dog, cat, pet, puppy, kitten',
      "dog chow, cat chow, puppy chow, Pro Plan, Nutro, Merrick, Orijen, Acana, Eukanuba, Taste of the Wild, Rachael Ray Nutrish, Alpo, Kibbles 'n Bits, Winalot, Harringtons, Go-Cat, Churu, Beggin', Bonio, Schmackos, Scoop Away, Dr Elsey's",
      'dental chews, dental sticks, pig ears, cat grass, litter box, litter tray, litter scoop, dog bags, doggy bags, guinea pig food, rabbit pellets, fish pellets, turtle food, parrot food, cuttlebone, Kaytee, Tetra',
    ],
  },
  {
    categories: ['pharmacy', 'grocery'],
    emoji: '🐾',
    entries: [
      'flea treatment, flea collar, flea and tick, flea spray, Frontline, Seresto, Advantix',
      'dewormer, wormer',
    ],
  },
  {
    categories: ['hardware', 'grocery'],
    emoji: '🐦',
    entries: [
      'bird seed, bird food, suet cakes, fat balls, mealworms, hummingbird nectar',
    ],
  },
];
