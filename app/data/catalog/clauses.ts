import type { CatalogEntry } from './catalogEntries';
import { reduceCompound } from './compounds';
import { getStem, splitWords } from './grammar';
import { findEntry, type Lexicon } from './lexicon';

// Punctuation or an amount ends a clause: "toilet paper 12 rolls".
const CLAUSE_SEPARATOR_PATTERN = /, | - |\(| (?=\d)/;

/** A catalog name that covers the words from `start` up to, not including, `end`. */
export interface Match {
  start: number;
  end: number;
  entry: CatalogEntry;
}

export interface Clause {
  words: string[];
  matches: Match[];
}

export function getWordCount(match: Match): number {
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
    const entry = findEntry(words.slice(start, end), stemKey, lexicon);
    if (entry) match = { start, end, entry };

    // A second word is always tried: it may complete a one-word name.
    const isFirstWord = end === start + 1;
    if (!isFirstWord && !lexicon.partialStemKeys.has(stemKey)) break;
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

export function parseClauses(searchKey: string, lexicon: Lexicon): Clause[] {
  return searchKey
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(clauseKey => parseClause(clauseKey, lexicon));
}
