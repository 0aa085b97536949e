import { isProse, isSetLabel, looksLikeLift } from '../language/names';
import { overlay, readCell } from '../notation/cells';
import { loadPlaceInPairs, readUntitledCells } from '../notation/figures';
import {
  clash,
  fillFrom,
  hasIntensity,
  isCounted,
  joinNotes,
  type SetGroup,
} from '../notation/group';
import type { Item } from '../notation/items';
import type { Entry, Label } from './entry';
import { withFormula } from './formula-percent';
import { originAt, type Grid } from './grid';

type Figure = { column: number; text: string };

const GUESSED = 'These columns have no titles, so their meaning was guessed.';

/** Completes an entry's last sets with what they lack. False when they already state it. */
export function addTo(entry: Entry, more: SetGroup): boolean {
  const last = entry.groups.at(-1);
  if (!last || clash(last, more)) return false;
  entry.groups = [...entry.groups.slice(0, -1), fillFrom(last, more)];
  return true;
}

/** Reads one row without column titles, fed cell by cell from the left. */
export class LooseRow {
  readonly entries: Entry[] = [];
  readonly labels: Label[] = [];
  /** The lift that the cells to its right belong to. */
  private lead?: { name: string; column: number; label?: Label };
  private open?: Entry;
  private figures: Figure[] = [];

  constructor(
    private readonly grid: Grid,
    private readonly row: number,
  ) {}

  get isEmpty(): boolean {
    return !this.lead && !this.open;
  }

  /** The row's first sets stood in one cell with their name. */
  get hasSetsInName(): boolean {
    return (
      this.entries[0]?.name !== undefined && this.entries[0].column === this.entries[0].lastColumn
    );
  }

  addFigure(figure: Figure): void {
    this.figures.push(figure);
  }

  addWords(label: Label, isOwnLine: boolean): void {
    const { text, column, isOfHeading } = label;
    if (isSetLabel(text)) return;
    this.settleFigures();
    const isLift = looksLikeLift(text);
    if (
      !isLift &&
      !isOwnLine &&
      (this.open || looksLikeLift(this.lead?.name ?? '') || isProse(text))
    ) {
      if (this.open) this.open.note = joinNotes(this.open.note, text);
      return;
    }
    if (isProse(text)) return;
    this.labels.push(label);
    this.lead = isOfHeading && !isLift ? undefined : { name: text, column, label };
    this.open = undefined;
  }

  addSets(item: Item, column: number): void {
    const [group = {}] = item.groups;
    const load =
      !item.name && /^[x×]/i.test(item.text) && !group.load ? this.figures.pop() : undefined;
    this.settleFigures(item.groups.every((each) => !isCounted(each)));
    const groups = load
      ? withFormula(readUntitledCells([load.text, item.text]), this.grid, this.row, [load.column])
      : item.groups;
    const isOwnSet = load !== undefined && isCounted(this.open?.groups.at(-1) ?? {});
    if (
      item.name ||
      !this.open ||
      groups.length > 1 ||
      isOwnSet ||
      !addTo(this.open, groups[0] ?? {})
    ) {
      this.start(groups, load?.column ?? column, column, item);
    } else {
      this.open.note = joinNotes(this.open.note, item.note);
    }
  }

  /** "Squat | 5 | 5 | 100" and "Squat | 135 | 8 | 155 | 6" have only their order to go by. */
  settleFigures(isSure = false): void {
    const { figures, grid, row, open } = this;
    const texts = figures.map(({ text }) => text);
    const [first, last] = [figures[0]?.column ?? 0, figures.at(-1)?.column ?? 0];
    this.figures = [];
    const known = open?.groups.at(-1);
    const isOfLift = looksLikeLift(this.lead?.name ?? '');
    const loadPlace = this.lead && !open ? loadPlaceInPairs(texts) : undefined;
    if (loadPlace !== undefined) {
      for (let i = 0; i < figures.length; i += 2) {
        const [load = { column: 0, text: '' }, reps = load] = [
          figures[i + loadPlace],
          figures[i + 1 - loadPlace],
        ];
        const groups = overlay(readCell(reps.text, 'reps'), readCell(load.text, 'load'));
        this.start(
          withFormula(groups, grid, row, [load.column]),
          Math.min(load.column, reps.column),
          Math.max(load.column, reps.column),
        );
      }
      return;
    }
    const [group] =
      texts.length > 0 && texts.length <= 4
        ? withFormula(
            readUntitledCells(texts, known),
            grid,
            row,
            known?.reps || texts.length > 1 ? figures.map(({ column }) => column) : [],
          )
        : [];
    if (!group) return;
    if (open && known) {
      if (!known.reps || (texts.length === 1 && !isCounted(group)))
        addTo(open, known.percent ? { ...group, percent: undefined } : group);
    } else if (
      group.sets &&
      group.reps &&
      (isOfLift || (this.lead && (isSure || hasIntensity(group))))
    ) {
      this.start([{ ...group, pair: 'plain', doubt: GUESSED }], first, last);
    } else if (group.reps && group.load && isOfLift && texts.length === 2) {
      this.start([{ ...group, doubt: GUESSED }], first, last);
    }
  }

  private start(groups: SetGroup[], from: number, to: number, item?: Item): void {
    const { grid, row } = this;
    if (item?.name) this.lead = { name: item.name, column: to };
    const { name, column = from, label } = this.lead ?? {};
    if (label && !label.isOfHeading && this.labels.at(-1) === label) this.labels.pop();
    this.open = {
      row,
      column,
      lastColumn: to,
      name,
      nameOrigin: originAt(grid, { row, column }),
      continues: !item?.name && this.open !== undefined,
      groups,
      note: item?.note,
      origin: originAt(grid, { row, column: from }, to),
    };
    this.entries.push(this.open);
  }
}
