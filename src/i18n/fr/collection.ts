import type { collection as english } from '../en/collection';
import type { Translation } from '../translation';

export const collection: Translation<typeof english> = {
  itemCount_one: '{{total}} disque',
  itemCount_other: '{{total}} disques',
  matchCount: '{{matches}} sur {{total}}',
  ownedCount: 'Possédé ×{{quantity}}',
  favorite: 'Favori',
  find: 'Chercher sur mon étagère',
  closeFind: 'Fermer la recherche',
  alphabetIndex: 'Aller à une lettre',
  loadFailed: 'Impossible de lire votre collection',
  empty: {
    title: 'Votre étagère est vide',
    message:
      'Scannez le code-barres au dos d’un boîtier. Vous n’achèterez plus jamais deux fois le même disque.',
    scan: 'Scanner',
    search: 'Rechercher',
  },
  noFindMatch: {
    title: 'Introuvable sur votre étagère',
    message:
      'Aucun titre ne contient «\u00a0{{text}}\u00a0». Vérifiez l’orthographe ou essayez un seul mot.',
    searchCatalog: 'Chercher dans le catalogue',
  },
  noFilterMatch: {
    title: 'Aucun disque ne correspond',
    message: 'Retirez un filtre ou affichez toute votre étagère.',
    clear: 'Effacer les filtres',
  },
  sort: {
    open: 'Trier',
    title: 'Trier par',
    direction: 'Ordre',
    titleKey: {
      label: 'Titre',
      caption: 'par titre',
      ascending: 'De A à Z',
      descending: 'De Z à A',
    },
    addedKey: {
      label: 'Date d’ajout',
      caption: 'par ajout',
      ascending: 'Plus anciens',
      descending: 'Plus récents',
    },
    yearKey: {
      label: 'Année de sortie',
      caption: 'par année',
      ascending: 'Plus anciens',
      descending: 'Plus récents',
    },
    formatKey: {
      label: 'Format',
      caption: 'par format',
      ascending: 'DVD d’abord',
      descending: '4K d’abord',
    },
  },
  filters: {
    all: 'Tout',
    format: 'Format',
    genre: 'Genre',
    favorites: 'Favoris',
    watched: 'Vus',
    isWatched: 'Déjà vus',
    isUnwatched: 'Pas encore vus',
  },
};
