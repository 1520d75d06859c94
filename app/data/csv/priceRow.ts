import { parseBarcode } from '@app/data/barcode';
import { countDaysBetween } from '@app/data/dates';
import { cleanText } from '@app/data/itemText/cleanText';
import { parseUnitWord } from '@app/data/itemText/unitWords';
import { LENGTH_LIMITS } from '@app/data/limits';
import { normalizeDigits, type NumberError } from '@app/data/numberInput';
import { resolvePriceInput } from '@app/data/prices';
import { collapseWhitespace } from '@app/data/text';
import {
  type Amount,
  getPriceUnit,
  isCountUnit,
  type Unit,
} from '@app/data/units';

import { type DateOrder, type DateReadings, selectDate } from './csvDates';
import type { Header, PriceColumn } from './csvHeader';
import {
  type DecimalSeparator,
  parseCsvPrice,
  parseCsvQuantity,
} from './csvNumbers';
import { unescapeFormula } from './csvText';

/** Each month adds two storage keys, and Android 11 writes at most 999 at once. */
const MAX_AGE_YEARS = 25;

export type SkipReason =
  | NumberError
  | { code: 'textTooLong' | 'oldDate'; limit: number }
  | {
      code:
        | 'malformedQuotes'
        | 'tooManyCells'
        | 'missingValue'
        | 'invalidDate'
        | 'futureDate'
        | 'zeroQuantity'
        | 'unknownUnit'
        | 'invalidBarcode';
    };

export interface PriceRow {
  date: string;
  productName: string;
  brand?: string;
  gtin?: string;
  storeName?: string;
  amount: Amount;
  /** The price unit of `amount.unit`. */
  unit: Unit;
  unitPrice: number;
  totalPrice: number;
}

export interface RowContext {
  header: Header;
  decimalSeparator: DecimalSeparator | undefined;
  dateReadings: ReadonlyMap<string, DateReadings>;
  dateOrder: DateOrder;
  currency: string;
  today: string;
}

type RowResult =
  | { row: PriceRow; error?: undefined }
  | { row?: undefined; error: { column?: PriceColumn; reason: SkipReason } };

/** A quantity this large without a unit is more likely g or ml than pieces. */
const UNITLESS_QUANTITY_LIMIT = 50;

/** Splits a quantity such as "500 g" into its number and its unit word. */
const QUANTITY_PATTERN = /^(.*\d)(\D*)$/;

class CellError extends Error {
  constructor(
    readonly column: PriceColumn,
    readonly reason: SkipReason,
  ) {
    super(`column ${column} is invalid: ${reason.code}`);
  }
}

