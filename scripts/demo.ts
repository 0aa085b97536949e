// Serves a scratch folder that holds a sample account, a year of training and a few meets.
import { once } from 'node:events';
import { sampleLog, sampleProgram } from '@powerlog/shared/samples';
import { writeSampleMeets } from '../apps/api/src/meets/samples';
import { RemoteAccount } from '../e2e/support/account';
import { ScratchServer } from '../e2e/support/server';

const EMAIL = 'sample@example.com';
const PASSWORD = 'sample-lifter';
const WORKOUTS_A_YEAR = 208;

const now = new Date();
const server = await ScratchServer.create({ PORT: process.env.PORT ?? '8080' });
try {
  const meetFiles = await writeSampleMeets(server.env.DATA_DIR, { today: now });
  for (const file of [meetFiles.results, meetFiles.upcoming])
    await server.command('meets', 'load', file);
  await server.start();
  const account = await RemoteAccount.signUp(server.url, EMAIL, PASSWORD);
  await account.push({ ...sampleLog(WORKOUTS_A_YEAR, now), ...sampleProgram(now) });

  console.log(`A demo with sample data is running at ${server.url}`);
  console.log(`Sign in as ${EMAIL} with the password ${PASSWORD}. Ctrl+C erases it all.`);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
} finally {
  await server.remove();
}
