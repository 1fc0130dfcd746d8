import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Section } from '../../components/Section';
import { type Conflict, findConflicts } from '../../database/conflicts';
import { useAction } from '../../state/useAction';
import { useLocalQuery } from '../../state/useLocalQuery';
import { ConflictSheet } from './ConflictSheet';
import { ItemIssueRow, MAX_ISSUE_ROW_COUNT } from './ItemIssueRow';
import { dismissAllConflicts } from './resolveConflict';
import { SaveFailureText } from './SaveFailureText';

export function ConflictList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: conflicts = [] } = useLocalQuery(['conflicts', userId], (database) =>
    findConflicts(database, userId, MAX_ISSUE_ROW_COUNT),
  );
  const [reviewedConflict, setReviewedConflict] = useState<Conflict | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissal = useAction('dismissAllConflicts', async ({ database }) => {
    await dismissAllConflicts(database, userId);
    setIsConfirming(false);
  });

  return (
    <>
      {conflicts.length > 0 && (
        <Section title={t('sync.conflicts.title')}>
          <ListCard>
            {conflicts.map((conflict) => (
              <ItemIssueRow
                key={conflict.id}
                item={conflict.losingItem}
                description={t(`sync.conflicts.reasons.${conflict.reason}`)}
                onPress={() => setReviewedConflict(conflict)}
              />
            ))}
          </ListCard>
          {conflicts.length > 1 && (
            <Button
              label={t('sync.conflicts.dismissAll')}
              variant="plain"
              size="compact"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </Section>
      )}
      {reviewedConflict && (
        <ConflictSheet conflict={reviewedConflict} onClose={() => setReviewedConflict(null)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.conflicts.dismissAllTitle')}
          message={t('sync.conflicts.dismissAllMessage')}
          confirmLabel={t('sync.conflicts.dismissAll')}
          confirmVariant="destructive"
          isBusy={dismissal.isRunning}
          onConfirm={dismissal.run}
          onCancel={() => setIsConfirming(false)}
        >
          {dismissal.hasFailed && <SaveFailureText />}
        </ConfirmSheet>
      )}
    </>
  );
}
