import type { ads as english } from '../en/ads';
import type { Translation } from '../translation';

export const ads: Translation<typeof english> = {
  label: 'Publicité',
  tag: 'Pub',
  action: 'Découvrir',
  headlines: {
    noAds: 'Votre étagère, sans pub',
    offline: 'Ajoutez même sans réseau',
    stats: 'Votre étagère en chiffres',
    prices: 'Connaissez le juste prix',
    filters: 'Filtrez par format et année',
    favorites: 'Marquez vos favoris',
    web: 'Votre étagère sur le web',
  },
};
