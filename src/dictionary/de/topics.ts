import type { Department } from '../../domain/department';

/** Words that point to a department without naming a product. */
export const TOPICS: Department[] = [
  {
    categories: ['grocery'],
    kind: 'topic',
    entries: [
      'tiefgekühlt, Tiefkühl, TK, geräuchert, getrocknet, eingelegt, gerieben, geröstet, gemahlen, gefüllt, gehackt, ungesüßt',
      'essbar, glutenfrei, laktosefrei, zuckerfrei, Vollkorn, Nahrungsmittel, Speise',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'Therapie, therapeutisch, Physiotherapie, Reha, Massage, Gesundheit, Körperpflege, chirurgisch, Diagnose, Patienten, Mobilität, Erste Hilfe, Behandlung',
      'Mund, Nasen, Augen, Ohren, Zahn, Zähne, Zungen, Lippen, Haut, Haar, Gesicht, Körper, Fuß, Füße, Zehen, Bart, Augenbrauen, Kopfhaut, Hals, Rücken, Gelenk, Muskel, Magen, Darm, Blasen, Blut, Herz, Puls, Atem, Wund, Hornhaut, Schnarch',
      'Rasier, Frisier, Styling, kosmetisch, Schmink, Bräunung, Enthaarung, Schwangerschaft, Menstruation, Fruchtbarkeit, Intim, Raucherentwöhnung, Herzfrequenz, Kieferorthopädie, kieferorthopädisch',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'Bau, Maurer, Werkstatt, Abwasser, Garten, Elektroinstallation',
      'Bohr, Schleif, Fräs, Schweiß, Schraub, Niet, Polier, Drechsel, Maler, Tapezier, Dicht, Dämm, Isolier, Montage, Spann, Mess, Prüf, Hebe',
      'pneumatisch, Pneumatik, hydraulisch, Hydraulik, verzinkt, Industrie, Solar, Strom, Spannung, Schädling, Unkraut',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'Ovulation, Lichttherapie, Narben, Hallux, Prothesen, Inhalation, Stechhilfe, pränatal',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: ['Treppen, Farb'],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: [
      'Gleichgewicht, Cholesterin, Schlaf, Nacken, Knie, Lid, Ohr, Zahnfleisch, Verdauung, Kranken, Fingernagel, Nagelpflege',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'Sicherheits, Inspektion, Umzug, Terrassen, Pfahl, Druck, Kraftstoff, Maschinenbau',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: ['Tag und Nacht', 'Hand und Nagel'],
  },
];
