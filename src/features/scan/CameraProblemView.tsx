import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { CameraProblem } from './useCameraAccess';

const ICONS = {
  undetermined: { state: ScanBarcode, action: Camera },
  denied: { state: CameraOff, action: Settings },
  unavailable: { state: CameraOff, action: RotateCw },
};

interface CameraProblemViewProps {
  problem: CameraProblem;
  onResolve: () => void;
}

export function CameraProblemView({ problem, onResolve }: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[problem].state}
      title={t(`scan.camera.${problem}.title`)}
      message={t(`scan.camera.${problem}.message`)}
    >
      <Button
        label={t(`scan.camera.${problem}.action`)}
        icon={ICONS[problem].action}
        onPress={onResolve}
      />
    </EmptyState>
  );
}
