import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { SavedChange } from '../../database/savedChanges';
import type { RootRoutes } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOnline } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useWriteGate } from '../offline/WriteGate';
import { createFrameFilter } from './frameFilter';
import { getFrameCodes, getValidBarcodes } from './scannedCodes';
import { useRecordScanChange } from './useRecordScanChange';
import { type ScanResultControls, useScanResult } from './useScanResult';

type ManualEntryParams = NonNullable<RootRoutes['ManualEntry']>;

export interface Scanner extends ScanResultControls {
  isPickingImage: boolean;
  readFrame: (rawValues: string[]) => void;
  pickImage: () => Promise<void>;
  /** Returns to the live camera, which ignores this disc for as long as it stays in view. */
  closeResult: () => void;
  finishSave: (change: SavedChange) => void;
  openManualEntry: (params: ManualEntryParams) => void;
}

/** Connects the camera, the image picker and navigation to the scan result. */
export function useScanner(): Scanner {
  const { services, scanSessionStore } = useRuntime();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { runIfWritable } = useWriteGate();
  const recordChange = useRecordScanChange();
  const controls = useScanResult();
  const { result } = controls;
  const selected = result?.kind === 'matches' ? result.selected : null;
  const [frameFilter] = useState(createFrameFilter);
  const [isPickingImage, setIsPickingImage] = useState(false);
  const isInManualEntryRef = useRef(false);

  function checkCodes(codes: string[]): void {
    const eans = getValidBarcodes(codes);
    if (eans.length > 0) void controls.checkBarcodes(eans);
    else controls.showUnreadable(codes);
  }

  function readFrame(rawValues: string[]): void {
    if (result?.isTouched) return;
    const codes = getFrameCodes(rawValues);
    // While the disc on show is in view, a price sticker or a disc beside it does not replace it.
    const shownCodes = getValidBarcodes(codes.filter((code) => result?.codes.includes(code)));
    const confirmedCodes = frameFilter.readFrame(
      shownCodes.length > 0 ? shownCodes : codes,
      Date.now(),
    );
    if (confirmedCodes.some((code) => !result?.codes.includes(code))) checkCodes(confirmedCodes);
  }

  async function pickImage(): Promise<void> {
    setIsPickingImage(true);
    try {
      const image = await services.imagePicker.pickImage('library');
      if (image.status === 'picked')
        checkCodes(await services.barcodeDecoder.decodeImage(image.uri));
    } catch (error) {
      services.crashReporter.reportError(error, 'decodeImage');
      controls.showUnreadable([]);
    }
    setIsPickingImage(false);
  }

  function closeResult(): void {
    frameFilter.reset(result?.codes ?? []);
    controls.clearResult();
  }

  function openManualEntry(params: ManualEntryParams): void {
    runIfWritable(() => {
      closeResult();
      isInManualEntryRef.current = true;
      navigation.navigate('ManualEntry', params);
    });
  }

  const openUnknownBarcode = useEffectEvent((barcode: string) => {
    services.haptics.play('selection');
    closeResult();
    openManualEntry({ barcode, scanOutcome: 'unknown' });
  });
  useEffect(() => {
    if (selected?.kind === 'unknown') openUnknownBarcode(selected.ean);
  }, [selected]);

  const retryFailedLookup = useEffectEvent(() => {
    if (selected?.kind === 'unreachable') void controls.checkBarcodes([selected.ean]);
  });
  useEffect(() => {
    if (isOnline) retryFailedLookup();
  }, [isOnline]);

  const handleBlur = useEffectEvent(() => {
    if (!result?.isTouched) controls.clearResult();
    if (!isInManualEntryRef.current) frameFilter.reset([]);
    isInManualEntryRef.current = false;
    // The item can be edited elsewhere, after which Undo would revert more than it says.
    scanSessionStore.setState({ lastChange: null });
  });
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  return {
    ...controls,
    isPickingImage,
    readFrame,
    pickImage,
    closeResult,
    openManualEntry,
    finishSave(change) {
      recordChange(change);
      closeResult();
    },
  };
}
