import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** About three lines on a phone. */
const EXCERPT_LENGTH = 125;
/** A text that is only a line longer than its excerpt is shown whole. */
const MAX_UNFOLDED_LENGTH = 165;

function getExcerpt(text: string): string {
  const lastSpaceIndex = text.lastIndexOf(' ', EXCERPT_LENGTH);
  const excerpt = text.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : EXCERPT_LENGTH);
  return `${excerpt.replace(/[\s.,;:]+$/, '')}…`;
}

export function Synopsis({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNFOLDED_LENGTH) return <Text>{text}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text>
        {isExpanded ? text : getExcerpt(text)}{' '}
        <Text variant="bodyStrong" color="accent">
          {t(isExpanded ? 'titleDetail.less' : 'titleDetail.more')}
        </Text>
      </Text>
    </Touchable>
  );
}
