import countBy from 'lodash-es/countBy';
import maxBy from 'lodash-es/maxBy';
import unescape from 'lodash-es/unescape';
import upperFirst from 'lodash-es/upperFirst';
import { z } from 'zod';

import { classifyProduct } from './catalog/classifyProduct';
import { splitList } from './catalog/languageData';
import type { BuiltInCategory } from './categories';
import type { Language } from './languages';
import { LENGTH_LIMITS } from './limits';
import type { LookupResult } from './lookupCache';
import { collapseWhitespace } from './text';

const LANGUAGE_PREFIX_PATTERN = /^[a-z]{2}:\s*/i;

// Volunteers enter these fields, so one unusable value must not fail the rest.
const textFieldSchema = z
  .string()
  .catch('')
  .transform(text =>
    collapseWhitespace(unescape(text.replace(/&(apos|#039);/g, "'"))),
  );

const responseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(0) }),
  z.object({
    status: z.literal(1),
    product: z.object({
      product_name: textFieldSchema,
      brands: textFieldSchema,
      categories: textFieldSchema,
    }),
  }),
]);

/** Cuts at a nearby space if there is one, and never inside a surrogate pair. */
function truncateAtWordBoundary(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength;
  return text.slice(0, endIndex).replace(/[,\uD800-\uDBFF]$/, '');
}

/** Converts a tag such as `en:sweet-spreads` to `Sweet spreads`. */
function formatCategoryEntry(entry: string): string {
  const text = entry.replace(LANGUAGE_PREFIX_PATTERN, '');
  const isSlug = !text.includes(' ') && text === text.toLowerCase();
  return upperFirst(isSlug ? text.replace(/-/g, ' ').trim() : text);
}

/** `entries` run from generic to specific, in a language that is not stated. */
function classifyCategoryEntries(
  entries: string[],
  languages: readonly Language[],
): BuiltInCategory | undefined {
  // The root of a long list spans several categories, as in "Plant-based foods
  // and beverages".
  const specificEntries = entries.length > 2 ? entries.slice(1) : entries;
  const names = specificEntries.map(formatCategoryEntry);
  const matchesPerLanguage = languages.map(language =>
    names.flatMap(name => classifyProduct(name, language)?.category ?? []),
  );
  const categories = maxBy(matchesPerLanguage, matches => matches.length) ?? [];

  // The most frequent category wins, and of equally frequent ones the most specific.
  const counts = countBy(categories);
  return maxBy(categories.reverse(), category => counts[category]);
}

function getLastReadableEntry(entries: string[]): string {
  const unprefixedEntries = entries.filter(
    entry => !LANGUAGE_PREFIX_PATTERN.test(entry),
  );
  return formatCategoryEntry(unprefixedEntries.at(-1) ?? entries.at(-1) ?? '');
}

/**
 * Categories are classified in whichever of `languages` matches the most
 * entries. Throws a `ZodError` unless `body` is a product response.
 */
export function parseLookupResponse(
  body: unknown,
  languages: readonly Language[],
): LookupResult {
  const response = responseSchema.parse(body);
  if (response.status === 0) {
    return { found: false };
  }
  const { product_name: name, brands, categories } = response.product;
  const [brand = ''] = splitList(brands);
  const categoryEntries = splitList(categories);
  const category =
    classifyCategoryEntries(categoryEntries, languages) ??
    getLastReadableEntry(categoryEntries);
  return {
    found: true,
    name: truncateAtWordBoundary(name, LENGTH_LIMITS.productName) || undefined,
    brand: truncateAtWordBoundary(brand, LENGTH_LIMITS.brand) || undefined,
    category:
      truncateAtWordBoundary(category, LENGTH_LIMITS.category) || undefined,
  };
}
