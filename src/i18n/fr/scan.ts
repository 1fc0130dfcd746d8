import type { scan as english } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof english> = {
  hint: 'Visez le code-barres',
  hintDetail: 'Il se trouve au dos du boîtier',
  idle: 'La réponse s’affichera ici',
  torchOn: 'Allumer la lampe torche',
  torchOff: 'Éteindre la lampe torche',
  pickImage: 'Lire une image',
  typeCode: 'Saisir le code',
  findOnShelf: 'Chercher sur mon étagère',
  manualEntry: 'Saisie manuelle',
  camera: {
    undetermined: {
      title: 'Scannez un disque en une seconde',
      message:
        'Cinérayon utilise l’appareil photo pour lire les codes-barres et vous dire ce que vous avez déjà. Aucune image n’est conservée.',
      action: 'Autoriser l’appareil photo',
    },
    denied: {
      title: 'Accès à l’appareil photo désactivé',
      message:
        'Cinérayon en a besoin pour lire les codes-barres. Autorisez-le dans les réglages, ou choisissez une image du code-barres.',
      action: 'Ouvrir les réglages',
    },
    unavailable: {
      title: 'Aucun appareil photo disponible',
      message:
        'L’appareil photo n’a pas pu démarrer. Vous pouvez choisir une image ou saisir le code.',
      action: 'Réessayer',
    },
  },
  settingsFailed: 'Impossible d’ouvrir les réglages. Ouvrez-les depuis l’écran d’accueil.',
  checking: 'Recherche dans le catalogue…',
  unreadable: 'Code-barres illisible, réessayez',
  unreadableMessage:
    'Cadrez tout le code-barres, à plat et bien éclairé. Si une étiquette le cache, cherchez le titre.',
  failedMessage: 'Vous avez peut-être déjà ce disque. Réessayez avant de l’acheter.',
  codeLabel: 'Code-barres',
  codeHelp: 'Les 8, 12 ou 13 chiffres sous les barres.',
  checkCode: 'Vérifier',
  chooseEdition: 'Quelle édition\u00a0?',
  chooseBarcode: 'Quel code-barres\u00a0?',
  otherMatches_one: 'Pas celle-ci\u00a0? Voir l’autre résultat',
  otherMatches_other: 'Pas celle-ci\u00a0? Voir les {{count}} autres résultats',
  notInCatalog: 'Absent du catalogue',
  notChecked: 'Recherche impossible',
  statuses: {
    same_edition: 'Possédé',
    same_format: 'Autre édition possédée',
    other_format: 'Autre format possédé',
    partially_owned: 'Possédé en partie',
    possible_match: 'Peut-être possédé',
  },
  savedCount_one: '{{count}} ajout jusqu’ici',
  savedCount_other: '{{count}} ajouts jusqu’ici',
  undone: 'Annulé\u00a0: {{title}}',
};
