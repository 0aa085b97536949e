import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@powerlog/shared/accounts';
import type { EntityName, NewRow } from '@powerlog/shared/entities';
import type { Change } from '@powerlog/shared/sync';
import { clientOf, enterAt, type Client } from '../../apps/api/src/testing/client';
import { pullAll, pushAll } from '../../apps/api/src/testing/sync-client';

export type Rows = { [Name in EntityName]?: NewRow<Name>[] };

/** An account as an outside script uses it, over HTTP. */
export class RemoteAccount {
  readonly client: Client;

  private constructor(
    readonly url: string,
    readonly signedIn: SignedIn,
    readonly password: string,
  ) {
    this.client = clientOf(url, signedIn.token);
  }

  static async signUp(
    url: string,
    email = `${randomUUID()}@example.com`,
    password: string = randomUUID(),
  ): Promise<RemoteAccount> {
    return new RemoteAccount(url, await enterAt(url, 'signup', { email, password }), password);
  }

  static async logIn(url: string, email: string, password: string): Promise<RemoteAccount> {
    return new RemoteAccount(url, await enterAt(url, 'login', { email, password }), password);
  }

  push(rows: Rows): Promise<void> {
    const changes = Object.entries(rows).flatMap(([table, list]) =>
      list.map(({ id, ...payload }): Change => ({
        id: randomUUID(),
        table: table as EntityName,
        rowId: id,
        op: 'create',
        payload,
        updatedAt: Date.now(),
      })),
    );
    return pushAll(this.client, changes);
  }

  /** The table's rows that the server holds now. */
  async rowsOf(table: EntityName): Promise<Record<string, unknown>[]> {
    const pulled = (await pullAll(this.client)).rows.filter((row) => row.table === table);
    const latest = new Map(pulled.map((row) => [row.rowId, row]));
    return [...latest.values()]
      .filter((row) => !row.deleted)
      .map((row) => ({ ...row.payload, id: row.rowId }));
  }
}
