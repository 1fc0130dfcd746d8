import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { FileTransfer, TransferRequest } from '../files';
import { convertUriToPath } from './fileSystem';
import type { StorageDirectory } from './storageDirectory';

/**
 * The library's own `timeout` measures idle time, and Android ignores it for a download's body.
 * Cancelling the task rejects it, and bounds the whole transfer on both platforms.
 */
async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  timeoutMs: number,
): Promise<FetchBlobResponse> {
  const timer = setTimeout(() => task.cancel(), timeoutMs);
  try {
    return await task;
  } finally {
    clearTimeout(timer);
  }
}

export function createFileTransfer(storageDirectory: StorageDirectory): FileTransfer {
  return {
    async uploadFile(
      uri: string,
      { url, headers, timeoutMs }: TransferRequest,
    ): Promise<{ status: number; body: string }> {
      const sourcePath = convertUriToPath(uri);
      // The library would send an empty body for a missing file.
      if (!(await BlobUtil.fs.exists(sourcePath))) {
        throw new Error(`No file to upload at uri "${uri}"`);
      }
      const client = BlobUtil.config({ timeout: timeoutMs });
      const task = client.fetch('POST', url, headers, BlobUtil.wrap(sourcePath));
      const response = await waitForResponse(task, timeoutMs);
      return { status: response.info().status, body: await response.text() };
    },

    downloadFile(
      path: string,
      { url, headers, timeoutMs }: TransferRequest,
    ): Promise<{ status: number }> {
      // The library writes the body to disk as it arrives, whatever the status.
      return storageDirectory.withStagingFile(async (stagingPath) => {
        const client = BlobUtil.config({ path: stagingPath, timeout: timeoutMs });
        const response = await waitForResponse(client.fetch('GET', url, headers), timeoutMs);
        const { status } = response.info();
        if (status === 200) {
          await storageDirectory.commitFile(stagingPath, path);
        }
        return { status };
      });
    },
  };
}
