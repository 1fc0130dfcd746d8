import { getCursor } from '../../database/accounts';
import { pullItems, pullPage } from './pullItems';
import { pushItems } from './pushItems';
import type { Rejection, SyncRun } from './syncRun';
import { downloadCovers, uploadCovers } from './transferCovers';

/** A restored server takes three: one finds the reset, one the missing photos, one sends them. */
const MAX_PASS_COUNT = 3;

export interface SyncResult {
  rejections: Rejection[];
  hasFailedUploads: boolean;
}

/** Uploads, pushes, pulls, then downloads. It can stop at any point and is safe to repeat. */
export async function syncCollection(run: SyncRun): Promise<SyncResult> {
  // Only a cursor reveals a restored server, so the device gets one before anything is acknowledged.
  if ((await getCursor(run.database, run.userId)) === null) await pullPage(run);

  for (let passCount = 1; ; passCount++) {
    const uploads = await uploadCovers(run);
    const rejections = await pushItems(run);
    const { isReset } = await pullItems(run);

    const hasMoreToPush = isReset || rejections.some(({ code }) => code === 'unknown_cover');
    if (hasMoreToPush && passCount < MAX_PASS_COUNT) continue;

    await downloadCovers(run);
    return {
      rejections: [...uploads.rejections, ...rejections],
      hasFailedUploads: uploads.hasFailed,
    };
  }
}
