/** An in-memory react-native-blob-util that rejects whatever Android or iOS rejects. */
import type { FetchBlobResponse } from 'react-native-blob-util';

export const files = new Map<string, string>();
const directories = new Set<string>();

interface SentRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/** `stalled` and `interrupted` both stop after the first bytes of the body. */
type Reply = { status: number; body: string } | 'stalled' | 'interrupted';

export const server = { reply: 'stalled' as Reply, requests: [] as SentRequest[] };

export function resetFakeBlobUtil() {
  files.clear();
  directories.clear();
  server.requests = [];
}

function getParentDirectory(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function readFile(path: string) {
  const content = files.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

function createFile(path: string, content: string) {
  if (!directories.has(getParentDirectory(path))) throw new Error(`ENOENT: parent of ${path}`);
  if (files.has(path)) throw new Error(`EEXIST: ${path}`);
  files.set(path, content);
}

const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: async (path: string) => files.has(path) || directories.has(path),
  stat: async (path: string) => ({ size: readFile(path).length }),
  cp: async (source: string, destination: string) => createFile(destination, readFile(source)),
  writeFile: async (path: string, base64: string) => createFile(path, atob(base64)),
  ls: async (directory: string) =>
    [...files.keys()]
      .filter((path) => getParentDirectory(path) === directory)
      .map((path) => path.slice(directory.length + 1)),
  async mv(source: string, destination: string) {
    createFile(destination, readFile(source));
    files.delete(source);
  },
  async mkdir(path: string) {
    if (directories.has(path)) throw new Error(`EEXIST: ${path}`);
    for (let parent = path; parent !== ''; parent = getParentDirectory(parent)) {
      directories.add(parent);
    }
  },
  async unlink(path: string) {
    if (!files.delete(path) && !directories.delete(path)) throw new Error(`ENOENT: ${path}`);
    for (const filePath of files.keys()) {
      if (filePath.startsWith(`${path}/`)) files.delete(filePath);
    }
  },
};

function startTransfer(request: SentRequest, outputPath: string | undefined) {
  const { reply } = server;
  const { promise, resolve, reject } = Promise.withResolvers<Partial<FetchBlobResponse>>();
  server.requests.push(request);
  if (outputPath) createFile(outputPath, typeof reply === 'string' ? 'partial' : reply.body);

  if (reply === 'interrupted') {
    reject(new Error('Download interrupted.'));
  } else if (reply !== 'stalled') {
    resolve({
      info: () => ({ status: reply.status }) as ReturnType<FetchBlobResponse['info']>,
      text: () => reply.body,
    });
  }
  return Object.assign(promise, { cancel: () => reject(new Error('canceled')) });
}

export const fakeBlobUtil = {
  fs,
  base64: { encode: btoa },
  ios: { excludeFromBackupKey: jest.fn() },
  wrap: (path: string) => readFile(path),
  config: ({ path }: { path?: string }) => ({
    fetch: (method: string, url: string, headers: Record<string, string>, body?: string) =>
      startTransfer({ method, url, headers, body }, path),
  }),
};
