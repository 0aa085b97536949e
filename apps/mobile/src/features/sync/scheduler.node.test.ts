import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createScheduler } from './scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('makes one cycle of a burst of writes, and steady writing cannot put it off', async () => {
  const cycle = vi.fn(async () => true);
  const scheduler = createScheduler(cycle);
  for (let write = 0; write < 4; write++) {
    scheduler.soon();
    await vi.advanceTimersByTimeAsync(400);
  }
  expect(cycle).toHaveBeenCalledTimes(1);
});

it('waits longer after each failure, up to two minutes, whatever is written meanwhile', async () => {
  const times = [];
  const scheduler = createScheduler(async () => !times.push(Date.now()));
  await scheduler.now();
  for (let second = 0; second < 600; second++) {
    scheduler.soon();
    await vi.advanceTimersByTimeAsync(1000);
  }
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps.slice(0, 6)).toEqual(gaps.slice(0, 6).toSorted((a, b) => a - b));
  expect(gaps.at(-1)).toBeGreaterThanOrEqual(90_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(120_000);
});

it('follows a running cycle with exactly one more, however often it is asked', async () => {
  const cycle = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, true)));
  const scheduler = createScheduler(cycle);
  void scheduler.now();
  await vi.advanceTimersByTimeAsync(500);
  for (let asked = 0; asked < 3; asked++) void scheduler.now();
  await vi.advanceTimersByTimeAsync(100);
  expect(cycle).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(cycle).toHaveBeenCalledTimes(2);
});

it('retries nothing once stopped, also when a cycle was running', async () => {
  const scheduler = createScheduler(async () => (scheduler.stop(), false));
  await scheduler.now();
  expect(vi.getTimerCount()).toBe(0);
});
