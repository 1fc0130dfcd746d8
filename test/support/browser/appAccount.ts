import { fetchLatestCode } from '../../../dev/smtp-inbox/message';
import type { StackUrls } from '../../../dev/stack/startStack';
import type { PreviewApp } from './previewApp';
import { submitHostedField } from './webAccess';

export async function openSettings({ page, t }: PreviewApp) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
}

/** Signs in from Settings, through the real hosted page and the code that it sends by SMTP. */
export async function signInFromApp(app: PreviewApp, stack: StackUrls, email: string) {
  const { page, t } = app;
  await openSettings(app);
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: t('account.signIn'), exact: true }).click(),
  ]);
  await popup.getByRole('link', { name: 'Use the real sign-in page' }).click();
  await submitHostedField(popup, email);
  await popup.getByRole('textbox').fill(await fetchLatestCode(stack.inboxUrl, email));
  await Promise.all([
    popup.waitForEvent('close'),
    // The app closes the popup, which can happen before the key is released.
    popup.keyboard.down('Enter'),
  ]);
  await page.getByText(email, { exact: true }).waitFor();
}

export async function acceptMerge({ page, t }: PreviewApp) {
  await page.getByRole('button', { name: t('account.merge.confirm') }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByText(t('sync.status.synced', { time: t('sync.time.justNow') })).waitFor();
}

/** Opens an item from the Collection tab, whatever that tab showed before. */
export async function openItem({ page, t }: PreviewApp, title: string) {
  const tab = page.getByRole('tab', { name: t('common.tabs.collection') });
  await tab.click();
  await tab.click();
  await page.getByRole('button', { name: new RegExp(`^${title}.*×`) }).click();
}

/** Edits the notes of the open item. */
export async function editNotes({ page, t }: PreviewApp, notes: string) {
  await page.getByRole('button', { name: t('common.edit') }).click();
  await page.getByRole('textbox', { name: t('itemForm.notes') }).fill(notes);
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
