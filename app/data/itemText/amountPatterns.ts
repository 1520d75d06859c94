import escapeRegExp from 'lodash-es/escapeRegExp';
import memoize from 'lodash-es/memoize';

import type { Language } from '@app/data/languages';
import { LENGTH_LIMITS } from '@app/data/limits';
import { getDecimalSeparator, normalizeDigits } from '@app/data/numberInput';

import { PHRASES } from './phrases';
import { listUnitWords } from './unitWords';

/** The parts of an item's text: "2 x 500g pasta" has all four. */
export interface AmountMatch {
  name: string;
  number: string;
  unitWord?: string;
  multiplier?: string;
}

/** Bounds regular expression backtracking. Longer text holds no valid name. */
const MAX_MATCH_LENGTH = 2 * LENGTH_LIMITS.productName;

/** Japanese characters need no space between a name and its amount. */
const JAPANESE_CHARACTER = '[ぁ-ヿ一-鿿ｦ-ﾟ]';
/** Single digits only: "80/20" describes the product. */
const FRACTION = String.raw`(?:\d+[ -])?\d[/⁄]\d|(?:\d+ ?)?[¼-¾⅐-⅞]`;
const DECIMAL = String.raw`\d{1,3}(?:['’]\d{3})+|\d{1,3}(?: 000)+|\d+(?:[.,]\d+)*|[.,]\d+`;
const SPACE_GROUPED = String.raw`\d{1,3}(?: \d{3})+`;
const NUMBER = `(?<number>${FRACTION}|${DECIMAL})`;
/** 1 to 30. A larger number after a name is usually a variety: "Heinz 57". */
const SMALL_COUNT = String.raw`(?<number>[1-9]|[12]\d|30)`;
const YEAR = String.raw`(?:19|20)\d\d\b`;
const TIMES = '[xх×✕*]';
const SEPARATOR = '(?: ?[:=、…] ?|[,;] | [-–—] |[–—])';
const LEADING_NAME = String.raw`(?<name>.*?[^\s,;:=–—-])`;
const TRAILING_NAME = String.raw`(?<name>[^\s%°&+/=×*–—-].*)`;

/** Longest first, so that "fl oz" wins over "fl". Matches nothing if `words` is empty. */
function createAlternation(words: string[]): string {
  const alternatives = [...new Set(words)]
    .sort((first, second) => second.length - first.length)
    .map(word => escapeRegExp(word.replace(/\.$/, '')));
  return alternatives.length > 0 ? `(?:${alternatives.join('|')})` : '(?!)';
}

