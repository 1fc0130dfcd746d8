import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Lints one file in an empty project that has this project's configuration. */
function getViolatedRules(filePath: string, source: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'cinerayon-lint-'));
  try {
    for (const name of ['.oxlintrc.json', 'scripts/lint']) {
      cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), source);
    const linterPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin/oxlint');
    const { stdout } = spawnSync(linterPath, ['--format=json', filePath], { cwd: directory });
    return JSON.parse(stdout.toString()).diagnostics.map(({ code }) => code);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

it.each([
  ['src/features/scan/a.ts', '../../screens/ScanScreen'],
  ['src/components/a.ts', '../features/scan/a'],
  ['src/lib/a.ts', '../api/client'],
  ['src/screens/a.ts', '../../dev/billing/fakeBilling'],
  ['src/screens/a.ts', 'react-native-keychain'],
  ['src/screens/a.ts', '../../server/src/domain/barcode'],
  ['server/src/a.ts', '../test/support/test-app.js'],
  ['server/src/domain/a.ts', 'zod'],
])('refuses in %s an import of %s', (filePath, specifier) => {
  expect(getViolatedRules(filePath, `import '${specifier}';`)).toEqual([
    'cinerayon(import-boundaries)',
  ]);
});

it('accepts a native library in src/services/native', () => {
  expect(getViolatedRules('src/services/native/a.ts', "import 'react-native-keychain';")).toEqual(
    [],
  );
});

it.each([
  ["'#7450f0'", 'cinerayon(no-color-literal)'],
  ["Platform.OS === 'web'", 'cinerayon(no-web-branch)'],
  ['document.title', 'eslint(no-restricted-globals)'],
  ['[2, 1].toSorted()', 'eslint(no-restricted-properties)'],
])('refuses %s in a screen', (expression, rule) => {
  expect(getViolatedRules('src/screens/a.ts', `export const value = ${expression};`)).toEqual([
    rule,
  ]);
});
