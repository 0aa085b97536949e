import { templateDraft } from '@powerlog/shared/programs';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { press, renderApp, sqlite, type } from '~testing';
import { activateProgram, saveDraft } from '@/features/programs';
import { useSyncActivity } from '@/features/sync/status';

const statuses = () => sqlite().prepare('select status from Program order by rowid').pluck().all();

const running =
  (draft, maxes = {}) =>
  async (tx) => {
    const id = await saveDraft(tx, draft, { source: 'template', unit: 'kg', maxes });
    await activateProgram(tx, id, 1, { startDate: '2027-03-01', trainingDays: [1, 2, 4, 5] });
  };

test('a missing max is asked for on Train, and then gives loads', async () => {
  await renderApp({ fill: running(templateDraft('531')) });
  await screen.findByText('No max yet for Overhead press.');
  await press('Add max');
  fireEvent.changeText(await screen.findByDisplayValue(''), '62,5');
  await press('Save maxes');
  await screen.findByText('52.5 kg');
  expect(screen.queryByText(/No max yet/)).toBeNull();
});

test('a new device does not say “No program” while the log is still downloading', async () => {
  await renderApp();
  await screen.findByText(/^No program/);
  act(() => useSyncActivity.setState({ downloaded: 0.5, problem: null }));
  expect(screen.getByText('Downloading your log: 50%')).toBeTruthy();
  expect(screen.queryByText(/^No program/)).toBeNull();
  act(() => useSyncActivity.setState({ downloaded: null }));
  await screen.findByText(/^No program/);
});

test('skipping the last workout completes the program', async () => {
  const [{ days }] = templateDraft('531').weeks;
  await renderApp({ fill: running({ weeks: [{ days: days.slice(0, 2) }] }) });
  await press('Skip this workout');
  await screen.findByText('Week 1, day 2');
  await press('Skip this workout');
  await screen.findByText('No program — create or import one');
  expect(statuses()).toEqual(['completed']);
});

test('looking at another day skips nothing, and continuing from a later week does', async () => {
  const skipped = () => sqlite().prepare('select sum(isSkipped) from PlannedSession').pluck().get();
  await renderApp({ fill: running(templateDraft('531')) });
  await press('Another day');
  await press(/^Day 3/);
  await screen.findByText('Week 1, day 3');
  expect(skipped()).toBe(0);
  await press('Another day');
  await press('Week 3', 'radio');
  await press('Continue from week 3');
  await press('Continue');
  await screen.findByText('Week 3, day 1');
  expect(skipped()).toBe(8);
});

test('a template refuses a bad max at its field, and archives the active program only on a yes', async () => {
  await renderApp({ url: '/program/template/sheiko-29', fill: running(templateDraft('531')) });
  const max = async (name, text) =>
    fireEvent.changeText(
      (await screen.findAllByLabelText(name)).find((node) => node.type === 'TextInput'),
      text,
    );
  await max('Squat', '1800');
  await max('Bench press', '140');
  await press('Start program');
  await screen.findByText('Enter a weight above 0, up to 1000 kg.');
  expect(screen.getByText('Enter your max for this lift.')).toBeOnTheScreen();

  await max('Squat', '180');
  await max('Deadlift', '220');
  await press('Start program');
  await press('Cancel');
  expect(statuses()).toEqual(['active']);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Start program' })).toBeEnabled());
  await press('Start program');
  await press('Archive and activate');
  await screen.findByText('Week 1, day 1');
  expect(statuses()).toEqual(['archived', 'active']);
});

test('leaving the builder with edits asks first, and saving it empty says why not', async () => {
  await renderApp();
  await press('Build your own');
  await type('Program name', 'Meet prep');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await screen.findByText(/Add an exercise before saving/);
  expect(screen.getByDisplayValue('Meet prep')).toBeOnTheScreen();
  expect(statuses()).toEqual([]);
});
