import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { TestAccount } from '../testing/client';
import { startStandIn, type StandIn } from '../testing/stand-in';
import { openMeetFile } from './file/read-meet-file';
import { loadMeets, type LoadOptions } from './load-meets';
import { writeSampleMeets } from './samples';
import { meetEntries, meets } from './schema';

let server: StandIn;
let lifter: TestAccount;
beforeAll(async () => {
  server = await startStandIn();
  lifter = await server.signUp();
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.db.delete(meetEntries);
  await server.db.delete(meets);
});

async function load(lines: string[], options?: LoadOptions) {
  const path = join(server.settings.dataDir, 'meets.csv');
  await writeFile(path, lines.join('\n'));
  return loadMeets(server.db, await openMeetFile(path), options);
}
const get = async (path: string) => (await lifter.send('GET', path)).json();
const namesAt = async (query: string) =>
  (await get(`/meets?${query}`)).meets.map((meet) => meet.name);
async function liftersAt(search: string, query = '') {
  const [meet] = (await get(`/meets?q=${search}`)).meets;
  const { entries } = await get(`/meets/${meet.id}/entries?${query}`);
  return entries.map((entry) => entry.lifterName);
}

const RESULTS =
  'Name,Sex,Division,WeightClassKg,BodyweightKg,TotalKg,Federation,Date,MeetTown,MeetName';
const CUP = 'SAMPLE-A,2024-05-01,Wrocław,Spring Cup';
const OPEN = 'SAMPLE-B,2023-09-09,Leeds,Autumn Open';
const ROWS = [
  `Heavy,M,Open,120+,150,800,${CUP}`,
  `Elsewhere,M,Open,93,90,600,${OPEN}`,
  `Light,F,Open,63,60,500,${CUP}`,
  `Bombed,M,Open,120+,130,,${CUP}`,
  `Unweighed,M,Juniors,120,,700,${CUP}`,
];
const UPCOMING = 'Id,Name,Federation,Date,Town';

describe('loading', () => {
  test('a meet whose rows lie in several batches keeps them all, also when loaded again', async () => {
    const rows = Array.from(
      { length: 4500 },
      (_, n) => `Twin,M,Open,93,90,600,${n % 2 ? CUP : OPEN}`,
    );
    await load([RESULTS, ...rows]);
    expect(await load([RESULTS, ...rows])).toMatchObject({ meets: 2, rows: 4500 });
    expect(await liftersAt('cup')).toHaveLength(2250);
  });

  test('a corrected file replaces its meets’ entries, keeps their ids and leaves other meets', async () => {
    await load([RESULTS, ...ROWS]);
    const before = await get('/meets');
    await load([RESULTS, `Corrected,M,Open,93,90,600,${CUP}`]);
    expect(await get('/meets')).toEqual(before);
    expect([await liftersAt('cup'), await liftersAt('open')]).toEqual([
      ['Corrected'],
      ['Elsewhere'],
    ]);
  });

  test('a file that breaks off after a stored batch changes nothing', async () => {
    await load([RESULTS, ...ROWS]);
    const many = Array(2500).fill(`New,M,Open,93,90,600,${CUP}`);
    await expect(load([RESULTS, ...many, '"Cut off'])).rejects.toThrow('quote');
    expect(await liftersAt('cup')).toHaveLength(4);
  });

  test('filters by date and federation, and counts bad rows', async () => {
    const bad: number[] = [];
    const options = {
      from: '2024-05-01',
      onBadRow: ({ line }: { line: number }) => bad.push(line),
    };
    expect(await load([RESULTS, ...ROWS, 'Nobody'], options)).toMatchObject({
      rows: 4,
      filteredOut: 1,
      bad: 1,
    });
    expect(bad).toEqual([7]);
    expect(await load([RESULTS, ...ROWS], { federations: ['sample-b'] })).toMatchObject({
      rows: 1,
    });
    await expect(load([RESULTS])).rejects.toThrow('no row');
  });

  test('results complete an upcoming meet under its id, and the old list does not undo that', async () => {
    const list = [UPCOMING, ',Spring Cup,SAMPLE-A,2024-05-01,Wrocław'];
    await load(list);
    const [{ id }] = (await get('/meets')).meets;
    await load([RESULTS, ...ROWS]);
    await load(list);
    expect(await get(`/meets/${id}`)).toMatchObject({ status: 'completed' });
    expect(await liftersAt('cup')).toHaveLength(4);
  });

  test('a moved meet is updated, and pruning removes a cancelled one', async () => {
    await load([
      UPCOMING,
      '1,Moved,SAMPLE-A,2999-01-01,Leeds',
      '2,Cancelled,SAMPLE-A,2999-02-01,York',
    ]);
    const [{ id }] = (await get('/meets?q=moved')).meets;
    await expect(
      load([UPCOMING, '1,Moved,SAMPLE-A,2999-03-01,Hull', '2,Cancelled,SAMPLE-A,soon,York'], {
        prune: true,
      }),
    ).rejects.toThrow('bad rows');
    await load([UPCOMING, '1,Moved,SAMPLE-A,2999-03-01,Hull'], { prune: true });
    expect((await get('/meets')).meets).toMatchObject([{ id, date: '2999-03-01', town: 'Hull' }]);
  });
});

