import type { CameraDevice, CameraDeviceFactory } from 'react-native-vision-camera';

import { selectCamera } from '../../../src/services/native/selectCamera';

function buildDevice(
  position: string,
  lensTypes: string[] = [],
  zoomLensSwitchFactors: number[] = [],
) {
  const physicalDevices = lensTypes.map((type) => ({ type }));
  return { position, physicalDevices, zoomLensSwitchFactors } as CameraDevice;
}

/** The first back camera is the default one. */
function buildFactory(...cameraDevices: CameraDevice[]) {
  return {
    cameraDevices,
    getDefaultCamera: (position) => cameraDevices.find((device) => device.position === position),
  } as CameraDeviceFactory;
}

const mainCamera = buildDevice('back');

test('selects the multi-lens camera of an iPhone at the zoom of its main lens', () => {
  const tripleCamera = buildDevice('back', ['ultra-wide-angle', 'wide-angle', 'telephoto'], [2, 6]);

  expect(selectCamera(buildFactory(mainCamera, tripleCamera))).toEqual({
    device: tripleCamera,
    zoom: 2,
  });
});

test('prefers the default camera to one that only adds a telephoto lens', () => {
  const dualCamera = buildDevice('back', ['wide-angle', 'telephoto'], [2]);

  expect(selectCamera(buildFactory(mainCamera, dualCamera))).toEqual({ device: mainCamera });
});

test('keeps the default camera and zoom on Android, which reports no switch factors', () => {
  const logicalCamera = buildDevice('back', ['ultra-wide-angle', 'wide-angle']);

  expect(selectCamera(buildFactory(mainCamera, logicalCamera))).toEqual({ device: mainCamera });
});

test('falls back to the front camera', () => {
  const frontCamera = buildDevice('front');

  expect(selectCamera(buildFactory(frontCamera))).toEqual({ device: frontCamera });
});

test('returns null when there is no camera', () => {
  expect(selectCamera(buildFactory())).toBeNull();
});
