import type { CameraDevice, CameraDeviceFactory } from 'react-native-vision-camera';

export interface CameraSelection {
  device: CameraDevice;
  /** Undefined keeps the device's default zoom. */
  zoom: number | undefined;
}

function switchesToUltraWideLens(device: CameraDevice): boolean {
  return (
    device.position === 'back' &&
    // Only iOS reports switch factors. Android's default camera changes lenses by itself.
    device.zoomLensSwitchFactors.length > 0 &&
    device.physicalDevices.some((lens) => lens.type === 'ultra-wide-angle')
  );
}

/**
 * The main lens of a Pro iPhone does not focus under 15 cm, and its multi-lens device switches to
 * the ultra-wide lens at that distance. Returns null when there is no camera.
 */
export function selectCamera(factory: CameraDeviceFactory): CameraSelection | null {
  const multiLensDevice = factory.cameraDevices.find(switchesToUltraWideLens);
  if (multiLensDevice) {
    // Zoom 1 is the ultra-wide field of view. The first switch factor is that of the main lens.
    return { device: multiLensDevice, zoom: multiLensDevice.zoomLensSwitchFactors[0] };
  }
  const device = factory.getDefaultCamera('back') ?? factory.cameraDevices[0];
  return device ? { device, zoom: undefined } : null;
}
