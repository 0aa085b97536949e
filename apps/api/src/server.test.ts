import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startServer } from './server';
import { startStandIn, type StandIn } from './testing/stand-in';
import { setChange, sync } from './testing/sync-client';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const NAVIGATION = { accept: 'text/html,*/*' };

let api: StandIn;
beforeAll(async () => {
  const webDir = await mkdtemp(join(tmpdir(), 'powerlog-web-'));
  await writeFile(join(webDir, 'index.html'), 'the app');
  await writeFile(join(webDir, 'sw.js'), 'worker');
  await writeFile(join(webDir, BUNDLE), 'code');
  await writeFile(join(webDir, `${BUNDLE}.br`), brotliCompressSync('code'));
  api = await startStandIn({ webDir, perMinute: { signups: 100, imports: 1, requests: 30 } });
  return () => rm(webDir, { recursive: true });
});
afterAll(() => api.close());

const get = (path, headers = {}) => api.send('GET', path, undefined, headers);

describe('the web app', () => {
  it('opens on any screen, also where an API route has the same path', async () => {
    for (const path of ['/', '/meets', '/sync', '/session/1.5/edit']) {
      const reply = await get(path, NAVIGATION);
      expect([await reply.text(), reply.headers.get('cache-control')]).toEqual([
        'the app',
        'no-cache',
      ]);
    }
  });

  it('is not sent for a share link or a missing script', async () => {
    expect((await get('/s/unknown', NAVIGATION)).status).toBe(404);
    expect((await get('/gone.js')).status).toBe(404);
    expect((await get('/s/%E0')).status).toBe(400);
  });

  it('sends hashed files compressed and for good, but the service worker fresh', async () => {
    const { headers } = await get(`/${BUNDLE}`, { 'accept-encoding': 'br' });
    expect(headers.get('content-encoding')).toBe('br');
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  });

  it('varies by Accept only for a screen, or the service worker would miss its cache', async () => {
    const vary = async (path) => (await get(path, NAVIGATION)).headers.get('vary');
    expect(await vary(`/${BUNDLE}`)).toBe('Accept-Encoding');
    expect(await vary('/index.html')).toBe('Accept-Encoding');
    expect(await vary('/meets')).toBe('Accept, Accept-Encoding');
  });

  it('restricts scripts without forcing HTTPS on a home network', async () => {
    const { headers } = await get('/');
    expect(headers.get('content-security-policy')).toContain("script-src 'self'");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure');
    expect(headers.has('strict-transport-security')).toBe(false);
  });
});

describe('refusals', () => {
  it.each([
    ['{"email": ', 400, "The request's body is not a JSON object."],
    [`{"a":"${'a'.repeat(11e6)}"}`, 413, "The request's body is larger than 10 MB."],
  ])('names what is wrong with a body (%#)', async (body, status, error) => {
    const json = { 'content-type': 'application/json' };
    const reply = await api.send('POST', '/auth/login', Buffer.from(body), json);
    expect([reply.status, await reply.json()]).toEqual([status, { error }]);
  });

  it('limits each account by itself', async () => {
    const [busy, quiet] = [await api.signUp(), await api.signUp()];
    for (let sent = 0; sent < 30; sent++) await sync(busy, []);
    await expect(sync(busy, [])).rejects.toThrow('429');
    await expect(sync(quiet, [])).resolves.toMatchObject({ more: false });
  });

  it("keeps a failed query's values out of the reply and the log", async () => {
    const lifter = await api.signUp();
    const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    await api.db.execute(sql`alter table synced_row add constraint broken check (false) not valid`);
    onTestFinished(async () => {
      logged.mockRestore();
      await api.db.execute(sql`alter table synced_row drop constraint broken`);
    });
    await expect(sync(lifter, [setChange('s', { note: 'knee' })])).rejects.toThrow(
      '500: {"error":"The server failed. Try again in a moment."}',
    );
    expect(logged.mock.calls.join()).toContain('23514');
    expect(logged.mock.calls.join()).not.toContain('knee');
  });

  it('names a port that is taken', async () => {
    const settings = { ...api.settings, port: Number(new URL(api.url).port) };
    await expect(startServer(settings, { db: api.db }, () => undefined)).rejects.toThrow(
      `Port ${settings.port} is already in use`,
    );
  });
});

describe('shutting down', () => {
  it('lets a request under way finish', async () => {
    let closed;
    const server = await startServer(api.settings, { db: api.db }, (_request, _response, next) => {
      closed = server.close();
      setTimeout(next, 50);
    });
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    await closed;
    await expect(fetch(`${server.url}/health`)).rejects.toThrow('fetch failed');
  });
});

describe("the stand-in's switches", () => {
  it('fail, drop and hold requests until switched back', async () => {
    for (const status of [401, 500]) {
      api.switches.failWith = status;
      expect((await get('/health')).status).toBe(status);
    }
    Object.assign(api.switches, { failWith: null, offline: true });
    await expect(get('/health')).rejects.toThrow('fetch failed');
    Object.assign(api.switches, { offline: false, delayMs: 500 });
    const impatient = { signal: AbortSignal.timeout(50) };
    await expect(fetch(`${api.url}/health`, impatient)).rejects.toThrow('timeout');
    api.switches.delayMs = 0;
    expect((await get('/health')).status).toBe(200);
  });
});
