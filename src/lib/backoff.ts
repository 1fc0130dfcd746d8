const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Doubles with each consecutive failure. The jitter, from half the delay to all of it, keeps
 * devices from retrying together after an outage.
 */
export function getRetryDelayMs(failureCount: number, randomFraction = Math.random()): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}
