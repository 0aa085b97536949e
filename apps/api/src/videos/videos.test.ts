import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request, type ClientRequest } from 'node:http';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startServer } from '../server';
import { clientOf, TEST_PASSWORD, type Client, type TestAccount } from '../testing/client';
import { startStandIn, type StandIn } from '../testing/stand-in';
import { clips } from './schema';

const CLIP = randomBytes(300_000);
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

let server: StandIn;
let owner: TestAccount;
beforeAll(async () => void (server = await startStandIn({ videoQuotaBytes: 5_000_000 })));
afterAll(() => server.close());
beforeEach(async () => void (owner = await server.signUp()));

const announce = (id: string, fields = {}, as: Client = owner) =>
  as.send('POST', '/videos', {
    id,
    setId: 'set',
    durationSec: 4,
    sizeBytes: CLIP.length,
    mime: 'video/webm;codecs=vp8',
    ...fields,
  });
const rangeOf = (start: number, end: number) => ({
  'content-range': `bytes ${start}-${end - 1}/${CLIP.length}`,
});
const put = (id: string, start: number, end: number, as: Client = owner) =>
  as.send('PUT', `/videos/${id}/content`, CLIP.subarray(start, end), rangeOf(start, end));
const offsetOf = async (id: string, as: Client = owner) =>
  Number((await as.send('HEAD', `/videos/${id}/content`)).headers.get('upload-offset'));
const json = async (reply: Promise<Response>) => (await reply).json();
const linkOf = async (id: string) =>
  `/s/${(await json(owner.send('POST', `/videos/${id}/share`))).shareToken}`;
const statusAt = async (path: string) => (await server.send('GET', path)).status;
const bytesAt = async (path: string, headers?: Record<string, string>) =>
  Buffer.from(await (await server.send('GET', path, undefined, headers)).arrayBuffer());
const storedFiles = () => readdir(join(server.settings.mediaDir, owner.id)).catch(() => []);

async function upload(id = 'clip') {
  await announce(id);
  await put(id, 0, CLIP.length);
  await owner.send('PUT', `/videos/${id}/thumbnail`, JPEG);
  return linkOf(id);
}

async function sync(table: string, rowId: string, payload: object | null) {
  const change = {
    id: randomUUID(),
    table,
    rowId,
    op: payload ? 'update' : 'delete',
    payload,
    updatedAt: Date.now(),
  };
  const reply = await json(owner.send('POST', '/sync', { cursor: null, changes: [change] }));
  expect(reply.refused).toEqual([]);
}

/** Promises the whole clip, sends a part, and waits until the server has that part. */
async function sendPart(url: string, length: number): Promise<ClientRequest> {
  const headers = {
    ...rangeOf(0, CLIP.length),
    'content-length': CLIP.length,
    authorization: `Bearer ${owner.token}`,
  };
  const stalled = request(`${url}/videos/clip/content`, { method: 'PUT', headers });
  stalled.on('error', () => {}).write(CLIP.subarray(0, length));
  await expect.poll(() => offsetOf('clip'), { timeout: 20_000 }).toBe(length);
  return stalled;
}

