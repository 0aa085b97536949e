import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startStandIn, type StandIn } from '../apps/api/src/testing/stand-in';
import { pullAll } from '../apps/api/src/testing/sync-client';
import { createTransport, RequestRefused } from '../apps/mobile/src/features/sync/transport';
import { Device } from './device';
import { loggedSet } from './world';

const HOUR = 3_600_000;

let api: StandIn;
let account;
/** Sees each request of `phone` before the server does. */
let intercept;
let phone: Device;
let tablet: Device;

beforeAll(async () => {
  api = await startStandIn();
});
beforeEach(async () => {
  account = await api.signUp();
  const access = { baseURL: api.url, headers: { Authorization: `Bearer ${account.token}` } };
  const deliver = createTransport(axios.create({ proxy: false }), access);
  intercept = () => undefined;
  phone = await Device.install(async (request) => (await intercept(request), deliver(request)));
  tablet = await Device.install(deliver);
});
afterAll(() => api.close());

const note = (device, text) => device.write((tx) => tx.put('LoggedSet', loggedSet('s', text)));
const notes = (device) => device.rows('LoggedSet').map((row) => row.note);
const logSets = (device, count, text = '') =>
  device.write((tx) =>
    tx.put(
      'LoggedSet',
      Array.from({ length: count }, (_, n) => loggedSet(`s${n}`, text)),
    ),
  );
async function syncInTurn(...devices) {
  for (const device of devices) expect(await device.sync()).toBe(true);
}

it('moves 1,505 rows of one table in one cycle, each way', async () => {
  await logSets(phone, 1505);
  await syncInTurn(phone, tablet);
  expect(tablet.rows('LoggedSet')).toEqual(phone.rows('LoggedSet'));
  expect(notes(tablet)).toHaveLength(1505);
});

it('keeps the outbox small enough for Android however long the notes are', async () => {
  let largest = 0;
  intercept = () =>
    (largest = Math.max(largest, Buffer.byteLength([...phone.storage.items.values()][0])));
  await logSets(phone, 500, '重'.repeat(2000));
  await syncInTurn(phone);
  expect(largest).toBeGreaterThan(0);
  expect(largest).toBeLessThan(2_000_000);
  expect((await pullAll(account)).rows).toHaveLength(500);
});

it('keeps both sessions when two devices each start one offline', async () => {
  for (const [id, device] of Object.entries({ phone, tablet })) {
    await device.write(async (tx) => {
      await tx.put('Session', { id, startedAt: '2027-01-04T18:00:00Z', state: 'active' });
      await tx.put('LoggedSet', { ...loggedSet(id, id), sessionId: id });
    });
  }
  await syncInTurn(phone, tablet, phone);
  for (const device of [phone, tablet]) {
    expect([notes(device), device.rows('Session').length]).toEqual([['phone', 'tablet'], 2]);
  }
});

it('does not let a reply overwrite an edit made while it was on its way', async () => {
  await note(phone, 'sent');
  intercept = () => ((intercept = () => undefined), note(phone, 'typed meanwhile'));
  await syncInTurn(phone, tablet);
  expect([notes(phone), notes(tablet)]).toEqual([['typed meanwhile'], ['typed meanwhile']]);
});

it.each([HOUR, -HOUR])('lets the later edit win though a clock is %i ms off', async (error) => {
  phone.clockError = error;
  await syncInTurn(phone);
  for (const [earlier, later] of [
    [phone, tablet],
    [tablet, phone],
  ]) {
    await note(earlier, 'earlier');
    await sleep(250);
    await note(later, 'later');
    await syncInTurn(later, earlier, later);
    expect([notes(phone), notes(tablet)]).toEqual([['later'], ['later']]);
  }
});

it("never lets a new device's seeded row undo an edit", async () => {
  await phone.write((tx) => tx.put('User', { id: 'me', unit: 'lb' }));
  const seeded = { id: 'me', unit: 'kg', defaultGymId: null, restSeconds: 180 };
  await tablet.write((tx) => tx.putUnmarked('User', [seeded]));
  await syncInTurn(tablet, phone, tablet);
  expect(tablet.rows('User')).toMatchObject([{ unit: 'lb' }]);
});

it('singles out the one change for which a whole request is refused', async () => {
  intercept = ({ changes }) => {
    if (changes.some(({ rowId }) => rowId === 's13')) throw new RequestRefused('Blocked.');
  };
  await logSets(phone, 40);
  await syncInTurn(phone);
  expect((await pullAll(account)).rows).toHaveLength(39);
  expect((await phone.outbox()).failed).toMatchObject([{ rowId: 's13', reason: 'Blocked.' }]);
});

it('blames no change when every request is refused', async () => {
  intercept = () => Promise.reject(new RequestRefused('No such page.'));
  await logSets(phone, 3);
  await expect(phone.sync()).rejects.toThrow('No such page.');
  intercept = () => undefined;
  await syncInTurn(phone);
  expect((await pullAll(account)).rows).toHaveLength(3);
});

it('syncs on with an outbox that cannot be read', async () => {
  await note(phone, 'kept');
  await syncInTurn(phone);
  for (const key of phone.storage.items.keys()) phone.storage.items.set(key, '{"batch":[');
  phone.launch();
  await note(phone, 'edited');
  await syncInTurn(phone, tablet);
  expect(notes(tablet)).toEqual(['edited']);
});
