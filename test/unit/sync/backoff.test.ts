import { getRetryDelayMs } from '../../../src/lib/backoff';

test('the delay doubles with each failure', () => {
  expect([1, 2, 3].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([
    2000, 4000, 8000,
  ]);
});

test('the delay stops growing at five minutes', () => {
  expect(getRetryDelayMs(5000, 1)).toBe(300_000);
});

test('the jitter shortens a delay by at most half', () => {
  expect(getRetryDelayMs(1, 0)).toBe(1000);
});
