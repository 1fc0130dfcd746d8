import type { ReactElement } from 'react';

import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import { AddEditionFlow } from './AddEditionFlow';
import { useSavedChangeToast } from './useSavedChangeToast';

interface AddEditionSheetProps {
  edition: Edition;
  /** Also called after a save. */
  onClose: () => void;
  onSaved?: (item: OwnedItem) => void;
}

/** The modal Add Sheet. Open it through `runIfWritable`. A save shows a toast with Undo. */
export function AddEditionSheet({ edition, onClose, onSaved }: AddEditionSheetProps): ReactElement {
  const showSavedChange = useSavedChangeToast();
  return (
    <AddEditionFlow
      key={edition.id}
      edition={edition}
      onClose={onClose}
      onSaved={(change) => {
        showSavedChange(change);
        onSaved?.(change.item);
        onClose();
      }}
    />
  );
}
