import { defineScene } from '../support/browser/scenes';

defineScene('empty collection', {}, async ({ page, t, capture }) => {
  await page.getByText(t('collection.empty.title')).waitFor();
  await capture('empty');
});

defineScene('free collection', { hasSampleCollection: true }, async ({ page, t, capture }) => {
  await page.getByRole('button', { name: /^Alien/ }).waitFor();
  await capture('grid-free');

  await page.getByRole('button', { name: t('collection.sort.open') }).click();
  await capture('sort');
  await page.getByRole('button', { name: t('common.done') }).click();

  await page.getByRole('button', { name: t('collection.find') }).click();
  await page.getByRole('searchbox').fill('matrix');
  await capture('find');
  await page.getByRole('searchbox').fill('zardoz');
  await page.getByText(t('collection.noFindMatch.title')).waitFor();
  await capture('find-no-match');

  await page.getByRole('searchbox').fill('matrix');
  await page.getByRole('button', { name: /^Matrix/ }).click();
  await capture('detail-box-set-free');
  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('delete');
});

defineScene('premium collection', { hasSampleCollection: true, entitlement: 'active' }, async ({ page, t, capture }) => {
  await page.getByRole('button', { name: /^Alien/ }).waitFor();
  await capture('grid-premium');

  await page.getByRole('button', { name: t('collection.filters.genre'), exact: true }).click();
  await capture('filter-genre');
  await page.getByRole('radio', { name: t('common.genres.horror') }).click();
  await capture('grid-filtered');

  await page.getByRole('button', { name: t('collection.filters.all') }).click();
  await page.getByRole('button', { name: t('collection.find') }).click();
  await page.getByRole('searchbox').fill('grand bleu');
  await page.getByRole('button', { name: /^Le Grand Bleu/ }).click();
  await capture('detail-premium');
});

defineScene('offline collection', { hasSampleCollection: true }, async ({ page, t, capture, setIsOnline }) => {
  await page.getByRole('button', { name: /^Alien/ }).click();
  await setIsOnline(false);
  await page.getByRole('button', { name: t('common.edit') }).click();
  await capture('read-only');
});
