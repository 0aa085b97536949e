import { randomUUID } from 'node:crypto';
import { credentialsSchema } from '@powerlog/shared/accounts';
import { hashPassword } from 'better-auth/crypto';
import { eq } from 'drizzle-orm';
import { credentials, sessions, users } from '../accounts/schema';
import type { Database } from '../db/database';
import { OperatorError } from './operator-error';

/** Also ends the account's tokens, in case someone else holds one. */
export async function resetPassword(db: Database, email: string, password: string): Promise<void> {
  const { data, error } = credentialsSchema.safeParse({ email, password });
  if (error) throw new OperatorError(error.issues.map((issue) => issue.message).join(' '));
  const [user] = await db.select().from(users).where(eq(users.email, data.email));
  if (!user) throw new OperatorError(`No account has the email ${data.email}.`);
  const hash = await hashPassword(data.password);
  await db.transaction(async (tx) => {
    // Replaced, not updated: a sign-up that was cut short leaves an account with no password.
    await tx.delete(credentials).where(eq(credentials.userId, user.id));
    await tx.insert(credentials).values({
      id: randomUUID(),
      userId: user.id,
      accountId: user.id,
      providerId: 'credential',
      password: hash,
    });
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
  });
}
