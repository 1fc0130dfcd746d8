import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsAppActive } from '../../lib/useIsAppActive';
import { tabTargets, useOpenTab } from '../../navigation/useAppNavigation';
import type { ColorName } from '../../theme/colors';
import { FormRow } from '../item-form/FormRow';
import { STATUS_SIGNALS } from '../ownership/statusSignals';
import { CameraProblemView } from './CameraProblemView';
import { LastChangeCard } from './LastChangeCard';
import { LiveCamera } from './LiveCamera';
import { ScanLayout } from './ScanLayout';
import { ScanResultSheet } from './ScanResultSheet';
import { TypeCodeSheet } from './TypeCodeSheet';
import { useCameraAccess } from './useCameraAccess';
import { useScanner } from './useScanner';
import type { ScanResult } from './useScanResult';
import { Viewfinder } from './Viewfinder';

function getFrameColor(result: ScanResult | null): ColorName {
  if (result === null || result.kind === 'checking') return 'text';
  if (result.kind !== 'matches') return 'error';
  if (result.selected === null) return 'text';
  return result.selected.kind === 'edition'
    ? STATUS_SIGNALS[result.selected.status].tone
    : 'warning';
}

export function ScanView(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const { status, reportUnavailable, resolveProblem } = useCameraAccess(isVisible);
  const scanner = useScanner();
  const { result, isPickingImage } = scanner;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const hasCamera = status === 'granted';
  const isScanning = isVisible && !isTyping && !isPickingImage && !result?.isTouched;

  return (
    <ScanLayout
      camera={
        hasCamera && (
          <LiveCamera
            isActive={isScanning}
            isTorchOn={isTorchOn}
            onFrame={scanner.readFrame}
            onReady={(capabilities) => setHasTorch(capabilities.hasTorch)}
            onUnavailable={reportUnavailable}
          />
        )
      }
      header={
        <ScreenHeader title={t('common.tabs.scan')}>
          {result === null && (
            <IconButton
              icon={LibraryBig}
              label={t('scan.findOnShelf')}
              variant={hasCamera ? 'translucent' : 'solid'}
              onPress={() => openTab(tabTargets.findInCollection())}
            />
          )}
          {hasCamera && hasTorch && (
            <IconButton
              icon={Flashlight}
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              variant={isTorchOn ? 'selected' : 'translucent'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </ScreenHeader>
      }
      controls={
        <>
          <LastChangeCard />
          <FormRow>
            <Button
              label={t('scan.pickImage')}
              icon={ImageIcon}
              variant="secondary"
              isBusy={isPickingImage}
              onPress={() => void scanner.pickImage()}
              style={styles.button}
            />
            <Button
              label={t('scan.typeCode')}
              icon={KeyboardIcon}
              variant="secondary"
              onPress={() => setIsTyping(true)}
              style={styles.button}
            />
          </FormRow>
        </>
      }
      hasSheet={result !== null}
      sheet={<ScanResultSheet scanner={scanner} />}
    >
      {hasCamera && <Viewfinder color={getFrameColor(result)} showsHint={result === null} />}
      {!hasCamera && status !== 'loading' && result === null && (
        <CameraProblemView problem={status} onResolve={resolveProblem} />
      )}
      {isTyping && (
        <TypeCodeSheet
          onSubmit={(ean) => void scanner.checkBarcodes([ean])}
          onManualEntry={() => scanner.openManualEntry({ scanOutcome: 'unreadable' })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ScanLayout>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 8 } });
