import { normalizeText } from '../../lib/domain';
import { usePreference } from '../../state/hooks';

const MAX_RECENT_SEARCH_COUNT = 5;

interface RecentSearches {
  /** Newest first. */
  texts: string[];
  add: (text: string) => void;
  remove: (text: string) => void;
  clear: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [texts, setTexts] = usePreference('recentSearches');
  const getOtherTexts = (text: string): string[] =>
    texts.filter((other) => normalizeText(other) !== normalizeText(text));
  return {
    texts,
    add: (text) => {
      if (normalizeText(text) === '') return;
      setTexts([text.trim(), ...getOtherTexts(text)].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    remove: (text) => setTexts(getOtherTexts(text)),
    clear: () => setTexts([]),
  };
}
