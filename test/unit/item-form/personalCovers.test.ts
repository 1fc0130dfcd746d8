import {
  convertToCover,
  deleteUnreferencedCovers,
} from '../../../src/features/item-form/personalCovers';
import { MAX_COVER_BYTES } from '../../../src/lib/domain';
import { createFakeFileStorage, createFakeFileSystem } from '../../support/fakes/files';
import { editions } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

async function createStorage(paths: string[]) {
  const fileSystem = createFakeFileSystem();
  const fileStorage = createFakeFileStorage(fileSystem);
  for (const path of paths)
    await fileStorage.copyFile(fileSystem.writeTemporaryFile('photo.jpg', 'bytes'), path);
  return fileStorage;
}

test('a cover over 2 MB is encoded again at a lower quality', async () => {
  const resizeToJpeg = async (_uri, { maxEdgePixels, qualityPercent }) => ({
    uri: `${maxEdgePixels}-${qualityPercent}.jpg`,
    byteCount: qualityPercent > 70 ? MAX_COVER_BYTES + 1 : MAX_COVER_BYTES,
  });
  expect(await convertToCover({ resizeToJpeg }, 'photo.heic')).toBe('1200-70.jpg');
});

test('a cover that stays over 2 MB is refused', async () => {
  const resizeToJpeg = async () => ({ uri: 'large.jpg', byteCount: MAX_COVER_BYTES + 1 });
  await expect(convertToCover({ resizeToJpeg }, 'photo.heic')).rejects.toThrow('at most');
});

test('the clean-up deletes only the photos that no live item uses', async () => {
  const fileStorage = await createStorage([
    'covers/used.jpg',
    'covers/deleted.jpg',
    'covers/old.jpg',
  ]);
  const database = await openCollection([
    { edition: editions.duneDvd, personalCoverPath: 'covers/used.jpg', isHidden: true },
    {
      edition: editions.duneBluray,
      personalCoverPath: 'covers/deleted.jpg',
      deletedAt: '2026-01-01',
    },
  ]);

  await deleteUnreferencedCovers(database, fileStorage);

  expect(await fileStorage.listFiles('covers')).toEqual(['covers/used.jpg']);
});

test('the clean-up keeps the photo of an unresolved sync conflict', async () => {
  const fileStorage = await createStorage(['covers/lost.jpg']);
  const database = await openCollection();
  const sql = `INSERT INTO item_conflicts (id, user_id, item_id, reason, personal_cover_path, document)
    VALUES ('1', 'user', 'item', 'edited', 'covers/lost.jpg', '{}')`;
  await database.write([{ sql }], 'download');

  await deleteUnreferencedCovers(database, fileStorage);

  expect(await fileStorage.listFiles('covers')).toEqual(['covers/lost.jpg']);
});
