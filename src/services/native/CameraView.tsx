import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, VisionCamera, type CameraRef } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { CameraViewProps } from '../camera';
import { BARCODE_FORMATS, getRawValues } from './barcodes';
import { selectCamera, type CameraSelection } from './selectCamera';

/** A newer command or a stopping session cancels a torch or focus command. Scanning continues. */
function ignoreCommandFailure(): void {}

/** The library's device hooks return the same value while loading and when there is no camera. */
function useCameraSelection(onUnavailable: () => void): CameraSelection | null {
  const [selection, setSelection] = useState<CameraSelection | null>(null);
  const handleSelection = useEffectEvent((result: CameraSelection | null) =>
    result ? setSelection(result) : onUnavailable(),
  );

  useEffect(() => {
    let isMounted = true;
    void VisionCamera.createDeviceFactory()
      .then(selectCamera)
      .catch(() => null)
      .then((result) => {
        if (isMounted) {
          handleSelection(result);
        }
      });
    return () => {
      isMounted = false;
    };
  }, []);

  return selection;
}

export function CameraView({
  isActive,
  isTorchOn,
  focusPoint,
  onFrame,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const selection = useCameraSelection(onUnavailable);
  const hasTorch = selection?.device.hasTorch ?? false;

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => onFrame(getRawValues(barcodes)),
    // This error concerns one frame, and the next frame is analyzed as usual.
    onError: () => onFrame([]),
  });

  // The `torchMode` prop is not used: it is applied before the session runs, which fails on
  // Android, and it is not applied again when the session restarts.
  useEffect(() => {
    if (isRunning && hasTorch) {
      const torchMode = isTorchOn ? 'on' : 'off';
      cameraRef.current?.controller?.setTorchMode(torchMode).catch(ignoreCommandFailure);
    }
  }, [hasTorch, isRunning, isTorchOn]);

  useEffect(() => {
    if (focusPoint) {
      cameraRef.current?.focusTo(focusPoint).catch(ignoreCommandFailure);
    }
  }, [focusPoint]);

  if (!selection) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={selection.device}
      zoom={selection.zoom}
      outputs={[scannerOutput]}
      isActive={isActive}
      resizeMode="cover"
      orientationSource="interface"
      onStarted={() => {
        setIsRunning(true);
        onReady({ hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
