import { collapseWhitespace } from '@app/data/text';

/** Soft hyphen, zero-width space and non-joiner, bidi controls, word joiner, BOM. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** A zero-width joiner is only meaningful after an emoji. */
const STRAY_JOINER = /(?<![\udc00-\udfff]|\ufe0f)\u200d/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(STRAY_JOINER, '');
}

export function cleanText(text: string): string {
  return collapseWhitespace(removeInvisibleCharacters(text)).normalize('NFC');
}
