import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Section } from '../../components/Section';
import { GUTTER } from '../../theme/metrics';
import { GenreTiles } from './GenreTiles';
import { RecentSearches } from './RecentSearches';
import type { SearchInput } from './useSearchInput';

interface SearchStartProps {
  input: SearchInput;
  width: number;
}

/** What Search shows before any input. */
export function SearchStart({ input, width }: SearchStartProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <RecentSearches
        onSelect={(text) => {
          Keyboard.dismiss();
          input.submitText(text);
        }}
      />
      <Section title={t('search.genres')}>
        <GenreTiles
          width={width - 2 * GUTTER}
          onSelect={(genre) => {
            Keyboard.dismiss();
            input.setGenre(genre);
          }}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 24 },
});
