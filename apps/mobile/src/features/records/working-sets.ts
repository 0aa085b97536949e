import { sql, type SQL } from 'drizzle-orm';
import { loggedSets, sessions } from '@/db';

/** Done, and no warm-up: the sets that count towards records, volume, intensity and fatigue. */
export function isWorkingSetRow(): SQL {
  return sql`(${loggedSets.status} = 'done' and ${loggedSets.isWarmup} = 0
    and ${loggedSets.weight} is not null and ${loggedSets.reps} is not null)`;
}

/** Joins a set to its workout. Through sync, a set can outlive a workout that was thrown away. */
export function isInKeptSession(): SQL {
  return sql`(${sessions.id} = ${loggedSets.sessionId} and ${sessions.state} != 'discarded')`;
}

/** The day where the lifter stood, whatever zone the device is in now. */
export function sessionDate(): SQL<string> {
  return sql`coalesce(${sessions.localDate}, substr(${sessions.startedAt}, 1, 10))`;
}
