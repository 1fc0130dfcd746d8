import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../state/RuntimeProvider';
import { resolveBarcodes } from './resolveBarcodes';
import { type ScanMatch, selectMatch } from './scanMatches';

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
      showResult(
        matches.length > 0
          ? { ...base, kind: 'matches', matches, selected: selectMatch(matches) }
          : { ...base, kind: 'checking' },
      );
    }

    try {
      const { isOnline } = connectivityStore.getState();
      const context = { api, database, isOnline, signal, onStoreError: reportError };
      showMatches(await resolveBarcodes(context, eans, showMatches));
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
