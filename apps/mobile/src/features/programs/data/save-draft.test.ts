import { removeAt, reorderAt, repeatAt, templateDraft } from '@powerlog/shared/programs';
import { openLog, sqlite } from '~testing';
import { read, write } from '@/db';
import {
  activateProgram,
  archiveProgram,
  deleteProgram,
  setSkipped,
  settleProgram,
} from './program-status';
import { readPlannedWorkout } from './read-planned-workout';
import {
  draftOfProgram,
  readActiveProgram,
  readStoredProgram,
  requireOutline,
} from './read-program';
import { saveDraft, saveEdits } from './save-draft';

const CALENDAR = { startDate: '2027-03-01', trainingDays: [1] };
const OPTIONS = { source: 'import', unit: 'kg' } as const;

const weekOf = (name, exerciseId = 'squat', set = { reps: 5, targetPercent: 75 }) => ({
  days: [
    { name, exercises: [{ name: exerciseId, exerciseId, sets: [{ isAmrap: false, ...set }] }] },
  ],
});
const draftOf = (names) => ({ weeks: [...names].map((name) => weekOf(name)) });
const save = (draft, options = {}) =>
  write((tx) => saveDraft(tx, draft, { ...OPTIONS, ...options }));
const load = (id) => read(async (orm) => readStoredProgram(orm, await requireOutline(orm, id)));
const all = (query) => sqlite().prepare(query).all();
const days = async (id) =>
  (await load(id)).sessions.map((s) => `${s.name}${Number(s.scheduledDate?.slice(8))}`).join(' ');

async function activeProgram(names) {
  const id = await save(draftOf(names), { maxes: { squat: 200 } });
  await write((tx) => activateProgram(tx, id, 1, CALENDAR));
  return load(id);
}

const finish = (plannedSessionId) =>
  write(async (tx) => {
    const { session, sets } = await readPlannedWorkout(tx.orm, plannedSessionId);
    const id = `log-${plannedSessionId}`;
    await tx.put('Session', {
      ...session,
      id,
      startedAt: '2027-03-01T10:00:00Z',
      state: 'finished',
    });
    await tx.put('LoggedSet', {
      ...sets[0],
      id,
      sessionId: id,
      weight: 150,
      reps: 5,
      status: 'done',
    });
    await settleProgram(tx, plannedSessionId);
  });

beforeEach(() => openLog());

test('a draft that fails in its last week stores nothing', async () => {
  const draft = { weeks: [weekOf('a'), weekOf('b', 'squat', { targetRpe: 70 })] };
  await expect(save(draft)).rejects.toThrow('targetRpe');
  expect(all('select id from Program union select id from PlannedSession')).toEqual([]);
});

test('a variation borrows its main lift’s max unless it was given its own', async () => {
  const maxes = { squat: 200, 'front-squat': 140 };
  const { sessions } = await load(
    await save({ weeks: [weekOf('a', 'paused-squat'), weekOf('b', 'front-squat')] }, { maxes }),
  );
  const maxOf = async ({ id }) =>
    (await read((orm) => readPlannedWorkout(orm, id))).sets[0].target.max;
  expect(await Promise.all(sessions.map(maxOf))).toEqual([200, 140]);
});

test('saving an untouched program marks no row for sync', async () => {
  const id = await save(templateDraft('candito-6-week'));
  sqlite().exec('update RowVersion set unsent = 0');
  const draft = draftOfProgram(await load(id));
  await write((tx) => saveEdits(tx, id, draft, 'lb'));
  expect(all('select * from RowVersion where unsent')).toEqual([]);
});

test('a trained day stays trained when moved, and its copy is not', async () => {
  const { program, sessions } = await activeProgram('abc');
  await finish(sessions[0].id);
  const edited = reorderAt(
    repeatAt(draftOfProgram(await load(program.id)), { week: 0 }),
    { week: 0 },
    [2, 0, 1, 3],
  );
  await write((tx) => saveEdits(tx, program.id, edited, 'kg'));
  const after = await load(program.id);
  expect(await days(program.id)).toBe('b1 a8 a15 c22');
  expect(after.sessions.map(({ id }) => after.finishedIds.has(id))).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('editing or deleting a program leaves logged history as it was', async () => {
  const { program, sessions } = await activeProgram('ab');
  await finish(sessions[0].id);
  const history = () => [all('select * from Session'), all('select * from LoggedSet')];
  const before = history();
  const edited = removeAt(draftOfProgram(await load(program.id)), { week: 0 });
  await write((tx) => saveEdits(tx, program.id, edited, 'kg'));
  await write((tx) => deleteProgram(tx, program.id));
  expect(history()).toEqual(before);
  expect(
    all('select id from Block union select id from PlannedSession union select id from PlannedSet'),
  ).toEqual([]);
});

test('a revised file replaces only untrained weeks, and keeps the lifter’s maxes', async () => {
  const { program, sessions } = await activeProgram('abc');
  await finish(sessions[0].id);
  const into = { programId: program.id, mode: 'replaceUntrained', firstWeek: 1 };
  await save(draftOf('wxyz'), { into, maxes: { squat: 100, deadlift: 250 } });
  expect(await days(program.id)).toBe('a1 x8 y15 z22');
  expect((await load(program.id)).program.trainingMaxes).toEqual({ squat: 200, deadlift: 250 });
  await expect(save(draftOf('w'), { into })).rejects.toThrow('no weeks to add');
});

test('a program completes with its last workout, and next week’s file reopens it', async () => {
  const { program, sessions } = await activeProgram('ab');
  await finish(sessions[0].id);
  await write((tx) => setSkipped(tx, sessions[1].id, true));
  expect((await load(program.id)).program.status).toBe('completed');
  await save(draftOf('c'), { into: { programId: program.id, mode: 'append' } });
  expect((await load(program.id)).program.status).toBe('active');
  expect(await days(program.id)).toBe('a1 b8 c15');
});

test('of two programs activated on two devices the later wins, and the other never returns', async () => {
  const [earlier, later] = [await activeProgram('a'), await activeProgram('b')];
  await write((tx) =>
    tx.patch('Program', earlier.program.id, {
      status: 'active',
      activatedAt: '2020-01-01T00:00:00Z',
    }),
  );
  expect((await read(readActiveProgram)).id).toBe(later.program.id);
  await write((tx) => archiveProgram(tx, later.program.id));
  expect(await read(readActiveProgram)).toBeNull();
});
