import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from '../../../src/services/native/documentPicker';
import { files } from './support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./support/fakeBlobUtil').fakeBlobUtil);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: (error: object) => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { csv: ['text/csv'], plainText: 'text/plain', xls: 'application/vnd.ms-excel' },
}));

const sourceUri = 'content://drive/1';

beforeEach(() => {
  (pick as jest.Mock).mockResolvedValue([{ uri: sourceUri, name: 'Mes films.csv', size: null }]);
});

test('returns a local copy with its measured size and the original name', async () => {
  const localUri = 'file:///cache/collection.csv';
  files.set('/cache/collection.csv', 'Titre;EAN');
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

  expect(await documentPicker.pickCsvFile()).toEqual({
    uri: localUri,
    name: 'Mes films.csv',
    byteCount: 9,
  });
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickCsvFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickCsvFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'offline' }]);

  await expect(documentPicker.pickCsvFile()).rejects.toThrow('offline');
});
