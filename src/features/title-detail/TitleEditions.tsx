import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Edition, Title } from '../../api/types';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { isSameEdition } from '../../database/itemQueries';
import { EditionCard } from './EditionCard';
import { groupEditions } from './editionGroups';
import { ItemRow } from './EditionRow';
import { useEditionOwnerships } from './useEditionOwnerships';
import { useTitleOwnership } from './useTitleOwnership';

interface TitleEditionsProps {
  title: Title;
  onAdd: (edition: Edition) => void;
}

/** The user's items that the catalog does not list, then its editions by format, then box sets. */
export function TitleEditions({ title, onAdd }: TitleEditionsProps): ReactElement {
  const { t } = useTranslation();
  const ownerships = useEditionOwnerships(title.editions);
  const titleOwnership = useTitleOwnership(title);
  const isUncertain = titleOwnership?.status === 'possible_match';
  const unlistedItems = (titleOwnership?.items ?? []).filter(
    (item) => !title.editions.some((edition) => isSameEdition(edition, item.edition)),
  );
  const { formats, boxSets } = groupEditions(title.editions);

  return (
    <>
      {unlistedItems.length > 0 && (
        <Section title={t(isUncertain ? 'ownership.possible_match' : 'titleDetail.ownEditions')}>
          <ListCard>
            {unlistedItems.map((item) => (
              <ItemRow
                key={item.id}
                edition={item.edition}
                items={[item]}
                isUncertain={isUncertain}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {formats.length > 0 && (
        <Section
          title={t('titleDetail.editionCount', { count: title.editions.length - boxSets.length })}
        >
          {formats.map(({ format, editions }) => (
            <EditionCard
              key={format}
              label={t(`common.formats.${format}`)}
              editions={editions}
              titleName={title.title}
              ownerships={ownerships}
              onAdd={onAdd}
            />
          ))}
        </Section>
      )}
      {boxSets.length > 0 && (
        <Section title={t('titleDetail.boxSets')}>
          <EditionCard
            label={t('titleDetail.boxSets')}
            editions={boxSets}
            ownerships={ownerships}
            onAdd={onAdd}
          />
        </Section>
      )}
    </>
  );
}
