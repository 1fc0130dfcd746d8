import { useState } from 'react';

export interface Find {
  text: string;
  /** When the field was last asked for; null while it is closed. */
  openedAt: number | null;
  setText: (text: string) => void;
  open: () => void;
  close: () => void;
}

/** The state of "Find on my shelf". A new `requestedAt`, from another tab, starts an empty find. */
export function useFind(requestedAt: number | undefined): Find {
  const [text, setText] = useState('');
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const [handledRequestAt, setHandledRequestAt] = useState<number>();
  if (requestedAt !== undefined && requestedAt !== handledRequestAt) {
    setHandledRequestAt(requestedAt);
    setOpenedAt(requestedAt);
    setText('');
  }
  return {
    text,
    openedAt,
    setText,
    open: () => setOpenedAt(Date.now()),
    close: () => {
      setOpenedAt(null);
      setText('');
    },
  };
}
