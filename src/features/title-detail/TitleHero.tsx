import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Title } from '../../api/types';
import { Text } from '../../components/Text';
import { normalizeText } from '../../lib/domain';
import { joinDetails } from '../../lib/text';
import { useIsTextLarge } from '../../responsive/layout';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { CatalogCover } from '../covers/CatalogCover';

export const POSTER_WIDTH = 132;
/** A longer name could break inside a word at the large size. */
const MAX_LARGE_NAME_LENGTH = 9;

function formatLength({ mediaType, seasons, runtime }: Title, t: TFunction): string | null {
  if (mediaType === 'tv') {
    return seasons ? t('titleDetail.seasonCount', { count: seasons }) : t('common.mediaTypes.tv');
  }
  if (!runtime) return null;
  if (runtime < 60) return t('titleDetail.runtimeMinutes', { minutes: runtime });
  return t('titleDetail.runtimeHours', {
    hours: Math.floor(runtime / 60),
    minutes: String(runtime % 60).padStart(2, '0'),
  });
}

export function TitleHero({ title }: { title: Title }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isStacked = useIsTextLarge();
  const { title: name, originalTitle, genres } = title;
  const details = joinDetails([title.year, formatLength(title, t)]);
  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <View style={styles.poster}>
        <CatalogCover title={name} imageUrl={title.posterUrl} width={POSTER_WIDTH} />
      </View>
      <View style={styles.facts}>
        <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'largeTitle'}>
          {name}
        </Text>
        {originalTitle !== null && normalizeText(originalTitle) !== normalizeText(name) && (
          <Text variant="small">{originalTitle}</Text>
        )}
        {details !== '' && <Text variant="caption">{details}</Text>}
        {genres.length > 0 && (
          <View style={styles.genres}>
            {genres.map((genre) => (
              <View key={genre} style={styles.genre}>
                <Text variant="label">{t(`common.genres.${genre}`)}</Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end', gap: 16 },
  stacked: { alignItems: 'flex-start', gap: 16 },
  poster: { borderRadius: radii.cover, boxShadow: `0 12px 32px ${colors.shadow}` },
  facts: { flexShrink: 1, gap: 4 },
  genres: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
  genre: {
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
