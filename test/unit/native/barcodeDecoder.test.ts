import Resizer from '@bam.tech/react-native-image-resizer';

import { barcodeDecoder } from '../../../src/services/native/barcodeDecoder';
import { files } from './support/fakeBlobUtil';

const mockImage = { dispose: jest.fn() };
const mockScanner = { scanCodesInImageAsync: jest.fn(), dispose: jest.fn() };

jest.mock('react-native-blob-util', () => require('./support/fakeBlobUtil').fakeBlobUtil);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg', size: 4 })),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: async () => mockImage },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: () => mockScanner,
}));

const PHOTO_URI = 'file:///cache/photo.heic';

beforeEach(() => {
  jest.clearAllMocks();
  files.set('/cache/resized.jpg', 'jpeg');
  mockScanner.scanCodesInImageAsync.mockResolvedValue([]);
});

test('returns the raw values and skips symbols that have none', async () => {
  mockScanner.scanCodesInImageAsync.mockResolvedValue([{ rawValue: '3459379419178' }, {}]);

  expect(await barcodeDecoder.decodeImage(PHOTO_URI)).toEqual(['3459379419178']);
});

test('decodes the photo at 2000 pixels or more', async () => {
  await barcodeDecoder.decodeImage(PHOTO_URI);

  const [, width, height] = jest.mocked(Resizer.createResizedImage).mock.calls[0]!;
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(2000);
});

test('releases the scanner, the bitmap and the temporary file after a failure', async () => {
  mockScanner.scanCodesInImageAsync.mockRejectedValue(new Error('scanner failed'));

  await expect(barcodeDecoder.decodeImage(PHOTO_URI)).rejects.toThrow('scanner failed');

  expect(mockScanner.dispose).toHaveBeenCalled();
  expect(mockImage.dispose).toHaveBeenCalled();
  expect(files.size).toBe(0);
});
