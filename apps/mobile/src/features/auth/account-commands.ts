import type { Credentials, SignedIn } from '@powerlog/shared/accounts';
import { eraseDatabase } from '@/db';
import { api } from './api';
import { currentAccount, forgetSignIn, keepSignIn, serverAccess } from './sign-in-state';

export type Entry = 'signup' | 'login';

export async function enter(entry: Entry, credentials: Credentials): Promise<void> {
  const { data } = await api.post<Partial<SignedIn>>(`/auth/${entry}`, credentials);
  if (!data.token || !data.user) throw new Error('That address is not a Powerlog server.');
  await keepSignIn({ token: data.token, user: data.user }, entry === 'signup');
}

/** Keeps the account's database, outbox and videos for its next sign-in. Works offline too. */
export async function signOut(): Promise<void> {
  const access = serverAccess();
  await forgetSignIn();
  api.post('/auth/logout', {}, access).catch(() => undefined);
}

/** Erases the account on the server, then its database here. */
export async function deleteAccount(password: string): Promise<void> {
  const account = currentAccount();
  await api.delete('/account', { data: { password } });
  await forgetSignIn();
  if (account) await eraseDatabase(account.id);
}
