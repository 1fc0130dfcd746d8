import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import { deleteIfPresent, resetDirectory } from './fileSystem';
import { runOnce } from './runOnce';

/** The directory behind FileStorage and FileTransfer. */
export interface StorageDirectory {
  resolvePath(relativePath: string): string;
  /** Hands `task` an unused path, and deletes the file there afterwards unless it was committed. */
  withStagingFile<Result>(task: (stagingPath: string) => Promise<Result>): Promise<Result>;
  /** Renames a complete staging file, so that no reader sees a partial one. */
  commitFile(stagingPath: string, relativePath: string): Promise<void>;
}

function validateRelativePath(relativePath: string): void {
  if (relativePath.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(
      `path must be relative, with no empty, "." or ".." segment, received "${relativePath}"`,
    );
  }
}

export function createStorageDirectory(): StorageDirectory {
  const rootDirectory = `${BlobUtil.fs.dirs.DocumentDir}/storage`;
  const stagingDirectory = `${rootDirectory}/staging`;
  const commitMutex = new Mutex();

  const initializeDirectories = runOnce(async () => {
    // Staging files remain when the process is killed during a write.
    await resetDirectory(stagingDirectory);
    if (Platform.OS === 'ios') {
      // The database that refers to these files is not backed up either.
      await BlobUtil.ios.excludeFromBackupKey(rootDirectory);
    }
  });

  function resolvePath(relativePath: string): string {
    validateRelativePath(relativePath);
    return `${rootDirectory}/files/${relativePath}`;
  }

  return {
    resolvePath,

    async withStagingFile<Result>(task: (stagingPath: string) => Promise<Result>): Promise<Result> {
      await initializeDirectories();
      const stagingPath = `${stagingDirectory}/${createUuid()}`;
      try {
        return await task(stagingPath);
      } finally {
        await deleteIfPresent(stagingPath);
      }
    },

    // `mkdir` rejects for an existing directory, and `mv` on iOS for an existing destination.
    // The mutex keeps concurrent commits from invalidating each other's checks.
    commitFile(stagingPath: string, relativePath: string): Promise<void> {
      return commitMutex.runExclusive(async () => {
        const destinationPath = resolvePath(relativePath);
        const parentDirectory = destinationPath.slice(0, destinationPath.lastIndexOf('/'));
        if (!(await BlobUtil.fs.exists(parentDirectory))) {
          await BlobUtil.fs.mkdir(parentDirectory);
        }
        await deleteIfPresent(destinationPath);
        await BlobUtil.fs.mv(stagingPath, destinationPath);
      });
    },
  };
}
