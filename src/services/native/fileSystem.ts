import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

// react-native-blob-util takes paths, while the other libraries exchange percent-encoded URIs.
export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, received "${uri}"`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Deletes a file or a directory tree. Android's `unlink` rejects for a missing path. */
export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(absolutePath)) {
    await BlobUtil.fs.unlink(absolutePath);
  }
}

/** Leaves an empty directory at `absolutePath`, and creates its missing parents. */
export async function resetDirectory(absolutePath: string): Promise<void> {
  await deleteIfPresent(absolutePath);
  await BlobUtil.fs.mkdir(absolutePath);
}
