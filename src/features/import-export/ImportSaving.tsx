import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { ImportProgress } from './saveRows';

/** The part of the bar that each stage fills. */
const STAGE_RANGES: Record<ImportProgress['stage'], [start: number, end: number]> = {
  downloading: [0.02, 0.6],
  preparing: [0.6, 0.9],
  committing: [0.9, 0.95],
};

interface ImportSavingProps {
  progress: ImportProgress;
  onCancel: () => void;
}

export function ImportSaving({ progress, onCancel }: ImportSavingProps): ReactElement {
  const { t } = useTranslation();
  const [start, end] = STAGE_RANGES[progress.stage];
  const title = t('importFile.saving.title');
  return (
    <EmptyState icon={Download} title={title} message={t('importFile.saving.message')}>
      <View style={styles.progress}>
        <ProgressBar label={title} fraction={start + (end - start) * progress.fraction} />
        <Text aria-live="polite" variant="small" color="textSecondary" align="center">
          {t(`importFile.saving.${progress.stage}`)}
        </Text>
      </View>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={progress.stage === 'committing'}
        onPress={onCancel}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { gap: 10, marginBottom: 12 } });
