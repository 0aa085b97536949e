import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD, type TestAccount } from '../testing/client';
import { startStandIn, type StandIn } from '../testing/stand-in';
import { deletionOf, pullAll, setChange, sync } from '../testing/sync-client';
import { deleteSyncedRow } from './delete-row';
import { push } from './push';

const HOUR = 3_600_000;

let api: StandIn;
let lifter: TestAccount;
beforeAll(async () => {
  api = await startStandIn();
});
beforeEach(async () => {
  lifter = await api.signUp();
});
afterAll(() => api.close());

const sets = (count, prefix = 's') =>
  Array.from({ length: count }, (_, index) => setChange(`${prefix}${index}`));
const weights = async (client = lifter) =>
  (await pullAll(client)).rows.map((row) => row.payload?.weight ?? 'deleted');

describe('taking changes', () => {
  it("accepts a row of every entity with only the specification's fields", async () => {
    const at = '2026-03-02T18:00:00+02:00';
    const payloads = {
      User: { email: lifter.email, unit: 'lb', restSeconds: 180, createdAt: at },
      Exercise: { name: 'Pin squat', category: 'squat', isMain: false },
      Program: { name: 'Peak', source: 'custom', status: 'draft', trainingMaxes: { squat: 200 } },
      Block: { programId: 'p', name: 'Base', order: 0, type: 'accumulation' },
      PlannedSession: { blockId: 'b', week: 1, day: 1 },
      PlannedSet: { plannedSessionId: 'd', exerciseId: 'squat', order: 0, reps: 5, isAmrap: false },
      Session: { startedAt: at, state: 'finished' },
      LoggedSet: setChange('x').payload,
      Video: { setId: 'x', localUri: 'v.mp4', durationSec: 9, uploadState: 'local', createdAt: at },
      GymProfile: {
        name: 'Home',
        unit: 'kg',
        bars: [{ name: 'Bar', weight: 20 }],
        plates: [{ weight: 25, pairs: 2 }],
        collarWeight: 0,
      },
      SavedMeet: { meetId: 'm', savedAt: at },
    };
    const changes = Object.entries(payloads).map(([table, payload]) => ({
      ...setChange('x'),
      table,
      payload,
    }));
    const reply = await sync(lifter, changes);
    expect(reply.refused).toEqual([]);
    expect(reply.rows).toHaveLength(changes.length);
    expect(reply.rows.find((row) => row.table === 'Session').payload.startedAt).toBe(
      '2026-03-02T16:00:00.000Z',
    );
  });

  it('refuses each bad change alone, and names its fault', async () => {
    const good = setChange('good');
    const reply = await sync(lifter, [
      setChange('a', { reps: 999 }),
      { ...setChange('b'), table: 'constructor' },
      setChange('nul\u0000'),
      { ...setChange('c'), op: 'upsert' },
      { ...setChange('d'), updatedAt: 'today' },
      { ...setChange('e'), payload: null },
      good,
    ]);
    expect(reply.accepted).toEqual([good.id]);
    expect(reply.refused.map(({ reason }) => reason.split(':')[0])).toEqual([
      'LoggedSet.reps',
      'table',
      'rowId',
      'op',
      'updatedAt',
      'LoggedSet',
    ]);
  });

  it('keeps any text of a note, and RPE 8.5', async () => {
    const fields = { note: 'a\u0000b \ud83d "é" \\u0000 🏋️', rpe: 8.5, rir: 1.5 };
    await sync(lifter, [setChange('"a"\\', fields)]);
    expect((await pullAll(lifter)).rows).toMatchObject([{ rowId: '"a"\\', payload: fields }]);
  });

  it.each([
    [{ cursor: null, changes: sets(501) }, 'changes: A request holds up to 500 changes.'],
    [{ cursor: 'nonsense' }, 'cursor: not one that this server gave. Send null to start over.'],
  ])('refuses a malformed request whole', async (body, error) => {
    const reply = await lifter.send('POST', '/sync', body);
    expect([reply.status, await reply.json()]).toEqual([400, { error }]);
    expect(await weights()).toEqual([]);
  });

  it('keeps apart two accounts that use one row id', async () => {
    const rival = await api.signUp();
    await sync(lifter, [setChange('s')]);
    const { cursor } = await sync(rival, [deletionOf(setChange('s'))]);
    expect(await weights()).toEqual([180]);
    expect((await sync(lifter, [], cursor)).rows).toMatchObject([{ deleted: false }]);
  });

  it("finds a row by its key, also for an account that the table's statistics do not know", async () => {
    const veteran = await api.signUp();
    for (const batch of 'abcd') await sync(veteran, sets(500, batch));
    await api.db.execute(sql`analyze synced_row`);
    await sync(lifter, sets(500));
    const entriesRead = await api.db.transaction(async (tx) => {
      const count = async () => {
        const index = sql`'synced_row_position'::regclass`;
        const { rows } = await tx.execute(sql`select pg_stat_get_xact_tuples_returned(${index}) n`);
        return Number(rows[0].n);
      };
      const before = await count();
      await push(tx, lifter.id, [
        { table: 'LoggedSet', rowId: 'new', payload: null, updatedAt: 1 },
      ]);
      return (await count()) - before;
    });
    expect(entriesRead).toBe(0);
  });

  it("erases a deleted account's rows", async () => {
    await sync(lifter, [setChange('s', {}, Date.now() + HOUR)]);
    await lifter.send('DELETE', '/account', { password: TEST_PASSWORD });
    for (const table of ['synced_row', 'sync_commit', 'clamped_write', 'auth_session']) {
      const left = sql`select 1 from ${sql.identifier(table)} where user_id = ${lifter.id}`;
      expect((await api.db.execute(left)).rows).toEqual([]);
    }
  });
});

