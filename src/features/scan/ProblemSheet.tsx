import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatBarcode } from '../../lib/domain';
import { FormRow } from '../item-form/FormRow';
import { STATUS_SIGNALS } from '../ownership/statusSignals';
import { useAnnouncement } from '../ownership/useAnnouncement';
import { FindOnShelfButton } from './FindOnShelfButton';
import { ScanSheet } from './ScanSheet';

const PROBLEMS = {
  unreadable: {
    tone: 'error',
    icon: ScanLine,
    haptic: 'error',
    title: 'scan.unreadable',
    message: 'scan.unreadableMessage',
  },
  unreachable: {
    ...STATUS_SIGNALS.catalog_unreachable,
    title: 'ownership.catalog_unreachable',
    message: 'ownership.unreachableMessage',
  },
  failed: {
    tone: 'error',
    icon: CircleAlert,
    haptic: 'error',
    title: 'ownership.checkFailed',
    message: 'scan.failedMessage',
  },
} as const;

interface ProblemSheetProps {
  problem: keyof typeof PROBLEMS;
  ean?: string;
  onRetry: () => void;
  onManualEntry: () => void;
  onClose: () => void;
}

/** A scan with no answer. It never reads as "not owned", and offers every other way to one. */
export function ProblemSheet({
  problem,
  ean,
  onRetry,
  onManualEntry,
  onClose,
}: ProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon, haptic, title, message } = PROBLEMS[problem];
  useAnnouncement(`${t(title)}. ${t(message)}`, haptic);
  return (
    <ScanSheet
      title={ean ? formatBarcode(ean) : t(title)}
      header={ean ? undefined : null}
      onClose={onClose}
      footer={
        <>
          <FindOnShelfButton variant="primary" />
          <FormRow>
            <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
            <Button label={t('scan.manualEntry')} variant="secondary" onPress={onManualEntry} />
          </FormRow>
        </>
      }
    >
      <Banner tone={tone} icon={icon} title={t(title)} message={t(message)} />
    </ScanSheet>
  );
}
