import { randomUUID } from 'node:crypto';
import { buildEntitlement } from '../../dev/billing/fakeBilling';
import {
  acceptMerge,
  editNotes,
  openItem,
  openSettings,
  signInFromApp,
} from '../support/browser/appAccount';
import { defineScene, type Scene } from '../support/browser/scenes';
import {
  createServerAccount,
  fillServerCollection,
  type ServerAccount,
} from '../support/browser/webAccess';

async function pressButton({ page }: Scene, name: string) {
  await page.getByRole('button', { name }).last().click();
}

/** Changes the item of `title`, as another device whose edit comes later would. */
async function editOnServer({ sendRequest }: ServerAccount, title: string, values: object) {
  const { items, editions } = await sendRequest('GET', '/sync/pull');
  const edition = editions.find((candidate) => candidate.title.startsWith(title));
  const item = items.find(({ editionId }) => editionId === edition.id);
  const change = { mutationId: randomUUID(), updatedAt: new Date().toISOString(), ...values };
  await sendRequest('POST', '/sync/push', { items: [{ ...item, manualEdition: null, ...change }] });
}

defineScene('settings, signed out', {}, async (scene) => {
  const { t, capture, callControl } = scene;
  await openSettings(scene);
  await capture('signed-out');
  await pressButton(scene, t('settings.appearance.label'));
  await capture('appearance');
  await pressButton(scene, t('common.close'));
  await pressButton(scene, t('settings.about.label'));
  await capture('about');

  for (const state of ['trial', 'grace', 'expired'] as const) {
    await callControl('setEntitlement', state);
    await openSettings(scene);
    await capture(`plan-${state}`);
  }
});

defineScene('offline mode progress', { hasSampleCollection: true }, async (scene) => {
  const { page, capture, callControl } = scene;
  await page.route('**/images/**', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await callControl('setEntitlement', 'lifetime');
  await openSettings(scene);
  await page.getByRole('progressbar').waitFor();
  await capture('offline-progress');
});

defineScene('account and sync', { hasSampleCollection: true }, async (scene) => {
  const { page, t, stack, capture, setIsOnline } = scene;
  const account = await createServerAccount(stack, 'free');
  await account.sendRequest('PUT', '/fake-auth/entitlement', buildEntitlement('active', 'yearly'));
  await signInFromApp(scene, stack, account.email);
  await capture('merge');
  await acceptMerge(scene);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('signed-in');
  await pressButton(scene, t('account.deletion.action'));
  await capture('delete-account');
  await pressButton(scene, t('common.close'));
  await pressButton(scene, account.email);
  await capture('sync');

  await setIsOnline(false);
  for (const title of ['Blade Runner', 'Alien']) {
    await openItem(scene, title);
    await editNotes(scene, 'Prêté à un ami jusqu’en mars');
  }
  await openSettings(scene);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('sync-offline');
  await pressButton(scene, t('common.back'));
  await pressButton(scene, t('account.signOut.action'));
  await capture('sign-out-pending');
  await pressButton(scene, t('common.close'));

  await editOnServer(account, 'Alien', { notes: 'Steelbook', quantity: 2, condition: 'worn' });
  await editOnServer(account, 'Blade Runner', { deletedAt: new Date().toISOString() });
  await page.route('**/sync/push', (route) => route.abort());
  await setIsOnline(true);
  await pressButton(scene, account.email);
  await page.getByText(t('sync.explanation.requestFailed')).waitFor();
  await capture('sync-failed');

  await page.unroute('**/sync/push');
  await pressButton(scene, t('sync.syncNow'));
  await page.getByText(t('sync.explanation.conflicts')).waitFor();
  await capture('sync-conflicts');
  for (const reason of ['edited', 'deleted'] as const) {
    await pressButton(scene, t(`sync.conflicts.reasons.${reason}`));
    await capture(`conflict-${reason}`);
    await pressButton(scene, t('common.close'));
  }
  await openItem(scene, 'Alien');
  await capture('item-conflict');
});

defineScene('refusals', { hasSampleCollection: true }, async (scene) => {
  const { page, t, stack, capture } = scene;
  const account = await createServerAccount(stack, 'free');
  await signInFromApp(scene, stack, account.email);
  await acceptMerge(scene);
  await page.route('**/sync/push', (route) => {
    const items = route.request().postDataJSON().items;
    const unknownItems = items.map((item) => ({ ...item, editionId: randomUUID() }));
    return route.continue({ postData: { items: unknownItems } });
  });
  await openItem(scene, 'Alien');
  await editNotes(scene, 'Steelbook');
  await openSettings(scene);
  await pressButton(scene, account.email);
  await page.getByText(t('sync.explanation.rejected')).waitFor();
  await capture('sync-rejected');

  await account.sendRequest('DELETE', '/account');
  await pressButton(scene, t('sync.syncNow'));
  await page.getByText(t('account.sessionEnded')).waitFor();
  await capture('session-ended');

  await page.getByRole('status').waitFor({ state: 'hidden' });
  await signInFromApp(scene, stack, (await createServerAccount(stack, 'free')).email);
  await capture('merge-other-account');
});

defineScene('backup reminder', {}, async (scene) => {
  const { page, t, stack, capture } = scene;
  const account = await createServerAccount(stack, 'free');
  await fillServerCollection(account, 60);
  await signInFromApp(scene, stack, account.email);
  await page.getByText(t('sync.time.justNow')).last().waitFor();
  await pressButton(scene, t('account.deletion.action'));
  await page.getByRole('switch', { name: t('account.deletion.keepCopy') }).click();
  await pressButton(scene, t('account.deletion.confirm'));
  await page.getByRole('tab', { name: t('common.tabs.collection') }).click();
  await capture('backup-reminder');
});
