import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { SqlConnection } from '../apps/mobile/src/db/connection';
import { migrate } from '../apps/mobile/src/db/migrate';
import type { OutboxStorage } from '../apps/mobile/src/features/sync/outbox';

const MIGRATIONS = join(import.meta.dirname, '../apps/mobile/src/db/migrations');

/** Runs one step of the app's process, unless that process has been killed. */
export type Step = <Result>(work: () => Result) => Promise<Awaited<Result>>;

/** What outlives the app's process on a phone: its SQLite file and AsyncStorage. */
export class PhoneStorage {
  readonly sqlite = new Database(':memory:');
  readonly items = new Map<string, string>();

  async install(): Promise<void> {
    const files = readdirSync(MIGRATIONS).filter((name) => name.endsWith('.sql'));
    const scripts = files.sort().map((name) => readFileSync(join(MIGRATIONS, name), 'utf8'));
    await migrate(
      this.connection((work) => Promise.resolve(work())),
      scripts,
    );
  }

  connection(step: Step): SqlConnection {
    const { sqlite } = this;
    return {
      script: (sql) => step(() => void sqlite.exec(sql)),
      run: (sql, values) => step(() => void sqlite.prepare(sql).run(values)),
      rows: (sql, values) => step(() => sqlite.prepare(sql).raw().all(values) as never),
      close: async () => undefined,
    };
  }

  asyncStorage(step: Step): OutboxStorage {
    return {
      getItem: (key) => step(() => this.items.get(key) ?? null),
      setItem: (key, value) => step(() => void this.items.set(key, value)),
    };
  }

  /** What SQLite does on opening a file whose process died. */
  recover(): void {
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
  }
}
