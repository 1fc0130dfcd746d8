import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../state/RuntimeProvider';
import {
  findStoredMatches,
  isOwnedBarcode,
  lookUpMatches,
  type ScanMatch,
  selectMatch,
} from './scanMatches';

export type ScanResult = {
  /** What the camera or the user supplied. With `unreadable`, these are not valid barcodes. */
  codes: string[];
  /** A touched result is the user's work: no later barcode or lookup replaces it. */
  isTouched: boolean;
} & (
  | { kind: 'checking' | 'unreadable' | 'failed' }
  | { kind: 'matches'; matches: ScanMatch[]; selected: ScanMatch | null }
);

export interface ScanResultControls {
  result: ScanResult | null;
  checkBarcodes: (eans: string[]) => Promise<void>;
  showUnreadable: (codes: string[]) => void;
  /** Null returns to the list of matches. */
  chooseMatch: (match: ScanMatch | null) => void;
  markTouched: () => void;
  clearResult: () => void;
}

/** Holds the answer to the latest scan. Each new scan cancels the lookup of the one before. */
export function useScanResult(): ScanResultControls {
  const { api, database, services, connectivityStore } = useRuntime();
  const [result, setResult] = useState<ScanResult | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelLookup = useCallback((): void => controllerRef.current?.abort(), []);
  useEffect(() => cancelLookup, [cancelLookup]);

  async function checkBarcodes(eans: string[]): Promise<void> {
    cancelLookup();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const base = { codes: eans, isTouched: false };
    const reportError = (error: unknown): void =>
      services.crashReporter.reportError(error, 'checkBarcode');

    function showResult(newResult: ScanResult): void {
      if (!signal.aborted) setResult(newResult);
    }
    function showMatches(matches: ScanMatch[]): void {
      showResult({ ...base, kind: 'matches', matches, selected: selectMatch(matches) });
    }
    // A stored edition that is not owned is looked up too: the catalog may have linked it since,
    // or hold another edition with the same barcode.
    async function completeMatches(ean: string, stored: ScanMatch[]): Promise<ScanMatch[]> {
      if (stored.some(isOwnedBarcode)) return stored;
      const matches: ScanMatch[] = connectivityStore.getState().isOnline
        ? await lookUpMatches({ api, database, signal, onStoreError: reportError }, ean)
        : [{ kind: 'unreachable', ean }];
      return matches[0]?.kind === 'edition' || stored.length === 0 ? matches : stored;
    }

    try {
      const storedLists = await Promise.all(eans.map((ean) => findStoredMatches(database, ean)));
      if (storedLists.flat().length > 0) showMatches(storedLists.flat());
      else showResult({ ...base, kind: 'checking' });
      const lists = await Promise.all(
        eans.map((ean, index) => completeMatches(ean, storedLists[index] ?? [])),
      );
      showMatches(lists.flat());
    } catch (error) {
      reportError(error);
      showResult({ ...base, kind: 'failed' });
    }
  }

  const markTouched = useCallback((): void => {
    cancelLookup();
    setResult((current) =>
      current && !current.isTouched ? { ...current, isTouched: true } : current,
    );
  }, [cancelLookup]);

  return {
    result,
    checkBarcodes,
    markTouched,
    showUnreadable(codes) {
      cancelLookup();
      setResult({ kind: 'unreadable', codes, isTouched: false });
    },
    chooseMatch(selected) {
      cancelLookup();
      setResult((current) => (current?.kind === 'matches' ? { ...current, selected } : current));
    },
    clearResult() {
      cancelLookup();
      setResult(null);
    },
  };
}
