import { LIFTS, attemptsOf } from './attempts';
import type { EntryQuery, EntrySort, MeetEntry } from './wire';

/** One lifter's day on the platform, with the place it earned in each division entered. */
export type Performance = { entry: MeetEntry; placings: Pick<MeetEntry, 'division' | 'place'>[] };

/** Best first, and no figure last. As on the platform, the lighter lifter wins a tie. */
function byRank(sort: EntrySort): (a: MeetEntry, b: MeetEntry) => number {
  return (a, b) =>
    (b[sort] ?? 0) - (a[sort] ?? 0) ||
    (b.total ?? 0) - (a.total ?? 0) ||
    (a.bodyweight ?? Number.MAX_VALUE) - (b.bodyweight ?? Number.MAX_VALUE);
}

function accepts(wanted: string | undefined, value: string): boolean {
  return !wanted || wanted.toLowerCase() === value.toLowerCase();
}

export function rankEntries(entries: MeetEntry[], query: EntryQuery): MeetEntry[] {
  return entries
    .filter((entry) => accepts(query.division, entry.division))
    .filter((entry) => accepts(query.weightClass, entry.weightClass))
    .sort(byRank(query.sort));
}

/** Results hold a row for each division entered; a ranking shows the performance once. */
export function mergePerformances(entries: MeetEntry[]): Performance[] {
  const performances = new Map<string, Performance>();
  for (const entry of entries) {
    const { lifterName, sex, event, equipment, bodyweight, total, division, place } = entry;
    const attempts = LIFTS.map((lift) => attemptsOf(entry, lift));
    const key = JSON.stringify([lifterName, sex, event, equipment, bodyweight, total, attempts]);
    const performance = performances.get(key) ?? { entry, placings: [] };
    performances.set(key, performance);
    if (!performance.placings.some((known) => known.division === division)) {
      performance.placings.push({ division, place });
    }
  }
  return [...performances.values()];
}

export function divisionsOf(entries: MeetEntry[]): string[] {
  return distinct(entries, 'division').sort((a, b) => a.localeCompare(b));
}

/** Lightest first, with "120+" after "120" and a bare "+" last. */
export function weightClassesOf(entries: MeetEntry[]): string[] {
  const limit = (text: string): number => Math.abs(parseFloat(text)) || Number.MAX_VALUE;
  return distinct(entries, 'weightClass').sort(
    (a, b) => limit(a) - limit(b) || a.length - b.length,
  );
}

/** The traits worth showing in a list: those on which its entries differ. */
export function varyingTraits(entries: MeetEntry[]): ('sex' | 'equipment' | 'event')[] {
  return (['sex', 'equipment', 'event'] as const).filter(
    (trait) => distinct(entries, trait).length > 1,
  );
}

function distinct(
  entries: MeetEntry[],
  field: 'division' | 'weightClass' | 'sex' | 'equipment' | 'event',
): string[] {
  return [...new Set(entries.map((entry) => entry[field]))].filter(Boolean);
}
