import * as z from 'zod/mini';
import { calendarDate, fallingBackTo, textUpTo } from '../entities/fields';

const MEET_STATUSES = ['upcoming', 'completed'] as const;
export type MeetStatus = (typeof MEET_STATUSES)[number];

export const ENTRY_SORTS = ['total', 'dots', 'wilks'] as const;
export type EntrySort = (typeof ENTRY_SORTS)[number];

export const SEXES = ['M', 'F', 'Mx'] as const;
export type Sex = (typeof SEXES)[number];

const MEETS_PER_PAGE = 50;
export const MAX_MEETS_PER_PAGE = 200;
export const MAX_MEET_SEARCH_LENGTH = 200;

export type Meet = {
  id: string;
  name: string;
  federation: string;
  /** The first day of the meet, without a time zone. */
  date: string;
  country: string;
  state: string;
  town: string;
  status: MeetStatus;
};

export type Lift = 'squat' | 'bench' | 'deadlift';

/** One row of a meet's results as published. Weights are kg, and a negative one is a miss. */
export type MeetResult = Record<`${Lift}${1 | 2 | 3 | 'Best'}`, number | null> & {
  lifterName: string;
  sex: Sex;
  /** The lifts contested, by their initials: SBD, BD, B and so on. */
  event: string;
  equipment: string;
  division: string;
  /** Text, because of "120+". */
  weightClass: string;
  bodyweight: number | null;
  total: number | null;
  place: string;
};

export type MeetEntry = MeetResult & {
  id: string;
  meetId: string;
  dots: number | null;
  wilks: number | null;
};

export type MeetPage = { meets: Meet[]; next: string | null };

const printable = z.regex(/^[^\0]*$/, 'it holds a character that no meet has');
const filter = z.optional(textUpTo(MAX_MEET_SEARCH_LENGTH).check(printable));
const day = calendarDate.check(z.regex(/^[12]/, 'the year is out of range'));

function isPageEnd(text: string): boolean {
  return /^.{10}_\w+$/.test(text) && day.safeParse(text.slice(0, 10)).success;
}

export const meetIdSchema = z.string().check(printable);

export const meetQuerySchema = z.object({
  status: z.optional(z.enum(MEET_STATUSES)),
  q: filter,
  federation: filter,
  from: z.optional(day),
  to: z.optional(day),
  /** Meet ids with commas between them. */
  ids: z.optional(meetIdSchema),
  /** The `next` of the page before. */
  after: z.optional(z.string().check(z.refine(isPageEnd, 'it must be the `next` of a page'))),
  limit: fallingBackTo(
    z.pipe(z.coerce.number(), z.int().check(z.gte(1), z.lte(MAX_MEETS_PER_PAGE))),
    MEETS_PER_PAGE,
  ),
});
export type MeetQuery = z.output<typeof meetQuerySchema>;
export type MeetFilter = Pick<MeetQuery, 'status' | 'q' | 'federation' | 'from' | 'to'>;

export const entryQuerySchema = z.object({
  division: filter,
  weightClass: filter,
  sort: fallingBackTo(z.enum(ENTRY_SORTS), 'total'),
});
export type EntryQuery = z.output<typeof entryQuerySchema>;
