import fc from 'fast-check';
import { expect, test } from 'vitest';
import { diffRows } from '../lists';
import { blocksOf, continueDraft, markBlock, reorderBlocks } from './blocks';
import { cellText, readCell } from './cells';
import { confirmAt, listDoubts, originsAt } from './doubts';
import { addDay, addRow, editRow, reorderAt, removeAt, repeatAt } from './edits';
import { rowAt, twinsOf } from './places';
import { draftOfPlan, EMPTY_PLAN, planOfDraft } from './plan';
import { templateDraft, TEMPLATE_KEYS } from './templates';

const sets = (count, fields = {}) =>
  Array.from({ length: count }, () => ({ isAmrap: false, ...fields }));
const lift = (name, list = sets(3, { reps: 5 })) => ({ name, exerciseId: name, sets: list });
const week = (name, block?) => ({
  block: block && { name: block, type: 'custom' },
  days: [{ name, exercises: [lift('squat')] }],
});
const only = (...exercises) => ({ weeks: [{ days: [{ exercises }] }] });
const outline = (draft) =>
  blocksOf(draft).map((b) => `${b.mark.name}: ${b.weeks.map((w) => w.days[0].name).join('')}`);
const first = { week: 0, day: 0, exercise: 0, row: 0 };
const type = (draft, place, column, text, unit = 'kg') =>
  editRow(draft, place, readCell(text, column, unit).apply);
const twoBlocks = { weeks: [week('a', 'Base'), week('b'), week('c', 'Peak'), week('d')] };

let ids = 0;
const context = { programId: 'p', unit: 'kg', newId: () => `id${++ids}`, maxLiftFor: (id) => id };
const stored = (draft, before = EMPTY_PLAN) => planOfDraft(draft, before, context);
const reopened = (plan) => draftOfPlan(plan, (id) => id);

test.each([
  ['sets', '5', '5'],
  ['reps', ' 8 - 10', '8–10'],
  ['reps', '5+', '5+'],
  ['reps', 'amrap', 'AMRAP'],
  ['reps', '', ''],
  ['percent', '72,5%', '72.5'],
  ['percent', '-10', '−10'],
  ['percent', '-0', '−0'],
  ['rpe', '8,5', '8.5'],
  ['load', '0', '0'],
])('typing into %s: "%s" reads "%s"', (column, text, shown) => {
  expect(cellText(rowAt(type(only(lift('squat')), first, column, text), first), column, 'kg')).toBe(
    shown,
  );
});

test.each([
  ['sets', ''],
  ['sets', '1e9'],
  ['sets', '51'],
  ['reps', '0'],
  ['reps', '999'],
  ['reps', '10-8'],
  ['reps', '5.5'],
  ['percent', '750'],
  ['percent', '-100'],
  ['rpe', '11'],
  ['load', '-50'],
  ['load', '1800'],
])('typing into %s: "%s" is refused', (column, text) => {
  expect(readCell(text, column, 'kg').fault).toMatch(/^Enter /);
});

test('a row being typed does not merge into the one above when they pass through equal', () => {
  const second = { ...first, row: 1 };
  const draft = type(
    type(addRow(only(lift('squat')), first), second, 'reps', '5'),
    second,
    'rpe',
    '8',
  );
  expect(rowAt(draft, first)).toHaveLength(3);
  expect(rowAt(draft, first)[0].targetRpe).toBeUndefined();
  expect(rowAt(draft, second)).toMatchObject([{ reps: 5, targetRpe: 8 }]);
});

test('an edit leaves other weeks as the same objects', () => {
  expect(type(twoBlocks, first, 'reps', '3').weeks[1]).toBe(twoBlocks.weeks[1]);
});

