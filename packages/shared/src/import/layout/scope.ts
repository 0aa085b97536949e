import { mentions } from '../language/match';
import { looksLikeLift } from '../language/names';
import type { Entry, Heading } from './entry';
import { BOLD_LEVEL } from './grid';

/** A Markdown heading, which ends whatever stood under one of its own depth or deeper. */
export type SectionStart = { row: number; level: number; text: string };

const LOOK_AHEAD = 40;

function endsScope(section: SectionStart, heading: Heading): boolean {
  if (section.row <= heading.row) return false;
  const level = heading.level ?? BOLD_LEVEL;
  const isPartOfDay = mentions(section.text, 'section') || looksLikeLift(section.text);
  return (
    section.level < level || (section.level === level && !(isPartOfDay && heading.kind === 'day'))
  );
}

/**
 * Finds, for each entry, the heading that it stands under. A heading holds for the rows below it
 * and the columns to its right, up to the next of its kind that heads other entries.
 */
export function headingsOver(
  entries: Entry[],
  headings: Heading[],
  sections: SectionStart[] = [],
): Map<Entry, Heading> {
  const over = new Map<Entry, Heading>();
  let inForce: Heading[] = [];
  const usedRows = new Set<number>();
  let [nextHeading, nextSection] = [0, 0];

  function putInForce(row: Heading[], from: number): void {
    const below = entries.slice(from, from + LOOK_AHEAD);
    const [first] = row;
    if (!first) return;
    const current = inForce.filter(({ column }) => column <= first.column).at(-1);
    // "Week 1, Day 2" under the first of four weeks leaves all four standing.
    if (
      row.length === 1 &&
      current?.key === first.key &&
      (inForce.length > 1 || isRunning(current, from))
    )
      return;
    const headed = below.find(({ lastColumn }) => lastColumn >= first.column);
    const isLeftmost =
      !headed ||
      !below.some(({ lastColumn, row: at }) => lastColumn < first.column && at <= headed.row + 2);
    const lastColumn = row.at(-1)?.column ?? 0;
    // Columns that share their names with those under the heading are under it too.
    const nameColumn = below.find((entry) => entry.lastColumn >= lastColumn)?.column;
    const reach =
      nameColumn === undefined
        ? Infinity
        : Math.max(
            ...below.filter(({ column }) => column === nameColumn).map((entry) => entry.lastColumn),
          );
    const isBeside = ({ column, row: at }: Heading): boolean =>
      (usedRows.has(at) || first.row - at <= 3) &&
      (column > reach || (!isLeftmost && column < (headed?.column ?? 0) && column < first.column));
    const placed = headed
      ? row
      : row.map((heading) => ({ ...heading, column: row.length === 1 ? 0 : heading.column }));
    inForce = [...inForce.filter(isBeside), ...placed].sort((a, b) => a.column - b.column);
  }

  /** A heading repeated on every row of a long table is one heading. */
  function isRunning(heading: Heading, from: number): boolean {
    const [previous, next] = [entries[from - 1], entries[from]];
    return (
      previous !== undefined &&
      over.get(previous) === heading &&
      headings[nextHeading - 1]?.row === next?.row
    );
  }

  entries.forEach((entry, i) => {
    for (;;) {
      const [heading, section] = [headings[nextHeading], sections[nextSection]];
      if (section && section.row <= entry.row && section.row <= (heading?.row ?? Infinity)) {
        inForce = inForce.filter((open) => !endsScope(section, open));
        nextSection += 1;
      } else if (heading && heading.row <= entry.row) {
        const start = nextHeading;
        while (headings[nextHeading]?.row === heading.row) nextHeading += 1;
        putInForce(headings.slice(start, nextHeading), i);
      } else break;
    }
    const heading = inForce.filter(({ column }) => column <= entry.lastColumn).at(-1);
    if (!heading) return;
    over.set(entry, heading);
    usedRows.add(heading.row);
  });
  return over;
}
