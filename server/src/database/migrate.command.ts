import type { Command } from 'commander';
import { parseConfig } from '../config/config.js';
import { migrateDatabase } from './migrate.js';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply pending migrations to DATABASE_URL')
    .action(async () => {
      await migrateDatabase(parseConfig(process.env).DATABASE_URL);
      console.log('The database is up to date.');
    });
}
