import { Command } from 'commander';
import { addMeetCommands } from './meets/commands';
import { OperatorError } from './operator/operator-error';

const program = new Command('powerlog').description(
  'The server of an offline-first training log for powerlifters.',
);

// Each command loads its own code, so that help and mistakes answer at once.
program
  .command('serve')
  .description('serve the API and the web app on one port')
  .action(async () => (await import('./operator/serve')).serve());

addMeetCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
