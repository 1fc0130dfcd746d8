import type { Command } from 'commander';
import { withDatabase } from '../database/with-database.js';
import { SyncRepository } from './sync.repository.js';

export function registerRotateSyncEpochCommand(program: Command): void {
  program
    .command('rotate-sync-epoch')
    .description('after a restore, make every device pull everything and push what is missing')
    .action(() =>
      withDatabase(async (database) => {
        const accountCount = await new SyncRepository(database).rotateEpochs();
        console.log(`Accounts with a new sync epoch: ${accountCount}.`);
      }),
    );
}
