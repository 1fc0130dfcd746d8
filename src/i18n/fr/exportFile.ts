import type { exportFile as english } from '../en/exportFile';
import type { Translation } from '../translation';

export const exportFile: Translation<typeof english> = {
  link: 'Exporter en CSV',
  title_one: '{{count, number}} disque, un seul fichier',
  title_other: '{{count, number}} disques, un seul fichier',
  message: 'Gardez une sauvegarde ou emportez votre collection ailleurs, même sans connexion.',
  facts: {
    photos: {
      label: 'Les photos ne sont pas incluses',
      description: 'Vos photos de jaquettes restent dans l’app.',
    },
    fields: {
      label: 'Tout le reste y est',
      description: 'Codes-barres, formats, quantités, états, prix, dates, notes et favoris.',
    },
    spreadsheet: {
      label: 'S’ouvre dans votre tableur',
      description: 'Vous pouvez aussi le réimporter dans Cinérayon.',
    },
  },
  share: 'Partager le fichier CSV',
  shared: 'Collection exportée',
  failed: {
    title: 'Le fichier n’a pas pu être partagé',
    message: 'Vérifiez l’espace libre de cet appareil et réessayez.',
  },
  unreadable: 'Impossible de lire votre collection',
  empty: {
    title: 'Rien à exporter pour l’instant',
    message: 'Ajoutez des disques à votre étagère, puis exportez-les ici en un seul fichier.',
  },
};
