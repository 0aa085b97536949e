import type { EntityName, Row } from '@powerlog/shared/entities';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// No foreign keys: synced rows arrive in any order.

const id = () => text().primaryKey();
const words = () => text().notNull();
const flag = () => integer({ mode: 'boolean' }).notNull();
const oneOf = <Choice extends string | null>() => text().$type<NonNullable<Choice>>();
const json = <Value>() => text({ mode: 'json' }).$type<Value>();

export const users = sqliteTable('User', {
  id: id(),
  unit: oneOf<Row<'User'>['unit']>().notNull(),
  defaultGymId: text(),
  restSeconds: integer().notNull(),
});

export const exercises = sqliteTable('Exercise', {
  id: id(),
  name: words(),
  category: oneOf<Row<'Exercise'>['category']>().notNull(),
  isMain: flag(),
  barKind: oneOf<Row<'Exercise'>['barKind']>(),
  maxExerciseId: text(),
  aliases: json<string[]>().notNull(),
  pinnedNote: words(),
  restSeconds: integer(),
  isArchived: flag(),
});

export const gymProfiles = sqliteTable('GymProfile', {
  id: id(),
  name: words(),
  unit: oneOf<Row<'GymProfile'>['unit']>().notNull(),
  bars: json<Row<'GymProfile'>['bars']>().notNull(),
  plates: json<Row<'GymProfile'>['plates']>().notNull(),
  collarWeight: real().notNull(),
  barByExercise: json<Record<string, string>>().notNull(),
});

export const programs = sqliteTable('Program', {
  id: id(),
  name: words(),
  source: oneOf<Row<'Program'>['source']>().notNull(),
  templateKey: text(),
  status: oneOf<Row<'Program'>['status']>().notNull(),
  startDate: text(),
  trainingMaxes: json<Record<string, number>>().notNull(),
  maxKind: oneOf<Row<'Program'>['maxKind']>().notNull(),
  loadSource: oneOf<Row<'Program'>['loadSource']>().notNull(),
  trainingDays: json<number[]>().notNull(),
  note: words(),
  createdAt: text(),
  activatedAt: text(),
});

export const blocks = sqliteTable(
  'Block',
  {
    id: id(),
    programId: words(),
    name: words(),
    order: real().notNull(),
    type: oneOf<Row<'Block'>['type']>().notNull(),
  },
  (table) => [index('Block_program').on(table.programId, table.order)],
);

export const plannedSessions = sqliteTable(
  'PlannedSession',
  {
    id: id(),
    blockId: words(),
    week: integer().notNull(),
    day: integer().notNull(),
    scheduledDate: text(),
    name: words(),
    note: words(),
    isSkipped: flag(),
  },
  (table) => [index('PlannedSession_block').on(table.blockId, table.week, table.day)],
);

export const plannedSets = sqliteTable(
  'PlannedSet',
  {
    id: id(),
    plannedSessionId: words(),
    exerciseId: words(),
    slot: real().notNull(),
    order: real().notNull(),
    reps: integer(),
    repsMax: integer(),
    isAmrap: flag(),
    targetPercent: real(),
    targetRpe: real(),
    targetLoad: real(),
    stepOffset: integer().notNull(),
    backoffPercent: real(),
    note: words(),
    maxExerciseId: text(),
    isWarmup: flag(),
  },
  (table) => [index('PlannedSet_session').on(table.plannedSessionId, table.slot, table.order)],
);

export const sessions = sqliteTable(
  'Session',
  {
    id: id(),
    plannedSessionId: text(),
    startedAt: words(),
    endedAt: text(),
    localDate: text(),
    state: oneOf<Row<'Session'>['state']>().notNull(),
    gymId: text(),
    name: words(),
    note: words(),
    programName: words(),
    blockId: text(),
    blockName: words(),
    programWeek: integer(),
  },
  (table) => [
    index('Session_state').on(table.state, table.startedAt),
    index('Session_planned').on(table.plannedSessionId, table.state),
  ],
);

export const loggedSets = sqliteTable(
  'LoggedSet',
  {
    id: id(),
    sessionId: words(),
    exerciseId: words(),
    plannedSetId: text(),
    slot: real().notNull(),
    order: real().notNull(),
    weight: real(),
    reps: integer(),
    rpe: real(),
    rir: real(),
    e1rm: real(),
    status: oneOf<Row<'LoggedSet'>['status']>().notNull(),
    completedAt: text(),
    isWarmup: flag(),
    isWeightTyped: flag(),
    note: words(),
    target: json<Row<'LoggedSet'>['target']>(),
  },
  (table) => [
    index('LoggedSet_session').on(table.sessionId, table.slot, table.order),
    index('LoggedSet_exercise').on(table.exerciseId, table.completedAt),
  ],
);

export const videos = sqliteTable(
  'Video',
  {
    id: id(),
    setId: words(),
    localUri: words(),
    remoteKey: text(),
    durationSec: real().notNull(),
    thumbnailKey: text(),
    uploadState: oneOf<Row<'Video'>['uploadState']>().notNull(),
    shareToken: text(),
    createdAt: words(),
    sizeBytes: integer().notNull(),
    mime: words(),
  },
  (table) => [
    index('Video_set').on(table.setId),
    index('Video_upload').on(table.uploadState),
    index('Video_created').on(table.createdAt),
  ],
);

export const savedMeets = sqliteTable('SavedMeet', { id: id(), meetId: words(), savedAt: words() });

export const entityTables = {
  User: users,
  Exercise: exercises,
  GymProfile: gymProfiles,
  Program: programs,
  Block: blocks,
  PlannedSession: plannedSessions,
  PlannedSet: plannedSets,
  Session: sessions,
  LoggedSet: loggedSets,
  Video: videos,
  SavedMeet: savedMeets,
} satisfies { [Name in EntityName]: { $inferSelect: Row<Name> } };

/** The stamp of each row's last write, kept after a delete. A seeded row has none: the oldest. */
export const rowVersions = sqliteTable(
  'RowVersion',
  {
    entity: oneOf<EntityName>().notNull(),
    rowId: words(),
    updatedAt: integer().notNull(),
    deleted: flag(),
    unsent: flag(),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.rowId] }),
    index('RowVersion_unsent')
      .on(table.updatedAt)
      .where(sql`unsent = 1`),
  ],
);

/** Derived from done sets on each device, and never synced. */
export const personalRecords = sqliteTable(
  'PersonalRecord',
  {
    setId: words(),
    kind: oneOf<'e1rm' | 'repMax'>().notNull(),
    exerciseId: words(),
    reps: integer(),
    weight: real().notNull(),
    achievedAt: words(),
    /** The best that it beat; null for an exercise's first. */
    previous: real(),
  },
  (table) => [
    primaryKey({ columns: [table.setId, table.kind] }),
    index('PersonalRecord_exercise').on(table.exerciseId, table.achievedAt),
  ],
);

/** Filled by triggers on LoggedSet: the exercise's records are out of date from `since` on. */
export const staleRecords = sqliteTable('StaleRecord', {
  exerciseId: text().primaryKey(),
  since: words(),
});

/** What belongs to this account on this device alone: a rest deadline, a half-made import. */
export const localValues = sqliteTable('LocalValue', {
  key: text().primaryKey(),
  value: json<unknown>().notNull(),
});
