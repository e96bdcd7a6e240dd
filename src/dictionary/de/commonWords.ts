import { parseList } from '../../domain/grammar';

/** Ordinary words that resemble a product, and so are never corrected to it. */
export const COMMON_WORDS = parseList(`
  abend, anders, arbeit, arzt, augen, ausbildung, auto, bauer, beide, beine,
  beitrag, berge, bericht, beste, besuch, bevor, bieten, breit, bruder, daher,
  daten, dauer, dicht, diese, dunkel, einige, eintritt, eltern, event, fehler,
  feier, ferien, finden, flagge, fluss, folge, frage, freude, freund, frisch,
  ganze, gerne, gesellschaft, gruppe, guten, haben, halbe, halle, handel,
  hausaufgaben, hause, herbst, himmel, hitze, hotel, hunger, immer, inhalt,
  insel, jeder, keine, kirche, klasse, kommen, könig, kreis, krieg, kurze,
  lachen, lange, leicht, leider, leise, leistung, lieber, linie, linke, lösen,
  magazin, männer, markt, masse, meister, miete, motorrad, müssen, nacht,
  namen, nicht, nichts, nummer, offen, pause, politik, polizei, preis,
  prüfung, raum, recht, regel, regen, reich, reihe, rennen, rente, richtung,
  runde, sache, schatz, schlafen, schluss, schnell, schön, schritt, schule,
  schwester, sehen, seine, seite, sicher, sollen, sommer, sonne, sorgen,
  sparen, staat, stelle, stern, sturm, tage, termin, teuer, tiere, tolle,
  traum, treffen, urlaub, vater, veranstaltung, vertrag, viele, vortrag,
  waffe, wagen, warten, weiter, welche, werden, wieder, winter, woche, wohnen,
  worte, wunsch, zeigen, ziele`);
