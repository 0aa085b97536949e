import { PLANNED_DAY, programOf } from '@powerlog/shared/workout/testing';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { renderApp, sqlite } from '~testing';
import { startWorkout } from '..';

export const fives = (count = 3, more = {}) =>
  Array(count).fill({ reps: 5, targetPercent: 75, ...more });

export function putAll(...batches) {
  return async (tx) => {
    for (const [table, rows] of batches.flatMap(Object.entries)) await tx.put(table, rows);
  };
}

export async function beginWorkout(sets = fives(), { rows = {}, unit = 'kg' } = {}) {
  await renderApp({ unit, fill: putAll(programOf(sets), rows) });
  await act(() => startWorkout({ plannedSessionId: PLANNED_DAY }));
  await screen.findByText('Elapsed');
}

/** Lets the writes that a tap began reach SQLite. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

export async function tap(...names) {
  for (const name of names) {
    // By label first: the keypad's 1 and set number 1 show the same text.
    fireEvent.press(
      await waitFor(() => screen.queryByLabelText(name) ?? screen.getByRole('button', { name })),
    );
    await settle();
  }
}

export const cell = (field, set = 'Squat set 1') =>
  screen.getByLabelText(new RegExp(`^${field}.*, ${set}$`));

export async function focus(field, set) {
  fireEvent(cell(field, set), 'focus');
  await settle();
}

export async function type(field, text, set) {
  await focus(field, set);
  fireEvent.changeText(cell(field, set), text);
  await settle();
}

export const shownWeights = () =>
  screen.getAllByLabelText(/^Weight in .*, /).map((input) => input.props.value);

export function storedSets(columns) {
  return sqlite()
    .prepare(
      `select ${columns} from LoggedSet where sessionId = (select id from Session order by startedAt desc limit 1)
       order by slot, "order"`,
    )
    .raw()
    .all();
}

export async function choose(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await settle();
}
