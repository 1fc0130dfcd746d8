import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useIsOnline, usePreference } from '../../state/hooks';
import { useIsPremium, usePremiumGate } from '../billing/usePremiumGate';

interface WriteGate {
  /** False while the device is offline, unless the user has Premium with offline mode on. */
  canWrite: boolean;
  /**
   * Runs `action`, or explains why the collection is read-only. Call it before a form opens, and
   * never from inside a modal sheet. A form that is already open saves even if the signal drops.
   */
  runIfWritable: (action: () => void) => void;
}

const WriteGateContext = createContext<WriteGate | null>(null);

export function WriteGateProvider({ children }: { children: ReactNode }): ReactElement {
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const [isOfflineModeOn] = usePreference('isOfflineModeOn');
  const [isExplaining, setIsExplaining] = useState(false);
  const canWrite = isOnline || (isPremium && isOfflineModeOn);
  const gate = useMemo<WriteGate>(
    () => ({ canWrite, runIfWritable: (action) => (canWrite ? action() : setIsExplaining(true)) }),
    [canWrite],
  );
  if (canWrite && isExplaining) setIsExplaining(false);
  return (
    <WriteGateContext value={gate}>
      {children}
      {isExplaining && <ReadOnlySheet onClose={() => setIsExplaining(false)} />}
    </WriteGateContext>
  );
}

export function useWriteGate(): WriteGate {
  const gate = useContext(WriteGateContext);
  if (gate === null) throw new Error('useWriteGate must be called inside WriteGateProvider');
  return gate;
}

function ReadOnlySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = usePremiumGate('offline');
  const [, setIsOfflineModeOn] = usePreference('isOfflineModeOn');
  return (
    <ConfirmSheet
      title={t('common.readOnly.title')}
      message={t(isLocked ? 'common.readOnly.message' : 'common.readOnly.offlineModeOffMessage')}
      confirmLabel={t(isLocked ? 'common.readOnly.getPremium' : 'common.readOnly.turnOn')}
      cancelLabel={t('common.readOnly.dismiss')}
      onConfirm={() => {
        onClose();
        runIfUnlocked(() => setIsOfflineModeOn(true));
      }}
      onCancel={onClose}
    />
  );
}
