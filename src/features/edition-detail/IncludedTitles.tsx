import Film from 'lucide-react-native/icons/film';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncludedTitle } from '../../api/types';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { joinDetails } from '../../lib/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The films or seasons in the case. Each row opens Title Detail. */
export function IncludedTitles({ titles }: { titles: IncludedTitle[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('editionDetail.contents')}>
      <ListCard>
        {titles.map(({ titleId, title, year, mediaType, seasonNumbers }) => (
          <ListRow
            key={titleId}
            icon={mediaType === 'tv' ? Tv : Film}
            label={title}
            description={joinDetails([
              t(`common.mediaTypes.${mediaType}`),
              year,
              seasonNumbers.length > 0 &&
                t('common.seasons', {
                  count: seasonNumbers.length,
                  numbers: seasonNumbers.join(', '),
                }),
            ])}
            onPress={() => navigation.navigate('TitleDetail', { titleId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
