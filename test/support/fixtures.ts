import { buildEdition, buildTitle } from './factories';

export const titles = {
  dune: buildTitle({
    title: 'Dune',
    tmdbId: 438631,
    year: 2021,
    runtime: 155,
    overview: 'Paul Atréides suit sa famille sur Arrakis, la planète de l’Épice.',
    genres: ['science_fiction', 'adventure'],
    cast: ['Timothée Chalamet', 'Rebecca Ferguson'],
    posterUrl: '/images/titles/dune?v=1',
  }),
  dune1984: buildTitle({ title: 'Dune', tmdbId: 841, year: 1984, genres: ['science_fiction'] }),
  matrix: buildTitle({
    title: 'Matrix',
    originalTitle: 'The Matrix',
    tmdbId: 603,
    year: 1999,
    genres: ['action'],
  }),
  matrixReloaded: buildTitle({
    title: 'Matrix Reloaded',
    tmdbId: 604,
    year: 2003,
    genres: ['action'],
  }),
  matrixRevolutions: buildTitle({
    title: 'Matrix Revolutions',
    tmdbId: 605,
    year: 2003,
    genres: ['action'],
  }),
  alien: buildTitle({
    title: 'Alien',
    tmdbId: 348,
    year: 1979,
    genres: ['horror', 'science_fiction'],
  }),
  shining: buildTitle({ title: 'Shining', tmdbId: 694, year: 1980, genres: ['horror'] }),
  amelie: buildTitle({
    title: 'Le Fabuleux Destin d’Amélie Poulain',
    tmdbId: 194,
    year: 2001,
    genres: ['comedy', 'romance'],
  }),
  breakingBad: buildTitle({
    title: 'Breaking Bad',
    mediaType: 'tv',
    tmdbId: 1396,
    year: 2008,
    seasons: 5,
    genres: ['crime', 'drama'],
  }),
};

export const editions = {
  duneBluray: buildEdition({
    titles: [titles.dune],
    publisher: 'Warner Bros.',
    region: 'B',
    releaseDate: '2022-01-26',
  }),
  duneDvd: buildEdition({ titles: [titles.dune], format: 'dvd' }),
  dune4kPack: buildEdition({
    titles: [titles.dune],
    editionName: 'Steelbook',
    format: 'uhd4k',
    includedFormats: ['uhd4k', 'bluray'],
  }),
  dune1984Bluray: buildEdition({ titles: [titles.dune1984] }),
  matrixBluray: buildEdition({ titles: [titles.matrix] }),
  matrixTrilogyBluray: buildEdition({
    title: 'Matrix : La Trilogie',
    titles: [titles.matrix, titles.matrixReloaded, titles.matrixRevolutions],
  }),
  alienBluray: buildEdition({ titles: [titles.alien] }),
  shiningDvd: buildEdition({ titles: [titles.shining], format: 'dvd' }),
  amelieDvd: buildEdition({ titles: [titles.amelie], format: 'dvd' }),
  breakingBadSeason1Dvd: buildEdition({
    title: 'Breaking Bad : Saison 1',
    titles: [titles.breakingBad],
    seasonNumbers: [1],
    format: 'dvd',
  }),
  breakingBadSeason2Bluray: buildEdition({
    title: 'Breaking Bad : Saison 2',
    titles: [titles.breakingBad],
    seasonNumbers: [2],
  }),
};

/** Valid, and in no fixture edition. */
export const UNKNOWN_BARCODE = '3459379419178';
