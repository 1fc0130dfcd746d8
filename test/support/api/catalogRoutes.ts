import { normalizeBarcode } from '../../../server/src/domain/barcode';
import { MAX_BATCH_SIZE } from '../../../server/src/domain/limits';
import { normalizeText } from '../../../server/src/domain/text';
import { GENRES } from '../../../server/src/domain/vocabulary';
import type { Edition, Title } from '../../../src/api/types';
import { buildErrorResponse, type RouteHandler, type Router } from './router';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PRICE_BATCH_SIZE = 1000;

/** Tests may change all three while the app runs. */
export interface Catalog {
  titles: Title[];
  editions: Edition[];
  pricesByEditionId: Map<string, { recommendedPrice: number | null; sampleCount: number }>;
}

function attachEditions(catalog: Catalog, title: Title): Title {
  const editions = catalog.editions.filter((edition) =>
    edition.includedTitles.some(({ titleId }) => titleId === title.id),
  );
  return { ...title, editions };
}

function matchesQuery(title: Title, query: URLSearchParams): boolean {
  const { q = '', genre, format, mediaType, yearFrom, yearTo } = Object.fromEntries(query);
  return (
    normalizeText(`${title.title} ${title.originalTitle ?? ''}`).includes(normalizeText(q)) &&
    (!genre || title.genres.some((value) => value === genre)) &&
    (!format || title.editions.some((edition) => edition.includedFormats.includes(format))) &&
    (!mediaType || title.mediaType === mediaType) &&
    (!yearFrom || (title.year ?? -Infinity) >= Number(yearFrom)) &&
    (!yearTo || (title.year ?? Infinity) <= Number(yearTo))
  );
}

function createBatchHandler(maxIdCount: number, getBody: (ids: string[]) => unknown): RouteHandler {
  return async ({ request }) => {
    const { ids } = await request.json();
    return ids.length > maxIdCount ? buildErrorResponse(400, 'invalid_request') : getBody(ids);
  };
}

export function addCatalogRoutes({ addRoute }: Router, catalog: Catalog) {
  const getTitles = () => catalog.titles.map((title) => attachEditions(catalog, title));
  const getPrice = (editionId: string) =>
    catalog.pricesByEditionId.get(editionId) ?? { recommendedPrice: null, sampleCount: 0 };
  const getEditions = (ids: string[]) => catalog.editions.filter(({ id }) => ids.includes(id));

  addRoute('GET', '/catalog/ean/{code}', ({ params }) => {
    const ean = normalizeBarcode(params.code);
    if (ean === null) return buildErrorResponse(400, 'invalid_barcode');
    const editions = catalog.editions.filter((edition) => edition.ean === ean);
    return editions.length > 0 ? { editions } : buildErrorResponse(404, 'edition_not_found');
  });

  addRoute('GET', '/catalog/search', ({ query }) => {
    const matches = getTitles().filter((title) => matchesQuery(title, query));
    const startIndex = Number(query.get('cursor') ?? 0);
    const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    return {
      titles: matches
        .slice(startIndex, endIndex)
        .map(({ id, title, originalTitle, year, mediaType, posterUrl }) => ({
          id,
          title,
          originalTitle,
          year,
          mediaType,
          posterUrl,
        })),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
      correctedQuery: null,
    };
  });

  addRoute('GET', '/catalog/genres', () => ({
    genres: GENRES.map((genre) => ({
      genre,
      posterUrls: catalog.titles
        .filter((title) => title.genres.includes(genre))
        .flatMap((title) => title.posterUrl ?? [])
        .slice(0, 3),
    })),
  }));

  addRoute('GET', '/catalog/titles/{id}', ({ params }) => {
    const title = getTitles().find(({ id }) => id === params.id);
    return title ?? buildErrorResponse(404, 'title_not_found');
  });

  addRoute('GET', '/titles/{tmdbId}', ({ params, query }) => {
    const matches = getTitles().filter(
      (title) => title.tmdbId === Number(params.tmdbId) && matchesQuery(title, query),
    );
    if (matches.length > 1) return buildErrorResponse(400, 'ambiguous_tmdb_id');
    return matches[0] ?? buildErrorResponse(404, 'title_not_found');
  });

  addRoute('GET', '/editions/{id}/price', ({ params }) =>
    getEditions([params.id]).length > 0
      ? getPrice(params.id)
      : buildErrorResponse(404, 'edition_not_found'),
  );

  addRoute(
    'POST',
    '/catalog/titles/batch',
    createBatchHandler(MAX_BATCH_SIZE, (ids) => ({
      titles: getTitles().filter(({ id }) => ids.includes(id)),
    })),
  );

  addRoute(
    'POST',
    '/catalog/editions/batch',
    createBatchHandler(MAX_BATCH_SIZE, (ids) => ({ editions: getEditions(ids) })),
  );

  addRoute(
    'POST',
    '/editions/prices',
    createBatchHandler(MAX_PRICE_BATCH_SIZE, (ids) => ({
      prices: getEditions(ids).map(({ id }) => ({ editionId: id, ...getPrice(id) })),
    })),
  );
}
