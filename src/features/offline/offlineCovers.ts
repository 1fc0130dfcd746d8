import { getImageUrl } from '../../api/imageUrl';
import { findOwnedCoverUrls } from '../../database/coverTransfers';
import { splitIntoChunks } from '../../lib/arrays';
import type { Runtime } from '../../state/runtime';
import { getOfflineCoverPath, OFFLINE_COVER_DIRECTORY } from '../covers/coverPaths';

const CONCURRENT_DOWNLOAD_COUNT = 6;
const DOWNLOAD_TIMEOUT_MS = 30_000;
/** The image is gone, or the API could not get it from its source. */
const UNAVAILABLE_STATUSES = [404, 502];

export interface CoverUpdateOptions {
  /** False when offline mode is switched off, which deletes every stored cover. */
  keepsCovers: boolean;
  canDownload: boolean;
  /** The images that the API lacks. This update adds to it, and skips those already in it. */
  unavailableUrls: Set<string>;
  /** 0 checks every item and file. A listing revision only adds the covers of later changes. */
  sinceRevision: number;
  signal: AbortSignal;
}

async function downloadCover(
  { services }: Runtime,
  imageUrl: string,
): Promise<'stored' | 'unavailable' | 'failed'> {
  const url = getImageUrl(services.apiUrl, imageUrl, 'grid');
  const reply = await services.fileTransfer
    .downloadFile(getOfflineCoverPath(imageUrl), {
      url,
      headers: {},
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    })
    .catch(() => null);
  if (reply?.status === 200) return 'stored';
  return reply && UNAVAILABLE_STATUSES.includes(reply.status) ? 'unavailable' : 'failed';
}

/** Makes the stored covers those of the collection. `hasFailed` means that a retry can get more. */
export async function updateOfflineCovers(
  runtime: Runtime,
  { keepsCovers, canDownload, unavailableUrls, sinceRevision, signal }: CoverUpdateOptions,
): Promise<{ hasFailed: boolean }> {
  const { database, services, offlineCoverStore } = runtime;
  const isFullCheck = sinceRevision === 0;
  const existingPaths = isFullCheck
    ? await services.fileStorage.listFiles(OFFLINE_COVER_DIRECTORY)
    : [...offlineCoverStore.getState().storedPaths];
  // A user who never had offline mode does not pay for the query.
  const hasWork = keepsCovers && (canDownload || existingPaths.length > 0);
  const ownedUrls = hasWork ? await findOwnedCoverUrls(database, sinceRevision) : [];
  const urlsByPath = new Map(ownedUrls.map((url) => [getOfflineCoverPath(url), url]));
  const storedPaths = new Set(existingPaths.filter((path) => !isFullCheck || urlsByPath.has(path)));
  const missingUrls = [...urlsByPath]
    .filter(([path, url]) => !storedPaths.has(path) && !unavailableUrls.has(url))
    .map(([, url]) => url);
  let missingCount = missingUrls.length;
  const publishState = (): void =>
    offlineCoverStore.setState({ storedPaths: new Set(storedPaths), missingCount });

  publishState();
  for (const path of existingPaths) {
    if (!storedPaths.has(path)) await services.fileStorage.deleteFile(path);
  }
  if (!canDownload) return { hasFailed: false };

  let hasFailed = false;
  for (const urls of splitIntoChunks(missingUrls, CONCURRENT_DOWNLOAD_COUNT)) {
    if (signal.aborted) break;
    const outcomes = await Promise.all(urls.map((url) => downloadCover(runtime, url)));
    for (const [index, url] of urls.entries()) {
      if (outcomes[index] === 'stored') storedPaths.add(getOfflineCoverPath(url));
      if (outcomes[index] === 'unavailable') unavailableUrls.add(url);
    }
    const failureCount = outcomes.filter((outcome) => outcome === 'failed').length;
    missingCount -= urls.length - failureCount;
    publishState();
    hasFailed ||= failureCount > 0;
    if (failureCount === urls.length) break;
  }
  return { hasFailed };
}
