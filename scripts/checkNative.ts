/** Runs the autolinking and codegen steps of both native builds, which need no SDK. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

type Platform = 'android' | 'ios';

interface PackageJson {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

const CODEGEN_DIRECTORY = 'build/codegen';

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageJson;
}

function runNodeScript(args: string[]): string {
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}

/** React Native itself is linked by its Gradle plugin and by `use_react_native!`. */
function listNativeLibraries(): string[] {
  return Object.keys(readPackageJson('.').dependencies ?? {})
    .filter((name) => name !== 'react-native')
    .filter((name) => globSync(`node_modules/${name}/{,ios/}*.podspec`).length > 0);
}

/** settings.gradle and the Podfile run these same two commands. */
function listLinkedLibraries(platform: Platform): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(
      runNodeScript(['node_modules/expo/bin/autolinking', command, '--json', '-p', platform]),
    );
  const { dependencies } = runAutolinking('react-native-config') as { dependencies: object };
  const { modules } = runAutolinking('resolve') as { modules: { packageName: string }[] };
  return [...Object.keys(dependencies), ...modules.map((module) => module.packageName)];
}

function checkAutolinking(platform: Platform, libraries: string[]): void {
  const linkedLibraries = listLinkedLibraries(platform);
  const unlinkedLibraries = libraries.filter((name) => !linkedLibraries.includes(name));
  if (unlinkedLibraries.length > 0) {
    throw new Error(`Autolinking for ${platform} misses: ${unlinkedLibraries.join(', ')}`);
  }
}

/** Returns the names of the specs that the app's build must generate. */
function listCodegenSpecs(libraries: string[]): string[] {
  return libraries.flatMap((name) => {
    const { codegenConfig } = readPackageJson(`node_modules/${name}`);
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
}

function checkCodegen(platform: Platform, specNames: string[]): void {
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runNodeScript([
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const missingSpecs = specNames.filter(
    (name) => globSync(`${outputDirectory}/**/{${name},${name}.h}`).length === 0,
  );
  if (missingSpecs.length > 0) {
    throw new Error(`Codegen for ${platform} wrote nothing for: ${missingSpecs.join(', ')}`);
  }
}

const libraries = listNativeLibraries();
const specNames = listCodegenSpecs(libraries);
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform, libraries);
  checkCodegen(platform, specNames);
  console.log(
    `${platform}: ${libraries.length} libraries linked, ${specNames.length} specs generated`,
  );
}
