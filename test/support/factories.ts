import { randomUUID } from 'node:crypto';
import { computeCheckDigit } from '../../server/src/domain/barcode';
import type { Edition, IncludedTitle, Title } from '../../src/api/types';

let nextSerialNumber = 1;

/** Returns a valid EAN-13 that no earlier call returned, with the in-store prefix 209. */
export function buildBarcode(): string {
  const payload = `209${String(nextSerialNumber++).padStart(9, '0')}`;
  return payload + computeCheckDigit(payload);
}

export function buildTitle(overrides: Partial<Title> = {}): Title {
  const serialNumber = nextSerialNumber++;
  return {
    id: randomUUID(),
    tmdbId: 1_000_000 + serialNumber,
    mediaType: 'movie',
    title: `Film ${serialNumber}`,
    originalTitle: null,
    overview: null,
    year: 2000,
    runtime: null,
    seasons: null,
    posterUrl: null,
    genres: [],
    cast: [],
    editions: [],
    ...overrides,
  };
}

export function buildIncludedTitle(source: Title, seasonNumbers: number[] = []): IncludedTitle {
  const { id, title, originalTitle, year, mediaType } = source;
  return { titleId: id, seasonNumbers, title, originalTitle, year, mediaType };
}

export interface EditionOptions extends Partial<Edition> {
  /** The titles in the case: one new film by default, several for a box set, none if unlinked. */
  titles?: Title[];
  seasonNumbers?: number[];
}

export function buildEdition({
  titles = [buildTitle()],
  seasonNumbers = [],
  format = 'bluray',
  ...overrides
}: EditionOptions = {}): Edition {
  const [firstTitle] = titles;
  return {
    id: randomUUID(),
    ean: buildBarcode(),
    title: firstTitle?.title ?? 'Unlinked edition',
    editionName: null,
    format,
    includedFormats: [format],
    publisher: null,
    region: null,
    releaseDate: null,
    coverUrl: firstTitle?.posterUrl ?? null,
    tmdbId: firstTitle?.tmdbId ?? null,
    mediaType: firstTitle?.mediaType ?? 'movie',
    year: firstTitle?.year ?? null,
    genres: [...new Set(titles.flatMap((title) => title.genres))],
    source: 'catalog',
    ownerId: null,
    includedTitles: titles.map((title) => buildIncludedTitle(title, seasonNumbers)),
    ...overrides,
  };
}
