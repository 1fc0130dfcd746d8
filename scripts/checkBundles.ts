/**
 * Builds both release bundles as Gradle and Xcode do, compiles them to Hermes bytecode, and checks
 * their sources and size. Extra arguments go to Metro, such as `--max-workers 2`.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenSources, type IndexSourceMap } from './findForbiddenSources';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_ANDROID_BYTECODE_BYTES = 9_500_000;
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit', env: { ...process.env, CINERAYON_API_URL: 'https://api.example.com' } },
  );
  return bundlePath;
}

function checkSources(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as IndexSourceMap;
  const forbiddenSources = findForbiddenSources(sourceMap, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} must not contain: ${forbiddenSources.join(', ')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', compiler),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (platform === 'android' && byteCount >= MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `Android bytecode must be under ${MAX_ANDROID_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
}
