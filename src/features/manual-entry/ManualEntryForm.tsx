import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { OwnedItem } from '../../database/collectionItem';
import type { SavedChange } from '../../database/savedChanges';
import { normalizeBarcode } from '../../lib/domain';
import { tabTargets, useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { usePreference } from '../../state/hooks';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { CopyFields } from '../item-form/CopyFields';
import { DuplicateSheet } from '../item-form/DuplicateSheet';
import { FormActions } from '../item-form/FormActions';
import { useDiscardPrompt } from '../item-form/useDiscardPrompt';
import { useNewItemInput } from '../item-form/useItemInput';
import { DraftOwnership } from './DraftOwnership';
import { ManualEditionFields } from './ManualEditionFields';
import { type ManualEditionInput, manualEntrySchema } from './manualEntrySchema';
import { useManualEntry } from './useManualEntry';

interface ManualEntryFormProps {
  initialInput: ManualEditionInput;
  isUnknownBarcode: boolean;
  /** Offered to a user who came from Scan, and not to one who has just searched. */
  offersSearch: boolean;
  /** Called before the screen closes. */
  onSaved: (change: SavedChange) => void;
}

export function ManualEntryForm({
  initialInput,
  isUnknownBarcode,
  offersSearch,
  onSaved,
}: ManualEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const [lastFormat] = usePreference('lastFormat');
  const form = useForm({
    resolver: zodResolver(manualEntrySchema),
    defaultValues: { ...useNewItemInput(lastFormat), ...initialInput },
  });
  const canLeaveRef = useRef(false);
  const entry = useManualEntry((change) => {
    canLeaveRef.current = true;
    onSaved(change);
    navigation.goBack();
  });
  const { save, duplicateCheck } = entry;

  const { isDirty } = form.formState;
  const { confirmDiscard, discardSheet } = useDiscardPrompt(isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (canLeaveRef.current) leave();
    else confirmDiscard(leave);
  });

  function viewItem(item: OwnedItem): void {
    confirmDiscard(() => {
      canLeaveRef.current = true;
      entry.dismissDuplicate();
      openTab(tabTargets.item(item.id));
    });
  }

  function searchCatalog(): void {
    openTab(tabTargets.search(normalizeBarcode(form.getValues('barcode')) ?? undefined));
  }

  return (
    <FormProvider {...form}>
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <ScreenScrollView contentContainerStyle={styles.fields}>
          {offersSearch && (
            <ListCard>
              {isUnknownBarcode && (
                <ListRow
                  icon={ScanBarcode}
                  label={t('manualEntry.unknownBarcode')}
                  description={t('manualEntry.unknownBarcodeMessage')}
                />
              )}
              <ListRow
                icon={Search}
                label={t('manualEntry.searchCatalog')}
                onPress={searchCatalog}
              />
            </ListCard>
          )}
          <ManualEditionFields focusesTitle={initialInput.linkedTitles.length === 0}>
            {!save.isSaving && <DraftOwnership onViewItem={viewItem} />}
          </ManualEditionFields>
          <Text role="heading" variant="caption" color="textSecondary" style={styles.caption}>
            {t('manualEntry.yourCopy')}
          </Text>
          <CopyFields />
        </ScreenScrollView>
        <View style={styles.footer}>
          <FormActions
            label={t('common.save')}
            save={save}
            onPress={() => void form.handleSubmit(entry.submit)()}
          />
        </View>
      </KeyboardAvoidingView>
      {duplicateCheck ? (
        <DuplicateSheet
          check={duplicateCheck}
          save={save}
          onIncrease={(item) => entry.increaseQuantity(item, duplicateCheck)}
          onSaveAnyway={() => entry.saveAnyway(duplicateCheck)}
          onViewItem={viewItem}
          onCancel={entry.dismissDuplicate}
        >
          {discardSheet}
        </DuplicateSheet>
      ) : (
        discardSheet
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  fields: { gap: 12 },
  caption: { marginTop: 12 },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
});
