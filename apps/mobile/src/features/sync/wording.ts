import { dateText, localDate } from '@powerlog/shared/calendar';
import { counted } from '@powerlog/shared/wording';
import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';

export function describeUnsent(count: number): string {
  return count === 0 ? 'No unsent changes' : counted(count, 'unsent change');
}

export function describeLastSync(syncedAt: number | null): string {
  if (syncedAt === null) return 'Not synced yet';
  const day = isToday(syncedAt) ? 'today' : dateText(localDate(syncedAt));
  return `Last synced ${day} at ${lightFormat(syncedAt, 'HH:mm')}`;
}
