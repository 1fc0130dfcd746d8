import { useRef, useState } from 'react';

import { ApiError, NetworkError } from '../api/errors';
import type { Runtime } from './runtime';
import { useRuntime } from './RuntimeProvider';

export interface Action {
  /** Does nothing while an earlier call is running. */
  run: () => void;
  isRunning: boolean;
  hasFailed: boolean;
}

/** Runs `task` for a button. Errors other than a failed request are reported under `operation`. */
export function useAction(operation: string, task: (runtime: Runtime) => Promise<void>): Action {
  const runtime = useRuntime();
  const [state, setState] = useState<'idle' | 'running' | 'failed'>('idle');
  const isRunningRef = useRef(false);

  async function runTask(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState('running');
    try {
      await task(runtime);
      setState('idle');
    } catch (error) {
      setState('failed');
      if (error instanceof NetworkError || error instanceof ApiError) return;
      runtime.services.crashReporter.reportError(error, operation);
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    run: () => void runTask(),
    isRunning: state === 'running',
    hasFailed: state === 'failed',
  };
}
