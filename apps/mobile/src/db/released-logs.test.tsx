import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENTITY_NAMES } from '@powerlog/shared/entities';
import Database from 'better-sqlite3';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { files } from 'expo-sqlite';
import { ACCOUNT, openLog, renderApp, sqlite } from '~testing';
import { completeRow, createSyncLedger, currentStore, entityTables, read } from '.';

// A released database is never made again: later migrations are held to it.
const DUMP = readFileSync(join(__dirname, 'fixtures', 'log-1.0.0.sql'), 'utf8');

const released = () => new Database(':memory:').exec(DUMP);
const rowsOf = (database, table) => database.prepare(`select * from ${table} order by 1, 2`).all();

beforeEach(() => files.set(`log-${ACCOUNT.id}.db`, released()));

test("version 1.0.0's log keeps every row of every table, and each passes today's rules", async () => {
  const before = released();
  await openLog();

  const tables = before.prepare("select name from sqlite_master where type = 'table'").pluck();
  expect(tables.all()).toHaveLength(15);
  for (const table of tables.all()) {
    expect(rowsOf(before, table)).not.toEqual([]);
    expect(rowsOf(sqlite(), table)).toMatchObject(rowsOf(before, table));
  }
  for (const entity of ENTITY_NAMES) {
    const rows = await read((orm) => orm.select().from(entityTables[entity]));
    expect(rows.map((row) => completeRow(entity, row))).toEqual(rows);
  }
});

test("version 1.0.0's log syncs on from its cursor, with its unsent writes and deletes", async () => {
  await openLog();
  const ledger = createSyncLedger(currentStore());
  expect(await ledger.state()).toMatchObject({ cursor: '63.63.yI2Zaa_OGzTI' });
  const unsent = await ledger.unsent(100, []);
  expect(unsent.map(({ table, op }) => `${table}${op === 'delete' ? ' gone' : ''}`).sort()).toEqual(
    [...Array(4).fill('LoggedSet'), 'LoggedSet gone', 'Session'],
  );
});

test("version 1.0.0's open workout, half-typed weight and unsaved import come back", async () => {
  await renderApp();
  const weight = await screen.findByLabelText(/^Weight.*, Squat set 2$/);
  expect(weight.props.value).toBe('152.5');

  act(() => router.push('/import/preview'));
  expect(await screen.findByLabelText('Squat row 1 percent: 75')).toBeOnTheScreen();
});
