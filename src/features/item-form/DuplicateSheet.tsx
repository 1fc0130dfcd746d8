import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Edition } from '../../api/types';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { OwnedItem } from '../../database/collectionItem';
import { getNameKey } from '../../lib/caseName';
import { hasSameContent } from '../ownership/contentParts';
import { isDuplicate, type Ownership } from '../ownership/getOwnershipStatus';
import { OwnershipBanner } from '../ownership/OwnershipBanner';
import { FormActions, IncreaseActions } from './FormActions';
import type { ItemValues } from './itemSchema';
import type { Save } from './useSave';

/** A submitted form that waits for the user's choice. */
export interface DuplicateCheck<Values extends ItemValues = ItemValues> {
  edition: Edition;
  ownership: Ownership;
  values: Values;
}

/** A possible match in another format is no duplicate, even if it is the same film. */
export function needsConfirmation(edition: Edition, ownership: Ownership): boolean {
  const uncertainItems =
    ownership.status === 'possible_match' ? ownership.items : ownership.possibleItems;
  return (
    isDuplicate(ownership) ||
    uncertainItems.some((item) => item.edition.includedFormats.includes(edition.format))
  );
}

/** Returns the item that the form describes again: its edition, or its format and content. */
function findRepeatedItem({ edition, ownership }: DuplicateCheck): OwnedItem | undefined {
  if (ownership.status === 'same_edition') return ownership.items[0];
  return ownership.items.find(
    (item) =>
      item.edition.format === edition.format &&
      (hasSameContent(item.edition, edition) ||
        getNameKey(item.edition.title) === getNameKey(edition.title)),
  );
}

interface DuplicateSheetProps {
  check: DuplicateCheck;
  /** In an edit, increasing the quantity also deletes the edited item. */
  isEdit?: boolean;
  save: Save;
  onIncrease: (item: OwnedItem) => void;
  onSaveAnyway: () => void;
  onViewItem: (item: OwnedItem) => void;
  onCancel: () => void;
  /** A sheet that opens over this one. */
  children?: ReactNode;
}

/** Stops Manual Entry or an edit from creating a second item without the user's choice. */
export function DuplicateSheet({
  check,
  isEdit,
  save,
  onIncrease,
  onSaveAnyway,
  onViewItem,
  onCancel,
  children,
}: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { edition, ownership, values } = check;
  const item = findRepeatedItem(check);
  const saveLabel = t(isEdit ? 'itemForm.saveAnyway' : 'itemForm.addAnyway');
  const footer = item ? (
    <>
      {ownership.status !== 'same_edition' && (
        <Button label={saveLabel} variant="secondary" onPress={onSaveAnyway} />
      )}
      <IncreaseActions
        item={item}
        difference={values.quantity}
        save={save}
        onPress={() => onIncrease(item)}
        onCancel={onCancel}
      />
    </>
  ) : (
    <FormActions
      label={saveLabel}
      variant="secondary"
      save={save}
      onPress={onSaveAnyway}
      onCancel={onCancel}
    />
  );
  return (
    <Sheet title={edition.title} footer={footer} onClose={onCancel}>
      <OwnershipBanner ownership={ownership} edition={edition} onViewItem={onViewItem} />
      {isEdit && item && (
        <Text variant="small" color="textSecondary">
          {t('itemForm.mergeNote')}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
