import type { prices as english } from '../en/prices';
import type { Translation } from '../translation';

export const prices: Translation<typeof english> = {
  recommended: 'Prix conseillé',
  median: 'Médiane de {{count}} prix',
  notEnoughData: 'Pas assez de données',
  loading: 'Chargement…',
  needsConnection: 'Connexion requise',
  unavailable: 'Indisponible pour le moment',
};
