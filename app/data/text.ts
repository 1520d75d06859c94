import deburr from 'lodash-es/deburr';
import memoize from 'lodash-es/memoize';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Names with equal keys are the same name: case and extra spaces are ignored. */
export function getNameKey(name: string): string {
  return collapseWhitespace(name.normalize('NFKC')).toLowerCase();
}

/** Like `getNameKey`, and also ignores accents, apostrophe style and kana type. */
export function getSearchKey(text: string): string {
  return deburr(getNameKey(text))
    .replace(/[’ʼ]/g, "'")
    .replace(/[ァ-ヶ]/g, katakana =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export const getCollator: (locale: string) => Intl.Collator = memoize(
  (locale: string) => new Intl.Collator(locale, { numeric: true }),
);

export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
  locale: string,
): Item[] {
  const collator = getCollator(locale);
  return [...items].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}
