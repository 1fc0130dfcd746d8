import { test as baseTest, expect, type Browser, type ViewportSize } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import type { LaunchOptions } from '../../../dev/preview/launchOptions';
import type { StackUrls } from '../../../dev/stack/startStack';
import { renderBarcodeImage } from './barcodeImages';
import { getLaunchOptions } from './chromium';
import { createPreviewApp, waitForLaunch, type PreviewApp } from './previewApp';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

export interface OpenAppOptions extends LaunchOptions {
  locale?: string;
  colorScheme?: 'dark' | 'light';
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  /** Gives the device a camera that films this barcode, for the real decoder to read. */
  cameraBarcode?: string;
}

interface Fixtures {
  stack: StackUrls & { databaseUrl: string };
  /** Launches a fresh install. Each call is another device. */
  openApp: (options?: OpenAppOptions) => Promise<PreviewApp>;
}

async function launchWithCamera(browser: Browser, code: string, videoPath: string) {
  await writeFile(videoPath, await renderBarcodeImage(browser, code));
  const args = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return browser.browserType().launch(getLaunchOptions(args));
}

export const test = baseTest.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  stack: ({}, provide) => provide(JSON.parse(process.env.TEST_STACK!)),

  async openApp({ browser, stack }, provide, testInfo) {
    const resources = new AsyncDisposableStack();
    const uncaughtErrors: string[] = [];

    await provide(async (options = {}) => {
      const {
        locale = 'en-US',
        colorScheme = 'dark',
        viewport = PHONE_VIEWPORT,
        deviceScaleFactor,
        cameraBarcode,
        ...launchOptions
      } = options;
      const deviceBrowser = cameraBarcode
        ? resources.use(
            await launchWithCamera(
              browser,
              cameraBarcode,
              testInfo.outputPath(`${cameraBarcode}.mjpeg`),
            ),
          )
        : browser;
      const context = await deviceBrowser.newContext({
        locale,
        colorScheme,
        viewport,
        deviceScaleFactor,
        timezoneId: 'Europe/Paris',
        permissions: ['clipboard-read', 'clipboard-write', ...(cameraBarcode ? ['camera'] : [])],
      });
      resources.use(context);
      context.on('weberror', (event) =>
        uncaughtErrors.push(event.error().stack ?? event.error().message),
      );
      if (!cameraBarcode) {
        // The result must not depend on whether this machine has a webcam.
        await context.addInitScript(() => delete Navigator.prototype.mediaDevices);
      }

      const page = await context.newPage();
      const query = new URLSearchParams({ panel: 'hidden', launch: JSON.stringify(launchOptions) });
      await page.goto(`${stack.previewUrl}?${query}`);
      await waitForLaunch(page);
      return createPreviewApp(page, browser, locale);
    });

    await resources.disposeAsync();
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
