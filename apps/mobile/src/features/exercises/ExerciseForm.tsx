import { zodResolver } from '@hookform/resolvers/zod';
import { fold, guessTraits, type ExerciseTraits } from '@powerlog/shared/exercises';
import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button, Chip, Column, Field, FormField, Inline, Notice, reasonOf } from '@/components/ui';
import { completeRow, write } from '@/db';
import { newId } from '@/platform/ids';
import type { Exercise } from './exercise-data';
import { TraitFields } from './TraitFields';

function nameSchema(
  others: readonly Exercise[],
): z.ZodMiniType<{ name: string }, { name: string }> {
  const name = z.string().check(
    z.trim(),
    z.minLength(1, 'Give it a name.'),
    z.superRefine((typed, context) => {
      const twin = typed && others.find((other) => fold(other.name) === fold(typed));
      if (!twin) return;
      context.addIssue(`You already have “${twin.name}”${twin.isArchived ? ', archived' : ''}.`);
    }),
  );
  return z.object({ name });
}

type ExerciseFormProps = {
  /** The exercise to edit, or the name to start a new one with. */
  subject: Exercise | string;
  exercises: readonly Exercise[];
  onSaved(exercise: Exercise): void;
};

export function ExerciseForm({ subject, exercises, onSaved }: ExerciseFormProps): ReactNode {
  const stored = typeof subject === 'string' ? null : subject;
  const others = exercises.filter(({ id }) => id !== stored?.id);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(nameSchema(others)),
    defaultValues: { name: typeof subject === 'string' ? subject : subject.name },
  });
  const typedName = useWatch({ control, name: 'name' });
  const [chosen, setChosen] = useState<ExerciseTraits | null>(stored);
  const [aliases, setAliases] = useState(stored?.aliases ?? []);
  // A new exercise follows its name until the lifter chooses for it.
  const { category, barKind, maxExerciseId } = chosen ?? guessTraits(typedName);
  const traits = { category, barKind, maxExerciseId };

  const save = handleSubmit(async ({ name }) => {
    const changes = { name, aliases, ...traits };
    const exercise = completeRow('Exercise', { id: newId(), ...stored, ...changes });
    await write((tx) =>
      stored ? tx.patch('Exercise', stored.id, changes) : tx.put('Exercise', exercise),
    ).then(
      () => onSaved(exercise),
      (error) => setError('root', { message: `Not saved. ${reasonOf(error)}` }),
    );
  });

  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="name"
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        autoFocus={subject === ''}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <TraitFields traits={traits} others={others} onChange={setChosen} />
      {aliases.length > 0 && (
        <Field label="Names learned from imports" hint="Tap one to forget it.">
          <Inline wrap style={{ rowGap: 0 }}>
            {aliases.map((alias) => (
              <Chip
                key={alias}
                icon="close"
                label={alias}
                spokenLabel={`Forget ${alias}`}
                onPress={() => setAliases(aliases.filter((other) => other !== alias))}
              />
            ))}
          </Inline>
        </Field>
      )}
      {formState.errors.root && (
        <Notice tone="danger" message={formState.errors.root.message ?? ''} />
      )}
      <Button
        kind="primary"
        label={stored ? 'Save' : 'Create exercise'}
        busy={formState.isSubmitting}
        onPress={save}
      />
    </Column>
  );
}
