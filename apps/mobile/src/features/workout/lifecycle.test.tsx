import { squatHistory } from '@powerlog/shared/workout/testing';
import Database from 'better-sqlite3';
import { phone } from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { files } from 'expo-sqlite';
import { launchApp, renderApp, sqlite } from '~testing';
import { completeRow, loggedSets, read, write } from '@/db';
import { signOut } from '@/features/auth';
import { readBests } from '@/features/records';
import { startWorkout } from '.';
import {
  beginWorkout,
  cell,
  fives,
  putAll,
  settle,
  shownWeights,
  storedSets,
  tap,
  type,
} from './testing/workout';

const HOUR = 3_600_000;
const alerts = () => [...phone.pending.values()];
const restTime = () => screen.getByTestId('rest time');
const sessions = (columns) =>
  sqlite().prepare(`select ${columns} from Session order by startedAt`).raw().all();

async function returnAfter(ms) {
  // A killed app runs no clean-up, so its last state is put back after the unmount.
  const stored = sqlite().serialize();
  screen.unmount();
  await settle();
  files.set([...files.keys()][0], new Database(stored));
  jest.setSystemTime(Date.now() + ms);
  await launchApp();
}

beforeEach(() => {
  phone.granted = true;
  phone.pending.clear();
});

describe('rest', () => {
  test('one notification stands at the deadline, and moves with it', async () => {
    await beginWorkout();
    await tap('Complete Squat set 1');
    const [[completedAt]] = storedSets('completedAt');
    const deadline = Date.parse(completedAt) + 180_000;
    expect(alerts()).toMatchObject([
      { trigger: { type: 'date', date: deadline }, content: { body: 'Next: Squat, 150 × 5' } },
    ]);
    await tap('15 seconds more rest');
    expect(alerts()).toMatchObject([{ trigger: { date: deadline + 15_000 } }]);
    await tap('Skip rest');
    expect(alerts()).toEqual([]);
  });

  test.each([
    ['Finish', () => tap('Finish', 'Finish anyway')],
    ['Discard', () => tap('Workout options', /Discard workout/, 'Discard workout')],
    ['signing out', () => act(async () => void signOut())],
  ])('no alert is pending after %s', async (_, end) => {
    await beginWorkout();
    await tap('Complete Squat set 1');
    expect(alerts()).toHaveLength(1);
    await end();
    await settle();
    expect(alerts()).toEqual([]);
  });

  test('the large ring shows the same deadline, and moves it', async () => {
    await beginWorkout();
    await tap('Complete Squat set 1');
    fireEvent.press(restTime());
    await settle();
    fireEvent.press(screen.getAllByLabelText('15 seconds less rest').at(-1));
    await settle();
    expect(screen.getByRole('timer')).toHaveTextContent(/^2:4[45]$/);
  });

  test("an exercise's own length is used from then on", async () => {
    await beginWorkout();
    await tap(/^Rest for Squat/, 'Increase rest', 'Increase rest', 'Done', 'Complete Squat set 1');
    expect(restTime()).toHaveTextContent('3:30');
  });
});

describe('a killed app', () => {
  test.each([
    [120_000, /^(1:00|0:5\d)$/],
    [300_000, /^\+2:0\d$/],
  ])('after %d ms the timer is read from its deadline', async (ms, reading) => {
    await beginWorkout();
    await tap('Complete Squat set 1');
    await returnAfter(ms);
    await screen.findByText('Elapsed');
    expect(restTime()).toHaveTextContent(reading);
  });

  test('20 hours later it has the same sets, order and half-typed value', async () => {
    await beginWorkout();
    await tap('Complete Squat set 1', 'Complete Squat set 2', 'Add exercise', /^Bench press/);
    await tap('Workout options', /Reorder exercises/, 'Move Bench press up', 'Done');
    await type('Weight', '102,', 'Bench press set 1');
    await returnAfter(20 * HOUR);
    await screen.findByLabelText('Keypad');
    expect(shownWeights()).toEqual(['102,', '150', '150', '150']);
    expect(screen.getAllByLabelText(/^Undo Squat/)).toHaveLength(2);
    expect(screen.getByTestId('elapsed time')).toHaveTextContent(/^20:00:/);
  });

  test('a minimised workout comes back as the bar, and Start does not begin a second', async () => {
    await beginWorkout();
    await tap('Minimise');
    expect(sessions('state')).toEqual([['minimised']]);
    await returnAfter(HOUR);
    await screen.findByTestId('minimised workout');
    await act(() => startWorkout({}));
    await settle();
    expect(sessions('state')).toEqual([['active']]);
  });
});

