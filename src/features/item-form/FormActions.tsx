import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../components/AlertText';
import { Button, type ButtonVariant } from '../../components/Button';
import { Text } from '../../components/Text';
import type { OwnedItem } from '../../database/collectionItem';
import { MAX_QUANTITY } from '../../lib/domain';
import type { Save } from './useSave';

interface FormActionsProps {
  label: string;
  variant?: ButtonVariant;
  save: Save;
  onPress: () => void;
  /** Adds a Cancel button. */
  onCancel?: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** A form's main button, under the error of its last failed write. */
export function FormActions({
  label,
  variant,
  save,
  onPress,
  onCancel,
  children,
}: FormActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {save.hasFailed && <AlertText>{t('common.saveFailed')}</AlertText>}
      {children}
      <View style={styles.row}>
        <Button
          label={label}
          variant={variant}
          isBusy={save.isSaving}
          onPress={onPress}
          style={styles.mainButton}
        />
        {onCancel && (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
            style={styles.cancelButton}
          />
        )}
      </View>
    </>
  );
}

interface IncreaseActionsProps extends Pick<FormActionsProps, 'save' | 'onPress'> {
  item: OwnedItem;
  difference: number;
  onCancel: () => void;
}

/** "Increase quantity" and "Cancel", or the reason why the quantity cannot grow. */
export function IncreaseActions({
  item,
  difference,
  ...actions
}: IncreaseActionsProps): ReactElement {
  const { t } = useTranslation();
  if (item.quantity + difference <= MAX_QUANTITY) {
    return <FormActions label={t('itemForm.increase')} variant="secondary" {...actions} />;
  }
  return (
    <>
      <Text variant="small" color="warning">
        {t('itemForm.quantityLimit', { quantity: item.quantity, max: MAX_QUANTITY })}
      </Text>
      <Button label={t('common.cancel')} variant="secondary" onPress={actions.onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  mainButton: { flexGrow: 6, flexShrink: 1 },
  cancelButton: { flexGrow: 1 },
});
