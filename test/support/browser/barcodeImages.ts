import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const FORMATS_BY_LENGTH = { 8: 'EAN8', 12: 'UPCA', 13: 'EAN13' };

// Without `wasmBinary`, zxing-wasm loads its binary from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
});

/** Returns a JPEG of a slightly tilted label with the barcode `code`, as a camera would see it. */
export async function renderBarcodeImage(browser: Browser, code: string): Promise<Buffer> {
  const { svg, error } = await writeBarcode(code, {
    format: FORMATS_BY_LENGTH[code.length],
    scale: 4,
  });
  if (error) throw new Error(`code must be a valid EAN or UPC, received ${code}: ${error}`);

  const page = await browser.newPage({ viewport: { width: 960, height: 720 } });
  await page.setContent(
    `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #12294a">
       <div style="padding: 24px; background: white; rotate: -3deg">${svg}</div>
     </body>`,
  );
  const image = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return image;
}
