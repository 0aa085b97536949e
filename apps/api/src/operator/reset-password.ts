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
    await tx.update(credentials).set({ password: hash }).where(eq(credentials.userId, user.id));
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
  });
}
