/** Every write to the database invalidates the queries under this key. */
export const LOCAL_QUERY_KEY = ['local'] as const;

export const queryKeys = {
  local: (name: string, ...args: unknown[]): unknown[] => [...LOCAL_QUERY_KEY, name, ...args],
  remote: (name: string, ...args: unknown[]): unknown[] => ['remote', name, ...args],
};

export const STALE_TIME_MS = {
  /** Local data goes stale only through a write. */
  local: Infinity,
  catalog: 10 * 60 * 1000,
};
