import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraViewProps {
  /** The capture session runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** A new value focuses on that point, in the view's own coordinates. */
  focusPoint: { x: number; y: number } | null;
  /** Called for each analyzed frame with its raw EAN and UPC values; empty when it has none. */
  onFrame: (codes: string[]) => void;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  /** The device has no camera, or the capture session failed. */
  onUnavailable: () => void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with the live image. Mount it only once permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface BarcodeDecoder {
  /** Returns the raw values of the EAN and UPC symbols in a still image. */
  decodeImage(uri: string): Promise<string[]>;
}
