import { count, eq } from 'drizzle-orm';
import { router } from 'expo-router';
import { confirm } from '@/components/ui';
import { isAmong, loggedSets, read, useLocalQuery, videos, type Orm, type Transaction } from '@/db';

const NO_CLIPS: Record<string, number> = {};

export function recordClip(setId: string): void {
  router.push(`/camera/${encodeURIComponent(setId)}`);
}

/** How many clips each of a session's sets has, by set id. A set with none is absent. */
export function useClipCounts(sessionId: string): Record<string, number> {
  // A set never changes session, so logging one need not run this again.
  const { data } = useLocalQuery(['clip counts', sessionId], ['Video', 'Session'], async (orm) => {
    const rows = await orm
      .select({ setId: videos.setId, clips: count() })
      .from(loggedSets)
      .innerJoin(videos, eq(videos.setId, loggedSets.id))
      .where(eq(loggedSets.sessionId, sessionId))
      .groupBy(videos.setId);
    return Object.fromEntries(rows.map(({ setId, clips }) => [setId, clips]));
  });
  return data ?? NO_CLIPS;
}

async function clipIdsOf(orm: Orm, setIds: readonly string[]): Promise<string[]> {
  const rows = await orm
    .select({ id: videos.id })
    .from(videos)
    .where(isAmong(videos.setId, setIds));
  return rows.map(({ id }) => id);
}

/** Asks before sets that have clips are deleted. True at once when they have none. */
export async function confirmClipLoss(setIds: readonly string[]): Promise<boolean> {
  const { length } = await read((orm) => clipIdsOf(orm, setIds));
  if (length === 0) return true;
  return confirm({
    title: length === 1 ? 'Delete its video too?' : `Delete ${length} videos too?`,
    message: 'A deleted video cannot be brought back, and its shared link stops working.',
    action: length === 1 ? 'Delete with video' : 'Delete with videos',
    destructive: true,
  });
}

/** Their files go once the write has committed, and the server's at the next sync. */
export async function removeClipsOfSets(tx: Transaction, setIds: readonly string[]): Promise<void> {
  await tx.remove('Video', await clipIdsOf(tx.orm, setIds));
}
