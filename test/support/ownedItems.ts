import type { CollectionItem } from '../../src/database/collectionItem';
import { createDatabase, type Database } from '../../src/database/database';
import { buildSaveEditions } from '../../src/database/editions';
import { createItem } from '../../src/database/itemEdits';
import { buildSaveItems } from '../../src/database/itemRows';
import { migrateDatabase } from '../../src/database/migrate';
import type { SqlDatabase } from '../../src/services/storage';
import { createTestDatabase } from './database';
import type { Edition } from './factories';

/** An edition, or an edition with the item fields that differ from the defaults. */
export type ItemSeed = Edition | (Partial<CollectionItem> & { edition: Edition });

/** Migrates `connection`, a new database by default, and stores one item for each seed. */
export async function openCollection(
  seeds: ItemSeed[] = [],
  connection?: SqlDatabase,
): Promise<Database> {
  const openConnection = connection ?? (await createTestDatabase());
  await migrateDatabase(openConnection);
  const database = createDatabase(openConnection);
  const items = seeds.map((seed) =>
    'edition' in seed
      ? { ...createItem(seed.edition, {}, null), ...seed }
      : createItem(seed, {}, null),
  );
  await database.write(
    [...buildSaveEditions(items.map((item) => item.edition)), ...buildSaveItems(items)],
    'download',
  );
  return database;
}
