export type ImageSource = 'camera' | 'library';

export type PickImageResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface ImagePicker {
  /** The image keeps enough resolution for barcode decoding. */
  pickImage(source: ImageSource): Promise<PickImageResult>;
}

export interface ImageResizer {
  /** Writes an upright JPEG with no metadata to a temporary file. It never enlarges the image. */
  resizeToJpeg(
    uri: string,
    options: { maxEdgePixels: number; qualityPercent: number },
  ): Promise<{ uri: string; byteCount: number }>;
}

/**
 * Permanent private storage. Paths are relative, such as `covers/1.jpg`, because iOS moves the
 * app's directory on each update.
 */
export interface FileStorage {
  getUri(path: string): string;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`; empty when the directory does not exist. */
  listFiles(directory: string): Promise<string[]>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

/** Both methods resolve for every HTTP status, and reject on a network failure or timeout. */
export interface FileTransfer {
  /** POSTs the file's bytes as the request body. */
  uploadFile(uri: string, request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Writes the response body to `path` in FileStorage only when the status is 200. */
  downloadFile(path: string, request: TransferRequest): Promise<{ status: number }>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}

export interface ShareSheet {
  /** Writes `text` as UTF-8 to a temporary file and offers it in the system share sheet. */
  shareTextFile(file: {
    name: string;
    mimeType: string;
    text: string;
  }): Promise<'shared' | 'cancelled'>;
}
