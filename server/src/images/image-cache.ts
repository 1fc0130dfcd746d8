import { hash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { type Config, InjectConfig } from '../config/config.js';

// TMDB allows six months of caching, and clients keep an image for one more month.
const MAX_AGE_MS = 120 * 24 * 60 * 60 * 1000;

/** Resized images on disk. Several processes can share the directory. */
@Injectable()
export class ImageCache {
  private readonly logger = new Logger(ImageCache.name);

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

  private getPath(sourceUrl: string, width: number): string {
    const digest = hash('sha256', sourceUrl);
    return join(this.config.IMAGE_CACHE_DIRECTORY, digest.slice(0, 2), `${digest}-${width}.webp`);
  }
}
