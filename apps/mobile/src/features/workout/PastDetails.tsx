import { dayOf, faultOfWorkoutDay } from '@powerlog/shared/workout';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, DateField, Inline } from '@/components/ui';
import { today } from '@/platform/today';
import { space } from '@/theme';
import { deleteWorkout } from './commands/end';
import { backdate } from './commands/session';
import { openSheet } from './commands/sets';
import { useLog, useLogged } from './log/state';
import { WorkoutNote } from './table/WorkoutNote';

export function PastDetails(): ReactNode {
  const log = useLog();
  const session = useLogged((state) => state.session);
  const [chosen, setChosen] = useState<{ day: string | null; error?: string } | null>(null);

  async function choose(day: string | null): Promise<void> {
    const error = faultOfWorkoutDay(day, today());
    setChosen({ day, error });
    if (day && !error && !(await backdate(log, day))) setChosen(null);
  }

  async function remove(): Promise<void> {
    // Past the editor and the workout's own page, which is gone too.
    if (await deleteWorkout(session.id)) router.dismiss(2);
  }

  return (
    <>
      <Column style={styles.details}>
        <DateField
          label="Date"
          value={chosen ? chosen.day : dayOf(session)}
          error={chosen?.error}
          onChange={(day) => void choose(day)}
        />
        <Inline wrap>
          <Button
            icon="create-outline"
            label="Name and note"
            onPress={() => openSheet(log, { kind: 'details' })}
            style={styles.button}
          />
          <Button
            kind="danger"
            label="Delete"
            spokenLabel="Delete workout"
            onPress={() => void remove()}
            style={styles.button}
          />
        </Inline>
      </Column>
      <WorkoutNote />
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
  button: { flexGrow: 1 },
});
