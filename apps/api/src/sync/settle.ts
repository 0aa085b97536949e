import { createHash } from 'node:crypto';
import { compareText } from '@powerlog/shared/lists';
import { compareVersions, keyOf, type RowKey } from '@powerlog/shared/sync';

/** One version of a row. Its payload is JSON, or null for a delete. */
export type Write = RowKey & { updatedAt: number; payload: string | null };

export interface Settlement {
  /** The versions to store, one for each row. */
  stored: Write[];
  /** The writes that were stored before. */
  repeated: Write[];
  /** The standing versions that beat a write. Its sender may have pulled past them already. */
  unbeaten: Write[];
  /** Stamps newly given to writes from the future, by fingerprint. */
  clamped: Map<string, number>;
}

export function fingerprint(write: Write): string {
  const text = `${keyOf(write)}\n${write.updatedAt}\n${write.payload}`;
  return createHash('sha256').update(text).digest('base64url');
}

/** Content breaks a tie, so the outcome does not depend on which write arrives first. */
function compareWrites(a: Write, b: Write): number {
  return (
    compareVersions(
      a.table,
      { updatedAt: a.updatedAt, deleted: a.payload === null },
      { updatedAt: b.updatedAt, deleted: b.payload === null },
    ) || compareText(a.payload ?? '', b.payload ?? '')
  );
}

/** A write dated in the future counts as made now, so a wrong clock cannot block later edits. */
function clampStamp(claimed: number, now: number, standing = 0): number {
  return Math.min(claimed, Math.max(now, standing + 1));
}

function latestOfEachRow(writes: Write[]): Map<string, Write> {
  const latest = new Map<string, Write>();
  for (const write of writes) {
    const rival = latest.get(keyOf(write));
    if (!rival || compareWrites(write, rival) > 0) latest.set(keyOf(write), write);
  }
  return latest;
}

/** Decides each write against the standing rows and the stamps that earlier clamping gave. */
export function settle(
  writes: Write[],
  standingRows: Write[],
  clampedBefore: Map<string, number>,
  now: number,
): Settlement {
  const standingByKey = new Map(standingRows.map((row) => [keyOf(row), row]));
  const settlement: Settlement = { stored: [], repeated: [], unbeaten: [], clamped: new Map() };
  for (const [key, write] of latestOfEachRow(writes)) {
    const standing = standingByKey.get(key);
    let updatedAt = clampedBefore.get(fingerprint(write));
    if (updatedAt === undefined) {
      updatedAt = clampStamp(write.updatedAt, now, standing?.updatedAt);
      if (updatedAt < write.updatedAt) settlement.clamped.set(fingerprint(write), updatedAt);
    }
    const stamped = { ...write, updatedAt };
    const order = standing ? compareWrites(stamped, standing) : 1;
    if (order > 0) settlement.stored.push(stamped);
    else if (standing) settlement[order === 0 ? 'repeated' : 'unbeaten'].push(standing);
  }
  return settlement;
}
