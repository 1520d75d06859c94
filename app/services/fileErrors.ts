import { MAX_FILE_MEGABYTES } from '@app/data/limits';

export class FileTooLargeError extends RangeError {
  constructor(byteCount: number) {
    super(
      `File size ${byteCount} bytes exceeds the limit of ${MAX_FILE_MEGABYTES} MB`,
    );
  }
}

export class FileEncodingError extends Error {
  constructor() {
    super('File content is not UTF-8 text');
  }
}
