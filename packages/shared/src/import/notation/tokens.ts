import type { Unit } from '../../units';
import { fold, lazy, WORD_END, wordsOf } from '../language/match';
import type { Value } from './group';

/** `aside` is a figure that is no target, such as a rest time or a tempo. */
export type Kind =
  | 'bare'
  | 'sets'
  | 'reps'
  | 'repMax'
  | 'percent'
  | 'load'
  | 'rpe'
  | 'rir'
  | 'backoff'
  | 'timed'
  | 'amrap'
  | 'most'
  | 'bodyweight'
  | 'aside';

type Span = { start: number; end: number; isBracketed: boolean };
export type Quantity = Span & { type: 'quantity'; kind: Kind; values: Value[]; unit?: Unit };
type Sign = 'times' | 'at' | 'slash' | 'comma' | 'dash' | 'break' | 'filler' | 'word';
export type Token = Quantity | (Span & { type: Sign });

type Reading = Omit<Quantity, keyof Span | 'type'> & { end: number };

const NUMBER = '\\d*\\.?\\d+';
const LARGEST_BACKOFF = 30;

function sticky(source: string): RegExp {
  return new RegExp(source, 'y');
}

/** A unit may touch the x that follows it, as in "100kgx5". */
function unitWords(concept: 'kg' | 'lb' | 'sets' | 'reps'): string {
  return wordsOf(concept).split(WORD_END).join(`(?:${WORD_END}|(?=x ?\\d))`);
}

const patterns = lazy(() => ({
  prefixes: [
    ['rpe', sticky(`rpe(?: of)?[\\s:=@~]*`)],
    ['rir', sticky(`rir[\\s:=@~]*`)],
    ['sets', sticky(`${wordsOf('sets')}\\s*[:=]\\s*`)],
    ['reps', sticky(`${wordsOf('reps')}\\s*[:=]\\s*`)],
    ['load', sticky(`${wordsOf('load')}\\s*[:=]\\s*`)],
    [
      'aside',
      sticky(
        `(?:${wordsOf('rest', 'aside', 'week', 'day')}[\\s:=~]*|set #?(?=\\d\\d?\\s*[:)-]|\\d$)|#)`,
      ),
    ],
  ] as const,
  suffixes: [
    ['backoff', sticky(`\\s?% ${wordsOf('lighter')}`)],
    [
      'percent',
      sticky(
        `\\s?(?:%|percent)(?: ?(?:of |de |del |do )?(?:your )?(?:e?1 ?rm|tm|training max|max)${WORD_END})?`,
      ),
    ],
    ['kg', sticky(`\\s?${unitWords('kg')}|k${WORD_END}`)],
    ['lb', sticky(`\\s?${unitWords('lb')}|#`)],
    [
      'sets',
      sticky(`\\s?(?:(?:work|working|total|heavy|straight|top|back-?off) )?${unitWords('sets')}`),
    ],
    ['rir', sticky(`\\s?${wordsOf('rir')}(?![\\s:]*\\d(?![\\d.]*\\s?(?:min|s|x)))`)],
    ['repMax', sticky(`\\s?(?:rm|rep max)${WORD_END}`)],
    ['reps', sticky(`\\s?(?:total )?${unitWords('reps')}|(?:r|ea|es|e|ps)${WORD_END}`)],
    ['rpe', sticky(`\\s?rpe(?![\\s:@~]*\\d(?![\\d.]*\\s?(?:min|s|x)))`)],
    ['timed', sticky(`[ -]?${wordsOf('timed')}|["'″”’]+|:\\d\\d`)],
  ] as const,
  words: [
    ['amrap', sticky(`(?:(?:to|al|ate a|до) )?${wordsOf('amrap')}`)],
    ['most', sticky(`${wordsOf('most')}(\\d\\d?)?`)],
    ['bodyweight', sticky(`${wordsOf('bodyweight')}(?: ?\\+ ?(?=\\d))?`)],
  ] as const,
  signs: [
    ['times', sticky(`x(?:${WORD_END}|(?=${wordsOf('amrap', 'most', 'bodyweight')}))`)],
    ['at', sticky(`@|at${WORD_END}`)],
    ['slash', sticky('/')],
    ['comma', sticky(',')],
    ['break', sticky(`[;+→>&|\\n]|->|${wordsOf('then')}`)],
    ['dash', sticky('-')],
    ['filler', sticky(`[:=~()[\\]]|${wordsOf('filler')}`)],
    ['word', sticky(`[\\p{L}\\d][\\p{L}'’]*(?:(?<![\\d\\u3040-\\ud7af])\\d(?![\\dx%.]| x))?|[^]`)],
  ] as const,
  tempo: sticky(
    `tempo[\\s:=]*\\d[\\dx:./-]{2,}|\\d([-:.])[\\dx]\\1[0x](?:\\1[\\dx])?(?!\\d)|\\d[-:.]0[-:.]\\d(?:[-:.]\\d)?|\\d[\\dx:./-]{2,} tempo`,
  ),
  number: sticky(NUMBER),
  range: sticky(`(%?)(\\s?(?:-|~|to|bis)\\s?| a )(${NUMBER})(?![\\d.]|-\\d)`),
  gluedWord: sticky(`°|-?(?!x)[a-zа-я]{2}|[a-wyz]${WORD_END}`),
}));

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

