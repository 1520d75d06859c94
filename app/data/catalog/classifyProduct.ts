import type { Language } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import type { CatalogEntry, Classification } from './catalogEntries';
import { reduceCompound } from './compounds';
import { getStem, splitWords } from './grammar';
import { findEntry, getLexicon, isDescriptor, type Lexicon } from './lexicon';
import {
  applyModifiers,
  classifyByModifiers,
  type Modifier,
  MODIFIERS,
} from './modifiers';

/** Bounds the cost of splitting compounds, which is quadratic in word length. */
const MAX_CLASSIFIED_LENGTH = 200;

// Punctuation or an amount ends a clause: "toilet paper 12 rolls".
const CLAUSE_SEPARATOR_PATTERN = /, | - |\(| (?=\d)/;

/** A catalog name that covers the words from `start` up to, not including, `end`. */
interface Match {
  start: number;
  end: number;
  entry: CatalogEntry;
}

interface Clause {
  words: string[];
  matches: Match[];
}

function getWordCount(match: Match): number {
  return match.end - match.start;
}

function findLongestMatch(
  words: string[],
  stems: string[],
  start: number,
  lexicon: Lexicon,
): Match | undefined {
  let match: Match | undefined;
  for (let end = start + 1; end <= words.length; end++) {
    const stemKey = stems.slice(start, end).join(' ');
    const entry = findEntry(
      words.slice(start, end).join(' '),
      stemKey,
      lexicon,
    );
    if (entry) match = { start, end, entry };
    if (!lexicon.partialStemKeys.has(stemKey)) break;
  }
  return match;
}

/** In word order, without the matches that lie inside a longer one. */
function findMatches(words: string[], lexicon: Lexicon): Match[] {
  const stems = words.map(word => getStem(word, lexicon.grammar));
  const matches: Match[] = [];
  for (let start = 0; start < words.length; start++) {
    const match = findLongestMatch(words, stems, start, lexicon);
    if (match && match.end > (matches.at(-1)?.end ?? 0)) matches.push(match);
  }
  return matches;
}

function parseClause(searchKey: string, lexicon: Lexicon): Clause {
  const words = splitWords(searchKey, lexicon.grammar).flatMap(word =>
    reduceCompound(word, lexicon),
  );
  return { words, matches: findMatches(words, lexicon) };
}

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
  if (!lexicon.grammar.isHeadLast) return matches[0];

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
  const clauses = getSearchKey(name.slice(0, MAX_CLASSIFIED_LENGTH))
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(clauseKey => parseClause(clauseKey, lexicon));
  const head = clauses
    .map(clause => findHeadMatch(clause, lexicon))
    .find(match => match !== undefined);
  const modifiers = findModifiers(clauses, lexicon);
  return head
    ? applyModifiers(head.entry.classification, modifiers)
    : classifyByModifiers(modifiers);
}