describe('uploads', () => {
  test('one cut mid-chunk, with the server restarted, arrives byte for byte', async () => {
    const start = () =>
      startServer(server.settings, { db: server.db, close: async () => {} }, (_, __, next) =>
        next(),
      );
    const first = await start();
    await announce('clip', {}, clientOf(first.url, owner.token));
    (await sendPart(first.url, 123_457)).destroy();
    await first.close();

    const second = await start();
    const again = clientOf(second.url, owner.token);
    await put('clip', await offsetOf('clip', again), CLIP.length, again);
    await second.close();
    expect((await bytesAt(`${await linkOf('clip')}/content`)).equals(CLIP)).toBe(true);
  });

  test('a stalled request that wakes after its retry has finished does no harm', async () => {
    await announce('clip');
    const stalled = await sendPart(server.url, 1000);
    await put('clip', 1000, CLIP.length);
    await new Promise((done) => stalled.on('response', done).end(CLIP.subarray(1000)));
    expect((await bytesAt(`${await linkOf('clip')}/content`)).equals(CLIP)).toBe(true);
  });

  test('repeats and overlaps are accepted, and a gap is refused with the offset', async () => {
    expect(await json(announce('clip'))).toEqual({ id: 'clip', uploadUrl: '/videos/clip/content' });
    await put('clip', 0, 100_000);
    expect((await announce('clip')).ok).toBe(true);
    const gap = await put('clip', 200_000, 300_000);
    expect([gap.status, gap.headers.get('upload-offset')]).toEqual([409, '100000']);
    expect((await put('clip', 0, 100_000)).status).toBe(204);
    expect((await put('clip', 50_000, 300_000)).status).toBe(204);
    await owner.send('PUT', '/videos/clip/content', Buffer.alloc(10), rangeOf(0, 10));
    expect((await bytesAt(`${await linkOf('clip')}/content`)).equals(CLIP)).toBe(true);
  });

  test.each([
    ['no range', {}],
    ['another total', { 'content-range': 'bytes 0-9/10' }],
    ['a range longer than the body', rangeOf(0, 20)],
    ['a range shorter than the body', rangeOf(0, 5)],
  ])('a chunk with %s stores nothing', async (_, headers) => {
    await announce('clip');
    expect(
      (await owner.send('PUT', '/videos/clip/content', Buffer.alloc(10), headers)).status,
    ).toBe(400);
    expect(await offsetOf('clip')).toBe(0);
  });

  test.each([
    [{ mime: 'text/html' }, 415, 'video/mp4'],
    [{ sizeBytes: 600_000_000 }, 413, '500 MB'],
    [{ durationSec: 240 }, 400, '3 minutes'],
    [{ sizeBytes: 0 }, 400, 'sizeBytes'],
  ])('%o is refused', async (fields, status, cause) => {
    const reply = await announce('clip', fields);
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { error: expect.stringContaining(cause) },
    ]);
  });

  test('clips announced at once cannot pass the account’s cap, and deleting one makes room', async () => {
    const big = { sizeBytes: 2_000_000 };
    const replies = await Promise.all(['a', 'b', 'c'].map((id) => announce(id, big)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 413]);
    await owner.send(
      'DELETE',
      `/videos/${(await json(Promise.resolve(replies.find(({ ok }) => ok)!))).id}`,
    );
    expect((await announce('d', big)).ok).toBe(true);
  });

  test('an id is never a path, and a thumbnail is only a JPEG', async () => {
    const { uploadUrl } = await json(announce('../../elsewhere'));
    await owner.send('PUT', uploadUrl, CLIP, rangeOf(0, CLIP.length));
    expect(await storedFiles()).toEqual([expect.stringMatching(/^[\da-f-]+\.webm$/)]);
    const thumbnailUrl = uploadUrl.replace('content', 'thumbnail');
    expect((await owner.send('PUT', thumbnailUrl, Buffer.from('<svg/>'))).status).toBe(415);
    await owner.send('PUT', thumbnailUrl, JPEG);
    expect(Buffer.from(await (await owner.send('GET', thumbnailUrl)).arrayBuffer())).toEqual(JPEG);
  });
});

test('another account, or none, is refused on every route', async () => {
  const link = await upload();
  const stranger = await server.signUp();
  const routes = [
    'HEAD content',
    'PUT content',
    'GET thumbnail',
    'PUT thumbnail',
    'POST share',
    'POST playback',
  ]
    .map((route) => route.replace(' ', ' /videos/clip/'))
    .concat('DELETE /videos/clip', `GET /videos/shared/${link.slice(3)}`);
  for (const [method, path] of routes.map((route) => route.split(' ') as [string, string])) {
    const statuses = [
      (await stranger.send(method, path)).status,
      (await server.send(method, path)).status,
    ];
    expect([method, path, statuses]).toEqual([method, path, [404, 401]]);
  }
  await announce('clip', {}, stranger);
  expect(await offsetOf('clip', stranger)).toBe(0);
  await stranger.send('DELETE', '/videos/clip');
  expect(await statusAt(`${link}/content`)).toBe(200);
  expect(await json(owner.send('GET', `/videos/shared/${link.slice(3)}`))).toEqual({ id: 'clip' });
});

