import type { Payload } from '@powerlog/shared/entities';
import { moveToDay } from '@powerlog/shared/workout';
import { attempt } from '@/components/ui';
import { readRow } from '@/db';
import { reportError } from '@/platform/crash-reports';
import { readSets } from '../log/queries';
import { writeOwn, writeSets } from '../log/saving';
import { isOpen, type Log } from '../log/state';

/** The log reads the row back, and re-rounds its loads if the gym is another. */
export function saveSession(log: Log, changes: Partial<Payload<'Session'>>): Promise<boolean> {
  const { db, session } = log.getState();
  return attempt('The change was not saved', () =>
    db.write((tx) => tx.patch('Session', session.id, changes)),
  );
}

export function markShown(log: Log, state: 'active' | 'minimised'): void {
  const { session, phase } = log.getState();
  if (phase !== 'open') return;
  writeOwn(log, async (tx) => {
    const stored = await readRow(tx.orm, 'Session', session.id);
    // It may just have been finished on another device, and must not be reopened.
    if (isOpen(stored) && stored.state !== state) await tx.put('Session', { ...stored, state });
  }).catch(reportError);
}

export function backdate(log: Log, localDate: string): Promise<boolean> {
  const {
    db,
    session: { id },
  } = log.getState();
  return attempt('The date was not changed', () =>
    db.write(async (tx) => {
      const session = await readRow(tx.orm, 'Session', id);
      if (!session) return;
      const sets = await readSets(tx.orm, id);
      const moved = moveToDay({ session, sets }, localDate, Date.now());
      await tx.put('Session', moved.session);
      await writeSets(tx, sets, moved.sets);
    }),
  );
}
