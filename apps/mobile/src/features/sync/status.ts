import { create } from 'zustand';
import { countUnsentRows, readSyncState, useLocalQuery } from '@/db';
import type { FailedChange } from './outbox';

export type Activity = {
  isSyncing: boolean;
  /** From 0 to 1, while a download of several pages is unfinished. */
  downloaded: number | null;
  /** Why the last cycle stopped short. It is `lasting` when waiting is unlikely to help. */
  problem: { reason: string; isLasting: boolean } | null;
  failed: FailedChange[];
};

export const IDLE: Activity = { isSyncing: false, downloaded: null, problem: null, failed: [] };

export const useSyncActivity = create<Activity>(() => IDLE);

/** While it is, an empty list says nothing of what the account has. */
export function useIsDownloading(): boolean {
  return useSyncActivity(({ downloaded, problem }) => downloaded !== null && !problem);
}

type Standing = { unsent: number; syncedAt: number | null };

export function useSyncStanding(): Standing | undefined {
  return useLocalQuery(['sync'], ['RowVersion', 'LocalValue'], async (orm) => ({
    unsent: await countUnsentRows(orm),
    syncedAt: (await readSyncState(orm)).syncedAt,
  })).data;
}
