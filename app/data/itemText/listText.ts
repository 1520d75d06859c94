import { getDecimalSeparator } from '@app/data/numberInput';
import type { Amount } from '@app/data/units';

import { matchAmount } from './amountPatterns';
import { cleanText, removeInvisibleCharacters } from './cleanText';
import { removeLineMarkers } from './lineMarkers';
import { parseAmount } from './parseAmount';
import { type ParsedItem, parseItemText } from './parseItemText';
import { getLocaleLanguage } from './phrases';
import {
  parseSpreadsheetRow,
  splitCells,
  unquoteCells,
} from './spreadsheetRow';
import { getUnitLabel } from './unitWords';

export interface ParsedLine extends ParsedItem {
  note?: string;
  isChecked: boolean;
}

interface SharedItem extends Amount {
  name: string;
  note?: string;
  checked: boolean;
}

type LineContent = Omit<ParsedLine, 'isChecked'>;

const AMOUNT_SEPARATOR = ' — ';
const NOTE_MARKER = '↳';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** "Dairy:", "*Dairy:*", "# Dairy", "**Dairy**", "== Dairy ==", "【乳製品】". */
const HEADING =
  /[:：][*_]{0,2}$|^#{1,6} |^\*\*[^*]+\*\*$|^==.*==$|^【[^】]*】$/;
const BLANK_OR_DIVIDER = /^[-–—─=_*~#.,;:|\s]*$|^```\w*$/;
const TRAILING_PUNCTUATION = / ?[,;、。]$/;
const PARENTHESIZED_NOTE = /^([^(（]+)[(（]([^()（）]+)[)）]$/;

/** Reads "name — amount" as `formatListText` writes it: the name is never parsed. */
function parseSharedLine(text: string, locale: string): ParsedItem | undefined {
  const separatorIndex = text.lastIndexOf(AMOUNT_SEPARATOR);
  if (separatorIndex < 0) return undefined;

  const amountText = text.slice(separatorIndex + AMOUNT_SEPARATOR.length);
  const match = matchAmount(amountText, getLocaleLanguage(locale));
  if (!match?.unitWord) return undefined;

  const amount = parseAmount(match, locale);
  if (amount.quantity === 0) return undefined;
  return { name: text.slice(0, separatorIndex), ...amount };
}

function parseTypedLine(
  text: string,
  locale: string,
  isSavedProductName: (name: string) => boolean,
): LineContent {
  const item = parseItemText(text, locale, isSavedProductName);
  const [, itemText = '', noteText = ''] = PARENTHESIZED_NOTE.exec(text) ?? [];
  const note = noteText.trim();
  const isNoteInName = note !== '' && /[)）]$/.test(item.name);
  if (!isNoteInName || isSavedProductName(item.name)) return item;
  return { ...parseItemText(itemText, locale, isSavedProductName), note };
}

/** Returns `undefined` if `content` is blank, a divider or a heading. */
function parseLineContent(
  content: string,
  locale: string,
  isSavedProductName: (name: string) => boolean,
): LineContent | undefined {
  const text = cleanText(content);
  if (text !== '' && isSavedProductName(text)) return { name: text };

  const sharedItem = parseSharedLine(text, locale);
  if (sharedItem) return sharedItem;
  if (BLANK_OR_DIVIDER.test(text) || HEADING.test(text)) return undefined;

  const cells = splitCells(content);
  if (cells.length > 1) {
    return parseSpreadsheetRow(cells, locale, isSavedProductName);
  }
  const itemText = (cells[0] ?? '').replace(TRAILING_PUNCTUATION, '');
  return parseTypedLine(itemText, locale, isSavedProductName);
}

/** A single line is also split at its commas. One comma is part of a name: "Beans, dried". */
function splitLines(
  text: string,
  isSavedProductName: (name: string) => boolean,
): string[] {
  const lines = unquoteCells(removeInvisibleCharacters(text))
    .split(LINE_BREAK)
    .filter(line => line.trim() !== '');
  const [firstLine = ''] = lines;
  const phrases = firstLine.split(/[,;]\s|、/);
  const isEnumeration =
    lines.length === 1 && phrases.length > 2 && !isSavedProductName(firstLine);
  return isEnumeration ? phrases : lines;
}

/**
 * Reads one item per line. `locale` is a language code or a BCP 47 tag.
 * Name length, note length and item count are not checked against their limits.
 */
export function parseListText(
  text: string,
  locale: string,
  isSavedProductName: (name: string) => boolean,
): ParsedLine[] {
  const items: ParsedLine[] = [];
  for (const line of splitLines(text, isSavedProductName)) {
    const trimmedLine = line.trim();
    const previousItem = items[items.length - 1];
    if (previousItem && trimmedLine.startsWith(NOTE_MARKER)) {
      const noteLine = trimmedLine.slice(NOTE_MARKER.length).trim();
      previousItem.note = previousItem.note
        ? `${previousItem.note}\n${noteLine}`
        : noteLine;
      continue;
    }

    const { content, isChecked } = isSavedProductName(trimmedLine)
      ? { content: trimmedLine, isChecked: false }
      : removeLineMarkers(trimmedLine);
    const item = parseLineContent(content, locale, isSavedProductName);
    if (item?.name) items.push({ ...item, isChecked });
  }
  return items;
}

function formatSharedAmount(amount: Amount, locale: string): string {
  // A fourth decimal keeps 1.125 from being read as 1125 in another language.
  const quantity = String(amount.quantity)
    .replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0')
    .replace('.', getDecimalSeparator(locale));
  return `${quantity} ${getUnitLabel(amount, getLocaleLanguage(locale))}`;
}

function formatItemLines(item: SharedItem, locale: string): string[] {
  const checkBox = item.checked ? '☑' : '☐';
  const amount = formatSharedAmount(item, locale);
  const noteLines = item.note ? item.note.split(LINE_BREAK) : [];
  return [
    `${checkBox} ${cleanText(item.name)}${AMOUNT_SEPARATOR}${amount}`,
    ...noteLines.map(noteLine => `    ${NOTE_MARKER} ${noteLine}`),
  ];
}

/** `parseListText` reads the result as the same items in every language. */
export function formatListText(
  listName: string,
  items: readonly SharedItem[],
  locale: string,
): string {
  const itemLines = items.flatMap(item => formatItemLines(item, locale));
  return [`${cleanText(listName)}:`, '', ...itemLines].join('\n');
}
