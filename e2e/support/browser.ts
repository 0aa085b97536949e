import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { viewport: { width: 390, height: 844 }, colorScheme: 'dark' } as const;

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED_AT = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function launchOptions(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROME_PATH ?? [...onPath, ...INSTALLED_AT].find(existsSync);
  if (!executablePath) {
    throw new Error(
      'The browser tests need Google Chrome or Chromium. Install one (on Debian: apt-get install chromium), or set CHROME_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-quic',
    ],
  };
}
