import { onTestFinished } from 'vitest';
import {
  type ImportJob,
  type ImportOptions,
  runImportJob,
} from '../../src/catalog-import/import-job.js';
import { EditionsRepository } from '../../src/catalog/editions.repository.js';
import { editions, titles } from '../../src/catalog/catalog.tables.js';
import { createBufferSource } from '../../src/csv/csv-source.js';
import { createDatabase } from '../../src/database/database.js';
import { createTestDatabase } from './test-database.js';

/** Returns an empty catalog for the current test, with ways to run jobs on it and to read it. */
export async function createImportDatabase() {
  const url = await createTestDatabase();
  const database = createDatabase(url);
  onTestFinished(() => database.$client.end());

  return {
    url,
    database,
    async runJob<Column extends string>(
      job: ImportJob<Column>,
      content: string[] | Buffer,
      options: Partial<ImportOptions> = {},
    ) {
      const rejections: string[] = [];
      const warnings: string[] = [];
      const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
      const summary = await runImportJob(database.$client, job, createBufferSource(bytes), {
        isDryRun: false,
        listener: {
          onProgress() {},
          onRejectedRow: (line, cause) => rejections.push(`${line}: ${cause}`),
          onWarning: (line, message) => warnings.push(`${line}: ${message}`),
        },
        ...options,
      });
      return { ...summary, rejections, warnings };
    },
    listTitles: () =>
      database.select().from(titles).orderBy(titles.title, titles.tmdbId, titles.year),
    async listEditions() {
      const rows = await database.select({ id: editions.id }).from(editions);
      return new EditionsRepository(database).findByIds(rows.map(({ id }) => id));
    },
  };
}
