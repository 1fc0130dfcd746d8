import { createFileTransfer } from '../../../src/services/native/fileTransfer';
import { createStorageDirectory } from '../../../src/services/native/storageDirectory';
import { files, resetFakeBlobUtil, server } from './support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./support/fakeBlobUtil').fakeBlobUtil);

const COVER_PATH = '/documents/storage/files/covers/1.jpg';
const url = 'https://api.example.com/covers';
const headers = { Authorization: 'Bearer token' };

function downloadCover(timeoutMs = 30_000) {
  return createFileTransfer(createStorageDirectory()).downloadFile('covers/1.jpg', {
    url,
    headers,
    timeoutMs,
  });
}

function uploadCover(timeoutMs = 30_000) {
  return createFileTransfer(createStorageDirectory()).uploadFile(`file://${COVER_PATH}`, {
    url,
    headers,
    timeoutMs,
  });
}

beforeEach(() => {
  resetFakeBlobUtil();
  files.set(COVER_PATH, 'previous');
});

describe('downloadFile', () => {
  test('stores the body of a 200 response', async () => {
    server.reply = { status: 200, body: 'image' };

    expect(await downloadCover()).toEqual({ status: 200 });
    expect([...files]).toEqual([[COVER_PATH, 'image']]);
  });

  test('discards the body of an error response', async () => {
    server.reply = { status: 404, body: '{"code":"not_found"}' };

    expect(await downloadCover()).toEqual({ status: 404 });
    expect([...files]).toEqual([[COVER_PATH, 'previous']]);
  });

  test('leaves no partial file after an interruption', async () => {
    server.reply = 'interrupted';

    await expect(downloadCover()).rejects.toThrow('interrupted');
    expect([...files]).toEqual([[COVER_PATH, 'previous']]);
  });

  test('cancels a stalled response at the timeout', async () => {
    server.reply = 'stalled';

    await expect(downloadCover(1)).rejects.toThrow('canceled');
  });
});

describe('uploadFile', () => {
  test('posts the bytes of the file with the given headers', async () => {
    server.reply = { status: 201, body: '{}' };

    await uploadCover();

    expect(server.requests).toEqual([{ method: 'POST', url, headers, body: 'previous' }]);
  });

  test('resolves with the status and body of an error response', async () => {
    server.reply = { status: 413, body: '{"code":"too_large"}' };

    expect(await uploadCover()).toEqual({ status: 413, body: '{"code":"too_large"}' });
  });

  test('rejects for a missing file', async () => {
    files.clear();

    await expect(uploadCover()).rejects.toThrow('No file to upload');
  });

  test('cancels a stalled request at the timeout', async () => {
    server.reply = 'stalled';

    await expect(uploadCover(1)).rejects.toThrow('canceled');
  });
});
