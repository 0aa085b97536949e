import { join } from 'node:path';
import { checkPayload, ENTITY_NAMES } from '@powerlog/shared/entities';
import { expect, it, onTestFinished } from 'vitest';
import { clientOf, TEST_PASSWORD } from '../testing/client';
import { startStandIn } from '../testing/stand-in';
import { pullAll, sync } from '../testing/sync-client';
import { restore } from './restore';

// A released backup is never made again: later migrations are held to it.
const FILE = join(import.meta.dirname, 'fixtures', 'backup-1.0.0.tar.gz');
const CURSOR = '63.63.yI2Zaa_OGzTI';
const SHARE_TOKEN = 'y5bmfIAuEtYCn6SfPde5oN2AQR2uUtWt';

it("opens version 1.0.0's backup whole: account, rows, cursor, clip and meets", async () => {
  const api = await startStandIn();
  onTestFinished(api.close);
  await restore(api.db, api.settings, FILE, {});

  const credentials = { email: 'lifter@example.com', password: TEST_PASSWORD };
  const { token } = await (await api.send('POST', '/auth/login', credentials)).json();
  const lifter = clientOf(api.url, token);
  const { rows } = await pullAll(lifter);
  const standing = rows.filter((row) => !row.deleted);
  expect([rows.length, standing.length]).toEqual([63, 62]);
  expect(new Set(standing.map((row) => row.table)).size).toBe(11);
  for (const { table, payload } of standing) {
    expect(ENTITY_NAMES).toContain(table);
    expect(checkPayload(table, payload)).toMatchObject({ payload });
  }
  expect(await sync(lifter, [], CURSOR)).toMatchObject({ restored: false, rows: [] });

  const clip = await api.send('GET', `/s/${SHARE_TOKEN}/content`);
  expect(await clip.text()).toBe('the bytes of a clip');

  const { meets } = await (await lifter.send('GET', '/meets?status=completed')).json();
  const { entries } = await (await lifter.send('GET', `/meets/${meets[0].id}/entries`)).json();
  expect([meets.length, entries.length]).toEqual([2, 5]);
});
