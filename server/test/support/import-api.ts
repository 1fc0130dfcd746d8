import { afterAll } from 'vitest';
import type { ImportPreview } from '../../src/collection-import/collection-import.dto.js';
import { CollectionImportService } from '../../src/collection-import/collection-import.service.js';
import { insertEdition, insertTitle } from './catalog-factories.js';
import { createTestApp } from './test-app.js';

export const MATRIX_EAN = '0085392118823';
export const SHARED_EAN = '2000008900027';
export const UNKNOWN_EAN = '3459379419178';

/** Starts the API on a small catalog, for one test file. */
export async function createImportApi() {
  const api = await createTestApp();
  afterAll(api.close);
  const { database } = api;

  const titles = {
    matrix: await insertTitle(database, {
      title: 'Matrix',
      originalTitle: 'The Matrix',
      year: 1999,
    }),
    leon: await insertTitle(database, { title: 'Léon', year: 1994 }),
    amelie: await insertTitle(database, { title: 'Amélie', year: 2001 }),
    dune1984: await insertTitle(database, { title: 'Dune', year: 1984 }),
    dune2021: await insertTitle(database, { title: 'Dune', year: 2021 }),
    crown: await insertTitle(database, { title: 'The Crown', year: 2016, mediaType: 'tv' }),
  };
  const leon = { title: 'Léon', ean: SHARED_EAN, includedTitles: [{ titleId: titles.leon.id }] };
  const editions = {
    matrixDvd: await insertEdition(database, {
      title: 'Matrix',
      format: 'dvd',
      ean: MATRIX_EAN,
      includedTitles: [{ titleId: titles.matrix.id }],
    }),
    leonTheatrical: await insertEdition(database, { ...leon, editionName: 'Version cinéma' }),
    leonExtended: await insertEdition(database, { ...leon, editionName: 'Version longue' }),
    crownSeason1: await insertEdition(database, {
      title: 'The Crown : Saison 1',
      format: 'dvd',
      mediaType: 'tv',
      includedTitles: [{ titleId: titles.crown.id, seasonNumbers: [1] }],
    }),
  };

  const service = api.app.get(CollectionImportService);
  return {
    api,
    titles,
    editions,
    /** Calls the service, since the route's rate limit is lower than a test file's call count. */
    previewImport(content: string[] | Buffer, query = {}): Promise<ImportPreview> {
      const bytes = Array.isArray(content) ? Buffer.from(content.join('\r\n')) : content;
      return service.previewImport(bytes, query);
    },
  };
}
