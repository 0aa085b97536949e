import type { EntityName, NewRow, Row } from '@powerlog/shared/entities';
import { diffRows } from '@powerlog/shared/lists';
import {
  continueDraft,
  copyOfDraft,
  EMPTY_PLAN,
  planOfDraft,
  trainedWeeks,
  withDates,
  type Plan,
  type ProgramDraft,
} from '@powerlog/shared/programs';
import type { Unit } from '@powerlog/shared/units';
import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import { completeRow, exercises, type Transaction } from '@/db';
import { newId } from '@/platform/ids';
import { settleStatus } from './program-status';
import {
  draftOfProgram,
  readStoredProgram,
  requireOutline,
  type StoredProgram,
} from './read-program';

type Program = Row<'Program'>;

export type SaveOptions = Pick<Program, 'source'> &
  Partial<
    Pick<Program, 'templateKey' | 'maxKind' | 'loadSource' | 'note' | 'startDate' | 'trainingDays'>
  > & {
    /** For loads that name none. */
    unit: Unit;
    /** Kilograms by exercise id. A program that is added to keeps the maxes it has. */
    maxes?: Record<string, number>;
    into?: {
      programId: string;
      mode: 'append' | 'replaceUntrained';
      /** The draft's first week to take, from 0. */
      firstWeek?: number;
    };
  };

function nameOf(draft: ProgramDraft): string {
  return draft.name?.trim().slice(0, MAX_NAME_LENGTH) || 'My program';
}

async function writeChanges<Name extends EntityName>(
  tx: Transaction,
  entity: Name,
  before: Row<Name>[],
  after: Row<Name>[],
): Promise<void> {
  const { changed, removedIds } = diffRows(before, after);
  await tx.put(entity, changed as NewRow<Name>[]);
  await tx.remove(entity, removedIds);
}

async function writePlan(
  tx: Transaction,
  program: Program,
  draft: ProgramDraft,
  unit: Unit,
  stored?: StoredProgram,
): Promise<void> {
  const lenders = await tx.orm
    .select({ id: exercises.id, lender: exercises.maxExerciseId })
    .from(exercises);
  const lenderOf = new Map(lenders.map(({ id, lender }) => [id, lender]));
  const maxLiftFor = (id: string): string =>
    program.trainingMaxes[id] ? id : (lenderOf.get(id) ?? id);

  const before: Plan = stored ?? EMPTY_PLAN;
  const plan = planOfDraft(draft, before, { programId: program.id, unit, newId, maxLiftFor });
  if (plan.sets.length === 0) throw new Error('Add an exercise before saving.');
  const { startDate, trainingDays } = program;
  const sessions = startDate
    ? withDates(plan.sessions, stored?.finishedIds ?? new Set(), { startDate, trainingDays })
    : plan.sessions;

  await writeChanges(tx, 'Block', before.blocks, plan.blocks);
  await writeChanges(tx, 'PlannedSession', before.sessions, sessions);
  await writeChanges(tx, 'PlannedSet', before.sets, plan.sets);
}

async function rewrite(
  tx: Transaction,
  stored: StoredProgram,
  draft: ProgramDraft,
  { unit, maxes }: Pick<SaveOptions, 'unit' | 'maxes'>,
): Promise<void> {
  const changes = { name: nameOf(draft), trainingMaxes: { ...stored.program.trainingMaxes } };
  for (const [id, kg] of Object.entries(maxes ?? {})) changes.trainingMaxes[id] ??= kg;
  const program = { ...stored.program, ...changes };
  await tx.patch('Program', program.id, changes);
  await writePlan(tx, program, draft, unit, stored);
  await settleStatus(tx, program);
}

/** Stores an edited program. Days that it kept stay finished or skipped. */
export async function saveEdits(
  tx: Transaction,
  programId: string,
  draft: ProgramDraft,
  unit: Unit,
): Promise<void> {
  const stored = await readStoredProgram(tx.orm, await requireOutline(tx.orm, programId));
  await rewrite(tx, stored, draft, { unit });
}

/** Stores a draft as a new program, or adds its weeks to one. Gives the program's id. */
export async function saveDraft(
  tx: Transaction,
  draft: ProgramDraft,
  options: SaveOptions,
): Promise<string> {
  const { into, unit, maxes, ...fields } = options;
  const fresh = copyOfDraft(draft);
  if (!into) {
    const program = completeRow('Program', {
      ...fields,
      id: newId(),
      name: nameOf(draft),
      status: 'draft',
      trainingMaxes: maxes,
      createdAt: new Date().toISOString(),
    });
    await tx.put('Program', program);
    await writePlan(tx, program, fresh, unit);
    return program.id;
  }

  const { programId, mode, firstWeek = 0 } = into;
  if (
    !fresh.weeks.slice(firstWeek).some(({ days }) => days.some((day) => day.exercises.length > 0))
  ) {
    throw new Error('There are no weeks to add.');
  }
  const stored = await readStoredProgram(tx.orm, await requireOutline(tx.orm, programId));
  const kept = mode === 'append' ? Infinity : trainedWeeks(stored.sessions, stored.loggedIds);
  await rewrite(tx, stored, continueDraft(draftOfProgram(stored), kept, fresh, firstWeek), options);
  return programId;
}
