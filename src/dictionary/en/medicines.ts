import type { Department } from '../../domain/department';

/** Over-the-counter medicines and dosage forms. */
export const MEDICINES: Department[] = [
  // Dosage forms
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'pills, tablets, capsules, caplets, softgels, gelcaps, liqui-gels, chewables',
      'ointment, salve, liniment, balm',
      'lozenges, pastilles',
      'suppositories, pessaries',
      'drops, tincture, elixir, linctus',
      'injection, injectable, vial',
      'drugs, remedy, relief, reliever, OTC, homeopathic, medicated, topical',
      'antibiotics, antiviral, steroids, corticosteroid',
      'effervescent, dissolvable, sublingual, transdermal, oral suspension, oral solution, oral spray, medicated cream, medicated powder, medicated shampoo, topical cream, topical gel, topical solution, topical spray, relief cream, relief gel, relief spray, relief patches, relief liquid, relief syrup, cold syrup, allergy syrup, allergy spray, extra strength, maximum strength, non-drowsy, dose, dosage, antibacterial cream, healing cream, repair cream',
    ],
  },
  // Pain
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'painkillers, pain relief, pain reliever, analgesic, anti-inflammatory, NSAID, fever reducer',
      'naproxen, Aleve',
      "Excedrin, Bayer, Anadin, Ecotrin, Bufferin, BC Powder, Goody's powder, Solpadeine, co-codamol",
      'Midol, Pamprin, Feminax',
      'Calpol, Calprofen',
      'Voltaren, Voltarol, diclofenac',
      'Icy Hot, Bengay, Biofreeze, Aspercreme, Salonpas, Tiger Balm, Deep Heat, Blue-Emu, muscle rub, pain cream, pain gel, pain patches, pain spray',
      'lidocaine, lidocaine patches, benzocaine, numbing cream, anesthetic, capsaicin, menthol, camphor',
      'arnica, arnica gel, arnica cream',
      'headache, migraine, arthritis, pain, fever',
      "Goody's, Cuprofen, Ibuleve, Panadeine, Hedex, Disprin, Migraleve, Syndol, FeverAll, Percogesic, Aspro",
      'Absorbine, Capzasin, Theraworx, Stopain, Penetrex, Australian Dream, Arnicare, Traumeel, Zostrix, Deep Freeze gel, Movelat, Volini, white flower oil, magnesium oil, magnesium spray, magnesium flakes, muscle cream, muscle gel, ibuprofen gel, diclofenac gel, lidocaine cream, hemp cream, CBD cream, leg cramps, cramp relief, backache, earache',
    ],
  },
  // Cold and allergy
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'cough, cough mixture, cough suppressant, expectorant, dextromethorphan, guaifenesin',
      'cold and flu, cough and cold, flu, cold remedy',
      'NyQuil, DayQuil, Theraflu, Mucinex, Robitussin, Delsym, Dimetapp, Coricidin, Lemsip, Beechams, Benylin, Night Nurse, Covonia',
      'decongestant, Sudafed, pseudoephedrine, phenylephrine, sinus, congestion',
      'Vicks, VapoRub, vapor rub, chest rub, Olbas Oil, Mentholatum',
      "throat spray, sore throat, Chloraseptic, Cepacol, Halls, Ricola, Strepsils, Fisherman's Friend, Luden's",
      "Zicam, Cold-Eeze, Airborne, Emergen-C, Sambucol, elderberry syrup, Oscillococcinum, Boiron, Hyland's, Zarbee's",
      'nasal spray, nose spray, saline spray, nasal, Afrin, Otrivine, Sinex, oxymetazoline',
      'neti pot, sinus rinse, nasal rinse, NeilMed, Navage, saline',
      'nasal strips, Breathe Right',
      'antihistamines, allergy, hay fever',
      'Benadryl, diphenhydramine',
      'Claritin, Clarityn, loratadine',
      'Zyrtec, cetirizine, Piriteze, Xyzal, levocetirizine',
      'Allegra, fexofenadine',
      'Piriton, chlorpheniramine',
      'Flonase, Nasacort, Nasonex, Rhinocort, Beconase, Astepro, fluticasone, azelastine',
      "Triaminic, Contac, Comtrex, Tussin, Buckley's, Sucrets, Dequadin, Difflam, Tyrozets, Jakemans, Soothers lozenges, Vocalzone, Sinutab, Actifed, Day Nurse, Sterimar, Xlear, Ayr, Simply Saline, Little Remedies, Mommy's Bliss, Genexa, Umcka, Primatene, Bronkaid, VapoInhaler, VapoPads, VapoSteam, inhalant, shower steamers",
      'desloratadine, Alavert, Chlor-Trimeton, Pirinase, mometasone, cromolyn, NasalCrom, nasal gel, nasal wash, sinus wash, throat, mucus, phlegm',
    ],
  },
  // Digestion
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'Rolaids, Gaviscon, Rennie, Maalox, Mylanta, Alka-Seltzer, heartburn, indigestion, acid reducer',
      'omeprazole, Prilosec, Nexium, esomeprazole, Prevacid, lansoprazole',
      'famotidine, Pepcid, Zantac, Tagamet',
      'Pepto-Bismol, Pepto, Kaopectate, bismuth',
      'Imodium, loperamide, anti-diarrheal, diarrhea, diarrhoea',
      'laxative, stool softener, MiraLAX, Dulcolax, Colace, Senokot, senna, Ex-Lax, docusate, bisacodyl, lactulose, Movicol, milk of magnesia, constipation',
      'enema',
      'Metamucil, Benefiber, Citrucel, Fybogel, psyllium, psyllium husk, fiber powder',
      'Gas-X, simethicone, Beano, lactase, Buscopan',
      'Dramamine, Bonine, meclizine, motion sickness, travel sickness, nausea, Sea-Band',
      'Pedialyte, Dioralyte, rehydration salts',
      'hemorrhoid cream, haemorrhoid cream, hemorrhoids, Preparation H, Anusol, Tucks',
      'pinworm treatment, activated charcoal',
      "Emetrol, Nauzene, Phazyme, IBgard, FDgard, Iberogast, Colpermin, Senokot-S, Laxido, Cosmocol, Dulcoease, FiberCon, Fleet enema, Pedia-Lax, polyethylene glycol, Andrews salts, Eno, Gelusil, Zegerid, Pyrocalm, Motilium, Kwells, Stugeron, dimenhydrinate, Gravol, DripDrop, Hydralyte, ORS, Germoloids, RectiCare, Ovex, Reese's pinworm, digestive aid, bloating, acid reflux, reflux, stomach, hangover",
    ],
  },
  // Skin treatments
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'hydrocortisone, hydrocortisone cream, cortisone, Cortizone, steroid cream',
      'anti-itch cream, itch cream, itch, calamine, calamine lotion, Caladryl, After Bite, Tecnu',
      "antifungal, antifungal cream, clotrimazole, miconazole, terbinafine, tolnaftate, Lotrimin, Lamisil, Tinactin, Daktarin, athlete's foot, ringworm",
      'Monistat, Canesten, Vagisil, yeast infection, thrush, AZO, Uristat, cystitis',
      'cold sore cream, cold sore, Abreva, Zovirax, docosanol',
      'wart remover, warts, Compound W, verruca, Bazuka',
      'eczema cream, eczema, psoriasis, emollient, E45, aqueous cream, barrier cream, zinc oxide',
      'scar gel, scar cream, scar sheets, Mederma, Bio-Oil',
      'lice treatment, lice, lice shampoo, nit comb, Nix, Hedrin',
      'minoxidil, Rogaine, Regaine, Nizoral, ketoconazole',
      "Benadryl cream, Anthisan, Eurax, Lanacane, Sarna, Zanfel, Domeboro, Dermoplast, Solarcaine, Unguentine, Bag Balm, Calmoseptine, Zeasorb, Desenex, Fungi-Nail, Balmex, Boudreaux's, Metanium, Cetraben, Diprobase, Doublebase, Oilatum, Dermol, Epaderm, T/Gel, coal tar, MG217, Psoriasin, Herpecin, Campho-Phenique, ScarAway, Kelo-Cote, Cicaplast, Cicalfate, ichthammol, gentian violet, urea cream, calendula, calendula cream, zinc cream, jock itch, rash, rosacea, dermatitis, scabies, sunburn, scar, skin tag remover, stretch mark cream, anti-chafe, chafing, Body Glide, bite cream, sting relief, poison ivy wash, RepHresh, Cystex, Uqora, vaginal, vaginal cream",
    ],
  },
  // Sleep and smoking cessation
  {
    categories: ['pharmacy'],
    emoji: '💊',
    entries: [
      'sleep aid, sleeping pills, Unisom, ZzzQuil, Nytol, doxylamine, Kalms',
      'caffeine, NoDoz',
      'nicotine, nicotine gum, nicotine patches, Nicorette, NicoDerm, NiQuitin',
    ],
  },
];
