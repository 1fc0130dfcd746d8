import { onTestFinished, vi } from 'vitest';

/** Moves this process's `Date` forward until the test ends. Timers and PostgreSQL do not move. */
export function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}
