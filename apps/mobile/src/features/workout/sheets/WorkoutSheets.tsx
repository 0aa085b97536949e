import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import { reorderSlots, slotsOf, workoutTitle } from '@powerlog/shared/workout';
import { useState, type ReactNode } from 'react';
import { attempt, MenuSheet, ArrangeSheet, TextField } from '@/components/ui';
import { savePreferences, usePreferences } from '@/features/preferences';
import { discardWorkout } from '../commands/end';
import { beginRest } from '../commands/rest';
import { saveSession } from '../commands/session';
import { openSheet } from '../commands/sets';
import { change } from '../log/saving';
import { exerciseName, useLog, useLogged } from '../log/state';
import { NoteSheet } from './NoteSheet';

type WorkoutSheetProps = { onClose(): void };

export function WorkoutMenu({ onClose }: WorkoutSheetProps): ReactNode {
  const log = useLog();
  const title = useLogged((state) => workoutTitle(state.session));
  const gymName = useLogged((state) => state.surroundings.gym.name);
  const otherUnit = usePreferences().unit === 'kg' ? 'lb' : 'kg';
  const hasSeveral = useLogged((state) => slotsOf(state.sets).length > 1);
  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          icon: 'add',
          title: 'Add exercise',
          onPress: () => openSheet(log, { kind: 'addExercise' }),
        },
        hasSeveral && {
          icon: 'swap-vertical',
          title: 'Reorder exercises',
          onPress: () => openSheet(log, { kind: 'reorder' }),
        },
        {
          icon: 'create-outline',
          title: 'Name and note',
          onPress: () => openSheet(log, { kind: 'details' }),
        },
        {
          icon: 'location-outline',
          title: 'Switch gym',
          value: gymName,
          onPress: () => openSheet(log, { kind: 'gym' }),
        },
        {
          icon: 'scale-outline',
          title: `Show weights in ${otherUnit}`,
          onPress: () =>
            void attempt('The unit was not saved', () => savePreferences({ unit: otherUnit })),
        },
        { icon: 'timer-outline', title: 'Start rest timer', onPress: () => beginRest(log) },
        {
          icon: 'trash-outline',
          tone: 'danger',
          title: 'Discard workout',
          onPress: () => void discardWorkout(log),
        },
      ]}
    />
  );
}

export function DetailsSheet({ onClose }: WorkoutSheetProps): ReactNode {
  const log = useLog();
  const session = useLogged((state) => state.session);
  const [name, setName] = useState(session.name);
  return (
    <NoteSheet
      title="Name and note"
      note={session.note}
      onSave={(note) => saveSession(log, { name: name.trim(), note })}
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="Workout"
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
      />
    </NoteSheet>
  );
}

export function ReorderExercises({ onClose }: WorkoutSheetProps): ReactNode {
  const log = useLog();
  const sets = useLogged((state) => state.sets);
  const surroundings = useLogged((state) => state.surroundings);
  return (
    <ArrangeSheet
      title="Reorder exercises"
      items={slotsOf(sets).map(({ key, exerciseId }) => ({
        key,
        title: exerciseName(surroundings, exerciseId),
      }))}
      onReorder={(items) =>
        change(log, (now) =>
          reorderSlots(
            now,
            items.map((item) => item.key),
          ),
        )
      }
      onClose={onClose}
    />
  );
}
