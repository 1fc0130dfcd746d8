import { Command } from 'commander';
import { registerImportCommands } from './catalog-import/import.command.js';
import { unwrapQueryError } from './database/errors.js';
import { registerMigrateCommand } from './database/migrate.command.js';

const program = new Command('cinerayon').description('Cinérayon staff jobs');
registerMigrateCommand(program);
registerImportCommands(program);

try {
  await program.parseAsync();
} catch (thrown) {
  const error = unwrapQueryError(thrown);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  console.error(error instanceof Error && error.message ? `error: ${error.message}` : error);
  process.exitCode = 1;
}
