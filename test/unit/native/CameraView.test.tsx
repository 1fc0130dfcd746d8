import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';

import type { CameraViewProps } from '../../../src/services/camera';
import { CameraView } from '../../../src/services/native/CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const MockCamera = Camera as unknown as jest.Mock;
const createDeviceFactory = VisionCamera.createDeviceFactory as jest.Mock;
const setTorchMode = jest.fn();
const focusTo = jest.fn();
const callbacks = { onFrame: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };

function setDefaultDevice(device: { hasTorch: boolean } | undefined) {
  createDeviceFactory.mockResolvedValue({ cameraDevices: [], getDefaultCamera: () => device });
}

function buildView(props: Partial<CameraViewProps> = {}) {
  return <CameraView isActive isTorchOn={false} focusPoint={null} {...callbacks} {...props} />;
}

async function emitSessionEvent(name: 'onStarted' | 'onStopped' | 'onError') {
  await act(() => MockCamera.mock.lastCall[0][name]());
}

function getScannerOptions() {
  return jest.mocked(useBarcodeScannerOutput).mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  setDefaultDevice({ hasTorch: true });
  setTorchMode.mockResolvedValue(undefined);
  focusTo.mockResolvedValue(undefined);
  MockCamera.mockImplementation(function FakeCamera({ ref }) {
    useImperativeHandle(ref, () => ({ controller: { setTorchMode }, focusTo }));
    return null;
  });
});

describe('availability', () => {
  test('reports the torch capability once the session runs', async () => {
    await render(buildView());

    await emitSessionEvent('onStarted');

    expect(callbacks.onReady).toHaveBeenCalledWith({ hasTorch: true });
  });

  test('is not reported as unavailable while the devices load', async () => {
    createDeviceFactory.mockReturnValue(new Promise(() => {}));

    await render(buildView());

    expect(callbacks.onUnavailable).not.toHaveBeenCalled();
  });

  test('is unavailable with no camera', async () => {
    setDefaultDevice(undefined);

    await render(buildView());

    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is unavailable when the devices cannot be listed', async () => {
    createDeviceFactory.mockRejectedValue(new Error('camera service failed'));

    await render(buildView());

    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is unavailable after a session error', async () => {
    await render(buildView());

    await emitSessionEvent('onError');

    expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('frames', () => {
  test('passes on the raw values of a frame', async () => {
    await render(buildView());

    getScannerOptions().onBarcodeScanned([{ rawValue: '018111275491' } as Barcode]);

    expect(callbacks.onFrame).toHaveBeenCalledWith(['018111275491']);
  });

  test('treats a frame that failed as empty', async () => {
    await render(buildView());

    getScannerOptions().onError(new Error('frame failed'));

    expect(callbacks.onFrame).toHaveBeenCalledWith([]);
  });
});

describe('torch', () => {
  test('is not set before the session runs', async () => {
    await render(buildView({ isTorchOn: true }));

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  test('is turned on again when the session restarts', async () => {
    await render(buildView({ isTorchOn: true }));

    await emitSessionEvent('onStarted');
    await emitSessionEvent('onStopped');
    await emitSessionEvent('onStarted');

    expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test('is never set on a camera that has none', async () => {
    setDefaultDevice({ hasTorch: false });
    await render(buildView({ isTorchOn: true }));

    await emitSessionEvent('onStarted');

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  test('does not make the camera unavailable when it fails', async () => {
    setTorchMode.mockRejectedValue(new Error('torch failed'));
    await render(buildView({ isTorchOn: true }));

    await emitSessionEvent('onStarted');

    expect(callbacks.onUnavailable).not.toHaveBeenCalled();
  });
});

test('focuses on a new point', async () => {
  const { rerender } = await render(buildView());

  await rerender(buildView({ focusPoint: { x: 10, y: 20 } }));

  expect(focusTo.mock.calls).toEqual([[{ x: 10, y: 20 }]]);
});
