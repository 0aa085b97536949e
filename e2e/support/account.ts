import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@powerlog/shared/accounts';
import type { EntityName, NewRow } from '@powerlog/shared/entities';

export type Rows = { [Name in EntityName]?: NewRow<Name>[] };

const CHANGES_A_REQUEST = 500;

/** An account as an outside script uses it, over HTTP. */
export class RemoteAccount {
  private constructor(
    readonly url: string,
    readonly signedIn: SignedIn,
    readonly password: string,
  ) {}

  static async signUp(
    url: string,
    email = `${randomUUID()}@example.com`,
    password: string = randomUUID(),
  ): Promise<RemoteAccount> {
    return new RemoteAccount(url, await post(`${url}/auth/signup`, { email, password }), password);
  }

  static async logIn(url: string, email: string, password: string): Promise<RemoteAccount> {
    return new RemoteAccount(url, await post(`${url}/auth/login`, { email, password }), password);
  }

  async push(rows: Rows): Promise<void> {
    const changes = Object.entries(rows).flatMap(([table, list]) =>
      list.map(({ id, ...payload }) => ({
        id: randomUUID(),
        table,
        rowId: id,
        op: 'create',
        payload,
        updatedAt: Date.now(),
      })),
    );
    let cursor: unknown = null;
    for (let start = 0; start < changes.length; start += CHANGES_A_REQUEST) {
      const reply = await this.sync(cursor, changes.slice(start, start + CHANGES_A_REQUEST));
      if (reply.refused[0]) throw new Error(reply.refused[0].reason);
      cursor = reply.cursor;
    }
  }

  /** The table's rows that the server holds now. */
  async rowsOf(table: EntityName): Promise<Record<string, unknown>[]> {
    const rows = new Map<string, Record<string, unknown>>();
    let reply: SyncReply | undefined;
    do {
      reply = await this.sync(reply?.cursor ?? null, []);
      for (const row of reply.rows.filter((each) => each.table === table)) {
        if (row.deleted) rows.delete(row.rowId);
        else rows.set(row.rowId, { ...row.payload, id: row.rowId });
      }
    } while (reply.more);
    return [...rows.values()];
  }

  private sync(cursor: unknown, changes: unknown[]): Promise<SyncReply> {
    return post(
      `${this.url}/sync`,
      { cursor, changes },
      { authorization: `Bearer ${this.signedIn.token}` },
    );
  }
}

type SyncReply = {
  refused: { reason: string }[];
  rows: { table: string; rowId: string; deleted: boolean; payload: object }[];
  cursor: unknown;
  more: boolean;
};

async function post<Reply>(url: string, body: object, headers: object = {}): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Reply;
}
