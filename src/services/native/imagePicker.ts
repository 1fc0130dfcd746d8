import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { CameraService } from '../camera';
import type { ImagePicker, ImageSource, PickImageResult } from '../files';

// No size limit, so the image keeps its resolution. iOS converts HEIC to JPEG in the
// `compatible` mode, and Android does so by default.
const PICKER_OPTIONS: OptionsCommon = { mediaType: 'photo', assetRepresentationMode: 'compatible' };

function convertResponse(response: ImagePickerResponse): PickImageResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'permission_denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'camera_unavailable' };
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`The image picker returned no image: ${response.errorMessage ?? 'no message'}`);
  }
  return { status: 'picked', uri };
}

export function createImagePicker(camera: Pick<CameraService, 'requestPermission'>): ImagePicker {
  return {
    async pickImage(source: ImageSource): Promise<PickImageResult> {
      if (source === 'library') {
        // The system photo pickers need no permission.
        return convertResponse(await launchImageLibrary(PICKER_OPTIONS));
      }
      // The library never asks: without the permission, Android fails and iOS shows a black image.
      if ((await camera.requestPermission()) !== 'granted') {
        return { status: 'permission_denied' };
      }
      return convertResponse(await launchCamera({ ...PICKER_OPTIONS, cameraType: 'back' }));
    },
  };
}
