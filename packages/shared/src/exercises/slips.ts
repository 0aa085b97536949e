import { distance } from 'fastest-levenshtein';
import { LOOKALIKES } from './spellings';

const SHORTEST_CORRECTED = 5;
const LONG_WORD = 8;

function letters(word: string): string {
  return [...word].sort().join('');
}

function isSlipOf(typed: string, word: string): boolean {
  const longer = Math.max(typed.length, word.length);
  const shorter = Math.min(typed.length, word.length);
  if (shorter < SHORTEST_CORRECTED || longer - shorter > 2 || typed[0] !== word[0]) return false;
  const edits = distance(typed, word);
  return edits === 1 || (edits === 2 && (shorter >= LONG_WORD || letters(typed) === letters(word)));
}

/** The one known word that `typed` misspells; otherwise `typed` itself. */
export function correctSlip(typed: string, vocabulary: ReadonlySet<string>): string {
  if (vocabulary.has(typed) || LOOKALIKES.includes(typed) || /\d/.test(typed)) return typed;
  const [only, another] = [...vocabulary].filter((word) => isSlipOf(typed, word));
  return only && !another ? only : typed;
}
