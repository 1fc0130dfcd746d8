import { buildEntitlement } from '../../dev/billing/fakeBilling';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import {
  acceptMerge,
  editNotes,
  openItem,
  openSettings,
  signInFromApp,
} from '../support/browser/appAccount';
import { expect, test } from '../support/browser/fixtures';
import { createServerAccount, signInToWeb } from '../support/browser/webAccess';

const EXPIRY_DELAY_MS = 2000;

/** Returns a premium account, and a phone that has sent it the sample collection. */
async function createSyncedPhone(openApp, stack) {
  const account = await createServerAccount(stack, 'active');
  const phone = await openApp({ hasSampleCollection: true });
  await signInFromApp(phone, stack, account.email);
  await acceptMerge(phone);
  return { account, phone };
}

test('a note edited offline is pending, then shows as synced on a second device', async ({
  openApp,
  stack,
}) => {
  const { account, phone } = await createSyncedPhone(openApp, stack);
  await openItem(phone, 'Alien');
  await phone.setIsOnline(false);

  await editNotes(phone, 'Lent to a friend');
  await expect(phone.page.getByText('Waiting to sync')).toBeVisible();
  await phone.setIsOnline(true);
  await expect(phone.page.getByText('Synced', { exact: true })).toBeVisible();

  const tablet = await openApp();
  await signInFromApp(tablet, stack, account.email);
  await openItem(tablet, 'Alien');
  await expect(tablet.page.getByText('Lent to a friend')).toBeVisible();
  await expect(tablet.page.getByText('Synced', { exact: true })).toBeVisible();
});

test('an edit is sent after the app is closed in the middle of its push', async ({
  openApp,
  stack,
}) => {
  const { account, phone } = await createSyncedPhone(openApp, stack);
  await openItem(phone, 'Alien');
  await phone.page.route('**/sync/push', () => {}, { times: 1 });
  await Promise.all([phone.page.waitForRequest('**/sync/push'), editNotes(phone, 'Interrupted')]);

  await phone.restart();

  await expect
    .poll(async () => (await account.sendRequest('GET', '/sync/pull')).items)
    .toContainEqual(expect.objectContaining({ notes: 'Interrupted' }));
});

test('web access is refused once the monthly plan has expired', async ({
  openApp,
  stack,
  page: browserPage,
}) => {
  const { account, phone } = await createSyncedPhone(openApp, stack);
  await signInToWeb(browserPage, stack, account.email);
  await expect(browserPage.getByRole('link', { name: /Alien/ })).toBeVisible();

  const expiresAt = new Date(Date.now() + EXPIRY_DELAY_MS).toISOString();
  await account.sendRequest('PUT', '/fake-auth/entitlement', {
    ...buildEntitlement('active'),
    expiresAt,
  });

  await expect.poll(async () => (await browserPage.reload())?.status()).toBe(403);
  await expect(browserPage.getByRole('heading', { name: 'Your Premium has ended' })).toBeVisible();
  await phone.restart();
  await openSettings(phone);
  await expect(
    phone.page.getByRole('button', { name: 'Web access, Premium feature' }),
  ).toBeVisible();
});

test('offline mode shows stored covers after a restart with no network', async ({ openApp }) => {
  const app = await openApp({ hasSampleCollection: true, entitlement: 'lifetime' });
  const cover = app.page.getByRole('button', { name: /^Alien/ }).locator('img');
  await expect(cover).toHaveAttribute('src', /^blob:/);

  await app.setIsOnline(false);
  await app.page.route('**/images/**', (route) => route.abort());
  await app.restart();

  await expect.poll(() => cover.last().evaluate((image) => image.naturalWidth)).toBe(360);
});

test('the account screens and sheets have no accessibility violation', async ({
  openApp,
  stack,
}) => {
  const account = await createServerAccount(stack, 'active');
  const app = await openApp({ hasSampleCollection: true });
  const { page } = app;
  const expectNoViolation = async () => expect(await findAccessibilityViolations(page)).toEqual([]);

  await openSettings(app);
  await expectNoViolation();
  await signInFromApp(app, stack, account.email);
  await page.getByRole('dialog').waitFor();
  await expectNoViolation();
  await acceptMerge(app);
  await expectNoViolation();

  for (const [opener, closer] of [
    [account.email, 'Back'],
    ['About', 'Back'],
    ['Appearance', 'Close'],
    ['Sign out', 'Close'],
    ['Delete account', 'Close'],
  ]) {
    await page.getByRole('button', { name: opener }).click();
    const closeButton = page.getByRole('button', { name: closer, exact: true });
    await closeButton.waitFor();
    await expectNoViolation();
    await closeButton.click();
  }
});

test('the review of a conflict has no accessibility violation', async ({ openApp, stack }) => {
  const { account, phone } = await createSyncedPhone(openApp, stack);
  const tablet = await openApp();
  await signInFromApp(tablet, stack, account.email);
  await phone.setIsOnline(false);
  for (const [index, device] of [phone, tablet].entries()) {
    await openItem(device, 'Alien');
    await editNotes(device, `Edit ${index}`);
  }
  await tablet.page.getByText('Synced', { exact: true }).waitFor();
  await phone.setIsOnline(true);

  await phone.page.getByRole('button', { name: /^Changed on two devices/ }).click();
  await phone.page.getByText('Edit 0').waitFor();

  expect(await findAccessibilityViolations(phone.page)).toEqual([]);
});
