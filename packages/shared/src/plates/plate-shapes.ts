import type { Plate } from '../entities';
import type { Unit } from '../units';
import type { PlateKind } from '../vocabulary';

export const PLATE_COLORS = {
  red: '#d92d35',
  blue: '#2266dd',
  yellow: '#f6c915',
  green: '#16833f',
  white: '#f1f1ee',
  black: '#26262b',
  chrome: '#bcc2cb',
  iron: '#4a4d55',
  orange: '#f2842b',
  purple: '#7f4bd6',
} as const;

export type PlateShape = { diameterMm: number; thicknessMm: number; color: string };

type Entry = [weight: number, diameterMm: number, thicknessMm: number, keyof typeof PLATE_COLORS];

/** From makers' published sizes. Bumper sets take change plates under 5 kg or 10 lb. */
// prettier-ignore
const CATALOGUE: Record<PlateKind, Record<Unit, Entry[]>> = {
  calibrated: {
    kg: [
      [50, 450, 50, 'green'], [25, 450, 27, 'red'], [20, 450, 22.5, 'blue'],
      [15, 400, 21, 'yellow'], [10, 325, 21, 'green'], [5, 228, 21.5, 'white'],
      [2.5, 190, 16, 'black'], [1.25, 160, 12, 'chrome'], [0.5, 134, 8, 'chrome'],
      [0.25, 112, 6, 'chrome'],
    ],
    lb: [
      [55, 450, 27, 'red'], [45, 450, 22, 'blue'], [35, 400, 21, 'yellow'],
      [25, 325, 23, 'green'], [10, 228, 19, 'white'], [5, 190, 14.5, 'black'],
      [2.5, 160, 10, 'chrome'], [1, 134, 7, 'chrome'], [0.5, 112, 5.5, 'chrome'],
      [0.25, 90, 4.5, 'chrome'],
    ],
  },
  bumper: {
    kg: [
      [25, 450, 66, 'red'], [20, 450, 55, 'blue'], [15, 450, 42, 'yellow'],
      [10, 450, 29, 'green'], [5, 230, 26, 'white'], [2.5, 210, 19, 'red'], [2, 190, 19, 'blue'],
      [1.5, 175, 18, 'yellow'], [1, 160, 15, 'green'], [0.5, 135, 12.5, 'white'],
      [0.25, 120, 13, 'chrome'], [0.125, 120, 9, 'chrome'],
    ],
    lb: [
      [55, 450, 70, 'red'], [45, 450, 60, 'blue'], [35, 450, 49, 'yellow'],
      [25, 450, 38, 'green'], [15, 450, 26, 'black'], [10, 450, 21, 'white'],
      [5, 190, 19, 'blue'], [2.5, 162, 15, 'green'], [1.25, 133, 10, 'white'],
      [1, 130, 14, 'chrome'], [0.75, 125, 13, 'chrome'], [0.5, 120, 11, 'chrome'],
      [0.25, 120, 9, 'chrome'],
    ],
  },
  iron: {
    kg: [
      [25, 450, 45, 'iron'], [20, 450, 40, 'iron'], [15, 360, 36, 'iron'], [10, 325, 32, 'iron'],
      [5, 230, 32, 'iron'], [2.5, 200, 23, 'iron'], [1.25, 160, 16, 'iron'],
    ],
    lb: [
      [100, 450, 75, 'iron'], [45, 445, 33, 'iron'], [35, 356, 33, 'iron'], [25, 277, 36, 'iron'],
      [10, 226, 23, 'iron'], [5, 197, 15, 'iron'], [2.5, 160, 13, 'iron'],
    ],
  },
};

export const FULL_DIAMETER_MM = 450;

/** The sizes that are commonly sold, heaviest first. */
export const USUAL_PLATE_WEIGHTS: Record<Unit, number[]> = {
  kg: [50, 25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25, 0.125],
  lb: [100, 55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.75, 0.5, 0.25],
};

/** The item whose weight is nearest by ratio. */
export function nearestByRatio<Item>(
  weight: number,
  items: readonly Item[],
  weightOf: (item: Item) => number,
): Item {
  const distance = (item: Item): number => Math.abs(Math.log(weightOf(item) / weight));
  return items.reduce((best, item) => (distance(item) < distance(best) ? item : best));
}

/** A weight that no maker lists is the nearest listed plate, grown or shrunk at its density. */
export function plateShape(plate: Omit<Plate, 'pairs'>, unit: Unit): PlateShape {
  const entries = CATALOGUE[plate.kind][unit];
  const [weight, diameter, thickness, color] = nearestByRatio(plate.weight, entries, ([w]) => w);
  const volume = plate.weight / weight;
  const widening = diameter === FULL_DIAMETER_MM ? 1 : Math.cbrt(volume);
  const diameterMm = Math.min(FULL_DIAMETER_MM, diameter * widening);
  // It must not wear the colour that stands for another weight.
  const usualColor = volume === 1 || color === 'iron' ? color : 'chrome';
  return {
    diameterMm,
    thicknessMm: thickness * volume * (diameter / diameterMm) ** 2,
    color: plate.color ?? PLATE_COLORS[usualColor],
  };
}
