import { presetGym } from '@powerlog/shared/plates';
import { toKg } from '@powerlog/shared/units';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { press, renderApp, sqlite } from '~testing';
import { PlateEdge } from '@/features/diagram/pieces';
import { openPlateCalculator } from '.';

const type = async (text) =>
  fireEvent.changeText(await screen.findByLabelText(/^Target weight in/), text);
const target = () => screen.getByLabelText(/^Target weight in/);

async function openForSet(request, log = {}) {
  const callbacks = { onUseWeight: jest.fn(), onAddWarmups: jest.fn() };
  await renderApp({ url: '/gyms', ...log });
  act(() =>
    openPlateCalculator({
      gymId: null,
      exerciseId: 'squat',
      previousKg: [],
      ...callbacks,
      ...request,
    }),
  );
  await screen.findByLabelText(/^Target weight in/);
  return callbacks;
}

test('a decimal comma stays in the field while it is typed, and the diagram speaks', async () => {
  await renderApp({ url: '/plates' });
  await type('142,');
  expect(target()).toHaveDisplayValue('142,');
  await type('142,5');
  expect(screen.getByText('25, 25, 10, 1.25')).toBeOnTheScreen();
  expect(screen.getByRole('img')).toHaveAccessibleName(
    /2 plates of 25 kg, one 10 kg plate, one 1.25/,
  );
});

test.each(['-50', '1e30', '1001'])('%s is refused at the field', async (text) => {
  await renderApp({ url: '/plates' });
  await type(text);
  expect(screen.getByText('Enter a weight from 0 to 1000 kg.')).toBeOnTheScreen();
});

test('225 lb in a pound gym is exact with the app in kg, and is written back untouched', async () => {
  const fill = (tx) => tx.put('GymProfile', { ...presetGym('commercial', 'lb'), id: 'pounds' });
  const { onUseWeight } = await openForSet(
    { weightKg: toKg(225, 'lb'), gymId: 'pounds' },
    { fill },
  );
  expect(screen.getByText('45, 45')).toBeOnTheScreen();
  await press('lb, switch to kg');
  expect(target()).toHaveDisplayValue('102.06');
  await press(/Use this weight/);
  expect(onUseWeight).toHaveBeenCalledWith(toKg(225, 'lb'));
  expect(screen).toHavePathname('/gyms');
});

test('a weight below the bar cannot be written back', async () => {
  await openForSet({ weightKg: 15 });
  expect(screen.getByText('Below bar weight')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Use this weight/ })).toBeDisabled();
});

test('the diagram draws the change-over that the words describe', async () => {
  await openForSet({ weightKg: 100, previousKg: [60] });
  expect(screen.getByText(/^Add 20/)).toBeOnTheScreen();
  expect(screen.getByRole('img')).toHaveAccessibleName(/out: 2 plates of 20 kg\./);
});

test('the bar chosen for an exercise is remembered in that gym', async () => {
  await openForSet({ weightKg: 65 });
  await press(/Women’s bar/, 'radio');
  expect(screen.getByRole('img')).toHaveAccessibleName(/15 kg.*one 25 kg plate\./);
  const remembered = () => sqlite().prepare('select barByExercise from GymProfile').pluck().get();
  await waitFor(() => expect(JSON.parse(remembered())).toEqual({ squat: 'Women’s bar' }));
});

test('one tap adds the ramp as warm-up sets', async () => {
  const { onAddWarmups } = await openForSet({ weightKg: 180 });
  await press('Add as warm-up sets');
  expect(onAddWarmups.mock.calls[0][0].map(({ weight }) => weight)).toEqual([
    20, 60, 100, 140, 160,
  ]);
});

test('tapped plates add up with the collars, and run out with the stock', async () => {
  await renderApp({ url: '/plates' });
  await press('Plates to weight', 'radio');
  await press(/^Collars/, 'radio');
  await press(/^Load 25 kg/);
  await press(/^Load 25 kg/);
  expect(screen.getByRole('button', { name: 'Load 25 kg, None left' })).toBeDisabled();
  await press('Weight to plates', 'radio');
  expect(target()).toHaveDisplayValue('125');
});

test('plates that overfill the sleeve say so', async () => {
  await renderApp({ url: '/plates' });
  await press(/EZ bar/, 'radio');
  await type('480');
  expect(screen.getByText(/will not fit.*260 mm sleeve/)).toBeOnTheScreen();
});

test.each([
  [false, [25, 20]],
  [true, [20]],
])('with reduced motion %s, a change of plates first draws %j', async (isReduced, drawn) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  const weights = () => screen.UNSAFE_getAllByType(PlateEdge).map(({ props }) => props.weight);
  await openForSet({ weightKg: 70 });
  await type('60');
  expect(weights()).toEqual(drawn);
  await waitFor(() => expect(weights()).toEqual([20]));
});
