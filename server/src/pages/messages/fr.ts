import type { en } from './en.js';

export const fr: typeof en = {
  locale: 'fr-FR',
  signOut: 'Se déconnecter',
  signIn: {
    title: 'Connexion',
    heading: 'Votre étagère, sur tous vos écrans',
    appIntroduction:
      'Connectez-vous pour sauvegarder votre collection et la retrouver sur tous vos appareils.',
    webIntroduction:
      'Connectez-vous avec l’adresse utilisée dans l’application pour voir votre collection ici.',
    emailLabel: 'Adresse e-mail',
    emailPlaceholder: 'vous@exemple.fr',
    submit: 'Recevoir un code',
    note: 'Pas de mot de passe. Si vous n’avez pas de compte, il est créé quand vous saisissez le code.',
    errors: {
      invalid_email: 'Saisissez une adresse complète, comme vous@exemple.fr.',
      rate_limited: 'Trop de codes ont été demandés. Réessayez dans une heure.',
      mail_unavailable:
        'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse et réessayez dans un instant.',
    },
  },
  code: {
    heading: 'Consultez vos e-mails',
    sentTo: (digitCount) => `Nous avons envoyé un code à ${digitCount} chiffres à`,
    resentTo: 'Nous avons envoyé un nouveau code à',
    label: 'Code de connexion',
    submit: 'Se connecter',
    resend: 'Renvoyer un code',
    changeEmail: 'Changer d’adresse',
    note: (minutes) =>
      `Le code est valable ${minutes} minutes. Introuvable\u00a0? Regardez dans les indésirables.`,
    errors: {
      malformed_code: 'Saisissez tous les chiffres du code.',
      wrong_code: 'Ce n’est pas le code envoyé. Vérifiez le dernier e-mail et réessayez.',
      expired_code: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    },
  },
  email: {
    subject: (code) => `${code} est votre code Cinérayon`,
    heading: 'Votre code de connexion',
    instruction: (minutes) =>
      `Saisissez ce code sur la page de connexion. Il est valable une fois, pendant ${minutes} minutes.`,
    warning: 'Ne communiquez jamais ce code. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
    tagline: 'Vos films et séries, bien rangés.',
  },
  errors: {
    expired: {
      heading: 'Cette page a expiré',
      advice: 'Réessayez. Si cela se reproduit, autorisez les cookies pour ce site.',
    },
    invalidLink: {
      heading: 'Ce lien ne fonctionne pas',
      advice: 'Fermez cette fenêtre et recommencez la connexion depuis l’application.',
    },
    notFound: {
      heading: 'Introuvable sur votre étagère',
      advice: 'Ce disque a peut-être été supprimé, ou l’adresse est incomplète.',
    },
    unavailable: {
      heading: 'De retour dans un instant',
      advice:
        'Cinérayon ne répond pas pour le moment. Rien n’est perdu\u00a0: réessayez dans quelques minutes.',
    },
    restart: 'Recommencer',
    openCollection: 'Ouvrir ma collection',
  },
  refusal: {
    freeHeading: 'L’accès web fait partie de Premium',
    expiredHeading: 'Votre abonnement a pris fin',
    explanation:
      'Votre collection est intacte et reste synchronisée avec l’application. Pour la voir ici\u00a0:',
    openApp: 'Ouvrez Cinérayon sur votre téléphone ou tablette',
    choosePlan: 'Choisissez une formule dans les Réglages',
    retry: 'Vérifier à nouveau',
  },
  collection: {
    heading: 'Collection',
    itemCount: (count) => (count < 2 ? 'disque' : 'disques'),
    find: 'Chercher sur mon étagère',
    findAction: 'Chercher',
    filterLabel: 'Afficher',
    all: 'Tout',
    favorites: 'Favoris',
    sortLabel: 'Trier par',
    sorts: { title: 'Titre', added: 'Ajout', year: 'Année', format: 'Format' },
    sortCaptions: {
      title: 'par titre',
      added: 'par date d’ajout',
      year: 'par année de sortie',
      format: 'par format',
    },
    pagination: 'Pages',
    pageNumber: (page, pageCount) => `Page ${page} sur ${pageCount}`,
    previous: 'Page précédente',
    next: 'Page suivante',
    emptyHeading: 'Votre étagère est vide',
    emptyAdvice: 'Scannez un disque dans l’application, avec ce compte, et il apparaîtra ici.',
    noMatchHeading: 'Aucun résultat',
    noMatchAdvice: 'Essayez un autre titre ou code-barres, ou parcourez toute l’étagère.',
    showAll: 'Tout afficher',
  },
  item: {
    owned: (quantity) => `Possédé ×${quantity}`,
    favorite: 'Favori',
    watched: 'Déjà vu',
    notes: 'Notes',
    purchasePrice: 'Prix payé',
    purchaseDate: 'Acheté le',
    condition: 'État',
    addedAt: 'Ajouté le',
    editionName: 'Édition',
    includedTitles: 'Contient',
    barcode: 'Code-barres',
    publisher: 'Éditeur',
    region: 'Zone',
    releaseDate: 'Sortie du disque',
  },
  formats: { dvd: 'DVD', bluray: 'Blu-ray', uhd4k: '4K UHD' },
  conditions: { new: 'Neuf', good: 'Bon', worn: 'Usé', damaged: 'Abîmé' },
};
