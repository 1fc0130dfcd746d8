import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { SavedChange } from '../../database/savedChanges';
import { useRuntime } from '../../state/RuntimeProvider';
import { describeChange } from '../item-form/useSavedChangeToast';

/** "This is my copy" changes an item and adds none. */
export function countAddition(change: SavedChange): number {
  return change.kind === 'claimed' ? 0 : 1;
}

/** Returns the function that adds a save to the Scan tab's running count. */
export function useRecordScanChange(): (change: SavedChange) => void {
  const { t } = useTranslation();
  const { scanSessionStore, services } = useRuntime();
  return (change) => {
    scanSessionStore.setState(({ savedCount }) => ({
      savedCount: savedCount + countAddition(change),
      lastChange: change,
    }));
    services.haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(describeChange(t, change));
  };
}
