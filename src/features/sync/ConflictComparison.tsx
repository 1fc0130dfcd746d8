import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { DEFAULT_ITEM_FIELDS, type OwnedItem } from '../../database/collectionItem';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../lib/text';
import { CatalogCover } from '../covers/CatalogCover';
import { type ComparedField, getDifferingFields } from './itemValues';

const PHOTO_WIDTH = 56;

interface ConflictComparisonProps {
  losingItem: OwnedItem;
  /** Null when the item was deleted. */
  winningItem: OwnedItem | null;
}

/** The values that differ, side by side. For a deleted item, the values that the user had set. */
export function ConflictComparison({
  losingItem,
  winningItem,
}: ConflictComparisonProps): ReactElement {
  const { t } = useTranslation();
  const fields: ComparedField[] = winningItem
    ? getDifferingFields(losingItem, winningItem)
    : ['edition', ...getDifferingFields(losingItem, { ...losingItem, ...DEFAULT_ITEM_FIELDS })];
  return (
    <ListCard>
      <View style={[styles.row, styles.columns]}>
        <Text variant="caption" color="accent" style={styles.column}>
          {t('sync.conflicts.yourVersion')}
        </Text>
        {winningItem && (
          <Text variant="caption" color="textSecondary" style={styles.column}>
            {t('sync.conflicts.currentVersion')}
          </Text>
        )}
      </View>
      {fields.map((field) => (
        <View key={field} style={styles.row}>
          <Text variant="small" color="textSecondary">
            {t(`sync.conflicts.fields.${field}`)}
          </Text>
          <View style={styles.columns}>
            <FieldValue item={losingItem} field={field} />
            {winningItem && <FieldValue item={winningItem} field={field} />}
          </View>
        </View>
      ))}
    </ListCard>
  );
}

function FieldValue({ item, field }: { item: OwnedItem; field: ComparedField }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatShortDate } = useFormatters();
  const { title, format, year, ean } = item.edition;
  const formatFlag = (isSet: boolean): string => t(`sync.conflicts.values.${isSet ? 'yes' : 'no'}`);
  const texts: Record<ComparedField, string | null> = {
    edition: joinDetails([title, year, t(`common.formats.${format}`), ean]),
    quantity: String(item.quantity),
    condition: t(`common.conditions.${item.condition}`),
    purchasePrice: item.purchasePriceCents === null ? null : formatPrice(item.purchasePriceCents),
    purchaseDate: item.purchaseDate && formatShortDate(item.purchaseDate),
    notes: item.notes,
    photo: (item.personalCoverPath ?? item.personalCoverKey) && t('sync.conflicts.values.photo'),
    favorite: formatFlag(item.favorite),
    watched: formatFlag(item.watched),
  };
  return (
    <View style={styles.column}>
      <Text selectable color={texts[field] ? 'text' : 'textSecondary'}>
        {texts[field] || t('sync.conflicts.values.none')}
      </Text>
      {field === 'photo' && item.personalCoverPath !== null && (
        <CatalogCover
          title={title}
          imageUrl={null}
          personalCoverPath={item.personalCoverPath}
          width={PHOTO_WIDTH}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  columns: { flexDirection: 'row', gap: 16 },
  column: { flex: 1, gap: 4 },
});
