import type { EntityName } from '../entities';

export interface Version {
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

/** An edit always outranks the version that it was made on, whatever the device's clock says. */
export function nextStamp(now: number, previous: number | undefined): number {
  return Math.max(Math.round(now), (previous ?? 0) + 1);
}

/** A write dated in the future counts as made now, so a wrong clock cannot block later edits. */
export function clampStamp(claimed: number, now: number, standing: number | undefined): number {
  return Math.min(claimed, nextStamp(now, standing));
}
