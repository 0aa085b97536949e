import { dateOfDay, dateText, mondayOf } from './calendar';
import { groupBy } from './group-by';
import { figuresOf, type Figures, type LiftDay } from './lift-log';

export interface PeriodRow extends Figures {
  key: string;
  title: string;
  detail: string;
}

export interface BlockRow extends PeriodRow {
  /** Top e1RM less that of the block before, in kg; null where either has none. */
  overload: number | null;
}

function joined(...parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One row a block, newest first. Workouts outside a program belong to no block. */
export function blockTable(days: readonly LiftDay[]): BlockRow[] {
  const inBlocks = days.filter((day) => day.blockId !== null);
  const rows: BlockRow[] = [];
  for (const [key, group] of groupBy(inBlocks, (day) => day.blockId!)) {
    const { blockName, programName, date } = group[0];
    const figures = figuresOf(group);
    const before = rows.at(-1)?.topE1rm ?? null;
    rows.push({
      key,
      title: blockName || 'Block',
      detail: joined(programName, dateText(date)),
      ...figures,
      overload: figures.topE1rm === null || before === null ? null : figures.topE1rm - before,
    });
  }
  return rows.reverse();
}

function isInProgram(day: LiftDay): boolean {
  return day.blockId !== null && day.programWeek !== null;
}

function weekKey(day: LiftDay): string {
  return isInProgram(day) ? `${day.blockId}/${day.programWeek}` : String(mondayOf(day.day));
}

/** One row a week, newest first: the program's week where there is one, else Monday to Sunday. */
export function weekTable(days: readonly LiftDay[]): PeriodRow[] {
  return Array.from(groupBy(days, weekKey), ([key, group]) => {
    const [first] = group;
    const heading = isInProgram(first)
      ? {
          title: `Week ${first.programWeek}`,
          detail: joined(first.blockName, dateText(first.date)),
        }
      : { title: `Week of ${dateText(dateOfDay(mondayOf(first.day)))}`, detail: '' };
    return { key, ...heading, ...figuresOf(group) };
  }).reverse();
}
