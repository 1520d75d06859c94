import Papa from 'papaparse';

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  line: number;
  /** Absent if the row's quotes are malformed. */
  cells?: string[];
}

const BYTE_ORDER_MARK = '\uFEFF';

/** Bounds the search for the quote that closes a cell with line breaks. */
const MAX_LINES_PER_ROW = 20;

const EMPTY_LINE_PATTERN = /^[\s,;|]*$/;

/** Leading apostrophes match too, which makes the escape reversible. */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

export function serializeCsv(rows: string[][], delimiter: string): string {
  const csv = Papa.unparse(rows, {
    delimiter,
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without the mark, Excel decodes the file with a legacy code page.
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Removes the apostrophe that `serializeCsv` puts before a formula. */
export function unescapeFormula(cell: string): string {
  const isEscaped = cell.startsWith("'") && FORMULA_PATTERN.test(cell);
  return isEscaped ? cell.slice(1) : cell;
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

function parseRow(
  lines: readonly string[],
  startIndex: number,
  delimiter: string,
): { cells?: string[]; lineCount: number } {
  if (EMPTY_LINE_PATTERN.test(lines[startIndex] ?? ''))
    return { cells: [], lineCount: 1 };

  for (let lineCount = 1; lineCount <= MAX_LINES_PER_ROW; lineCount++) {
    const text = lines.slice(startIndex, startIndex + lineCount).join('\n');
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
    });
    if (errors.length === 0) return { cells: data[0] ?? [], lineCount };
    if (errors[0]?.code !== 'MissingQuotes') break;
  }
  return { lineCount: 1 };
}

/**
 * Omits empty rows. Each row is parsed on its own, so that a stray quote
 * invalidates one line instead of the rest of the file.
 */
export function* readRows(
  lines: readonly string[],
  delimiter: string,
): Generator<CsvRow, void> {
  let index = 0;
  while (index < lines.length) {
    const { cells, lineCount } = parseRow(lines, index, delimiter);
    const isEmpty = cells?.every(cell => cell.trim() === '');
    if (!isEmpty) yield { line: index + 1, cells };
    index += lineCount;
  }
}
