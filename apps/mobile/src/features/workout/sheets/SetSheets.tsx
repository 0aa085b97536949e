import { lastTimeFor, liftedText, type LoggedSet } from '@powerlog/shared/workout';
import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/ui';
import { usePreferences } from '@/features/preferences';
import { enter } from '../commands/entry';
import { completeSet, markSet, openSheet } from '../commands/sets';
import { setName } from '../log/names';
import { historyOf, useLog, useLogged } from '../log/state';
import { NoteSheet } from './NoteSheet';
import { useDeleteSets } from './use-delete-sets';

type SetSheetProps = { set: LoggedSet; onClose(): void };

export function SetMenu({ set, onClose }: SetSheetProps): ReactNode {
  const log = useLog();
  const { unit } = usePreferences();
  const name = useLogged((state) => setName(state, set));
  const last = useLogged((state) =>
    lastTimeFor(state.sets, set, historyOf(state.surroundings, set.exerciseId)),
  );
  const deleteSets = useDeleteSets();
  const isMissed = set.status === 'missed';
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        !!last &&
          set.status === 'pending' && {
            icon: 'return-down-back',
            title: 'Use last time',
            detail: liftedText(last, unit),
            onPress: () =>
              enter(log, set.id, { weight: last.weight, reps: last.reps, isWeightTyped: true }),
          },
        {
          icon: 'flame-outline',
          title: set.isWarmup ? 'Mark as working set' : 'Mark as warm-up',
          detail: 'Warm-ups count towards no record, volume or fatigue.',
          onPress: () => markSet(log, set.id, { isWarmup: !set.isWarmup }),
        },
        {
          icon: isMissed ? 'checkmark-circle-outline' : 'close-circle-outline',
          title: isMissed ? 'Mark as made' : 'Mark as missed',
          detail: 'A missed set is kept, with no e1RM, volume or record.',
          onPress: () => completeSet(log, set.id, isMissed ? 'done' : 'missed'),
        },
        {
          icon: 'create-outline',
          title: set.note ? 'Edit note' : 'Add note',
          onPress: () => openSheet(log, { kind: 'setNote', setId: set.id }),
        },
        {
          icon: 'trash-outline',
          tone: 'danger',
          title: 'Delete set',
          onPress: () => deleteSets([set], `${name} deleted`),
        },
      ]}
    />
  );
}

export function SetNoteSheet({ set, onClose }: SetSheetProps): ReactNode {
  const log = useLog();
  const name = useLogged((state) => setName(state, set));
  return (
    <NoteSheet
      title={name}
      note={set.note}
      onSave={(note) => markSet(log, set.id, { note })}
      onClose={onClose}
    />
  );
}
