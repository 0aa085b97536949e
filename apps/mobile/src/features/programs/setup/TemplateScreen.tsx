import type { Row } from '@powerlog/shared/entities';
import {
  EMPTY_PLAN,
  planOfDraft,
  readMaxes,
  TEMPLATE_KEYS,
  templateDraft,
  templateMaxes,
  TEMPLATES,
  usualTrainingDays,
  type MaxLift,
  type Plan,
  type Setup,
  type TemplateKey,
} from '@powerlog/shared/programs';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { attempt, Button, Inline, Screen, Section, Text, useLeaveGuard } from '@/components/ui';
import { write, type Transaction } from '@/db';
import { useExercises } from '@/features/exercises';
import { useDefaultGym } from '@/features/gyms';
import { preferences, usePreferences } from '@/features/preferences';
import { activateProgram } from '../data/program-status';
import { saveDraft } from '../data/save-draft';
import { ProgramWeeks } from '../ProgramWeeks';
import { NoSuchProgram } from '../WithProgram';
import { maxLiftsOf } from './max-lifts';
import { confirmActivation, useSetupForm, type SetupForm } from './setup-form';
import { CalendarFields, MaxFields } from './SetupFields';

type Exercises = readonly Row<'Exercise'>[];

/** The rows that the template would be stored as, to show its loads before anything is saved. */
function previewPlan(key: TemplateKey, exercises: Exercises): Plan {
  let count = 0;
  return planOfDraft(templateDraft(key), EMPTY_PLAN, {
    programId: key,
    unit: 'kg',
    newId: () => String((count += 1)),
    maxLiftFor: (id) => exercises.find((known) => known.id === id)?.maxExerciseId ?? id,
  });
}

function saveTemplate(tx: Transaction, key: TemplateKey, setup: Setup): Promise<string> {
  const { trainingMaxes: maxes, maxKind } = templateMaxes(key, setup);
  return saveDraft(tx, templateDraft(key), {
    source: 'template',
    templateKey: key,
    note: TEMPLATES[key].description,
    unit: preferences().unit,
    maxes,
    maxKind,
    startDate: setup.startDate,
    trainingDays: [...setup.trainingDays],
  });
}

type TemplateProps = { templateKey: TemplateKey; exercises: Exercises };

function TemplateForm({ templateKey, exercises }: TemplateProps): ReactNode {
  const { name, summary, description } = TEMPLATES[templateKey];
  const [plan] = useState(() => previewPlan(templateKey, exercises));
  const lifts = maxLiftsOf(plan.sets, { trainingMaxes: {}, loadSource: 'maxes' }, exercises);
  const form = useSetupForm(lifts, {
    maxKind: 'oneRepMax',
    trainingDays: usualTrainingDays(plan.sessions),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);

  const start = (setup: Setup): Promise<boolean> =>
    attempt('The program was not saved', async () => {
      if (!(await confirmActivation())) return;
      await write(async (tx) =>
        activateProgram(tx, await saveTemplate(tx, templateKey, setup), 1, setup),
      );
      allowLeaving();
      router.dismissTo('/');
    });
  const keep = (setup: Setup): Promise<boolean> =>
    attempt('The program was not saved', async () => {
      await write((tx) => saveTemplate(tx, templateKey, setup));
      allowLeaving();
      router.dismissTo('/programs');
    });

  return (
    <Screen
      title={name}
      subtitle={summary}
      width="form"
      footer={
        <Inline wrap>
          <Button
            large
            label="Save draft"
            disabled={isSubmitting}
            onPress={form.handleSubmit(keep)}
            style={styles.action}
          />
          <Button
            large
            kind="primary"
            label="Start program"
            disabled={isSubmitting}
            onPress={form.handleSubmit(start)}
            style={styles.action}
          />
        </Inline>
      }
    >
      <Text tone="muted">{description}</Text>
      <Section title="Your maxes">
        <MaxFields control={form.control} lifts={lifts} />
      </Section>
      <Section title="Schedule">
        <CalendarFields control={form.control} />
      </Section>
      <Section title="Your loads">
        <LoadsPreview
          templateKey={templateKey}
          exercises={exercises}
          plan={plan}
          lifts={lifts}
          control={form.control}
        />
      </Section>
    </Screen>
  );
}

type LoadsPreviewProps = TemplateProps &
  Pick<SetupForm, 'control'> & { plan: Plan; lifts: MaxLift[] };

function LoadsPreview({
  templateKey,
  exercises,
  plan,
  lifts,
  control,
}: LoadsPreviewProps): ReactNode {
  const { unit } = usePreferences();
  const gym = useDefaultGym();
  const [texts, maxKind] = useDeferredValue(useWatch({ control, name: ['maxes', 'maxKind'] }));
  const { trainingMaxes } = templateMaxes(templateKey, {
    trainingMaxes: readMaxes(texts, lifts, unit),
    maxKind,
  });
  return (
    <ProgramWeeks
      plan={plan}
      loads={{ program: { trainingMaxes, loadSource: 'maxes' }, exercises, gym }}
    />
  );
}

export function TemplateScreen(): ReactNode {
  const { template } = useLocalSearchParams<{ template: string }>();
  const exercises = useExercises();
  const key = TEMPLATE_KEYS.find((known) => known === template);
  if (key && exercises) return <TemplateForm templateKey={key} exercises={exercises} />;
  return (
    <Screen title={key ? TEMPLATES[key].name : 'Template'}>{!key && <NoSuchProgram />}</Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
