export const CATEGORIES = ['squat', 'bench', 'deadlift', 'accessory'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Sorts main lifts into the order of a meet, and all others after them. */
export function meetOrder(lift?: { isMain: boolean; category: Category }): number {
  return lift?.isMain ? CATEGORIES.indexOf(lift.category) : CATEGORIES.length;
}

export const BLOCK_TYPES = ['accumulation', 'intensification', 'peak', 'deload', 'custom'] as const;
export type BlockType = (typeof BLOCK_TYPES)[number];

export const BAR_KINDS = [
  'power',
  'womens',
  'squat',
  'deadlift',
  'safetySquat',
  'trap',
  'swiss',
  'cambered',
  'ez',
] as const;
export type BarKind = (typeof BAR_KINDS)[number];

export const PLATE_KINDS = ['calibrated', 'bumper', 'iron'] as const;
export type PlateKind = (typeof PLATE_KINDS)[number];

export const MAX_REPS = 30;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const DEFAULT_REST_SECONDS = 180;
export const MAX_REST_SECONDS = 3600;
export const MAX_VIDEO_SECONDS = 180;

/** Every device seeds its first gym under this id, so sync never doubles it. */
export const SEEDED_GYM_ID = 'first-gym';

/** Where the app keeps `{token, user}`. In a browser the share page looks there for the owner. */
export const SIGN_IN_KEY = 'signIn';
