import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Files, OutgoingFile, PickedFile } from '../core/ports/device';

/** The picker's dialogs report Cancel as an error. */
function noneIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

async function pickedFile({ uri, name, size }: DocumentPickerResponse, index: number): Promise<PickedFile> {
  // iOS gives an escaped file URL, where the file system wants a path. Android's content URI is read as is.
  const source = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  // A cloud drive may not know the size, and only a file on the phone can be measured.
  const path = size === null ? `${CachesDirectoryPath}/picked-${index}` : source;
  if (size === null) await copyFile(source, path);
  return {
    name: name ?? '',
    sizeBytes: size ?? (await stat(path)).size,
    bytes: async () => toByteArray(await readFile(path, 'base64')),
  };
}

async function pickFiles(allowMultiSelection: boolean): Promise<PickedFile[]> {
  const picked = await pick({ allowMultiSelection }).catch(noneIfCancelled);
  return Promise.all(picked.map(pickedFile));
}

async function inCache({ name, text }: OutgoingFile) {
  // A name may hold a setup's own name, and so a slash.
  const fileName = name.replace(/[\\/:*?"<>|#%]/g, '_');
  const path = `${CachesDirectoryPath}/${fileName}`;
  const [first = '', ...rest] = [text].flat();
  await writeFile(path, first, 'utf8');
  for (const piece of rest) await appendFile(path, piece, 'utf8');
  return { fileName, url: encodeURI(`file://${path}`) };
}

export const files: Files = {
  pick: async () => (await pickFiles(false))[0] ?? null,
  pickSeveral: () => pickFiles(true),

  async save(file) {
    const { fileName, url } = await inCache(file);
    const options = { sourceUris: [url], fileName, mimeType: file.mimeType, copy: true };
    const [saved] = await saveDocuments(options).catch(noneIfCancelled);
    if (!saved) return 'cancelled';
    // Android reports a copy that failed in the result, and does not reject.
    if (saved.error) throw new Error(saved.error);
    return 'saved';
  },

  async share(file) {
    const { url } = await inCache(file);
    const { success } = await Share.open({ url, type: file.mimeType, failOnCancel: false });
    if (success) return 'handedOver';
    // Android's chooser ends as "cancelled" whether or not an app took the file.
    return Platform.OS === 'android' ? 'offered' : 'cancelled';
  },
  canShare: true,
};
