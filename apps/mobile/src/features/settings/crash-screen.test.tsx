import { putWorkouts, SMALL_LOG } from '@powerlog/shared/progress/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press, renderApp } from '~testing';
import { startWorkout } from '@/features/workout';
import { reportError } from '@/platform/crash-reports';

jest.mock('@/platform/crash-reports');
jest.mock('@/features/history/HistoryScreen', () => ({
  HistoryScreen() {
    throw new Error('Broken screen');
  },
}));

test('a screen that always crashes is reported and left behind, and the workout survives', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ fill: putWorkouts(...SMALL_LOG) });
  await act(() => startWorkout({ repeatSessionId: 'second' }));
  await press('Complete Squat set 1');
  await screen.findByRole('button', { name: /^Undo Squat set 1/ });
  await press('Minimise');

  act(() => router.push('/history'));
  await screen.findByText('Something went wrong');
  expect(reportError).toHaveBeenCalledWith(expect.objectContaining({ message: 'Broken screen' }));

  await press('Carry on');
  fireEvent.press(await screen.findByTestId('minimised workout'));
  await screen.findByRole('button', { name: /^Undo Squat set 1/ });
});
