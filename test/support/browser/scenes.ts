import type { Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import type { StackUrls } from '../../../dev/stack/startStack';
import { PHONE_VIEWPORT, test, type OpenAppOptions } from './fixtures';
import type { PreviewApp } from './previewApp';
import { waitUntilSettled } from './waitUntilSettled';

/** The status bar, notch and home indicator of a typical device of each size. */
const INSETS_BY_SIZE = {
  '360x640': { top: 24, bottom: 0 },
  '390x844': { top: 47, bottom: 34 },
  '820x1180': { top: 24, bottom: 20 },
  '1180x820': { top: 24, bottom: 20 },
  '844x390': { left: 47, right: 47, bottom: 21 },
};

const MIN_TIMEOUT_MS = 3000;

function readList(variableName: string, defaults: string[]): string[] {
  return process.env[variableName]?.split(',') ?? defaults;
}

const sizes = readList('SIZES', Object.keys(INSETS_BY_SIZE));
const themes = readList('THEMES', ['dark', 'light']);
const languages = readList('LANGUAGES', ['fr', 'en']);

async function captureVariants(page: Page, pathPrefix: string) {
  const initialViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const session = await page.context().newCDPSession(page);
  for (const size of sizes) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS_BY_SIZE[size] ?? {},
    });
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${size}.png` });
    }
  }
  await page.setViewportSize(initialViewport);
  await session.detach();
  await waitUntilSettled(page);
}

/** Keeps a request pending or a toast shown for all the variants, by ignoring new long timers. */
export function disableTimeouts(page: Page) {
  return page.evaluate((minTimeoutMs) => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs, ...args) =>
      delayMs >= minTimeoutMs ? 0 : setTimeout(handler, delayMs, ...args);
  }, MIN_TIMEOUT_MS);
}

export interface Scene extends PreviewApp {
  stack: StackUrls;
  /** Saves the app, or another page such as a hosted one, in every size and theme. */
  capture: (name: string, page?: Page) => Promise<void>;
}

/** Plays a scene once in each language. Its images go to `screenshots/<file name>/`. */
export function defineScene(
  title: string,
  options: OpenAppOptions,
  play: (scene: Scene) => Promise<void>,
) {
  for (const language of languages) {
    test(`${title} (${language})`, async ({ openApp, stack }, testInfo) => {
      const app = await openApp({
        locale: language === 'fr' ? 'fr-FR' : 'en-US',
        deviceScaleFactor: Number(process.env.SCALE ?? 1),
        ...options,
      });
      const outputDirectory = path.join(
        ROOT_DIRECTORY,
        'screenshots',
        path.basename(testInfo.titlePath[0], '.ts'),
      );
      await play({
        ...app,
        stack,
        capture: (name, page = app.page) =>
          captureVariants(page, path.join(outputDirectory, `${name}.${language}`)),
      });
    });
  }
}
