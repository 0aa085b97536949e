import type { Bar, Payload, Plate } from '../entities';
import { convertWeight, otherUnit, roundTo, type Unit } from '../units';
import { BAR_PRESETS, barUnit } from './bars';
import { MAX_PAIRS } from './gym-form';
import { nearestByRatio, USUAL_PLATE_WEIGHTS } from './plate-shapes';

type Inventory = Pick<Payload<'GymProfile'>, 'unit' | 'bars' | 'plates' | 'collarWeight'>;

/** `swap`: 20 kg plates become 45 lb ones. `relabel`: the figures were in the other unit all along. */
export type UnitChange = 'swap' | 'relabel';

export function changeGymUnit<Gym extends Inventory>(gym: Gym, how: UnitChange): Gym {
  const unit = otherUnit(gym.unit);
  const bars = gym.bars.map((bar) => ({ ...bar, unit: barUnit(gym, bar) }));
  if (how === 'relabel') return { ...gym, unit, bars };
  return {
    ...gym,
    unit,
    bars: bars.map((bar) => counterpartBar(bar, unit)),
    plates: counterpartPlates(gym.plates, unit),
    collarWeight: roundTo(convertWeight(gym.collarWeight, gym.unit, unit), 1),
  };
}

/** A bar of the lifter's own weight stays the bar that it is. */
function counterpartBar(bar: Bar & { unit: Unit }, unit: Unit): Bar {
  const preset = BAR_PRESETS[bar.kind];
  return bar.weight === preset[bar.unit] ? { ...bar, unit, weight: preset[unit] } : bar;
}

function counterpartPlates(plates: Plate[], unit: Unit): Plate[] {
  const byWeight = new Map<number, Plate>();
  for (const plate of plates) {
    const trueWeight = convertWeight(plate.weight, otherUnit(unit), unit);
    const weight = nearestByRatio(trueWeight, USUAL_PLATE_WEIGHTS[unit], (usual) => usual);
    const pairs = Math.min(MAX_PAIRS, plate.pairs + (byWeight.get(weight)?.pairs ?? 0));
    byWeight.set(weight, { ...plate, weight, pairs });
  }
  return [...byWeight.values()];
}
