import type { Command } from 'commander';
import { withDatabase } from '../database/with-database.js';
import { UsersRepository } from './users.repository.js';

export function registerDeleteAccountCommand(program: Command): void {
  program
    .command('delete-account')
    .description("end an account's access now; a running API process then purges its data")
    .argument('<email>')
    .action((email: string) =>
      withDatabase(async (database) => {
        const repository = new UsersRepository(database);
        await repository.markDeleted(await repository.getIdByEmail(email.toLowerCase()));
        console.log(`The account of ${email} is deleted.`);
      }),
    );
}
