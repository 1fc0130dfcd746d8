import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 200;
/** A skeleton or a scan line animates without end. */
const MAX_WAIT_MS = 1500;

/** Waits until the page has stopped changing and its visible images have loaded. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ({ quietPeriodMs, maxWaitMs }) => {
      let changeCount = 0;
      const observer = new MutationObserver(() => (changeCount += 1));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      const deadline = Date.now() + maxWaitMs;
      do {
        changeCount = 0;
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
        const imagesLoaded = Promise.allSettled(
          [...document.images]
            .filter((image) => image.checkVisibility())
            .map((image) => image.decode()),
        );
        await Promise.race([
          imagesLoaded,
          new Promise((resolve) => setTimeout(resolve, maxWaitMs)),
        ]);
      } while (changeCount > 0 && Date.now() < deadline);
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}
