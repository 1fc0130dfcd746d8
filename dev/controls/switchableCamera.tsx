import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { CameraService, CameraViewProps } from '../../src/services/camera';
import type { DevSettingsStore } from './devSettings';
import { SimulatedCameraView } from './SimulatedCameraView';

const FRAMES_PER_SAMPLE = 5;
/** The app reads a code again only after it has left the view, for about two seconds. */
const FRAMES_BEFORE_REPEAT = 20;

export interface SwitchableCamera extends CameraService {
  /** Puts `code` in the next frames that the camera delivers. */
  scanBarcode(code: string): void;
}

/** Adds sample barcodes and the `camera` setting to the host's camera, or simulates a missing one. */
export function createSwitchableCamera(
  host: CameraService,
  settings: DevSettingsStore,
): SwitchableCamera {
  const isDenied = (): boolean => settings.getState().camera === 'denied';
  let sampleFrames: string[][] = [];
  let previousCode: string | null = null;

  function CameraView(props: CameraViewProps): ReactElement | null {
    const { isActive, onFrame, onUnavailable } = props;
    const isMissing = useStore(settings, ({ camera }) => camera === 'missing');
    const [hasHostCamera, setHasHostCamera] = useState(true);

    useEffect(() => {
      if (isMissing) onUnavailable();
    }, [isMissing, onUnavailable]);

    useEffect(() => {
      if (!isActive) return undefined;
      // Frames left over from a finished scan would repeat it when the camera resumes.
      return () => {
        if (sampleFrames.length < FRAMES_PER_SAMPLE) sampleFrames = [];
      };
    }, [isActive]);

    if (isMissing) return null;
    const View = hasHostCamera ? host.CameraView : SimulatedCameraView;
    return (
      <View
        {...props}
        onFrame={(codes) => onFrame(sampleFrames.shift() ?? codes)}
        onUnavailable={() => setHasHostCamera(false)}
      />
    );
  }

  return {
    CameraView,
    async getPermission() {
      if (settings.getState().camera === 'unasked') return 'undetermined';
      return isDenied() ? 'denied' : host.getPermission();
    },
    async requestPermission() {
      if (settings.getState().camera === 'unasked') settings.setState({ camera: 'available' });
      return isDenied() ? 'denied' : host.requestPermission();
    },
    scanBarcode(code) {
      sampleFrames = [
        ...Array.from({ length: code === previousCode ? FRAMES_BEFORE_REPEAT : 0 }, () => []),
        ...Array.from({ length: FRAMES_PER_SAMPLE }, () => [code]),
      ];
      previousCode = code;
    },
  };
}
