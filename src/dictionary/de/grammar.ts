import { type Grammar, parseList } from '../../domain/grammar';
import { COMMON_WORDS } from './commonWords';

export const GRAMMAR: Grammar = {
  conjunctions: ['und'],

  numberWords: parseList(`
    zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf,
    fünfzehn, zwanzig, dreißig, anderthalb, eineinhalb`),
  indefiniteArticles: parseList(`
    ein, eine, einen, ein halbes, eine halbe, einen halben, ein halber, halbes,
    halbe, halber, ein viertel`),
  collectiveNumbers: ['dutzend'],
  halfWords: ['ein halbes'],
  amountUnits: parseList(`
    gramm, kilogramm, pfund, pfd, el, tl, becher, beutel, bund, dose, dosen,
    flasche, flaschen, glas, gläser, karton, kartons, kasten, kästen, kiste,
    kisten, knolle, knollen, kopf, köpfe, laib, netz, netze, paar, päckchen,
    packung, packungen, paket, pakete, pck, rolle, rollen, säcke, schachtel,
    schachteln, schale, schalen, scheibe, scheiben, stange, stangen, stück, stk,
    tafel, tafeln, tuben, tüte, tüten, zehe, zehen, mal`),
  attributiveUnits: [],
  sizeUnits: parseList(`
    zoll, ampere, prozent, grad, fach, lagig, polig, teilig, korn, minuten`),
  partitives: [],

  headPosition: 'last',
  hasClosedCompounds: true,
  capitalizesNouns: true,
  hasFinalVerbs: true,
  stemRules: [
    [/([aou])e/g, '$1'],
    [/(?<=...)(?:e[mnr]?|(?<=[lr])n){1,2}$/, ''],
  ],
  stopWords: parseList(`
    der, die, das, den, dem, des, ein, eine, einen, einem, einer, mein, meine,
    meinen, neu, neue, neuen, neuer, neues, etwas, noch, mehr, bitte, oder,
    heute, morgen`),
  prepositions: parseList(`
    für, fürs, mit, ohne, von, vom, aus, bei, beim, zu, zum, zur, in, im, ins,
    an, am, auf, gegen, nach`),
  shoppingVerbs: parseList(`
    kaufen, kauf, kaufe, einkaufen, nachkaufen, holen, hol, hole, abholen,
    besorgen, mitbringen, bringen, bestellen, brauche, brauchen, gehen,
    fahren, nicht vergessen, vergessen, ersetzen, einlösen, abgeben,
    wegbringen, zurückbringen, machen, lassen`),
  choreVerbs: parseList(`
    anrufen, putzen, waschen, gießen, aufräumen, lernen, bügeln, saugen, mähen,
    lesen, schreiben`),
  errandVerbs: [
    {
      categories: ['bank'],
      phrases: parseList(`
        einzahlen, abheben, überweisen, bezahlen`),
    },
    {
      categories: ['post_office'],
      phrases: parseList(`
        schicken, abschicken, verschicken, wegschicken, zurückschicken,
        senden, absenden, versenden, zurücksenden, frankieren, einwerfen,
        aufgeben`),
      exceptions: parseList(`
        mail, email, nachricht, sms, geld`),
    },
  ],
  decidingModifiers: [
    {
      categories: ['other'],
      phrases: parseList(`
        spielzeug, puppe, puppen, lego, kostüm, plüsch, audio, tv, pc, cpu,
        computer, laptop, notebook, drucker, handy, smartphone, iphone, hdmi,
        ethernet, netzwerk, edv, multimedia`),
      exceptions: parseList(`
        hunde, katzen, batterien, kleber, reiniger, schrauben`),
    },
    {
      categories: ['pharmacy'],
      phrases: parseList(`
        medizinisch, medizinische, medizinischer, medizinisches,
        orthopädische, orthopädischer, orthopädisches`),
    },
  ],
  genericNouns: parseList(`
    kit, set, satz, zubehör, zubehörteile, bedarf, teile, ersatzteile,
    produkte, artikel, sachen, zeug, waren, ausrüstung, ausstattung, material,
    materialien, komponenten, pack, packung, packungen, sortiment, ersatz,
    system, systeme, stück, zutaten, mittel, mischung, mischungen, dose,
    flasche, glas, beutel, tüte, rolle, werkzeug, gerät, utensilien, pulver,
    paste, platte, stange, scheiben, würfel, hilfe, hilfsmittel, elemente,
    vorrichtung, schutz,
    kopf, köpfe, block, blöcke, box, boxen, etui, hülle, einsatz, einsätze`),
  descriptors: parseList(`
    schwarz, weiß, grau, rot, blau, grün, gelb, groß, klein, mini, natur,
    holz, metall, stahl, plastik, kunststoff, baumwolle, herren, damen,
    kinder, trocken, flüssig, frisch, bio, elektrisch, tragbar`),
  commonWords: COMMON_WORDS,
};
