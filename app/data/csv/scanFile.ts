import {
  checkCountLimit,
  type ExceededLimit,
} from '@app/data/backup/findExceededLimit';

import { type DateReadings, parseDateReadings } from './csvDates';
import { findHeader, type Header, type HeaderError } from './csvHeader';
import { type DecimalSeparator, detectDecimalSeparator } from './csvNumbers';
import { type CsvRow, readRows, splitLines } from './csvText';
import { getCell } from './priceRow';

export interface ScannedFile {
  lines: string[];
  header: Header;
  rows: CsvRow[];
  /** `undefined` if the file's numbers prove no separator, or both. */
  decimalSeparator: DecimalSeparator | undefined;
  dateReadings: Map<string, DateReadings>;
}

export type ScanError =
  HeaderError | { code: 'empty' } | ({ code: 'limitExceeded' } & ExceededLimit);

type ScanResult =
  | { file: ScannedFile; error?: undefined }
  | { file?: undefined; error: ScanError };

export const CHUNK_ROW_COUNT = 250;

const NUMBER_COLUMNS = ['price', 'total', 'quantity'] as const;

/**
 * Splits `text` into rows and collects the file's number and date conventions.
 * After each chunk it yields the progress, from 0 to `maxProgress`.
 */
export function* scanFile(
  text: string,
  maxProgress: number,
): Generator<number, ScanResult> {
  if (!/\S/.test(text)) return { error: { code: 'empty' } };

  const lines = splitLines(text);
  const { header, error } = findHeader(lines);
  if (error) return { error };

  const rows: CsvRow[] = [];
  const separators = new Set<DecimalSeparator>();
  const dateReadings = new Map<string, DateReadings>();
  for (const row of readRows(lines, header.delimiter)) {
    if (row.line <= header.line) continue;

    rows.push(row);
    const exceededLimit = checkCountLimit('priceRecords', rows.length);
    if (exceededLimit)
      return { error: { code: 'limitExceeded', ...exceededLimit } };

    const { cells = [] } = row;
    const dateCell = getCell(cells, 'date', header);
    if (!dateReadings.has(dateCell))
      dateReadings.set(dateCell, parseDateReadings(dateCell));
    for (const column of NUMBER_COLUMNS) {
      const separator = detectDecimalSeparator(getCell(cells, column, header));
      if (separator) separators.add(separator);
    }
    if (rows.length % CHUNK_ROW_COUNT === 0)
      yield (maxProgress * row.line) / lines.length;
  }
  if (rows.length === 0) return { error: { code: 'empty' } };

  const [decimalSeparator] = separators.size === 1 ? separators : [];
  return { file: { lines, header, rows, decimalSeparator, dateReadings } };
}
