import { dotted } from '@powerlog/shared/wording';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  attempt,
  Button,
  Card,
  Chip,
  Column,
  Icon,
  Inline,
  Notice,
  notify,
  ProgressBar,
  Text,
  Touchable,
} from '@/components/ui';
import { write } from '@/db';
import {
  scheduledText,
  MaxesSheet,
  maxLiftsOf,
  PlannedExercises,
  setSkipped,
} from '@/features/programs';
import { size, space } from '@/theme';
import { DayPicker } from './DayPicker';
import type { Today } from './use-today';

async function skip({ session }: Today): Promise<void> {
  const mark = (isSkipped: boolean): Promise<boolean> =>
    attempt('The change was not saved', () => write((tx) => setSkipped(tx, session.id, isSkipped)));
  if (await mark(true)) {
    notify(`Skipped week ${session.week}, day ${session.day}`, {
      label: 'Undo',
      onPress: () => mark(false),
    });
  }
}

function whenText({ session, isNext, loggedIds, finishedIds }: Today): string {
  if (finishedIds.has(session.id)) return 'Already done';
  if (loggedIds.has(session.id)) return 'Under way';
  if (session.isSkipped) return 'Skipped';
  const date = session.scheduledDate && scheduledText(session.scheduledDate);
  return dotted(isNext ? 'Up next' : 'Later', date);
}

type NextWorkoutProps = { today: Today; onChoose(plannedSessionId: string | null): void };

export function NextWorkout({ today, onChoose }: NextWorkoutProps): ReactNode {
  const { program, session, sessions, sets, exercises, gym, finishedIds, loggedIds } = today;
  const [sheet, setSheet] = useState<'days' | 'maxes' | null>(null);
  const close = (): void => setSheet(null);
  const missing = maxLiftsOf(sets, program, exercises).filter(({ kg }) => kg === null);
  const behind = sessions.filter(({ id, isSkipped }) => isSkipped || finishedIds.has(id)).length;
  const place = `Week ${session.week}, day ${session.day}`;
  const block = today.blocks.find(({ id }) => id === session.blockId);

  return (
    <Column>
      <Column gap="none">
        <Text variant="overline" tone="accent">
          {whenText(today)}
        </Text>
        <Text role="heading" aria-level={2} variant="readout" maxFontSizeMultiplier={1.4}>
          {place}
        </Text>
        <Touchable onPress={() => router.push(`/program/${program.id}`)} style={styles.program}>
          <Text tone="muted" style={styles.programName}>
            {dotted(program.name, today.blocks.length > 1 && block?.name)}
          </Text>
          <Icon name="chevron-forward" size={16} tone="faint" />
        </Touchable>
        <ProgressBar label="Program progress" fraction={behind / sessions.length} />
      </Column>
      <Inline wrap>
        <Chip icon="calendar-outline" label="Another day" onPress={() => setSheet('days')} />
        {!session.isSkipped && !loggedIds.has(session.id) && (
          <Chip
            icon="play-skip-forward-outline"
            label="Skip"
            spokenLabel="Skip this workout"
            onPress={() => skip(today).then(() => onChoose(null))}
          />
        )}
      </Inline>
      {missing.length > 0 && (
        <Notice
          tone="warning"
          message={`No max yet for ${missing.map(({ name }) => name).join(', ')}.`}
          action={<Button kind="quiet" label="Add max" onPress={() => setSheet('maxes')} />}
        />
      )}
      <Card>
        {!!session.name && (
          <Text variant="overline" tone="muted">
            {session.name}
          </Text>
        )}
        {!!session.note && (
          <Text variant="label" tone="muted">
            {session.note}
          </Text>
        )}
        <PlannedExercises sets={sets} program={program} exercises={exercises} gym={gym} />
      </Card>
      {sheet === 'days' && <DayPicker today={today} onChoose={onChoose} onClose={close} />}
      {sheet === 'maxes' && <MaxesSheet program={program} lifts={missing} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  program: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  programName: { flexShrink: 1 },
});
