import { CachesDirectoryPath, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { Files } from '../core/ports/device';

export const files: Files = {
  async pick() {
    try {
      const [{ uri, name, size }] = await pick();
      // iOS gives an escaped file URL, where the file system wants a path. Android's content URI is read as is.
      const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
      return {
        name: name ?? '',
        sizeBytes: size ?? (await stat(path)).size,
        bytes: async () => toByteArray(await readFile(path, 'base64')),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async save({ name, mimeType, text }) {
    // A name may hold a setup's own name, and so a slash.
    const fileName = name.replace(/[\\/:*?"<>|#%]/g, '_');
    await writeFile(`${CachesDirectoryPath}/${fileName}`, text, 'utf8');
    const url = encodeURI(`file://${CachesDirectoryPath}/${fileName}`);
    return (await Share.open({ url, type: mimeType, failOnCancel: false })).success;
  },
};
