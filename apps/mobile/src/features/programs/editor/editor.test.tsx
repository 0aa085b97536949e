import { listDoubts } from '@powerlog/shared/programs';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { openLog, press } from '~testing';
import { queryClient } from '@/db';
import { ProgramEditor } from './ProgramEditor';

function weekOf(reps, origin?) {
  const sets = [1, 2, 3].map(() => ({ reps, isAmrap: false, targetPercent: 70, origin }));
  return { days: [{ exercises: [{ name: 'Back SQ', exerciseId: 'squat', sets }] }] };
}

async function openEditor(weeks, focus?) {
  const shown = { draft: { weeks } };
  function Owner() {
    const [draft, setDraft] = useState(shown.draft);
    const change = (next) => setDraft((shown.draft = next));
    return (
      <QueryClientProvider client={queryClient}>
        <PaperProvider>
          <ProgramEditor draft={draft} onChange={change} focus={focus} />
        </PaperProvider>
      </QueryClientProvider>
    );
  }
  await openLog();
  renderRouter({ index: Owner });
  await screen.findByText('Squat');
  return shown;
}

async function type(column, ...texts) {
  await press(new RegExp(`^Squat row 1 ${column}:`));
  for (const text of texts)
    fireEvent.changeText(screen.getByLabelText(`Squat row 1 ${column}`), text);
}

const schemes = ({ draft }) =>
  draft.weeks.map(
    ({
      days: [
        {
          exercises: [{ sets }],
        },
      ],
    }) => `${sets.length}x${sets[0].reps}`,
  );

test('a correction reaches the weeks that read the same, and a progression only when asked', async () => {
  const shown = await openEditor([weekOf(5), weekOf(5), weekOf(3), weekOf(5)]);
  await type('reps', '1', '12');
  await press('Apply to 2 other weeks');
  expect(schemes(shown)).toEqual(['3x12', '3x12', '3x3', '3x12']);
  await press('Overwrite 1 other week');
  expect(schemes(shown)).toEqual(['3x12', '3x12', '3x12', '3x12']);
  await press('Undo');
  expect(schemes(shown)).toEqual(['3x12', '3x12', '3x3', '3x12']);
});

test('refused text is explained, and leaves no half-typed value behind', async () => {
  const shown = await openEditor([weekOf(5)]);
  await type('sets', '9', '99');
  expect(screen.getByText('Enter 1 to 50 sets.')).toBeOnTheScreen();
  expect(schemes(shown)).toEqual(['3x5']);
});

test('a jump opens the doubted week, and a correction clears the doubt but not the source', async () => {
  const origin = { place: 'Plan!C7', text: '3/5', doubt: 'Sets and reps may be swapped.' };
  const shown = await openEditor([weekOf(5), weekOf(5, origin)], {
    week: 1,
    day: 0,
    exercise: 0,
    row: 0,
  });
  expect(screen.getByRole('radio', { name: 'Week 2, needs a look' })).toBeChecked();
  expect(screen.getByText(/may be swapped/)).toBeOnTheScreen();
  await type('reps', '4');
  expect(listDoubts(shown.draft)).toEqual([]);
  expect(screen.getByText('Plan!C7: “3/5”')).toBeOnTheScreen();
});

test('weeks are reordered without dragging, and a removed one comes back with Undo', async () => {
  const shown = await openEditor([weekOf(5), weekOf(3)]);
  await press('Week 1 options');
  await press('Reorder weeks');
  await press('Move Week 1 down');
  await press('Done');
  expect(schemes(shown)).toEqual(['3x3', '3x5']);
  await press('Week 1 options');
  await press('Remove week');
  expect(schemes(shown)).toEqual(['3x5']);
  await press('Undo');
  expect(schemes(shown)).toEqual(['3x3', '3x5']);
});

test('a block is split, named and typed, then joined again', async () => {
  const shown = await openEditor([weekOf(5), weekOf(3)]);
  await press('Week 2', 'radio');
  await press(/ block$/);
  await press('Start a new block at week 2');
  fireEvent.changeText(await screen.findByLabelText('Block name'), 'Taper');
  await press('Peak', 'radio');
  await press('Close');
  expect(shown.draft.weeks[1].block).toEqual({ name: 'Taper', type: 'peak' });
  await press(/ block$/);
  await press('Join the block before');
  expect(shown.draft.weeks[1].block).toBeUndefined();
});
