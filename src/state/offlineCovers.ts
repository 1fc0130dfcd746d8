export interface OfflineCoverState {
  /** The catalog covers in FileStorage. */
  storedPaths: ReadonlySet<string>;
  /** The owned covers that offline mode has yet to download. */
  missingCount: number;
}
