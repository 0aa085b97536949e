import { Body, Controller, Header, HttpCode, Inject, Post } from '@nestjs/common';
import { UserId } from '../accounts/access';
import { parseInput } from '../http/refusals';
import { parseCursor } from './cursor';
import { checkChanges, requestSchema } from './request';
import { SyncService, type Outcome } from './sync.service';

/** Payloads are stored as JSON, so they go into the reply without being parsed and written again. */
function formatReply({ rows, ...rest }: Outcome): string {
  const formatted = rows.map(
    ({ table, rowId, updatedAt, payload }) =>
      `{"table":"${table}","rowId":${JSON.stringify(rowId)},"updatedAt":${updatedAt},` +
      `"deleted":${payload === null},"payload":${payload}}`,
  );
  return `{"rows":[${formatted.join(',')}],${JSON.stringify(rest).slice(1)}`;
}

@Controller('sync')
export class SyncController {
  constructor(@Inject(SyncService) private readonly sync: SyncService) {}

  @Post()
  @HttpCode(200)
  @Header('Content-Type', 'application/json')
  async exchange(@UserId() userId: string, @Body() body: unknown): Promise<string> {
    const { cursor, changes, limit } = parseInput(requestSchema, body);
    return formatReply(
      await this.sync.exchange(userId, parseCursor(cursor), checkChanges(changes), limit),
    );
  }
}
