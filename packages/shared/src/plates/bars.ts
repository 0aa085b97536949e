import type { Bar, Payload } from '../entities';
import { convertWeight, formatNumber, type Unit } from '../units';
import type { BarKind } from '../vocabulary';

/** What loading a bar needs to know of a gym. */
export type Equipment = Pick<Payload<'GymProfile'>, 'unit' | 'plates' | 'collarWeight'>;

type BarPreset = { name: string; sleeveMm: number; shaftMm: number } & Record<Unit, number>;

/** Weights as each bar is sold in either unit, which are not conversions of each other. */
export const BAR_PRESETS: Record<BarKind, BarPreset> = {
  power: { name: 'Power bar', kg: 20, lb: 45, sleeveMm: 430, shaftMm: 29 },
  womens: { name: 'Women’s bar', kg: 15, lb: 35, sleeveMm: 320, shaftMm: 25 },
  squat: { name: 'Squat bar', kg: 25, lb: 55, sleeveMm: 430, shaftMm: 32 },
  deadlift: { name: 'Deadlift bar', kg: 20, lb: 45, sleeveMm: 395, shaftMm: 27 },
  safetySquat: { name: 'Safety squat bar', kg: 30, lb: 70, sleeveMm: 385, shaftMm: 38 },
  trap: { name: 'Trap bar', kg: 25, lb: 60, sleeveMm: 405, shaftMm: 34 },
  swiss: { name: 'Swiss bar', kg: 20, lb: 45, sleeveMm: 355, shaftMm: 34 },
  cambered: { name: 'Cambered bar', kg: 40, lb: 85, sleeveMm: 385, shaftMm: 38 },
  ez: { name: 'EZ bar', kg: 10, lb: 25, sleeveMm: 260, shaftMm: 28 },
};

export function presetBar(kind: BarKind, unit: Unit): Bar {
  const preset = BAR_PRESETS[kind];
  return { name: preset.name, weight: preset[unit], unit, kind, sleeveMm: null };
}

export function barUnit(gym: Pick<Equipment, 'unit'>, bar: Bar): Unit {
  return bar.unit ?? gym.unit;
}

/** The bar's true weight in the gym's unit: a 45 lb bar is 20.41 kg. */
export function barWeight(gym: Pick<Equipment, 'unit'>, bar: Bar): number {
  return convertWeight(bar.weight, barUnit(gym, bar), gym.unit);
}

/** The weight as it is stamped on the bar. */
export function formatBarWeight(gym: Pick<Equipment, 'unit'>, bar: Bar): string {
  return `${formatNumber(bar.weight)} ${barUnit(gym, bar)}`;
}

export function sleeveLength(bar: Bar): number {
  return bar.sleeveMm ?? BAR_PRESETS[bar.kind].sleeveMm;
}

/** The bar for work that asks for no special one. */
export function everydayBar({ bars }: { bars: readonly Bar[] }): Bar | null {
  return bars.find((bar) => bar.kind === 'power') ?? bars[0] ?? null;
}

/** The bar last chosen for the exercise here, else its usual kind. Null for work without one. */
export function barFor(
  gym: Pick<Payload<'GymProfile'>, 'bars' | 'barByExercise'>,
  exercise: { id: string; barKind: BarKind | null },
): Bar | null {
  if (exercise.barKind === null) return null;
  const chosen = gym.bars.find((bar) => bar.name === gym.barByExercise[exercise.id]);
  return chosen ?? gym.bars.find((bar) => bar.kind === exercise.barKind) ?? everydayBar(gym);
}
