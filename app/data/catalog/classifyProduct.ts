import type { BuiltInCategory } from '@app/data/categories';
import type { Language } from '@app/data/languages';
import { getSearchKey } from '@app/data/text';

import type { Classification } from './catalogEntries';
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

const CLAUSE_SEPARATOR_PATTERN = /, | - |\(/;

/** Their names also qualify other nouns: "apple corer", "chicken wire". */
const INGREDIENT_CATEGORIES: readonly BuiltInCategory[] = [
  'produce',
  'dairy',
  'meat',
];

/** A catalog name that covers the words from `start` up to, not including, `end`. */
interface Match {
  start: number;
  end: number;
  classification: Classification;
}

interface Clause {
  words: string[];
  matches: Match[];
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
    if (entry) match = { start, end, classification: entry.classification };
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

function isQualifierOfUnknownWord(
  match: Match,
  words: string[],
  lexicon: Lexicon,
): boolean {
  const nextWord = words[match.end];
  return (
    nextWord !== undefined &&
    match.end - match.start === 1 &&
    INGREDIENT_CATEGORIES.includes(match.classification.category) &&
    !lexicon.grammar.prepositions.has(nextWord) &&
    !isDescriptor(nextWord, lexicon)
  );
}

/** The head is the noun that says what the product is: "juice" in "apple juice". */
function findHeadMatch(clause: Clause, lexicon: Lexicon): Match | undefined {
  const matches = getMatchesBeforePreposition(clause, lexicon);
  if (!lexicon.grammar.isHeadLast) return matches[0];

  // Produce after another product is its flavor: "yogurt strawberry".
  const nonProduceMatches = matches.filter(
    match => match.classification.category !== 'produce',
  );
  const head = nonProduceMatches.at(-1) ?? matches.at(-1);
  return head && !isQualifierOfUnknownWord(head, clause.words, lexicon)
    ? head
    : undefined;
}

/** Words of a catalog name are not modifiers: "hot dog buns". */
function findModifiers(clauses: Clause[], lexicon: Lexicon): Modifier[] {
  const foundModifiers = clauses.flatMap(({ words, matches }) =>
    words
      .filter(
        (word, index) =>
          lexicon.modifierByWord.has(word) &&
          !matches.some(({ start, end }) => start <= index && index < end),
      )
      .map(word => lexicon.modifierByWord.get(word)),
  );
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
    ? applyModifiers(head.classification, modifiers)
    : classifyByModifiers(modifiers);
}
