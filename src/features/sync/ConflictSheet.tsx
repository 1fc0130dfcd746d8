import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Conflict } from '../../database/conflicts';
import { useShowToast } from '../../state/hooks';
import { useAction } from '../../state/useAction';
import { useLocalQuery } from '../../state/useLocalQuery';
import { useWriteGate } from '../offline/WriteGate';
import { ConflictComparison } from './ConflictComparison';
import { dismissConflict, findWinningItem, restoreConflict } from './resolveConflict';
import { SaveFailureText } from './SaveFailureText';

interface ConflictSheetProps {
  conflict: Conflict;
  onClose: () => void;
}

export function ConflictSheet({ conflict, onClose }: ConflictSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { canWrite } = useWriteGate();
  const showToast = useShowToast();
  const { data: winningItem } = useLocalQuery(['winningItem', conflict.id], (database) =>
    findWinningItem(database, conflict),
  );
  const restoration = useAction('restoreConflict', async ({ database }) => {
    await restoreConflict(database, conflict);
    onClose();
    showToast({ message: t('sync.conflicts.restored') });
  });
  const dismissal = useAction('dismissConflict', async ({ database }) => {
    await dismissConflict(database, conflict);
    onClose();
  });

  if (winningItem === undefined) return null;
  return (
    <Sheet
      title={t('sync.conflicts.reviewTitle')}
      onClose={onClose}
      footer={
        <>
          {(restoration.hasFailed || dismissal.hasFailed) && <SaveFailureText />}
          {!canWrite && (
            <Text variant="small" color="textSecondary" align="center">
              {t('sync.conflicts.restoreOffline')}
            </Text>
          )}
          <Button
            label={t('sync.conflicts.restore')}
            isDisabled={!canWrite}
            isBusy={restoration.isRunning}
            onPress={restoration.run}
          />
          <Button
            label={t('sync.conflicts.dismiss')}
            variant="secondary"
            isBusy={dismissal.isRunning}
            onPress={dismissal.run}
          />
        </>
      }
    >
      <Text variant="heading">{conflict.losingItem.edition.title}</Text>
      <Text color="textSecondary">
        {t(`sync.conflicts.messages.${winningItem === null ? 'deleted' : conflict.reason}`)}
      </Text>
      <ConflictComparison losingItem={conflict.losingItem} winningItem={winningItem} />
    </Sheet>
  );
}
