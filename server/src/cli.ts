import { Command } from 'commander';
import { registerDeleteAccountCommand } from './account/delete-account.command.js';
import { registerGrantEntitlementCommand } from './billing/grant-entitlement.command.js';
import { registerImportCommands } from './catalog-import/import.command.js';
import { unwrapQueryError } from './database/errors.js';
import { registerMigrateCommand } from './database/migrate.command.js';
import { registerRebuildSearchIndexCommand } from './search/rebuild-search-index.command.js';
import { registerRotateSyncEpochCommand } from './sync/rotate-sync-epoch.command.js';
import { registerRefreshTitlesCommand } from './tmdb/refresh-titles.command.js';

const program = new Command('cinerayon').description('Cinérayon staff jobs');
registerMigrateCommand(program);
registerImportCommands(program);
registerRefreshTitlesCommand(program);
registerRebuildSearchIndexCommand(program);
registerGrantEntitlementCommand(program);
registerDeleteAccountCommand(program);
registerRotateSyncEpochCommand(program);

try {
  await program.parseAsync();
} catch (thrown) {
  const error = unwrapQueryError(thrown);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  console.error(error instanceof Error && error.message ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
