import { Injectable, Logger } from '@nestjs/common';
import { CoverStorage } from '../covers/cover-storage.js';
import { logError } from '../http/log-error.js';
import { UsersRepository } from './users.repository.js';

@Injectable()
export class AccountService {
  private readonly logger = new Logger(AccountService.name);

  constructor(
    private readonly usersRepository: UsersRepository,
    private readonly coverStorage: CoverStorage,
  ) {}

  /** Access ends with the first statement. A purge that fails is resumed by housekeeping. */
  async deleteAccount(userId: string): Promise<void> {
    await this.usersRepository.markDeleted(userId);
    await this.purgeAccount(userId);
  }

  async purgeDeletedAccounts(): Promise<void> {
    for (const userId of await this.usersRepository.findDeletedIds()) {
      await this.purgeAccount(userId);
    }
  }

  /** The row goes last, because it is the only record that files remain to be deleted. */
  private async purgeAccount(userId: string): Promise<void> {
    try {
      await this.coverStorage.deleteUserDirectory(userId);
      await this.usersRepository.deleteById(userId);
    } catch (error) {
      logError(this.logger, 'account_purge_failed', error);
    }
  }
}
