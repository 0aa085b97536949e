import type { Bar, Payload, Plate } from '../entities';
import { MAX_PAIRS } from './gym-form';

type Gym = Payload<'GymProfile'>;

export function withoutPlate<G extends Gym>(gym: G, weight: number): G {
  return { ...gym, plates: gym.plates.filter((plate) => plate.weight !== weight) };
}

/** Adds the size, or puts it in place of the one that weighed `replaces`. Heaviest stays first. */
export function withPlate<G extends Gym>(gym: G, plate: Plate, replaces = plate.weight): G {
  const others = gym.plates.filter(({ weight }) => weight !== replaces && weight !== plate.weight);
  return { ...gym, plates: [...others, plate].sort((a, b) => b.weight - a.weight) };
}

export function withPairs<G extends Gym>(
  gym: G,
  weight: number,
  recount: (pairs: number) => number,
): G {
  const plate = gym.plates.find((owned) => owned.weight === weight);
  if (!plate) return gym;
  return withPlate(gym, {
    ...plate,
    pairs: Math.max(0, Math.min(MAX_PAIRS, recount(plate.pairs))),
  });
}

/** Its exercises fall back to their usual bars, and find it again if it is put back. */
export function withoutBar<G extends Gym>(gym: G, name: string): G {
  return { ...gym, bars: gym.bars.filter((bar) => bar.name !== name) };
}

/** Adds the bar, or puts it in place of the one named `replaces`, whose exercises it takes over. */
export function withBar<G extends Gym>(gym: G, bar: Bar, replaces = bar.name): G {
  if (!gym.bars.some(({ name }) => name === replaces)) return { ...gym, bars: [...gym.bars, bar] };
  const remembered = Object.entries(gym.barByExercise).map(([exerciseId, chosen]) => [
    exerciseId,
    chosen === replaces ? bar.name : chosen,
  ]);
  const bars = gym.bars.map((old) => (old.name === replaces ? bar : old));
  return { ...gym, bars, barByExercise: Object.fromEntries(remembered) };
}

export function platesInStock({ plates }: Pick<Gym, 'plates'>): Plate[] {
  return plates.filter(({ pairs }) => pairs > 0);
}
