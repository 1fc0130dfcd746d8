import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import { type ComponentType, type ReactElement, type ReactNode, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Edition } from '../../api/types';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { SheetProps } from '../../components/SheetContent';
import type { OwnedItem } from '../../database/collectionItem';
import type { SavedChange } from '../../database/savedChanges';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { findClaimableItem } from '../ownership/findClaimableItem';
import { OwnershipBanner } from '../ownership/OwnershipBanner';
import { AddEditionActions } from './AddEditionActions';
import { CopyFields } from './CopyFields';
import { EditionSummary } from './EditionSummary';
import { FormatField } from './FormatField';
import { useAddEdition } from './useAddEdition';
import { useDiscardPrompt } from './useDiscardPrompt';

interface AddEditionFlowProps {
  /** Give the element a new key for each edition. */
  edition: Edition;
  /** A non-modal sheet to use in place of Sheet. It stays open while the user views an item. */
  InlineSheet?: ComponentType<SheetProps>;
  onSaved: (change: SavedChange) => void;
  onClose: () => void;
  /** Called when the user starts to work in the sheet. */
  onTouch?: () => void;
  /** Shown under the answer while the form is unchanged. */
  children?: ReactNode;
}

/** The owned check's answer, the duplicate guard and the Add Sheet, in one sheet. */
export function AddEditionFlow({
  edition,
  InlineSheet,
  onSaved,
  onClose,
  onTouch,
  children,
}: AddEditionFlowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useAddEdition(edition, onSaved);
  const { form, option, showsForm } = state;
  const { isDirty } = form.formState;
  const { confirmDiscard, discardSheet } = useDiscardPrompt(isDirty);
  const requestClose = (): void => confirmDiscard(onClose);
  const Container = InlineSheet ?? Sheet;

  useEffect(() => {
    if (isDirty) onTouch?.();
  }, [isDirty, onTouch]);

  function viewItem(item: OwnedItem): void {
    const openItem = (): void => navigation.navigate('EditionDetail', { itemId: item.id });
    onTouch?.();
    if (InlineSheet) return openItem();
    confirmDiscard(() => {
      onClose();
      openItem();
    });
  }

  if (option === undefined) {
    if (!state.hasCheckFailed) return null;
    return (
      <Container
        title={edition.title}
        onClose={onClose}
        footer={<Button label={t('common.retry')} onPress={state.retryCheck} />}
      >
        <ErrorBanner icon={CircleAlert} title={t('ownership.checkFailed')} />
      </Container>
    );
  }

  const { ownership } = option;
  const claimableItem = findClaimableItem(option.edition, ownership);
  const ownedCopy = ownership.status === 'same_edition' ? ownership.items[0] : undefined;
  const summary = (
    <EditionSummary edition={option.edition} personalCoverPath={ownedCopy?.personalCoverPath} />
  );
  return (
    <FormProvider {...form}>
      <Container
        title={edition.title}
        header={showsForm ? summary : null}
        onClose={requestClose}
        footer={
          <AddEditionActions
            state={state}
            ownership={ownership}
            onOpenForm={() => {
              onTouch?.();
              state.openForm();
            }}
            onCancel={requestClose}
          />
        }
      >
        <OwnershipBanner ownership={ownership} edition={option.edition} onViewItem={viewItem} />
        {!showsForm && summary}
        {claimableItem && (
          <Button
            label={t('itemForm.claim')}
            icon={Link}
            variant="secondary"
            size="compact"
            onPress={() => state.claimItem(claimableItem)}
          />
        )}
        {!isDirty && children}
        {showsForm && (
          <>
            <FormatField makesManualEdition={option.edition.source !== edition.source} />
            <CopyFields onTouch={onTouch} />
          </>
        )}
        {discardSheet}
      </Container>
    </FormProvider>
  );
}