const getPatterns = memoize((language: Language) => {
  const { connectors, one, half, ranges, numberLabels, fixedNames } =
    PHRASES[language];
  const unitWord = createAlternation(
    listUnitWords(language).map(({ word }) => word),
  );
  const numberWord = `${createAlternation([...one, ...half])}(?=[ -]|${JAPANESE_CHARACTER})`;
  const numberLabel = createAlternation([
    ...PHRASES.en.numberLabels,
    ...numberLabels,
  ]);
  const fixedName = createAlternation([
    ...PHRASES.en.fixedNames,
    ...fixedNames,
  ]).replace(/ /g, '[ -]');
  const connector = `${createAlternation([...PHRASES.en.connectors, ...connectors])}(?: |(?<=['’]))`;
  const range = String.raw`\d+ (?:[-–—]|${createAlternation(ranges)}) \d`;
  // "1 500 g" is 1500 g in French, but "2 400 g cans" is two cans in English.
  const decimal =
    getDecimalSeparator(language) === ','
      ? `^${SPACE_GROUPED}|${DECIMAL}`
      : DECIMAL;
  const measure =
    String.raw`(?:(?<multiplierBefore>\d+) ?${TIMES} ?)?` +
    `(?<number>${FRACTION}|${decimal}|${numberWord})[ -]?` +
    String.raw`(?<unitWord>${unitWord})\.?` +
    String.raw`(?: ?${TIMES} ?(?<multiplierAfter>\d+))?`;
  const gap = `(?:${SEPARATOR}| |(?<=${JAPANESE_CHARACTER}))`;

  // Ordered from the most explicit amount to the least.
  const itemSources = [
    // 2 kg potatoes, 2 x 500g pasta
    `${measure}(?:${SEPARATOR}| (?:${connector}|${TIMES} )?|の|(?<=[a-z])(?=${JAPANESE_CHARACTER}))${TRAILING_NAME}`,
    // 3x eggs
    String.raw`${NUMBER} ?(?:${TIMES} |[×*](?!\d)|x(?=${JAPANESE_CHARACTER}))${TRAILING_NAME}`,
    // x3 eggs
    `${TIMES}${NUMBER} ${TRAILING_NAME}`,
    // flour (500 g)
    String.raw`(?!\d+ )${LEADING_NAME} ?\( ?${measure} ?\)`,
    // flour 500 g
    String.raw`(?!\d+ [^%])${LEADING_NAME}${gap}(?:${TIMES} ?)?${measure}`,
    // milk x2
    String.raw`${LEADING_NAME}(?:${gap}${TIMES}|(?<!\d)[×*]) ?${NUMBER}`,
    // milk 2x
    `${LEADING_NAME}${gap}${NUMBER} ?${TIMES}`,
    // milk (2)
    String.raw`${LEADING_NAME} ?\( ?(?!${YEAR})${TIMES}?${NUMBER}${TIMES}? ?\)`,
    // milk: 2
    String.raw`${LEADING_NAME}(?<!\d)${SEPARATOR}${NUMBER}`,
    // 2 apples
    `(?!${range})${NUMBER}(?: [-–—])? ${TRAILING_NAME}`,
    // eggs 12
    String.raw`${LEADING_NAME}(?<!(?:^| )${numberLabel}\.?)${gap}${SMALL_COUNT}`,
  ];

  return {
    items: itemSources.map(source => new RegExp(`^${source}$`, 'i')),
    amounts: [
      measure,
      `${TIMES}?${NUMBER}${TIMES}?`,
      `(?<number>${SPACE_GROUPED})`,
    ].map(source => new RegExp(`^${source}$`, 'i')),
    fixedName: new RegExp(`(?<=^| )${fixedName}(?![a-z])`, 'gi'),
  };
});

/**
 * Converts full-width characters to ASCII and masks fixed names. Every
 * character keeps its index, so a matched name can be sliced from `text`.
 */
function getMatchableText(text: string, language: Language): string {
  return normalizeDigits(text)
    .replace(/[！-～]/g, character => character.normalize('NFKC'))
    .replace(getPatterns(language).fixedName, name => '_'.repeat(name.length));
}

function matchPatterns(
  patterns: RegExp[],
  text: string,
  language: Language,
): AmountMatch[] {
  if (text.length > MAX_MATCH_LENGTH) return [];

  const matchableText = getMatchableText(text, language);
  return patterns.flatMap(pattern => {
    const groups = pattern.exec(matchableText)?.groups;
    if (!groups?.number) return [];

    const { name = '', number, unitWord } = groups;
    const nameIndex = matchableText.indexOf(name);
    return {
      name: text.slice(nameIndex, nameIndex + name.length),
      number,
      unitWord,
      multiplier: groups.multiplierBefore ?? groups.multiplierAfter,
    };
  });
}

/** Every split of `text` into a name and an amount, the most likely first. */
export function matchItem(text: string, language: Language): AmountMatch[] {
  return matchPatterns(getPatterns(language).items, text, language);
}

/** Matches if `text` is an amount without a name. */
export function matchAmount(
  text: string,
  language: Language,
): AmountMatch | undefined {
  return matchPatterns(getPatterns(language).amounts, text, language)[0];
}
