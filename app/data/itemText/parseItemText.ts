import { matchAmount, matchItem } from './amountPatterns';
import { cleanText } from './cleanText';
import { parseAmount, type ParsedAmount } from './parseAmount';
import { getLocaleLanguage } from './phrases';

export interface ParsedItem extends ParsedAmount {
  name: string;
}

/**
 * Reads an amount before or after the name. `locale` is a language code or a
 * BCP 47 tag. A reading that keeps a saved product's name wins over the others.
 */
export function parseItemText(
  text: string,
  locale: string,
  isSavedProductName: (name: string) => boolean = () => false,
): ParsedItem {
  const itemText = cleanText(text);
  const language = getLocaleLanguage(locale);
  const isAmountOnly = matchAmount(itemText, language) !== undefined;
  if (isAmountOnly || isSavedProductName(itemText)) return { name: itemText };

  const matches = matchItem(itemText, language);
  const match =
    matches.find(({ name }) => isSavedProductName(name)) ?? matches[0];
  if (!match) return { name: itemText };

  const amount = parseAmount(match, locale);
  // Zero describes the product: "00 flour", "0 g sugar cola".
  if (amount.quantity === 0) return { name: itemText };
  return { name: match.name, ...amount };
}