test('blocks survive their first week being moved, repeated or removed', () => {
  expect(outline(reorderAt(twoBlocks, { week: 0 }, [1, 2, 0, 3]))).toEqual([
    'Base: bc',
    'Peak: ad',
  ]);
  expect(outline(repeatAt(twoBlocks, { week: 2 }))).toEqual(['Base: ab', 'Peak: ccd']);
  expect(outline(removeAt(twoBlocks, { week: 2 }))).toEqual(['Base: ab', 'Peak: d']);
  expect(outline(reorderBlocks(twoBlocks, [1, 0]))).toEqual(['Peak: cd', 'Base: ab']);
  expect(outline(markBlock(twoBlocks, 2))).toEqual(['Base: abcd']);
});

test('a correction finds the second squat of other weeks, wherever it stands', () => {
  const days = [['squat', 'bench', 'squat'], ['row', 'Squat', 'bench', 'Squat'], ['squat']];
  const draft = {
    weeks: days.map((names) => ({ days: [{ exercises: names.map((n) => lift(n)) }] })),
  };
  expect(twinsOf(draft, { ...first, exercise: 2 })).toEqual([{ ...first, week: 1, exercise: 3 }]);
});

test('confirming a row clears its doubt and keeps its source', () => {
  const origin = { place: 'C7', text: '5x3', doubt: 'Sets and reps may be swapped.' };
  const draft = only(lift('squat', sets(5, { reps: 3, origin })));
  expect(listDoubts(draft)).toEqual([{ place: first, origin }]);
  expect(listDoubts(confirmAt(draft, first))).toEqual([]);
  expect(originsAt(confirmAt(draft, first), first)).toEqual([{ place: 'C7', text: '5x3' }]);
});

test('added weeks carry on the last block unless theirs has another name', () => {
  const add = (weeks, kept, from) => outline(continueDraft(twoBlocks, kept, { weeks }, from));
  expect(add([week('x')], 4, 0)).toEqual(['Base: ab', 'Peak: cdx']);
  expect(add([week('x', 'PEAK'), week('y', 'Taper')], 4, 0)).toEqual([
    'Base: ab',
    'Peak: cdx',
    'Taper: y',
  ]);
  expect(add([week('x', 'New'), week('y'), week('z')], 1, 1)).toEqual(['Base: a', 'New: yz']);
});

test.each(TEMPLATE_KEYS)('opening and saving %s untouched rewrites nothing', (key) => {
  const plan = stored(templateDraft(key));
  expect(stored(reopened(plan), plan)).toEqual(plan);
});

test('a load in pounds is stored in kg, and a change rewrites only its own sets', () => {
  const plan = stored({
    ...only(lift('squat', sets(2, { targetLoad: 225 })), lift('bench')),
    unit: 'lb',
  });
  expect(cellText(rowAt(reopened(plan), first), 'load', 'lb')).toBe('225');
  const edited = stored(type(reopened(plan), { ...first, exercise: 1 }, 'reps', '3', 'lb'), plan);
  expect(diffRows(plan.sets, edited.sets)).toMatchObject({
    changed: sets(3, { reps: 3 }),
    removedIds: [],
  });
});

test('empty days are not stored, and an impossible load is refused with its place', () => {
  expect(stored(addDay(only(lift('squat')), first)).sessions).toHaveLength(1);
  expect(() => stored(only(lift('squat', sets(1, { targetLoad: 1800 }))))).toThrow(
    'Week 1, day 1, squat',
  );
});

test('after any run of edits, no two stored rows share an id', () => {
  const index = fc.nat(3);
  const place = fc
    .array(index, { minLength: 1, maxLength: 4 })
    .map(([week, day, exercise, row]) => ({ week, day, exercise, row }));
  const edits = fc.array(
    fc.tuple(
      fc.constantFrom(reorderAt, removeAt, repeatAt),
      place,
      fc.uniqueArray(index, { minLength: 4 }),
    ),
  );
  const plan = stored(templateDraft('531'));
  fc.assert(
    fc.property(edits, (run) => {
      const after = stored(
        run.reduce((draft, [edit, at, to]) => edit(draft, at, to), reopened(plan)),
        plan,
      );
      const all = [...after.blocks, ...after.sessions, ...after.sets].map((row) => row.id);
      expect(new Set(all).size).toBe(all.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});
