import { and, eq } from 'drizzle-orm';
import { rowVersions, type LocalStore } from '@/db';
import { mediaFiles } from '@/platform/media-files';
import { clipFolder } from '../clip-files';

/**
 * Gives a function that erases the files of deleted clips, wherever they were deleted. It goes by
 * tombstones, never by missing rows: those may simply not have synced yet.
 */
export function deletedClipEraser(accountId: string, store: LocalStore): () => Promise<void> {
  const erased = new Set<string>();
  return async () => {
    const deleted = await store.read((orm) =>
      orm
        .select({ id: rowVersions.rowId })
        .from(rowVersions)
        .where(and(eq(rowVersions.entity, 'Video'), eq(rowVersions.deleted, true))),
    );
    for (const { id } of deleted) {
      if (!erased.has(id)) await mediaFiles.removeFolder(clipFolder(accountId, id));
      erased.add(id);
    }
  };
}
