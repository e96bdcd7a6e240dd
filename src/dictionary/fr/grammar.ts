import { type Grammar, parseList } from '../../domain/grammar';
import { COMMON_WORDS } from './commonWords';

export const GRAMMAR: Grammar = {
  conjunctions: ['et'],

  numberWords: parseList(`
    deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, quinze,
    vingt, trente`),
  indefiniteArticles: parseList(`
    un, une, un demi, une demi, demi, un quart de`),
  collectiveNumbers: parseList(`
    douzaine, douzaines, demi-douzaine, dizaine, dizaines`),
  halfWords: ['demi', 'demie'],
  amountUnits: parseList(`
    gramme, grammes, kilogramme, kilogrammes, livre, livres, demi-kilo,
    demi-litre, demi-livre, barquette, barquettes, bidon, bidons, bocal, bocaux,
    boîte, boîtes, boite, boites, botte, bottes, bouteille, bouteilles, brique,
    briques, canette, canettes, carnet, carnets, flacon, flacons, gousse,
    gousses, paire, paires, paquet, paquets, pièce, pièces, plaquette,
    plaquettes, pot, pots, rouleau, rouleaux, sac, sacs, sachet, sachets,
    tablette, tablettes, tête, têtes, tranche, tranches`),
  attributiveUnits: [],
  sizeUnits: parseList(`
    mètre, mètres, pouce, pouces, ampères, degrés, pour, en, par, épices,
    quarts, saisons`),
  partitives: ['de', "d'"],

  headPosition: 'first',
  hasClosedCompounds: false,
  capitalizesNouns: false,
  hasFinalVerbs: false,
  stemRules: [
    [/([^e])aux$/, '$1al'],
    // Feminine adjectives and agent nouns: "adhésive", "fixatrice".
    [/(?<=...)ive$/, 'if'],
    [/euse$/, 'eur'],
    [/trice$/, 'teur'],
    [/(?:x|ie|y|e+)$/, ''],
  ],
  stopWords: parseList(`
    le, la, l, un, une, du, au, aux, à, mon, ma, mes, nos, notre, nouveau,
    nouvelle, autre, encore, peu, ou, demain`),
  prepositions: parseList('pour, avec, sans, en, dans, chez, sur, contre, par'),
  shoppingVerbs: parseList(`
    acheter, achète, racheter, prendre, chercher, récupérer, commander,
    ramener, rapporter, trouver, aller, passer, penser, il faut,
    ne pas oublier, remplacer, changer, faire, retirer, déposer, rendre,
    renouveler`),
  choreVerbs: parseList(`
    appeler, téléphoner, nettoyer, laver, arroser, ranger, réviser, repasser,
    promener, tondre, lire, écrire`),
  errandVerbs: [
    {
      categories: ['bank'],
      phrases: parseList(`
        encaisser, virer, endosser, payer`),
    },
    {
      categories: ['post_office'],
      phrases: parseList(`
        poster, envoyer, renvoyer, expédier, affranchir`),
      exceptions: parseList(`
        mail, email, message, sms, argent`),
    },
  ],
  decidingModifiers: [
    {
      categories: ['other'],
      phrases: parseList(`
        jouet, poupée, lego, déguisement, peluche, dînette, audio, vidéo, tv,
        téléviseur, pc, processeur, ordinateur, imprimante, smartphone, iphone,
        hdmi, ethernet, informatique, réseau, multimédia, éducatif,
        radiocommandé`),
      exceptions: parseList(`
        chien, chat, pile, colle, nettoyant, lingettes, vis, interphone`),
    },
    {
      categories: ['pharmacy'],
      phrases: parseList(`
        dentaire, capillaire, orthopédique, médical, médicale, médicaux,
        corporel, corporelle`),
    },
  ],
  genericNouns: parseList(`
    kit, set, jeu, jeux, ensemble, accessoires, fournitures, pièces, produits,
    articles, trucs, équipement, matériel, composants, éléments, pack, paquet,
    lot, assortiment, coffret, recharge, système, substitut, ingrédients,
    boîte, sachet, bouteille, pot, flacon, rouleau, rouleaux, kilo, litre,
    morceau, outils, ustensiles, appareil, dispositif, poudre, extrait,
    plaque, barre, pointes, boules, mélange, préparation, consommables,
    matériaux, nécessaire,
    aides, rechange, remplacement, découpe, doigts`),
  descriptors: parseList(`
    noir, noire, blanc, blanche, gris, rouge, bleu, vert, verte, jaune, grand,
    grande, petit, petite, gros, grosse, mini, nature, bois, métal, acier,
    plastique, verre, coton, homme, femme, enfant, électrique, frais, fraîche,
    bio, jardin, terrasse, mural, murale, magnétique`),
  commonWords: COMMON_WORDS,
};
