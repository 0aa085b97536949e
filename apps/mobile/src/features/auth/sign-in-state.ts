import type { SignedIn } from '@powerlog/shared/accounts';
import { SIGN_IN_KEY } from '@powerlog/shared/vocabulary';
import { create } from 'zustand';
import { secureStore } from '@/platform/secure-store';
import { loadDeviceChoices, serverUrl, useDeviceChoices } from './device-choices';

type Account = SignedIn['user'];

type SignInState = {
  signedIn: SignedIn | null;
  /** The account was made just now, so this device's first choices are the account's. */
  isNew: boolean;
  /** Who was signed in when the server stopped accepting the token. */
  expiredEmail: string | null;
};

export const useSignIn = create<SignInState>(() => ({
  signedIn: null,
  isNew: false,
  expiredEmail: null,
}));

/** Asks no server: offline, the stored token keeps the app usable. */
export async function restoreSignIn(): Promise<void> {
  const [stored] = await Promise.all([secureStore.get(SIGN_IN_KEY), loadDeviceChoices()]);
  if (!stored) return useSignIn.setState({ signedIn: null });
  const { server, ...signedIn }: SignedIn & { server?: string } = JSON.parse(stored);
  if (server) useDeviceChoices.setState({ server });
  useSignIn.setState({ signedIn });
}

export async function keepSignIn(signedIn: SignedIn, isNew: boolean): Promise<void> {
  // An iPhone keeps the token through a reinstall, and nothing else, so its server goes with it.
  const { server } = useDeviceChoices.getState();
  await secureStore.set(SIGN_IN_KEY, JSON.stringify({ ...signedIn, server }));
  useSignIn.setState({ signedIn, isNew, expiredEmail: null });
}

export async function forgetSignIn(expiredEmail: string | null = null): Promise<void> {
  await secureStore.remove(SIGN_IN_KEY);
  useSignIn.setState({ signedIn: null, isNew: false, expiredEmail });
}

export function useAccount(): Account | null {
  return useSignIn((state) => state.signedIn?.user ?? null);
}

export function currentAccount(): Account | null {
  return useSignIn.getState().signedIn?.user ?? null;
}

export type ServerAccess = { baseURL: string; headers: Record<string, string> };

/** Long work takes this once and passes it to each request, so it never goes on as another account. */
export function serverAccess(): ServerAccess {
  const token = useSignIn.getState().signedIn?.token;
  return { baseURL: serverUrl(), headers: token ? { Authorization: `Bearer ${token}` } : {} };
}
