import type { EntrySort, Lift, MeetEntry, Performance, Sex } from '@powerlog/shared/meets';
import { weightText, type Unit } from '@powerlog/shared/units';

export const NO_FIGURE = '–';
export const SORT_NAMES: Record<EntrySort, string> = {
  total: 'Total',
  dots: 'DOTS',
  wilks: 'Wilks',
};
export const LIFT_NAMES: Record<Lift, string> = {
  squat: 'Squat',
  bench: 'Bench',
  deadlift: 'Deadlift',
};

const SEX_NAMES: Record<Sex, string> = { M: 'Men', F: 'Women', Mx: 'Mx' };
const EVENT_NAMES: Record<string, string> = {
  SBD: 'Full power',
  BD: 'Push-pull',
  SB: 'Squat and bench',
  SD: 'Squat and deadlift',
  S: 'Squat only',
  B: 'Bench only',
  D: 'Deadlift only',
};
const PLACE_NAMES: Record<string, string> = {
  G: 'Guest',
  DQ: 'Disqualified',
  DD: 'Disqualified (doping)',
  NS: 'No-show',
};

/** Results are published in kg to two decimals, which makes a second decimal in lb noise. */
export function liftText(kg: number | null, unit: Unit): string {
  return kg === null ? NO_FIGURE : weightText(kg, unit, unit === 'kg' ? 2 : 1);
}

export function scoreText(score: number | null): string {
  return score?.toFixed(2) ?? NO_FIGURE;
}

/** A class is a name, so it stays in kg for a lifter who counts in lb. */
export function classText(weightClass: string): string {
  return /\d/.test(weightClass) ? `${weightClass} kg` : weightClass;
}

export function traitText(entry: MeetEntry, trait: 'sex' | 'equipment' | 'event'): string {
  if (trait === 'sex') return SEX_NAMES[entry.sex];
  return trait === 'event' ? (EVENT_NAMES[entry.event] ?? entry.event) : entry.equipment;
}

function isPlaced(place: string): boolean {
  return /^\d+$/.test(place);
}

export function placeText(place: string): string {
  if (!isPlaced(place)) return PLACE_NAMES[place] ?? place;
  const suffix = /1\d$/.test(place) ? undefined : ['', 'st', 'nd', 'rd'][Number(place.slice(-1))];
  return place + (suffix || 'th');
}

/** The divisions entered, then why the lifter is unplaced, if so. */
export function placingWords({ placings }: Performance): string[] {
  const unplaced = placings
    .filter(({ place }) => !isPlaced(place))
    .map(({ place }) => placeText(place));
  return [
    placings
      .map(({ division }) => division)
      .filter(Boolean)
      .join(', '),
    ...new Set(unplaced),
  ];
}
