/** Plate arithmetic is in whole thousandths of the gym's unit, where sums have no float error. */
export function toThousandths(weight: number): number {
  return Math.round(weight * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}

export function sumWeights(weights: readonly number[]): number {
  return fromThousandths(weights.reduce((sum, weight) => sum + toThousandths(weight), 0));
}
