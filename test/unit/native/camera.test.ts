import { VisionCamera } from 'react-native-vision-camera';

import { createCameraService } from '../../../src/services/native/camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

function setSystemStatus(cameraPermissionStatus: string) {
  Object.assign(VisionCamera, { cameraPermissionStatus });
}

async function createRefusedCamera() {
  setSystemStatus('not-determined');
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);
  const camera = createCameraService();
  await camera.requestPermission();
  return camera;
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the system status %s as %s', async (status, expected) => {
  setSystemStatus(status);

  expect(await createCameraService().getPermission()).toBe(expected);
});

test('reports an accepted request as granted', async () => {
  setSystemStatus('not-determined');
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(true);

  expect(await createCameraService().requestPermission()).toBe('granted');
});

test('reports denied after a refusal, although Android would ask again', async () => {
  const camera = await createRefusedCamera();

  expect(await camera.getPermission()).toBe('denied');
});

test('reports a permission granted in the system settings after a refusal', async () => {
  const camera = await createRefusedCamera();

  setSystemStatus('authorized');

  expect(await camera.getPermission()).toBe('granted');
});
