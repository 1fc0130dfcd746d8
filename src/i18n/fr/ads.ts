import type { ads as english } from '../en/ads';
import type { Translation } from '../translation';

export const ads: Translation<typeof english> = {
  label: 'Publicité',
  tag: 'Pub',
  action: 'Découvrir',
  headlines: {
    noAds: 'Votre étagère, sans pub',
    offline: 'Cataloguez sans réseau',
    stats: 'Votre étagère en chiffres',
    prices: 'Achetez au juste prix',
    filters: 'Filtrez par format et année',
    favorites: 'Retrouvez vos favoris',
    web: 'Votre étagère sur le web',
  },
};
