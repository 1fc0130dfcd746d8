import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormTextField } from '../item-form/FormTextField';
import { barcodeSchema } from '../manual-entry/manualEntrySchema';
import { useWriteGate } from '../offline/WriteGate';
import { FindOnShelfButton } from './FindOnShelfButton';

const typedCodeSchema = z.object({ ean: barcodeSchema });

interface TypeCodeSheetProps {
  onSubmit: (ean: string) => void;
  onManualEntry: () => void;
  /** Called before either of the above. */
  onClose: () => void;
}

/** A code that fails its check digit stays in the field, where one wrong digit is quick to fix. */
export function TypeCodeSheet({
  onSubmit,
  onManualEntry,
  onClose,
}: TypeCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { canWrite } = useWriteGate();
  const form = useForm({ resolver: zodResolver(typedCodeSchema), defaultValues: { ean: '' } });
  const isUnreadable = form.formState.errors.ean !== undefined;
  const submit = form.handleSubmit(({ ean }) => {
    onClose();
    onSubmit(ean);
  });
  return (
    <FormProvider {...form}>
      <Sheet
        title={t('scan.typeCode')}
        onClose={onClose}
        footer={<Button label={t('scan.checkCode')} onPress={() => void submit()} />}
      >
        <FormTextField
          name="ean"
          label={t('scan.codeLabel')}
          autoFocus
          inputMode="numeric"
          getError={() => t('scan.unreadable')}
          onSubmitEditing={() => void submit()}
        />
        <Text variant="small" color="textSecondary">
          {t('scan.codeHelp')}
        </Text>
        {isUnreadable && <FindOnShelfButton onLeave={onClose} />}
        {isUnreadable && canWrite && (
          <Button
            label={t('scan.manualEntry')}
            variant="secondary"
            onPress={() => {
              onClose();
              onManualEntry();
            }}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}
