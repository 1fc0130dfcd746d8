import { expect, onTestFinished, test, vi } from 'vitest';
import {
  MAX_QUEUED_PREVIEW_COUNT,
  MAX_RUNNING_PREVIEW_COUNT,
} from '../../src/collection-import/collection-import.service.js';
import { createImportApi } from '../support/import-api.js';

const { api, previewImport } = await createImportApi();

const SMALL_FILE = ['Titre;Support', 'Heat;DVD'];
/** Takes minutes to parse. */
const BLANK_LINE_FILE = Buffer.from(`Titre;Support${'\n'.repeat(10_000_000)}`);

/** Starts a preview of BLANK_LINE_FILE, whose timeout passes when `expireTimeout` is called. */
function startEndlessPreview() {
  const controller = new AbortController();
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  const outcome = previewImport(BLANK_LINE_FILE).catch((error) => error);
  const expireTimeout = () => controller.abort();
  onTestFinished(async () => {
    timeoutSpy.mockRestore();
    expireTimeout();
    await outcome;
  });
  return { outcome, expireTimeout };
}

test('answers other requests while it reads a slow file', async () => {
  const { outcome } = startEndlessPreview();

  const firstReply = await Promise.race([outcome, api.request.get('/health')]);

  expect(firstReply.body).toEqual({ status: 'ok' });
});

test('refuses a file that is still being read at the timeout', async () => {
  const { outcome, expireTimeout } = startEndlessPreview();
  await api.request.get('/health');

  expireTimeout();

  expect(await outcome).toMatchObject({ status: 413, code: 'payload_too_large' });
});

test('refuses only the preview that finds the queue full', async () => {
  const capacity = MAX_RUNNING_PREVIEW_COUNT + MAX_QUEUED_PREVIEW_COUNT;

  const results = await Promise.allSettled(
    Array.from({ length: capacity + 1 }, () => previewImport(SMALL_FILE)),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'too_many_requests' } },
  ]);
});
