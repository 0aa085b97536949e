import { desc } from 'drizzle-orm';
import { savedMeets, useLocalQuery, write, type Orm } from '@/db';

export async function readSavedIds(orm: Orm): Promise<string[]> {
  const rows = await orm
    .select({ id: savedMeets.meetId })
    .from(savedMeets)
    .orderBy(desc(savedMeets.savedAt));
  return rows.map(({ id }) => id);
}

export function useSavedIds(): string[] | undefined {
  return useLocalQuery(['saved meets'], ['SavedMeet'], readSavedIds).data;
}

export function setSaved(meetId: string, isSaved: boolean): Promise<void> {
  return write((tx) =>
    isSaved
      ? tx.put('SavedMeet', { id: meetId, meetId, savedAt: new Date().toISOString() })
      : tx.remove('SavedMeet', [meetId]),
  );
}
