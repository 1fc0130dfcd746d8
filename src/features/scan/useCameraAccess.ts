import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraPermission } from '../../services/camera';
import { useServices, useShowToast } from '../../state/hooks';

export type CameraProblem = 'undetermined' | 'denied' | 'unavailable';

interface CameraAccess {
  status: 'loading' | 'granted' | CameraProblem;
  reportUnavailable: () => void;
  /** Asks for the permission, opens the system settings or restarts the camera, as `status` needs. */
  resolveProblem: () => void;
}

/** The permission is read again each time `isVisible` turns true, as on a return from Settings. */
export function useCameraAccess(isVisible: boolean): CameraAccess {
  const { t } = useTranslation();
  const { camera, systemSettings, crashReporter } = useServices();
  const showToast = useShowToast();
  const [status, setStatus] = useState<CameraAccess['status']>('loading');

  useEffect(() => {
    if (isVisible) camera.getPermission().then(setStatus, () => setStatus('unavailable'));
  }, [camera, isVisible]);

  function updateStatus(permission: Promise<CameraPermission>): void {
    permission.then(setStatus, () => setStatus('unavailable'));
  }

  function openSettings(): void {
    systemSettings.openAppSettings().catch((error: unknown) => {
      crashReporter.reportError(error, 'openAppSettings');
      showToast({ message: t('scan.settingsFailed'), tone: 'error' });
    });
  }

  return {
    status,
    reportUnavailable: () => setStatus('unavailable'),
    resolveProblem: () =>
      status === 'denied' ? openSettings() : updateStatus(camera.requestPermission()),
  };
}
