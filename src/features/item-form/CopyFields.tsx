import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Toggle } from '../../components/Toggle';
import { CONDITIONS, MAX_NOTES_LENGTH } from '../../lib/domain';
import { FIELD_HEIGHT } from '../../theme/metrics';
import { FormTextField } from './FormTextField';
import type { ItemInput } from './itemSchema';
import { PhotoField } from './PhotoField';
import { PurchaseFields } from './PurchaseFields';
import { QuantityField } from './QuantityField';

/** The fields that describe the user's copy. `onTouch` fires when a field or picker opens. */
export function CopyFields({ onTouch }: { onTouch?: () => void }): ReactElement {
  const { t } = useTranslation();
  const condition = useController<ItemInput, 'condition'>({ name: 'condition' }).field;
  const watched = useController<ItemInput, 'watched'>({ name: 'watched' }).field;
  return (
    <>
      <FormField label={t('itemForm.condition')}>
        <SegmentedControl
          label={t('itemForm.condition')}
          options={CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) }))}
          value={condition.value}
          onChange={condition.onChange}
        />
      </FormField>
      <PurchaseFields onTouch={onTouch} />
      <PhotoField neighbor={<QuantityField onTouch={onTouch} />} onTouch={onTouch} />
      <View style={styles.row}>
        <FormTextField
          name="notes"
          label={t('itemForm.notes')}
          placeholder={t('itemForm.notesPlaceholder')}
          multiline
          getError={(notes) =>
            t('itemForm.errors.notes', {
              max: MAX_NOTES_LENGTH,
              excess: notes.trim().length - MAX_NOTES_LENGTH,
            })
          }
          onFocus={onTouch}
          style={styles.notes}
        />
        <FormField label={t('itemForm.watched')}>
          <View style={styles.toggle}>
            <Toggle
              label={t('itemForm.watched')}
              value={watched.value}
              onChange={watched.onChange}
            />
          </View>
        </FormField>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  notes: { flex: 1 },
  toggle: { height: FIELD_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
});