describe('last write wins', () => {
  it('changes nothing when five sets are sent again after a lost reply', async () => {
    const changes = sets(5);
    const { cursor } = await sync(lifter, changes);
    const again = await sync(lifter, changes, cursor);
    expect(again).toMatchObject({ accepted: changes.map(({ id }) => id), rows: [], cursor });
    expect(await weights()).toHaveLength(5);
  });

  it('accepts a change that loses, and sends the winner back', async () => {
    const { cursor } = await sync(lifter, [setChange('s', { weight: 200 }, 2000)]);
    const stale = deletionOf(setChange('s'), 1000);
    expect(await sync(lifter, [stale], cursor)).toMatchObject({
      accepted: [stale.id],
      rows: [{ payload: { weight: 200 } }],
    });
  });

  it('brings a deleted set back for a later edit, but never a deleted video', async () => {
    const payload = {
      setId: 's',
      localUri: 'v.mp4',
      durationSec: 9,
      uploadState: 'uploaded',
      createdAt: '2026-03-02T16:00:00Z',
    };
    const edits = [setChange('s'), { ...setChange('v'), table: 'Video', payload }];
    await sync(lifter, [deletionOf(edits[0], 1000)]);
    await deleteSyncedRow(api.db, lifter.id, 'Video', 'v');
    const later = edits.map((edit) => ({ ...edit, updatedAt: Date.now() + HOUR }));
    await sync(lifter, later);
    expect(await weights()).toEqual(['deleted', 180]);
  });

  it('lets a later edit beat a clock that runs ahead, and its replay too', async () => {
    const ahead = setChange('s', { weight: 100 }, Date.now() + HOUR);
    await sync(lifter, [ahead]);
    await sleep(5);
    await sync(lifter, [setChange('s', { weight: 110 })]);
    await sleep(5);
    await sync(lifter, [{ ...ahead, id: 'resent' }]);
    expect(await weights()).toEqual([110]);
  });
});

describe('the cursor', () => {
  it('delivers thousands of rows of one table across pages, each once', async () => {
    for (const batch of 'abcde') await sync(lifter, sets(500, batch));
    const first = await sync(lifter, []);
    expect(first.more).toBe(true);
    const rest = await pullAll(lifter, first.cursor);
    const ids = [...first.rows, ...rest.rows].map((row) => row.rowId);
    expect([ids.length, new Set(ids).size]).toEqual([2500, 2500]);
  });

  it('ends a page early when its rows are large, and skips none', async () => {
    const note = '重'.repeat(2000);
    for (const batch of 'ab') {
      await sync(
        lifter,
        sets(500, batch).map(({ rowId }) => setChange(rowId, { note })),
      );
    }
    expect((await sync(lifter, [])).rows.length).toBeLessThan(1000);
    expect((await pullAll(lifter)).rows).toHaveLength(1000);
  });

  it('skips no row while many writers commit at once', async () => {
    let writing = true;
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let turn = 0; turn < 10; turn++) {
        await sync(lifter, sets(writer % 2 ? 1 : 20, `${writer}-${turn}-`));
      }
    });
    const written = Promise.all(writers).finally(() => (writing = false));
    const seen = new Set();
    let cursor = null;
    for (let isLast = false; !isLast;) {
      isLast = !writing;
      const pulled = await pullAll(lifter, cursor);
      for (const row of pulled.rows) seen.add(row.rowId);
      cursor = pulled.cursor;
    }
    await written;
    expect(seen.size).toBe(4 * 10 * 21);
  });

  it('notices a restore, even once other devices have written past the old position', async () => {
    await sync(lifter, sets(2, 'kept'));
    const { cursor } = await sync(lifter, sets(3, 'lost'));
    for (const table of ['synced_row', 'sync_commit']) {
      await api.db.execute(
        sql`delete from ${sql.identifier(table)} where user_id = ${lifter.id} and position > 2`,
      );
    }
    await sync(lifter, sets(3, 'new'));
    const reply = await sync(lifter, [], cursor);
    expect([reply.restored, reply.rows.length]).toEqual([true, 5]);
    expect((await sync(lifter, [], reply.cursor)).restored).toBe(false);
  });
});
