import type { AddressPoint } from './address-point.ts';
import { isSameWord, isWordPrefix, splitWords } from './address-words.ts';

export interface PointScore {
  score: number;
  /** Every typed word belongs to this address. */
  isFullMatch: boolean;
}

const POINTS = { exactWord: 4, wordPrefix: 2, omittedWord: -1, unexplainedWord: -5 };

/** Walks the address's words in order, consuming the typed words that match them. */
export function scorePoint(point: AddressPoint, typedWords: string[]): PointScore {
  const streetWords = splitWords(`${point.suffix} ${point.street}`);
  const addressWords = [...streetWords, ...splitWords(`${point.city} ${point.zip}`)];
  let score = 0;
  let typedIndex = 0;

  addressWords.forEach((word, index) => {
    const typedWord = typedWords[typedIndex];
    if (typedWord !== undefined && isWordPrefix(typedWord, word)) {
      score += isSameWord(typedWord, word) ? POINTS.exactWord : POINTS.wordPrefix;
      typedIndex++;
    } else if (index < streetWords.length) {
      score += POINTS.omittedWord;
    }
  });

  const unexplainedWordCount = typedWords.length - typedIndex;
  return {
    score: score + unexplainedWordCount * POINTS.unexplainedWord,
    isFullMatch: unexplainedWordCount === 0,
  };
}
