import { checkPayload, ENTITY_NAMES } from '@powerlog/shared/entities';
import { MAX_CHANGES_PER_REQUEST, type Refusal } from '@powerlog/shared/sync';
import * as z from 'zod';
import type { Write } from './settle';

/** Keeps a page of rows bounded, and any one row small enough for a phone's outbox. */
const MAX_PAYLOAD_LENGTH = 200_000;
const MAX_PAGE_ROWS = 2_000;

/** Only what a refusal needs is asked of a change here, so that a bad one is refused alone. */
export const requestSchema = z.object({
  cursor: z.string().nullish(),
  limit: z.int().min(1).max(MAX_PAGE_ROWS).default(MAX_PAGE_ROWS),
  changes: z
    .array(z.looseObject({ id: z.union([z.string(), z.number()], 'Each change needs an id') }))
    .max(MAX_CHANGES_PER_REQUEST, `A request holds up to ${MAX_CHANGES_PER_REQUEST} changes`)
    .default([]),
});

type Unchecked = z.output<typeof requestSchema>['changes'][number];

const changeSchema = z.object({
  table: z.enum(ENTITY_NAMES),
  // PostgreSQL's text holds neither NUL nor half of a surrogate pair.
  rowId: z.string().regex(/^[^\p{Cc}\p{Cs}]{1,100}$/u, 'expected 1 to 100 printable characters'),
  op: z.enum(['create', 'update', 'delete']),
  updatedAt: z.number().min(0).max(Number.MAX_SAFE_INTEGER).transform(Math.floor),
});

function checkChange(change: Unchecked): Write | { reason: string } {
  const { data, error } = changeSchema.safeParse(change);
  if (error) {
    const [fault] = error.issues;
    return { reason: `${fault?.path.join('.')}: ${fault?.message}.` };
  }
  const { op, ...target } = data;
  if (op === 'delete') return { ...target, payload: null };
  const checked = checkPayload(target.table, change.payload);
  if ('reason' in checked) return checked;
  const payload = JSON.stringify(checked.payload);
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return { reason: `payload: longer than ${MAX_PAYLOAD_LENGTH} characters.` };
  }
  return { ...target, payload };
}

interface CheckedChanges {
  writes: Write[];
  accepted: string[];
  refused: Refusal[];
}

export function checkChanges(changes: Unchecked[]): CheckedChanges {
  const result: CheckedChanges = { writes: [], accepted: [], refused: [] };
  for (const change of changes) {
    // A client that numbers its changes gets its own ids back.
    const id = change.id as string;
    const checked = checkChange(change);
    if ('reason' in checked) {
      result.refused.push({ id, reason: checked.reason });
    } else {
      result.accepted.push(id);
      result.writes.push(checked);
    }
  }
  return result;
}
