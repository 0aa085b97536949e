import type { Row } from '../entities';
import { groupBy, splitRuns, type Group } from '../lists';
import { MAX_WEIGHT_KG, toKg, type Unit } from '../units';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../vocabulary';
import { blocksOf, weeksOfBlocks, type DraftBlock } from './blocks';
import type { DraftDay, DraftExercise, DraftSet, ProgramDraft } from './draft';
import { BLANK_SET } from './set-rows';

/** A program's stored rows, each list in the program's order. */
export type Plan = {
  blocks: Row<'Block'>[];
  sessions: Row<'PlannedSession'>[];
  sets: Row<'PlannedSet'>[];
};

type PlanContext = {
  programId: string;
  /** For loads that name no unit, in a draft that names none either. */
  unit: Unit;
  newId: () => string;
  /** The lift whose max an exercise uses when the draft does not say. */
  maxLiftFor: (exerciseId: string) => string;
};

export const EMPTY_PLAN: Plan = { blocks: [], sessions: [], sets: [] };

/** Days with no exercise are rest, and are left out with any week or block that has nothing else. */
function trainingBlocks(draft: ProgramDraft): DraftBlock[] {
  return blocksOf(draft).flatMap((block) => {
    const weeks = block.weeks
      .map((week) => ({ days: week.days.filter((day) => day.exercises.length > 0) }))
      .filter((week) => week.days.length > 0);
    return weeks.length > 0 ? [{ ...block, weeks }] : [];
  });
}

function noteOf(...parts: (string | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join('\n').slice(0, MAX_NOTE_LENGTH);
}

type SetFields = Omit<Row<'PlannedSet'>, 'id' | 'plannedSessionId' | 'order'>;

function setsOf(exercise: DraftExercise, slot: number, context: PlanContext): SetFields[] {
  const { exerciseId, sets } = exercise;
  if (!exerciseId) throw new Error(`Choose an exercise for "${exercise.name}" before saving.`);
  const maxLift = exercise.maxExerciseId ?? context.maxLiftFor(exerciseId);
  return (sets.length > 0 ? sets : [BLANK_SET]).map((set, index) => ({
    exerciseId,
    slot,
    reps: set.reps ?? null,
    repsMax: set.repsMax ?? null,
    isAmrap: set.isAmrap,
    targetPercent: set.targetPercent ?? null,
    targetRpe: set.targetRpe ?? null,
    targetLoad:
      set.targetLoad === undefined ? null : toKg(set.targetLoad, set.unit ?? context.unit),
    stepOffset: set.stepOffset ?? 0,
    backoffPercent: set.backoffPercent ?? null,
    note: noteOf(index === 0 ? exercise.note : undefined, set.note),
    maxExerciseId: maxLift === exerciseId ? null : maxLift,
    isWarmup: set.isWarmup ?? false,
  }));
}

/** Rows keep the ids that they have in `stored`, so an edit rewrites only what it changed. */
export function planOfDraft(draft: ProgramDraft, stored: Plan, given: PlanContext): Plan {
  const context = { ...given, unit: draft.unit ?? given.unit };
  const storedSessions = new Map(stored.sessions.map((session) => [session.id, session]));
  const storedSets = groupBy(stored.sets, (set) => set.plannedSessionId);
  const plan: Plan = { blocks: [], sessions: [], sets: [] };

  function addDay(day: DraftDay, at: { blockId: string; week: number; day: number }): void {
    const id = day.plannedSessionId ?? context.newId();
    const { scheduledDate = null, isSkipped = false } = storedSessions.get(id) ?? {};
    const name = (day.name ?? '').slice(0, MAX_NAME_LENGTH);
    plan.sessions.push({ id, ...at, scheduledDate, isSkipped, name, note: noteOf(day.note) });
    day.exercises
      .flatMap((exercise, slot) => setsOf(exercise, slot, context))
      .forEach((fields, order) => {
        if ((fields.targetLoad ?? 0) > MAX_WEIGHT_KG) {
          const place = `Week ${at.week}, day ${at.day}, ${day.exercises[fields.slot]?.name}`;
          throw new Error(`${place} has a load over ${MAX_WEIGHT_KG} kg.`);
        }
        const setId = storedSets.get(id)?.[order]?.id ?? context.newId();
        plan.sets.push({ id: setId, plannedSessionId: id, order, ...fields });
      });
  }

  let week = 0;
  trainingBlocks(draft).forEach(({ mark, weeks }, order) => {
    const blockId = mark.id ?? context.newId();
    const name = mark.name.slice(0, MAX_NAME_LENGTH);
    plan.blocks.push({ id: blockId, programId: context.programId, name, order, type: mark.type });
    for (const { days } of weeks) {
      week += 1;
      days.forEach((day, index) => addDay(day, { blockId, week, day: index + 1 }));
    }
  });
  return plan;
}

/** Loads stay in kg, so that one left untouched is saved exactly as it was. */
function draftSetOf(set: Row<'PlannedSet'>): DraftSet {
  return {
    reps: set.reps ?? undefined,
    repsMax: set.repsMax ?? undefined,
    isAmrap: set.isAmrap,
    targetPercent: set.targetPercent ?? undefined,
    targetRpe: set.targetRpe ?? undefined,
    targetLoad: set.targetLoad ?? undefined,
    unit: set.targetLoad === null ? undefined : 'kg',
    stepOffset: set.stepOffset || undefined,
    backoffPercent: set.backoffPercent ?? undefined,
    isWarmup: set.isWarmup || undefined,
    note: set.note || undefined,
  };
}

/** One workout's sets, split by the exercise's place in the day. */
export function slotsOf<T extends { slot: number; exerciseId: string }>(
  sets: readonly T[],
): Group<T>[] {
  return splitRuns(
    sets,
    (set, first) => set.slot === first.slot && set.exerciseId === first.exerciseId,
  );
}

export function weeksOf<T extends { week: number }>(sessions: readonly T[]): Group<T>[] {
  return splitRuns(sessions, (session, first) => session.week === first.week);
}

export function draftOfPlan(plan: Plan, nameOf: (exerciseId: string) => string): ProgramDraft {
  const sets = groupBy(plan.sets, (set) => set.plannedSessionId);
  const sessions = groupBy(plan.sessions, (session) => session.blockId);
  const dayOf = (session: Row<'PlannedSession'>): DraftDay => ({
    plannedSessionId: session.id,
    name: session.name || undefined,
    note: session.note || undefined,
    exercises: slotsOf(sets.get(session.id) ?? []).map((slot) => ({
      name: nameOf(slot[0].exerciseId),
      exerciseId: slot[0].exerciseId,
      maxExerciseId: slot[0].maxExerciseId ?? slot[0].exerciseId,
      sets: slot.map(draftSetOf),
    })),
  });
  const blocks = plan.blocks.map(({ id, name, type }) => ({
    mark: { id, name, type },
    weeks: weeksOf(sessions.get(id) ?? []).map((week) => ({ days: week.map(dayOf) })),
  }));
  return { weeks: weeksOfBlocks(blocks) };
}
