import type { Row } from '@powerlog/shared/entities';
import {
  nextSession,
  usualTrainingDays,
  type Maxes,
  type MaxLift,
  type Setup,
} from '@powerlog/shared/programs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { attempt, Button, confirmDiscard, Field, Section, Sheet, Stepper } from '@/components/ui';
import { readRow, write, type Transaction } from '@/db';
import { today } from '@/platform/today';
import { activateProgram } from '../data/program-status';
import type { Outline } from '../data/read-program';
import { MAX_KIND_NAMES } from '../words';
import { confirmActivation, useSetupForm, type SetupForm } from './setup-form';
import { CalendarFields, MaxFields } from './SetupFields';

type FormSheetProps = {
  title: string;
  action: string;
  form: SetupForm;
  onSubmit(setup: Setup): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
};

function FormSheet({
  title,
  action,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { dirtyFields, isSubmitting } = useFormState({ control: form.control });
  async function leave(): Promise<void> {
    const hasTyped = dirtyFields.maxes?.some(Boolean);

    if (!hasTyped || (await confirmDiscard('Discard these maxes?'))) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={
        <Button
          large
          kind="primary"
          label={action}
          disabled={isSubmitting}
          onPress={form.handleSubmit(onSubmit)}
        />
      }
    >
      {children}
    </Sheet>
  );
}

/** Maxes of lifts that were not asked for stay as they are. */
async function saveMaxes(
  tx: Transaction,
  programId: string,
  asked: MaxLift[],
  typed: Maxes,
): Promise<void> {
  const stored = (await readRow(tx.orm, 'Program', programId))?.trainingMaxes ?? {};
  const others = Object.entries(stored).filter(([id]) => !asked.some((lift) => lift.id === id));
  const trainingMaxes = { ...Object.fromEntries(others), ...typed.trainingMaxes };
  await tx.patch('Program', programId, { trainingMaxes, maxKind: typed.maxKind });
}

function maxesTitle({ source, maxKind }: Row<'Program'>): string {
  return source === 'template' ? MAX_KIND_NAMES[maxKind] : 'Maxes';
}

type MaxesSheetProps = { program: Row<'Program'>; lifts: MaxLift[]; onClose(): void };

export function MaxesSheet({ program, lifts: current, onClose }: MaxesSheetProps): ReactNode {
  const [lifts] = useState(current);
  const form = useSetupForm(lifts, {
    maxKind: program.maxKind,
    trainingDays: usualTrainingDays([]),
  });
  const save = (setup: Setup): Promise<boolean> =>
    attempt('The maxes were not saved', () =>
      write((tx) => saveMaxes(tx, program.id, lifts, setup)).then(onClose),
    );
  return (
    <FormSheet
      title={maxesTitle(program)}
      action="Save maxes"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <MaxFields
        control={form.control}
        lifts={lifts}
        isKindFixed={program.source === 'template'}
        hint="Only workouts that you have not started change."
      />
    </FormSheet>
  );
}

type ActivateSheetProps = { outline: Outline; lifts: MaxLift[]; onClose(): void };

/** Asks for what is missing, then dates the program. It also moves the dates of the active one. */
export function ActivateSheet({ outline, lifts: all, onClose }: ActivateSheetProps): ReactNode {
  const { program, sessions, finishedIds } = outline;
  const [isActive] = useState(program.status === 'active');
  const [lifts] = useState(all.filter(({ kg }) => kg === null && !isActive));
  const [week, setWeek] = useState(nextSession(sessions, finishedIds)?.week ?? 1);
  const lastWeek = sessions.at(-1)?.week ?? 1;
  const trainingDays =
    program.trainingDays.length > 0 ? program.trainingDays : usualTrainingDays(sessions);
  const startDate = program.startDate && program.startDate > today() ? program.startDate : today();
  const form = useSetupForm(lifts, { maxKind: program.maxKind, trainingDays, startDate });

  const activate = (setup: Setup): Promise<boolean> =>
    attempt('The program was not activated', async () => {
      if (!(await confirmActivation(program.id))) return;
      await write(async (tx) => {
        await saveMaxes(tx, program.id, lifts, setup);
        await activateProgram(tx, program.id, week, setup);
      });
      onClose();
      if (!isActive) router.dismissTo('/');
    });

  return (
    <FormSheet
      title={isActive ? 'Dates and week' : 'Activate program'}
      action={isActive ? 'Save' : 'Start program'}
      form={form}
      onSubmit={activate}
      onClose={onClose}
    >
      {lifts.length > 0 && (
        <Section title={maxesTitle(program)}>
          <MaxFields
            control={form.control}
            lifts={lifts}
            isKindFixed={program.source === 'template'}
          />
        </Section>
      )}
      <CalendarFields control={form.control} />
      {lastWeek > 1 && (
        <Field
          label="Start at week"
          hint={week > 1 ? 'Workouts left in earlier weeks are skipped.' : undefined}
        >
          <Stepper label="starting week" value={week} min={1} max={lastWeek} onChange={setWeek} />
        </Field>
      )}
    </FormSheet>
  );
}
