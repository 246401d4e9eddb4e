/** Each row lists the spellings of one word. The first is canonical. */
const SYNONYMS = [
  'st street str saint',
  'ave avenue av',
  'blvd boulevard bl',
  'dr drive doctor',
  'rd road',
  'ln lane',
  'ct court',
  'pl place',
  'plz plaza',
  'ter terrace',
  'cir circle',
  'way wy',
  'hwy highway',
  'pkwy parkway',
  'expy expressway',
  'fwy freeway',
  'aly alley',
  'sq square',
  'trl trail',
  'mt mount',
  'ft fort',
  'jr junior',
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
  '1st first',
  '2nd second',
  '3rd third',
  '4th fourth',
  '5th fifth',
  '6th sixth',
  '7th seventh',
  '8th eighth',
  '9th ninth',
  '10th tenth',
  '11th eleventh',
  '12th twelfth',
].map((row) => row.split(' '));

const SPELLINGS_BY_WORD = new Map(
  SYNONYMS.flatMap((spellings) => spellings.map((word) => [word, spellings])),
);
const DIRECTIONS = new Set(['n', 's', 'e', 'w', 'ne', 'nw', 'se', 'sw']);

/** Splits text into lowercase words without accents, punctuation or leading zeros. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\bmc\s+/g, 'mc')
    .replace(/\b0+(?=\d)/g, '');
  return plainText.match(/[a-z\d]+/g) ?? [];
}

export function toCanonicalWord(word: string): string {
  return SPELLINGS_BY_WORD.get(word)?.[0] ?? word;
}

export function isSameWord(first: string, second: string): boolean {
  return toCanonicalWord(first) === toCanonicalWord(second);
}

/** Whether `typedWord` begins any spelling of `word`, as `aven` does for `ave`. */
export function isWordPrefix(typedWord: string, word: string): boolean {
  return (SPELLINGS_BY_WORD.get(word) ?? [word]).some((spelling) => spelling.startsWith(typedWord));
}

/** The word under which a street is indexed: its first, after any leading direction. */
export function getStreetKey(street: string): string {
  const [firstWord = '', secondWord, thirdWord] = splitWords(street).map(toCanonicalWord);
  // In "E St" the letter is the name, not a direction.
  const hasLeadingDirection =
    DIRECTIONS.has(firstWord) &&
    secondWord !== undefined &&
    (thirdWord !== undefined || !['st', 'ave'].includes(secondWord));
  return hasLeadingDirection ? secondWord : firstWord;
}

/** `09TH ST` becomes `9th St`. */
export function toTitleCase(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\b0+(?=\d)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/(?<=^|[\s-]|\bmc|\bo')\p{L}/gu, (letter) => letter.toUpperCase());
}
