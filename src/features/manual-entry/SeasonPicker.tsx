import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { findTitle } from '../../database/titles';
import { useLocalQuery } from '../../state/useLocalQuery';
import { describeSeasons } from '../ownership/describeOwnership';

/** Shown when the catalog has no count, and added by "More seasons" when its count is too low. */
const SEASON_STEP = 5;
const MAX_SEASON_COUNT = 99;

interface SeasonPickerProps {
  titleId: string;
  seasonNumbers: number[];
  onChange: (seasonNumbers: number[]) => void;
}

/** Choosing no season is allowed, and records that the seasons are unknown. */
export function SeasonPicker({
  titleId,
  seasonNumbers,
  onChange,
}: SeasonPickerProps): ReactElement {
  const { t } = useTranslation();
  const title = useLocalQuery(['seasonPickerTitle', titleId], (database) =>
    findTitle(database, titleId),
  ).data;
  const [requestedCount, setRequestedCount] = useState(0);
  const seasonCount = Math.max(title?.seasons || SEASON_STEP, requestedCount, ...seasonNumbers);

  function toggleSeason(seasonNumber: number): void {
    onChange(
      seasonNumbers.includes(seasonNumber)
        ? seasonNumbers.filter((other) => other !== seasonNumber)
        : [...seasonNumbers, seasonNumber].sort((first, second) => first - second),
    );
  }

  return (
    <FormField label={t('manualEntry.seasons')} style={styles.field}>
      <View style={styles.chips}>
        {Array.from({ length: seasonCount }, (_value, index) => index + 1).map((seasonNumber) => (
          <Chip
            key={seasonNumber}
            label={describeSeasons(t, [seasonNumber])}
            isSelected={seasonNumbers.includes(seasonNumber)}
            onPress={() => toggleSeason(seasonNumber)}
          />
        ))}
        {seasonCount < MAX_SEASON_COUNT && (
          <IconButton
            icon={Plus}
            label={t('manualEntry.moreSeasons')}
            variant="plain"
            color="textSecondary"
            onPress={() => setRequestedCount(Math.min(seasonCount + SEASON_STEP, MAX_SEASON_COUNT))}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0, paddingHorizontal: 10, paddingTop: 4, paddingBottom: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
