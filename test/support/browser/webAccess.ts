import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { buildEntitlement, type EntitlementPreset } from '../../../dev/billing/fakeBilling';
import { signInThroughInbox } from '../../../dev/fake-auth/hostedSignIn';
import { fetchLatestCode } from '../../../dev/smtp-inbox/message';
import type { StackUrls } from '../../../dev/stack/startStack';

export type ServerAccount = Awaited<ReturnType<typeof createServerAccount>>;

/** Creates an account with no app, for tests of the hosted pages. */
export async function createServerAccount(stack: StackUrls, preset: EntitlementPreset) {
  const email = `collector.${randomUUID().slice(0, 6)}@example.com`;
  const { token } = await signInThroughInbox({ ...stack, apiUrl: stack.realApiUrl, email });

  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${stack.apiUrl}${path}`, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}`);
    return response.status === 204 ? null : response.json();
  }

  await sendRequest('PUT', '/fake-auth/entitlement', buildEntitlement(preset));
  return { email, sendRequest };
}

/** Adds one edition of each of the catalog's first `titleCount` titles. */
export async function fillServerCollection({ sendRequest }: ServerAccount, titleCount: number) {
  const search = await sendRequest('GET', `/catalog/search?limit=${titleCount}`);
  const ids = search.titles.map(({ id }) => id);
  const { titles } = await sendRequest('POST', '/catalog/titles/batch', { ids });
  const editionIds = titles.map(({ editions }, index) => editions[index % editions.length].id);
  const items = [...new Set(editionIds)].map((editionId, index) => ({
    id: randomUUID(),
    mutationId: randomUUID(),
    editionId,
    manualEdition: null,
    quantity: index % 11 === 5 ? 2 : 1,
    condition: 'good',
    purchasePrice: 9.99,
    purchaseDate: '2026-03-12',
    notes: 'Version longue, avec fourreau et livret.',
    personalCoverKey: null,
    favorite: index % 5 === 0,
    watched: true,
    addedAt: new Date(Date.UTC(2026, 2, 12 + index)).toISOString(),
    updatedAt: new Date().toISOString(),
    deletedAt: null,
  }));
  await sendRequest('POST', '/sync/push', { items });
}

/** Uses the Enter key and no button's name, so that it works in both languages. */
export async function submitHostedField(page: Page, value: string) {
  await page.getByRole('textbox').fill(value);
  await Promise.all([page.waitForEvent('load'), page.getByRole('textbox').press('Enter')]);
}

export async function signInToWeb(page: Page, stack: StackUrls, email: string) {
  await page.goto(`${stack.realApiUrl}/web`);
  await submitHostedField(page, email);
  await submitHostedField(page, await fetchLatestCode(stack.inboxUrl, email));
}
