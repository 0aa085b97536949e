import { localDate } from '@powerlog/shared/calendar';

/** YYYY-MM-DD, where the lifter stands. */
export function today(): string {
  return localDate(Date.now());
}
