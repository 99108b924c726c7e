import type { Delivery, Files, OutgoingFile, PickedFile } from '../core/ports/device';
import { homeScreen } from './homeScreen.web';

// A browser may read the blob well after the click, when its "save as" question is answered.
const DOWNLOAD_LIFETIME_MS = 10 * 60_000;

async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, multiple });
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return [...(input.files ?? [])].map((file) => ({
    name: file.name,
    sizeBytes: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

async function fileOf({ name, mimeType, text }: OutgoingFile): Promise<File> {
  const parts: Blob[] = [];
  for (const piece of [text].flat()) {
    if (parts.length > 0) await new Promise((resume) => setTimeout(resume));
    parts.push(new Blob([piece]));
  }
  return new File(parts, name, { type: mimeType });
}

async function download(file: OutgoingFile): Promise<Delivery> {
  const href = URL.createObjectURL(await fileOf(file));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
  return 'handedOver';
}

const hasShareSheet =
  'canShare' in navigator &&
  navigator.canShare({ files: [new File([' '], 'a.txt', { type: 'text/plain' })] });

async function share(file: OutgoingFile): Promise<Delivery> {
  if (!hasShareSheet) return download(file);
  try {
    await navigator.share({ files: [await fileOf(file)] });
    return 'handedOver';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    // Chrome shares no JSON, and no browser shares a file that was ready only seconds after the tap.
    return download(file);
  }
}

// An app on an iPhone's home screen has no list of downloads. It saves with the sheet's "Save to Files".
const savesBySharing = homeScreen === 'added';

export const files: Files = {
  pick: async () => (await pickFiles(false))[0] ?? null,
  pickSeveral: () => pickFiles(true),
  save: savesBySharing ? share : download,
  share,
  canShare: hasShareSheet && !savesBySharing,
};
