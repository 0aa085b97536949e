import { dayText, weekdayName } from '@powerlog/shared/calendar';
import type { Row } from '@powerlog/shared/entities';
import type { BlockType } from '@powerlog/shared/vocabulary';
import { today } from '@/platform/today';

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

/** "Today", or "Mon 1 Mar". */
export function scheduledText(date: string): string {
  return date === today() ? 'Today' : `${weekdayName(date)} ${dayText(date)}`;
}

/** "Weeks 5–8", from a week counted from 0. */
export function weekSpan(first: number, length: number): string {
  return length === 1 ? `Week ${first + 1}` : `Weeks ${first + 1}–${first + length}`;
}
