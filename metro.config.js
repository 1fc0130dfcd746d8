const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { validateReleaseSettings } = require('./scripts/validateReleaseSettings');

// The rest of server/ stays visible, because the app imports server/src/domain/.
const IGNORED_DIRECTORIES = ['server/node_modules', 'server/dist', '.data', 'ios/Pods'];

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  return new RegExp(`^${RegExp.escape(path.join(__dirname, directory) + path.sep)}`);
}

const config = mergeConfig(defaultConfig, {
  // Babel inlines these values, and Metro's cache key does not cover the environment.
  cacheVersion: [process.env.CINERAYON_API_URL, process.env.CINERAYON_SENTRY_DSN].join('|'),
  resolver: {
    blockList: [defaultConfig.resolver.blockList ?? []]
      .flat()
      .concat(IGNORED_DIRECTORIES.map(createDirectoryPattern)),
  },
  transformer: {
    // Every release bundle passes here, whether Gradle, Xcode or the command line builds it.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        validateReleaseSettings(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});

// Adds the debug id that links a crash report to its source map, and drops Sentry's web-only code.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
