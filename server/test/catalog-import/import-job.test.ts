import { expect, test } from 'vitest';
import { editionsJob } from '../../src/catalog-import/import-editions.js';
import type { ImportJob } from '../../src/catalog-import/import-job.js';
import { titlesJob } from '../../src/catalog-import/import-titles.js';
import { createImportDatabase } from '../support/import-database.js';

const DATED_HEADER = 'source_id,title,format,release_date';

test('reports a dry run and changes nothing', async () => {
  const catalog = await createImportDatabase();

  const summary = await catalog.runJob(titlesJob, ['title', 'Dune'], { isDryRun: true });

  expect(summary.createdCount).toBe(1);
  expect(await catalog.listTitles()).toEqual([]);
});

test('changes nothing when the file turns unreadable after good rows', async () => {
  const catalog = await createImportDatabase();
  const goodRows = Array.from({ length: 10_000 }, (_, index) => `Title ${index}`);

  const result = catalog.runJob(titlesJob, ['title', ...goodRows, '"Unclosed']);

  await expect(result).rejects.toMatchObject({ code: 'not_csv' });
  expect(await catalog.listTitles()).toEqual([]);
});

test('changes nothing when the connection is lost after the writes', async () => {
  const catalog = await createImportDatabase();
  const interruptedJob: ImportJob<string> = {
    layout: titlesJob.layout,
    async load(context) {
      const counts = await titlesJob.load(context);
      await context.client.query('SELECT pg_terminate_backend(pg_backend_pid())');
      return counts;
    },
  };

  await expect(catalog.runJob(interruptedJob, ['title', 'Dune'])).rejects.toThrow('terminat');

  expect(await catalog.listTitles()).toEqual([]);
});

test('creates no duplicate when two jobs run at once', async () => {
  const catalog = await createImportDatabase();
  const file = ['title', 'Dune'];

  await Promise.all([catalog.runJob(titlesJob, file), catalog.runJob(titlesJob, file)]);

  expect(await catalog.listTitles()).toHaveLength(1);
});

test('names the missing required columns', async () => {
  const catalog = await createImportDatabase();

  await expect(catalog.runJob(editionsJob, ['title', 'Dune'])).rejects.toThrow(
    'lacks required columns: format, source_id or ean',
  );
});

test.each([
  [undefined, '2021-04-03'],
  ['month_first', '2021-03-04'],
] as const)('reads 03/04/2021 with the date order %s as %s', async (dateOrder, releaseDate) => {
  const catalog = await createImportDatabase();

  await catalog.runJob(editionsJob, [DATED_HEADER, 'a,Dune,dvd,03/04/2021'], { dateOrder });

  expect(await catalog.listEditions()).toMatchObject([{ releaseDate }]);
});

test('refuses a month-first file instead of reading some of its dates day first', async () => {
  const catalog = await createImportDatabase();
  const file = [DATED_HEADER, 'a,Dune,dvd,03/04/2021', 'b,Alien,dvd,03/24/2021'];

  await expect(catalog.runJob(editionsJob, file)).rejects.toThrow('--date-order');
});
