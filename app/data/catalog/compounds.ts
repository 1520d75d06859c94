import range from 'lodash-es/range';

import { getStem } from './grammar';
import { isDescriptor, type Lexicon } from './lexicon';

const KANJI_PATTERN = /[一-鿿]/;

function isKnownWord(word: string, lexicon: Lexicon): boolean {
  const stem = getStem(word, lexicon.grammar);
  return (
    lexicon.entryByStemKey.has(stem) ||
    lexicon.descriptorStems.has(stem) ||
    lexicon.modifierByWord.has(word)
  );
}

/** A first part can be a bare stem: "Erdbeer" of "Erdbeere". */
function isKnownFirstPart(firstPart: string, lexicon: Lexicon): boolean {
  return (
    lexicon.entryByStemKey.has(firstPart) || isKnownWord(firstPart, lexicon)
  );
}

/**
 * The head is the known word that ends the compound. A known first part decides
 * ("Erdbeer-eis", not "Erdbee-reis"); otherwise the longest head does. Short
 * parts match by coincidence ("Ausw-eis", "P-reis"), unless they are kanji.
 */
function findHeadIndex(
  word: string,
  minHeadLength: number,
  lexicon: Lexicon,
): number | undefined {
  const indexes = range(1, word.length, 1).filter(index =>
    isKnownWord(word.slice(index), lexicon),
  );
  const hasKnownFirstPart = (index: number) =>
    isKnownFirstPart(word.slice(0, index), lexicon);
  const hasLongParts = (index: number) =>
    index >= minHeadLength - 1 && word.length - index >= minHeadLength;
  const hasKanjiBoundary = (index: number) =>
    KANJI_PATTERN.test(word.slice(index - 1));
  return (
    indexes.find(hasKnownFirstPart) ??
    indexes.find(index => hasLongParts(index) || hasKanjiBoundary(index))
  );
}

/**
 * Reduces an unknown compound to the known words that classify it:
 * "kürbiskernbrot" to "brot", "tiefkühlbohnen" to "tiefkühl" and "bohnen",
 * "lachsfilet" to "lachs" and "filet". Returns any other `word` unchanged.
 */
export function reduceCompound(word: string, lexicon: Lexicon): string[] {
  const minHeadLength = lexicon.grammar.minCompoundHeadLength;
  if (minHeadLength === undefined) return [word];
  if (lexicon.nameWords.has(word) || isKnownWord(word, lexicon)) return [word];

  const modifierPrefix = lexicon.modifierPrefixes.find(prefix =>
    word.startsWith(prefix),
  );
  if (modifierPrefix) {
    const remainder = word.slice(modifierPrefix.length);
    return [modifierPrefix, ...reduceCompound(remainder, lexicon)];
  }

  const headIndex = findHeadIndex(word, minHeadLength, lexicon);
  if (headIndex === undefined) return [word];

  const head = word.slice(headIndex);
  return isDescriptor(head, lexicon)
    ? [...reduceCompound(word.slice(0, headIndex), lexicon), head]
    : [head];
}
