import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { ApiError } from '../http/api-error.js';
import { downloadImage } from './download-image.js';
import { ImageCache } from './image-cache.js';
import { getImageVersion, type ImageOwner } from './image-path.js';
import { IMAGE_WIDTHS, type ImageWidth } from './images.dto.js';
import { ImagesRepository } from './images.repository.js';
import { resizeImage } from './resize-image.js';

const MAX_CONCURRENT_DOWNLOADS = 12;
const MAX_QUEUED_DOWNLOADS = 500;
const RETRY_DELAY_MS = 30_000;

type ImagesByWidth = Map<ImageWidth, Buffer>;

@Injectable()
export class ImagesService {
  private readonly logger = new Logger(ImagesService.name);
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
  private readonly pendingDownloads = new Map<string, Promise<ImagesByWidth | null>>();
  private readonly failedUrls = new LRUCache<string, true>({ max: 10_000, ttl: RETRY_DELAY_MS });

  constructor(
    private readonly repository: ImagesRepository,
    private readonly cache: ImageCache,
  ) {}

  async getImage(
    owner: ImageOwner,
    id: string,
    width: ImageWidth,
  ): Promise<{ bytes: Buffer; version: string }> {
    const sourceUrl = await this.repository.findSourceUrl(owner, id);
    if (sourceUrl === null) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'image_not_found', `${owner}/${id} has no image`);
    }
    const bytes =
      (await this.cache.readImage(sourceUrl, width)) ??
      (await this.downloadOnce(sourceUrl))?.get(width);
    if (!bytes) {
      const message = `The source image of ${owner}/${id} is unavailable`;
      throw new ApiError(HttpStatus.BAD_GATEWAY, 'image_unavailable', message);
    }
    return { bytes, version: getImageVersion(sourceUrl) };
  }

  /** Concurrent requests share one download, and a failed source is left alone for a while. */
  private async downloadOnce(sourceUrl: string): Promise<ImagesByWidth | null> {
    const pendingDownload = this.pendingDownloads.get(sourceUrl);
    if (pendingDownload) return pendingDownload;
    if (this.failedUrls.has(sourceUrl) || this.pendingDownloads.size >= MAX_QUEUED_DOWNLOADS) {
      return null;
    }

    const download = this.limitConcurrency(() => this.downloadAllWidths(sourceUrl));
    this.pendingDownloads.set(sourceUrl, download);
    return download.finally(() => this.pendingDownloads.delete(sourceUrl));
  }

  private async downloadAllWidths(sourceUrl: string): Promise<ImagesByWidth | null> {
    try {
      const source = await downloadImage(sourceUrl);
      const images: ImagesByWidth = new Map();
      for (const width of IMAGE_WIDTHS) {
        const image = await resizeImage(source, width);
        await this.cache.writeImage(sourceUrl, width, image);
        images.set(width, image);
      }
      return images;
    } catch (error) {
      // A query string can hold a signature.
      this.logger.warn(`Cannot load image ${sourceUrl.split('?')[0]}: ${String(error)}`);
      this.failedUrls.set(sourceUrl, true);
      return null;
    }
  }
}
