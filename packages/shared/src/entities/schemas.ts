import * as z from 'zod/mini';
import {
  between,
  calendarDate,
  fallingBackTo,
  flag,
  id,
  instant,
  kilograms,
  label,
  name,
  note,
  orNull,
  rpe,
  textUpTo,
  unit,
  wholeBetween,
} from './fields';
import {
  BAR_KINDS,
  BLOCK_TYPES,
  CATEGORIES,
  DEFAULT_REST_SECONDS,
  MAX_REPS,
  MAX_REST_SECONDS,
  PLATE_KINDS,
} from '../vocabulary';

const restSeconds = wholeBetween(0, MAX_REST_SECONDS);

/** The account's settings; the row's id is the account's. */
const User = z.object({
  unit,
  defaultGymId: orNull(id),
  restSeconds: fallingBackTo(restSeconds, DEFAULT_REST_SECONDS),
});

const Exercise = z.object({
  name,
  category: z.enum(CATEGORIES),
  isMain: flag,
  /** The bar it is usually done with; null for work without a bar. */
  barKind: fallingBackTo(z.nullable(z.enum(BAR_KINDS)), 'power'),
  /** The lift whose max its percentages refer to, when that is not itself. */
  maxExerciseId: orNull(id),
  /** Spellings learned from imports. The built-in ones stay in the catalogue. */
  aliases: fallingBackTo(z.array(name).check(z.maxLength(200)), () => []),
  pinnedNote: note,
  restSeconds: orNull(restSeconds),
  isArchived: flag,
});

const Program = z.object({
  name,
  source: z.enum(['template', 'custom', 'import']),
  templateKey: orNull(id),
  status: z.enum(['draft', 'active', 'completed', 'archived']),
  startDate: orNull(calendarDate),
  trainingMaxes: fallingBackTo(z.record(id, kilograms), () => ({})),
  maxKind: fallingBackTo(z.enum(['oneRepMax', 'trainingMax']), 'oneRepMax'),
  /** Which wins where a set has both a load and a percent. */
  loadSource: fallingBackTo(z.enum(['file', 'maxes']), 'file'),
  /** Weekdays, 0 for Sunday. */
  trainingDays: fallingBackTo(z.array(wholeBetween(0, 6)).check(z.maxLength(7)), () => []),
  note,
  createdAt: orNull(instant),
  activatedAt: orNull(instant),
});

const Block = z.object({ programId: id, name, order: z.number(), type: z.enum(BLOCK_TYPES) });

const PlannedSession = z.object({
  blockId: id,
  /** Counted from 1 through the whole program. */
  week: wholeBetween(0, 1000),
  day: wholeBetween(0, 1000),
  scheduledDate: orNull(calendarDate),
  name: label,
  note,
  isSkipped: flag,
});

/** What a program asks of one set. A logged set keeps its own copy. */
const prescription = {
  reps: orNull(wholeBetween(0, 1000)),
  repsMax: orNull(wholeBetween(0, 1000)),
  isAmrap: flag,
  targetPercent: orNull(between(0, 300)),
  targetRpe: orNull(rpe),
  targetLoad: orNull(kilograms),
  /** Steps of 2.5 kg or 5 lb, added once the percent is rounded. */
  stepOffset: fallingBackTo(wholeBetween(-20, 20), 0),
  /** Percent taken off the exercise's top set; 0 repeats its weight. */
  backoffPercent: orNull(between(0, 100)),
  note,
};

const PlannedSet = z.object({
  plannedSessionId: id,
  exerciseId: id,
  /** The exercise's place in the day, since a lift can stand twice in it. */
  slot: fallingBackTo(z.number(), 0),
  order: z.number(),
  ...prescription,
  /** The lift whose max the percent refers to, when that is not the set's own. */
  maxExerciseId: orNull(id),
  isWarmup: flag,
});

