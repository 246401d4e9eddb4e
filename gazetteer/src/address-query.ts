import { splitWords } from './address-words.ts';

export interface AddressQuery {
  /** The digits of the house number, or '' when the text has none. */
  houseNumber: string;
  /** The remaining words, starting with any letter of the house number. */
  words: string[];
}

const UNIT_PATTERN =
  /\b\d+(?:st|nd|rd|th)\s+(?:floor|fl)\b|(?:\b(?:apt|apartment|unit|suite|ste|floor|fl|room|rm|bldg|building)\b\.?\s*#?|#)\s*[\w-]+/gi;
const STATE_AND_COUNTRY_PATTERN =
  /,?\s+(?:ca|california)\b\.?(?=[\s,]*(?:\d{5}|usa?\b|united states|$))|,?\s+(?:usa?|united states)\s*$|(?<=\b\d{5})-\d{4}\b/gi;
const HOUSE_NUMBER_PATTERN = /^(\d+)([a-z]?)$/;

export function parseAddressQuery(text: string): AddressQuery {
  const words = splitWords(text.replace(UNIT_PATTERN, ' ').replace(STATE_AND_COUNTRY_PATTERN, ' '));
  const [, houseNumber, letter] = HOUSE_NUMBER_PATTERN.exec(words[0] ?? '') ?? [];
  if (houseNumber === undefined || words.length === 1) return { houseNumber: '', words };
  return { houseNumber, words: letter ? [letter, ...words.slice(1)] : words.slice(1) };
}
