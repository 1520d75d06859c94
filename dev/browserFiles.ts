import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { MAX_FILE_MEGABYTES } from '@app/data/limits';
import { FileEncodingError, FileTooLargeError } from '@app/services/fileErrors';
import type { Files, SharedFile, Sharing } from '@app/services/types';

export const documentStorage = createAsyncStorage('pennyshelf-documents');

function pickFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function readText(file: File): Promise<string> {
  if (file.size > MAX_FILE_MEGABYTES * 1e6)
    throw new FileTooLargeError(file.size);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(
      await file.arrayBuffer(),
    );
  } catch {
    throw new FileEncodingError();
  }
}

export const browserFiles: Files = {
  pickTextFile: () => pickFile().then(file => file && readText(file)),
  hasDocument: async fileName =>
    (await documentStorage.getAllKeys()).includes(fileName),
  readDocument: async fileName =>
    (await documentStorage.getItem(fileName)) ?? '',
  replaceDocument: (fileName, content) =>
    documentStorage.setItem(fileName, content),
};

function downloadFile({ fileName, mimeType, content }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareText: async content =>
    downloadFile({ fileName: 'list.txt', mimeType: 'text/plain', content }),
  async shareFile(file) {
    downloadFile(file);
    return true;
  },
};
