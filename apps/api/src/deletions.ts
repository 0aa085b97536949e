import { Injectable } from '@nestjs/common';
import type { EntityName } from '@powerlog/shared/entities';

type AccountListener = (userId: string) => Promise<void>;
type RowsListener = (userId: string, rowIds: string[]) => Promise<void>;

/**
 * Lets a module erase what it keeps beside the synced rows. Listeners run before the reply, so one
 * that fails is run again by the client's retry, and must be safe to repeat.
 */
@Injectable()
export class Deletions {
  private readonly accountListeners: AccountListener[] = [];
  private readonly rowsListeners: { table: EntityName; listener: RowsListener }[] = [];

  /** Runs just before the account's rows go. */
  onAccount(listener: AccountListener): void {
    this.accountListeners.push(listener);
  }

  /** Runs once a sync that deletes rows of this table has committed. */
  onRows(table: EntityName, listener: RowsListener): void {
    this.rowsListeners.push({ table, listener });
  }

  async announceAccount(userId: string): Promise<void> {
    for (const listener of this.accountListeners) await listener(userId);
  }

  async announceRows(userId: string, rows: { table: EntityName; rowId: string }[]): Promise<void> {
    for (const { table, listener } of this.rowsListeners) {
      const rowIds = rows.filter((row) => row.table === table).map((row) => row.rowId);
      if (rowIds.length > 0) await listener(userId, rowIds);
    }
  }
}
