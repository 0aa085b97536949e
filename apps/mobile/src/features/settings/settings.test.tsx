import { putWorkouts, SMALL_LOG, workoutRows } from '@powerlog/shared/progress/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { files } from 'expo-sqlite';
import { ACCOUNT, press, renderApp, serverAnswers, sqlite } from '~testing';
import { currentAccount } from '@/features/auth';
import { syncNow } from '@/features/sync';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const open = (...workouts) => renderApp({ url: '/settings', fill: putWorkouts(...workouts) });

async function exported(format) {
  shareAsync.mockClear();
  await press(new RegExp(`Export ${format}`));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.calls[0][0]).text();
}
const csvRows = async () => (await exported('CSV')).split('\r\n').slice(1, -1);

test('units, rest time and the default gym are stored', async () => {
  await renderApp({
    url: '/settings',
    fill: (tx) =>
      tx.put('GymProfile', { id: 'garage', name: 'Garage', unit: 'lb', bars: [], plates: [] }),
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'lb' }));
  await press('Increase rest time');
  await screen.findByText('3:15');
  await press(/Default gym/);
  fireEvent.press(await screen.findByRole('radio', { name: /Garage/ }));
  await within(screen.getByRole('button', { name: /Default gym/ })).findByText('Garage');
  expect(sqlite().prepare('select unit, restSeconds, defaultGymId from User').all()).toEqual([
    { unit: 'lb', restSeconds: 195, defaultGymId: 'garage' },
  ]);
});

test('CSV, offline and mid-workout, leaves out the sets that were not lifted', async () => {
  const sets = [
    ['deadlift', 200, 1, 8.5],
    ['deadlift', 210, 1, null, { status: 'pending' }],
  ];
  await open(
    workoutRows('open', '2026-02-04', sets, { state: 'minimised', endedAt: null }),
    SMALL_LOG[2],
  );
  expect(await csvRows()).toEqual([
    '2026-02-02,Squat,180,3,8,2,204,kg,done,no,,Slept well',
    '2026-02-02,Squat,153,5,9,1,178.5,kg,done,no,Belt on,',
    '2026-02-02,Squat,210,1,,,,kg,missed,no,,',
    '2026-02-04,Deadlift,200,1,8.5,1.5,210,kg,done,no,,',
  ]);
});

test('workouts at 00:30 and 23:30 keep their own day, east or west of UTC', async () => {
  const starts = ['00:30+02:00', '23:30+02:00', '00:30-07:00', '23:30-07:00'];
  await open(
    ...starts.map((time, index) =>
      workoutRows(`w${index}`, '2026-03-09', [['squat', 100 + index, 1]], {
        startedAt: new Date(`2026-03-09T${time}`).toISOString(),
      }),
    ),
  );
  expect((await csvRows()).map((row) => row.slice(0, 20))).toEqual(
    [100, 102, 101, 103].map((weight) => `2026-03-09,Squat,${weight}`),
  );
});

test('JSON holds the stored rows whole, lifted or not', async () => {
  await open(...SMALL_LOG);
  const { version, tables } = JSON.parse(await exported('JSON'));
  expect(version).toBe(1);
  expect([tables.User.length, tables.GymProfile.length, tables.Session.length]).toEqual([1, 1, 3]);
  expect(tables.LoggedSet).toMatchObject(SMALL_LOG.flatMap((workout) => workout.LoggedSet));
});

test('an export that fails says why', async () => {
  await open();
  shareAsync.mockRejectedValueOnce(new Error('No space left'));
  await press(/Export CSV/);
  await screen.findByText('The export was not made');
  expect(screen.getByText('No space left')).toBeOnTheScreen();
});

test('signing out warns of unsent changes, and keeps them', async () => {
  await open(SMALL_LOG[0]);
  await press(/Sign out/);
  await screen.findByText('7 changes are not on the server yet');
  await press('Sign out anyway');
  await waitFor(() => expect(currentAccount()).toBeNull());
  expect(sqlite().prepare('select id from LoggedSet').all()).toHaveLength(4);
});

test('only the right password deletes the account, and with it every local copy', async () => {
  await open(...SMALL_LOG);
  await exported('CSV');
  const [[exportUri]] = shareAsync.mock.calls;
  await act(() => syncNow());
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(ACCOUNT.id));
  serverAnswers(({ url, data }) => {
    if (url !== '/account') return undefined;
    return JSON.parse(data).password === 'right'
      ? [204]
      : [403, { error: 'That password is wrong.' }];
  });
  const submit = async (password) => {
    fireEvent.changeText(await screen.findByLabelText('Password'), password);
    await press('Delete for good');
  };

  await press('Delete account');
  await submit('');
  await screen.findByText('Enter your password.');
  await submit('wrong');
  await screen.findByText('That password is wrong.');
  expect(files.size).toBe(1);
  expect(await ownKeys()).not.toEqual([]);

  await submit('right');
  await waitFor(async () => expect(await ownKeys()).toEqual([]));
  expect(files.size).toBe(0);
  expect(new File(exportUri).exists).toBe(false);
  await screen.findByText('Your account was deleted');
});
