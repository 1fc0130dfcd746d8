import { type ReactElement, useState } from 'react';

import type { OwnedItem } from '../../database/collectionItem';
import { EditItemSheet } from '../item-form/EditItemSheet';
import { useWriteGate } from '../offline/WriteGate';

interface EditItemSheetState {
  open: () => void;
  /** The screen renders it, so that the form outlives a detail pane that a rotation removes. */
  element: ReactElement | null;
}

/** The form closes when `item` is deleted, or replaced by another. */
export function useEditItemSheet(item: OwnedItem | null | undefined): EditItemSheetState {
  const { runIfWritable } = useWriteGate();
  const [editedItemId, setEditedItemId] = useState<string>();
  if (editedItemId !== undefined && editedItemId !== item?.id) setEditedItemId(undefined);
  const isOpen = item && item.id === editedItemId;
  return {
    open: () => runIfWritable(() => setEditedItemId(item?.id)),
    element: isOpen ? (
      <EditItemSheet item={item} onClose={() => setEditedItemId(undefined)} />
    ) : null,
  };
}
