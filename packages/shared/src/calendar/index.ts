import { lightFormat } from 'date-fns/lightFormat';

// Calendar dates carry no zone, so they are counted in UTC days.

export const DAY_MS = 86_400_000;
const DAYS_FROM_MONDAY_TO_EPOCH = 3;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The date that the device's own clock and zone show at an instant. */
export function localDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function dayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function mondayOf(day: number): number {
  const sinceMonday = (((day + DAYS_FROM_MONDAY_TO_EPOCH) % 7) + 7) % 7;
  return day - sinceMonday;
}

/** Months since the year 0, so that months subtract and divide. */
export function monthNumber(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

export function firstDayOfMonth(month: number): number {
  return Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;
}

export function monthName(date: string): string {
  return MONTHS[monthNumber(date) % 12]!;
}

export function weekdayName(date: string): string {
  const day = dayNumber(date);
  return WEEKDAYS[day - mondayOf(day)]!;
}

/** "Mar 2026" */
export function monthText(date: string): string {
  return `${monthName(date)} ${date.slice(0, 4)}`;
}

/** "9 Mar" */
export function dayText(date: string): string {
  return `${Number(date.slice(8, 10))} ${monthName(date)}`;
}

/** "9 Mar 2026" */
export function dateText(date: string): string {
  return `${dayText(date)} ${date.slice(0, 4)}`;
}

/** "Mon 9 Mar 2026" */
export function fullDateText(date: string): string {
  return `${weekdayName(date)} ${dateText(date)}`;
}
