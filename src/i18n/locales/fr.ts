import type { Translation } from './en';

export const fr: Translation = {
  common: {
    appName: 'Hereabouts',
    back: 'Retour',
    cancel: 'Annuler',
    delete: 'Supprimer',
    dismiss: 'Masquer',
    done: 'Terminé',
    justNow: 'à l’instant',
    tryAgain: 'Réessayer',
    undo: 'Annuler',
    itemCount_one: '{{count}} article',
    itemCount_other: '{{count}} articles',
  },
  category: {
    grocery: 'Supermarché',
    pharmacy: 'Pharmacie',
    hardware: 'Bricolage',
    bank: 'Banque',
    post_office: 'Poste',
    other: 'Autre',
  },
  list: {
    fieldLabel: 'Ajouter des articles',
    placeholder: 'Lait, piles, timbres…',
    add: 'Ajouter à la liste',
    addName: 'Ajouter {{name}}',
    share: 'Partager la liste',
    openCount_one: '{{count}} à acheter',
    openCount_other: '{{count}} à acheter',
    nothingToGet: 'Rien à acheter',
    purchased: 'Acheté',
    clear: 'Vider',
    clearLabel: 'Vider les articles achetés',
    clearsIn: 'S’efface {{time}}',
    sorting: 'Classement…',
    alsoAt: 'Aussi : {{categories}}',
    editHint: 'Ouvre les détails',
    check: 'C’est pris',
    uncheck: 'Décocher',
    emptyTitle: 'Votre liste est vide :',
    emptyBody: 'saisissez quelques articles, séparés par des virgules.',
    examples: { grocery: 'Lait', hardware: 'Piles', post_office: 'Timbres' },
    allPurchasedTitle: 'Vous avez tout',
    allPurchasedBody: 'Les articles achetés s’effacent seuls après deux jours.',
    overviewTitle: 'Des courses en vue ?',
    overviewBody:
      'Choisissez un type de magasin pour voir quoi y acheter, ou un article pour le modifier.',
  },
  toast: {
    added_one: '{{count}} ajouté',
    added_other: '{{count}} ajoutés',
    updated_one: '{{count}} quantité modifiée',
    updated_other: '{{count}} quantités modifiées',
    duplicates_one: '{{count}} déjà sur la liste',
    duplicates_other: '{{count}} déjà sur la liste',
    tooLong_one:
      '{{count}} de plus de {{limit}} caractères reste dans le champ',
    tooLong_other:
      '{{count}} de plus de {{limit}} caractères restent dans le champ',
    overflow_one: '{{count}} autre reste dans le champ ({{limit}} à la fois)',
    overflow_other:
      '{{count}} autres restent dans le champ ({{limit}} à la fois)',
    inputTooLong:
      'Cela dépasse {{limit, number}} caractères. Essayez en plusieurs fois.',
    nothingToAdd: 'Saisissez le nom d’un article à acheter',
    checked: 'Coché : « {{name}} »',
    deleted: 'Supprimé : « {{name}} »',
    restored: 'De retour sur la liste : « {{name}} »',
    cleared_one: '{{count}} article retiré',
    cleared_other: '{{count}} articles retirés',
    correctionRemoved: 'Correction retirée pour « {{name}} »',
    nothingToShare: 'Ajoutez d’abord un article à partager',
    shareFailed: 'Le partage a échoué. Réessayez.',
    settingsFailed:
      'Impossible d’ouvrir les réglages. Ouvrez-les depuis l’écran d’accueil.',
  },
  notice: {
    writeErrorTitle:
      'Vos dernières modifications ne sont pas encore enregistrées',
    writeErrorBody:
      'Laissez Hereabouts ouvert pendant qu’il réessaie. Libérer de l’espace peut aider.',
    unreadableTitle_one: '{{count}} article enregistré est illisible',
    unreadableTitle_other: '{{count}} articles enregistrés sont illisibles',
    unreadableBody:
      'Rien n’a été effacé et le reste de votre liste est intact.',
    localOnlyTitle: 'Votre liste n’est que sur cet appareil',
    localOnlyBody:
      'Connectez-vous à iCloud et activez iCloud Drive, ou associez un appareil.',
    accountChangedTitle: 'Votre compte cloud a une autre liste',
    accountChangedBody:
      'La synchronisation attend que vous choisissiez quoi garder.',
    choose: 'Choisir',
  },
  item: {
    title: 'Article',
    name: 'Nom',
    quantity: 'Quantité',
    categories: 'Où l’acheter',
    note: 'Note',
    notePlaceholder: 'Marque, taille, tout détail utile',
    save: 'Enregistrer',
    source: {
      dictionary: 'Classé par le dictionnaire intégré',
      ai: 'Classé par l’IA de votre appareil',
      user: 'Classé par vous',
      none: 'Pas encore classé. Choisissez où l’acheter.',
    },
    error: {
      empty: 'Donnez-lui un nom.',
      tooLong: '{{limit}} caractères au maximum.',
      duplicate: 'C’est déjà sur votre liste.',
    },
    discardTitle: 'Abandonner les modifications ?',
    discardBody: 'L’article reste tel qu’il était.',
    discard: 'Abandonner',
    keepEditing: 'Continuer',
    deletedTitle: 'Cet article a été supprimé',
    deletedBody: 'Il a été retiré ailleurs pendant que vous le consultiez.',
    restoreAndSave: 'Restaurer et enregistrer',
  },
  nearby: {
    title: 'Quoi acheter ici ?',
    locating: 'Recherche du magasin…',
    locateAgain: 'Chercher à nouveau',
    distance: '{{distance}} m',
    distanceAway: '{{category}} · à {{distance}} m',
    chosenByYou: 'Votre choix',
    progress: '{{purchasedCount}} sur {{totalCount}}',
    progressLabel: 'Articles achetés ici',
    otherStores: 'Pas ce magasin ?',
    anotherKind: 'Autre type de magasin',
    pickerTitle: 'Où faites-vous vos courses ?',
    nothing: 'Rien',
    roughTitle: 'Position approximative',
    roughBody:
      'Ce n’est peut-être pas votre magasin. Voyez les autres ci-dessous.',
    roughNoStoreBody:
      'La position est approximative, nous l’avons peut-être manqué. Choisissez le type de magasin ci-dessous.',
    emptyTitle: {
      grocery: 'Rien sur votre liste pour un supermarché.',
      pharmacy: 'Rien sur votre liste pour une pharmacie.',
      hardware: 'Rien sur votre liste pour un magasin de bricolage.',
      bank: 'Rien sur votre liste pour une banque.',
      post_office: 'Rien sur votre liste pour un bureau de poste.',
    },
    emptyBody: 'Vous pouvez passer votre chemin.',
    allDoneTitle: 'Tout est fait ici',
    allDoneBody: 'Vous avez tout pris dans ce magasin.',
    unsorted_one: '{{count}} article n’est pas encore classé',
    unsorted_other: '{{count}} articles ne sont pas encore classés',
    openSettings: 'Ouvrir les réglages',
    failure: {
      noStore: {
        title: 'Aucun magasin reconnu à proximité',
        body: 'Nous n’en connaissons aucun à moins de {{radiusM}} m. Choisissez le type de magasin ci-dessous.',
      },
      denied: {
        title: 'Localisation non autorisée',
        body: 'Hereabouts ne consulte votre position que lorsque vous touchez le bouton, pour trouver votre magasin. Elle n’est jamais enregistrée.',
      },
      servicesOff: {
        title: 'La localisation est désactivée',
        body: 'Activez la localisation de cet appareil pour trouver votre magasin. Votre position n’est jamais enregistrée.',
      },
      offline: {
        title: 'Vous êtes hors ligne',
        body: 'Trouver le magasin demande une connexion. Pas votre liste : choisissez le type de magasin ci-dessous.',
      },
      lookupFailed: {
        title: 'Recherche des magasins impossible',
        body: 'Réessayez, ou choisissez le type de magasin ci-dessous.',
      },
      timeout: {
        title: 'Cela prend trop de temps',
        body: 'Le signal peut être faible à l’intérieur. Réessayez, ou choisissez le type de magasin ci-dessous.',
      },
    },
  },
  sync: {
    short: {
      synced: 'À jour',
      syncing: 'Envoi',
      offline: 'Hors ligne',
      unavailable: 'Sans synchro',
    },
    title: {
      synced: 'Tout est à jour',
      syncing: 'Synchronisation…',
      offline: 'Hors ligne',
      unavailable: 'Synchronisation désactivée',
    },
    pending_one: '{{count}} modification en attente',
    pending_other: '{{count}} modifications en attente',
    lastSync: 'Synchronisé {{time}}',
    neverSynced: 'Pas encore synchronisé',
    encrypted: 'Chiffré',
    syncNowHint: 'Synchronise maintenant',
    onlyThisDevice: 'Cet appareil uniquement',
    problem: {
      noNetwork: 'Pas de connexion. Les modifications partiront à son retour.',
      serverUnreachable: 'Le serveur ne répond pas. Nous continuons d’essayer.',
      rateLimited: 'Le serveur est occupé. Nous réessaierons bientôt.',
      accessRefused:
        'Le serveur a refusé cet appareil. Votre liste est en sécurité ici.',
      signedOut:
        'Aucune session iCloud n’est ouverte, ou iCloud Drive est désactivé.',
      keyUnreadable:
        'La clé est illisible. Déverrouillez votre appareil et réessayez.',
      accountChanged:
        'Votre compte cloud a une autre liste. Choisissez quoi garder.',
      listFull:
        'La liste synchronisée est pleine. Les nouveaux articles restent sur cet appareil.',
      recordRefused:
        'Le serveur a refusé une modification. Elle reste sur cet appareil.',
    },
  },
  settings: {
    title: 'Réglages',
    sync: 'Synchronisation',
    radius: 'Chercher les magasins à moins de',
    sorting: 'Classement',
    ai: 'Classer l’inhabituel avec l’IA',
    aiDetail: 'Fonctionne sur cet appareil uniquement',
    general: 'Général',
    deletedDetail: 'Conservés 30 jours',
    privacyDetail: 'Ni compte, ni publicité, ni suivi',
    credit: 'Données des magasins © les contributeurs d’OpenStreetMap',
  },
  language: {
    title: 'Langue',
    system: 'Celle de l’appareil',
    footnote:
      'Les noms d’articles sont compris dans cette langue et en anglais.',
  },
  corrections: {
    title: 'Vos corrections',
    none: 'Aucune pour l’instant',
    emptyTitle: 'Aucune correction',
    emptyBody:
      'Changez l’endroit où s’achète un article, et Hereabouts s’en souviendra.',
    remove: 'Retirer la correction pour {{name}}',
    reset: 'Tout réinitialiser',
    resetTitle: 'Réinitialiser toutes les corrections ?',
    resetBody:
      'Le dictionnaire classera de nouveau les prochains articles, sur tous vos appareils. Ceux de votre liste ne changent pas.',
    resetConfirm: 'Réinitialiser',
  },
  deleted: {
    title: 'Supprimés récemment',
    emptyTitle: 'Rien ici',
    emptyBody:
      'Les articles supprimés restent ici 30 jours, au cas où vous les voudriez.',
    deletedAt: 'Supprimé {{time}}',
    purchasedAt: 'Acheté {{time}}',
    restore: 'Restaurer',
    restoreLabel: 'Restaurer {{name}}',
  },
  link: {
    title: 'Associer un appareil',
    showTab: 'Voir le code',
    enterTab: 'Saisir un code',
    showBody:
      'Scannez ceci avec votre autre appareil, ou saisissez-y le code dans Hereabouts.',
    qrLabel: 'Code QR d’association',
    warning: 'Toute personne qui a ce code peut voir et modifier votre liste.',
    noCodeTitle: 'Pas encore de code',
    noCodeBody:
      'Créez un code pour synchroniser cette liste sans compte cloud.',
    createCode: 'Créer un code',
    enterBody:
      'Sur votre autre appareil, ouvrez Réglages, puis « Associer un appareil », et saisissez son code ici.',
    codeLabel: 'Code',
    invalidCode: 'Ce code est incorrect. Vérifiez votre saisie.',
    ownCode: 'Cet appareil utilise déjà ce code.',
    join: 'Associer cet appareil',
    confirmTitle: 'Rejoindre cette liste ?',
    confirmBody:
      'Vos articles y seront ajoutés, et tout appareil ayant ce code pourra les voir. N’utilisez que le code d’un de vos appareils ou d’une personne de confiance.',
    confirm: 'Associer et fusionner',
    linkedTitle: 'Appareil associé',
    linkedBody:
      'Les deux listes fusionnent. Désormais, les modifications apparaissent sur les deux appareils.',
    failed: 'Cela n’a pas fonctionné et rien n’a changé. Réessayez.',
    unlink: 'Dissocier les autres',
    unlinkTitle: 'Dissocier les autres appareils ?',
    unlinkBody:
      'Vous obtenez un nouveau code. Les appareils associés par l’ancien gardent leur copie, mais ne se synchronisent plus avec vous. Ceux de votre compte cloud restent associés.',
    unlinkConfirm: 'Dissocier',
    unlinked: 'Les autres appareils sont dissociés',
    accountChangedBody:
      'Quelqu’un d’autre s’est peut-être connecté, ou vous avez dissocié des appareils ailleurs. Fusionner ajoute vos articles à cette liste. Remplacer les retire de cet appareil.',
    merge: 'Fusionner mes articles',
    replace: 'Remplacer mes articles',
    replaceTitle: 'Remplacer vos articles ?',
    replaceBody:
      'Vos articles et corrections sont retirés de cet appareil, et la liste du compte prend leur place.',
    replaceConfirm: 'Remplacer',
  },
  privacy: {
    title: 'Confidentialité',
    headline: 'Votre liste est à vous',
    intro: 'Ni compte, ni publicité, ni statistiques.',
    device: {
      title: 'Sur votre appareil',
      body: 'Votre liste, vos corrections et vos réglages. Les articles y sont aussi classés, avec ou sans IA.',
    },
    server: {
      title: 'Sur le serveur',
      body: 'Une copie chiffrée que seuls vos appareils peuvent lire. Le serveur voit le nombre d’entrées, le moment où elles changent et un identifiant aléatoire par appareil. Les entrées supprimées disparaissent après 30 jours.',
    },
    key: {
      title: 'Votre clé',
      body: 'Elle passe par le trousseau iCloud, votre sauvegarde Android ou un code que vous montrez. Nous ne l’avons jamais.',
    },
    location: {
      title: 'Votre position',
      body: 'Envoyée à notre serveur quand vous touchez « Quoi acheter ici ? », uniquement pour chercher des magasins. Elle n’est ni enregistrée, ni journalisée, ni liée à votre liste.',
    },
    watch: {
      title: 'Votre montre',
      body: 'Elle reçoit la liste de votre téléphone. Sur Wear OS, cela peut passer par les serveurs de Google.',
    },
    credit:
      'Données des magasins © les contributeurs d’OpenStreetMap, sous Open Database License : openstreetmap.org/copyright',
  },
  crash: {
    render: {
      title: 'Un problème est survenu',
      body: 'Votre liste est intacte. Reprenons où vous en étiez.',
    },
    load: {
      title: 'Impossible d’ouvrir votre liste',
      body: 'Rien n’a été modifié ni effacé. Réessayez, ou mettez Hereabouts à jour.',
    },
  },
};
