import type { Files } from '@app/services/types';

export interface FakeFiles extends Files {
  /** Content by file name. */
  readonly documents: Record<string, string>;
  /** The `fileName` of every successful `replaceDocument` call. */
  readonly replacedFileNames: string[];
  /** The picked content, an error to reject with, or undefined to cancel. */
  setPickResult(result: string | Error | undefined): void;
  /** `replaceDocument` rejects with `error` until it is set to undefined. */
  setWriteError(error: Error | undefined): void;
}

export function createFakeFiles(
  initialDocuments: Record<string, string> = {},
): FakeFiles {
  const documents = { ...initialDocuments };
  const replacedFileNames: string[] = [];
  let pickResult: string | Error | undefined;
  let writeError: Error | undefined;

  return {
    documents,
    replacedFileNames,
    setPickResult(result) {
      pickResult = result;
    },
    setWriteError(error) {
      writeError = error;
    },
    async pickTextFile() {
      if (pickResult instanceof Error) {
        throw pickResult;
      }
      return pickResult;
    },
    async hasDocument(fileName) {
      return fileName in documents;
    },
    async readDocument(fileName) {
      const content = documents[fileName];
      if (content === undefined) {
        throw new Error(`Document ${fileName} does not exist`);
      }
      return content;
    },
    async replaceDocument(fileName, content) {
      if (writeError) {
        throw writeError;
      }
      documents[fileName] = content;
      replacedFileNames.push(fileName);
    },
  };
}
