import type { ColumnRole, RowRole } from '@powerlog/shared/import';

export const COLUMN_ROLE_WORDS: Record<ColumnRole, string> = {
  exercise: 'Exercise',
  sets: 'Sets',
  reps: 'Reps',
  load: 'Load',
  percent: 'Percent',
  rpe: 'RPE',
  rir: 'RIR',
  scheme: 'Sets × reps',
  week: 'Week',
  day: 'Day',
  block: 'Block',
  setNumber: 'Set number',
  note: 'Note',
  ignore: 'Ignore',
};

export const ROW_ROLE_WORDS: Record<RowRole, { title: string; detail: string }> = {
  week: { title: 'Week', detail: 'A new week starts here' },
  day: { title: 'Day', detail: 'A new day starts here' },
  block: { title: 'Block', detail: 'A new block starts here' },
  ignore: { title: 'Ignore', detail: 'This is not training' },
};
