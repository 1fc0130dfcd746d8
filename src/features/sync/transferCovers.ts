import { z } from 'zod';

import { ApiError, NetworkError } from '../../api/errors';
import {
  buildClearCoverPath,
  buildSaveCoverKey,
  buildSaveCoverPath,
  type CoverUpload,
  findCoverKeysToDownload,
  findCoversToUpload,
} from '../../database/coverTransfers';
import { parseJsonAs } from '../../lib/json';
import type { SqlStatement } from '../../services/storage';
import { PERSONAL_COVER_DIRECTORY } from '../covers/coverPaths';
import { type Rejection, runUnlessAborted, SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

/** Not a JPEG, and too large. Sending the same file again cannot succeed. */
const REFUSED_UPLOAD_STATUSES = [400, 413];

const uploadReplySchema = z.object({ key: z.string() });

export interface UploadResult {
  rejections: Rejection[];
  /** True when photos are left that a later attempt can upload. */
  hasFailed: boolean;
}

function writeStatement(run: SyncRun, statement: SqlStatement): Promise<void> {
  return runUnlessAborted(run, () => run.database.write([statement], 'download'));
}

async function uploadCover(
  run: SyncRun,
  upload: CoverUpload,
): Promise<'done' | 'refused' | 'failed'> {
  const { apiUrl, fileStorage, fileTransfer } = run.services;
  const reply = await fileTransfer
    .uploadFile(fileStorage.getUri(upload.path), {
      url: `${apiUrl}/covers`,
      headers: { ...run.headers, 'Content-Type': 'image/jpeg' },
      timeoutMs: SYNC_TIMEOUT_MS,
    })
    .catch(() => null);

  if (reply === null) {
    // A missing file rejects like a network failure, and would keep its item pending for ever.
    if ((await fileStorage.listFiles(PERSONAL_COVER_DIRECTORY)).includes(upload.path))
      return 'failed';
    await writeStatement(run, buildClearCoverPath(upload));
    return 'done';
  }
  if (REFUSED_UPLOAD_STATUSES.includes(reply.status)) return 'refused';
  const body = reply.status === 201 ? parseJsonAs(reply.body, uploadReplySchema) : null;
  if (body === null) return 'failed';
  await writeStatement(run, buildSaveCoverKey(upload, body.key));
  return 'done';
}

/** Stops at the first failure without throwing, so that the items with no new photo still sync. */
export async function uploadCovers(run: SyncRun): Promise<UploadResult> {
  const rejections: Rejection[] = [];
  for (const upload of await findCoversToUpload(run.database, run.userId)) {
    const outcome = await uploadCover(run, upload);
    if (outcome === 'failed') return { rejections, hasFailed: true };
    if (outcome === 'refused') rejections.push({ itemId: upload.itemId, code: 'invalid_cover' });
  }
  return { rejections, hasFailed: false };
}

/** Fetches the photos that were taken on other devices. One that the server lacks is skipped. */
export async function downloadCovers(run: SyncRun): Promise<void> {
  const { apiUrl, fileTransfer } = run.services;
  for (const key of await findCoverKeysToDownload(run.database, run.userId)) {
    const path = `${PERSONAL_COVER_DIRECTORY}/${key}.jpg`;
    const request = {
      url: `${apiUrl}/covers/${key}`,
      headers: run.headers,
      timeoutMs: SYNC_TIMEOUT_MS,
    };
    const { status } = await fileTransfer.downloadFile(path, request).catch((cause: unknown) => {
      throw new NetworkError('cover download got no answer', { cause });
    });
    if (status === 404) continue;
    if (status !== 200) throw new ApiError(status, 'cover_download_failed');
    await writeStatement(run, buildSaveCoverPath(key, path));
  }
}
