import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { fetchLatestCode } from '../../dev/smtp-inbox/message';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import {
  createServerAccount,
  fillServerCollection,
  signInToWeb,
  submitHostedField,
} from '../support/browser/webAccess';

test.use({ locale: 'en-GB', viewport: { width: 360, height: 640 } });

async function expectAccessiblePage(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    expect(await findAccessibilityViolations(page)).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
}

test('the sign-in pages and their errors are accessible', async ({ page, stack }) => {
  await page.goto(`${stack.realApiUrl}/auth/sign-in`);
  await submitHostedField(page, 'collector@');
  await expectAccessiblePage(page);

  await submitHostedField(page, `${randomUUID()}@example.com`);
  await submitHostedField(page, '12');
  await expectAccessiblePage(page);
});

test('the refusal page is accessible', async ({ page, stack }) => {
  await signInToWeb(page, stack, (await createServerAccount(stack, 'free')).email);

  await expect(page.getByRole('heading')).toHaveText('Web access comes with Premium');
  await expectAccessiblePage(page);
});

test('a resent code signs in', async ({ page, stack }) => {
  const { email } = await createServerAccount(stack, 'trial');
  await page.goto(`${stack.realApiUrl}/web`);
  await submitHostedField(page, email);

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await submitHostedField(page, await fetchLatestCode(stack.inboxUrl, email));

  await expect(page.getByRole('heading', { name: 'Your shelf is empty' })).toBeVisible();
});

for (const [login, heading] of [
  ['Free', 'Web access comes with Premium'],
  ['Premium', 'Collection'],
  ['Expired', 'Your Premium has ended'],
]) {
  test(`the ${login} test login leads to "${heading}"`, async ({ page, stack }) => {
    await page.goto(`${stack.apiUrl}/web`);

    await page.getByRole('button', { name: login }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  });
}

test.describe('the web collection', () => {
  test.beforeEach(async ({ page, stack }) => {
    const account = await createServerAccount(stack, 'lifetime');
    await fillServerCollection(account, 100);
    await signInToWeb(page, stack, account.email);
  });

  test('is accessible', async ({ page }) => {
    await expectAccessiblePage(page);

    await page.getByRole('link', { name: /Grand Bleu/ }).click();
    await expectAccessiblePage(page);
  });

  test('opens a found item and returns to the same results', async ({ page }) => {
    await page.getByRole('searchbox').fill('grand bleu');
    await page.getByRole('button', { name: 'Find' }).click();
    await page.getByRole('link', { name: /Grand Bleu/ }).click();
    await expect(page.getByText('€9.99')).toBeVisible();

    await page.getByRole('link', { name: 'Collection' }).click();

    await expect(page.getByRole('listitem')).toHaveCount(1);
  });

  test('asks for a sign-in after signing out', async ({ page, stack }) => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.waitForURL('**/auth/sign-in');

    await page.goto(`${stack.realApiUrl}/web`);

    await expect(page.getByLabel('Email address')).toBeVisible();
  });
});
