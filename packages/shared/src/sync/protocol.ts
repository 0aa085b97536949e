import type { EntityName } from '../entities';

export const MAX_CHANGES_PER_REQUEST = 500;

export type RowKey = { table: EntityName; rowId: string };

export interface Change extends RowKey {
  id: string;
  /** A create and an update both carry the whole row, and are applied alike. */
  op: 'create' | 'update' | 'delete';
  payload: object | null;
  /** Milliseconds since 1970. */
  updatedAt: number;
}

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
  /** How many changed rows the reply may hold. */
  limit?: number;
}

export interface SyncedRow extends RowKey {
  deleted: boolean;
  payload: object | null;
  updatedAt: number;
}

export interface Refusal {
  id: string;
  reason: string;
}

export interface SyncReply {
  accepted: string[];
  refused: Refusal[];
  /** The rows changed since the cursor, and the winner of any change that lost. */
  rows: SyncedRow[];
  cursor: string;
  more: boolean;
  /** At most this many rows follow. */
  remaining: number;
  /** The server has lost what the cursor refers to: `rows` start over, and devices must resend. */
  restored: boolean;
  serverTime: number;
}

export function keyOf({ table, rowId }: RowKey): string {
  return `${table}/${rowId}`;
}
