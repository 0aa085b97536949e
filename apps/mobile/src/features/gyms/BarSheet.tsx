import { zodResolver } from '@hookform/resolvers/zod';
import type { Bar } from '@powerlog/shared/entities';
import {
  BAR_PRESETS,
  barUnit,
  freeName,
  gymFields,
  sleeveLength,
  withBar,
  withoutBar,
} from '@powerlog/shared/plates';
import type { Unit } from '@powerlog/shared/units';
import { BAR_KINDS, type BarKind } from '@powerlog/shared/vocabulary';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { Field, FormField, Inline, NumberField, RadioChips, Segmented } from '@/components/ui';
import { UNIT_CHOICES } from './choices';
import { editGym, editGymWithUndo } from './commands';
import { ItemSheet } from './ItemSheet';
import type { Gym } from './queries';

/** `bar` is null for a new one. */
type BarSheetProps = { gym: Gym; bar: Bar | null; onClose(): void };

const TYPED_FIELDS = ['name', 'weight', 'sleeveMm'] as const;
type Typed = Record<(typeof TYPED_FIELDS)[number], string>;

export function BarSheet({ gym, bar, onClose }: BarSheetProps): ReactNode {
  const [kind, setKind] = useState(bar?.kind ?? 'power');
  const [unit, setUnit] = useState(bar ? barUnit(gym, bar) : gym.unit);
  const taken = gym.bars.map(({ name }) => name).filter((name) => name !== bar?.name);
  const presetOf = (ofKind: BarKind, inUnit: Unit): Typed => ({
    name: freeName(BAR_PRESETS[ofKind].name, taken),
    weight: String(BAR_PRESETS[ofKind][inUnit]),
    sleeveMm: String(BAR_PRESETS[ofKind].sleeveMm),
  });
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(
      z.object({
        name: gymFields.name('bar', taken),
        weight: gymFields.barWeight(unit),
        sleeveMm: gymFields.sleeveMm(),
      }),
    ),
    defaultValues: bar
      ? { name: bar.name, weight: String(bar.weight), sleeveMm: String(sleeveLength(bar)) }
      : presetOf(kind, unit),
  });

  /** Fields that still hold the preset follow it. What the lifter typed stays. */
  const choose = (nextKind: BarKind, nextUnit: Unit): void => {
    const [before, after] = [presetOf(kind, unit), presetOf(nextKind, nextUnit)];
    for (const field of TYPED_FIELDS) {
      if (getValues(field) === before[field]) setValue(field, after[field]);
    }
    setKind(nextKind);
    setUnit(nextUnit);
  };
  const save = handleSubmit(async (typed) => {
    const saved = { ...typed, kind, unit };
    if (await editGym(gym.id, (stored) => withBar(stored, saved, bar?.name))) onClose();
  });
  const remove = (removed: Bar): void => {
    onClose();
    void editGymWithUndo(
      gym.id,
      `${removed.name} removed`,
      (stored) => withoutBar(stored, removed.name),
      (stored) => withBar(stored, removed),
    );
  };

  return (
    <ItemSheet
      title={bar ? 'Edit bar' : 'Add bar'}
      onClose={onClose}
      saveLabel="Save bar"
      hasTyping={formState.isDirty}
      onSave={() => void save()}
      onRemove={bar ? () => remove(bar) : undefined}
    >
      <RadioChips
        label="Kind of bar"
        choices={BAR_KINDS.map((value) => ({
          value,
          label: BAR_PRESETS[value].name.replace(/ bar$/, ''),
        }))}
        value={kind}
        onChange={(next) => choose(next, unit)}
      />
      <FormField control={control} name="name" label="Bar name" />
      <Inline gap="md" style={styles.pair}>
        <FormField
          as={NumberField}
          control={control}
          name="weight"
          label="Bar weight"
          suffix={unit}
          style={styles.grow}
        />
        <Field label="Marked in" style={styles.grow}>
          <Segmented
            label="Unit of the bar"
            choices={UNIT_CHOICES}
            value={unit}
            onChange={(next) => choose(kind, next)}
          />
        </Field>
      </Inline>
      <FormField
        as={NumberField}
        control={control}
        name="sleeveMm"
        label="Sleeve length"
        suffix="mm"
        inputMode="numeric"
        hint="The room for plates on one side"
      />
    </ItemSheet>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },

  pair: { alignItems: 'flex-start' },
});
