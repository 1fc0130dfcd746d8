import { setTimeout } from 'node:timers/promises';
import type { MediaType } from '../domain/vocabulary.js';
import { parseTmdbDetails, type TmdbValues } from './tmdb-details.js';

export interface TmdbSettings {
  token: string;
  apiUrl: string;
  imageUrl: string;
}

export interface Clock {
  getTimeMs(): number;
  sleep(durationMs: number): Promise<void>;
}

/** TMDB refused the token, so no other request can succeed. */
export class TmdbTokenError extends Error {}

/** TMDB answers 429 from about 40 requests a second. */
const REQUEST_INTERVAL_MS = 1000 / 30;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 4;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 120_000;

const systemClock: Clock = { getTimeMs: () => performance.now(), sleep: setTimeout };

export class TmdbClient {
  private nextRequestTimeMs = 0;

  constructor(
    private readonly settings: TmdbSettings,
    private readonly clock: Clock = systemClock,
  ) {}

  /** Returns null when TMDB has no such title. Retries a 429, a 5xx and a network failure. */
  async fetchValues(mediaType: MediaType, tmdbId: number): Promise<TmdbValues | null> {
    for (let attempt = 1; ; attempt += 1) {
      await this.waitForRequestSlot();
      const reply = await this.sendRequest(mediaType, tmdbId);
      const { status } = reply;
      if (status === 200) return parseTmdbDetails(JSON.parse(reply.body), this.settings.imageUrl);
      if (status === 404) return null;
      if (status === 401) throw new TmdbTokenError('TMDB refused TMDB_TOKEN with status 401');

      const isTransient = status === null || status === 429 || status >= 500;
      if (!isTransient || attempt === MAX_ATTEMPT_COUNT) {
        throw new Error(status === null ? reply.body : `TMDB answered with status ${status}`);
      }
      // The limit applies to the address, so the delay holds back the other requests too.
      const delayMs = reply.retryAfterMs || FIRST_RETRY_DELAY_MS * 2 ** (attempt - 1);
      const retryTimeMs = this.clock.getTimeMs() + Math.min(delayMs, MAX_RETRY_DELAY_MS);
      this.nextRequestTimeMs = Math.max(this.nextRequestTimeMs, retryTimeMs);
    }
  }

  private async waitForRequestSlot(): Promise<void> {
    // Another request can take the slot, or be told to wait, during the sleep.
    while (this.clock.getTimeMs() < this.nextRequestTimeMs) {
      await this.clock.sleep(Math.ceil(this.nextRequestTimeMs - this.clock.getTimeMs()));
    }
    this.nextRequestTimeMs = this.clock.getTimeMs() + REQUEST_INTERVAL_MS;
  }

  /** A network failure gives a null `status`, with its description in `body`. */
  private async sendRequest(
    mediaType: MediaType,
    tmdbId: number,
  ): Promise<{ status: number | null; body: string; retryAfterMs?: number }> {
    const { apiUrl, token } = this.settings;
    try {
      const response = await fetch(
        `${apiUrl}/${mediaType}/${tmdbId}?language=fr-FR&append_to_response=credits`,
        {
          headers: { Authorization: `Bearer ${token}` },
          signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        },
      );
      const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000;
      return { status: response.status, body: await response.text(), retryAfterMs };
    } catch (error) {
      return { status: null, body: `TMDB is unreachable: ${String(error)}` };
    }
  }
}
