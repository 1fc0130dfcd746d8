import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Genre, GENRES } from '../../lib/domain';

/** Returns every genre with its label, in the alphabetical order of the app's language. */
export function useSortedGenres(): { genre: Genre; label: string }[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      GENRES.map((genre) => ({ genre, label: t(`common.genres.${genre}`) })).sort((first, second) =>
        first.label.localeCompare(second.label),
      ),
    [t],
  );
}
