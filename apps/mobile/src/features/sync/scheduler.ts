import { doublingDelay } from '@powerlog/shared/sync';

const AFTER_WRITE_MS = 1_500;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

export type Scheduler = {
  /** Resolves once a cycle that began after this call has ended, well or not. */
  now(): Promise<void>;
  /** Shortly, so that a burst of writes makes one request. A pending retry is not hurried. */
  soon(): void;
  stop(): void;
};

/** The random part spreads out the devices that lost one server together. */
function retryDelay(failures: number): number {
  return doublingDelay(failures, FIRST_RETRY_MS, LONGEST_RETRY_MS) * (1 - Math.random() / 4);
}

/** Runs cycles one at a time. A cycle gives whether it succeeded. */
export function createScheduler(cycle: () => Promise<boolean>): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let waiting: Promise<void> | undefined;
  let failures = 0;
  let isStopped = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function runAfter(delay: number): void {
    if (!isStopped) timer ??= setTimeout(now, delay);
  }

  async function run(): Promise<void> {
    waiting = undefined;
    cancelTimer();
    if (isStopped) return;
    failures = (await cycle()) ? 0 : failures + 1;
    if (failures === 0) return;
    cancelTimer();
    runAfter(retryDelay(failures));
  }

  function now(): Promise<void> {
    return (waiting ??= running = running.then(run));
  }

  return {
    now,
    soon: () => runAfter(AFTER_WRITE_MS),
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
