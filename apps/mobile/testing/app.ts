import { SIGN_IN_KEY } from '@powerlog/shared/vocabulary';
import { AxiosError } from 'axios';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { files } from 'expo-sqlite';
import { openDatabase, write } from '@/db';
import { api, useSignIn } from '@/features/auth';
import { loadPreferences } from '@/features/preferences';
import { followSignIn, useStage } from '@/features/shell/stage';

export const ACCOUNT = { id: 'account-1', email: 'lifter@example.com' };

let stopFollowing = () => undefined;
afterEach(() => stopFollowing());

/** Signs in and opens a seeded database, with no screen. `fill` adds the test's own rows. */
export async function openLog({ unit = 'kg', fill = undefined } = {}) {
  const signedIn = { token: 'token-1', user: ACCOUNT };
  await setItemAsync(SIGN_IN_KEY, JSON.stringify(signedIn));
  useSignIn.setState({ signedIn });
  await openDatabase(ACCOUNT.id);
  await loadPreferences({ accountId: ACCOUNT.id, unit, isNewAccount: true });
  if (fill) await write(fill);
}

/** Starts the real app on whatever is stored, as a launch does. Timers are fake from here on. */
export async function launchApp(url = '/') {
  stopFollowing();
  useSignIn.setState(useSignIn.getInitialState());
  useStage.setState(useStage.getInitialState(), true);
  const app = renderRouter('./src/app', { initialUrl: url });
  stopFollowing = followSignIn();
  await waitFor(() => expect(useStage.getState().name).not.toBe('opening'), { timeout: 30_000 });
  return app;
}

export async function renderApp({ url = '/', ...log } = {}) {
  await openLog(log);
  return launchApp(url);
}

export function relaunchApp(url = '/') {
  screen.unmount();
  return launchApp(url);
}

/** The account's database as better-sqlite3 sees it, to look inside or to make it fail. */
export function sqlite() {
  return [...files.values()][0];
}

/** Answers requests with `[status, body]`. No answer means offline, as it is by default. */
export function serverAnswers(answer) {
  api.defaults.adapter = async (config) => {
    const [status, data] = (await answer(config)) ?? [];
    const response = status && { status, data, headers: {}, config };
    if (status < 400) return response;
    throw new AxiosError(
      'Failed',
      status ? undefined : AxiosError.ERR_NETWORK,
      config,
      {},
      response,
    );
  };
}

beforeEach(() => serverAnswers(() => undefined));

export { press, type } from './touch';
