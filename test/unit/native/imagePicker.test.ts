import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { CameraPermission } from '../../../src/services/camera';
import { createImagePicker } from '../../../src/services/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function createPicker(permission: CameraPermission) {
  return createImagePicker({ requestPermission: async () => permission });
}

beforeEach(() => jest.resetAllMocks());

test('picks from the library when the camera permission is denied', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }] });

  expect(await createPicker('denied').pickImage('library')).toEqual({
    status: 'picked',
    uri: 'file:///1.jpg',
  });
});

test('does not open the camera when the permission is denied', async () => {
  expect(await createPicker('denied').pickImage('camera')).toEqual({ status: 'permission_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', { didCancel: true }],
  ['permission_denied', { errorCode: 'permission' }],
  ['camera_unavailable', { errorCode: 'camera_unavailable' }],
] as const)('reports %s for the response %j', async (status, response) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await createPicker('granted').pickImage('camera')).toEqual({ status });
});

test('rejects for any other failure', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(createPicker('granted').pickImage('library')).rejects.toThrow(
    'Unsupported file type',
  );
});
