import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import type { OwnedItem } from '../../database/collectionItem';
import { useFormatters } from '../../i18n/useFormatters';
import { formatBarcode } from '../../lib/domain';
import type { TextVariant } from '../../theme/typography';
import { useQuickEdit } from './useQuickEdit';

const MAX_INLINE_NOTES_LENGTH = 28;

/** A fact with no value has no row. */
export function ItemFacts({ item }: { item: OwnedItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const saveFields = useQuickEdit(item.id);
  const { ean, publisher, region, releaseDate } = item.edition;
  return (
    <ListCard>
      <FactRow
        label={t('editionDetail.condition')}
        value={t(`common.conditions.${item.condition}`)}
      />
      <View style={styles.row}>
        <Text color="textSecondary">{t('editionDetail.watched')}</Text>
        <Toggle
          label={t('editionDetail.watched')}
          value={item.watched}
          onChange={(watched) => saveFields({ watched })}
        />
      </View>
      {item.notes !== '' && <NotesRow label={t('editionDetail.notes')} value={item.notes} />}
      {ean !== null && (
        <FactRow label={t('editionDetail.barcode')} value={formatBarcode(ean)} variant="code" />
      )}
      {publisher !== null && <FactRow label={t('editionDetail.publisher')} value={publisher} />}
      {region !== null && <FactRow label={t('editionDetail.region')} value={region} />}
      {releaseDate !== null && (
        <FactRow label={t('editionDetail.released')} value={formatDate(releaseDate)} />
      )}
      <FactRow label={t('editionDetail.added')} value={formatDate(item.addedAt)} />
    </ListCard>
  );
}

interface FactRowProps {
  label: string;
  value: string;
  variant?: TextVariant;
}

function FactRow({ label, value, variant }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text selectable variant={variant} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function NotesRow({ label, value }: FactRowProps): ReactElement {
  if (value.length <= MAX_INLINE_NOTES_LENGTH && !value.includes('\n'))
    return <FactRow label={label} value={value} />;
  return (
    <View style={styles.notes}>
      <Text color="textSecondary">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { flex: 1 },
  notes: { gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
});
