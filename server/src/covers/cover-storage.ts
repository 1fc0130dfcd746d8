import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { type Config, InjectConfig } from '../config/config.js';
import type { CoverId } from './covers.tables.js';

/** Stores covers as `COVER_DIRECTORY/<user id>/<key>.jpg`. Both names are validated UUIDs. */
@Injectable()
export class CoverStorage {
  constructor(@InjectConfig() private readonly config: Config) {}

  async writeCover(id: CoverId, bytes: Buffer): Promise<void> {
    await mkdir(this.getUserDirectory(id.userId), { recursive: true, mode: 0o700 });
    await writeFile(this.getPath(id), bytes, { flush: true });
  }

  async readCover(id: CoverId): Promise<Buffer | null> {
    try {
      return await readFile(this.getPath(id));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
      throw error;
    }
  }

  deleteCover(id: CoverId): Promise<void> {
    return rm(this.getPath(id), { force: true });
  }

  deleteUserDirectory(userId: string): Promise<void> {
    return rm(this.getUserDirectory(userId), { recursive: true, force: true });
  }

  private getUserDirectory(userId: string): string {
    return join(this.config.COVER_DIRECTORY, userId);
  }

  private getPath({ userId, key }: CoverId): string {
    return join(this.getUserDirectory(userId), `${key}.jpg`);
  }
}
