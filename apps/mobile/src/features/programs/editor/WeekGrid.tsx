import { addDay, COLUMNS, type DraftDay } from '@powerlog/shared/programs';
import type { BlockType } from '@powerlog/shared/vocabulary';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  Divider,
  Icon,
  IconButton,
  Inline,
  Text,
  Touchable,
} from '@/components/ui';
import { size, space } from '@/theme';
import { useFirstThenAll } from '../use-first-then-all';
import { BLOCK_TYPE_NAMES } from '../words';
import { columnName, gridStyles } from './Cell';
import { useEditor, useRevealWhenSelected } from './editor-context';
import { ExerciseGrid } from './ExerciseGrid';

type WeekHeadingProps = { week: number; blockName: string; blockType: BlockType };

export function WeekHeading({ week, blockName, blockType }: WeekHeadingProps): ReactNode {
  const { editor } = useEditor();
  const view = useRevealWhenSelected({ week });
  return (
    <View ref={view} collapsable={false} style={styles.heading}>
      <Text role="heading" aria-level={2} variant="title">
        Week {week + 1}
      </Text>
      <Touchable onPress={() => editor.open('blockMenu', { week })} style={styles.block}>
        <Column gap="none" style={styles.blockWords}>
          <Text variant="labelStrong" numberOfLines={1}>
            {blockName}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {BLOCK_TYPE_NAMES[blockType]} block
          </Text>
        </Column>
        <Icon name="chevron-down" size={14} tone="faint" />
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Week ${week + 1} options`}
        onPress={() => editor.open('menu', { week })}
      />
    </View>
  );
}

export function WeekGrid({ week, days }: { week: number; days: DraftDay[] }): ReactNode {
  const { editor } = useEditor();
  const shown = useFirstThenAll(days);
  return (
    <Column gap="lg">
      {shown.map((content, day) => (
        <DayGrid key={day} week={week} day={day} content={content} />
      ))}
      <Divider />
      <Button
        icon="add"
        label="Add day"
        onPress={() => editor.change({ week }, { summary: 'Day added', apply: addDay })}
      />
    </Column>
  );
}

type DayGridProps = { week: number; day: number; content: DraftDay };

const DayGrid = memo(function DayGrid({ week, day, content }: DayGridProps): ReactNode {
  const { editor, unit } = useEditor();
  const place = { week, day };
  const view = useRevealWhenSelected(place);
  const title = `Day ${day + 1}`;
  return (
    <View ref={view} collapsable={false} role="group" aria-label={title}>
      <Divider />
      <Inline style={styles.dayHeading}>
        <Text role="heading" aria-level={3} variant="heading" style={styles.dayTitle}>
          {title}
          {!!content.name && content.name !== title && (
            <Text tone="muted">{`  ${content.name}`}</Text>
          )}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={`${title} options`}
          onPress={() => editor.open('menu', place)}
        />
      </Inline>
      {!!content.note && (
        <Text variant="label" tone="muted" style={styles.note}>
          {content.note}
        </Text>
      )}
      {content.exercises.length > 0 && (
        <View aria-hidden style={[gridStyles.row, styles.columns]}>
          {COLUMNS.map((column) => (
            <Text
              key={column}
              variant="overline"
              tone="faint"
              centered
              maxFontSizeMultiplier={1.3}
              style={gridStyles.column}
            >
              {columnName(column, unit)}
            </Text>
          ))}
        </View>
      )}
      {content.exercises.map((item, exercise) => (
        <ExerciseGrid key={exercise} week={week} day={day} exercise={exercise} content={item} />
      ))}
      <Button
        kind="quiet"
        icon="add"
        label="Add exercise"
        spokenLabel={`Add exercise to day ${day + 1}`}
        onPress={() => editor.open('addExercise', place)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  block: {
    flex: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  blockWords: { flexShrink: 1 },
  dayHeading: { marginTop: space.sm },
  dayTitle: { flex: 1 },
  note: { marginBottom: space.sm },
  columns: { paddingRight: size.touch + 2 },
});
