import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  moveFile,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { MAX_FILE_MEGABYTES } from '@app/data/limits';

import { FileEncodingError, FileTooLargeError } from '../fileErrors';
import type { Files } from '../types';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The types that Android's document providers assign to CSV and JSON files. */
const ANDROID_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/json',
  'application/octet-stream',
  'application/vnd.ms-excel',
];

function getDocumentPath(fileName: string): string {
  return `${DocumentDirectoryPath}/${fileName}`;
}

function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    // `encodeURI` writes each byte of a non-ASCII character as `%XX`.
    byteCount += character < '\u0080' ? 1 : encodeURI(character).length / 3;
  }
  return byteCount;
}

async function readTextFile(path: string): Promise<string> {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) {
    throw new FileTooLargeError(size);
  }
  const text = await readFile(path, 'utf8');
  // `readFile` decodes each invalid byte as U+FFFD. A valid file can contain
  // that character too, and then the byte count is unchanged.
  const hasInvalidBytes =
    text.includes(REPLACEMENT_CHARACTER) && countUtf8Bytes(text) !== size;
  const isUtf16OrBinary = text.includes('\0');
  if (hasInvalidBytes || isUtf16OrBinary) {
    throw new FileEncodingError();
  }
  return text;
}

async function removeFileIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function pickTextFile(): Promise<string | undefined> {
  const [uri] = await pickFile({
    mimeTypes: Platform.OS === 'android' ? ANDROID_MIME_TYPES : ['*/*'],
  });
  if (uri === undefined) {
    return undefined;
  }
  // `stat` rejects Android's content:// URIs and `readFile` rejects iOS's
  // bookmark:// URIs. `copyFile` accepts both, but does not overwrite on iOS.
  const copyPath = `${CachesDirectoryPath}/picked-file.tmp`;
  await removeFileIfPresent(copyPath);
  try {
    await copyFile(uri, copyPath);
    return await readTextFile(copyPath);
  } finally {
    await removeFileIfPresent(copyPath);
  }
}

async function replaceDocument(
  fileName: string,
  content: string,
): Promise<void> {
  const path = getDocumentPath(fileName);
  if (Platform.OS === 'ios') {
    // `moveFile` does not overwrite on iOS, but there `writeFile` calls
    // NSFileManager's `createFileAtPath`, which renames its own temporary file.
    await writeFile(path, content, 'utf8');
    return;
  }
  const temporaryPath = `${path}.tmp`;
  try {
    await writeFile(temporaryPath, content, 'utf8');
    await moveFile(temporaryPath, path);
  } finally {
    await removeFileIfPresent(temporaryPath);
  }
}

export const files: Files = {
  pickTextFile,
  hasDocument: fileName => exists(getDocumentPath(fileName)),
  readDocument: fileName => readTextFile(getDocumentPath(fileName)),
  replaceDocument,
};
