import { zodResolver } from '@hookform/resolvers/zod';
import { OPEN_RANGE, rangeText, type Range } from '@powerlog/shared/ranges';
import { formatNumber, fromKg, toKg } from '@powerlog/shared/units';
import { typedRangeSchema } from '@powerlog/shared/videos';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ChipRow,
  ChoiceChip,
  Column,
  DateRangeChip,
  FormField,
  Inline,
  NumberField,
  RangeButtons,
  RangeChip,
  SearchField,
  type RangeEditorProps,
} from '@/components/ui';
import { useLocalQuery } from '@/db';
import { usePreferences } from '@/features/preferences';
import { space } from '@/theme';
import { setClipFilter, useClipFilter } from '../clip-filter';
import { CLIP_TABLES, readFilmedExercises } from '../clip-queries';

function converted({ from, to }: Range<number>, convert: (end: number) => number): Range<number> {
  return { from: from === null ? null : convert(from), to: to === null ? null : convert(to) };
}

export function ClipFilters(): ReactNode {
  const filter = useClipFilter();
  const { unit } = usePreferences();
  const { data: filmed = [] } = useLocalQuery(
    ['filmed exercises'],
    CLIP_TABLES,
    readFilmedExercises,
  );
  return (
    <Column gap="xs" style={styles.filters}>
      <SearchField
        label="Search by exercise"
        value={filter.search}
        onChangeText={(search) => setClipFilter({ search })}
      />
      <ChipRow>
        <ChoiceChip
          title="Exercise"
          allLabel="All exercises"
          choices={filmed.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.exerciseId}
          onChange={(exerciseId) => setClipFilter({ exerciseId })}
        />
        <AmountChip
          title="Reps"
          suffix="reps"
          value={filter.reps}
          onChange={(reps) => setClipFilter({ reps })}
        />
        <AmountChip
          title="Weight"
          suffix={unit}
          value={converted(filter.weightKg, (kg) => fromKg(kg, unit))}
          onChange={(range) =>
            setClipFilter({ weightKg: converted(range, (end) => toKg(end, unit)) })
          }
        />
        <DateRangeChip value={filter.dates} onChange={(dates) => setClipFilter({ dates })} />
      </ChipRow>
    </Column>
  );
}

type AmountProps = RangeEditorProps<number> & { suffix: string };

function AmountChip({ suffix, ...chip }: AmountProps & { title: string }): ReactNode {
  const text = rangeText(chip.value, formatNumber);
  return (
    <RangeChip
      {...chip}
      text={text && `${text} ${suffix}`}
      renderEditor={(editor) => <AmountEditor {...editor} suffix={suffix} />}
    />
  );
}

function AmountEditor({ value, onChange, suffix }: AmountProps): ReactNode {
  const typed = (end: number | null): string => (end === null ? '' : formatNumber(end));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedRangeSchema),
    defaultValues: { from: typed(value.from), to: typed(value.to) },
  });
  const apply = handleSubmit((range) => onChange(range));
  const field = {
    control,
    as: NumberField,
    suffix,
    placeholder: 'Any',
    style: styles.end,
    onSubmitEditing: () => apply(),
  };
  return (
    <>
      <Inline style={styles.ends}>
        <FormField {...field} name="from" label="From" />
        <FormField {...field} name="to" label="To" />
      </Inline>
      <RangeButtons onClear={() => onChange(OPEN_RANGE)} onApply={apply} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  ends: { alignItems: 'flex-start' },
  end: { flex: 1 },
});
