import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Edition, Title } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { removeDuplicates } from '../../lib/arrays';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { describeSeasons } from '../ownership/describeOwnership';
import { isOwned } from '../ownership/getOwnershipStatus';
import { FORMAT_ORDER } from './editionGroups';
import { useTitleOwnership } from './useTitleOwnership';

/** Returns "4K UHD, Blu-ray", or for a series "Blu-ray (Season 3), DVD (Seasons 1, 2)". */
function describeOwnedFormats(t: TFunction, titleId: string, editions: Edition[]): string {
  return FORMAT_ORDER.flatMap((format) => {
    const inclusions = editions
      .filter((edition) => edition.includedFormats.includes(format))
      .flatMap((edition) => edition.includedTitles)
      .filter((included) => included.titleId === titleId);
    if (inclusions.length === 0) return [];
    const seasonNumbers = removeDuplicates(
      inclusions.flatMap((included) => included.seasonNumbers),
    ).sort((first, second) => first - second);
    const label = t(`common.formats.${format}`);
    return seasonNumbers.length > 0 ? `${label} (${describeSeasons(t, seasonNumbers)})` : label;
  }).join(', ');
}

/** Answers "do I have it?" at the top, because the owned edition can be far down the page. */
export function OwnedSummary({ title }: { title: Title }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const ownership = useTitleOwnership(title);
  if (ownership === undefined || !isOwned(ownership)) return null;
  const editions = ownership.items.map((item) => item.edition);
  return (
    <View style={styles.summary}>
      <Icon glyph={CircleCheck} size={18} color="success" />
      <Text variant="smallStrong" color="success" style={styles.text}>
        {t('titleDetail.ownedSummary', { formats: describeOwnedFormats(t, title.id, editions) })}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.field,
    backgroundColor: colors.successTint,
  },
  text: { flex: 1 },
}));
