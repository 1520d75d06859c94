import memoize from 'lodash-es/memoize';

import { type Language, LANGUAGES } from '@app/data/languages';
import { getNameKey } from '@app/data/text';
import { type Amount, type Unit, UNITS } from '@app/data/units';

import unitWordsJson from './words/units.json';

interface LanguageUnitWords {
  /** Shared text is written with `one` and `other`. `aliases` are only read. */
  units: Record<Unit, { one: string; other: string; aliases: string[] }>;
  /** Words for a multiple of a unit, such as "dozen" for 12 pcs. */
  multiples: { quantity: number; unit: string; words: string[] }[];
}

interface UnitWord extends Amount {
  word: string;
}

const UNIT_WORDS: Record<Language, LanguageUnitWords> = unitWordsJson;

function getWordKey(word: string): string {
  return getNameKey(word).replace(/[. ]/g, '');
}

function listLabels(language: Language): UnitWord[] {
  return UNITS.flatMap(unit => {
    const { one, other } = UNIT_WORDS[language].units[unit];
    return [one, other].map(word => ({ word, quantity: 1, unit }));
  });
}

function listAliases(language: Language): UnitWord[] {
  return UNITS.flatMap(unit => {
    const { aliases } = UNIT_WORDS[language].units[unit];
    return aliases.map(word => ({ word, quantity: 1, unit }));
  });
}

function listMultiples(language: Language): UnitWord[] {
  return UNITS.flatMap(unit =>
    UNIT_WORDS[language].multiples
      .filter(multiple => multiple.unit === unit)
      .flatMap(({ words, quantity }) =>
        words.map(word => ({ word, quantity, unit })),
      ),
  );
}

/**
 * The unit words that item text in `language` may use. Aliases of other
 * languages, except English, are excluded because they collide with product
 * names: "chili" is kg in Italian.
 */
export function listUnitWords(language: Language): UnitWord[] {
  return [
    ...LANGUAGES.flatMap(listLabels),
    ...listAliases('en'),
    ...listMultiples('en'),
    ...listAliases(language),
    ...listMultiples(language),
  ];
}

function createWordIndex(unitWords: UnitWord[]): Map<string, Amount> {
  return new Map(
    unitWords.map(({ word, ...amount }) => [getWordKey(word), amount]),
  );
}

const getLanguageIndex = memoize((language: Language) =>
  createWordIndex(listUnitWords(language)),
);

const getMultilingualIndex = memoize(() =>
  createWordIndex([
    ...LANGUAGES.flatMap(listLabels),
    ...LANGUAGES.flatMap(listAliases),
  ]),
);

/** The amount that `word` stands for: 1 kg for "kilo", 12 pcs for "dozen". */
export function getUnitWordAmount(
  word: string,
  language: Language,
): Amount | undefined {
  return getLanguageIndex(language).get(getWordKey(word));
}

/** Accepts `word` in any language. A multiple such as "dozen" is not a unit. */
export function parseUnitWord(word: string): Unit | undefined {
  return getMultilingualIndex().get(getWordKey(word))?.unit;
}

export function getUnitLabel(amount: Amount, language: Language): string {
  const { one, other } = UNIT_WORDS[language].units[amount.unit];
  return amount.quantity === 1 ? one : other;
}
