/** Numbers from 0 up to 1. */
type Random = () => number;

/** The same numbers for the same seed: a linear congruential generator. */
export function repeatableRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
