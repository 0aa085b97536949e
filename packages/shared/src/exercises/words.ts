import { REMARK, SPELLINGS } from './spellings';

const UNSPACED_SCRIPT = /[\u3400-\u9fff\uac00-\ud7af]/;
const SUPERSET_PREFIX = /^\s*(?:[a-z]\d{1,2}[a-z]?[.):]?|\d{1,2}[a-z]?[.)]|[a-z][.)])\s+/i;
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f\u3000-\u303f]+/g;

/** Lower case, without accents or punctuation: the form in which two spellings are compared. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim();
}

type Dictionary = { pattern: RegExp; meanings: string[] };
let dictionary: Dictionary | undefined;

function buildDictionary(): Dictionary {
  const entries = Object.entries(SPELLINGS)
    .flatMap(([meaning, list]) => list.split(', ').map((spelling) => ({ meaning, spelling })))
    .sort((a, b) => b.spelling.length - a.spelling.length);
  const alternatives = entries.map(({ spelling }) => {
    const body = fold(spelling) + (spelling.endsWith('*') ? '\\S*' : '');
    return UNSPACED_SCRIPT.test(spelling) ? `(${body})` : `( ${body}(?= ))`;
  });
  return {
    pattern: new RegExp(alternatives.join('|'), 'g'),
    meanings: entries.map((entry) => entry.meaning),
  };
}

function singular(word: string): string {
  return word.replace(/(ss|ch|x)es$/, '$1').replace(/([a-rt-z])s$/, '$1');
}

function inEnglish(name: string): string[] {
  const { pattern, meanings } = (dictionary ??= buildDictionary());
  const english = ` ${fold(name)} `.replace(pattern, (_whole, ...groups: unknown[]) => {
    return ` ${meanings[groups.findIndex((group) => group !== undefined)]} `;
  });
  return english.split(' ').filter(Boolean);
}

/** The words that tell this lift from others, in English and in the singular. */
export function liftWords(name: string): string[] {
  return inEnglish(name)
    .filter((word) => word !== REMARK)
    .map(singular);
}

/** Whether a name says more than which lift it is: "Light squat", "Pause squat (3 sec)". */
export function hasRemark(name: string): boolean {
  return /[\d(]/.test(name) || inEnglish(name).includes(REMARK);
}

export function withoutSupersetPrefix(name: string): string {
  return name.replace(SUPERSET_PREFIX, '');
}

/** Equal for names that differ only in case, order, language or shorthand. */
export function keyOf(words: readonly string[]): string {
  return [...new Set(words)].sort().join(' ');
}
