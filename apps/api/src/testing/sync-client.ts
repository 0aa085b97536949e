import { randomUUID } from 'node:crypto';
import { chunksOf } from '@powerlog/shared/lists';
import {
  MAX_CHANGES_PER_REQUEST,
  type Change,
  type SyncedRow,
  type SyncReply,
} from '@powerlog/shared/sync';
import type { Client } from './client';

/** A done set with only the specification's fields. */
export function setChange(rowId: string, fields: object = {}, updatedAt = Date.now()): Change {
  const payload = {
    sessionId: 'monday',
    exerciseId: 'squat',
    order: 0,
    weight: 180,
    reps: 3,
    e1rm: 192,
    status: 'done',
    ...fields,
  };
  return { id: randomUUID(), table: 'LoggedSet', rowId, op: 'create', payload, updatedAt };
}

export function deletionOf(change: Change, updatedAt = Date.now()): Change {
  return { ...change, id: randomUUID(), op: 'delete', payload: null, updatedAt };
}

export async function sync(
  client: Client,
  changes: Change[],
  cursor: string | null = null,
): Promise<SyncReply> {
  const reply = await client.send('POST', '/sync', { cursor, changes });
  if (!reply.ok) throw new Error(`Sync gave ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as SyncReply;
}

export async function pullAll(
  client: Client,
  from: string | null = null,
): Promise<{ rows: SyncedRow[]; cursor: string }> {
  let reply = await sync(client, [], from);
  const rows = [...reply.rows];
  while (reply.more) {
    reply = await sync(client, [], reply.cursor);
    rows.push(...reply.rows);
  }
  return { rows, cursor: reply.cursor };
}

/** As a device sends a backlog: one request after another, each reply read. */
export async function pushAll(client: Client, changes: Change[]): Promise<void> {
  let cursor = null;
  for (const batch of chunksOf(changes, MAX_CHANGES_PER_REQUEST)) {
    const reply = await sync(client, batch, cursor);
    if (reply.refused[0]) throw new Error(reply.refused[0].reason);
    cursor = reply.cursor;
  }
}
