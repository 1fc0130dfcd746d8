import type { Command } from 'commander';
import { changeCatalog } from '../catalog-import/catalog-transaction.js';
import { withDatabase } from '../database/with-database.js';
import { rebuildSearchIndex } from './rebuild-search-index.js';

export function registerRebuildSearchIndexCommand(program: Command): void {
  program
    .command('rebuild-search-index')
    .description('index every title again, after an edit in SQL or a change to the word rules')
    .action(() =>
      withDatabase(async (database) => {
        await changeCatalog(database.$client, { isDryRun: false }, async (client) => {
          await client.query('DELETE FROM search_titles');
          await rebuildSearchIndex(client);
        });
        console.log('The search index is up to date.');
      }),
    );
}
