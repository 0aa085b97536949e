import { searchExercises, type ExerciseTraits } from '@powerlog/shared/exercises';
import { BAR_KINDS, CATEGORIES } from '@powerlog/shared/vocabulary';
import type { ReactNode } from 'react';
import { Field, RadioChips, type RadioChipsProps } from '@/components/ui';
import type { Exercise } from './exercise-data';
import { barName, CATEGORY_NAMES } from './words';

function ChipChoice<Value>(props: RadioChipsProps<Value>): ReactNode {
  return (
    <Field label={props.label}>
      <RadioChips {...props} />
    </Field>
  );
}

type TraitFieldsProps = {
  traits: ExerciseTraits;
  /** The exercises that could lend their max. */
  others: readonly Exercise[];
  onChange(traits: ExerciseTraits): void;
};

export function TraitFields({ traits, others, onChange }: TraitFieldsProps): ReactNode {
  const lenders = searchExercises('', others).filter(
    ({ id, isMain, isArchived }) => (isMain && !isArchived) || id === traits.maxExerciseId,
  );
  return (
    <>
      <ChipChoice
        label="Category"
        choices={CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }))}
        value={traits.category}
        onChange={(category) => onChange({ ...traits, category })}
      />
      <ChipChoice
        label="Percentages are of"
        choices={[
          { value: null, label: 'Its own max' },
          ...lenders.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={traits.maxExerciseId}
        onChange={(maxExerciseId) => onChange({ ...traits, maxExerciseId })}
      />
      <ChipChoice
        label="Bar"
        choices={[null, ...BAR_KINDS].map((value) => ({ value, label: barName(value) }))}
        value={traits.barKind}
        onChange={(barKind) => onChange({ ...traits, barKind })}
      />
    </>
  );
}
