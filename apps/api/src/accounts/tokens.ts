import { Inject, Injectable } from '@nestjs/common';
import type { Auth } from 'better-auth';
import { eq, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import type { Caller } from './access';
import { AUTH, bearerHeaders, SESSION } from './auth';
import { sessions, users } from './schema';

const FRESH_FOR_MS = (SESSION.expiresIn - SESSION.updateAge) * 1000;

/** Every request pays for this, so better-auth is asked only when a token is due for renewal. */
@Injectable()
export class Tokens {
  private readonly findSession;

  constructor(
    @Inject(AUTH) private readonly auth: Auth,
    @Inject(DATABASE) db: Database,
  ) {
    this.findSession = db
      .select({ id: users.id, email: users.email, expiresAt: sessions.expiresAt })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.token, sql.placeholder('token')))
      .prepare('find_session');
  }

  async identify(authorization: string | undefined): Promise<Caller | null> {
    const token = /^Bearer +(\w+)$/i.exec(authorization ?? '')?.[1];
    const [found] = token ? await this.findSession.execute({ token }) : [];
    if (!token || !found) return null;
    const isValid =
      found.expiresAt.getTime() > Date.now() + FRESH_FOR_MS ||
      (await this.auth.api.getSession({ headers: bearerHeaders(token) }));
    return isValid ? { id: found.id, email: found.email, token } : null;
  }
}
