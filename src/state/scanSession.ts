import type { SavedChange } from '../database/savedChanges';

/** What was saved from the Scan tab since launch. */
export interface ScanSessionState {
  savedCount: number;
  /** The change that Undo reverts. */
  lastChange: SavedChange | null;
}
