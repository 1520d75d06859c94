import { getNameKey } from '@app/data/text';

import { type AmountMatch, matchAmount } from './amountPatterns';
import { cleanText } from './cleanText';
import { parseAmount } from './parseAmount';
import { type ParsedItem, parseItemText } from './parseItemText';
import { getLocaleLanguage, PHRASES } from './phrases';
import { getUnitWordAmount } from './unitWords';

const QUANTITY_HEADER_KEYS = new Set(
  Object.values(PHRASES)
    .flatMap(phrases => phrases.quantityHeaders)
    .map(getNameKey),
);

const QUOTED_CELL = /(?<=^|\t)"((?:[^"]|""){0,1000})"(?=\t|$)/gm;
const MARKDOWN_TABLE_ROW = /^\|.*\|$/;

/** Spreadsheets quote a cell that holds a line break or tab. Both become spaces. */
export function unquoteCells(text: string): string {
  if (!text.includes('\t')) return text;
  return text.replace(QUOTED_CELL, (_, cell: string) =>
    cleanText(cell).replace(/""/g, '"'),
  );
}

/** The non-empty cells of a tab-separated or Markdown table row. */
export function splitCells(line: string): string[] {
  const delimiter = MARKDOWN_TABLE_ROW.test(line) ? '|' : '\t';
  return line.split(delimiter).map(cleanText).filter(Boolean);
}

/** A number with a unit takes precedence over a row number or a price. */
function findAmountIndex(
  amounts: (AmountMatch | undefined)[],
  nameIndex: number,
  unitIndex: number,
): number {
  if (amounts[unitIndex - 1]) return unitIndex - 1;
  const indexes = amounts.flatMap((amount, index) =>
    amount && index !== nameIndex ? index : [],
  );
  return indexes.find(index => amounts[index]?.unitWord) ?? indexes[0] ?? -1;
}

/**
 * Reads a name, a quantity and a unit from `cells` in any order. The other
 * cells after the name become the note. Returns `undefined` for a header row.
 */
export function parseSpreadsheetRow(
  cells: string[],
  locale: string,
  isSavedProductName: (name: string) => boolean,
): (ParsedItem & { note?: string }) | undefined {
  if (cells.some(cell => QUANTITY_HEADER_KEYS.has(getNameKey(cell)))) {
    return undefined;
  }

  const language = getLocaleLanguage(locale);
  const amounts = cells.map(cell =>
    isSavedProductName(cell) ? undefined : matchAmount(cell, language),
  );
  const units = cells.map(cell => getUnitWordAmount(cell, language));
  const textIndex = cells.findIndex(
    (_, index) => !amounts[index] && !units[index],
  );
  // Without a text cell, a unit word such as "Rolls" is the name.
  const nameIndex =
    textIndex >= 0 ? textIndex : Math.max(0, units.findIndex(Boolean));
  const unitIndex = units.findIndex(
    (unit, index) => unit && index !== nameIndex,
  );
  const amountIndex = findAmountIndex(amounts, nameIndex, unitIndex);

  const name = cells[nameIndex] ?? '';
  const match = amounts[amountIndex];
  const amount =
    match &&
    parseAmount(
      { ...match, unitWord: match.unitWord ?? cells[unitIndex] },
      locale,
    );
  const hasAmount = amount !== undefined && amount.quantity !== 0;
  const item = hasAmount
    ? { name, ...amount }
    : parseItemText(name, locale, isSavedProductName);

  const amountIndexes = hasAmount ? [amountIndex, unitIndex] : [];
  const note = cells
    .filter((_, index) => index > nameIndex && !amountIndexes.includes(index))
    .join(', ');
  return note ? { ...item, note } : item;
}
