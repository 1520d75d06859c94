import type { Language } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import type { Classification } from './catalogEntries';
import { type Clause, getWordCount, type Match, parseClauses } from './clauses';
import { getLexicon, isDescriptor, type Lexicon } from './lexicon';
import {
  applyModifiers,
  classifyByModifiers,
  type Modifier,
  MODIFIERS,
} from './modifiers';

/** Bounds the cost of splitting compounds, which is quadratic in word length. */
const MAX_CLASSIFIED_LENGTH = 200;

/** Keeps "tuna" of "tuna in olive oil", and "pommes" of "2 kg de pommes". */
function getMatchesBeforePreposition(
  { words, matches }: Clause,
  lexicon: Lexicon,
): Match[] {
  let hasNoun = false;
  for (const [index, word] of words.entries()) {
    if (!lexicon.grammar.prepositions.has(word)) {
      hasNoun ||= !isDescriptor(word, lexicon);
    } else if (hasNoun) {
      return matches.filter(match => match.start < index);
    }
  }
  return matches;
}

/** True for "chicken" in "chicken wire", but not for "apples" in "apples gala". */
function isQualifierOfUnknownWord(
  match: Match,
  words: string[],
  lexicon: Lexicon,
): boolean {
  const { pluralEnding, prepositions } = lexicon.grammar;
  const [word, nextWord] = words.slice(match.start);
  if (!pluralEnding || !word || !nextWord) return false;

  return (
    match.entry.isIngredient &&
    getWordCount(match) === 1 &&
    !word.endsWith(pluralEnding) &&
    !prepositions.has(nextWord) &&
    !isDescriptor(nextWord, lexicon)
  );
}

/** The head is the noun that says what the product is: "juice" in "apple juice". */
function findHeadMatch(clause: Clause, lexicon: Lexicon): Match | undefined {
  const matches = getMatchesBeforePreposition(clause, lexicon);
  if (!lexicon.grammar.isHeadLast) {
    // A name that is also a descriptor yields: "tacos" in "tacos de jamón".
    const isSpecific = (match: Match) =>
      getWordCount(match) > 1 ||
      !lexicon.descriptors.has(clause.words[match.start] ?? '');
    return matches.find(isSpecific) ?? matches[0];
  }

  // An ingredient after another product is its flavor: "crisps sea salt".
  const head =
    matches.filter(match => !match.entry.isIngredient).at(-1) ?? matches.at(-1);
  return head && !isQualifierOfUnknownWord(head, clause.words, lexicon)
    ? head
    : undefined;
}

/** Omits the words of longer catalog names: "dog" in "hot dog buns". */
function getSeparateWords({ words, matches }: Clause): string[] {
  const phrases = matches.filter(match => getWordCount(match) > 1);
  return words.filter(
    (_, index) =>
      !phrases.some(({ start, end }) => start <= index && index < end),
  );
}

function findModifiers(clauses: Clause[], lexicon: Lexicon): Modifier[] {
  const foundModifiers = clauses
    .flatMap(getSeparateWords)
    .map(word => lexicon.modifierByWord.get(word));
  return MODIFIERS.filter(modifier => foundModifiers.includes(modifier));
}

/** Returns `undefined` unless the words of `name` identify a kind of product. */
export function classifyProduct(
  name: string,
  language: Language,
): Classification | undefined {
  const lexicon = getLexicon(language);
  const searchKey = getSearchKey(name.slice(0, MAX_CLASSIFIED_LENGTH));
  const clauses = parseClauses(searchKey, lexicon);
  const head = clauses
    .map(clause => findHeadMatch(clause, lexicon))
    .find(match => match !== undefined);
  const modifiers = findModifiers(clauses, lexicon);
  return head
    ? applyModifiers(head.entry.classification, modifiers)
    : classifyByModifiers(modifiers);
}
