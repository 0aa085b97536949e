import {
  addWeek,
  blockAt,
  blocksOf,
  exerciseAt,
  levelOf,
  markBlock,
  numberedBlock,
  originsAt,
  removeAt,
  repeatAt,
  type Level,
  type ProgramDraft,
} from '@powerlog/shared/programs';
import type { ReactNode } from 'react';
import { MenuSheet, type IconName, type MenuItem } from '@/components/ui';
import { weekSpan } from '../words';
import { sourceText } from './ChangeBar';
import { shownName, useKnownExercises } from './editor-context';
import { everywhere, type Panel } from './editor-store';
import type { PanelProps } from './Panels';

const DETAILS: Record<Level, string | null> = {
  week: null,
  day: 'Name and note',
  exercise: 'Note',
  row: 'Note, warm-up and steps',
};

function opening(
  { editor, place }: PanelProps,
  panel: Panel,
  title: string,
  icon: IconName,
): MenuItem {
  return { title, icon, onPress: () => editor.open(panel, place) };
}

function withBlockAt(draft: ProgramDraft, week: number): ProgramDraft {
  const long = week < draft.weeks.length ? draft : addWeek(draft);
  return markBlock(long, week, numberedBlock(blocksOf(draft).length + 1));
}

/** What can be done to a week, a day, an exercise or a row of sets. */
export function PlaceMenu(props: PanelProps): ReactNode {
  const { draft, place, editor } = props;
  const exercises = useKnownExercises();
  const level = levelOf(place);
  const exercise = exerciseAt(draft, place);
  const name = exercise && shownName(exercise, exercises);
  const title = {
    week: `Week ${place.week + 1}`,
    day: `Day ${(place.day ?? 0) + 1}`,
    exercise: `${name}`,
    row: `${name}, row ${(place.row ?? 0) + 1}`,
  }[level];
  const details = DETAILS[level];

  function repeat(): void {
    editor.change(place, { summary: `${title} repeated`, apply: repeatAt, suits: everywhere });
    if (level === 'week') editor.showWeek(place.week + 1);
  }

  return (
    <MenuSheet
      title={title}
      subtitle={sourceText(originsAt(draft, place))}
      onClose={editor.close}
      items={[
        level === 'exercise' &&
          opening(props, 'changeExercise', 'Change exercise', 'swap-horizontal'),
        level === 'exercise' &&
          opening(props, 'chooseMax', 'Choose whose max it uses', 'barbell-outline'),
        details !== null && opening(props, 'details', details, 'create-outline'),
        { title: `Repeat ${level}`, icon: 'copy-outline', onPress: repeat },
        opening(props, 'reorder', `Reorder ${level}s`, 'swap-vertical'),
        {
          title: `Remove ${level}`,
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () =>
            editor.change(place, {
              summary: `${title} removed`,
              apply: removeAt,
              suits: everywhere,
            }),
        },
      ]}
    />
  );
}

export function BlockMenu(props: PanelProps): ReactNode {
  const { draft, place, editor } = props;
  const { mark, firstWeek, weeks } = blockAt(draft, place.week);

  function startBlock(week: number, summary: string): void {
    editor.change(place, { summary, apply: (before) => withBlockAt(before, week) });
    editor.showWeek(week);
    editor.open('blockDetails', { week });
  }

  return (
    <MenuSheet
      title={mark.name}
      subtitle={weekSpan(firstWeek, weeks.length)}
      onClose={editor.close}
      items={[
        opening(props, 'blockDetails', 'Name and type', 'create-outline'),
        place.week > firstWeek && {
          title: `Start a new block at week ${place.week + 1}`,
          icon: 'cut-outline',
          onPress: () => startBlock(place.week, 'Block split'),
        },
        firstWeek > 0 && {
          title: 'Join the block before',
          icon: 'git-merge-outline',
          onPress: () =>
            editor.change(place, {
              summary: 'Blocks joined',
              apply: (before) => markBlock(before, firstWeek),
            }),
        },
        {
          title: 'Add a block at the end',
          icon: 'add',
          onPress: () => startBlock(draft.weeks.length, 'Block added'),
        },
        blocksOf(draft).length > 1 &&
          opening(props, 'reorderBlocks', 'Reorder blocks', 'swap-vertical'),
      ]}
    />
  );
}
