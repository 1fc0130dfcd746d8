import { useCallback, useEffect, useRef } from 'react';

interface AbortableTask {
  /** Does nothing while an earlier task is running and not aborted. `task` must not reject. */
  start: (task: (signal: AbortSignal) => Promise<void>) => void;
  abort: () => void;
}

/** Runs one task at a time, and aborts it on unmount. */
export function useAbortableTask(): AbortableTask {
  const controllerRef = useRef<AbortController | null>(null);
  const abort = useCallback((): void => {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }, []);
  useEffect(() => abort, [abort]);

  function start(task: (signal: AbortSignal) => Promise<void>): void {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    void task(controller.signal).finally(() => {
      if (controllerRef.current === controller) controllerRef.current = null;
    });
  }

  return { start, abort };
}
