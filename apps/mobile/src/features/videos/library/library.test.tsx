import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { press, renderApp } from '~testing';
import { write } from '@/db';
import { confirmClipLoss, removeClipsOfSets } from '..';
import { setClipFilter } from '../clip-filter';
import { eraseFiles, fileAt, pathOf, storedClips, withSets } from '../testing/clips';

const SETS = withSets(
  { weight: 100, reps: 5 },
  { weight: 180, reps: 3, rpe: 8 },
  { exerciseId: 'bench-press', weight: 120, reps: 3 },
);

const untilShown = (...starts) =>
  waitFor(() => {
    const tiles = screen
      .queryAllByRole('button', { name: /Jan 2026/ })
      .map((tile) => tile.props['aria-label'] ?? tile.props.accessibilityLabel);
    expect(tiles.filter((label) => !label.startsWith('Date'))).toEqual(
      starts.map((start) => expect.stringContaining(start)),
    );
  });

async function filterRange(chip, from, to) {
  await press(chip);
  fireEvent.changeText(await screen.findByLabelText('From'), from);
  fireEvent.changeText(screen.getByLabelText('To'), to);
  await press('Apply');
}

beforeEach(eraseFiles);

test('filters narrow together, newest first, and clear at once', async () => {
  await renderApp({ url: '/videos', fill: SETS });
  await untilShown('120 kg × 3, Bench press', '180 kg × 3, Squat', '100 kg × 5, Squat');
  await filterRange('Reps', '3', '1');
  await untilShown('120', '180');
  fireEvent.changeText(screen.getByLabelText('Search by exercise'), 'SQU');
  await untilShown('180');
  act(() => setClipFilter({ dates: { from: '2026-01-03', to: null } }));
  await press('Clear filters');
  await untilShown('120', '180', '100');
});

test('a weight range is in the lifter’s unit, and holds the figure that a tile shows', async () => {
  await renderApp({ url: '/videos', unit: 'lb', fill: SETS });
  await filterRange('Weight', 'heavy', '');
  await screen.findByText('Enter a number, or leave it empty.');
  fireEvent.changeText(screen.getByLabelText('From'), '200');
  fireEvent.changeText(screen.getByLabelText('To'), '220,46');
  await press('Apply');
  await untilShown('220.46 lb');
});

test('a clip follows its set’s edits, and outlives a set that another device deleted', async () => {
  await renderApp({ url: '/videos', fill: SETS });
  await act(() => write((tx) => tx.patch('LoggedSet', 'set-1', { reps: 2 })));
  await act(() => write((tx) => tx.removeUnmarked('LoggedSet', ['set-0'])));
  await untilShown('120', '180 kg × 2', 'No set');
});

test('deleting sets asks only when they have clips, and then erases those clips’ files alone', async () => {
  await renderApp({ url: '/videos', fill: SETS });
  expect(await confirmClipLoss(['a set without clips'])).toBe(true);
  const answer = confirmClipLoss(['set-0', 'set-1']);
  await screen.findByText('Delete 2 videos too?');
  await press('Cancel');
  expect(await answer).toBe(false);

  await act(() => write((tx) => removeClipsOfSets(tx, ['set-0', 'set-1'])));
  await waitFor(() =>
    expect([0, 1, 2].map((n) => fileAt(pathOf(`clip-${n}`)).exists)).toEqual([false, false, true]),
  );
  expect(storedClips()).toHaveLength(1);
});
