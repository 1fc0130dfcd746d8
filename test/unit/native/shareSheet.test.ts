import Share from 'react-native-share';

import { shareSheet } from '../../../src/services/native/shareSheet';
import { files, resetFakeBlobUtil } from './support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./support/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = { name: 'cinérayon.csv', mimeType: 'text/csv', text: '\uFEFFÉté' };

beforeEach(() => {
  resetFakeBlobUtil();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

test('writes UTF-8 bytes with the byte order mark intact', async () => {
  await shareSheet.shareTextFile(file);

  expect(files.get('/cache/share/cinérayon.csv')).toBe('\xEF\xBB\xBF\xC3\x89t\xC3\xA9');
});

test('offers the file by its encoded URI and type', async () => {
  await shareSheet.shareTextFile(file);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/share/cin%C3%A9rayon.csv', type: 'text/csv' }),
  );
});

test('deletes the file of the previous share', async () => {
  await shareSheet.shareTextFile(file);
  await shareSheet.shareTextFile({ ...file, name: 'next.csv' });

  expect([...files.keys()]).toEqual(['/cache/share/next.csv']);
});

test('reports a dismissed sheet as cancelled', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });

  expect(await shareSheet.shareTextFile(file)).toBe('cancelled');
});
