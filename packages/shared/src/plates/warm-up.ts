import type { Bar } from '../entities';
import { toKg, type Unit } from '../units';
import { barWeight, type Equipment } from './bars';
import { changeTo, moveCount, type PlannedLoading, platesLeftBy } from './change-over';
import { type Loading, loadBar, stackKg } from './loading';

type WarmUpSet = { weight: number; reps: number; loading: PlannedLoading };

/** The loadings so far, and what they cost in plate moves. */
type Climb = { rungs: PlannedLoading[]; cost: number };

/** Shares of the work weight. Heavier work needs more rungs to keep the jumps sensible. */
const LADDERS = [
  { upToKg: 45, shares: [0.7] },
  { upToKg: 85, shares: [0.6, 0.82] },
  { upToKg: 150, shares: [0.45, 0.66, 0.85] },
  { upToKg: 240, shares: [0.36, 0.58, 0.76, 0.89] },
  { upToKg: Infinity, shares: [0.25, 0.45, 0.65, 0.8, 0.91] },
];

const EMPTY_BAR_REPS = 10;
/** Warm-ups go up in these, so the small change stays on the rack. */
const COARSE_STEP: Record<Unit, number> = { kg: 5, lb: 10 };
const CLIMBS_KEPT = 6;

// Shares of the work weight.
const LEEWAY = 0.07;
const STRAY_WORTH_A_MOVE = 0.04;
const HEAVIEST_RUNG = 0.94;
const SMALLEST_JUMP = 0.085;

// Plate moves.
const COST_OUT_OF_ORDER = 4;
const COST_OF_EXTRA_PLATE = 1.5;

/**
 * Up to, but not including, the work weight: from the empty bar, or from above the heaviest of
 * the sets already lifted. Weights are in kg.
 */
export function warmUpRamp(
  workKg: number,
  previousKg: readonly number[],
  gym: Equipment,
  bar: Bar,
): WarmUpSet[] {
  const work = loadBar(workKg, gym, bar);
  if (work.perSide.length === 0) return [];
  const shareOf = (loading: Loading): number => loading.totalKg / work.totalKg;
  const isWarm = previousKg.length > 0;
  const start = isWarm
    ? { ...loadBar(Math.max(...previousKg), gym, bar), perSide: platesLeftBy(previousKg, gym, bar) }
    : loadBar(stackKg({ perSide: [], hasCollars: false }, gym, bar), gym, bar);

  // A beam search: the cheapest next rung often leaves plates that the later ones cannot use.
  let climbs: Climb[] = [{ rungs: [{ ...start, changeOver: null }], cost: 0 }];
  const { shares } = LADDERS.find(({ upToKg }) => work.totalKg <= upToKg)!;
  for (const share of shares.filter((each) => each >= shareOf(start) + SMALLEST_JUMP)) {
    const options = coarseWeightsNear(share, work.totalKg, gym, bar)
      .map((kg) => loadBar(kg, gym, bar))
      .filter((option) => shareOf(option) <= HEAVIEST_RUNG);
    const longer = climbs.flatMap((climb) =>
      options
        .filter((option) => shareOf(option) >= shareOf(climb.rungs.at(-1)!) + SMALLEST_JUMP)
        .map((option) => withRung(climb, option, Math.abs(shareOf(option) - share), gym, bar)),
    );
    if (longer.length > 0) climbs = cheapest(longer);
  }

  const [best] = cheapest(climbs.map((climb) => withRung(climb, work, 0, gym, bar)));
  const warmUps = best!.rungs.slice(isWarm ? 1 : 0, -1).map((loading) => ({
    weight: loading.totalKg,
    reps: loading.changeOver ? repsAt(shareOf(loading)) : EMPTY_BAR_REPS,
    loading,
  }));
  // A machine's sled may weigh nothing, and nothing is no set.
  return warmUps.filter(({ weight }) => weight > 0);
}

function withRung(climb: Climb, tidy: Loading, stray: number, gym: Equipment, bar: Bar): Climb {
  const rung = changeTo(tidy, climb.rungs.at(-1)!.perSide, gym, bar);
  const { perSide } = rung;
  const outOfOrder = perSide.filter((weight, index) => weight > (perSide[index - 1] ?? weight));
  const cost =
    moveCount(rung.changeOver) +
    stray / STRAY_WORTH_A_MOVE +
    outOfOrder.length * COST_OUT_OF_ORDER +
    Math.max(0, perSide.length - tidy.perSide.length) * COST_OF_EXTRA_PLATE;
  return { rungs: [...climb.rungs, rung], cost: climb.cost + cost };
}

/** Of climbs that end on the same plates, only the cheapest can win. */
function cheapest(climbs: Climb[]): Climb[] {
  const byLastPlates = new Map<string, Climb>();
  for (const climb of [...climbs].sort((a, b) => a.cost - b.cost)) {
    const plates = climb.rungs.at(-1)!.perSide.join();
    if (!byLastPlates.has(plates)) byLastPlates.set(plates, climb);
  }
  return [...byLastPlates.values()].slice(0, CLIMBS_KEPT);
}

function coarseWeightsNear(share: number, workKg: number, gym: Equipment, bar: Bar): number[] {
  const startKg = toKg(barWeight(gym, bar) + 2 * gym.collarWeight, gym.unit);
  const stepKg = toKg(COARSE_STEP[gym.unit], gym.unit);
  const stepsTo = (part: number): number => Math.round((part * workKg - startKg) / stepKg);
  const first = stepsTo(share - LEEWAY);
  const length = stepsTo(share + LEEWAY) - first + 1;
  return Array.from({ length }, (_, index) => startKg + (first + index) * stepKg);
}

function repsAt(share: number): number {
  if (share < 0.62) return 5;
  if (share < 0.76) return 3;
  return share < 0.85 ? 2 : 1;
}
