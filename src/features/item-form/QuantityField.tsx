import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MAX_QUANTITY } from '../../lib/domain';
import { FormTextField } from './FormTextField';
import type { ItemInput } from './itemSchema';

export function QuantityField({ onTouch }: { onTouch?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ItemInput>();
  const quantity = Number.parseInt(useWatch<ItemInput, 'quantity'>({ name: 'quantity' }), 10) || 0;

  function setQuantity(value: number): void {
    const clampedValue = Math.min(Math.max(value, 1), MAX_QUANTITY);
    setValue('quantity', String(clampedValue), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormTextField
      name="quantity"
      label={t('itemForm.quantity')}
      inputMode="numeric"
      isStepper
      selectTextOnFocus
      getError={() => t('itemForm.errors.quantity', { max: MAX_QUANTITY })}
      onFocus={onTouch}
      leading={
        <IconButton
          icon={Minus}
          label={t('itemForm.removeCopy')}
          variant="plain"
          isDisabled={quantity <= 1}
          onPress={() => setQuantity(quantity - 1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={t('itemForm.addCopy')}
          variant="plain"
          isDisabled={quantity >= MAX_QUANTITY}
          onPress={() => setQuantity(quantity + 1)}
        />
      }
    />
  );
}
