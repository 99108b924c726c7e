import type { Files } from '../core/ports/device';

// A browser may read the blob well after the click, when its "save as" question is answered.
const DOWNLOAD_LIFETIME_MS = 10 * 60_000;

export const files: Files = {
  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
    return true;
  },
};
