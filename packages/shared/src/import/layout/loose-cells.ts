import type { Origin } from '../../programs';
import { parseDate } from '../language/dates';
import { mentions } from '../language/match';
import { isProse, looksLikeLift } from '../language/names';
import { figureIn, readUntitledCells } from '../notation/cells';
import {
  clash,
  fillFrom,
  hasIntensity,
  isCounted,
  joinNotes,
  type SetGroup,
} from '../notation/group';
import { parseItems, type Item } from '../notation/items';
import type { Entry, Label } from './entry';
import { originAt, remembering, type Cells, type Grid } from './grid';
import type { Headings } from './headings';
import { withFormula } from './table-rows';

export type LooseReading = { entries: Entry[]; labels: Label[]; unread: Origin[] };

/** The lift that the cells to its right belong to, and the entry that they may add to. */
type Lead = { label?: Label; name?: string; column: number; open?: Entry; ownsSets?: boolean };

function addTo(entry: Entry, more: SetGroup): boolean {
  const last = entry.groups.at(-1);
  if (!last || clash(last, more)) return false;
  entry.groups = [...entry.groups.slice(0, -1), fillFrom(last, more)];
  return true;
}

/** Columns under a date or "Actual" record what was lifted. */
function logColumnsIn(cells: string[]): number[] {
  return cells.flatMap((text, column) => {
    const isLogTitle = text.length < 20 && !/\d/.test(text) && mentions(text, 'logged');
    return column > 0 && text !== '' && (isLogTitle || parseDate(text)) ? [column] : [];
  });
}

/**
 * Reads whatever stands under no column titles: "Squat 5x5" in a line or cell, a name with its
 * sets in the cells beside it, or sets alone, whose lift is named above.
 */
