import type { editionDetail as english } from '../en/editionDetail';
import type { Translation } from '../translation';

export const editionDetail: Translation<typeof english> = {
  addFavorite: 'Ajouter aux favoris',
  removeFavorite: 'Retirer des favoris',
  paid: 'Prix payé',
  noPrice: 'Non renseigné',
  condition: 'État',
  watched: 'Déjà vu',
  notes: 'Notes',
  barcode: 'Code-barres',
  publisher: 'Éditeur',
  region: 'Zone',
  released: 'Sortie du disque',
  added: 'Ajouté le',
  contents: 'Dans ce boîtier',
  deleteTitle: 'Supprimer «\u00a0{{title}}\u00a0»\u00a0?',
  deleteMessage_one:
    'Ce disque sera retiré de votre collection, avec ses notes, son prix et sa photo.',
  deleteMessage_other:
    'Les {{count}} exemplaires seront retirés de votre collection, avec leurs notes, leur prix et leur photo.',
  deleted: 'Supprimé\u00a0: {{title}}',
};
