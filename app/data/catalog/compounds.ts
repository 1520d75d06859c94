import { getStem } from './grammar';
import { isCatalogWord, isDescriptor, type Lexicon } from './lexicon';

const KANJI_PATTERN = /[一-鿿]/;

function isKnownWord(word: string, lexicon: Lexicon): boolean {
  const stem = getStem(word, lexicon.grammar);
  return (
    lexicon.entryByStemKey.has(stem) ||
    lexicon.descriptorStems.has(stem) ||
    lexicon.modifierByWord.has(word)
  );
}

/**
 * Short parts match by coincidence ("Ausw-eis", "P-reis", "フライ-パン"), so
 * they need a known first part ("Erdbeer-eis") or a kanji at the boundary.
 */
function isPlausibleSplit(
  firstPart: string,
  head: string,
  minHeadLength: number,
  lexicon: Lexicon,
): boolean {
  const hasLongParts =
    head.length >= minHeadLength && firstPart.length >= minHeadLength - 1;
  return (
    hasLongParts ||
    isKnownWord(firstPart, lexicon) ||
    KANJI_PATTERN.test(firstPart.slice(-1) + head)
  );
}

/**
 * Reduces an unknown compound to the known words that classify it:
 * "kürbiskernbrot" to "brot", "tiefkühlbohnen" to "tiefkühl" and "bohnen",
 * "lachsfilet" to "lachs" and "filet". Returns any other `word` unchanged.
 */
export function reduceCompound(word: string, lexicon: Lexicon): string[] {
  const minHeadLength = lexicon.grammar.minCompoundHeadLength;
  if (minHeadLength === undefined || isKnownWord(word, lexicon)) return [word];

  const modifierPrefix = lexicon.modifierPrefixes.find(prefix =>
    word.startsWith(prefix),
  );
  if (modifierPrefix) {
    const remainder = word.slice(modifierPrefix.length);
    return [modifierPrefix, ...reduceCompound(remainder, lexicon)];
  }

  for (let index = 1; index < word.length; index++) {
    const head = word.slice(index);
    if (!isKnownWord(head, lexicon)) continue;

    const firstPart = word.slice(0, index);
    if (!isPlausibleSplit(firstPart, head, minHeadLength, lexicon)) continue;

    return isCatalogWord(head, lexicon) && !isDescriptor(head, lexicon)
      ? [head]
      : [...reduceCompound(firstPart, lexicon), head];
  }
  return [word];
}
