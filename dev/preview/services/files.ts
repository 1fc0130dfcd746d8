import type { FileStorage, FileTransfer, TransferRequest } from '../../../src/services/files';
import type { PreviewStorage } from './indexedDb';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function sendRequest(
  { url, headers, timeoutMs }: TransferRequest,
  init?: RequestInit,
): Promise<Response> {
  return fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs), ...init });
}

export async function createFileServices(
  storage: PreviewStorage,
): Promise<{ fileStorage: FileStorage; fileTransfer: FileTransfer }> {
  // `getUri` is synchronous, so each stored file gets its object URL in advance.
  const urisByPath = new Map<string, string>();
  for await (const { key, value } of storage.transaction('files').store) {
    urisByPath.set(key, URL.createObjectURL(value));
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await storage.put('files', blob, path);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    fileStorage: {
      getUri: (path) => urisByPath.get(path) ?? `blob:${location.origin}/missing/${path}`,
      copyFile: async (sourceUri, path) => writeFile(path, await readBlob(sourceUri)),
      async deleteFile(path) {
        await storage.delete('files', path);
        urisByPath.delete(path);
      },
      listFiles: async (directory) =>
        [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    },
    fileTransfer: {
      async uploadFile(uri, request) {
        const response = await sendRequest(request, { method: 'POST', body: await readBlob(uri) });
        return { status: response.status, body: await response.text() };
      },
      async downloadFile(path, request) {
        const response = await sendRequest(request);
        if (response.status === 200) await writeFile(path, await response.blob());
        return { status: response.status };
      },
    },
  };
}
