import { type ComponentRef, type ReactElement, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useScrollToField } from '../../components/FieldScrollView';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { FORMATS } from '../../lib/domain';
import type { ItemInput } from './itemSchema';

/** `makesManualEdition` is true when the catalog lacks the chosen format. */
export function FormatField({
  makesManualEdition,
}: {
  makesManualEdition?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ItemInput, 'format'>({ name: 'format' });
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const scrollToField = useScrollToField();
  // The form focuses its first invalid field. Under the keyboard, this one's error would go unseen.
  useImperativeHandle(field.ref, () => ({ focus: () => scrollToField(viewRef.current) }), [
    scrollToField,
  ]);
  return (
    <FormField
      ref={viewRef}
      label={t('itemForm.format')}
      error={fieldState.invalid ? t('itemForm.errors.format') : undefined}
    >
      <SegmentedControl
        label={t('itemForm.format')}
        options={FORMATS.map((value) => ({ value, label: t(`common.formats.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {makesManualEdition && (
        <Text variant="small" color="textSecondary">
          {t('itemForm.customEdition')}
        </Text>
      )}
    </FormField>
  );
}
