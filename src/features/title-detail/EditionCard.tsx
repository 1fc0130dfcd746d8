import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Edition } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { groupBy } from '../../lib/arrays';
import { joinDetails } from '../../lib/text';
import { describeEdition } from './describeEdition';
import { EditionRow } from './EditionRow';
import type { OwnershipsByEditionId } from './useEditionOwnerships';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 30;
/** Fewer rows than this are not worth a button. */
const MIN_HIDDEN_ROW_COUNT = 3;

interface EditionCardProps {
  /** The group's accessible name. */
  label: string;
  editions: Edition[];
  titleName?: string;
  ownerships: OwnershipsByEditionId | undefined;
  onAdd: (edition: Edition) => void;
}

/** A long group starts folded, so that the other formats stay near. Owned editions always show. */
export function EditionCard({
  label,
  editions,
  titleName,
  ownerships,
  onAdd,
}: EditionCardProps): ReactElement {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const extraEditions = editions
    .filter(({ id }) => ownerships?.get(id)?.status !== 'same_edition')
    .slice(rowLimit);
  const hiddenEditions = new Set(extraEditions.length >= MIN_HIDDEN_ROW_COUNT ? extraEditions : []);

  function getRowText(edition: Edition): string {
    const { name, details } = describeEdition(t, edition, titleName);
    return joinDetails([...edition.includedFormats, name, details]);
  }
  const editionsByRowText = groupBy(editions, getRowText);

  return (
    <View role="group" aria-label={label}>
      <ListCard>
        {editions
          .filter((edition) => !hiddenEditions.has(edition))
          .map((edition) => (
            <EditionRow
              key={edition.id}
              edition={edition}
              titleName={titleName}
              showsBarcode={editionsByRowText.get(getRowText(edition))?.length !== 1}
              ownership={ownerships?.get(edition.id)}
              onAdd={onAdd}
            />
          ))}
        {hiddenEditions.size > 0 && (
          <Button
            label={t('titleDetail.showMore', {
              count: Math.min(hiddenEditions.size, ROW_COUNT_STEP),
            })}
            icon={ChevronDown}
            variant="plain"
            size="compact"
            onPress={() => setRowLimit(rowLimit + ROW_COUNT_STEP)}
          />
        )}
      </ListCard>
    </View>
  );
}
