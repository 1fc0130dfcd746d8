import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { radii } from '../../theme/metrics';
import { ActionFooter } from './ActionFooter';

const SKELETON_HEIGHTS = [116, 76, 76, 76, 76];

export function ImportReading({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScrollView scrollEnabled={false}>
        {SKELETON_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} radius={radii.card} />
        ))}
      </ScreenScrollView>
      <ActionFooter>
        <Text aria-live="polite" color="textSecondary" align="center">
          {t('importFile.reading')}
        </Text>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </ActionFooter>
    </>
  );
}
