import { presetGym } from '@powerlog/shared/plates';
import { SEEDED_GYM_ID } from '@powerlog/shared/vocabulary';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { press, renderApp, sqlite, type } from '~testing';
import { read } from '@/db';
import { readDefaultGym, readGyms } from '.';

const EDITOR = `/gyms/${SEEDED_GYM_ID}`;

const stored = () => read(readDefaultGym);
const storedPairs = async () => (await stored()).plates[0].pairs;

test.each(['', '1e30', '-1'])('"%s" as a plate count is refused and never stored', async (text) => {
  await renderApp({ url: EDITOR });
  await type('Pairs of 25 kg', '1');
  await type('Pairs of 25 kg', text);
  fireEvent(screen.getByLabelText('Pairs of 25 kg'), 'blur');
  expect(screen.getByText('Enter a whole number from 0 to 50 pairs.')).toBeOnTheScreen();
  expect(await storedPairs()).toBe(2);
});

test('quick taps on a stepper all count, and the heaviest load follows', async () => {
  await renderApp({ url: EDITOR });
  const more = await screen.findByRole('button', { name: 'Increase pairs of 25 kg' });
  for (let tap = 0; tap < 3; tap++) fireEvent.press(more);
  await screen.findByText('642.5 kg');
  expect(await storedPairs()).toBe(5);
});

test('a name that is still being typed is saved when the screen is left', async () => {
  await renderApp({ url: '/gyms' });
  await press('My gym');
  await type('Name', ' Garage ');
  await press('Done');
  await screen.findByRole('button', { name: 'Garage' });
  expect((await stored()).name).toBe('Garage');
});

test('a change of unit touches nothing until the lifter says what becomes of the plates', async () => {
  await renderApp({ url: EDITOR });
  await press('lb', 'radio');
  await screen.findByText('25 kg plates become 55 lb plates');
  expect((await stored()).unit).toBe('kg');
  await press(/^Swap for the nearest/);
  await screen.findByLabelText('Pairs of 45 lb');
  await press('Undo');
  await screen.findByLabelText('Pairs of 20 kg');
});

test('a plate size cannot be added twice', async () => {
  await renderApp({ url: EDITOR });
  await press('Other size');
  await type('Weight of one plate', '2,5');
  await press('Save plates');
  await screen.findByText('This gym already has that size.');
  await type('Weight of one plate', '0,75');
  await press('Save plates');
  expect(await screen.findByLabelText('Pairs of 0.75 kg')).toHaveDisplayValue('1');
});

test('a preset bar in pounds joins a metric gym at its true weight', async () => {
  await renderApp({ url: EDITOR });
  await press('Add bar');
  await press('Safety squat', 'radio');
  fireEvent.press(screen.getAllByRole('radio', { name: 'lb' }).at(-1));
  await press('Save bar');
  expect(await screen.findByText(/Counts as 31.75 kg/)).toBeOnTheScreen();
});

test('a gym started from nothing takes its plates one tap a size', async () => {
  await renderApp({ url: '/gyms' });
  await press('Add gym');
  await press(/^From nothing/);
  await screen.findByText('No plates');
  await press('Add 20 kg plates');
  expect(await screen.findByText('60 kg')).toBeOnTheScreen();
});

test('closing a bar’s sheet asks first, and keeping it keeps what was typed', async () => {
  await renderApp({ url: EDITOR });
  await press('Add bar');
  await type('Bar name', 'Axle');
  await press('Close');
  const keep = await screen.findByRole('button', { name: 'Keep editing' });
  await act(async () => fireEvent.press(keep));
  await press('Squat', 'radio');
  expect(screen.getByLabelText('Bar name')).toHaveDisplayValue('Axle');
  expect(screen.getByLabelText('Bar weight')).toHaveDisplayValue('25');
});

test('a duplicate gets its own name and does not become the default', async () => {
  await renderApp({ url: '/gyms' });
  await press('Options for My gym');
  await press('Duplicate');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('My gym 2');
  expect((await stored()).id).toBe(SEEDED_GYM_ID);
});

test('deleting the default hands it on, and deleting the last still leaves plates to round by', async () => {
  const session = {
    id: 's',
    startedAt: '2026-01-05T10:00:00.000Z',
    state: 'finished',
    gymId: SEEDED_GYM_ID,
  };
  await renderApp({
    url: '/gyms',
    fill: async (tx) => {
      await tx.put('GymProfile', { ...presetGym('travel', 'kg'), id: 'travel' });
      await tx.put('Session', session);
    },
  });
  const remove = async (name) => {
    await press(`Options for ${name}`);
    await press('Delete');
    await press('Delete gym');
    await waitFor(() => expect(screen.queryByText(name)).toBeNull());
  };
  await remove('My gym');
  expect(sqlite().prepare('select defaultGymId from User').pluck().get()).toBe('travel');
  await remove('Travel gym');
  expect(await read(readGyms)).toEqual([]);
  expect((await stored()).plates).not.toEqual([]);
  expect(sqlite().prepare('select id from Session').pluck().all()).toEqual(['s']);
});

test('a failed save is shown, and what was typed stays', async () => {
  await renderApp({ url: EDITOR });
  await type('Name', 'Garage');
  sqlite().pragma('query_only = on');
  fireEvent(screen.getByLabelText('Name'), 'blur');
  await screen.findByText('The gym was not saved');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage');
  sqlite().pragma('query_only = off');
});
