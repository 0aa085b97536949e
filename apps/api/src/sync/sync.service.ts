import { Inject, Injectable } from '@nestjs/common';
import { keyOf, type SyncReply } from '@powerlog/shared/sync';
import { DATABASE, type Database } from '../db/database';
import { Deletions } from '../deletions';
import { formatCursor, type Cursor } from './cursor';
import { pull } from './pull';
import { push } from './push';
import type { CheckedChanges } from './request';
import type { Write } from './settle';

export type Outcome = Omit<SyncReply, 'rows'> & { rows: Write[] };

@Injectable()
export class SyncService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(Deletions) private readonly deletions: Deletions,
  ) {}

  async exchange(
    userId: string,
    cursor: Cursor,
    changes: CheckedChanges,
    limit: number,
  ): Promise<Outcome> {
    const unbeaten = changes.writes.length > 0 ? await this.apply(userId, changes.writes) : [];
    const page = await pull(this.db, userId, cursor, limit);
    const paged = new Set(unbeaten.length > 0 ? page.rows.map(keyOf) : []);
    return {
      accepted: changes.accepted,
      refused: changes.refused,
      rows: [...unbeaten.filter((row) => !paged.has(keyOf(row))), ...page.rows],
      cursor: formatCursor(page.cursor),
      more: page.remaining > 0,
      remaining: page.remaining,
      restored: page.restored,
      serverTime: Date.now(),
    };
  }

  /** Gives the standing rows that beat a write. */
  private async apply(userId: string, writes: Write[]): Promise<Write[]> {
    const { stored, repeated, unbeaten } = await push(this.db, userId, writes);
    const deleted = [...stored, ...repeated, ...unbeaten].filter((row) => row.payload === null);
    await this.deletions.announceRows(userId, deleted);
    return unbeaten;
  }
}
