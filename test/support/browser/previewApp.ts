import type { Browser, Locator, Page } from '@playwright/test';
import type { DevControls } from '../../../dev/controls/devEnvironment';
import { createI18n, resolveLanguage } from '../../../src/i18n/createI18n';
import { renderBarcodeImage } from './barcodeImages';

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function waitForLaunch(page: Page) {
  await page.locator('body[data-launched]').waitFor({ state: 'attached', timeout: 60_000 });
}

/** The actions on one simulated device that lie outside the app's own screens. */
export function createPreviewApp(page: Page, browser: Browser, locale: string) {
  function callControl<Name extends keyof DevControls>(
    name: Name,
    ...args: Parameters<DevControls[Name]>
  ) {
    return page.evaluate((call) => window.devControls[call.name](...call.args), { name, args });
  }

  async function pickFile(trigger: Locator, file: PickedFile) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(file);
  }

  return {
    page,
    /** The app's own text, in the device's language. */
    t: createI18n(resolveLanguage('system', locale)).t,
    callControl,
    /** Shows `code` to the simulated camera, which skips the decoder. */
    scanBarcode: (code: string) => callControl('scanBarcode', code),
    setIsOnline: (isOnline: boolean) =>
      callControl('updateSettings', { network: isOnline ? 'online' : 'offline' }),
    /** Clicks `trigger` and answers the file picker that it opens. */
    pickFile,
    async pickBarcodeImage(trigger: Locator, code: string) {
      const buffer = await renderBarcodeImage(browser, code);
      await pickFile(trigger, { name: `${code}.jpg`, mimeType: 'image/jpeg', buffer });
    },
    async restart() {
      await page.reload();
      await waitForLaunch(page);
    },
  };
}

export type PreviewApp = ReturnType<typeof createPreviewApp>;
