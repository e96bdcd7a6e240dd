import type { Translation } from './en';

export const de: Translation = {
  common: {
    appName: 'Hereabouts',
    back: 'Zurück',
    cancel: 'Abbrechen',
    delete: 'Löschen',
    dismiss: 'Ausblenden',
    done: 'Fertig',
    justNow: 'gerade eben',
    tryAgain: 'Erneut versuchen',
    undo: 'Rückgängig',
    itemCount_one: '{{count}} Artikel',
    itemCount_other: '{{count}} Artikel',
  },
  category: {
    grocery: 'Supermarkt',
    pharmacy: 'Apotheke',
    hardware: 'Baumarkt',
    bank: 'Bank',
    post_office: 'Post',
    other: 'Sonstiges',
  },
  list: {
    fieldLabel: 'Artikel hinzufügen',
    placeholder: 'Milch, Batterien, Pflaster…',
    add: 'Zur Liste hinzufügen',
    addName: '{{name}} hinzufügen',
    share: 'Liste teilen',
    openCount_one: '{{count}} offen',
    openCount_other: '{{count}} offen',
    nothingToGet: 'Nichts offen',
    purchased: 'Gekauft',
    clear: 'Leeren',
    clearLabel: 'Gekaufte Artikel leeren',
    clearsIn: 'Verschwindet {{time}}',
    sorting: 'Wird einsortiert…',
    alsoAt: 'Auch hier: {{categories}}',
    editHint: 'Öffnet die Details',
    check: 'Hab ich',
    uncheck: 'Zurücklegen',
    emptyTitle: 'Deine Liste ist leer –',
    emptyBody: 'tippe ein paar Dinge ein, getrennt durch Kommas.',
    examples: {
      grocery: 'Milch',
      hardware: 'Batterien',
      post_office: 'Briefmarken',
    },
    allPurchasedTitle: 'Das war alles',
    allPurchasedBody: 'Gekauftes verschwindet nach zwei Tagen von selbst.',
    overviewTitle: 'Einkauf geplant?',
    overviewBody:
      'Wähle eine Art von Geschäft, um zu sehen, was du dort brauchst, oder einen Artikel, um ihn zu bearbeiten.',
  },
  toast: {
    added_one: '{{count}} hinzugefügt',
    added_other: '{{count}} hinzugefügt',
    updated_one: '{{count}} Menge geändert',
    updated_other: '{{count}} Mengen geändert',
    duplicates_one: '{{count}} schon auf der Liste',
    duplicates_other: '{{count}} schon auf der Liste',
    tooLong_one: '{{count}} über {{limit}} Zeichen, bleibt im Feld',
    tooLong_other: '{{count}} über {{limit}} Zeichen, bleiben im Feld',
    overflow_one: '{{count}} weiterer bleibt im Feld ({{limit}} auf einmal)',
    overflow_other: '{{count}} weitere bleiben im Feld ({{limit}} auf einmal)',
    inputTooLong:
      'Das sind über {{limit, number}} Zeichen. Versuche es in kleineren Teilen.',
    nothingToAdd: 'Tippe ein, was du kaufen möchtest',
    checked: '„{{name}}“ abgehakt',
    deleted: '„{{name}}“ gelöscht',
    restored: '„{{name}}“ ist wieder auf deiner Liste',
    cleared_one: '{{count}} Artikel entfernt',
    cleared_other: '{{count}} Artikel entfernt',
    correctionRemoved: 'Korrektur für „{{name}}“ entfernt',
    nothingToShare: 'Füge zuerst etwas zum Teilen hinzu',
    shareFailed: 'Teilen hat nicht geklappt. Versuche es erneut.',
    settingsFailed:
      'Die Einstellungen ließen sich nicht öffnen. Öffne sie vom Startbildschirm aus.',
  },
  notice: {
    writeErrorTitle: 'Deine letzten Änderungen sind noch nicht gesichert',
    writeErrorBody:
      'Lass Hereabouts geöffnet, es versucht es weiter. Mehr freier Speicher kann helfen.',
    unreadableTitle_one: '{{count}} gesicherter Artikel ist nicht lesbar',
    unreadableTitle_other: '{{count}} gesicherte Artikel sind nicht lesbar',
    unreadableBody:
      'Nichts wurde gelöscht, und der Rest deiner Liste ist in Ordnung.',
    localOnlyTitle: 'Deine Liste ist nur auf diesem Gerät',
    localOnlyBody:
      'Melde dich bei iCloud an und aktiviere iCloud Drive, oder verknüpfe ein Gerät.',
    accountChangedTitle: 'Dein Cloud-Konto hat eine andere Liste',
    accountChangedBody:
      'Der Abgleich pausiert, bis du wählst, was bleiben soll.',
    choose: 'Auswählen',
  },
  item: {
    title: 'Artikel',
    name: 'Name',
    quantity: 'Menge',
    categories: 'Wo es das gibt',
    note: 'Notiz',
    notePlaceholder: 'Marke, Größe, alles Wichtige',
    save: 'Sichern',
    source: {
      dictionary: 'Vom eingebauten Wörterbuch einsortiert',
      ai: 'Von der KI auf deinem Gerät einsortiert',
      user: 'Von dir einsortiert',
      none: 'Noch nicht einsortiert. Wähle, wo du es kaufst.',
    },
    error: {
      empty: 'Gib einen Namen ein.',
      tooLong: 'Höchstens {{limit}} Zeichen.',
      duplicate: 'Das steht schon auf deiner Liste.',
    },
    discardTitle: 'Änderungen verwerfen?',
    discardBody: 'Der Artikel bleibt, wie er war.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
    deletedTitle: 'Dieser Artikel wurde gelöscht',
    deletedBody: 'Er wurde woanders entfernt, während du ihn geöffnet hattest.',
    restoreAndSave: 'Zurückholen und sichern',
  },
  nearby: {
    title: 'Was gibt’s hier?',
    locating: 'Geschäft wird gesucht…',
    locateAgain: 'Erneut suchen',
    distance: '{{distance}} m',
    distanceAway: '{{category}} · {{distance}} m entfernt',
    chosenByYou: 'Von dir gewählt',
    progress: '{{purchasedCount}} von {{totalCount}}',
    progressLabel: 'Hier gekaufte Artikel',
    otherStores: 'Nicht dieses Geschäft?',
    anotherKind: 'Andere Art von Geschäft',
    pickerTitle: 'Wo kaufst du ein?',
    nothing: 'Nichts',
    roughTitle: 'Standort ist ungenau',
    roughBody:
      'Vielleicht ist das nicht dein Geschäft. Sieh dir unten die anderen an.',
    roughNoStoreBody:
      'Der Standort ist ungenau, vielleicht haben wir es übersehen. Wähle unten die Art des Geschäfts.',
    emptyTitle: {
      grocery: 'Nichts auf deiner Liste für einen Supermarkt.',
      pharmacy: 'Nichts auf deiner Liste für eine Apotheke.',
      hardware: 'Nichts auf deiner Liste für einen Baumarkt.',
      bank: 'Nichts auf deiner Liste für eine Bank.',
      post_office: 'Nichts auf deiner Liste für die Post.',
    },
    emptyBody: 'Hier kannst du einfach weitergehen.',
    allDoneTitle: 'Hier ist alles erledigt',
    allDoneBody: 'Du hast alles aus diesem Geschäft.',
    unsorted_one: '{{count}} Artikel ist noch nicht einsortiert',
    unsorted_other: '{{count}} Artikel sind noch nicht einsortiert',
    openSettings: 'Einstellungen öffnen',
    failure: {
      noStore: {
        title: 'Kein Geschäft in der Nähe erkannt',
        body: 'Im Umkreis von {{radiusM}} m kennen wir keins. Wähle unten die Art des Geschäfts.',
      },
      denied: {
        title: 'Standort nicht erlaubt',
        body: 'Hereabouts nutzt deinen Standort nur, wenn du tippst, um dein Geschäft zu finden. Er wird nie gespeichert.',
      },
      servicesOff: {
        title: 'Standort ist ausgeschaltet',
        body: 'Schalte die Ortung auf diesem Gerät ein, um dein Geschäft zu finden. Dein Standort wird nie gespeichert.',
      },
      offline: {
        title: 'Du bist offline',
        body: 'Die Suche braucht eine Verbindung, deine Liste nicht: Wähle unten die Art des Geschäfts.',
      },
      lookupFailed: {
        title: 'Suche nach Geschäften fehlgeschlagen',
        body: 'Versuche es erneut oder wähle unten die Art des Geschäfts.',
      },
      timeout: {
        title: 'Das hat zu lange gedauert',
        body: 'Drinnen ist das Signal oft schwach. Versuche es erneut oder wähle unten die Art des Geschäfts.',
      },
    },
  },
  sync: {
    short: {
      synced: 'Aktuell',
      syncing: 'Abgleich',
      offline: 'Offline',
      unavailable: 'Abgleich aus',
    },
    title: {
      synced: 'Alles aktuell',
      syncing: 'Wird abgeglichen…',
      offline: 'Offline',
      unavailable: 'Abgleich ist aus',
    },
    pending_one: '{{count}} Änderung wartet',
    pending_other: '{{count}} Änderungen warten',
    lastSync: 'Zuletzt {{time}}',
    neverSynced: 'Noch nicht abgeglichen',
    encrypted: 'Verschlüsselt',
    syncNowHint: 'Gleicht jetzt ab',
    onlyThisDevice: 'Nur dieses Gerät',
    problem: {
      noNetwork:
        'Keine Verbindung. Änderungen werden gesendet, sobald du online bist.',
      serverUnreachable: 'Der Server antwortet nicht. Wir versuchen es weiter.',
      rateLimited:
        'Der Server ist ausgelastet. Wir versuchen es gleich wieder.',
      accessRefused:
        'Der Server hat dieses Gerät abgelehnt. Deine Liste ist hier sicher.',
      signedOut:
        'Du bist nicht bei iCloud angemeldet, oder iCloud Drive ist aus.',
      keyUnreadable:
        'Der Schlüssel ließ sich nicht lesen. Entsperre dein Gerät und versuche es erneut.',
      accountChanged:
        'Dein Cloud-Konto hat eine andere Liste. Wähle, was bleiben soll.',
      listFull:
        'Die abgeglichene Liste ist voll. Neue Artikel bleiben auf diesem Gerät.',
      recordRefused:
        'Der Server hat eine Änderung abgelehnt. Sie bleibt auf diesem Gerät.',
    },
  },
  settings: {
    title: 'Einstellungen',
    sync: 'Abgleich',
    radius: 'Geschäfte suchen im Umkreis von',
    sorting: 'Einsortieren',
    ai: 'Unbekanntes mit KI einsortieren',
    aiDetail: 'Läuft nur auf diesem Gerät',
    general: 'Allgemein',
    deletedDetail: 'Bleibt 30 Tage erhalten',
    privacyDetail: 'Kein Konto, keine Werbung, kein Tracking',
    credit: 'Geschäftsdaten © OpenStreetMap-Mitwirkende',
  },
  language: {
    title: 'Sprache',
    system: 'Wie das Gerät',
    footnote:
      'Artikelnamen werden in dieser Sprache und auf Englisch verstanden.',
  },
  corrections: {
    title: 'Deine Korrekturen',
    none: 'Noch keine',
    emptyTitle: 'Noch keine Korrekturen',
    emptyBody:
      'Ändere, wo es einen Artikel gibt, und Hereabouts merkt es sich fürs nächste Mal.',
    remove: 'Korrektur für {{name}} entfernen',
    reset: 'Alle zurücksetzen',
    resetTitle: 'Alle Korrekturen zurücksetzen?',
    resetBody:
      'Neue Artikel sortiert wieder das Wörterbuch ein, auf all deinen Geräten. Artikel auf deiner Liste bleiben, wie sie sind.',
    resetConfirm: 'Zurücksetzen',
  },
  deleted: {
    title: 'Zuletzt gelöscht',
    emptyTitle: 'Hier ist nichts',
    emptyBody:
      'Gelöschte Artikel warten hier 30 Tage, falls du sie zurückhaben möchtest.',
    deletedAt: 'Gelöscht {{time}}',
    purchasedAt: 'Gekauft {{time}}',
    restore: 'Zurückholen',
    restoreLabel: '{{name}} zurückholen',
  },
  link: {
    title: 'Gerät verknüpfen',
    showTab: 'Code zeigen',
    enterTab: 'Code eingeben',
    showBody:
      'Scanne dies mit der Kamera deines anderen Geräts oder gib den Code dort in Hereabouts ein.',
    qrLabel: 'QR-Code zum Verknüpfen',
    warning: 'Wer diesen Code hat, kann deine Liste sehen und ändern.',
    noCodeTitle: 'Noch kein Code',
    noCodeBody:
      'Erstelle einen Code, um diese Liste ohne Cloud-Konto abzugleichen.',
    createCode: 'Code erstellen',
    enterBody:
      'Öffne auf deinem anderen Gerät die Einstellungen, dann „Gerät verknüpfen“, und gib seinen Code hier ein.',
    codeLabel: 'Code',
    invalidCode: 'Der Code stimmt nicht. Prüfe ihn auf Tippfehler.',
    ownCode: 'Dieses Gerät nutzt den Code bereits.',
    join: 'Dieses Gerät verknüpfen',
    confirmTitle: 'Mit dieser Liste verknüpfen?',
    confirmBody:
      'Deine Artikel werden mit ihr zusammengeführt, und jedes Gerät mit diesem Code kann sie sehen. Nutze nur Codes von deinen eigenen Geräten oder von jemandem, dem du vertraust.',
    confirm: 'Listen verbinden',
    linkedTitle: 'Verknüpft',
    linkedBody:
      'Beide Listen werden zusammengeführt. Ab jetzt erscheinen Änderungen auf beiden Geräten.',
    failed:
      'Das hat nicht geklappt, und nichts wurde geändert. Versuche es erneut.',
    unlink: 'Andere Geräte trennen',
    unlinkTitle: 'Andere Geräte trennen?',
    unlinkBody:
      'Du bekommst einen neuen Code. Geräte mit dem alten behalten ihre Kopie, gleichen sich aber nicht mehr mit dir ab. Geräte in deinem Cloud-Konto bleiben verknüpft.',
    unlinkConfirm: 'Trennen',
    unlinked: 'Andere Geräte sind getrennt',
    accountChangedBody:
      'Vielleicht hat sich jemand anderes angemeldet, oder du hast woanders Geräte getrennt. Übernehmen fügt deine Artikel dieser Liste hinzu. Ersetzen entfernt sie von diesem Gerät.',
    merge: 'Meine Artikel übernehmen',
    replace: 'Meine Artikel ersetzen',
    replaceTitle: 'Deine Artikel ersetzen?',
    replaceBody:
      'Deine Artikel und Korrekturen werden von diesem Gerät entfernt, und die Liste des Kontos tritt an ihre Stelle.',
    replaceConfirm: 'Ersetzen',
  },
  privacy: {
    title: 'Datenschutz',
    headline: 'Deine Liste gehört dir',
    intro: 'Kein Konto, keine Werbung, keine Analyse.',
    device: {
      title: 'Auf deinem Gerät',
      body: 'Deine Liste, Korrekturen und Einstellungen. Auch einsortiert wird hier, mit oder ohne KI.',
    },
    server: {
      title: 'Auf dem Server',
      body: 'Eine verschlüsselte Kopie, die nur deine Geräte lesen können. Der Server sieht, wie viele Einträge es gibt, wann sie sich ändern, und eine zufällige ID pro Gerät. Gelöschtes verschwindet nach 30 Tagen.',
    },
    key: {
      title: 'Dein Schlüssel',
      body: 'Er wandert über den iCloud-Schlüsselbund, deine Android-Sicherung oder einen Code, den du zeigst. Wir haben ihn nie.',
    },
    location: {
      title: 'Dein Standort',
      body: 'Geht an unseren Server, wenn du auf „Was gibt’s hier?“ tippst, nur um Geschäfte zu suchen. Er wird weder gespeichert noch protokolliert oder mit deiner Liste verbunden.',
    },
    watch: {
      title: 'Deine Uhr',
      body: 'Sie bekommt die Liste von deinem Telefon. Bei Wear OS kann das über Server von Google laufen.',
    },
    credit:
      'Geschäftsdaten © OpenStreetMap-Mitwirkende, unter der Open Database License: openstreetmap.org/copyright',
  },
  crash: {
    render: {
      title: 'Etwas ist schiefgelaufen',
      body: 'Deine Liste ist sicher. Machen wir dort weiter, wo du warst.',
    },
    load: {
      title: 'Deine Liste ließ sich nicht öffnen',
      body: 'Nichts wurde geändert oder gelöscht. Versuche es erneut oder aktualisiere Hereabouts.',
    },
  },
};
