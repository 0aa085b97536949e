import type { EntityName } from '../entities';

interface Version {
  updatedAt: number;
  deleted: boolean;
}

/**
 * Above zero when `a` wins, below when `b` does, and zero when only their content could tell.
 * The last write wins, and a delete wins a tie. A deleted video stays deleted: its clip is gone.
 */
export function compareVersions(table: EntityName, a: Version, b: Version): number {
  const byDeletion = Number(a.deleted) - Number(b.deleted);
  const byTime = a.updatedAt - b.updatedAt;
  return table === 'Video' ? byDeletion || byTime : byTime || byDeletion;
}
