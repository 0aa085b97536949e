import { plateRuns, plateText } from '@powerlog/shared/plates';
import type { DrawnPlate } from './geometry';

/** The label of a run of equal plates: its words, the run's underside, and where the words go. */
export type Callout = {
  weight: string;
  times: string;
  left: number;
  right: number;
  bottom: number;
  labelX: number;
};

const FONT_SIZE = 18;
// In ems of the heavy face.
const FIGURE_WIDTH = 0.62;
const POINT_WIDTH = 0.28;
const GAP = 0.6;

/** Each label stands as near its plates as its neighbours allow, and all shrink to fit. */
export function layOutCallouts(
  plates: DrawnPlate[],
  width: number,
): { callouts: Callout[]; fontSize: number } {
  const runs = plateRuns(plates.map(({ weight }) => weight)).map(({ weight, count, start }) => {
    const first = plates[start]!;
    return {
      weight: plateText(weight),
      times: count > 1 ? `×${count}` : '',
      left: first.x,
      right: first.x + count * first.width,
      bottom: first.y + first.height,
    };
  });
  const ems = runs.map(({ weight, times }) => textEms(weight + times) + GAP);
  const fontSize = Math.min(FONT_SIZE, width / sum(ems));
  const centres = spread(
    runs.map(({ left, right }) => (left + right) / 2),
    ems.map((em) => em * fontSize),
    width,
  );
  return { callouts: runs.map((run, index) => ({ ...run, labelX: centres[index]! })), fontSize };
}

export function textEms(text: string): number {
  return sum([...text].map((character) => (character === '.' ? POINT_WIDTH : FIGURE_WIDTH)));
}

/**
 * Centres for labels that must not overlap. Less the room that the labels before it take, each
 * label's place may never fall, so the nearest such places are an isotonic regression.
 */
function spread(wanted: number[], widths: number[], room: number): number[] {
  const packed = widths.map((width, index) => sum(widths.slice(0, index)) + width / 2);
  const mean = (shifts: number[]): number => sum(shifts) / shifts.length;
  const clusters: number[][] = [];
  wanted.forEach((centre, index) => {
    let cluster = [centre - packed[index]!];
    while (clusters.length > 0 && mean(clusters.at(-1)!) > mean(cluster)) {
      cluster = [...clusters.pop()!, ...cluster];
    }
    clusters.push(cluster);
  });
  const spare = room - sum(widths);
  return clusters
    .flatMap((cluster) => cluster.map(() => Math.max(0, Math.min(spare, mean(cluster)))))
    .map((shift, index) => packed[index]! + shift);
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
