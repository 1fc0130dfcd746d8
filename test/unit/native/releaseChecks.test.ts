import { findForbiddenSources } from '../../../scripts/findForbiddenSources';
import { validateReleaseSettings } from '../../../scripts/validateReleaseSettings';

describe('validateReleaseSettings', () => {
  test.each(['https://api.example.com', 'https://api.example.com:8443/'])(
    'accepts the API address %s',
    (apiUrl) => {
      expect(() => validateReleaseSettings({ CINERAYON_API_URL: apiUrl })).not.toThrow();
    },
  );

  test.each([
    undefined,
    'http://api.example.com',
    'api.example.com',
    'https://',
    'https://api.example.com/v1',
  ])('rejects the API address %s', (apiUrl) => {
    expect(() => validateReleaseSettings({ CINERAYON_API_URL: apiUrl })).toThrow(
      'CINERAYON_API_URL to be an https origin',
    );
  });

  test('accepts an https Sentry DSN', () => {
    const environment = {
      CINERAYON_API_URL: 'https://api.example.com',
      CINERAYON_SENTRY_DSN: 'https://abc123@o1.ingest.example.com/42',
    };

    expect(() => validateReleaseSettings(environment)).not.toThrow();
  });

  test('rejects a malformed Sentry DSN', () => {
    const environment = {
      CINERAYON_API_URL: 'https://api.example.com',
      CINERAYON_SENTRY_DSN: 'abc123',
    };

    expect(() => validateReleaseSettings(environment)).toThrow('CINERAYON_SENTRY_DSN');
  });
});

describe('findForbiddenSources', () => {
  function buildSourceMap(source: string) {
    return { sections: [{ map: { sources: [`/app/${source}`] } }] };
  }

  test.each(['dev/index.tsx', 'test/support/fixtures.ts', 'server/src/main.ts'])(
    'reports %s',
    (source) => {
      expect(findForbiddenSources(buildSourceMap(source), '/app')).toEqual([source]);
    },
  );

  test.each(['src/App.tsx', 'server/src/domain/barcode.ts', 'node_modules/library/dev/index.js'])(
    'allows %s',
    (source) => {
      expect(findForbiddenSources(buildSourceMap(source), '/app')).toEqual([]);
    },
  );
});
