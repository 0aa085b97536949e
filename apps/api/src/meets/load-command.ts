import { counted } from '@powerlog/shared/wording';
import { withDatabase } from '../db/open';
import type { DateOrder } from './file/dates';
import { openMeetFile, type BadRow, type MeetFile } from './file/read-meet-file';
import { loadMeets, type LoadReport } from './load-meets';

export type LoadFlags = {
  from?: string;
  to?: string;
  federation?: string[];
  dateOrder?: DateOrder;
  prune?: boolean;
};

const BAD_ROWS_SHOWN = 100;
const PROGRESS_EVERY_MS = 2_000;

export async function runLoad(path: string, flags: LoadFlags): Promise<void> {
  const file = await openMeetFile(path, flags.dateOrder);
  const report = await withDatabase((db) =>
    loadMeets(db, file, {
      ...flags,
      federations: flags.federation,
      onBadRow: badRowPrinter(),
      onProgress: progressPrinter(file),
    }),
  );
  console.log(summarise(file, report));
}

function badRowPrinter(): (row: BadRow) => void {
  let seen = 0;
  return ({ line, fault }) => {
    if (++seen <= BAD_ROWS_SHOWN) console.error(`Line ${line}: ${fault}`);
    else if (seen === BAD_ROWS_SHOWN + 1) console.error('Further bad rows are only counted.');
  };
}

function progressPrinter(file: MeetFile): () => void {
  let printedAt = Date.now();
  return () => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(`${Math.floor(file.progress() * 100)}% read`);
  };
}

function summarise(file: MeetFile, report: LoadReport): string {
  return [
    file.holds === 'upcoming'
      ? `Loaded ${counted(report.meets, 'upcoming meet')}.`
      : `Loaded ${counted(report.rows, 'result')} from ${counted(report.meets, 'meet')}.`,
    report.filteredOut > 0 && `The filters left out ${counted(report.filteredOut, 'row')}.`,
    report.bad > 0 && `Skipped ${counted(report.bad, 'bad row')}.`,
    report.pruned > 0 && `Removed ${counted(report.pruned, 'meet')} no longer listed.`,
  ]
    .filter(Boolean)
    .join(' ');
}
