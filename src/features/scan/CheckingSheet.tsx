import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatBarcode } from '../../lib/domain';
import { ScanSheet } from './ScanSheet';

export function CheckingSheet({
  eans,
  onClose,
}: {
  eans: string[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScanSheet title={eans.map(formatBarcode).join(', ')} onClose={onClose}>
      <View style={styles.row}>
        <Skeleton width={64} height={90} />
        <View style={styles.lines}>
          <Text color="textSecondary">{t('scan.checking')}</Text>
          <Skeleton width="70%" height={14} />
          <Skeleton width="35%" height={14} />
        </View>
      </View>
    </ScanSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  lines: { flex: 1, gap: 8 },
});
