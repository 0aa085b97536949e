import AsyncStorage from '@react-native-async-storage/async-storage';
import { filterMeets } from '@powerlog/shared/meets';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openLog, press, relaunchApp, renderApp, serverAnswers } from '~testing';
import {
  keepMeets,
  keepResults,
  MOST_MEETS_KEPT,
  readKeptMeets,
  readKeptResults,
  RESULTS_BUDGET,
} from './meet-cache';
import { setSaved } from './saved-meets';
import { placeText } from './wording';

const meet = (id, date, status = 'upcoming') => ({
  ...{ id, name: `Sample meet ${id}`, date, status },
  ...{ federation: 'SAMPLE', country: 'Wales', state: '', town: 'Bangor' },
});
const MEETS = [
  meet('A', '2999-01-01'),
  meet('B', '2999-02-01'),
  meet('R', '2020-05-01', 'completed'),
];

const entry = (id, fields) => ({
  ...{
    id,
    meetId: 'R',
    lifterName: `Sample lifter ${id}`,
    sex: 'M',
    event: 'SBD',
    equipment: 'Raw',
  },
  ...{
    division: 'Open',
    weightClass: '93',
    bodyweight: 90,
    place: '1',
    total: 600,
    dots: 388,
    wilks: 383,
  },
  ...Object.fromEntries(
    ['squat', 'bench', 'deadlift'].flatMap((lift) =>
      [1, 2, 3, 'Best'].map((n) => [lift + n, null]),
    ),
  ),
  ...fields,
});
const ENTRIES = [
  entry('1', { squat1: 200, squat2: -210, squatBest: 200, benchBest: 150 }),
  entry('2', {
    lifterName: 'Sample lifter 1',
    division: 'Juniors',
    place: '2',
    squat1: 200,
    squat2: -210,
  }),
  entry('3', { sex: 'F', weightClass: '63', bodyweight: 60, total: 450, dots: 498.85 }),
  entry('4', { place: 'DQ', total: null, dots: null, wilks: null }),
];

function serveMeets(meets = MEETS) {
  serverAnswers(({ url, params = {} }) => {
    if (url === '/meets/federations') return [200, { federations: ['SAMPLE'] }];
    if (url.endsWith('/entries')) return [200, { entries: ENTRIES }];
    if (url.startsWith('/meets/')) return [200, meets.find(({ id }) => url === `/meets/${id}`)];
    const found = filterMeets(meets, params).filter(({ id }) => params.ids?.includes(id) ?? true);
    return url === '/meets' ? [200, { meets: found, next: null }] : undefined;
  });
}

const untilListed = (pattern, ...names) =>
  waitFor(() =>
    expect(
      screen.queryAllByText(pattern).map((text) => text.props.children.split(' ').at(-1)),
    ).toEqual(names),
  );

test('a server with no meets says how they get there', async () => {
  serveMeets([]);
  await renderApp({ url: '/meets' });
  expect(await screen.findByText(/powerlog meets load/)).toBeOnTheScreen();
});

test('offline with nothing seen yet says so, and Try again recovers', async () => {
  await renderApp({ url: '/meets' });
  await screen.findByText(/server cannot be reached/);
  serveMeets();
  await press('Try again');
  await untilListed(/^Sample meet/, 'A', 'B');
});

test('offline after a relaunch, seen meets can be searched and saved, and the mark clears by itself', async () => {
  serveMeets();
  await renderApp({ url: '/meets' });
  await untilListed(/^Sample meet/, 'A', 'B');
  serverAnswers(() => undefined);
  await relaunchApp('/meets');
  await screen.findByText(/^Offline — last updated \d/);
  await press(/Sample meet B/);
  await screen.findByText('Friday 1 February 2999');
  await press('Save');
  await screen.findByRole('button', { name: 'Remove from saved' });
  await press('Back');
  await untilListed(/^Sample meet/, 'B', 'A');
  fireEvent.changeText(screen.getByLabelText('Search meets'), 'bangor a');
  await untilListed(/^Sample meet/, 'A');

  serveMeets();
  await act(() => jest.advanceTimersByTimeAsync(16_000));
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

test('a ranking shows a performance once, names what tells entries apart, and puts no total last', async () => {
  serveMeets();
  await renderApp({ url: '/meet/R' });
  await untilListed(/^Sample lifter/, '1', '3', '4');
  expect(screen.getByText('Men · 93 kg · Open, Juniors')).toBeOnTheScreen();
  await press('DOTS', 'radio');
  await untilListed(/^Sample lifter/, '3', '1', '4');
  await press('Weight class');
  await press('93 kg', 'radio');
  await untilListed(/^Sample lifter/, '1', '4');
  expect(screen.getByText('93 kg · Open · Disqualified')).toBeOnTheScreen();
});

test('a lifter’s nine attempts are marked in words, in the lifter’s unit', async () => {
  serveMeets();
  await renderApp({ url: '/meet/R/1', unit: 'lb' });
  expect(await screen.findAllByLabelText(/^(Squat|Bench|Deadlift) \d:/)).toHaveLength(9);
  for (const label of [
    'Squat 1: 440.9 lb, good',
    'Squat 2: 463 lb, missed',
    'Squat 3: not taken',
    'Bench 1: not reported',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  for (const text of ['Best 330.7 lb', '198.4 lb', '388.00', '2nd', 'OpenPowerlifting']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('places read as ordinals, also in the teens', () => {
  expect(['1', '3', '11', '22', '113', 'G'].map(placeText)).toEqual([
    '1st',
    '3rd',
    '11th',
    '22nd',
    '113th',
    'Guest',
  ]);
});

test('the cache stays within its bounds, and never drops a saved meet', async () => {
  await openLog();
  await setSaved('A', true);
  keepMeets(MEETS);
  keepMeets(Array.from({ length: MOST_MEETS_KEPT }, (_, n) => meet(`new-${n}`, '2999-03-01')));
  expect((await readKeptMeets()).data.slice(MOST_MEETS_KEPT)).toEqual([MEETS[0]]);

  for (let n = 0; n < 12; n++) keepResults(`big-${n}`, Array(500).fill(ENTRIES[0]));
  expect([await readKeptResults('big-0'), (await readKeptResults('big-11')).data.length]).toEqual([
    null,
    500,
  ]);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('big-'));
  expect(
    (await AsyncStorage.multiGet(keys)).map(([, text]) => text).join('').length,
  ).toBeLessThanOrEqual(RESULTS_BUDGET);
});
