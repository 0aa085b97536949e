import type { Lift, MeetResult } from './wire';

export const LIFTS: readonly Lift[] = ['squat', 'bench', 'deadlift'];

const INITIALS: Record<Lift, string> = { squat: 'S', bench: 'B', deadlift: 'D' };

export type Attempt = { outcome: 'good' | 'missed'; weight: number } | { outcome: 'notTaken' };

export function attemptsOf(result: MeetResult, lift: Lift): Attempt[] {
  return ([1, 2, 3] as const).map((number) => {
    const weight = result[`${lift}${number}`];
    if (!weight) return { outcome: 'notTaken' };
    return { outcome: weight > 0 ? 'good' : 'missed', weight: Math.abs(weight) };
  });
}

/** Many meets publish a best without attempts. A negative best is the lightest miss, not a lift. */
export function bestOf(result: MeetResult, lift: Lift): number | null {
  const published = result[`${lift}Best`];
  const best =
    published ?? Math.max(...([1, 2, 3] as const).map((n) => result[`${lift}${n}`] ?? 0));
  return best > 0 ? best : null;
}

export function isContested(result: MeetResult, lift: Lift): boolean {
  return result.event.includes(INITIALS[lift]);
}
