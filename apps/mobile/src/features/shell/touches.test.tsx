import { act, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { renderApp } from '~testing';
import { notify } from '@/components/ui';

test('a toast lays no gesture root over the screen, where Android would give it every touch', async () => {
  await renderApp();
  act(() => notify('Saved'));
  await screen.findByText('Saved');
  const roots = screen.UNSAFE_getAllByType(GestureHandlerRootView);
  expect(roots).toHaveLength(1);
  expect(roots[0].findAllByProps({ role: 'main' })).not.toEqual([]);
});
