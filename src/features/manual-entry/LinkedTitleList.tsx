import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { SeasonPicker } from './SeasonPicker';
import { TitleRow } from './TitleRow';
import { TitleSuggestions } from './TitleSuggestions';
import type { LinkedTitles } from './useLinkedTitles';

/** The catalog titles in the case, with a search that adds the other films of a box set. */
export function LinkedTitleList({ links }: { links: LinkedTitles }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState<string | null>(null);
  return (
    <Section title={t('manualEntry.linkedTitles')}>
      <ListCard>
        {links.linkedTitles.map((title) => (
          <View key={title.titleId}>
            <TitleRow
              title={title}
              accessory={
                <IconButton
                  icon={X}
                  label={t('manualEntry.unlink', { title: title.title })}
                  variant="plain"
                  color="textSecondary"
                  onPress={() => links.unlinkTitle(title.titleId)}
                />
              }
            />
            {title.mediaType === 'tv' && (
              <SeasonPicker
                titleId={title.titleId}
                seasonNumbers={title.seasonNumbers}
                onChange={(seasonNumbers) => links.setSeasons(title.titleId, seasonNumbers)}
              />
            )}
          </View>
        ))}
        {query === null && (
          <ListRow icon={Plus} label={t('manualEntry.addTitle')} onPress={() => setQuery('')} />
        )}
      </ListCard>
      {query !== null && (
        <>
          <SearchField
            autoFocus
            label={t('manualEntry.addTitle')}
            value={query}
            onChangeText={setQuery}
          />
          <TitleSuggestions
            name={query}
            excludedIds={links.linkedTitles.map((title) => title.titleId)}
            onSelect={(title) => {
              links.linkTitle(title);
              setQuery(null);
            }}
          />
        </>
      )}
    </Section>
  );
}
