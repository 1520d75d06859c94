import Big from 'big.js';

import { roundQuantity } from '@app/data/decimal';
import { QUANTITY_LIMIT } from '@app/data/limits';
import {
  type NumberError,
  type NumberResult,
  parseQuantity,
} from '@app/data/numberInput';
import type { Unit } from '@app/data/units';

import type { AmountMatch } from './amountPatterns';
import { getLocaleLanguage, PHRASES } from './phrases';
import { getUnitWordAmount } from './unitWords';

export interface ParsedAmount {
  quantity?: number;
  /** Absent if the text names no unit, as in "milk x2". */
  unit?: Unit;
  /** Replaces `quantity` and `unit` if the amount is ambiguous or invalid. */
  quantityError?: NumberError;
}

const FRACTION = /^(?:(\d+)[ -]+)?(\d+)[/⁄](\d+)$/;

function parseNumber(text: string, locale: string): NumberResult {
  const { one, half } = PHRASES[getLocaleLanguage(locale)];
  if (one.includes(text.toLowerCase())) return { value: 1 };
  if (half.includes(text.toLowerCase())) return { value: 0.5 };

  const expandedText = text
    .replace(/[¼-¾⅐-⅞]/, fraction => ` ${fraction.normalize('NFKC')}`)
    .trim();
  const fractionMatch = FRACTION.exec(expandedText);
  if (!fractionMatch) return parseQuantity(text, locale);

  const [, integer = '0', numerator, denominator] = fractionMatch;
  if (Number(denominator) === 0) return { error: { code: 'notANumber' } };
  return { value: Number(integer) + Number(numerator) / Number(denominator) };
}

export function parseAmount(match: AmountMatch, locale: string): ParsedAmount {
  const { value, error } = parseNumber(match.number, locale);
  if (error) return { quantityError: error };

  const unitAmount = match.unitWord
    ? getUnitWordAmount(match.unitWord, getLocaleLanguage(locale))
    : undefined;
  const quantity = roundQuantity(
    Big(value)
      .times(match.multiplier ?? 1)
      .times(unitAmount?.quantity ?? 1),
  );
  if (quantity >= QUANTITY_LIMIT) {
    return { quantityError: { code: 'numberTooLarge', limit: QUANTITY_LIMIT } };
  }
  return unitAmount ? { quantity, unit: unitAmount.unit } : { quantity };
}
