import { InvalidArgumentError, Option, type Command } from 'commander';
import * as z from 'zod/mini';
import { DATE_ORDERS } from './file/dates';
import type { LoadFlags } from './load-command';

function calendarDate(text: string): string {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
}

function names(text: string, earlier: string[] = []): string[] {
  return [...earlier, ...text.split(',').map((name) => name.trim())];
}

export function addMeetCommands(program: Command): void {
  program
    .command('meets')
    .description('manage the meets that lifters browse')
    .command('load')
    .description("load results in OpenPowerlifting's format, or a list of upcoming meets")
    .argument('<file>', 'a CSV file, plain or zipped')
    .option('--from <date>', 'only meets on or after this day', calendarDate)
    .option('--to <date>', 'only meets on or before this day', calendarDate)
    .option('--federation <names>', 'only these federations, with commas between', names)
    .addOption(new Option('--date-order <order>', 'how to read 05/03/2027').choices(DATE_ORDERS))
    .addOption(
      new Option('--prune', 'remove upcoming meets that the file does not list').conflicts([
        'from',
        'to',
        'federation',
      ]),
    )
    .action(async (path: string, flags: LoadFlags) =>
      (await import('./load-command')).runLoad(path, flags),
    );
}
