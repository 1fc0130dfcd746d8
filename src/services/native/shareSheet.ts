import { utf8ToBytes } from '@noble/hashes/utils.js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { ShareSheet } from '../files';
import { convertPathToUri, resetDirectory } from './fileSystem';

/** NSString can drop a leading byte order mark, which Excel needs, so the text is sent as bytes. */
function encodeAsBase64(text: string): string {
  const characters = Array.from(utf8ToBytes(text), (byte) => String.fromCharCode(byte));
  return BlobUtil.base64.encode(characters.join(''));
}

export const shareSheet: ShareSheet = {
  async shareTextFile({ name, mimeType, text }): Promise<'shared' | 'cancelled'> {
    // The receiving app can read the file after the sheet closes, so the next share deletes it.
    const shareDirectory = `${BlobUtil.fs.dirs.CacheDir}/share`;
    await resetDirectory(shareDirectory);
    const filePath = `${shareDirectory}/${name}`;
    await BlobUtil.fs.writeFile(filePath, encodeAsBase64(text), 'base64');

    const { success } = await Share.open({
      url: convertPathToUri(filePath),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
