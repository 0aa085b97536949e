import { IMPORT_LIMITS } from '@powerlog/shared/import';
import { outline } from '@powerlog/shared/import/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { TestAccount } from '../testing/client';
import { startStandIn, type StandIn } from '../testing/stand-in';
import { formOf } from './testing/files';
import { WorkerPool } from './worker-pool';

const LINE = 'Week 1 Day 1 Squat 5x5 @75%';

describe('POST /imports', () => {
  let api: StandIn;
  let me: TestAccount;
  beforeAll(async () => {
    api = await startStandIn();
    me = await api.signUp();
  });
  afterAll(() => api.close());

  it('answers with the draft, named after the file', async () => {
    const job = await (await me.send('POST', '/imports', formOf(LINE, 'Frühling.txt'))).json();
    expect(job).toMatchObject({
      state: 'parsed',
      fileName: 'Frühling.txt',
      result: { name: 'Frühling' },
    });
    expect(outline(job.result)).toEqual(['1.1 Squat 5x5 75%']);
  });

  it('prefers the name in a field, since phones percent-encode the file’s own', async () => {
    const form = formOf(LINE, 'Week%201.txt');
    form.append('fileName', 'Week 1.txt');
    expect(await (await me.send('POST', '/imports', form)).json()).toMatchObject({
      fileName: 'Week 1.txt',
    });
  });

  it('keeps files sent at once apart', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map((reps) =>
        me.send('POST', '/imports', formOf(`Squat 1x${reps}`, 'a.txt')),
      ),
    );
    const jobs = await Promise.all(replies.map((reply) => reply.json()));
    expect(jobs.flatMap(({ result }) => outline(result))).toEqual(
      [1, 2, 3, 4, 5].map((reps) => `1.1 Squat 1x${reps}`),
    );
  });

  it('takes exactly 10 MB and refuses a byte more', async () => {
    const send = (size: number) =>
      me.send('POST', '/imports', formOf(`${LINE}\n`.padEnd(size), 'a.txt'));
    expect(await (await send(IMPORT_LIMITS.fileBytes)).json()).toMatchObject({ state: 'parsed' });
    const refusal = await send(IMPORT_LIMITS.fileBytes + 1);
    expect([refusal.status, (await refusal.json()).error]).toEqual([
      413,
      'The file is larger than 10 MB.',
    ]);
  });

  it('needs a file and a token', async () => {
    expect((await me.send('POST', '/imports', {})).status).toBe(400);
    expect((await api.send('POST', '/imports', formOf(LINE, 'a.txt'))).status).toBe(401);
  });
});

describe('the workers', () => {
  const upload = { id: '1', fileName: 'a.txt', mime: 'text/plain', bytes: Buffer.from(LINE) };

  it('give up on a file at the deadline', async () => {
    const workers = new WorkerPool(1);
    const job = await workers
      .read(upload, new AbortController().signal)
      .finally(() => workers.close());
    expect(JSON.parse(job)).toMatchObject({ id: '1', state: 'failed', reason: 'pastLimit' });
  });

  it('stop when the request is cancelled, and read the next file', async () => {
    const workers = new WorkerPool();
    const cancel = new AbortController();
    const cancelled = workers.read(upload, cancel.signal);
    cancel.abort();
    expect(JSON.parse(await cancelled).state).toBe('failed');
    const next = await workers
      .read(upload, new AbortController().signal)
      .finally(() => workers.close());
    expect(JSON.parse(next).state).toBe('parsed');
  });
});
