import AsyncStorage from '@react-native-async-storage/async-storage';
import { listeners } from 'expo-network';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { ACCOUNT, renderApp, serverAnswers, sqlite } from '~testing';
import { write } from '@/db';
import { countUnsent, syncNow } from '.';
import { outboxKey } from './outbox';

const SET = { sessionId: 'w', exerciseId: 'squat', order: 0, weight: 180, reps: 3, status: 'done' };
const logSet = (id) => (tx) => tx.put('LoggedSet', { ...SET, id });
const untilAllSent = () => waitFor(async () => expect(await countUnsent()).toBe(0));

/** Accepts every change but those that `refuse` gives a reason for. */
function serverTakes({ refuse = () => undefined, ...reply } = {}) {
  serverAnswers(({ url, data }) => {
    if (url !== '/sync') return undefined;
    const { changes } = JSON.parse(data);
    const verdicts = changes.map((change) => ({ id: change.id, reason: refuse(change) }));
    const accepted = verdicts.filter(({ reason }) => !reason).map(({ id }) => id);
    const refused = verdicts.filter(({ reason }) => reason);
    const page = { rows: [], cursor: 'c', more: false, remaining: 0, serverTime: Date.now() };
    return [200, { accepted, refused, ...page, ...reply }];
  });
}

test('a write is sent shortly after, without being asked', async () => {
  serverTakes();
  await renderApp({ url: '/sync' });
  await screen.findByText(/Last synced today/);
  await act(() => write(logSet('s')));
  expect(await countUnsent()).toBe(1);
  await untilAllSent();
  await screen.findByText('No unsent changes');
});

test.each([
  ['a reconnect', () => listeners.forEach((hear) => hear({ isConnected: true }))],
  [
    'foregrounding',
    () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')),
  ],
])('offline the outbox counts attempts, and %s sends it at once', async (_, trigger) => {
  await renderApp({ url: '/sync', fill: logSet('s') });
  await screen.findByText('3 unsent changes');
  // By now the next retry is further off than this test waits.
  for (let attempt = 0; attempt < 6; attempt++) await act(syncNow);
  const { batch } = JSON.parse(await AsyncStorage.getItem(outboxKey(ACCOUNT.id)));
  expect(batch.find(({ rowId }) => rowId === 's').attempts).toBeGreaterThanOrEqual(6);
  serverTakes();
  await act(async () => trigger());
  await untilAllSent();
});

test('a refused set gives a notice, holds up nothing, and can be sent again', async () => {
  serverTakes({ refuse: ({ rowId }) => rowId === 'bad' && 'Too heavy.' });
  await renderApp({ fill: (tx) => logSet('bad')(tx).then(() => logSet('good')(tx)) });
  await act(syncNow);
  await screen.findByText('1 refused change, kept on this device.');
  fireEvent.press(screen.getByRole('button', { name: 'Review' }));
  await screen.findByText('Set: Squat, 180 kg × 3');
  expect(screen.getByText('Too heavy.')).toBeOnTheScreen();
  expect(screen.getByText('1 unsent change')).toBeOnTheScreen();

  serverTakes();
  fireEvent.press(screen.getByRole('button', { name: 'Send again' }));
  await screen.findByText('No unsent changes');
  await waitFor(() => expect(screen.queryByText('Too heavy.')).toBeNull());
});

test('a 401 returns to Sign in and keeps the changes unsent, not failed', async () => {
  await renderApp({ fill: logSet('s') });
  serverAnswers(() => [401, { error: 'Sign in again.' }]);
  await act(syncNow);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(sqlite().prepare('select count(*) n from RowVersion where unsent').get().n).toBe(3);
  expect(JSON.parse(await AsyncStorage.getItem(outboxKey(ACCOUNT.id))).failed).toEqual([]);
});

test('a row from a newer app stops the cursor instead of being skipped', async () => {
  serverTakes({ rows: [{ table: 'Bodyweight', rowId: 'b', deleted: false, payload: {} }] });
  await renderApp({ url: '/sync' });
  await screen.findByText(/Update the app to sync/);
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test("a hotel's sign-in page is not taken for an answer", async () => {
  serverAnswers(() => [200, '<html>']);
  await renderApp({ url: '/sync' });
  await screen.findByText(/Something other than your server answered/);
  expect(screen.getByText('2 unsent changes')).toBeOnTheScreen();
});
