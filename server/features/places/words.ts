import { fold } from '@salver/core/search';
import { distance } from 'fastest-levenshtein';

/** Names with commas between, each cut down to its folded words with one space between. */
export const keysOf = (names: string): string[] =>
  fold(names)
    .replaceAll('ß', 'ss')
    .replace(/[^a-z,\p{L}\p{M}\p{N}]+/gu, ' ')
    .split(',')
    .map((key) => key.trim())
    .filter(Boolean);

export const keyOf = (name: string): string => keysOf(name).join(' ');

export const wordsOf = (text: string): string[] => keysOf(text).flatMap((key) => key.split(' '));

const sortedLetters = (word: string): string => [...word].sort().join('');

/** How many slips lie between the words, or Infinity if they are too many for a word so long. */
export function slipsBetween(typed: string, word: string): number {
  const allowed = typed.length < 4 ? 0 : typed.length < 8 ? 1 : 2;
  if (Math.abs(typed.length - word.length) > allowed) return Infinity;
  const edits = distance(typed, word);
  // Two swapped letters are two edits, but one slip.
  const slips = edits === 2 && sortedLetters(typed) === sortedLetters(word) ? 1 : edits;
  return slips <= allowed ? slips : Infinity;
}
