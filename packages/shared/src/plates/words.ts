import type { Bar } from '../entities';
import { formatNumber, formatWeight } from '../units';
import { type Equipment, formatBarWeight } from './bars';
import type { ChangeOver } from './change-over';
import { type Stack, stackKg } from './loading';

/** Equal plates side by side. `start` is the index of the first. */
export type PlateRun = { weight: number; count: number; start: number };

export function plateRuns(weights: readonly number[]): PlateRun[] {
  const runs: PlateRun[] = [];
  weights.forEach((weight, start) => {
    const run = runs.at(-1);
    if (run?.weight === weight) run.count++;
    else runs.push({ weight, count: 1, start });
  });
  return runs;
}

/** Three decimals, for 0.125 kg plates. */
export function plateText(weight: number): string {
  return formatNumber(weight, 3);
}

/** "25, 25, 10". Past three of a kind nobody counts at a glance, so they read "25 × 4". */
export function listPlates(weights: readonly number[]): string {
  return plateRuns(weights)
    .flatMap(({ weight, count }) =>
      count > 3 ? `${plateText(weight)} × ${count}` : Array(count).fill(plateText(weight)),
    )
    .join(', ');
}

export function describeChangeOver({ strip, add }: ChangeOver): string {
  if (strip.length === 0) return add.length === 0 ? 'Same plates' : `Add ${listPlates(add)}`;
  const stripping = `Strip ${listPlates(strip)}`;
  return add.length === 0 ? stripping : `${stripping} · add ${listPlates(add)}`;
}

/** The diagram, for a screen reader. */
export function describeStack(stack: Stack, gym: Equipment, bar: Bar): string {
  const theBar = `${bar.name}, ${formatBarWeight(gym, bar)}`;
  const pieces = plateRuns(stack.perSide).map(({ weight, count }) => {
    const plate = `${plateText(weight)} ${gym.unit}`;
    return count === 1 ? `one ${plate} plate` : `${count} plates of ${plate}`;
  });
  if (stack.hasCollars) pieces.push(`a ${plateText(gym.collarWeight)} ${gym.unit} collar`);
  if (pieces.length === 0) return `${theBar}, empty.`;
  const total = formatWeight(stackKg(stack, gym, bar), gym.unit);
  return `${theBar}. Each side, from the inside out: ${pieces.join(', ')}. ${total} in all.`;
}
