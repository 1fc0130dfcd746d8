export const MAX_QUANTITY = 99;
export const MAX_PRICE_CENTS = 999_999;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_TITLE_LENGTH = 300;
export const MAX_INCLUDED_TITLE_COUNT = 100;
export const MAX_SEASON_NUMBER = 200;
export const MIN_YEAR = 1870;
export const MAX_YEAR = 2100;
export const MAX_COVER_BYTES = 2 * 1024 * 1024;
export const MAX_COVER_EDGE_PIXELS = 1200;

/** The most ids or items that one batch request carries. */
export const MAX_BATCH_SIZE = 500;
export const MAX_PRICE_BATCH_SIZE = 1000;
