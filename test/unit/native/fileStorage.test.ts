import { createFileStorage } from '../../../src/services/native/fileStorage';
import { createStorageDirectory } from '../../../src/services/native/storageDirectory';
import { fakeBlobUtil, files, resetFakeBlobUtil } from './support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./support/fakeBlobUtil').fakeBlobUtil);

const PHOTO_URI = 'file:///cache/photo.jpg';
const COVER_PATH = '/documents/storage/files/covers/1.jpg';

function createStorage() {
  return createFileStorage(createStorageDirectory());
}

beforeEach(() => {
  resetFakeBlobUtil();
  files.set('/cache/photo.jpg', 'photo');
});

test('copies a file into a directory that does not exist yet', async () => {
  await createStorage().copyFile(PHOTO_URI, 'covers/1.jpg');

  expect(files.get(COVER_PATH)).toBe('photo');
});

test('copies several files into a new directory at the same time', async () => {
  const storage = createStorage();
  const paths = ['covers/1.jpg', 'covers/2.jpg', 'covers/3.jpg'];

  await Promise.all(paths.map((path) => storage.copyFile(PHOTO_URI, path)));

  expect(await storage.listFiles('covers')).toEqual(paths);
});

test('replaces an existing file', async () => {
  files.set(COVER_PATH, 'previous');

  await createStorage().copyFile(PHOTO_URI, 'covers/1.jpg');

  expect(files.get(COVER_PATH)).toBe('photo');
});

test('keeps the existing file when the source is missing', async () => {
  files.set(COVER_PATH, 'previous');

  await expect(createStorage().copyFile('file:///cache/gone.jpg', 'covers/1.jpg')).rejects.toThrow(
    'ENOENT',
  );

  expect(files.get(COVER_PATH)).toBe('previous');
});

test('decodes a percent-encoded source URI', async () => {
  files.set('/cache/été 85.jpg', 'summer');

  await createStorage().copyFile('file:///cache/%C3%A9t%C3%A9%2085.jpg', 'covers/1.jpg');

  expect(files.get(COVER_PATH)).toBe('summer');
});

test('percent-encodes the URI of a stored file', () => {
  expect(createStorage().getUri('covers/a b#1.jpg')).toBe(
    'file:///documents/storage/files/covers/a%20b%231.jpg',
  );
});

test.each(['../cinerayon.db', 'covers/../../x', '/covers/1.jpg', ''])(
  'rejects the path "%s"',
  async (path) => {
    await expect(createStorage().deleteFile(path)).rejects.toThrow('path must be relative');
  },
);

test('deletes a stored file', async () => {
  files.set(COVER_PATH, 'photo');

  await createStorage().deleteFile('covers/1.jpg');

  expect(files.has(COVER_PATH)).toBe(false);
});

test('resolves when the file to delete is missing', async () => {
  await expect(createStorage().deleteFile('covers/1.jpg')).resolves.toBeUndefined();
});

test('lists a missing directory as empty', async () => {
  expect(await createStorage().listFiles('covers')).toEqual([]);
});

test('deletes the staging files of a killed process', async () => {
  await fakeBlobUtil.fs.mkdir('/documents/storage/staging');
  files.set('/documents/storage/staging/abandoned', 'partial');

  await createStorage().copyFile(PHOTO_URI, 'covers/1.jpg');

  expect(files.has('/documents/storage/staging/abandoned')).toBe(false);
});

test('excludes stored files from iOS backups', async () => {
  await createStorage().copyFile(PHOTO_URI, 'covers/1.jpg');

  expect(fakeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/storage');
});
