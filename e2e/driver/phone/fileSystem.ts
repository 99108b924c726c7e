import { jest } from '@jest/globals';

/** The contents at each path or content URI. */
export type Disk = Map<string, Buffer>;

export function readFrom(disk: Disk, path: string): Buffer {
  const content = disk.get(path);
  if (!content) throw Object.assign(new Error(`ENOENT: no such file, open '${path}'`), { code: 'ENOENT' });
  return content;
}

export const pathOf = (url: string) => decodeURIComponent(new URL(url).pathname);

/** After react-native-fs's utils.ts and ReactNativeFsModule.kt. */
export function mockFileSystem(): Disk {
  const disk: Disk = new Map();
  // It cuts off the scheme, and unescapes nothing.
  const plain = (path: string) => path.replace(/^file:\/\//, '');
  const read = (path: string) => readFrom(disk, plain(path));
  function write(path: string, content: Buffer) {
    if (!/^\/caches\/[^/]+$/.test(plain(path))) throw new Error(`ENOENT: no such directory, open '${path}'`);
    disk.set(plain(path), content);
  }
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/caches',
    readFile: async (path: string, encoding: BufferEncoding) => read(path).toString(encoding),
    writeFile: async (path: string, text: string, encoding: BufferEncoding) =>
      write(path, Buffer.from(text, encoding)),
    appendFile: async (path: string, text: string, encoding: BufferEncoding) =>
      write(path, Buffer.concat([read(path), Buffer.from(text, encoding)])),
    copyFile: async (from: string, to: string) => write(to, read(from)),
    async stat(path: string) {
      // It looks for a file behind a content URI, and a cloud drive has none.
      if (path.startsWith('content:')) throw new Error('File does not exist');
      return { size: read(path).length };
    },
  }));
  return disk;
}