describe('links', () => {
  const set = {
    sessionId: 's',
    exerciseId: 'mine',
    order: 0,
    weight: 100,
    reps: 3,
    rpe: 8.5,
    status: 'done',
  };
  const videoRow = {
    setId: 'set',
    localUri: 'clip.webm',
    durationSec: 4,
    uploadState: 'uploaded',
    createdAt: '2027-01-01T10:00:00Z',
  };

  test('the page shows the set as it stands, with markup as text and nothing of the account', async () => {
    const link = await upload();
    expect(link).toBe(await linkOf('clip'));
    await sync('User', owner.id, { unit: 'lb' });
    await sync('Exercise', 'mine', { name: '</title><img src=x> & "low"', category: 'squat' });
    await sync('LoggedSet', 'set', set);
    const reply = await server.send('GET', link);
    const page = await reply.text();
    expect(page).toContain('<h1>&lt;/title&gt;&lt;img src=x&gt; &amp; &quot;low&quot;</h1>');
    expect(page).toContain('220.46 lb × 3 · RPE 8.5');
    for (const secret of ['<img', owner.email, owner.id]) expect(page).not.toContain(secret);
    expect(reply.headers.get('x-robots-tag')).toContain('noindex');
  });

  test('a built-in exercise is named, and a clip still uploading is not served', async () => {
    await announce('clip');
    await put('clip', 0, 1000);
    await sync('LoggedSet', 'set', { ...set, exerciseId: 'bench-press' });
    const link = await linkOf('clip');
    expect(String(await bytesAt(link))).toMatch(/still uploading.*<h1>Bench press/s);
    expect(await statusAt(`${link}/content`)).toBe(404);
  });

  test('the clip is served in ranges, as a video', async () => {
    const content = `${await upload()}/content`;
    const part = await server.send('GET', content, undefined, { range: 'bytes=10-19' });
    expect([
      part.status,
      part.headers.get('content-range'),
      part.headers.get('content-type'),
    ]).toEqual([206, 'bytes 10-19/300000', 'video/webm']);
    expect(await bytesAt(content, { range: 'bytes=-5' })).toEqual(CLIP.subarray(-5));
    expect((await server.send('GET', content, undefined, { range: 'bytes=300000-' })).status).toBe(
      416,
    );
  });

  test('the owner’s playback address opens no page, and lapses', async () => {
    await upload();
    const { path } = await json(owner.send('POST', '/videos/clip/playback'));
    expect([await statusAt(path), await statusAt(path.replace('/content', ''))]).toEqual([
      200, 404,
    ]);
    await server.db.update(clips).set({ playUntil: sql`now() - interval '1 second'` });
    await owner.send('POST', '/videos/clip/playback');
    expect(await statusAt(path)).toBe(404);
  });

  test.each([
    ['the video', () => owner.send('DELETE', '/videos/clip')],
    ['its row by sync', () => sync('Video', 'clip', null)],
    ['the account', () => owner.send('DELETE', '/account', { password: TEST_PASSWORD })],
  ])('deleting %s revokes the link and erases the files', async (_, remove) => {
    const link = await upload();
    expect(await storedFiles()).toHaveLength(2);
    await remove();
    expect([await statusAt(link), await statusAt(`${link}/content`)]).toEqual([404, 404]);
    expect(await storedFiles()).toEqual([]);
  });

  test('a deleted video leaves the devices and cannot be uploaded again', async () => {
    await sync('Video', 'clip', videoRow);
    await owner.send('DELETE', '/videos/clip');
    const { rows } = await json(owner.send('POST', '/sync', { cursor: null, changes: [] }));
    expect(rows).toMatchObject([{ table: 'Video', rowId: 'clip', deleted: true }]);
    expect((await announce('clip')).status).toBe(410);
  });
});
