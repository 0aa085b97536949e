import { listeners } from 'expo-network';
import { onConnectionChange } from './connection';

test('a report that repeats the last, as Android sends for signal strength, is no change', () => {
  const heard = jest.fn();
  const stop = onConnectionChange(heard);
  const report = (type, isInternetReachable) =>
    listeners.forEach((hear) => hear({ type, isInternetReachable }));
  report('WIFI', false);
  report('WIFI', false);
  expect(heard).toHaveBeenCalledTimes(1);
  report('WIFI', true);
  report('CELLULAR', true);
  expect(heard).toHaveBeenCalledTimes(3);
  stop();
});
