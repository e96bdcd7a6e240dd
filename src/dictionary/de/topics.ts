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
      'rektal, vaginal, Beckenboden, Harn, Urin, Lungen, Bronchial, Venen, Lymph, Knochen, Wirbelsäule, Bandscheiben, dermatologisch, intravenös, enteral, Hormon, Immun, Dental, Kiefer, Parodontal, Rachen',
      'Handgelenk, Ellenbogen, Knöchel, Sprunggelenk, Waden, Fersen, Hüft, Brustwarzen, Achsel, Wangen, Kinn, Schnurrbart, Poren, Teint, Augenringe, Falten, Cellulite, Krampfadern, Pickel, Locken, Strähnchen, Brauen, Zahnstein, Karies, Nagelhaut',
      'postoperativ, Wochenbett, Still, Wechseljahre, Diabetiker, Diabetes, Glukose, Blutzucker, Blutdruck, Asthma, Apnoe, Rheuma, Arthrose, Migräne, Übelkeit, Dekubitus, Verletzung, Haltung, Kompression, Reflex, Seh, Beatmung, Stoma, Notfall, Rettung',
      'Klinik, Krankenhaus, Arzt, Senioren, steril, Orthopädie, homöopathisch, hypoallergen, Chiropraktik, Akupressur, Akupunktur, Schröpf, Entspannung, Antistress, Wellness, biometrisch, Erotik, Untersuchung, Transfer, Geh, Inhalier',
      'Blondier, Friseur, Beauty, Abschmink, Aufhellung, Straffung, mattierend, pflegend, Feuchtigkeitspflege, Anti-Aging, Kontur, Gleitsicht',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'Bau, Maurer, Werkstatt, Abwasser, Garten, Elektroinstallation',
      'Bohr, Schleif, Fräs, Schweiß, Schraub, Niet, Polier, Drechsel, Maler, Tapezier, Dicht, Dämm, Isolier, Montage, Spann, Mess, Prüf, Hebe',
      'pneumatisch, Pneumatik, hydraulisch, Hydraulik, verzinkt, Industrie, Solar, Strom, Spannung, Schädling, Unkraut',
      'Nivellier, Justier, Markier, Anreiß, Vermessung, Kalibrier, Zentrier, Kopier, Tiefen',
      'Trenn, Anfas, Biege, Gravier, Schnitz, Stemm, Schrupp, Absaug, Hub, Dreh, Zahnung',
      'Abtön, Lackier, Grundier, Verputz, Verlege, Verfug, Abdeck, Abklebe, Abdicht, Abbruch, Aushub, Fundament, Tragwerk, Ständerwerk, Gehweg, Einfahrt, Garagen, Regenwasser, Wetterschutz',
      'Antirutsch, rutschfest, feuerfest, Brandschutz, Korrosion, antistatisch, reflektierend, Warn, Gefahrstoff, Absperr, Einbruch, Zutritt, Schwerlast',
      'Unterputz, Aufputz, Einbau, Schiebe, Schwenk, Teleskopstiel, Edelstahl, verchromt, Sechskant, Vierkant, Senkkopf, Hartmetall, Schnellspann',
      'Drehstrom, Starkstrom, Wechselstrom, Gleichstrom, Phasen, Installation, Verbindung, elektromagnetisch, Windkraft',
      'Durchfluss, Leck, Rückstau, Zirkulation, Kondensat, Abgas, Rauchgas, Kältemittel, Klima, HLK, Zuluft, Saug, Vakuum, Kanalisation',
      'Zurr, Getriebe, Zweitakt, Mechaniker, Schreiner, Tischler, Zimmerer, Klempner, Elektriker, Dachdecker, Handwerker, Heimwerker, Anzucht, Forst',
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
      'Alltagshilfe, Ankleide, Einschlaf, Dosier, Schwitz, Riech, HLW, HIV, Juckreiz, Abnehm, Effilier, Thrombose, Wärmetherapie, Kältetherapie, Nachsorge',
      'gynäkologisch, urologisch, neurologisch, anatomisch, antiseptisch, beruhigend, parfümiert, Kolostomie, Tracheostoma, Dialyse, Phototherapie, Magnettherapie, Logopädie, Optiker, Korrektur, Schlankheit, Benetzung, Fluoridierung, Spangen',
      'Muskulatur, Sehnen, Stuhlgang, Speichel, Sperma, Schleim, Ohrenschmalz, Tränen, Nebenhöhlen, Ekzem, Neurodermitis, Schuppenflechte, Rosazea, Haarausfall, Mundgeruch, Zähneknirschen, Schwindel, Nerven, Abwehrkräfte, Durchblutung, Stoffwechsel, Fußgewölbe, Raucher',
      'barrierefrei, Barrierefreiheit, Behinderten, Notruf, Körperanalyse, Elektrolyse, Ergotherapie, Blutgruppe, Nährstoff, Diät, Kalorien, Alaun, Muttermal, Sommersprossen, Atemwege, Gebiss',
    ],
  },
  {
    categories: ['hardware'],
    kind: 'topic',
    entries: [
      'Sicherheits, Inspektion, Umzug, Terrassen, Pfahl, Druck, Kraftstoff, Maschinenbau',
      'Chemikalien, Ätz, Präzision, magnetisch, Schutt, Riss, Stamm, Elektrowerkzeug, Dichtheit, Sperre, Feuchtigkeitssperre',
      'Ruß, Späne, Sägemehl, Funken, brennbar, Asbest, Radon, Kohlenmonoxid, Hochwasser, Zünd, Rändel, Graben, Straßenbau, Gerüstbau, Tiefbau, Hochbau, Innenausbau',
      'Gehrung, Nut, Fase, Falz, Zapfen, Schwalbenschwanz, Spalt, Ausgleich, Abstand, Distanz, Dehnung, Lenk',
      'Wasserversorgung, Multifunktions, konvex, Verkehrs, Verriegelung, Schließ, Bedien, Dachboden, Veranda, Kran',
    ],
  },
  {
    categories: ['pharmacy'],
    kind: 'topic',
    entries: ['Tag und Nacht', 'Hand und Nagel'],
  },
  {
    categories: ['other'],
    kind: 'topic',
    entries: [
      'EDV, Netzwerk, Ethernet, WLAN, Bluetooth, Multimedia, Stereo, HiFi, Heimkino, Foto, Aufnahme, Projektion, Streaming, Gaming, Satelliten, Mobilfunk, Blickschutz, Daten',
      'Esszimmer, Schlafzimmer, Wohnzimmer, Kinderzimmer, Büro, gepolstert, dekorativ',
      'Zeichen, Experimentier, Lern, Motorik, Zauber, Miniatur, ferngesteuert, aufblasbar, Musik',
      'Braut, Hochzeit, Umstands, Radsport, Tanz, Ballett',
    ],
  },
];
