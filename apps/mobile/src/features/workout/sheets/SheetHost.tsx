import { slotsOf } from '@powerlog/shared/workout';
import type { ReactNode } from 'react';
import { ExercisePicker } from '@/features/exercises';
import { GymPicker } from '@/features/gyms';
import { appendExercise, swapFor } from '../commands/exercises';
import { saveSession } from '../commands/session';
import { findSet, useLog, useLogged, type OpenSheet } from '../log/state';
import { ExerciseMenu, PinnedNoteSheet, RestLengthSheet } from './ExerciseSheets';
import { RestSheet } from './RestSheet';
import { SetMenu, SetNoteSheet } from './SetSheets';
import { DetailsSheet, ReorderExercises, WorkoutMenu } from './WorkoutSheets';

/** Mounts the one open sheet, so that none of their code runs before it is asked for. */
export function SheetHost(): ReactNode {
  const sheet = useLogged((state) => state.sheet);
  return sheet && <ShownSheet sheet={sheet} />;
}

function ShownSheet({ sheet }: { sheet: OpenSheet }): ReactNode {
  const log = useLog();
  const sets = useLogged((state) => state.sets);
  const gymId = useLogged((state) => state.surroundings.gym.id);
  const onClose = (): void => log.setState({ sheet: null });
  // Sync can remove the set or the exercise that a sheet is about.
  const set = 'setId' in sheet && findSet({ sets }, sheet.setId);
  const slot = 'slotKey' in sheet && slotsOf(sets).find(({ key }) => key === sheet.slotKey);

  switch (sheet.kind) {
    case 'workout':
      return <WorkoutMenu onClose={onClose} />;
    case 'details':
      return <DetailsSheet onClose={onClose} />;
    case 'reorder':
      return <ReorderExercises onClose={onClose} />;
    case 'rest':
      return <RestSheet onClose={onClose} />;
    case 'gym':
      return (
        <GymPicker
          selectedId={gymId}
          onPick={(gym) => void saveSession(log, { gymId: gym.id })}
          onClose={onClose}
        />
      );
    case 'addExercise':
      return (
        <ExercisePicker
          title="Add exercise"
          onPick={(exercise) => appendExercise(log, exercise)}
          onClose={onClose}
        />
      );
    case 'swap':
      return (
        slot && (
          <ExercisePicker
            title="Swap exercise"
            onPick={(exercise) => swapFor(log, slot, exercise)}
            onClose={onClose}
          />
        )
      );
    case 'exercise':
      return slot && <ExerciseMenu slot={slot} onClose={onClose} />;
    case 'pinnedNote':
      return slot && <PinnedNoteSheet slot={slot} onClose={onClose} />;
    case 'restLength':
      return slot && <RestLengthSheet slot={slot} onClose={onClose} />;
    case 'set':
      return set && <SetMenu set={set} onClose={onClose} />;
    case 'setNote':
      return set && <SetNoteSheet set={set} onClose={onClose} />;
  }
}
