import { NativeModules } from 'react-native';

// The library reads its native module when it loads.
const createResizedImage = jest.fn(async (..._args: unknown[]) => ({
  uri: 'file:///cache/1.jpg',
  size: 1234,
}));
NativeModules.ImageResizer = { createResizedImage };
const { imageResizer } = require('../../../src/services/native/imageResizer');

function resizePhoto() {
  return imageResizer.resizeToJpeg('file:///photo.heic', {
    maxEdgePixels: 1200,
    qualityPercent: 80,
  });
}

test('requests a JPEG that fits the edge length and is never enlarged', async () => {
  await resizePhoto();

  const [, width, height, format, quality, mode, onlyScaleDown] = createResizedImage.mock.lastCall!;
  expect({ width, height, format, quality, mode, onlyScaleDown }).toEqual({
    width: 1200,
    height: 1200,
    format: 'JPEG',
    quality: 80,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('drops the metadata, which can hold a location', async () => {
  await resizePhoto();

  const keepMeta = createResizedImage.mock.lastCall!.at(-1);
  expect(keepMeta).toBe(false);
});

test('returns the URI and size of the output', async () => {
  expect(await resizePhoto()).toEqual({ uri: 'file:///cache/1.jpg', byteCount: 1234 });
});
