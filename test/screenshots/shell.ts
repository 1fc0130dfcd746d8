import { defineScene } from '../support/browser/scenes';

defineScene('unreadable database', {}, async ({ page, t, capture, restart }) => {
  await page.evaluate(async () => {
    const request = indexedDB.open('cinerayon');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('sqlite', 'readwrite');
    transaction.objectStore('sqlite').put(new Uint8Array(4096).fill(1), 'cinerayon.db');
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  });
  await restart();
  await page.getByText(t('common.recovery.title')).waitFor();
  await capture('recovery');
});
