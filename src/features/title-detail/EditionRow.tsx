import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Edition } from '../../api/types';
import { Button } from '../../components/Button';
import { FormatBadge } from '../../components/FormatBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OwnedItem } from '../../database/collectionItem';
import { formatBarcode } from '../../lib/domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CatalogCover } from '../covers/CatalogCover';
import { describeFormats } from '../ownership/describeOwnership';
import type { Ownership } from '../ownership/getOwnershipStatus';
import { describeEdition } from './describeEdition';

const COVER_WIDTH = 38;
const MIN_TEXT_WIDTH = 120;

interface RowProps {
  edition: Edition;
  /** The title whose page shows the row. */
  titleName?: string;
  /** For an edition that nothing else tells from its neighbor. */
  showsBarcode?: boolean;
}

interface EditionRowProps extends RowProps {
  /** Undefined while it loads, when the row has no action rather than a wrong one. */
  ownership: Ownership | undefined;
  onAdd: (edition: Edition) => void;
}

/** A catalog edition, with "Add" or "Owned ×n". */
export function EditionRow({ ownership, onAdd, ...row }: EditionRowProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = useActionLabel(row);
  if (ownership?.status === 'same_edition') return <ItemRow {...row} items={ownership.items} />;

  const note = ownership?.status === 'same_format' ? t('titleDetail.ownedInFormat') : undefined;
  return (
    <View style={styles.row}>
      <RowContent {...row} note={note}>
        {ownership && (
          <Button
            label={t('titleDetail.add')}
            accessibilityLabel={getLabel(t('titleDetail.add'), note)}
            variant={note === undefined ? 'primary' : 'secondary'}
            size="compact"
            onPress={() => onAdd(row.edition)}
          />
        )}
      </RowContent>
    </View>
  );
}

interface ItemRowProps extends RowProps {
  /** The row opens the first. */
  items: OwnedItem[];
  /** True when only the name links the items to the title, so that no tick is shown. */
  isUncertain?: boolean;
}

export function ItemRow({ items, isUncertain, ...row }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getLabel = useActionLabel(row);
  const [item] = items;
  const quantity = items.reduce((sum, owned) => sum + owned.quantity, 0);
  const ownedLabel = t('collection.ownedCount', { quantity });
  return (
    <Touchable
      aria-label={getLabel(isUncertain ? t('common.view') : ownedLabel)}
      onPress={() => item && navigation.navigate('EditionDetail', { itemId: item.id })}
      style={styles.row}
    >
      <RowContent {...row} personalCoverPath={item?.personalCoverPath}>
        {isUncertain ? (
          <Icon glyph={ChevronRight} size={16} color="textSecondary" />
        ) : (
          <View style={styles.owned}>
            <Icon glyph={Check} size={15} color="success" />
            <Text variant="smallStrong" color="success">
              {ownedLabel}
            </Text>
          </View>
        )}
      </RowContent>
    </Touchable>
  );
}

/** Every row has the same action, so its accessible name also says which edition it is for. */
function useActionLabel({
  edition,
  titleName,
}: RowProps): (action: string, note?: string) => string {
  const { t } = useTranslation();
  const { name, details } = describeEdition(t, edition, titleName);
  return (action, note) =>
    t('titleDetail.editionActionLabel', {
      action,
      edition: [describeFormats(t, edition), name, details, note].filter(Boolean).join(', '),
    });
}

interface RowContentProps extends RowProps {
  note?: string;
  personalCoverPath?: string | null;
  children: ReactNode;
}

function RowContent({
  edition,
  titleName,
  showsBarcode,
  note,
  personalCoverPath,
  children,
}: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name, details } = describeEdition(t, edition, titleName);
  const barcode = showsBarcode && edition.ean !== null ? formatBarcode(edition.ean) : '';
  return (
    <>
      <CatalogCover
        title={edition.title}
        imageUrl={edition.coverUrl}
        personalCoverPath={personalCoverPath}
        width={COVER_WIDTH}
      />
      {/* With large text, the action wraps under the description. */}
      <View style={[styles.description, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <View style={styles.heading}>
          {edition.includedFormats.map((format) => (
            <FormatBadge key={format} format={format} />
          ))}
          <Text variant="smallStrong" style={styles.name}>
            {name}
          </Text>
        </View>
        {[details, barcode].filter(Boolean).map((line) => (
          <Text key={line} variant="mono" color="textSecondary">
            {line}
          </Text>
        ))}
        {note !== undefined && (
          <Text variant="small" color="success">
            {note}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  description: { flex: 1, gap: 3 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
  name: { flexShrink: 1 },
  owned: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
