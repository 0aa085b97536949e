import type { Row } from '@powerlog/shared/entities';
import type { BlockType } from '@powerlog/shared/vocabulary';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const BLOCK_TYPE_NAMES: Record<BlockType, string> = {
  accumulation: 'Accumulation',
  intensification: 'Intensification',
  peak: 'Peak',
  deload: 'Deload',
  custom: 'Custom',
};

export const STATUS_NAMES: Record<Row<'Program'>['status'], string> = {
  draft: 'Draft',
  active: 'Active',
  completed: 'Completed',
  archived: 'Archived',
};

export const MAX_KIND_NAMES = { oneRepMax: 'One-rep maxes', trainingMax: 'Training maxes' };

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function today(): string {
  return lightFormat(new Date(), 'yyyy-MM-dd');
}

/** "Today", or "Mon 1 Mar". */
export function dateText(date: string): string {
  if (date === today()) return 'Today';
  // Cheaper at start-up than loading a locale, and its form is fixed by the language standard.
  const [weekday, month, day] = parseISO(date).toDateString().split(' ');
  return `${weekday} ${Number(day)} ${month}`;
}

/** "Weeks 5–8", from a week counted from 0. */
export function weekSpan(first: number, length: number): string {
  return length === 1 ? `Week ${first + 1}` : `Weeks ${first + 1}–${first + length}`;
}
