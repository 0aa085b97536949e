import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

export function countChanges(count: number, kind: string): string {
  return `${count.toLocaleString('en')} ${kind} ${count === 1 ? 'change' : 'changes'}`;
}

export function describeUnsent(count: number): string {
  return count === 0 ? 'No unsent changes' : countChanges(count, 'unsent');
}

export function describeLastSync(syncedAt: number | null): string {
  if (syncedAt === null) return 'Not synced yet';
  const day = isToday(syncedAt) ? 'today' : format(syncedAt, 'd MMM yyyy');
  return `Last synced ${day} at ${format(syncedAt, 'HH:mm')}`;
}
