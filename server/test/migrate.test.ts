import { expect, test } from 'vitest';
import { migrateDatabase } from '../src/database/migrate.js';
import { createTestDatabase } from './support/test-database.js';

test('several processes can migrate an empty database at once', async () => {
  const databaseUrl = await createTestDatabase('template0');

  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});
