import type { Bar } from '../entities';
import { formatNumber, formatWeight } from '../units';
import { counted } from '../wording';
import { type Equipment, everydayBar, formatBarWeight } from './bars';
import type { ChangeOver } from './change-over';
import { platesInStock } from './gym-edits';
import { type Loading, type Stack, stackKg } from './loading';
import { heaviestLoad, smallestStep } from './rounding';

/** Equal plates side by side. `start` is the index of the first. */
type PlateRun = { weight: number; count: number; start: number };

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

/** The loading in one short line. */
export function describeSide(loading: Loading, { unit }: Equipment): string {
  if (loading.outcome === 'belowBar') return 'Below bar weight';
  if (loading.perSide.length === 0) return loading.hasCollars ? 'Bar and collars' : 'Empty bar';
  return `${listPlates(loading.perSide)} ${unit} per side${loading.hasCollars ? ', collars on' : ''}`;
}

export function describeGym(gym: Equipment & { bars: Bar[] }): string {
  const bar = everydayBar(gym);
  if (!bar) return `No bar · plates in ${gym.unit}`;
  const bars = counted(gym.bars.length, 'bar');
  if (platesInStock(gym).length === 0) return `${bars} · no plates`;
  const top = `${formatNumber(heaviestLoad(gym, bar))} ${gym.unit}`;
  return `${bars} · up to ${top} in jumps of ${plateText(smallestStep(gym))}`;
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
