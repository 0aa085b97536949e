import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { PACKAGE_ROOT } from './locations';
import { addMeetCommands } from './meets/commands';
import { addOperatorCommands } from './operator/commands';
import { OperatorError } from './operator/operator-error';

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT                 8080 by default; 0 picks a free one
  HOST                 127.0.0.1 by default; 0.0.0.0 lets phones on your network in
  DATA_DIR             where the database and videos are kept
  DATABASE_URL         a PostgreSQL database, in place of the embedded one
  PUBLIC_URL           the base of share links
  TRUSTED_PROXIES      how many reverse proxies stand in front; 0 by default
  VIDEO_QUOTA_GB       video kept for each account; 20 by default
  SIGNUPS_PER_MINUTE, IMPORTS_PER_MINUTE, REQUESTS_PER_MINUTE
                       limits for one client; 20, 300 and 10000 by default`;

const manifest = readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8');
const program = new Command('powerlog')
  .description('The server of an offline-first training log for powerlifters.')
  .version((JSON.parse(manifest) as { version: string }).version)
  .addHelpText('afterAll', SETTINGS_HELP);

addOperatorCommands(program);
addMeetCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
