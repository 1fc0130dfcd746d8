import { expect, test } from '../support/browser/fixtures';

test('the dev panel fills a collection that survives a restart', async ({ openApp, stack }) => {
  const { page, restart } = await openApp();
  await page.goto(stack.previewUrl);

  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Fill with samples' }).click();
  await expect(page.getByRole('button', { name: /Alien/ })).toBeVisible();
  await restart();

  await expect(page.getByRole('button', { name: /Alien/ })).toBeVisible();
});

test('filling the sample collection twice adds nothing', async ({ openApp }) => {
  const { page, callControl, restart } = await openApp({ hasSampleCollection: true });

  await callControl('fillSampleCollection');
  await restart();

  await expect(page.getByRole('button', { name: /Alien/ })).toHaveCount(1);
});

test('the dev panel shows a sample barcode to the camera', async ({ openApp, stack }) => {
  const { page } = await openApp({ hasSampleCollection: true });
  await page.goto(stack.previewUrl);
  await page.getByRole('tab', { name: 'Scan' }).click();

  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Le Grand Bleu, Blu-ray', exact: true }).click();

  await expect(page.getByText('Already in your collection').first()).toBeVisible();
});
