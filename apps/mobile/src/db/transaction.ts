import {
  checkPayload,
  type EntityName,
  type NewRow,
  type Payload,
  type Row,
} from '@powerlog/shared/entities';
import { eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from './connection';
import { isAmong, upsertRows } from './rows';
import { entityTables, localValues } from './schema';
import { markUnsent } from './stamps';

export type Orm = SqliteRemoteDatabase;
export type TableName = EntityName | 'RowVersion' | 'LocalValue';

/** Gives the row with its defaults, or throws: a row that the server would refuse is never stored. */
export function completeRow<Name extends EntityName>(entity: Name, row: NewRow<Name>): Row<Name> {
  const checked = checkPayload(entity, row);
  if ('reason' in checked) throw new Error(checked.reason);
  return { ...checked.payload, id: row.id };
}

export async function readRow<Name extends EntityName>(
  orm: Orm,
  entity: Name,
  id: string,
): Promise<Row<Name> | null> {
  const table = entityTables[entity as EntityName];
  const [row] = await orm.select().from(table).where(eq(table.id, id));
  return (row as Row<Name> | undefined) ?? null;
}

/** Everything that may be done inside one write. */
export class Transaction {
  /** The tables whose readers are told once the write commits. */
  readonly changed = new Set<TableName>();

  constructor(
    readonly connection: SqlConnection,
    readonly orm: Orm,
    private readonly now: () => number,
  ) {}

  /** Creates or replaces whole rows, and marks them unsent. */
  async put<Name extends EntityName>(
    entity: Name,
    rows: NewRow<Name> | NewRow<Name>[],
  ): Promise<void> {
    const whole = (Array.isArray(rows) ? rows : [rows]).map((row) => completeRow(entity, row));
    await this.putUnmarked(entity, whole);
    await this.mark(
      entity,
      whole.map((row) => row.id),
      false,
    );
  }

  /** Changes some fields. A row that is gone, or already has these values, is left alone. */
  async patch<Name extends EntityName>(
    entity: Name,
    id: string,
    changes: Partial<Payload<Name>>,
  ): Promise<void> {
    const before = await readRow(this.orm, entity, id);
    const after = { ...before, ...changes };
    if (!before || JSON.stringify(after) === JSON.stringify(before)) return;
    await this.put(entity, after as NewRow<Name>);
  }

  async remove(entity: EntityName, ids: string[]): Promise<void> {
    await this.removeUnmarked(entity, ids);
    await this.mark(entity, ids, true);
  }

  /** For rows that need no sending: seeded ones, and those that came from the server. */
  async putUnmarked<Name extends EntityName>(entity: Name, rows: Row<Name>[]): Promise<void> {
    if (rows.length === 0) return;
    await upsertRows(this.connection, entity, rows);
    this.changed.add(entity);
  }

  async removeUnmarked(entity: EntityName, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const table = entityTables[entity];
    await this.orm.delete(table).where(isAmong(table.id, ids));
    this.changed.add(entity);
  }

  /** Keeps a JSON value on this device alone. Null removes it. */
  async setLocal(key: string, value: unknown): Promise<void> {
    if (value == null) await this.orm.delete(localValues).where(eq(localValues.key, key));
    else
      await this.connection.run('replace into LocalValue values (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    this.changed.add('LocalValue');
  }

  private async mark(entity: EntityName, ids: string[], deleted: boolean): Promise<void> {
    if (ids.length === 0) return;
    await markUnsent(this.connection, { entity, ids, deleted, now: this.now() });
    this.changed.add('RowVersion');
  }
}

export async function readLocal<Value>(orm: Orm, key: string): Promise<Value | null> {
  const [row] = await orm.select().from(localValues).where(eq(localValues.key, key));
  return (row?.value as Value | undefined) ?? null;
}
