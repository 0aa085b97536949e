import type { Command } from 'commander';

export function addMeetCommands(program: Command): void {
  program.command('meets').description('manage the meets that lifters browse');
}
