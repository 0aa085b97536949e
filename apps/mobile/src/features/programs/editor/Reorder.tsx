import {
  blocksOf,
  dayAt,
  describeRow,
  exerciseAt,
  levelOf,
  reorderAt,
  reorderBlocks,
  setRows,
  type DraftDay,
  type DraftSet,
  type Level,
} from '@powerlog/shared/programs';
import type { ReactNode } from 'react';
import { ArrangeSheet } from '@/components/ui';
import { weekSpan } from '../words';
import { shownName, useEditor, useKnownExercises } from './editor-context';
import type { PanelProps } from './Panels';

type Entry = { title: string; detail?: string };

type OrderSheetProps = {
  title: string;
  entries: Entry[];
  onOrder(order: number[]): void;
  onClose(): void;
};

function OrderSheet({ entries, onOrder, ...sheet }: OrderSheetProps): ReactNode {
  return (
    <ArrangeSheet
      {...sheet}
      items={entries.map((entry, index) => ({ ...entry, key: String(index) }))}
      onReorder={(items) => onOrder(items.map(({ key }) => Number(key)))}
    />
  );
}

export function ReorderPlaces({ draft, place, editor }: PanelProps): ReactNode {
  const { unit } = useEditor();
  const exercises = useKnownExercises();
  const level = levelOf(place);
  const liftsOf = (day?: DraftDay): string =>
    (day?.exercises ?? []).map((exercise) => shownName(exercise, exercises)).join(', ');
  const rowsOf = (sets: DraftSet[] = []): string[] =>
    setRows(sets).map((row) => describeRow(row, unit));
  const entries: Record<Level, () => Entry[] | undefined> = {
    week: () =>
      draft.weeks.map(({ days }, index) => {
        const first = days[0]?.exercises[0];
        const detail = first && `${shownName(first, exercises)} ${rowsOf(first.sets).join(', ')}`;
        return { title: `Week ${index + 1}`, detail };
      }),
    day: () =>
      draft.weeks[place.week]?.days.map((day, index) => ({
        title: day.name ?? `Day ${index + 1}`,
        detail: liftsOf(day),
      })),
    exercise: () =>
      dayAt(draft, place)?.exercises.map((exercise) => ({
        title: shownName(exercise, exercises),
        detail: rowsOf(exercise.sets).join(', '),
      })),
    row: () => rowsOf(exerciseAt(draft, place)?.sets).map((title) => ({ title })),
  };
  return (
    <OrderSheet
      title={`Reorder ${level}s`}
      entries={entries[level]() ?? []}
      onClose={editor.close}
      onOrder={(order) =>
        editor.change(place, {
          summary: 'Order changed',
          apply: (before) => reorderAt(before, place, order),
        })
      }
    />
  );
}

export function ReorderBlocks({ draft, place, editor }: PanelProps): ReactNode {
  return (
    <OrderSheet
      title="Reorder blocks"
      entries={blocksOf(draft).map(({ mark, firstWeek, weeks }) => ({
        title: mark.name,
        detail: weekSpan(firstWeek, weeks.length),
      }))}
      onClose={editor.close}
      onOrder={(order) =>
        editor.change(place, {
          summary: 'Order changed',
          apply: (before) => reorderBlocks(before, order),
        })
      }
    />
  );
}
