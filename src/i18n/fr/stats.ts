import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  empty: {
    title: 'Ajoutez des titres pour voir vos stats',
    message: 'Vos formats, vos genres et vos totaux s’afficheront ici au fil de vos ajouts.',
  },
  itemsOnShelf_one: 'disque',
  itemsOnShelf_other: 'disques',
  copies: '{{total}} exemplaires',
  totalSpent: 'Total dépensé',
  shelfValue: 'Valeur estimée',
  coverage_one: '{{covered}} sur {{total}} disque',
  coverage_other: '{{covered}} sur {{total}} disques',
  noPurchasePrice: 'Aucun prix saisi',
  pricesPending: 'Prix en attente',
  genres: 'Genres',
  otherGenres: 'Autres',
  percent: '{{percent}}\u00a0%',
  noGenres: 'Les genres s’affichent pour les disques liés à un titre du catalogue.',
  addedByMonth: 'Ajouts par mois',
  monthCount_one: '{{month}}\u00a0: {{count}} disque',
  monthCount_other: '{{month}}\u00a0: {{count}} disques',
  recentItems: 'Derniers ajouts',
  locked: {
    genres: 'Ceux qui dominent votre étagère',
    months: 'Votre rythme sur les 12 derniers mois',
    action: 'Débloquer toutes les stats',
  },
};
