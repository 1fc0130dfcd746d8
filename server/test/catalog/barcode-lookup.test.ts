import { beforeEach, expect, test } from 'vitest';
import { clearCatalog, insertEdition, insertTitle } from '../support/catalog-factories.js';
import { useTestApp } from '../support/test-app.js';

const EAN = '3459379419178';
const api = useTestApp();
beforeEach(() => clearCatalog(api.database));

async function lookUp(code = EAN) {
  const { body } = await api.request.get(`/catalog/ean/${encodeURIComponent(code)}`).expect(200);
  return body.editions;
}

test('returns the edition with its title, and null for each absent value', async () => {
  const title = await insertTitle(api.database, { title: 'Dune', tmdbId: 438631, year: 2021 });
  const edition = await insertEdition(api.database, {
    ean: EAN,
    releaseDate: '2022-01-26',
    includedTitles: [{ titleId: title.id }],
  });

  expect(await lookUp()).toEqual([
    {
      id: edition.id,
      ean: EAN,
      title: 'Dune',
      editionName: null,
      format: 'bluray',
      includedFormats: ['bluray'],
      publisher: null,
      region: null,
      releaseDate: '2022-01-26',
      coverUrl: null,
      tmdbId: 438631,
      mediaType: 'movie',
      year: 2021,
      genres: [],
      source: 'catalog',
      ownerId: null,
      includedTitles: [
        {
          titleId: title.id,
          seasonNumbers: [],
          title: 'Dune',
          originalTitle: null,
          year: 2021,
          mediaType: 'movie',
        },
      ],
    },
  ]);
});

test.each(['018111275491', '0018111275491', '018111-275491', '0 018111 275491'])(
  'finds a UPC written as %s',
  async (code) => {
    await insertEdition(api.database, { ean: '0018111275491' });

    expect(await lookUp(code)).toHaveLength(1);
  },
);

test('returns every edition that shares the barcode', async () => {
  await insertEdition(api.database, { ean: EAN, sourceId: 'first' });
  await insertEdition(api.database, { ean: EAN, sourceId: 'second' });

  expect(await lookUp()).toHaveLength(2);
});

test("lists a box set's titles in order", async () => {
  const names = ['Matrix', 'Matrix Reloaded', 'Matrix Revolutions'];
  const titles = await Promise.all(names.map((title) => insertTitle(api.database, { title })));
  await insertEdition(api.database, {
    ean: EAN,
    includedTitles: titles.map(({ id }) => ({ titleId: id })),
  });

  const [boxSet] = await lookUp();

  expect(boxSet.includedTitles).toMatchObject(names.map((title) => ({ title })));
});

test("merges the edition's genres with its titles'", async () => {
  const title = await insertTitle(api.database, { genres: ['horror', 'drama'] });
  await insertEdition(api.database, {
    ean: EAN,
    genres: ['drama'],
    includedTitles: [{ titleId: title.id }],
  });

  expect(await lookUp()).toMatchObject([{ genres: ['drama', 'horror'] }]);
});

test("falls back to the first title's poster", async () => {
  const title = await insertTitle(api.database, { posterUrl: 'https://images.example/dune.jpg' });
  await insertEdition(api.database, { ean: EAN, includedTitles: [{ titleId: title.id }] });

  const [edition] = await lookUp();

  expect(edition.coverUrl).toMatch(new RegExp(`^/images/titles/${title.id}\\?v=\\w+$`));
});

test("prefers the edition's own cover", async () => {
  const title = await insertTitle(api.database, { posterUrl: 'https://images.example/dune.jpg' });
  const { id } = await insertEdition(api.database, {
    ean: EAN,
    coverUrl: 'https://images.example/steelbook.jpg',
    includedTitles: [{ titleId: title.id }],
  });

  const [edition] = await lookUp();

  expect(edition.coverUrl).toContain(`/images/editions/${id}`);
});

test('answers 404 for an unknown barcode', async () => {
  const { body } = await api.request.get(`/catalog/ean/${EAN}`).expect(404);

  expect(body.code).toBe('edition_not_found');
});

test.each(['780273072192', '12345', 'dune'])(
  'answers 400 for the invalid code %s',
  async (code) => {
    const { body } = await api.request.get(`/catalog/ean/${code}`).expect(400);

    expect(body.code).toBe('invalid_barcode');
  },
);
