import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { COVER_ASPECT_RATIO, radii } from '../../theme/metrics';
import { CoverFan, type FanCover } from './CoverFan';

const COVER_WIDTH = 72;

interface TransferHeroProps {
  direction: 'import' | 'export';
  covers: FanCover[];
  title: string;
  message: string;
}

/** A file that becomes discs, or the reverse, over a heading. */
export function TransferHero({
  direction,
  covers,
  title,
  message,
}: TransferHeroProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={[styles.picture, direction === 'export' && styles.reversed]}>
        <View style={styles.file}>
          <Icon glyph={FileSpreadsheet} size={32} color="accent" />
          <Text variant="caption" color="textSecondary" allowFontScaling={false}>
            {t('importFile.fileType')}
          </Text>
        </View>
        <Icon glyph={ArrowRight} color="textSecondary" />
        <CoverFan covers={covers} coverWidth={COVER_WIDTH} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { alignItems: 'center', gap: 6, paddingTop: 12 },
  picture: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 10 },
  reversed: { flexDirection: 'row-reverse' },
  file: {
    width: COVER_WIDTH,
    height: COVER_WIDTH / COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.cover,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
  message: { maxWidth: 420 },
}));
