import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import { AccountService } from '../account/account.service.js';
import { RateLimitsRepository } from '../auth/rate-limits.repository.js';
import { SessionsRepository } from '../auth/sessions.repository.js';
import { SignInRepository } from '../auth/sign-in.repository.js';
import { CoversService } from '../covers/covers.service.js';
import { logError } from '../http/log-error.js';
import { ImageCache } from '../images/image-cache.js';

const INTERVAL_MS = minutes(15);

/** Deletes expired data at start and at intervals. Every task is safe in several processes. */
@Injectable()
export class HousekeepingService implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(HousekeepingService.name);
  private readonly shutdown = new AbortController();
  private timer?: NodeJS.Timeout;
  private lastRun = Promise.resolve();

  constructor(
    private readonly accountService: AccountService,
    private readonly coversService: CoversService,
    private readonly imageCache: ImageCache,
    private readonly sessionsRepository: SessionsRepository,
    private readonly signInRepository: SignInRepository,
    private readonly rateLimitsRepository: RateLimitsRepository,
  ) {}

  onApplicationBootstrap(): void {
    void this.queueRun();
    this.timer = setInterval(() => void this.queueRun(), INTERVAL_MS);
  }

  async beforeApplicationShutdown(): Promise<void> {
    clearInterval(this.timer);
    this.shutdown.abort();
    await this.lastRun;
  }

  queueRun(): Promise<void> {
    this.lastRun = this.lastRun.then(() => this.runTasks());
    return this.lastRun;
  }

  private async runTasks(): Promise<void> {
    const results = await Promise.allSettled([
      this.accountService.purgeDeletedAccounts(),
      this.coversService.deleteUnreferencedCovers(),
      this.imageCache.deleteExpiredImages(this.shutdown.signal),
      this.sessionsRepository.deleteExpired(),
      this.signInRepository.deleteExpired(),
      this.rateLimitsRepository.deleteExpired(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') logError(this.logger, 'housekeeping_failed', result.reason);
    }
  }
}
