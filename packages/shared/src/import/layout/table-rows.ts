import type { Role } from '../language/column-titles';
import { parseHeading } from '../language/headings';
import { mentions } from '../language/match';
import { hasLetters, isSetLabel, withoutBullet } from '../language/names';
import { figureIn, isPlaceholder, overlay, rangeFromDate, readCell } from '../notation/cells';
import { readUntitledCells } from '../notation/figures';
import { hasIntensity, isCounted, joinNotes, type SetGroup } from '../notation/group';
import { parseItems } from '../notation/items';
import { swapSetsAndReps } from '../notation/order';
import type { BareKind } from '../notation/prescription';
import type { Entry } from './entry';
import { withFormula } from './formula-percent';
import { factsAt, originAt, remembering, textAt, type Grid } from './grid';
import type { Column } from './header-rows';
import type { Panel } from './panels';

/** The order in which columns are laid over each other: the first to state a target wins. */
const READING_ORDER: Role[] = ['scheme', 'series', 'reps', 'sets', 'percent', 'rpe', 'rir', 'load'];

/** "1, 2, 3, 1, 2" under "Set" numbers the rows, where "3, 3, 4" counts sets. */
function numbersRows(grid: Grid, panel: Panel, column: number): boolean {
  let [steps, others, last] = [0, 0, NaN];
  for (let row = panel.headerRow + 1; row < panel.endRow; row += 1) {
    const figure = figureIn(textAt(grid, row, column).replace(/^\D{1,6}(?=\d+$)/, ''));
    if (figure === undefined) continue;
    const nameIn = (at: number): string => textAt(grid, at, panel.nameColumn ?? -1);
    const isSameLift = nameIn(row) === '' || nameIn(row) === nameIn(row - 1);
    if (figure === last + 1 && isSameLift) steps += 1;
    else if (figure !== 1) others += 1;
    last = figure;
  }
  return steps > others * 2;
}

/** The columns that a panel reads: its own, and those it shares with the first of its table. */
function columnsToRead(grid: Grid, panel: Panel): Column[] {
  let base = panel;
  while (base.previous) base = base.previous;
  const has = (role: Role): boolean => panel.columns.some((column) => column.role === role);
  const repeatsFrom = base.columns.find(({ role }) => role === panel.columns[0]?.role)?.index ?? 0;
  const shared = base.columns.filter(
    ({ role, index }) => base !== panel && index < repeatsFrom && role !== 'note' && !has(role),
  );
  const hasSets = [...shared, ...panel.columns].some(
    ({ role }) => role === 'sets' || role === 'scheme',
  );
  return [...shared, ...panel.columns]
    .filter((column) => !(column.role === 'sets' && numbersRows(grid, panel, column.index)))
    .filter(
      (column) =>
        !(
          column.isOfOneSet &&
          hasSets &&
          !panel.previous &&
          panel.columns.some((other) => other.role === 'reps' && !other.isOfOneSet)
        ),
    )
    .filter(
      (column, _, all) =>
        column.role === 'note' ||
        column.isPlanned ||
        !all.some((other) => other.role === column.role && other.isPlanned),
    );
}

/** "Set 1" may span a load and its reps, so a series column takes the untitled cells after it. */
function spanOf(grid: Grid, panel: Panel, column: Column): number[] {
  const titles = grid.rows[panel.headerRow] ?? [];
  const next = titles.findIndex((title, index) => index > column.index && title !== '');
  const width =
    next >= 0 ? next - column.index : column.index - (panel.previous?.first ?? column.index - 1);
  const ownWidth =
    panel.previous && next < 0
      ? column.index -
        (panel.previous.columns.find(({ role }) => role === 'series')?.index ?? column.index - 1)
      : width;
  return Array.from(
    { length: column.role === 'series' ? Math.max(1, Math.min(ownWidth, 4)) : 1 },
    (_, i) => column.index + i,
  );
}

function isRead(group: SetGroup): boolean {
  return isCounted(group) || hasIntensity(group);
}