function getRawCell(cells: string[], column: PriceColumn, header: Header) {
  const index = header.columnIndexes[column];
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Empty if the file or the row lacks `column`. */
export function getCell(
  cells: string[],
  column: PriceColumn,
  header: Header,
): string {
  return cleanText(getRawCell(cells, column, header));
}

function readDate(cells: string[], context: RowContext): string {
  const cell = getCell(cells, 'date', context.header);
  if (cell === '') throw new CellError('date', { code: 'missingValue' });

  const readings = context.dateReadings.get(cell) ?? {};
  const date = selectDate(readings, context.dateOrder);
  if (!date) throw new CellError('date', { code: 'invalidDate' });
  if (date > context.today) throw new CellError('date', { code: 'futureDate' });
  if (countDaysBetween(date, context.today) > MAX_AGE_YEARS * 365.25) {
    throw new CellError('date', { code: 'oldDate', limit: MAX_AGE_YEARS });
  }
  return date;
}

function readName(
  cells: string[],
  column: PriceColumn,
  header: Header,
  limit: number,
): string | undefined {
  if (getCell(cells, column, header) === '') return undefined;

  // The raw cell, because some scripts spell with invisible characters.
  const cell = getRawCell(cells, column, header);
  const name = unescapeFormula(collapseWhitespace(cell));
  if (name.length > limit)
    throw new CellError(column, { code: 'textTooLong', limit });
  return name;
}

function readGtin(cells: string[], header: Header): string | undefined {
  const cell = getCell(cells, 'barcode', header);
  if (cell === '') return undefined;

  // A spreadsheet drops the leading zeros of a UPC-A code.
  const code = /^\d{9,11}$/.test(cell) ? cell.padStart(12, '0') : cell;
  const barcode = parseBarcode(code);
  if (!barcode) throw new CellError('barcode', { code: 'invalidBarcode' });
  return barcode.gtin;
}

function readUnit(word: string, column: PriceColumn): Unit | undefined {
  if (word === '') return undefined;

  const unit = parseUnitWord(word);
  if (!unit) throw new CellError(column, { code: 'unknownUnit' });
  return unit;
}

function readQuantity(text: string, context: RowContext): number | undefined {
  if (text === '') return undefined;

  const { value, error } = parseCsvQuantity(text, context.decimalSeparator);
  if (error) throw new CellError('quantity', error);
  if (value === 0) throw new CellError('quantity', { code: 'zeroQuantity' });
  return value;
}

function readAmount(cells: string[], context: RowContext): Amount {
  const { header } = context;
  const cell = normalizeDigits(getCell(cells, 'quantity', header));
  const [, numberText = cell, unitWord = ''] =
    QUANTITY_PATTERN.exec(cell) ?? [];
  const quantity = readQuantity(numberText, context);
  const unit =
    readUnit(unitWord, 'quantity') ??
    readUnit(getCell(cells, 'unit', header), 'unit');

  if (quantity === undefined)
    return { quantity: 1, unit: getPriceUnit(unit ?? 'pcs') };
  if (!unit && quantity >= UNITLESS_QUANTITY_LIMIT)
    throw new CellError('unit', { code: 'missingValue' });
  return { quantity, unit: unit ?? 'pcs' };
}

function readMoney(
  cells: string[],
  column: 'price' | 'total',
  { header, decimalSeparator, currency }: RowContext,
): number | undefined {
  const cell = getCell(cells, column, header);
  if (cell === '') return undefined;

  const { value, error } = parseCsvPrice(cell, decimalSeparator, currency);
  if (error) throw new CellError(column, error);
  return value;
}

function readPrices(
  cells: string[],
  amount: Amount,
  context: RowContext,
): Pick<PriceRow, 'unitPrice' | 'totalPrice'> {
  const unitPrice = readMoney(cells, 'price', context);
  const totalPrice = readMoney(cells, 'total', context);
  if (unitPrice !== undefined && totalPrice !== undefined)
    return { unitPrice, totalPrice };
  if (unitPrice !== undefined) {
    const input = { kind: 'unitPrice', value: unitPrice } as const;
    return resolvePriceInput(input, amount, context.currency);
  }
  if (totalPrice === undefined) {
    const column = 'price' in context.header.columnIndexes ? 'price' : 'total';
    throw new CellError(column, { code: 'missingValue' });
  }

  const hasQuantity = getCell(cells, 'quantity', context.header) !== '';
  if (!hasQuantity && !isCountUnit(amount.unit))
    throw new CellError('quantity', { code: 'missingValue' });
  const input = { kind: 'totalPrice', value: totalPrice } as const;
  return resolvePriceInput(input, amount, context.currency);
}

/** Throws a `CellError` for the first invalid cell. */
function readRow(cells: string[], context: RowContext): PriceRow {
  const { header } = context;
  const date = readDate(cells, context);
  const productName = readName(
    cells,
    'product',
    header,
    LENGTH_LIMITS.productName,
  );
  if (!productName) throw new CellError('product', { code: 'missingValue' });

  const amount = readAmount(cells, context);
  const { unitPrice, totalPrice } = readPrices(cells, amount, context);
  return {
    date,
    productName,
    brand: readName(cells, 'brand', header, LENGTH_LIMITS.brand),
    gtin: readGtin(cells, header),
    storeName: readName(cells, 'store', header, LENGTH_LIMITS.storeName),
    amount,
    unit: getPriceUnit(amount.unit),
    unitPrice,
    totalPrice,
  };
}

/** `cells` is `undefined` for a row with malformed quotes. */
export function parsePriceRow(
  cells: string[] | undefined,
  context: RowContext,
): RowResult {
  if (!cells) return { error: { reason: { code: 'malformedQuotes' } } };

  // An unquoted delimiter in a name or a number shifts the cells after it.
  const extraCells = cells.slice(context.header.cells.length);
  if (extraCells.some(cell => cell.trim() !== ''))
    return { error: { reason: { code: 'tooManyCells' } } };

  try {
    return { row: readRow(cells, context) };
  } catch (error) {
    if (error instanceof CellError) return { error };
    throw error;
  }
}
