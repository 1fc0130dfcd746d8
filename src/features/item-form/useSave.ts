import { useRef, useState } from 'react';

import { useServices } from '../../state/hooks';

export interface Save {
  isSaving: boolean;
  hasFailed: boolean;
  /**
   * Runs `task` unless one is running or has already saved, so that a double tap writes once.
   * `task` resolves to false when it wrote nothing and the form stays open.
   */
  runSave: (task: () => Promise<boolean>) => Promise<void>;
}

export function useSave(): Save {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const isLockedRef = useRef(false);

  async function runSave(task: () => Promise<boolean>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setStatus('saving');
    try {
      if (await task()) return;
      setStatus('idle');
    } catch (error) {
      crashReporter.reportError(error, 'saveItem');
      setStatus('failed');
    }
    isLockedRef.current = false;
  }

  return { isSaving: status === 'saving', hasFailed: status === 'failed', runSave };
}
