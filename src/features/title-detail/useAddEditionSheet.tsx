import { type ReactElement, useState } from 'react';

import type { Edition } from '../../api/types';
import { AddEditionSheet } from '../item-form/AddEditionSheet';
import { useWriteGate } from '../offline/WriteGate';

interface AddEditionSheetState {
  open: (edition: Edition) => void;
  /** The screen renders it, so that the form outlives a detail pane that a rotation removes. */
  element: ReactElement | null;
}

export function useAddEditionSheet(): AddEditionSheetState {
  const { runIfWritable } = useWriteGate();
  const [edition, setEdition] = useState<Edition | null>(null);
  return {
    open: (newEdition) => runIfWritable(() => setEdition(newEdition)),
    element: edition && <AddEditionSheet edition={edition} onClose={() => setEdition(null)} />,
  };
}
