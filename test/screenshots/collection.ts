import { defineScene } from '../support/browser/scenes';

const LONG_TITLE =
  'Docteur Folamour ou : comment j’ai appris à ne plus m’en faire et à aimer la bombe, édition du soixantième anniversaire';
const LONG_NOTES =
  'Trouvé à la braderie de Lille, encore sous blister. Le coffret contient le livret de 80 pages, cinq cartes postales et l’affiche pliée.\n\nLe fourreau est un peu marqué dans un coin. Prêté jusqu’en mars, à récupérer avec le disque de bonus.';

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

defineScene(
  'premium collection',
  { hasSampleCollection: true, entitlement: 'active' },
  async ({ page, t, capture }) => {
    await page.getByRole('button', { name: /^Alien/ }).waitFor();
    await capture('grid-premium');

    await page.getByRole('button', { name: t('collection.filters.genre'), exact: true }).click();
    await capture('filter-genre');
    await page.getByRole('radio', { name: t('common.genres.horror') }).click();
    await capture('grid-filtered');

    await page.getByRole('button', { name: t('collection.filters.format'), exact: true }).click();
    await capture('filter-format');
    await page.getByRole('radio', { name: t('common.formats.dvd') }).click();
    await page.getByRole('button', { name: t('collection.filters.favorites') }).click();
    await page.getByText(t('collection.noFilterMatch.title')).waitFor();
    await capture('filter-no-match');

    await page.getByRole('button', { name: t('collection.noFilterMatch.clear') }).click();
    await page.getByRole('button', { name: t('collection.find') }).click();
    await page.getByRole('searchbox').fill('grand bleu');
    await page.getByRole('button', { name: /^Le Grand Bleu/ }).click();
    await capture('detail-premium');
  },
);

defineScene(
  'offline collection',
  { hasSampleCollection: true },
  async ({ page, t, capture, setIsOnline }) => {
    await page.getByRole('button', { name: /^Alien/ }).click();
    await setIsOnline(false);
    await page.getByRole('button', { name: t('common.edit') }).click();
    await capture('read-only');
  },
);

defineScene(
  'manual item with long text',
  { entitlement: 'lifetime' },
  async ({ page, t, capture, scanBarcode }) => {
    await page.getByRole('button', { name: t('collection.empty.scan'), exact: true }).click();
    await page.getByRole('button', { name: t('scan.typeCode') }).waitFor();
    await scanBarcode('2009999999997');
    await page.getByRole('textbox', { name: t('manualEntry.title'), exact: true }).fill(LONG_TITLE);
    await page.getByRole('radio', { name: t('common.formats.uhd4k') }).click();
    await page.getByRole('textbox', { name: t('itemForm.price') }).fill('9999,99');
    await page.getByRole('textbox', { name: t('itemForm.quantity') }).fill('99');
    await page.getByRole('textbox', { name: t('itemForm.notes') }).fill(LONG_NOTES);
    await page.getByRole('button', { name: t('common.save'), exact: true }).click();
    await page.getByRole('button', { name: t('common.undo') }).waitFor();
    await capture('long-saved');

    await page.getByRole('tab', { name: t('common.tabs.stats') }).click();
    await capture('long-stats');
    await page.getByRole('tab', { name: t('common.tabs.collection') }).click();
    await capture('long-grid');
    await page.getByRole('button', { name: /^Docteur Folamour/ }).click();
    await capture('long-detail');
    await page.getByText(t('editionDetail.added'), { exact: true }).last().scrollIntoViewIfNeeded();
    await capture('long-notes');
    await page.getByRole('button', { name: t('common.delete') }).click();
    await capture('long-delete');
  },
);
