import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../ownership/useAnnouncement';
import { IMPORT_LIMITS, type RefusalCause } from './requestPreview';

const TEMPORARY_CAUSES: RefusalCause[] = ['offline', 'busy', 'unreachable'];

interface ImportRefusalProps {
  cause: RefusalCause;
  onRetry: () => void;
  onPickFile: () => void;
}

export function ImportRefusal({ cause, onRetry, onPickFile }: ImportRefusalProps): ReactElement {
  const { t } = useTranslation();
  const isTemporary = TEMPORARY_CAUSES.includes(cause);
  const title = t(`importFile.refusals.${cause}.title`);
  useAnnouncement(title, 'error');
  return (
    <EmptyState
      icon={isTemporary ? CloudOff : FileX}
      title={title}
      message={t(`importFile.refusals.${cause}.message`, IMPORT_LIMITS)}
    >
      {isTemporary && <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} />}
      <Button
        label={t('importFile.pickAnother')}
        icon={FileUp}
        variant={isTemporary ? 'secondary' : 'primary'}
        onPress={onPickFile}
      />
    </EmptyState>
  );
}
