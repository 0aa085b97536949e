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
  if (longer - shorter > 2 || typed[0] !== word[0]) return false;
  const edits = distance(typed, word);
  if (edits === 2 && shorter > 3 && letters(typed) === letters(word)) return true;
  // One letter turns a short word into another: hack, back, rack.
  return shorter >= SHORTEST_CORRECTED && edits <= (shorter >= LONG_WORD ? 2 : 1);
}

/** The one known word that `typed` misspells; otherwise `typed` itself. */
export function correctSlip(typed: string, vocabulary: ReadonlySet<string>): string {
  if (vocabulary.has(typed) || LOOKALIKES.includes(typed) || /\d/.test(typed)) return typed;
  const [only, another] = [...vocabulary].filter((word) => isSlipOf(typed, word));
  return only && !another ? only : typed;
}
