import { useState } from 'react';

import { ApiError, NetworkError } from '../../api/errors';
import type { OwnedItem } from '../../database/collectionItem';
import { useRuntime } from '../../state/RuntimeProvider';
import type { PlannedRow } from './planRows';
import { type ImportProgress, saveRows } from './saveRows';
import { useAbortableTask } from './useAbortableTask';

export type SaveFailure = 'network' | 'storage';

type SaveState =
  | { name: 'idle'; failure: SaveFailure | null }
  | { name: 'saving'; progress: ImportProgress }
  | { name: 'saved'; items: OwnedItem[] };

interface SaveRows {
  state: SaveState;
  save: (rows: PlannedRow[]) => void;
  /** Does nothing once the transaction has started. */
  cancel: () => void;
}

export function useSaveRows(): SaveRows {
  const { api, database, services } = useRuntime();
  const [state, setState] = useState<SaveState>({ name: 'idle', failure: null });
  const task = useAbortableTask();

  async function runSave(rows: PlannedRow[], signal: AbortSignal): Promise<void> {
    function onProgress(progress: ImportProgress): void {
      if (!signal.aborted) setState({ name: 'saving', progress });
    }

    onProgress({ stage: 'downloading', fraction: 0 });
    try {
      const items = await saveRows({ api, database }, rows, { signal, onProgress });
      setState({ name: 'saved', items });
    } catch (error) {
      if (signal.aborted) return;
      const isNetworkFailure = error instanceof NetworkError || error instanceof ApiError;
      if (!isNetworkFailure) services.crashReporter.reportError(error, 'saveImportedRows');
      setState({ name: 'idle', failure: isNetworkFailure ? 'network' : 'storage' });
    }
  }

  return {
    state,
    save: (rows) => task.start((signal) => runSave(rows, signal)),
    cancel() {
      if (state.name !== 'saving' || state.progress.stage === 'committing') return;
      task.abort();
      setState({ name: 'idle', failure: null });
    },
  };
}
