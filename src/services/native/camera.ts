import { VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '../camera';
import { CameraView } from './CameraView';

export function createCameraService(): CameraService {
  // Android reports `not-determined` again after a first refusal. Without this flag, a screen
  // that checks the permission when the system dialog closes would ask a second time.
  let wasRefused = false;

  return {
    CameraView,

    async getPermission(): Promise<CameraPermission> {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') {
        return 'granted';
      }
      return status === 'not-determined' && !wasRefused ? 'undetermined' : 'denied';
    },

    async requestPermission(): Promise<CameraPermission> {
      const isGranted =
        VisionCamera.cameraPermissionStatus === 'authorized' ||
        (await VisionCamera.requestCameraPermission());
      wasRefused = !isGranted;
      return isGranted ? 'granted' : 'denied';
    },
  };
}
