import type { manualEntry as english } from '../en/manualEntry';
import type { Translation } from '../translation';

export const manualEntry: Translation<typeof english> = {
  heading: 'Saisie manuelle',
  unknownBarcode: 'Ce code-barres n’est pas au catalogue',
  unknownBarcodeMessage: 'Saisissez le titre pour voir si vous l’avez déjà.',
  searchCatalog: 'Chercher dans le catalogue',
  title: 'Titre',
  titlePlaceholder: 'Comme sur le boîtier',
  barcode: 'Code-barres',
  year: 'Année du film',
  yourCopy: 'Votre exemplaire',
  suggestions: 'Dans le catalogue',
  suggestionsFailed: 'Le catalogue est injoignable. Vous pouvez enregistrer ce titre tel quel.',
  noSuggestions: 'Ce titre n’est pas au catalogue.',
  linkedTitles: 'Dans ce boîtier',
  unlink: 'Retirer {{title}}',
  addTitle: 'Ajouter un autre film ou une série',
  seasons: 'Quelles saisons\u00a0?',
  moreSeasons: 'Plus de saisons',
  seasonTitle: '{{title}}\u00a0: {{seasons}}',
  errors: {
    titleRequired: 'Saisissez le titre.',
    titleTooLong: 'Un titre est limité à {{max}} caractères.',
    barcode: 'Vérifiez les 8, 12 ou 13 chiffres, ou laissez vide.',
    year: 'Saisissez une année de {{min}} à {{max}}.',
  },
};
