import { BadRowError, MeetFileError } from './errors';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TRAILING_TIME = /[T ]\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/;
const DAY_THEN_MONTH =
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-. ]+(?<month>[a-z]{3,9})[-., ]+(?<year>\d{4}|\d{2})$/i;
const MONTH_THEN_DAY =
  /^(?<month>[a-z]{3,9})[. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[, ]+(?<year>\d{4})$/i;

/** The sport's results begin in the 1960s, so 64 is 1964 and 27 is 2027. */
const FIRST_SHORT_YEAR = 60;

/** The order that one date proves: 25/03/2027 is day first, and 05/03/2027 proves nothing. */
export function provenOrder(text: string): DateOrder | undefined {
  const [, first, separator, second] = YEAR_LAST.exec(text.replace(TRAILING_TIME, '')) ?? [];
  if (Number(second) > 12) return 'mdy';
  return Number(first) > 12 || separator === '.' ? 'dmy' : undefined;
}

/** A date in any of the ways that spreadsheets save one, as YYYY-MM-DD. */
export function readDate(text: string, order: DateOrder | undefined): string {
  const [year = NaN, month = NaN, day = NaN] = dateParts(text.replace(TRAILING_TIME, ''), order);
  const fullYear = year >= 100 ? year : year + (year < FIRST_SHORT_YEAR ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  if (fullYear < 1900 || date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) {
    throw new BadRowError(`Date "${text}" is not a date. Write it as YYYY-MM-DD.`);
  }
  return date.toISOString().slice(0, 10);
}

function dateParts(text: string, order: DateOrder | undefined): number[] {
  if (/^\d{5}$/.test(text)) {
    const date = new Date(Date.UTC(1899, 11, 30 + Number(text))); // A spreadsheet's day number.
    return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [first, second, year] = [yearLast[1], yearLast[3], yearLast[4]].map(Number) as [
      number,
      number,
      number,
    ];
    const known = order ?? provenOrder(text);
    if (!known && first !== second) {
      throw new MeetFileError(
        `Date "${text}" could be day first or month first. Add --date-order dmy or --date-order mdy.`,
      );
    }
    return known === 'mdy' ? [year, first, second] : [year, second, first];
  }
  const named = (DAY_THEN_MONTH.exec(text) ?? MONTH_THEN_DAY.exec(text))?.groups;
  if (named) {
    const month = MONTHS.findIndex((name) => named.month?.toLowerCase().startsWith(name)) + 1;
    return [Number(named.year), month, Number(named.day)];
  }
  return (YEAR_FIRST.exec(text) ?? COMPACT.exec(text))?.slice(1).map(Number) ?? [];
}
