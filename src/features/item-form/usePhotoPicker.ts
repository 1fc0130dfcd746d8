import { useState } from 'react';

import type { ImageSource } from '../../services/files';
import { useServices } from '../../state/hooks';
import { convertToCover } from './personalCovers';

type PhotoError = 'permission_denied' | 'camera_unavailable' | 'failed';

interface PhotoPicker {
  error: PhotoError | null;
  busySource: ImageSource | null;
  pickPhoto: (source: ImageSource) => Promise<void>;
}

/** `onPick` receives a temporary JPEG, which is copied to permanent storage only on Save. */
export function usePhotoPicker(onPick: (uri: string) => void): PhotoPicker {
  const { imagePicker, imageResizer, crashReporter } = useServices();
  const [error, setError] = useState<PhotoError | null>(null);
  const [busySource, setBusySource] = useState<ImageSource | null>(null);

  async function pickPhoto(source: ImageSource): Promise<void> {
    setError(null);
    setBusySource(source);
    try {
      const result = await imagePicker.pickImage(source);
      if (result.status === 'picked') onPick(await convertToCover(imageResizer, result.uri));
      else if (result.status !== 'cancelled') setError(result.status);
    } catch (cause) {
      crashReporter.reportError(cause, 'pickCover');
      setError('failed');
    }
    setBusySource(null);
  }

  return { error, busySource, pickPhoto };
}
