// CommonJS, because metro.config.js loads this file with no compiler.

/** @param {Record<string, string | undefined>} environment */
function validateReleaseSettings(environment) {
  const { CINERAYON_API_URL: apiUrl = '', CINERAYON_SENTRY_DSN: sentryDsn = '' } = environment;

  const origin = URL.parse(apiUrl)?.origin;
  if (!apiUrl.startsWith('https://') || origin !== apiUrl.replace(/\/$/, '')) {
    throw new Error(
      `A release build needs CINERAYON_API_URL to be an https origin such as https://api.example.com, received "${apiUrl}"`,
    );
  }
  if (sentryDsn !== '' && !/^https:\/\/\w+@\S+\/\d+$/.test(sentryDsn)) {
    throw new Error(
      `CINERAYON_SENTRY_DSN must be empty or have the form https://key@host/projectId, received "${sentryDsn}"`,
    );
  }
}

module.exports = { validateReleaseSettings };
