import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../state/RuntimeProvider';
import { createSyncEngine, type SyncEngine, type SyncStatus } from './syncEngine';

const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Runs the sync engine, and also syncs each time the app returns to the foreground. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const [engine] = useState(() => createSyncEngine(runtime));

  useEffect(() => {
    const stopEngine = engine.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void engine.synchronize();
    });
    return () => {
      subscription.remove();
      stopEngine();
    };
  }, [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (engine === null) throw new Error('useSyncEngine must be called inside SyncProvider');
  return engine;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncEngine().statusStore);
}
