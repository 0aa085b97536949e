import { MAX_REST_SECONDS } from '../vocabulary';

/** A deadline rather than a counter, so that it is right after any suspension. Times are in ms. */
export type Rest = { startedAt: number; endsAt: number };

export const REST_STEP_SECONDS = 15;
const CLOSING_SECONDS = 10;
/** Past this much overtime the lifter has left, and the count means nothing. */
const LONGEST_OVERTIME_SECONDS = 3600;

export function startRest(seconds: number, now: number): Rest | null {
  return seconds > 0 ? { startedAt: now, endsAt: now + seconds * 1000 } : null;
}

/** In overtime, more rest counts from now: adding to a deadline long past would give none. */
export function extendRest(rest: Rest, seconds: number, now: number): Rest {
  const isOver = rest.endsAt <= now;
  if (isOver) return seconds > 0 ? { startedAt: now, endsAt: now + seconds * 1000 } : rest;
  const endsAt = Math.min(rest.endsAt + seconds * 1000, now + MAX_REST_SECONDS * 1000);
  return { ...rest, endsAt: Math.max(endsAt, now) };
}

export type RestReading = {
  phase: 'resting' | 'closing' | 'over' | 'stale';
  /** Left, or once it is over, since the deadline. */
  seconds: number;
  /** From 1 at the start to 0 at the deadline. */
  shareLeft: number;
};

export function restAt(rest: Rest, now: number): RestReading {
  const left = rest.endsAt - Math.max(now, rest.startedAt);
  if (left <= 0) {
    const seconds = Math.floor(Math.abs(left) / 1000);
    return { phase: seconds > LONGEST_OVERTIME_SECONDS ? 'stale' : 'over', seconds, shareLeft: 0 };
  }
  const seconds = Math.ceil(left / 1000);
  const phase = seconds <= CLOSING_SECONDS ? 'closing' : 'resting';
  return { phase, seconds, shareLeft: left / (rest.endsAt - rest.startedAt) };
}

/** 0:45, 12:03, 1:02:03. */
export function clockText(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (part: number): string => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}
