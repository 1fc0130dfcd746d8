import { editions, titles } from '../fixtures';
import { addAccountRoutes } from './accountRoutes';
import { addCatalogRoutes, type Catalog } from './catalogRoutes';
import { createRouter } from './router';

/** The API's contract on the fixture catalog, or on the titles and editions in `overrides`. */
export function createStandInApi(overrides: Partial<Catalog> = {}) {
  const router = createRouter();
  const catalog: Catalog = {
    titles: Object.values(titles),
    editions: Object.values(editions),
    pricesByEditionId: new Map([
      [editions.duneBluray.id, { recommendedPrice: 12, sampleCount: 3 }],
    ]),
    ...overrides,
  };
  addCatalogRoutes(router, catalog);
  return {
    url: 'https://api.test',
    ...router,
    catalog,
    accounts: addAccountRoutes(router, catalog),
  };
}

export type StandInApi = ReturnType<typeof createStandInApi>;