const Session = z.object({
  plannedSessionId: orNull(id),
  startedAt: instant,
  endedAt: orNull(instant),
  /** The day where the lifter stood. Null falls back to the UTC day of `startedAt`. */
  localDate: orNull(calendarDate),
  state: z.enum(['active', 'minimised', 'finished', 'discarded']),
  gymId: orNull(id),
  name: label,
  note,
  // Copied at the start, so that editing or deleting a program leaves history alone.
  programName: label,
  blockId: orNull(id),
  blockName: label,
  programWeek: orNull(wholeBetween(0, 1000)),
});

const SetTarget = z.object({
  ...prescription,
  /** The program's max for this lift when the workout began. */
  max: orNull(kilograms),
});

const LoggedSet = z.object({
  sessionId: id,
  exerciseId: id,
  plannedSetId: orNull(id),
  slot: fallingBackTo(z.number(), 0),
  order: z.number(),
  weight: orNull(kilograms),
  reps: orNull(wholeBetween(1, MAX_REPS)),
  rpe: orNull(rpe),
  rir: orNull(between(0, 5)),
  e1rm: orNull(between(0, 3000)),
  status: z.enum(['pending', 'done', 'skipped', 'missed']),
  completedAt: orNull(instant),
  isWarmup: flag,
  /** A typed weight is never replaced by a suggestion or a re-rounding. */
  isWeightTyped: flag,
  note,
  target: orNull(SetTarget),
});

const Video = z.object({
  setId: id,
  /** Relative to the documents folder, which moves between app updates. */
  localUri: textUpTo(500),
  remoteKey: orNull(textUpTo(500)),
  durationSec: between(0, 3600),
  thumbnailKey: orNull(textUpTo(500)),
  uploadState: z.enum(['local', 'uploading', 'uploaded', 'failed']),
  shareToken: orNull(id),
  createdAt: instant,
  sizeBytes: fallingBackTo(wholeBetween(0, Number.MAX_SAFE_INTEGER), 0),
  mime: fallingBackTo(textUpTo(100), 'video/mp4'),
});

const Bar = z.object({
  name,
  weight: between(0, 500),
  /** Null means the gym's own unit. */
  unit: orNull(unit),
  kind: fallingBackTo(z.enum(BAR_KINDS), 'power'),
  sleeveMm: orNull(between(50, 1000)),
});

const Plate = z.object({
  weight: between(0.001, 250),
  pairs: wholeBetween(0, 100),
  kind: fallingBackTo(z.enum(PLATE_KINDS), 'calibrated'),
  /** Null means the usual colour for its kind and weight. */
  color: orNull(z.string().check(z.regex(/^#[0-9a-f]{6}$/i))),
});

/** Plates and collars keep their face value in the gym's unit; they are not stored in kg. */
const GymProfile = z.object({
  name,
  unit,
  bars: z.array(Bar).check(z.maxLength(50)),
  plates: z.array(Plate).check(z.maxLength(50)),
  /** One collar. */
  collarWeight: fallingBackTo(between(0, 50), 0),
  /** Exercise id to the name of the bar last chosen for it here. */
  barByExercise: fallingBackTo(z.record(id, name), () => ({})),
});

/** The row's id is the meet's, so two devices saving one meet agree. */
const SavedMeet = z.object({ meetId: id, savedAt: instant });

/** Everything a lifter owns. Validation, sync and export all follow from this one list. */
export const entitySchemas = {
  User,
  Exercise,
  GymProfile,
  Program,
  Block,
  PlannedSession,
  PlannedSet,
  Session,
  LoggedSet,
  Video,
  SavedMeet,
};

export type EntityName = keyof typeof entitySchemas;
export type Payload<Name extends EntityName> = z.output<(typeof entitySchemas)[Name]>;
export type Row<Name extends EntityName> = Payload<Name> & { id: string };
/** A row whose fields with defaults may be left out. */
export type NewRow<Name extends EntityName> = z.input<(typeof entitySchemas)[Name]> & {
  id: string;
};

export type SetTarget = z.output<typeof SetTarget>;
export type Bar = z.output<typeof Bar>;
export type Plate = z.output<typeof Plate>;