/** Reads the rows under a panel's titles. */
export function readPanel(grid: Grid, panel: Panel): Entry[] {
  const columns = columnsToRead(grid, panel).map((column) => ({
    ...column,
    span: spanOf(grid, panel, column),
    read: remembering((text) =>
      readCell(text, column.role === 'scheme' ? 'reps' : (column.role as BareKind)),
    ),
  }));
  // A load column that holds "85%" may have the weight itself in an untitled column beside it.
  for (const load of columns.filter(
    ({ role, index }) =>
      role === 'load' && panel.headerRow >= 0 && !textAt(grid, panel.headerRow, index + 1),
  )) {
    const holdsEffort = [1, 2, 3].some((step) =>
      /%|rpe/i.test(textAt(grid, panel.headerRow + step, load.index)),
    );
    if (holdsEffort) columns.push({ ...load, index: load.index + 1, span: [load.index + 1] });
  }
  const withRole = (role: Role): typeof columns => columns.filter((column) => column.role === role);
  const targets = READING_ORDER.flatMap(withRole);
  const itemIn = remembering((text) => parseItems(text.replace(/\n/g, ' '))[0]);

  function readTargets(row: number): SetGroup[] {
    let groups: SetGroup[] = [];
    const known: SetGroup = {};
    for (const { role, index } of targets)
      if (/^(sets|reps)$/.test(role) && textAt(grid, row, index))
        Object.assign(known, { [role]: [] });
    for (const column of targets) {
      const { role, index, unit } = column;
      const text = textAt(grid, row, index);
      const range =
        /sets|reps|rpe|rir/.test(role) && text.length > 4
          ? rangeFromDate(factsAt(grid, row, index).date ?? text)
          : undefined;
      const upper =
        role === 'reps'
          ? figureIn(textAt(grid, row, withRole('repsMax')[0]?.index ?? -1))
          : undefined;
      let more =
        role === 'series'
          ? readUntitledCells(
              column.span.map((at) => textAt(grid, row, at)),
              known,
            )
          : column.read(
              range ??
                (upper && upper > Number(text)
                  ? `${text}-${upper}`
                  : role === 'scheme'
                    ? text.replace(/^(\d)\s?\/\s?(?=\d+(-\d+)?$)/, '$1x')
                    : text),
            );
      if (range)
        more = more.map((group) => ({
          ...group,
          doubt: `The spreadsheet made a date of this; it was read as ${range}.`,
        }));
      if (column.isRepsFirst)
        more = more.map((group) =>
          group.pair === 'plain' ? { ...swapSetsAndReps(group), pair: undefined } : group,
        );
      groups = overlay(
        groups,
        unit
          ? more.map((group) => (group.load ? { ...group, unit: group.unit ?? unit } : group))
          : more,
      );
    }
    return withFormula(
      groups,
      grid,
      row,
      targets
        .filter(({ role }) => role === 'load' || role === 'series')
        .flatMap(({ span }) => span),
    );
  }

  function noteIn(row: number): string | undefined {
    const notes = withRole('note').map(({ index }) => {
      const [title, text] = [textAt(grid, panel.headerRow, index), textAt(grid, row, index)];
      if (text === '' || isPlaceholder(text)) return undefined;
      return mentions(title, 'rest', 'tempo') ? `${title} ${text}` : text;
    });
    return joinNotes(...notes);
  }

  const entries: Entry[] = [];
  const ownCells = columns
    .filter(({ index }) => index >= panel.first || !panel.previous)
    .filter(({ role }) => READING_ORDER.includes(role))
    .flatMap(({ span }) => span);
  const { lift, index: liftColumn } = panel.columns.find((own) => own.lift) ?? {};
  const column = panel.nameColumn ?? liftColumn ?? panel.first;
  for (let row = panel.headerRow + 1; row < panel.endRow; row += 1) {
    if ((grid.levels[row] ?? Infinity) <= 6) break;
    const ownTexts = ownCells.map((at) => textAt(grid, row, at)).filter(Boolean);
    if (
      ownTexts.length === 0 ||
      ownTexts.some((text) => text.length > 4 && hasLetters(text) && parseHeading(text))
    )
      continue;
    const written =
      panel.nameColumn === undefined
        ? (lift ?? '')
        : withoutBullet(textAt(grid, row, column)).replace(/\n/g, ' ');
    const heading = hasLetters(written) ? parseHeading(written) : undefined;
    const item = itemIn(heading ? heading.rest : written);
    let groups = readTargets(row);
    const hasOwnSets =
      item?.isExplicit && item.groups.length > 0 && !groups.some(({ reps }) => reps);
    if (hasOwnSets) groups = overlay(item.groups, groups);
    const isNamed = hasLetters(heading ? heading.rest : written) && !isSetLabel(written);
    if (
      !groups.some(isNamed ? isRead : (group) => isCounted(group) || group.percent !== undefined) ||
      /^(sub)?totals?\b|^итого/i.test(written)
    )
      continue;
    if (!groups.some(isCounted) && mentions(written, 'max')) continue;
    if (mentions(written, 'warmup') && !isNamed)
      groups = groups.map((group) => ({ ...group, isWarmup: true }));

    entries.push({
      row,
      column,
      lastColumn: Math.max(panel.last, ...ownCells),
      name: isNamed
        ? ((hasOwnSets ? item.name : undefined) ?? (heading ? heading.rest : written))
        : undefined,
      nameOrigin: originAt(grid, { row, column }),
      continues: panel.previous !== undefined || lift !== undefined,
      groups: groups.filter(isRead),
      note: noteIn(row),
      origin: originAt(grid, { row, column: panel.first }, Math.max(panel.last, ...ownCells)),
      headerRow: panel.headerRow,
    });
  }
  return entries;
}