function firstAt<Name>(
  table: readonly (readonly [Name, RegExp])[],
  text: string,
  at: number,
): { name: Name; end: number; match: RegExpExecArray } | undefined {
  for (const [name, pattern] of table) {
    const match = matchAt(pattern, text, at);
    if (match) return { name, end: at + match[0].length, match };
  }
  return undefined;
}

/** One spelling for each sign, at the same offsets as the text. */
function respell(text: string): string {
  return fold(text)
    .replace(/[×✕✖*]|(?<![а-я])х(?![а-я])|(?<=кг|\dр)х/g, 'x')
    .replace(/[–—−‑‒]/g, '-')
    .replace(
      /(?<!\d,\d*|x ?\d\d?(?=,\d+ ?x))(?<=\d),(?=(?:5|25|75|50?(?= ?(?:kg|%))|0)(?!\d|,\d))/g,
      '.',
    );
}

function readValue(text: string, at: number): { value: Value; end: number } | undefined {
  const figure = matchAt(patterns().number, text, at)?.[0];
  if (!figure) return undefined;
  const value: Value = { low: Number(figure) };
  let end = at + figure.length;
  const range = /\d-$/.test(text.slice(0, at)) ? null : matchAt(patterns().range, text, end);
  if (range) {
    const [low, other] = [Number(figure), Number(range[3])];
    const after = text.slice(end + range[0].length);
    const isSpaced = range[2] !== '-';
    const startsNextPart =
      /x ?$/.test(text.slice(0, at)) && /^ ?(%|kg|lb|x)/.test(after) && other > low * 2;
    const fits = other > low ? !isSpaced || other <= low * 3 + 2 : !isSpaced && other * 2 >= low;
    if (
      fits &&
      !startsNextPart &&
      (!range[1] || /^ ?%/.test(after)) &&
      !(isSpaced && /^ ?(x|sets|min)/.test(after) && /x ?$/.test(text.slice(0, at)))
    ) {
      Object.assign(value, { low: Math.min(low, other), high: Math.max(low, other) });
      end += range[0].length;
    }
  }
  if (text[end] === '+' && !/\d/.test(text[end + 1] ?? ''))
    return { value: { ...value, isOpen: true }, end: end + 1 };
  return { value, end };
}

function readFigure(text: string, at: number): Reading | undefined {
  const prefix = firstAt(patterns().prefixes, text, at);
  const read = readValue(text, prefix?.end ?? at);
  if (!read) return undefined;
  const values = [read.value];
  const suffix = firstAt(patterns().suffixes, text, read.end);
  const isMeasure = suffix && /percent|kg|lb|timed/.test(suffix.name);
  if (prefix && (prefix.name === 'aside' || !isMeasure)) {
    return { kind: prefix.name, values, end: isMeasure ? suffix.end : read.end };
  }
  if (!suffix) {
    const isInWord =
      !/x ?$/.test(text.slice(0, at)) && matchAt(patterns().gluedWord, text, read.end);
    return isInWord ? undefined : { kind: 'bare', values, end: read.end };
  }
  const { name, end } = suffix;
  const before = text.slice(Math.max(0, at - 4), at);
  if (name === 'kg' || name === 'lb') {
    const isIncrement = /(?<![w\d] ?)\+$/.test(before) && (read.value.low ?? 0) <= 5;
    return { kind: isIncrement ? 'aside' : 'load', values, unit: name, end };
  }
  if (name === 'percent' && (read.value.low ?? 0) <= LARGEST_BACKOFF) {
    if (/(^|[^\d%])-$/.test(before)) return { kind: 'backoff', values, end };
    if ((read.value.low ?? 0) < 20) return { kind: 'aside', values, end };
  }
  return { kind: name, values, end };
}

function readQuantity(text: string, at: number): Reading | undefined {
  const tempo = matchAt(patterns().tempo, text, at);
  if (tempo) return { kind: 'aside', values: [], end: at + tempo[0].length };
  const figure = readFigure(text, at);
  if (figure) return figure;
  const word = firstAt(patterns().words, text, at);
  if (!word) return undefined;
  // "MR10" stops at ten.
  const cap = word.match[1] ? { high: Number(word.match[1]) } : {};
  return { kind: word.name, values: [{ isOpen: true, ...cap }], end: word.end };
}

export function tokenize(line: string): Token[] {
  const text = respell(line);
  const tokens: Token[] = [];
  let depth = 0;
  for (let start = 0; start < text.length;) {
    const character = text.charAt(start);
    if (character === ' ') {
      start += 1;
      continue;
    }
    if ('(['.includes(character)) depth += 1;
    const span = { start, isBracketed: depth > 0 };
    if (')]'.includes(character)) depth = Math.max(0, depth - 1);
    const quantity = readQuantity(text, start);
    const sign = quantity ? undefined : firstAt(patterns().signs, text, start);
    const token: Token = quantity
      ? { ...span, ...quantity, type: 'quantity' }
      : { ...span, type: sign?.name ?? 'word', end: sign?.end ?? start + 1 };
    tokens.push(token);
    start = token.end;
  }
  return tokens;
}
