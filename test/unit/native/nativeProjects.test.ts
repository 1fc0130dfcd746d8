/** Values that the native projects repeat, and that no compiler compares with their source. */
import { readdirSync, readFileSync } from 'node:fs';

import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';

function readText(path: string) {
  return readFileSync(path, 'utf8');
}

function findMatches(path: string, pattern: RegExp) {
  return [...readText(path).matchAll(pattern)].map((match) => match[1]).sort();
}

test.each([
  'android/app/src/main/java/app/cinerayon/MainActivity.kt',
  'ios/Cinerayon/AppDelegate.swift',
])('%s starts the component that app.json names', (path) => {
  expect(readText(path)).toContain(`= "${appName}"`);
});

test('the Xcode project has the version of package.json', () => {
  const versions = findMatches(
    'ios/Cinerayon.xcodeproj/project.pbxproj',
    /MARKETING_VERSION = (.*);/g,
  );

  expect(versions).toEqual([version, version]);
});

test('Info.plist lists every font file', () => {
  const fontFiles = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

  expect(findMatches('ios/Cinerayon/Info.plist', />fonts\/(.*)</g)).toEqual(fontFiles.sort());
});

test.each(['en', 'fr'])('every iOS permission has a text in %s', (language) => {
  const permissionKeyPattern = /(NS\w+UsageDescription)/g;

  expect(
    findMatches(`ios/Cinerayon/${language}.lproj/InfoPlist.strings`, permissionKeyPattern),
  ).toEqual(findMatches('ios/Cinerayon/Info.plist', permissionKeyPattern));
});
