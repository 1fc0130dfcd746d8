import { defineScene, disableTimeouts, type Scene } from '../support/browser/scenes';
import { buildEdition, buildTitle } from '../support/factories';

const TITLE_ROUTE = '**/catalog/titles/*-*';

async function openTitle({ page, t }: Scene, text: string, name: RegExp) {
  // Pressing the current tab also returns to its first screen.
  await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  await page.getByRole('searchbox').last().fill(text);
  await page.getByRole('button', { name }).click();
}

function buildLongSeries() {
  const series = buildTitle({
    title: 'Friends',
    mediaType: 'tv',
    year: 1994,
    seasons: 10,
    genres: ['comedy'],
  });
  const editions = ['bluray', 'dvd'].flatMap((format) =>
    Array.from({ length: 20 }, (_, index) => {
      const seasonNumber = Math.floor(index / 2) + 1;
      return buildEdition({
        title: `Friends : Saison ${seasonNumber}`,
        titles: [series],
        seasonNumbers: [seasonNumber],
        publisher: 'Warner Bros.',
        format,
      });
    }),
  );
  return { ...series, editions };
}

defineScene('titles', { hasSampleCollection: true }, async (scene) => {
  const { page, t, capture } = scene;
  await openTitle(scene, 'dune', /^Dune, 2021/);
  await page.getByText(t('titleDetail.boxSets')).waitFor();
  await capture('film');

  await openTitle(scene, 'matrix reloaded', /^Matrix Reloaded, 2003/);
  await page.getByText(t('titleDetail.attribution')).scrollIntoViewIfNeeded();
  await capture('owned-in-box-set');

  await openTitle(scene, 'amelie', /^Le Fabuleux.*, 2001/);
  await page.getByText(t('titleDetail.cast')).waitFor();
  await capture('long-name');

  await openTitle(scene, 'breaking', /^Breaking Bad, 2008/);
  await page.getByText(t('titleDetail.cast')).waitFor();
  await capture('series');

  await page.route(TITLE_ROUTE, (route) => route.fulfill({ json: buildLongSeries() }));
  await openTitle(scene, 'friends', /^Friends, 1994/);
  await page.getByText(t('titleDetail.attribution')).waitFor();
  await capture('long-series');

  const bareTitle = buildTitle({ title: 'Elle', tmdbId: null, year: null });
  await page.route(TITLE_ROUTE, (route) => route.fulfill({ json: bareTitle }));
  await openTitle(scene, 'elle', /^Elle, 2016/);
  await page.getByText(t('titleDetail.firstEdition.title')).waitFor();
  await capture('missing-fields');
});

defineScene('failures', {}, async (scene) => {
  const { page, t, capture, setIsOnline } = scene;
  await disableTimeouts(page);
  await page.route(TITLE_ROUTE, () => {});
  await openTitle(scene, 'zodiac', /^Zodiac/);
  await capture('loading');

  await page.route(TITLE_ROUTE, (route) => route.abort());
  await openTitle(scene, 'scream', /^Scream/);
  await page.getByText(t('search.failed.title')).waitFor();
  await capture('failed');

  await setIsOnline(false);
  await capture('offline');
});
