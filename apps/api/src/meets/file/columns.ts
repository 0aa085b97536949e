import { MeetFileError } from './errors';
import type { MeetStatus } from '@powerlog/shared/meets';

/** A row's cell by the name that OpenPowerlifting gives its column. */
export type CellReader = (column: string) => string;

export type Header = {
  holds: MeetStatus;
  width: number;
  readerOf(cells: string[]): CellReader;
};

const REQUIRED: Record<MeetStatus, string[]> = {
  completed: ['Name', 'Sex', 'TotalKg', 'Federation', 'Date', 'MeetName'],
  upcoming: ['Federation', 'Date', 'MeetName'],
};

/** Most cells are empty or a bare number, and skip the slower reading that the rest need. */
export const PLAIN_FIGURE = /^(-?\d{1,3}(\.\d\d?)?)?$/;

const RESULT_COLUMNS = ['Sex', 'TotalKg', 'BodyweightKg'];

/** In results these names describe the lifter, so only a list of upcoming meets may use them. */
const SHORT_NAMES: Record<string, string[]> = {
  MeetName: ['Name', 'Meet'],
  MeetCountry: ['Country'],
  MeetState: ['State'],
  MeetTown: ['Town', 'City'],
};

function plain(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function isHeaderRow(cells: string[]): boolean {
  const names = cells.map(plain);
  return names.includes('federation') && names.includes('date');
}

export function readHeader(cells: string[]): Header {
  const names = cells.map(plain);
  const holds = RESULT_COLUMNS.some((name) => names.includes(plain(name)))
    ? 'completed'
    : 'upcoming';
  const positions = new Map<string, number>();

  function positionOf(column: string): number {
    let position = positions.get(column);
    if (position === undefined) {
      const spellings = [column, ...((holds === 'upcoming' && SHORT_NAMES[column]) || [])];
      const found = spellings.map(plain).find((spelling) => names.includes(spelling));
      position = found ? names.indexOf(found) : -1;
      if (found && names.lastIndexOf(found) !== position) {
        throw new MeetFileError(`The header has two columns named ${column}.`);
      }
      positions.set(column, position);
    }
    return position;
  }

  const missing = REQUIRED[holds].filter((column) => positionOf(column) < 0);
  if (missing.length > 0) {
    throw new MeetFileError(`The header lacks these columns: ${missing.join(', ')}.`);
  }
  return {
    holds,
    width: cells.length,
    readerOf: (row) => (column) => tidy(row[positionOf(column)] ?? ''),
  };
}

function tidy(cell: string): string {
  if (PLAIN_FIGURE.test(cell)) return cell;
  const text = cell
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return /^([-–—]|#?n\/a|null|nan)$/i.test(text) ? '' : text;
}
