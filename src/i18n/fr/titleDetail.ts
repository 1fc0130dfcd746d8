import type { titleDetail as english } from '../en/titleDetail';
import type { Translation } from '../translation';

export const titleDetail: Translation<typeof english> = {
  runtimeMinutes: '{{minutes}}\u00a0min',
  runtimeHours: '{{hours}}\u00a0h\u00a0{{minutes}}',
  seasonCount_one: '{{count}} saison',
  seasonCount_other: '{{count}} saisons',
  more: 'Lire la suite',
  less: 'Réduire',
  editionCount_one: '{{count}} édition',
  editionCount_other: '{{count}} éditions',
  boxSets: 'En coffret',
  ownEditions: 'Vos éditions personnelles',
  ownedSummary: 'Sur votre étagère\u00a0: {{formats}}',
  standardEdition: 'Standard',
  add: 'Ajouter',
  ownedInFormat: 'Possédé dans ce format',
  editionActionLabel: '{{action}}\u00a0: {{edition}}',
  showMore_one: 'Voir {{count}} autre édition',
  showMore_other: 'Voir {{count}} autres éditions',
  otherEdition: {
    title: 'Je ne trouve pas mon édition',
    message: 'Ajoutez-la avec l’affiche de ce titre.',
  },
  firstEdition: {
    title: 'Ajouter votre édition',
    message: 'Le catalogue n’a encore aucune édition de ce titre.',
  },
  scannedDisc: {
    title: 'Est-ce le disque scanné\u00a0?',
    message: 'Le code-barres {{barcode}} n’est pas au catalogue.',
    add: 'L’ajouter avec ce code',
  },
  cast: 'Distribution',
  attribution: 'Informations sur les films et séries\u00a0: TMDB.',
  storedCopy: 'Fiche enregistrée sur cet appareil.',
  offline: {
    title: 'Cette fiche nécessite une connexion',
    message: 'Elle s’ouvrira dès votre retour en ligne.',
  },
  notFound: {
    title: 'Ce titre n’est plus au catalogue',
    message: 'Vos exemplaires restent sur votre étagère.',
  },
};
