import BlobUtil from 'react-native-blob-util';

import type { FileStorage } from '../files';
import { convertPathToUri, convertUriToPath, deleteIfPresent } from './fileSystem';
import type { StorageDirectory } from './storageDirectory';

export function createFileStorage(storageDirectory: StorageDirectory): FileStorage {
  return {
    getUri(path: string): string {
      return convertPathToUri(storageDirectory.resolvePath(path));
    },

    copyFile(sourceUri: string, path: string): Promise<void> {
      return storageDirectory.withStagingFile(async (stagingPath) => {
        await BlobUtil.fs.cp(convertUriToPath(sourceUri), stagingPath);
        await storageDirectory.commitFile(stagingPath, path);
      });
    },

    async deleteFile(path: string): Promise<void> {
      await deleteIfPresent(storageDirectory.resolvePath(path));
    },

    async listFiles(directory: string): Promise<string[]> {
      const absolutePath = storageDirectory.resolvePath(directory);
      if (!(await BlobUtil.fs.exists(absolutePath))) {
        return [];
      }
      const fileNames = await BlobUtil.fs.ls(absolutePath);
      return fileNames.map((fileName) => `${directory}/${fileName}`);
    },
  };
}
