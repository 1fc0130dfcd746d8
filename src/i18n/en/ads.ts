export const ads = {
  label: 'Advertisement',
  tag: 'Ad',
  action: 'Learn more',
  headlines: {
    noAds: 'Your shelf, without ads',
    offline: 'Add discs with no signal',
    stats: 'Your shelf in figures',
    prices: 'Know the fair price',
    filters: 'Filter by format and year',
    favorites: 'Star your favorites',
    web: 'Your shelf on a big screen',
  },
};
