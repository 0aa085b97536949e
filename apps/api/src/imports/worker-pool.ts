import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { HttpException, HttpStatus } from '@nestjs/common';
import { failure } from '@powerlog/shared/import';
import { IMPORT_WORKER } from '../locations';
import { MEMORY_CAP_MB, type JobJson, type Upload } from './task';

const MOST_WORKERS = 2;
const MOST_WAITING = 30;
const DEADLINE_MS = 30_000;
/** A worker that has read a file this large is replaced, to give its memory back. */
const LARGE_FILE_BYTES = 2 * 2 ** 20;

function startWorker(): ChildProcess {
  const isSource = IMPORT_WORKER.endsWith('.ts');
  const worker = fork(IMPORT_WORKER, {
    execArgv: [`--max-old-space-size=${MEMORY_CAP_MB}`, ...(isSource ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // A failure while it reads is handled there; an idle one that fails is simply not used again.
  return worker.on('error', () => worker.kill('SIGKILL'));
}

/** Reads uploads in other processes, each under a deadline and a memory cap. One is kept warm. */
export class WorkerPool {
  private readonly busy = new Set<ChildProcess>();
  private readonly waiting: (() => void)[] = [];
  private warm?: ChildProcess;
  private turns = 0;
  private isClosed = false;

  constructor(private readonly deadlineMs = DEADLINE_MS) {}

  warmUp(): void {
    if (!this.isClosed && !this.warm?.connected) this.warm = startWorker();
  }

  /** Stops the work when `cancelled` fires. */
  async read(upload: Upload, cancelled: AbortSignal): Promise<JobJson> {
    if (this.waiting.length >= MOST_WAITING) {
      throw new HttpException(
        'The server is busy with other files. Try again in a minute.',
        HttpStatus.TOO_MANY_REQUESTS,
      );
    }
    if (this.turns < MOST_WORKERS) this.turns += 1;
    else await new Promise<void>((resolve) => this.waiting.push(resolve));
    try {
      const { id, fileName, mime } = upload;
      const job =
        cancelled.aborted || this.isClosed ? undefined : await this.run(upload, cancelled);
      return job ?? JSON.stringify({ id, fileName, mime, ...failure('pastLimit') });
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.turns -= 1;
    }
  }

  close(): void {
    this.isClosed = true;
    for (const worker of [this.warm, ...this.busy]) worker?.kill('SIGKILL');
  }

  private async run(upload: Upload, cancelled: AbortSignal): Promise<JobJson | undefined> {
    const worker = this.warm?.connected ? this.warm : startWorker();
    this.warm = undefined;
    this.busy.add(worker);
    const stop = new AbortController();
    const abort = (): void => stop.abort();
    const deadline = setTimeout(abort, this.deadlineMs);
    cancelled.addEventListener('abort', abort);
    worker.once('exit', abort).send(upload);
    const [job] = (await once(worker, 'message', { signal: stop.signal }).catch(
      () => [],
    )) as JobJson[];

    clearTimeout(deadline);
    this.busy.delete(worker.off('exit', abort));
    const isReusable = job !== undefined && upload.bytes.length < LARGE_FILE_BYTES && !this.warm;
    if (isReusable) this.warm = worker;
    else worker.kill('SIGKILL');
    this.warmUp();
    return job;
  }
}
