/** The wait after so many failures in a row. It doubles each time, up to the longest. */
export function doublingDelay(failures: number, firstMs: number, longestMs: number): number {
  return Math.min(firstMs * 2 ** (failures - 1), longestMs);
}