describe('GET /meets', () => {
  test('searches, filters, and takes empty parameters as no filter', async () => {
    await load([RESULTS, ...ROWS]);
    expect(await namesAt('status=&q=&federation=&from=')).toEqual(['Spring Cup', 'Autumn Open']);
    expect(await namesAt('q=WROCLAW+spr')).toEqual(['Spring Cup']);
    expect(await namesAt(`q=${encodeURIComponent("leeds & !(':*%")}`)).toEqual(['Autumn Open']);
    expect(await namesAt('federation=sample-b')).toEqual(['Autumn Open']);
    expect(await namesAt('from=2024-05-01&to=2024-05-01')).toEqual(['Spring Cup']);
    expect(await get('/meets/federations')).toEqual({ federations: ['SAMPLE-A', 'SAMPLE-B'] });
  });

  test('a meet whose day has passed is no longer upcoming', async () => {
    await load([UPCOMING, ',Later,A,2999-02-01,', ',Past,A,2020-01-01,', ',Sooner,A,2999-01-01,']);
    expect(await namesAt('status=upcoming')).toEqual(['Sooner', 'Later']);
  });

  test.each(['upcoming', 'completed'])(
    'pages through every %s sample meet once',
    async (status) => {
      const options = { today: new Date(), completedMeets: 7, upcomingMeets: 7, entriesPerMeet: 5 };
      for (const path of Object.values(await writeSampleMeets(server.settings.dataDir, options))) {
        expect(await loadMeets(server.db, await openMeetFile(path))).toMatchObject({
          meets: 7,
          bad: 0,
        });
      }
      const paged = [];
      for (let after = ''; after !== null;) {
        const page = await get(`/meets?status=${status}&limit=3&after=${after}`);
        paged.push(...page.meets.map((meet) => meet.name));
        after = page.next;
      }
      expect(paged).toHaveLength(7);
      expect(paged).toEqual(await namesAt(`status=${status}`));
    },
  );

  test.each([
    'status=soon',
    'from=2024-02-30',
    'from=0000-01-01',
    'after=nonsense',
    'limit=0',
    'federation=%00',
  ])('%s is refused by name', async (query) => {
    const reply = await lifter.send('GET', `/meets?${query}`);
    expect([reply.status, await reply.json()]).toEqual([
      400,
      { error: expect.stringContaining(query.split('=')[0]!) },
    ]);
  });
});

describe('GET /meets/:id/entries', () => {
  beforeEach(async () => void (await load([RESULTS, ...ROWS])));

  test('sorts by total or score, with lifters who have none last', async () => {
    expect(await liftersAt('cup')).toEqual(['Heavy', 'Unweighed', 'Light', 'Bombed']);
    expect(await liftersAt('cup', 'sort=dots')).toEqual(['Light', 'Heavy', 'Unweighed', 'Bombed']);
  });

  test('finds the open-ended class whether or not its plus is escaped', async () => {
    expect(await liftersAt('cup', 'division=Open&weightClass=120%2B')).toEqual(['Heavy', 'Bombed']);
    expect(await liftersAt('cup', 'weightClass=120+')).toEqual(['Heavy', 'Bombed']);
    expect(await liftersAt('cup', 'weightClass=120')).toEqual(['Unweighed']);
  });

  test('needs a token and a meet', async () => {
    expect((await server.send('GET', '/meets')).status).toBe(401);
    expect((await lifter.send('GET', '/meets/unknown/entries')).status).toBe(404);
  });
});
