import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { CameraPermission, CameraViewProps } from '../../../src/services/camera';

/** More than any consensus rule needs, like a barcode held in front of the lens. */
const FRAMES_PER_SCAN = 10;

export function createFakeCamera(permission: CameraPermission) {
  function CameraView(props: CameraViewProps) {
    const startSession = useEffectEvent(() => {
      if (camera.isAvailable) props.onReady({ hasTorch: camera.hasTorch });
      else props.onUnavailable();
    });
    useEffect(() => startSession(), []);
    useEffect(() => {
      camera.viewProps = props;
      return () => {
        camera.viewProps = null;
      };
    });
    return <View testID="camera-view" />;
  }

  const camera = {
    permission,
    /** What the user answers in the system's permission dialog. */
    permissionAnswer: 'granted' as CameraPermission,
    isAvailable: true,
    hasTorch: true,
    /** The props of the mounted CameraView, or null when none is mounted. */
    viewProps: null as CameraViewProps | null,
    CameraView,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined') camera.permission = camera.permissionAnswer;
      return camera.permission;
    },
    /** Delivers one frame. As on a phone, an inactive camera delivers none. */
    async emitFrame(codes: string[]) {
      await act(async () => {
        if (camera.viewProps?.isActive) camera.viewProps.onFrame(codes);
      });
    },
    /** Waits for an active camera, then shows it `code` in consecutive frames. */
    async scanBarcode(code: string) {
      await waitFor(() => expect(camera.viewProps?.isActive).toBe(true));
      for (let index = 0; index < FRAMES_PER_SCAN; index += 1) await camera.emitFrame([code]);
    },
  };
  return camera;
}
