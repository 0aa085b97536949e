import { Inject, Injectable, NotFoundException } from '@nestjs/common';
import {
  dots,
  rankEntries,
  searchWords,
  wilks,
  type EntryQuery,
  type Meet,
  type MeetEntry,
  type MeetPage,
  type MeetQuery,
  type MeetResult,
  type MeetStatus,
} from '@powerlog/shared/meets';
import { and, asc, desc, eq, getTableColumns, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import { meetEntries, meets } from './schema';

const { words: _words, loadId: _loadId, ...meetFields } = getTableColumns(meets);

/** A meet stays upcoming until its first day has ended in every time zone. */
const EARLIEST_UPCOMING = sql`(now() at time zone 'UTC' - interval '12 hours')::date`;

@Injectable()
export class MeetsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Upcoming meets come soonest first, and all others newest first. */
  async list(query: MeetQuery): Promise<MeetPage> {
    const direction = query.status === 'upcoming' ? asc : desc;
    const found = await this.db
      .select(meetFields)
      .from(meets)
      .where(matching(query))
      .orderBy(direction(meets.date), direction(meets.id))
      .limit(query.limit + 1);
    const last = found.length > query.limit ? found[query.limit - 1] : undefined;
    return { meets: found.slice(0, query.limit), next: last ? `${last.date}_${last.id}` : null };
  }

  async federations(status: MeetStatus | undefined): Promise<string[]> {
    const found = await this.db
      .selectDistinct({ name: meets.federation })
      .from(meets)
      .where(matching({ status }));
    return found.map(({ name }) => name).sort((a, b) => a.localeCompare(b));
  }

  async find(id: string): Promise<Meet> {
    const [meet] = await this.db.select(meetFields).from(meets).where(eq(meets.id, id));
    if (!meet) throw new NotFoundException('There is no such meet.');
    return meet;
  }

  async entries(meetId: string, query: EntryQuery): Promise<MeetEntry[]> {
    const rows = await readResults(this.db, meetId);
    if (rows.length === 0) await this.find(meetId);
    const entries = rows.map((result, index) => ({
      id: `${meetId}-${index + 1}`,
      meetId,
      ...result,
      dots: dots(result),
      wilks: wilks(result),
    }));
    return rankEntries(entries, query);
  }
}

/** As one JSON value, which the embedded database hands over several times faster than rows. */
async function readResults(db: Database, id: string): Promise<MeetResult[]> {
  const { meetId, line, ...fields } = getTableColumns(meetEntries);
  const named = Object.entries(fields).map(
    ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
  );
  const { rows } = await db.execute<{ results: MeetResult[] | null }>(sql`
    select json_agg(result) as results from (
      select ${sql.join(named, sql`, `)} from ${meetEntries} where ${meetId} = ${id} order by ${line}
    ) as result`);
  return rows[0]?.results ?? [];
}

function matching({
  status,
  q,
  federation,
  from,
  to,
  ids,
  after,
}: Partial<MeetQuery>): SQL | undefined {
  // The words hold only letters and digits, so none can be read as an operator.
  const starts = searchWords(q ?? '').map((word) => `${word}:*`);
  const [afterDate, afterId] = after?.split('_') ?? [];
  const earliest = from ?? (status === 'upcoming' ? EARLIEST_UPCOMING : undefined);
  const beyond = sql.raw(status === 'upcoming' ? '>' : '<');
  return and(
    status && eq(meets.status, status),
    earliest ? gte(meets.date, earliest) : undefined,
    to ? lte(meets.date, to) : undefined,
    starts.length > 0 ? sql`${meets.words} @@ ${starts.join(' & ')}::tsquery` : undefined,
    federation ? sql`lower(${meets.federation}) = lower(${federation})` : undefined,
    ids ? inArray(meets.id, ids.split(',')) : undefined,
    after
      ? sql`(${meets.date}, ${meets.id}) ${beyond} (${afterDate}::date, ${afterId})`
      : undefined,
  );
}
