import type { Page } from '@playwright/test';
import { writeSampleMeets } from '../../apps/api/src/meets/samples';
import { button } from './app';
import type { ScratchServer } from './server';

export async function startWithSampleMeets(server: ScratchServer): Promise<void> {
  const files = await writeSampleMeets(server.env.DATA_DIR, { today: new Date() });
  for (const path of Object.values(files)) await server.command('meets', 'load', path);
  await server.start();
}

/** Opens a filter chip and takes one of its choices. */
export async function choose(page: Page, chip: string, choice: string): Promise<void> {
  await button(page, chip).click();
  await page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).click();
}
