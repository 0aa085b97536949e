import { dateOfDay, dayText, firstDayOfMonth, monthName, monthNumber } from '../calendar';
import { roundTo } from '../units';

const MOST_SECTIONS = 4;
const ROUND_STEPS = [1, 2, 2.5, 5, 10, 20];
const MOST_DATE_TICKS = 5;
const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6];

/** Round, evenly spaced values that enclose the data, lowest first. */
export function valueTicks(values: readonly number[], startsAtZero: boolean): number[] {
  let low = startsAtZero ? 0 : Math.min(...values);
  let high = Math.max(...values);
  // A flat series still needs some height, and a tenth of a kilo must not fill the chart.
  const shortfall = Math.max(high * 0.05, MOST_SECTIONS) - (high - low);
  if (shortfall > 0) {
    low = Math.max(0, low - shortfall / 2);
    high += shortfall / 2;
  }
  const magnitude = 10 ** Math.floor(Math.log10((high - low) / MOST_SECTIONS));
  const sectionsFor = (step: number): number => Math.ceil(high / step) - Math.floor(low / step);
  const step = ROUND_STEPS.map((round) => round * magnitude).find(
    (size) => sectionsFor(size) <= MOST_SECTIONS,
  )!;
  return Array.from({ length: sectionsFor(step) + 1 }, (_, index) =>
    roundTo((Math.floor(low / step) + index) * step, 2),
  );
}

interface DateTick {
  day: number;
  label: string;
}

function multiples(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  const count = Math.floor(to / step) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

/** A few dates between two days: days, first days of months, or of years, as the span allows. */
export function dateTicks(firstDay: number, lastDay: number): DateTick[] {
  const span = lastDay - firstDay;
  const dayStep = DAY_STEPS.find((step) => span / step < MOST_DATE_TICKS);
  if (dayStep) {
    return multiples(dayStep, 0, span).map((offset) => ({
      day: firstDay + offset,
      label: dayText(dateOfDay(firstDay + offset)),
    }));
  }
  const firstMonth = monthNumber(dateOfDay(firstDay - 1)) + 1;
  const lastMonth = monthNumber(dateOfDay(lastDay));
  const months = lastMonth - firstMonth + 1;
  const step =
    MONTH_STEPS.find((size) => months / size <= MOST_DATE_TICKS) ??
    12 * Math.ceil(months / 12 / MOST_DATE_TICKS);
  return multiples(step, firstMonth, lastMonth).map((month) => {
    const day = firstDayOfMonth(month);
    const date = dateOfDay(day);
    return { day, label: month % 12 === 0 ? date.slice(0, 4) : monthName(date) };
  });
}
