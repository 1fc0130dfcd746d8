import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TitleSummary } from '../../api/types';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../state/hooks';
import { TitleRow } from './TitleRow';
import { useTitleSuggestions } from './useTitleSuggestions';

const MAX_SUGGESTION_COUNT = 4;

interface TitleSuggestionsProps {
  name: string;
  excludedIds: string[];
  onSelect: (title: TitleSummary) => void;
}

export function TitleSuggestions({
  name,
  excludedIds,
  onSelect,
}: TitleSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isError } = useTitleSuggestions(name);
  const isUnreachable = isError || !isOnline;
  if (name.trim() === '' || (data === undefined && !isUnreachable)) return null;

  const titles = (data ?? []).filter(({ id }) => !excludedIds.includes(id));
  if (isUnreachable || titles.length === 0) {
    return (
      <Text variant="small" color="textSecondary">
        {t(isUnreachable ? 'manualEntry.suggestionsFailed' : 'manualEntry.noSuggestions')}
      </Text>
    );
  }
  return (
    <Section title={t('manualEntry.suggestions')}>
      <ListCard>
        {titles.slice(0, MAX_SUGGESTION_COUNT).map((title) => (
          <Touchable key={title.id} onPress={() => onSelect(title)}>
            <TitleRow title={title} accessory={<Icon glyph={CirclePlus} color="accent" />} />
          </Touchable>
        ))}
      </ListCard>
    </Section>
  );
}
