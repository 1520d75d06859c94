import { Platform } from 'react-native';
import * as nativeFs from '@dr.pogodin/react-native-fs';

import { FileEncodingError, FileTooLargeError } from '../fileErrors';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  moveFile: jest.fn(),
  pickFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const IS_IOS = Platform.OS === 'ios';
const PICKED_URI = IS_IOS ? 'bookmark://Ym9vaw==' : 'content://documents/7';

const fs = jest.mocked(nativeFs);
const bytesByPath = new Map<string, Buffer>();

function getBytes(path: string, unsupportedScheme?: string): Buffer {
  const bytes = bytesByPath.get(path);
  if (!bytes || (unsupportedScheme && path.startsWith(unsupportedScheme))) {
    throw new Error(`ENOENT: ${path}`);
  }
  return bytes;
}

/** Follows the library's Kotlin and Objective-C source for each platform. */
function mockFileSystem() {
  fs.pickFile.mockResolvedValue([PICKED_URI]);
  fs.exists.mockImplementation(async path => bytesByPath.has(path));
  fs.stat.mockImplementation(
    async path =>
      ({ size: getBytes(path, 'content:').length }) as nativeFs.StatResultT,
  );
  fs.readFile.mockImplementation(async path =>
    getBytes(path, 'bookmark:').toString('utf8'),
  );
  fs.writeFile.mockImplementation(async (path, content) => {
    bytesByPath.set(path, Buffer.from(content));
  });
  fs.unlink.mockImplementation(async path => {
    if (!bytesByPath.delete(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  });
  fs.copyFile.mockImplementation(async (source, destination) => {
    if (IS_IOS && bytesByPath.has(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    bytesByPath.set(destination, getBytes(source));
  });
  fs.moveFile.mockImplementation(async (source, destination) => {
    await fs.copyFile(source, destination);
    bytesByPath.delete(source);
  });
}

/** A failed write is atomic on iOS and leaves a truncated file on Android. */
function mockFullDisk() {
  fs.writeFile.mockImplementation(async (path, content) => {
    if (!IS_IOS) {
      bytesByPath.set(path, Buffer.from(content.slice(0, 1)));
    }
    throw new Error('ENOSPC');
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  bytesByPath.clear();
  mockFileSystem();
});

describe('pickTextFile', () => {
  it.each(['Crème;牛乳;🥛', ''])(
    'returns the UTF-8 content %j',
    async content => {
      bytesByPath.set(PICKED_URI, Buffer.from(content));

      expect(await files.pickTextFile()).toBe(content);
    },
  );

  it('accepts valid UTF-8 that contains the replacement character', async () => {
    bytesByPath.set(PICKED_URI, Buffer.from('Cr\uFFFDme 3% é 牛 🥛'));

    expect(await files.pickTextFile()).toBe('Cr\uFFFDme 3% é 牛 🥛');
  });

  it('returns undefined when the dialog is cancelled', async () => {
    fs.pickFile.mockResolvedValue([]);

    expect(await files.pickTextFile()).toBeUndefined();
  });

  it.each([
    ['Latin-1', Buffer.from('Crème', 'latin1')],
    ['Shift JIS', Buffer.from([0x8b, 0x8d, 0x93, 0xfb])],
    ['UTF-16 with a BOM', Buffer.from('\uFEFF牛乳', 'utf16le')],
    ['UTF-16 without a BOM', Buffer.from('Milk', 'utf16le')],
  ])('rejects %s', async (_encoding, bytes) => {
    bytesByPath.set(PICKED_URI, bytes);

    await expect(files.pickTextFile()).rejects.toThrow(FileEncodingError);
  });

  it('rejects a file over 100 MB without reading it', async () => {
    bytesByPath.set(PICKED_URI, Buffer.alloc(100_000_001));

    await expect(files.pickTextFile()).rejects.toThrow(FileTooLargeError);
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 100 MB', async () => {
    bytesByPath.set(PICKED_URI, Buffer.from('Milk'));
    fs.stat.mockResolvedValue({ size: 100_000_000 } as nativeFs.StatResultT);

    expect(await files.pickTextFile()).toBe('Milk');
  });

  it.each([
    ['an accepted', 'Milk'],
    ['a rejected', '\0'],
  ])('removes its copy of %s file', async (_description, content) => {
    bytesByPath.set(PICKED_URI, Buffer.from(content));

    await Promise.allSettled([files.pickTextFile()]);

    expect([...bytesByPath.keys()]).toEqual([PICKED_URI]);
  });

  it('replaces a copy that an interrupted call left', async () => {
    bytesByPath.set('/cache/picked-file.tmp', Buffer.from('old'));
    bytesByPath.set(PICKED_URI, Buffer.from('new'));

    expect(await files.pickTextFile()).toBe('new');
  });
});

describe('documents', () => {
  it.each([
    ['backup.json', true],
    ['other.json', false],
  ])('reports the existence of %s as %s', async (fileName, expected) => {
    bytesByPath.set('/documents/backup.json', Buffer.from('{}'));

    expect(await files.hasDocument(fileName)).toBe(expected);
  });

  it('rejects a read of a missing document', async () => {
    await expect(files.readDocument('backup.json')).rejects.toThrow('ENOENT');
  });

  it('replaces an existing document', async () => {
    await files.replaceDocument('backup.json', 'old');

    await files.replaceDocument('backup.json', 'new');

    expect(await files.readDocument('backup.json')).toBe('new');
  });

  it('changes no file when the disk is full', async () => {
    await files.replaceDocument('backup.json', 'old');
    mockFullDisk();

    await expect(files.replaceDocument('backup.json', 'new')).rejects.toThrow(
      'ENOSPC',
    );

    expect([...bytesByPath]).toEqual([
      ['/documents/backup.json', Buffer.from('old')],
    ]);
  });
});
