import { screen, waitFor } from 'expo-router/testing-library';
import { press, renderApp, sqlite, type } from '~testing';

const stored = (where) => sqlite().prepare(`select * from Exercise where ${where}`).get();

test('a new exercise takes its category, bar and max from its name', async () => {
  await renderApp({ url: '/exercises' });
  await type('Search exercises', 'SSB pin squat');
  await press(/Create “SSB pin squat”/);
  await press('Create exercise');

  await waitFor(() =>
    expect(stored(`name = 'SSB pin squat'`)).toMatchObject({
      category: 'squat',
      barKind: 'safetySquat',
      maxExerciseId: 'squat',
    }),
  );
});

test('a rename keeps the id and the aliases, and a taken name is refused at the field', async () => {
  await renderApp({ url: '/exercises' });
  await type('Search exercises', 'rdl');
  await press(/Romanian deadlift/);
  await type('Name', ' bench PRESS ');
  await press('Save');
  await screen.findByText('You already have “Bench press”.');

  await type('Name', 'Hinge');
  await press('Save');
  await screen.findByRole('button', { name: /Hinge/ });
  expect(stored(`id = 'romanian-deadlift'`).name).toBe('Hinge');
});

test('an archived exercise leaves the picker and can be restored', async () => {
  const fill = (tx) => tx.patch('Exercise', 'front-squat', { isArchived: true });
  await renderApp({ url: '/program/new', fill });
  await press(/^Add exercise/);
  await type('Search exercises', 'front');
  await screen.findByText('No exercise has that name yet');
  screen.unmount();

  await renderApp({ url: '/exercises' });
  await type('Search exercises', 'front');
  await press(/Front squat/);
  await press('Restore');
  await waitFor(() => expect(stored(`id = 'front-squat'`).isArchived).toBe(0));
});
