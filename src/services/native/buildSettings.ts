declare const process: { env: Record<string, string | undefined> };

export interface BuildSettings {
  /** Origin of the API, with no trailing slash. */
  apiUrl: string;
  /** Empty when crash reports are disabled. */
  sentryDsn: string;
}

/** Babel inlines both variables, and Metro validates them for a release bundle. */
export const buildSettings: BuildSettings = {
  apiUrl: (process.env.CINERAYON_API_URL ?? '').replace(/\/$/, ''),
  sentryDsn: process.env.CINERAYON_SENTRY_DSN ?? '',
};
