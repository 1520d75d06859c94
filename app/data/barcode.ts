import type { Product } from './entities';
import { normalizeDigits } from './numberInput';

export type BarcodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

export interface Barcode {
  /** The digits as scanned or typed. */
  code: string;
  /** The 13-digit form, on which products and the lookup cache compare. */
  gtin: string;
}

type BarcodedProduct = Pick<Product, 'barcodes'>;

const GTIN_LENGTH = 13;
const IN_STORE_GTIN_PATTERN = /^(02|2)/;
const IN_STORE_ITEM_DIGIT_COUNT = 7;

const CODE_PATTERNS: Record<BarcodeFormat, RegExp> = {
  'ean-13': /^\d{13}$/,
  'ean-8': /^\d{8}$/,
  'upc-a': /^0?\d{12}$/,
  'upc-e': /^[01]\d{7}$/,
};

/** Restores the zeros that UPC-E omits; the seventh digit says where. */
function expandUpcE(code: string): string {
  const modeDigit = code.charAt(6);
  const checkDigit = code.charAt(7);
  switch (modeDigit) {
    case '0':
    case '1':
    case '2':
      return `${code.slice(0, 3)}${modeDigit}0000${code.slice(3, 6)}${checkDigit}`;
    case '3':
      return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
    case '4':
      return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
    default:
      return `${code.slice(0, 6)}0000${modeDigit}${checkDigit}`;
  }
}

function convertToGtin(code: string, format: BarcodeFormat): string {
  const expandedCode = format === 'upc-e' ? expandUpcE(code) : code;
  return expandedCode.padStart(GTIN_LENGTH, '0');
}

function hasValidChecksum(gtin: string): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Most likely first. */
function getTypedCodeFormats(code: string): BarcodeFormat[] {
  if (code.length === 8) {
    return code.startsWith('0') ? ['upc-e', 'ean-8'] : ['ean-8', 'upc-e'];
  }
  return code.length === GTIN_LENGTH ? ['ean-13'] : ['upc-a'];
}

function parseCandidates(text: string, format?: BarcodeFormat): Barcode[] {
  // U+2010 to U+2015 are the hyphens and dashes that keyboards substitute.
  const code = normalizeDigits(text).replace(/[\s\u2010-\u2015-]/g, '');
  const formats = format ? [format] : getTypedCodeFormats(code);
  return formats
    .filter(candidate => CODE_PATTERNS[candidate].test(code))
    .map(candidate => ({ code, gtin: convertToGtin(code, candidate) }))
    .filter(({ gtin }) => hasValidChecksum(gtin));
}

/** `format` is the one that the scanner reported; omit it for typed text. */
export function parseBarcode(
  text: string,
  format?: BarcodeFormat,
): Barcode | undefined {
  return parseCandidates(text, format)[0];
}

/**
 * `text` is typed text or the `gtin` of a scan. A typed 8-digit code matches
 * as EAN-8 and as UPC-E.
 */
export function findProductByBarcode<Item extends BarcodedProduct>(
  products: readonly Item[],
  text: string,
): Item | undefined {
  return parseCandidates(text)
    .map(({ gtin }) => products.find(({ barcodes }) => barcodes.includes(gtin)))
    .find(product => product !== undefined);
}

/** In-store codes of one item differ in their embedded weight or price. */
export function findProductByInStorePrefix<Item extends BarcodedProduct>(
  products: readonly Item[],
  gtin: string,
): Item | undefined {
  if (!IN_STORE_GTIN_PATTERN.test(gtin)) {
    return undefined;
  }
  const itemPrefix = gtin.slice(0, IN_STORE_ITEM_DIGIT_COUNT);
  return products.find(({ barcodes }) =>
    barcodes.some(barcode => barcode.startsWith(itemPrefix)),
  );
}

/**
 * The shortest of the EAN-8, UPC-A and EAN-13 forms that parses back to `gtin`.
 * A GTIN does not record whether the package used UPC-E, so that gives UPC-A.
 */
export function formatBarcode(gtin: string): string {
  const shortCodes = [gtin.slice(-8), gtin.slice(-12)];
  return shortCodes.find(code => parseBarcode(code)?.gtin === gtin) ?? gtin;
}

/** Of the two readings of 8 typed digits, one that a product has wins. */
export function parseTypedBarcode(
  products: readonly BarcodedProduct[],
  text: string,
): Barcode | undefined {
  const candidates = parseCandidates(text);
  return (
    candidates.find(({ gtin }) => findProductByBarcode(products, gtin)) ??
    candidates[0]
  );
}
