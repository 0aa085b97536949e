import type { Locator, Page } from '@playwright/test';
import { RemoteAccount, type Rows } from './account';
import { button, field, signIn } from './app';

/** Signs in to a new account that holds these rows, and starts its program's next workout. */
export async function startPlannedWorkout(
  page: Page,
  url: string,
  ...rows: Rows[]
): Promise<RemoteAccount> {
  const account = await RemoteAccount.signUp(url);
  for (const batch of rows) await account.push(batch);
  await signIn(page, account);
  await button(page, 'Start').click();
  await button(page, 'Minimise').waitFor();
  return account;
}

export async function startEmptyWorkout(page: Page, exercise: string): Promise<void> {
  await button(page, /Start an empty workout/).click();
  await addExercise(page, exercise);
}

export async function addExercise(page: Page, exercise: string): Promise<void> {
  await button(page, 'Add exercise').click();
  await field(page, 'Search exercises').fill(exercise);
  await page.getByRole('dialog').getByText(exercise, { exact: true }).click();
  await cell(page, 'Reps', `${exercise} set 1`).waitFor();
}

/** `set` is as a screen reader names it: "Squat set 1". */
export function cell(page: Page, name: 'Weight' | 'Reps' | 'RPE' | 'RIR', set: string): Locator {
  return page.getByRole('textbox', { name: new RegExp(`^${name}( in ..)?, ${set}$`) });
}

export async function logSet(
  page: Page,
  set: string,
  lifted: { weight: number; reps: number; rpe?: number },
): Promise<void> {
  await cell(page, 'Weight', set).fill(String(lifted.weight));
  await cell(page, 'Reps', set).fill(String(lifted.reps));
  if (lifted.rpe) await cell(page, 'RPE', set).fill(String(lifted.rpe));
  await button(page, 'Log set').click();
  await button(page, `Undo ${set}, done`).waitFor();
}

/** Runs in the page: `window.storedAt` resolves when SQLite has committed the next done set. */
export const WATCH_COMMIT = `void (window.storedAt = new Promise((resolve) => {
  const post = Worker.prototype.postMessage;
  let isDoneWritten = false;
  Worker.prototype.postMessage = function (message) {
    isDoneWritten ||= Object.values(message.data?.bindParams ?? {}).includes('done');
    if (isDoneWritten && message.data?.source === 'commit') {
      Worker.prototype.postMessage = post;
      this.addEventListener('message', ({ data }) => data.id === message.id && resolve(performance.now()));
    }
    return post.call(this, message);
  };
}))`;