describe('storage', () => {
  test('a failed write takes the tick back, says so, and keeps what was typed', async () => {
    await beginWorkout();
    sqlite().exec(
      `create trigger full before update on LoggedSet begin select raise(abort, 'disk is full'); end`,
    );
    await type('Weight', '155');
    await tap('Log set');
    await screen.findByText(/disk is full/);
    expect(cell('Weight')).toHaveDisplayValue('155');
    expect([screen.queryByLabelText('Rest timer'), alerts()]).toEqual([null, []]);

    sqlite().exec('drop trigger full');
    await tap('Complete Squat set 1');
    expect(storedSets('status, weight')).toEqual([
      ['done', 155],
      ['pending', 155],
      ['pending', 155],
    ]);
  });

  test('a tick and a synced page that start together both commit and both show', async () => {
    await beginWorkout();
    const [, , third] = await read((orm) =>
      orm.select().from(loggedSets).orderBy(loggedSets.order),
    );
    const synced = write((tx) => tx.putUnmarked('LoggedSet', [{ ...third, weight: 140 }]));
    await tap('Complete Squat set 1');
    await synced;
    expect(storedSets('status, weight')).toEqual([
      ['done', 150],
      ['pending', 150],
      ['pending', 140],
    ]);
    expect(shownWeights()).toEqual(['150', '150', '140']);
  });

  test("another device's open workout survives this one's, and can be carried on here", async () => {
    const startedAt = new Date(Date.now() - HOUR).toISOString();
    const theirs = completeRow('Session', {
      id: 'theirs',
      name: 'On the tablet',
      startedAt,
      state: 'active',
    });
    await beginWorkout(fives(1), { rows: { Session: [theirs] } });
    await tap('Complete Squat set 1', 'Finish');
    expect(sessions('state').flat()).toEqual(['active', 'finished']);
    await returnAfter(0);
    await tap(/Open on another device/);
    expect(screen.getByRole('heading', { name: 'On the tablet' })).toBeTruthy();
  });

  test('a workout that is finished elsewhere closes here and is not reopened', async () => {
    await beginWorkout();
    await tap('Complete Squat set 1');
    await act(() =>
      write((tx) => tx.patch('Session', sessions('id')[0][0], { state: 'finished' })),
    );
    await screen.findByText('This workout was ended on another device');
    await tap('Go to Train');
    expect([sessions('state'), alerts()]).toEqual([[['finished']], []]);
  });

  test("deleting a set that has a clip asks first, and takes the clip's row with it", async () => {
    await beginWorkout();
    const [[setId]] = storedSets('id');
    const clip = {
      id: 'clip',
      setId,
      localUri: 'clip.mp4',
      durationSec: 9,
      uploadState: 'uploaded',
      createdAt: new Date().toISOString(),
    };
    const clips = () => sqlite().prepare('select count(*) from Video').pluck().get();
    await act(() => write((tx) => tx.put('Video', clip)));
    await screen.findByText(/1 clip/);
    await tap('More', /Delete set/, 'Cancel');
    expect([storedSets('id').length, clips()]).toEqual([3, 1]);
    await tap('More', /Delete set/, 'Delete with video');
    expect([storedSets('id').length, clips()]).toEqual([2, 0]);
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});

describe('ending', () => {
  test('Finish names what is pending, skips it, and completes the program', async () => {
    await beginWorkout([...fives(2), { exerciseId: 'bench-press', reps: 5 }]);
    await tap('Complete Squat set 1', 'Finish');
    expect(screen.getByText(/Squat: 1 set\s+Bench press: 1 set/)).toBeTruthy();
    await tap('Finish anyway');
    expect(storedSets('status').flat()).toEqual(['done', 'skipped', 'skipped']);
    expect(screen).toHavePathname(`/session/${sessions('id')[0][0]}`);
    expect(sqlite().prepare('select status from Program').pluck().get()).toBe('completed');
  });

  test('Finish with nothing logged offers to discard, which leaves no set behind', async () => {
    await beginWorkout();
    await tap('Finish', 'Discard workout');
    expect([sessions('state'), storedSets('id')]).toEqual([[['discarded']], []]);
    expect(screen.queryByTestId('minimised workout')).toBeNull();
  });
});

describe('a past workout', () => {
  const history = () => squatHistory({ 21: [[197.5, 3]], 14: [[800, 3]], 7: [[200, 3]] });
  const edit = async () => {
    await renderApp({ url: '/session/past-14/edit', fill: putAll(history()) });
    await screen.findByText('Squat');
  };
  const bestTriple = async () =>
    (await read((orm) => readBests(orm, ['squat'], new Date().toISOString()))).squat
      .weightByReps[3];

  test('correcting a slip gives the record to the later workout, and starts no timer', async () => {
    await edit();
    await type('Weight', '180');
    await tap('Done', 'Add set to Squat', 'Complete Squat set 2');
    expect(await bestTriple()).toBe(200);
    expect([screen.queryByLabelText('Rest timer'), alerts()]).toEqual([null, []]);
  });

  test('deleting it asks first and reverts the record', async () => {
    await edit();
    await tap('Delete workout');
    expect(await bestTriple()).toBe(800);
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete workout' }).at(-1));
    await settle();
    expect(await bestTriple()).toBe(200);
    expect(sessions('id').flat()).toEqual(['past-21', 'past-7']);
  });
});
