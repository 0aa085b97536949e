import { openLog, sqlite } from '~testing';
import { onTablesChanged, read, readRow, write } from '.';

const set = (id, more = {}) => ({
  id,
  sessionId: 's',
  exerciseId: 'squat',
  order: 1,
  status: 'done',
  weight: 102.05828325,
  reps: 5,
  ...more,
});
const versionOf = (id) => sqlite().prepare('select * from RowVersion where rowId = ?').get(id);

beforeEach(() => openLog());

test('a row and its unsent mark are written together or not at all', async () => {
  await write((tx) => tx.put('LoggedSet', set('kept')));
  const failing = write(async (tx) => {
    await tx.put('LoggedSet', set('lost'));
    throw new Error('Disk full');
  });
  await expect(failing).rejects.toThrow('Disk full');
  expect(versionOf('kept')).toMatchObject({ unsent: 1, deleted: 0 });
  expect(versionOf('lost')).toBeUndefined();
  expect(sqlite().prepare('select id, weight from LoggedSet').all()).toEqual([
    { id: 'kept', weight: 102.05828325 },
  ]);
});

test('a write that starts in the same tick as a failing one still commits', async () => {
  const failing = write(async (tx) => {
    await tx.put('LoggedSet', set('a'));
    await tx.put('LoggedSet', set('b', { reps: 999 }));
  });
  const completing = write((tx) => tx.put('LoggedSet', set('c')));
  await expect(failing).rejects.toThrow('LoggedSet.reps');
  await completing;
  expect(sqlite().prepare('select id from LoggedSet').all()).toEqual([{ id: 'c' }]);
});

test('saving a row untouched changes nothing and tells nobody', async () => {
  await write((tx) => tx.put('LoggedSet', set('a')));
  const before = versionOf('a');
  const heard = jest.fn();
  const stop = onTablesChanged(heard);
  await write((tx) => tx.patch('LoggedSet', 'a', { reps: 5 }));
  stop();
  expect(versionOf('a')).toEqual(before);
  expect(heard).not.toHaveBeenCalled();
});

test('a delete leaves a newer tombstone, and a late edit does not bring the row back', async () => {
  await write((tx) => tx.put('LoggedSet', set('a')));
  const { updatedAt } = versionOf('a');
  await write((tx) => tx.remove('LoggedSet', ['a']));
  await write((tx) => tx.patch('LoggedSet', 'a', { reps: 3 }));
  expect(await read((orm) => readRow(orm, 'LoggedSet', 'a'))).toBeNull();
  expect(versionOf('a')).toMatchObject({ deleted: 1, unsent: 1 });
  expect(versionOf('a').updatedAt).toBeGreaterThan(updatedAt);
});

test('seeded exercises have no stamp, so they never undo an edit from another device', () => {
  expect(sqlite().prepare('select count(*) n from Exercise').get().n).toBeGreaterThan(70);
  expect(versionOf('squat')).toBeUndefined();
});
