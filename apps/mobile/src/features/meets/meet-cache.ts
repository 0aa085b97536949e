import type { Meet, MeetEntry } from '@powerlog/shared/meets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { read } from '@/db';
import { createQueue } from '@/db/queue';
import { serverAccess } from '@/features/auth';
import { readSavedIds } from './saved-meets';

/** `at` is when the server last said so. */
export type Kept<Data> = { data: Data; at: number };

type Seen = Kept<Meet[]> & { server: string };
type ResultsIndex = { meetId: string; length: number }[];

export const MOST_MEETS_KEPT = 1_000;
/** Characters. The store is shared with the outbox, and holds about five million in all. */
export const RESULTS_BUDGET = 1_000_000;

const SEEN_KEY = 'meets.seen';
const INDEX_KEY = 'meets.results';
const resultsKey = (meetId: string): string => `${INDEX_KEY}.${meetId}`;

const inTurn = createQueue();

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

/** A cache that is full or broken must never fail the screen that feeds it. */
function update(change: () => Promise<void>): void {
  inTurn(change).catch(() => undefined);
}

async function readSeen(): Promise<Seen | null> {
  const seen = await readJson<Seen>(SEEN_KEY);
  return seen?.server === serverAccess().baseURL ? seen : null;
}

export function readKeptMeets(): Promise<Kept<Meet[]> | null> {
  return inTurn(readSeen);
}

export function readKeptResults(meetId: string): Promise<Kept<MeetEntry[]> | null> {
  return inTurn(() => readJson(resultsKey(meetId)));
}

/** The meets seen longest ago make room, but never a saved one. */
export function keepMeets(meets: Meet[]): void {
  update(async () => {
    const saved = new Set(await read(readSavedIds));
    const fresh = new Set(meets.map(({ id }) => id));
    const older = (await readSeen())?.data.filter(({ id }) => !fresh.has(id)) ?? [];
    const data = [...meets, ...older].filter(
      ({ id }, index) => index < MOST_MEETS_KEPT || saved.has(id),
    );
    const seen: Seen = { data, at: Date.now(), server: serverAccess().baseURL };
    await AsyncStorage.setItem(SEEN_KEY, JSON.stringify(seen));
  });
}

export function keepResults(meetId: string, entries: MeetEntry[]): void {
  update(async () => {
    const text = JSON.stringify({ data: entries, at: Date.now() } satisfies Kept<MeetEntry[]>);
    if (text.length > RESULTS_BUDGET) return;
    const others = (await readJson<ResultsIndex>(INDEX_KEY))?.filter(
      (kept) => kept.meetId !== meetId,
    );
    const index = [{ meetId, length: text.length }, ...(others ?? [])];
    let used = 0;
    const evicted = index.filter(({ length }) => (used += length) > RESULTS_BUDGET);
    for (const kept of evicted) await AsyncStorage.removeItem(resultsKey(kept.meetId));
    await AsyncStorage.setItem(
      INDEX_KEY,
      JSON.stringify(index.slice(0, index.length - evicted.length)),
    );
    await AsyncStorage.setItem(resultsKey(meetId), text);
  });
}
