import {
  ConflictException,
  ForbiddenException,
  Inject,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import type { Credentials, SignedIn } from '@powerlog/shared/accounts';
import type { Auth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { eq } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import { Deletions } from '../deletions';
import { RateLimits } from '../http/rate-limits';
import type { Caller } from './access';
import { AUTH, bearerHeaders } from './auth';
import { sessions, users } from './schema';

function signedIn({ token, user }: Omit<SignedIn, 'token'> & { token: string | null }): SignedIn {
  if (!token) throw new Error('No session was opened.');
  return { token, user: { id: user.id, email: user.email } };
}

@Injectable()
export class AccountsService {
  constructor(
    @Inject(AUTH) private readonly auth: Auth,
    @Inject(DATABASE) private readonly db: Database,
    @Inject(RateLimits) private readonly limits: RateLimits,
    @Inject(Deletions) private readonly deletions: Deletions,
  ) {}

  async signUp(credentials: Credentials): Promise<SignedIn> {
    try {
      return signedIn(await this.auth.api.signUpEmail({ body: { ...credentials, name: '' } }));
    } catch (error) {
      // Asking the table also covers two sign-ups at once, which fail in another way.
      if (!isAPIError(error)) throw error;
      if (!(await this.db.$count(users, eq(users.email, credentials.email)))) throw error;
      throw new ConflictException('An account with this email already exists.');
    }
  }

  async logIn(credentials: Credentials, client: string): Promise<SignedIn> {
    const session = await this.tryPassword(credentials.email, client, () =>
      this.auth.api.signInEmail({ body: credentials }),
    );
    if (!session) throw new UnauthorizedException('The email or password is wrong.');
    return signedIn(session);
  }

  async logOut({ token }: Caller): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.token, token));
  }

  async deleteAccount(caller: Caller, password: string, client: string): Promise<void> {
    const confirmed = await this.tryPassword(caller.email, client, () =>
      this.auth.api.verifyPassword({ body: { password }, headers: bearerHeaders(caller.token) }),
    );
    if (!confirmed) throw new ForbiddenException('The password is wrong.');
    // Files go first: if that fails, the account is still there to be deleted again.
    await this.deletions.announceAccount(caller.id);
    await this.db.delete(users).where(eq(users.id, caller.id));
  }

  /** Null for a wrong password. A guess is counted before it is checked, so parallel ones count. */
  private async tryPassword<Result>(
    email: string,
    client: string,
    check: () => Promise<Result>,
  ): Promise<Result | null> {
    const { guessesAtAccount, guessesByClient } = this.limits;
    const pair = `${client} ${email}`;
    await guessesAtAccount.spend(pair);
    await guessesByClient.spend(client);
    try {
      const result = await check();
      await Promise.all([guessesAtAccount.refund(pair), guessesByClient.refund(client)]);
      return result;
    } catch (error) {
      if (isAPIError(error) && error.statusCode < 500) return null;
      throw error;
    }
  }
}
