import { expect, type Locator, type Page } from '@playwright/test';
import { button, field, shown } from './app';
import { cell, logSet } from './workout';

type Lifted = { weight: number; reps: number; rpe: number };

/** Films a set of the open workout before anything is typed into it, then logs it. */
export async function filmAndLog(page: Page, set: string, lifted: Lifted): Promise<void> {
  await cell(page, 'Weight', set).click();
  await button(page, 'Record').click();
  await button(page, 'Start recording').click();
  await shown(page, /^0:0[1-9] \/ 3:00$/).waitFor();
  await button(page, 'Stop').click();
  await logSet(page, set, lifted);
}

export function tiles(page: Page): Locator {
  return page.getByRole('button', { name: /, \d+ \w{3} \d{4}/ });
}

export async function filterRange(
  page: Page,
  chip: string,
  from: string,
  to: string,
): Promise<void> {
  await button(page, chip).click();
  await field(page, 'From').fill(from);
  await field(page, 'To').fill(to);
  await button(page, 'Apply').click();
}

export async function untilPlaying(page: Page): Promise<void> {
  const isPlaying = (video: { paused: boolean; currentTime: number }): boolean =>
    !video.paused && video.currentTime > 0;
  await expect.poll(() => page.locator('video').evaluate(isPlaying as never)).toBe(true);
}

export async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(320, 350);
  await page.mouse.down();
  await page.mouse.move(60, 350, { steps: 10 });
  await page.mouse.up();
}
