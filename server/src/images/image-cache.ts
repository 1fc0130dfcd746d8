import { hash, randomUUID } from 'node:crypto';
import { glob, mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { type Config, InjectConfig } from '../config/config.js';

// TMDB allows six months of caching, and clients keep an image for one more month.
const MAX_AGE_MS = days(120);
/** A sweep reads the age of every file. */
const SWEEP_INTERVAL_MS = days(1);
/** Matches `getPath` and its temporary files, so that a sweep deletes nothing else. */
const FILE_PATTERN = '??/*-*.webp*';

/** Resized images on disk. Several processes can share the directory. */
@Injectable()
export class ImageCache {
  private readonly logger = new Logger(ImageCache.name);
  private nextSweepTime = 0;

  constructor(@InjectConfig() private readonly config: Config) {}

  /** Returns null when the file is missing, unreadable or expired. */
  async readImage(sourceUrl: string, width: number): Promise<Buffer | null> {
    const path = this.getPath(sourceUrl, width);
    try {
      const { mtimeMs, size } = await stat(path);
      return size > 0 && Date.now() - mtimeMs < MAX_AGE_MS ? await readFile(path) : null;
    } catch {
      return null;
    }
  }

  /** A failed write is only logged: the image can still be served. */
  async writeImage(sourceUrl: string, width: number, image: Buffer): Promise<void> {
    const path = this.getPath(sourceUrl, width);
    // The rename is atomic, so no reader sees a partial file.
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    try {
      await mkdir(dirname(path), { recursive: true });
      await writeFile(temporaryPath, image);
      await rename(temporaryPath, path);
    } catch (error) {
      this.logger.warn(`Cannot write ${path}: ${String(error)}`);
      await rm(temporaryPath, { force: true }).catch(() => undefined);
    }
  }

  /** Does nothing within a day of the last sweep, and stops early when `signal` is aborted. */
  async deleteExpiredImages(signal: AbortSignal): Promise<void> {
    if (Date.now() < this.nextSweepTime) return;
    this.nextSweepTime = Date.now() + SWEEP_INTERVAL_MS;

    const directory = this.config.IMAGE_CACHE_DIRECTORY;
    for await (const name of glob(FILE_PATTERN, { cwd: directory })) {
      if (signal.aborted) return;
      const path = join(directory, name);
      // Another process can delete or rename the file first.
      const stats = await stat(path).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs >= MAX_AGE_MS) await rm(path, { force: true });
    }
  }

  private getPath(sourceUrl: string, width: number): string {
    const digest = hash('sha256', sourceUrl);
    return join(this.config.IMAGE_CACHE_DIRECTORY, digest.slice(0, 2), `${digest}-${width}.webp`);
  }
}
