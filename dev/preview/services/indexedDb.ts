import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface PreviewSchema extends DBSchema {
  sqlite: { key: string; value: Uint8Array };
  files: { key: string; value: Blob };
}

export type PreviewStorage = IDBPDatabase<PreviewSchema>;

export function openPreviewStorage(): Promise<PreviewStorage> {
  return openDB<PreviewSchema>('cinerayon', 1, {
    upgrade(storage) {
      storage.createObjectStore('sqlite');
      storage.createObjectStore('files');
    },
  });
}
