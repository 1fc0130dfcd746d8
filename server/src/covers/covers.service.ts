import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { createUnauthorizedError } from '../auth/sessions.service.js';
import { ApiError } from '../http/api-error.js';
import { logError } from '../http/log-error.js';
import { CoverStorage } from './cover-storage.js';
import type { Cover } from './covers.dto.js';
import { CoversRepository } from './covers.repository.js';
import type { CoverId } from './covers.tables.js';
import { normalizeCover } from './normalize-cover.js';

/** An offline device can still push an edit that uses a replaced cover. */
const UNREFERENCED_RETENTION_MS = days(7);

@Injectable()
export class CoversService {
  private readonly logger = new Logger(CoversService.name);

  constructor(
    private readonly repository: CoversRepository,
    private readonly storage: CoverStorage,
  ) {}

  async uploadCover(userId: string, body: Buffer): Promise<Cover> {
    const bytes = await normalizeCover(body);
    const id = { userId, key: randomUUID() };
    const isStored = await this.repository.insert(id, () => this.storage.writeCover(id, bytes));
    if (!isStored) throw createUnauthorizedError();
    return { key: id.key };
  }

  async getCover(id: CoverId): Promise<Buffer> {
    const bytes = await this.storage.readCover(id);
    if (bytes) return bytes;
    throw new ApiError(HttpStatus.NOT_FOUND, 'cover_not_found', `No cover has key ${id.key}`);
  }

  async deleteUnreferencedCovers(): Promise<void> {
    const cutoff = new Date(Date.now() - UNREFERENCED_RETENTION_MS);
    for (const id of await this.repository.findUnreferenced(cutoff)) {
      await this.repository
        .deleteUnreferenced(id, cutoff, () => this.storage.deleteCover(id))
        .catch((error) => logError(this.logger, 'cover_deletion_failed', error));
    }
  }
}
