export const FORMATS = ['dvd', 'bluray', 'uhd4k'] as const;
export type Format = (typeof FORMATS)[number];

export const MEDIA_TYPES = ['movie', 'tv'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const CONDITIONS = ['new', 'good', 'worn', 'damaged'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const GENRES = [
  'action',
  'adventure',
  'animation',
  'comedy',
  'crime',
  'documentary',
  'drama',
  'family',
  'fantasy',
  'history',
  'horror',
  'music',
  'mystery',
  'romance',
  'science_fiction',
  'thriller',
  'war',
  'western',
] as const;
export type Genre = (typeof GENRES)[number];
