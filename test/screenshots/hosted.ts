import { defineScene } from '../support/browser/scenes';
import {
  createServerAccount,
  fillServerCollection,
  signInToWeb,
  submitHostedField,
} from '../support/browser/webAccess';

defineScene('hosted sign-in', {}, async ({ page, stack, capture }) => {
  await page.goto(`${stack.realApiUrl}/auth/sign-in`);
  await capture('sign-in');
  await submitHostedField(page, 'collector@');
  await capture('sign-in-invalid');
  await submitHostedField(page, 'collector@example.com');
  await capture('code');
  await submitHostedField(page, '12');
  await capture('code-invalid');
  await page.goto(`${stack.realApiUrl}/auth/sign-in?redirect_uri=unknown`);
  await capture('invalid-link');
  // The inbox reloads itself every few seconds. A 204 leaves the loaded page in place.
  await page.goto(stack.inboxUrl);
  await page.route(page.url(), (route) => route.fulfill({ status: 204 }));
  const row = page.getByRole('listitem').filter({ hasText: 'collector@example.com' });
  await row.getByRole('link').first().click();
  await capture('email');
});

defineScene('web collection', {}, async ({ page, stack, capture }) => {
  const account = await createServerAccount(stack, 'lifetime');
  await signInToWeb(page, stack, account.email);
  await capture('web-empty');

  await fillServerCollection(account, 100);
  await page.reload();
  await capture('web-collection');
  await page.locator('a[rel=next]').scrollIntoViewIfNeeded();
  await capture('web-pagination');
  await page.goto(`${stack.realApiUrl}/web?q=zzz`);
  await capture('web-no-match');
  await page.goto(`${stack.realApiUrl}/web?filter=favorites`);
  await page.getByRole('listitem').first().click();
  await capture('web-item');
  await page.goto(`${stack.realApiUrl}/web/items/unknown`);
  await capture('web-not-found');
});

for (const preset of ['free', 'expired'] as const) {
  defineScene(`web access refused: ${preset}`, {}, async ({ page, stack, capture }) => {
    await signInToWeb(page, stack, (await createServerAccount(stack, preset)).email);
    await capture(`web-refused-${preset}`);
  });
}

defineScene('dev pages', {}, async ({ page, stack, capture }) => {
  await createServerAccount(stack, 'free');
  await page.goto(`${stack.apiUrl}/auth/sign-in`);
  await capture('dev-test-logins');
  await page.goto(stack.inboxUrl);
  await capture('dev-inbox');
});
