import memoize from 'lodash-es/memoize';
import minBy from 'lodash-es/minBy';

import { cleanText } from '@app/data/itemText/cleanText';
import { type Language, LANGUAGES } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import { removeCurrency } from './csvNumbers';
import { readRows } from './csvText';
import headerWordsJson from './words/headers.json';

/** In export order. */
export const PRICE_COLUMNS = [
  'date',
  'product',
  'brand',
  'barcode',
  'store',
  'quantity',
  'unit',
  'price',
  'total',
] as const;

export type Column = keyof typeof headerWordsJson.en;
export type PriceColumn = (typeof PRICE_COLUMNS)[number];

const REQUIRED_COLUMNS = ['date', 'product', 'store', 'price'] as const;

type RequiredColumn = (typeof REQUIRED_COLUMNS)[number];

export interface Header {
  line: number;
  delimiter: string;
  cells: string[];
  columnIndexes: Partial<Record<PriceColumn, number>>;
}

export type HeaderError =
  | { code: 'missingHeader' }
  /** `price` stands for a price or a total column. */
  | { code: 'missingColumns'; columns: RequiredColumn[] };

/** Exports write the first word. On import, an earlier word takes precedence. */
const HEADER_WORDS: Record<
  Language,
  Record<Column, string[]>
> = headerWordsJson;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const MAX_HEADER_LENGTH = 5_000;

export function getColumnTitle(column: Column, language: Language): string {
  return HEADER_WORDS[language][column][0] ?? column;
}

/** Ignores case, accents, punctuation and a currency, as in "Price (€)". */
function getHeaderKey(title: string): string {
  const words = cleanText(title).split(/[\s_.:*'’"#()（）[\]-]+/);
  return getSearchKey(words.filter(word => removeCurrency(word)).join(''));
}

const listHeaderKeys = memoize((column: PriceColumn) =>
  LANGUAGES.flatMap(language => HEADER_WORDS[language][column]).map(
    getHeaderKey,
  ),
);

function findColumnIndexes(cells: string[]): Header['columnIndexes'] {
  const cellKeys = cells.map(getHeaderKey);
  const columnIndexes: Header['columnIndexes'] = {};
  for (const column of PRICE_COLUMNS) {
    const key = listHeaderKeys(column).find(word => cellKeys.includes(word));
    if (key) columnIndexes[column] = cellKeys.indexOf(key);
  }
  return columnIndexes;
}

function listMissingColumns({ columnIndexes }: Header): RequiredColumn[] {
  const { price, total } = columnIndexes;
  const indexes = { ...columnIndexes, price: price ?? total };
  return REQUIRED_COLUMNS.filter(column => indexes[column] === undefined);
}

/** Finds the row and the delimiter that give the most required columns. */
export function findHeader(
  lines: readonly string[],
):
  | { header: Header; error?: undefined }
  | { header?: undefined; error: HeaderError } {
  const firstLines = lines
    .slice(0, MAX_HEADER_LINE)
    .map(line => line.slice(0, MAX_HEADER_LENGTH));
  const candidates = DELIMITERS.flatMap(delimiter =>
    [...readRows(firstLines, delimiter)].map(({ line, cells = [] }) => ({
      line,
      delimiter,
      cells,
      columnIndexes: findColumnIndexes(cells),
    })),
  );
  const header = minBy(candidates, row => listMissingColumns(row).length);
  if (!header || Object.keys(header.columnIndexes).length < 2)
    return { error: { code: 'missingHeader' } };

  const columns = listMissingColumns(header);
  return columns.length > 0
    ? { error: { code: 'missingColumns', columns } }
    : { header };
}

/** The titles of the columns that the import does not read. */
export function listIgnoredColumns({ cells, columnIndexes }: Header): string[] {
  const usedIndexes = Object.values(columnIndexes);
  return cells
    .map(cleanText)
    .filter((title, index) => title !== '' && !usedIndexes.includes(index));
}
