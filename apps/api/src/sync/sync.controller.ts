import { Body, Controller, Header, HttpCode, Inject, Post } from '@nestjs/common';
import type { SyncReply } from '@powerlog/shared/sync';
import { UserId } from '../accounts/access';
import { DATABASE, type Database } from '../db/database';
import { Deletions } from '../deletions';
import { parseInput } from '../http/refusals';
import { formatCursor, parseCursor } from './cursor';
import { pull } from './pull';
import { push } from './push';
import { checkChanges, requestSchema } from './request';
import type { Write } from './settle';

@Controller('sync')
export class SyncController {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(Deletions) private readonly deletions: Deletions,
  ) {}

  @Post()
  @HttpCode(200)
  @Header('Content-Type', 'application/json')
  async exchange(@UserId() userId: string, @Body() body: unknown): Promise<string> {
    const request = parseInput(requestSchema, body);
    const cursor = parseCursor(request.cursor);
    const { writes, accepted, refused } = checkChanges(request.changes);
    const again = writes.length > 0 ? await this.apply(userId, writes) : [];
    const page = await pull(this.db, userId, { cursor, limit: request.limit, again });
    const rest: Omit<SyncReply, 'rows'> = {
      accepted,
      refused,
      cursor: formatCursor(page.cursor),
      more: page.remaining > 0,
      remaining: page.remaining,
      restored: page.restored,
      serverTime: Date.now(),
    };
    return `{"rows":${page.rowsJson},${JSON.stringify(rest).slice(1)}`;
  }

  /** Gives the standing rows that beat a write. */
  private async apply(userId: string, writes: Write[]): Promise<Write[]> {
    const { stored, repeated, unbeaten } = await push(this.db, userId, writes);
    const deleted = [...stored, ...repeated, ...unbeaten].filter((row) => row.payload === null);
    await this.deletions.announceRows(userId, deleted);
    return unbeaten;
  }
}
