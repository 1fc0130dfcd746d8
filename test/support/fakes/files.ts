import type {
  FileStorage,
  FileTransfer,
  ImageResizer,
  TransferRequest,
} from '../../../src/services/files';

const STORAGE_ROOT = 'file:///storage/';

/** An in-memory file system, shared by the storage, transfer, picker and resizer fakes. */
export function createFakeFileSystem() {
  const contentsByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  let temporaryFileCount = 0;
  return {
    contentsByUri,
    readFile(uri: string) {
      const bytes = contentsByUri.get(uri);
      if (!bytes) throw new Error(`uri must name an existing file, received ${uri}`);
      return bytes;
    },
    writeTemporaryFile(name: string, content: string | Uint8Array) {
      temporaryFileCount += 1;
      const uri = `file:///temporary/${temporaryFileCount}/${name}`;
      contentsByUri.set(uri, new Uint8Array(Buffer.from(content)));
      return uri;
    },
  };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

export function createFakeFileStorage({ contentsByUri, readFile }: FakeFileSystem): FileStorage {
  return {
    getUri: (path) => STORAGE_ROOT + path,
    copyFile: async (uri, path) => void contentsByUri.set(STORAGE_ROOT + path, readFile(uri)),
    deleteFile: async (path) => void contentsByUri.delete(STORAGE_ROOT + path),
    listFiles: async (directory) =>
      [...contentsByUri.keys()]
        .filter((uri) => uri.startsWith(`${STORAGE_ROOT}${directory}/`))
        .map((uri) => uri.slice(STORAGE_ROOT.length)),
  };
}

export function createFakeFileTransfer(
  { contentsByUri, readFile }: FakeFileSystem,
  fetchResponse: (request: Request) => Promise<Response>,
): FileTransfer {
  const sendRequest = ({ url, headers, timeoutMs }: TransferRequest, init?: RequestInit) =>
    fetchResponse(new Request(url, { headers, signal: AbortSignal.timeout(timeoutMs), ...init }));
  return {
    async uploadFile(uri, request) {
      const response = await sendRequest(request, { method: 'POST', body: readFile(uri) });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(path, request) {
      const response = await sendRequest(request);
      if (response.status === 200) contentsByUri.set(STORAGE_ROOT + path, await response.bytes());
      return { status: response.status };
    },
  };
}

export function createFakeImageResizer(fileSystem: FakeFileSystem) {
  const resizeToJpeg: ImageResizer['resizeToJpeg'] = async (uri) => {
    const bytes = fileSystem.readFile(uri);
    return { uri: fileSystem.writeTemporaryFile('resized.jpg', bytes), byteCount: bytes.length };
  };
  return { resizeToJpeg: jest.fn(resizeToJpeg) };
}