export function readLooseCells(grid: Grid, headings: Headings, explained: Cells): LooseReading {
  const itemsIn = remembering(parseItems);
  const reading: LooseReading = { entries: [], labels: [], unread: [] };
  const logColumns = new Set<number>();
  let lastOfAll: Entry | undefined;

  function readRow(cells: string[], row: number): void {
    let lead: Lead | undefined;
    let figures: { column: number; text: string }[] = [];

    function start(column: number, groups: SetGroup[], item?: Item): Entry {
      const name = item?.name ?? lead?.name;
      const from = item?.name || !lead ? column : lead.column;
      if (!item?.name && lead?.label)
        reading.labels.splice(reading.labels.lastIndexOf(lead.label), 1);
      const entry: Entry = {
        row,
        column: from,
        lastColumn: column,
        name,
        nameOrigin: originAt(grid, { row, column: from }),
        continues: !item?.name && lead?.open !== undefined,
        groups,
        note: item?.note,
        origin: originAt(
          grid,
          { row, column: Math.min(column, figures[0]?.column ?? column) },
          column,
        ),
      };
      reading.entries.push(entry);
      lead = { name, column: from, open: entry, ownsSets: item?.name ? true : lead?.ownsSets };
      return (lastOfAll = entry);
    }

    /** "Squat | 5 | 5 | 100" has only its order to go by. */
    function settleFigures(): void {
      const [texts, last] = [figures.map(({ text }) => text), figures.at(-1)?.column ?? 0];
      const known = lead?.open?.groups.at(-1);
      const [group] = texts.length > 0 && texts.length <= 4 ? readUntitledCells(texts, known) : [];
      if (group && lead?.open && known?.reps) {
        if (texts.length === 1 && !isCounted(group)) addTo(lead.open, group);
      } else if (group && lead?.open) {
        addTo(lead.open, group);
      } else if (group?.sets && group.reps && looksLikeLift(lead?.name ?? '')) {
        start(last, [
          {
            ...group,
            pair: 'plain',
            doubt: 'These columns have no titles, so their meaning was guessed.',
          },
        ]);
      }
      figures = [];
    }

    function readSets(item: Item, column: number): void {
      const [group = {}] = item.groups;
      const figure = figures.at(-1);
      // A load and "x6" in neighbouring cells.
      if (figure && !item.name && /^[x×]/i.test(item.text) && !group.load) {
        figures.pop();
        settleFigures();
        const groups = withFormula(readUntitledCells([figure.text, item.text]), grid, row, [
          figure.column,
        ]);
        if (
          !lead?.open ||
          isCounted(lead.open.groups.at(-1) ?? {}) ||
          !addTo(lead.open, groups[0] ?? {})
        )
          start(column, groups, item);
        return;
      }
      settleFigures();
      // "Reps: 8" on a line of its own completes "Sets: 3" above it.
      const open =
        lead?.open ??
        (grid.isText &&
        !lead &&
        (lastOfAll?.row ?? -9) >= row - 2 &&
        (reading.labels.at(-1)?.row ?? -1) < (lastOfAll?.row ?? 0)
          ? lastOfAll
          : undefined);
      if (
        !item.name &&
        open &&
        item.groups.length === 1 &&
        !(group.reps && hasIntensity(group) && !lead) &&
        addTo(open, { ...group, note: undefined })
      ) {
        open.note = joinNotes(open.note, item.note);
        if (!lead) open.row = row;
        return;
      }
      const isLogged =
        !item.name && logColumns.has(column) && (lead?.ownsSets || !parseDate(cells[0] ?? ''));
      if (isLogged && (lead?.ownsSets || lead?.open)) return;
      if (item.isExplicit || !item.name || looksLikeLift(item.name))
        start(column, item.groups, item);
    }

    cells.forEach((text, column) => {
      if (text === '' || explained.has(row, column)) return;
      const isOfHeading = headings.cells.has(row, column);
      if (figureIn(text) !== undefined) {
        if (!isOfHeading) figures.push({ column, text });
        return;
      }
      if (parseDate(text)) return;
      itemsIn(isOfHeading ? headings.restOf(text) : text).forEach((item, line) => {
        if (item.isInProse) reading.unread.push(originAt(grid, { row, column }));
        const isTitle = isOfHeading || (grid.levels[row] ?? Infinity) <= 6;
        if (item.groups.length > 0 && (item.isExplicit || !isTitle)) return readSets(item, column);
        if (item.isInProse || (!item.name && item.groups.length === 0)) {
          if (lead?.open && isProse(item.text))
            lead.open.note = joinNotes(lead.open.note, item.text);
          return;
        }
        settleFigures();
        const name = item.name ?? item.text;
        if (
          lead &&
          !looksLikeLift(name) &&
          line === 0 &&
          (lead.open || looksLikeLift(lead.name ?? ''))
        ) {
          if (lead.open) lead.open.note = joinNotes(lead.open.note, name);
          return;
        }
        const label: Label = { row, column, text: item.text, level: grid.levels[row], isOfHeading };
        reading.labels.push(label);
        lead =
          isOfHeading && !looksLikeLift(name)
            ? undefined
            : { label: isOfHeading ? undefined : label, name, column };
      });
    });
    settleFigures();
  }

  grid.rows.forEach((cells, row) => {
    if (!grid.isText || cells.length > 1)
      for (const column of logColumnsIn(cells)) logColumns.add(column);
    readRow(cells, row);
  });
  const isWhole = ({ groups }: Entry): boolean => groups.some(isCounted);
  const partial = reading.entries.filter(
    (entry) => !isWhole(entry) && entry.name && !entry.continues,
  );
  // "Squat (100 kg)" prescribes nothing, but it names the sets below.
  const labels = partial.map(({ row, column, name = '' }): Label => ({
    row,
    column,
    text: name,
    level: grid.levels[row],
  }));
  return {
    ...reading,
    entries: reading.entries.filter(isWhole),
    labels: [...reading.labels, ...labels],
  };
}
