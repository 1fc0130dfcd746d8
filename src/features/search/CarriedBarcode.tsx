import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatBarcode } from '../../lib/domain';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, radii } from '../../theme/metrics';

interface CarriedBarcodeProps {
  barcode: string;
  onRemove: () => void;
}

/** The scanned code that the catalog lacks, shown while the user looks for its title. */
export function CarriedBarcode({ barcode, onRemove }: CarriedBarcodeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon glyph={ScanBarcode} size={22} color="accent" />
      <View style={styles.text}>
        <Text variant="smallStrong" color="accent">
          {t('search.barcode.heading', { barcode: formatBarcode(barcode) })}
        </Text>
        <Text variant="small">{t('search.barcode.carriedMessage')}</Text>
      </View>
      <IconButton icon={X} label={t('search.barcode.drop')} variant="plain" onPress={onRemove} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 6,
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, paddingLeft: 12, paddingVertical: 8 },
}));
