import { useState, type ReactNode } from 'react';
import { attempt, Button, IconButton, notify, Screen, Sheet } from '@/components/ui';
import { write } from '@/db';
import { useExercises, type Exercise } from './exercise-data';
import { ExerciseForm } from './ExerciseForm';
import { ExerciseList } from './ExerciseList';

function setArchived({ id }: Exercise, isArchived: boolean): Promise<boolean> {
  return attempt('The exercise was not changed', () =>
    write((tx) => tx.patch('Exercise', id, { isArchived })),
  );
}

export function ExercisesScreen(): ReactNode {
  const exercises = useExercises();
  const [subject, setSubject] = useState<Exercise | string | null>(null);
  const close = (): void => setSubject(null);

  async function toggleArchived(exercise: Exercise): Promise<void> {
    if (!(await setArchived(exercise, !exercise.isArchived))) return;
    close();
    if (exercise.isArchived) return;
    notify(`${exercise.name} archived. Its history stays.`, {
      label: 'Undo',
      onPress: () => void setArchived(exercise, false),
    });
  }

  return (
    <Screen
      title="Exercises"
      scrolls={false}
      actions={<IconButton icon="add" label="New exercise" onPress={() => setSubject('')} />}
    >
      {exercises && (
        <ExerciseList exercises={exercises} onChoose={setSubject} onCreate={setSubject} />
      )}
      {exercises && subject !== null && (
        <Sheet
          title={typeof subject === 'string' ? 'New exercise' : 'Edit exercise'}
          onClose={close}
        >
          <ExerciseForm subject={subject} exercises={exercises} onSaved={close} />
          {typeof subject !== 'string' && (
            <Button
              label={subject.isArchived ? 'Restore' : 'Archive'}
              onPress={() => toggleArchived(subject)}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
