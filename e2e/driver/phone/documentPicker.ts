import { basename } from 'node:path';
import { jest } from '@jest/globals';
import type { TestFile } from '../app';
import { type Disk, pathOf, readFrom } from './fileSystem';
import type { Phone } from './phone';

const cancelled = () => Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

/** After @react-native-documents/picker's RNDocumentPickerModule.kt, FileOperations.kt and DocSaver.swift. */
export function mockDocumentPicker(phone: Phone, disk: Disk): void {
  const android = phone.system === 'android';

  function offer({ name, content }: TestFile, index: number) {
    const path = android ? `content://documents/${index}` : `/tmp/Inbox/${name}`;
    disk.set(path, Buffer.from(content));
    const size = android && phone.inCloud ? null : Buffer.byteLength(content);
    return { uri: android ? path : `file:///tmp/Inbox/${encodeURIComponent(name)}`, name, size };
  }

  jest.doMock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: object) => 'code' in error,
    async pick({ allowMultiSelection = false } = {}) {
      if (!phone.picked) throw cancelled();
      return [phone.picked]
        .flat()
        .slice(0, allowMultiSelection ? undefined : 1)
        .map(offer);
    },
    async saveDocuments({ sourceUris, fileName }: { sourceUris: [string]; fileName: string }) {
      if (phone.sending === 'cancelled') throw cancelled();
      if (phone.sending === 'failed') return [{ error: 'No data was copied to the destination file' }];
      const path = pathOf(sourceUris[0]);
      phone.saved = { name: android ? fileName : basename(path), text: readFrom(disk, path).toString() };
      return [{ name: phone.saved.name, error: null }];
    },
  }));
}
