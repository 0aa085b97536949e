import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui';
import { useExercises, type Exercise } from './exercise-data';
import { ExerciseForm } from './ExerciseForm';
import { ExerciseList } from './ExerciseList';

type ExercisePickerProps = { title: string; onPick(exercise: Exercise): void; onClose(): void };

/** Finds or creates an exercise. Like a menu, it closes itself and then calls `onPick`. */
export function ExercisePicker({ title, onPick, onClose }: ExercisePickerProps): ReactNode {
  const exercises = useExercises();
  const [newName, setNewName] = useState<string | null>(null);
  if (!exercises) return null;

  function pick(exercise: Exercise): void {
    onClose();
    onPick(exercise);
  }

  return newName === null ? (
    <Sheet key="list" tall flush title={title} onClose={onClose}>
      <ExerciseList
        exercises={exercises.filter(({ isArchived }) => !isArchived)}
        onChoose={pick}
        onCreate={setNewName}
      />
    </Sheet>
  ) : (
    <Sheet key="form" title="New exercise" onClose={() => setNewName(null)}>
      <ExerciseForm subject={newName} exercises={exercises} onSaved={pick} />
    </Sheet>
  );
}
