import { MAX_REST_SECONDS } from '@powerlog/shared/vocabulary';
import { clockText, REST_STEP_SECONDS, type Slot } from '@powerlog/shared/workout';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, MenuSheet, Sheet, Stepper, Text } from '@/components/ui';
import { usePreferences } from '@/features/preferences';
import { saveExercise } from '../commands/exercises';
import { openSheet, skipSets } from '../commands/sets';
import { exerciseName, useLog, useLogged } from '../log/state';
import { NoteSheet } from './NoteSheet';
import { useDeleteSets } from './use-delete-sets';

type ExerciseSheetProps = { slot: Slot; onClose(): void };

function useExercise({ exerciseId }: Slot): {
  name: string;
  pinnedNote: string;
  restSeconds: number | null;
} {
  const surroundings = useLogged((state) => state.surroundings);
  const { pinnedNote = '', restSeconds = null } = surroundings.exercises[exerciseId] ?? {};
  return { name: exerciseName(surroundings, exerciseId), pinnedNote, restSeconds };
}

export function ExerciseMenu({ slot, onClose }: ExerciseSheetProps): ReactNode {
  const log = useLog();
  const { name, pinnedNote } = useExercise(slot);
  const hasOthers = useLogged((state) => state.sets.length > slot.sets.length);
  const deleteSets = useDeleteSets();
  const pending = slot.sets.filter((set) => set.status === 'pending');
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: 'swap-horizontal',
          title: 'Swap exercise',
          onPress: () => openSheet(log, { kind: 'swap', slotKey: slot.key }),
        },
        hasOthers && {
          icon: 'swap-vertical',
          title: 'Reorder exercises',
          onPress: () => openSheet(log, { kind: 'reorder' }),
        },
        {
          icon: 'pin-outline',
          title: pinnedNote ? 'Edit pinned note' : 'Pin a note',
          onPress: () => openSheet(log, { kind: 'pinnedNote', slotKey: slot.key }),
        },
        pending.length > 1 && {
          icon: 'play-skip-forward-outline',
          title: 'Skip remaining sets',
          onPress: () => skipSets(log, pending),
        },
        {
          icon: 'trash-outline',
          tone: 'danger',
          title: 'Remove exercise',
          onPress: () => deleteSets(slot.sets, `${name} removed`),
        },
      ]}
    />
  );
}

export function PinnedNoteSheet({ slot, onClose }: ExerciseSheetProps): ReactNode {
  const log = useLog();
  const { name, pinnedNote } = useExercise(slot);
  return (
    <NoteSheet
      title={name}
      hint="Shown in every workout with this exercise: rack height, belt, a cue."
      note={pinnedNote}
      onSave={(note) => saveExercise(log, slot.exerciseId, { pinnedNote: note })}
      onClose={onClose}
    />
  );
}

export function RestLengthSheet({ slot, onClose }: ExerciseSheetProps): ReactNode {
  const log = useLog();
  const { name, restSeconds } = useExercise(slot);
  const usual = usePreferences().restSeconds;
  const [own, setOwn] = useState(restSeconds);
  const seconds = own ?? usual;

  function finish(): void {
    onClose();
    void saveExercise(log, slot.exerciseId, { restSeconds: own });
  }

  return (
    <Sheet
      title={`Rest for ${name}`}
      subtitle="Kept for this exercise in every workout."
      onClose={finish}
      footer={<Button kind="primary" label="Done" onPress={finish} />}
    >
      <Column style={styles.centred}>
        <Stepper
          label="rest"
          value={seconds}
          onChange={setOwn}
          min={0}
          max={MAX_REST_SECONDS}
          step={REST_STEP_SECONDS}
        >
          <Text
            variant="display"
            centered
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={styles.length}
          >
            {seconds ? clockText(seconds) : 'Off'}
          </Text>
        </Stepper>
        <Button
          kind="quiet"
          label={`Use my usual ${clockText(usual)}`}
          disabled={own === null}
          onPress={() => setOwn(null)}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' }, length: { minWidth: 160 } });
