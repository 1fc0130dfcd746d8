import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Edition } from '../../api/types';
import { FormatBadge } from '../../components/FormatBadge';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/text';
import { CatalogCover } from '../covers/CatalogCover';

const COVER_WIDTH = { regular: 64, compact: 44 };
const MIN_HEIGHT_FOR_REGULAR = 700;

interface EditionSummaryProps {
  edition: Edition;
  personalCoverPath?: string | null;
  isCompact?: boolean;
  /** Shown after the format badges. */
  children?: ReactNode;
}

export function EditionSummary({
  edition,
  personalCoverPath,
  isCompact,
  children,
}: EditionSummaryProps): ReactElement {
  const { height } = useWindowDimensions();
  const size = isCompact || height < MIN_HEIGHT_FOR_REGULAR ? 'compact' : 'regular';
  const { title, year, editionName, publisher } = edition;
  const details = joinDetails([year, editionName !== title && editionName, publisher]);
  return (
    <View style={styles.summary}>
      <CatalogCover
        title={title}
        imageUrl={edition.coverUrl}
        personalCoverPath={personalCoverPath}
        width={COVER_WIDTH[size]}
      />
      <View style={styles.text}>
        <Text
          variant={size === 'compact' ? 'bodyStrong' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {details !== '' && (
          <Text variant="small" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {details}
          </Text>
        )}
        <View style={styles.badges}>
          {edition.includedFormats.map((format) => (
            <FormatBadge key={format} format={format} />
          ))}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 4 },
});
