import type { Page } from '@playwright/test';
import { button } from './app';

type TestFile = { name: string; content: string | Buffer };

/** From the Import screen, through the system's file picker. */
export async function chooseFile(page: Page, { name, content }: TestFile): Promise<void> {
  const picker = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (
    await picker
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** From the preview to Train. `maxes` are by the lift's name. */
export async function saveAndActivate(
  page: Page,
  maxes: Record<string, number> = {},
): Promise<void> {
  await button(page, 'Save').click();
  await button(page, 'Activate').click();
  for (const [name, max] of Object.entries(maxes)) {
    await page.getByRole('textbox', { name, exact: true }).fill(String(max));
  }
  await button(page, 'Start program').click();
  await button(page, 'Start').waitFor();
}
