import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/ErrorBanner';
import { Button } from '../../components/Button';
import { useDiscardPrompt } from '../item-form/useDiscardPrompt';
import { useWriteGate } from '../offline/WriteGate';
import { ActionFooter } from './ActionFooter';
import type { CheckedRow } from './checkRows';
import { ImportDone } from './ImportDone';
import { ImportSaving } from './ImportSaving';
import { isAdded } from './planRows';
import { PreviewList } from './PreviewList';
import { useRowChoices } from './useRowChoices';
import { useSaveRows } from './useSaveRows';

interface ImportReviewProps {
  checkedRows: CheckedRow[];
  onPickFile: () => void;
  onRestart: () => void;
}

/** The preview, its progress and its result. A failed or cancelled save keeps the choices. */
export function ImportReview({
  checkedRows,
  onPickFile,
  onRestart,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { runIfWritable } = useWriteGate();
  const choices = useRowChoices(checkedRows);
  const { state, save, cancel } = useSaveRows();
  const { confirmDiscard, discardSheet } = useDiscardPrompt(choices.hasChoices);
  usePreventRemove(state.name !== 'saved', () =>
    state.name === 'saving' ? cancel() : confirmDiscard(onRestart),
  );

  if (state.name === 'saving') return <ImportSaving progress={state.progress} onCancel={cancel} />;
  if (state.name === 'saved') {
    return <ImportDone items={state.items} rowCount={checkedRows.length} />;
  }

  const addedCount = choices.rows.filter(isAdded).length;
  return (
    <>
      <PreviewList choices={choices} />
      <ActionFooter>
        {state.failure !== null && (
          <ErrorBanner
            icon={CircleAlert}
            title={t('importFile.failures.title')}
            message={t(`importFile.failures.${state.failure}`)}
          />
        )}
        {addedCount > 0 ? (
          <Button
            label={t('importFile.add', { count: addedCount })}
            onPress={() => runIfWritable(() => save(choices.rows))}
          />
        ) : (
          <Button
            label={t('importFile.pickAnother')}
            icon={FileUp}
            variant="secondary"
            onPress={onPickFile}
          />
        )}
      </ActionFooter>
      {discardSheet}
    </>
  );
}
