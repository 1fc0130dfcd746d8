import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { toCalendarDate } from '../../lib/calendarDate';
import { useServices } from '../../state/hooks';
import { useColors, useScheme } from '../../theme/ThemeProvider';
import { FieldButton } from './FieldButton';
import { FormRow } from './FormRow';
import { FormTextField } from './FormTextField';
import type { ItemInput } from './itemSchema';

export function PurchaseFields({ onTouch }: { onTouch?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { locale, formatShortDate } = useFormatters();
  const scheme = useScheme();
  const colors = useColors();
  const { field } = useController<ItemInput, 'purchaseDate'>({ name: 'purchaseDate' });
  const [today] = useState(() => toCalendarDate(new Date()));
  const [isPickingDate, setIsPickingDate] = useState(false);

  function selectDate(date: string | null): void {
    field.onChange(date);
    setIsPickingDate(false);
  }

  return (
    <>
      <FormRow>
        <FormTextField
          name="purchasePriceCents"
          label={t('itemForm.price')}
          placeholder={t('itemForm.optional')}
          inputMode="decimal"
          trailing={<Text color="textSecondary">€</Text>}
          getError={() => t('itemForm.errors.price')}
          onFocus={onTouch}
        />
        <FormField label={t('itemForm.date')}>
          <FieldButton
            label={t('itemForm.date')}
            text={field.value === null ? t('itemForm.optional') : formatShortDate(field.value)}
            isEmpty={field.value === null}
            isExpanded={isPickingDate}
            leading={
              field.value === null && <Icon glyph={Calendar} size={18} color="textSecondary" />
            }
            accessory={
              field.value !== null && (
                <IconButton
                  icon={X}
                  label={t('itemForm.clearDate')}
                  variant="plain"
                  color="textSecondary"
                  onPress={() => selectDate(null)}
                />
              )
            }
            onPress={() => {
              onTouch?.();
              Keyboard.dismiss();
              setIsPickingDate(!isPickingDate);
            }}
          />
        </FormField>
      </FormRow>
      {isPickingDate && (
        <>
          <DatePicker
            value={field.value ?? today}
            maximumDate={today}
            locale={locale}
            colorScheme={scheme}
            accentColor={colors.accent}
            accessibilityLabel={t('itemForm.date')}
            onSelect={selectDate}
            onDismiss={() => setIsPickingDate(false)}
          />
          {/* The iOS calendar opens on today, and reports no tap on the day that is selected. */}
          <Button
            label={t('itemForm.today')}
            variant="secondary"
            size="compact"
            onPress={() => selectDate(today)}
          />
        </>
      )}
    </>
  );
}
