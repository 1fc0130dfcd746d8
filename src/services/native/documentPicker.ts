import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import type { DocumentPicker, PickedDocument } from '../files';
import { convertUriToPath } from './fileSystem';

// Android providers also label CSV files as plain text or as Excel workbooks.
const CSV_FILE_TYPES = [types.csv, types.plainText, types.xls].flat();

// A fixed ASCII name, because the upload on iOS parses the file's path as a URL.
const LOCAL_FILE_NAME = 'collection.csv';

async function presentPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: CSV_FILE_TYPES });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickCsvFile(): Promise<PickedDocument | null> {
    const document = await presentPicker();
    if (document === null) {
      return null;
    }
    // The picked URI is short-lived, and a cloud provider may not report a size.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: LOCAL_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked document failed: ${copy.copyError}`);
    }
    const { size } = await BlobUtil.fs.stat(convertUriToPath(copy.localUri));
    return { uri: copy.localUri, name: document.name ?? LOCAL_FILE_NAME, byteCount: Number(size) };
  },
};
