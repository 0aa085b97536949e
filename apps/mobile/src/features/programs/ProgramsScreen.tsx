import { counted } from '@powerlog/shared/wording';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Badge,
  EmptyState,
  FailedState,
  ListRow,
  RowGroup,
  Screen,
  Section,
} from '@/components/ui';
import { useProgramsQuery, type ProgramSummary } from './data/use-programs';
import { NewProgramButtons, NewProgramRows } from './NewProgramWays';
import { STATUS_NAMES } from './words';

function detailOf({ weeks, workouts, finished }: ProgramSummary): string {
  const total = counted(workouts, 'workout');
  return `${counted(weeks, 'week')} · ${finished > 0 ? `${finished} of ${total} done` : total}`;
}

export function ProgramsScreen(): ReactNode {
  const { data: programs, error, refetch } = useProgramsQuery();
  return (
    <Screen isTab title="Programs">
      {error && <FailedState title="Programs could not be read" error={error} onRetry={refetch} />}
      {programs?.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No programs yet"
          message="Bring your coach’s file, start from a proven template, or write your own."
        >
          <NewProgramButtons />
        </EmptyState>
      )}
      {!!programs?.length && (
        <>
          <Section title="Your programs">
            <RowGroup>
              {programs.map((program) => (
                <ListRow
                  key={program.id}
                  title={program.name}
                  detail={detailOf(program)}
                  trailing={
                    <Badge
                      label={STATUS_NAMES[program.status]}
                      tone={program.status === 'active' ? 'accent' : undefined}
                    />
                  }
                  onPress={() => router.push(`/program/${program.id}`)}
                />
              ))}
            </RowGroup>
          </Section>
          <Section title="New program">
            <NewProgramRows />
          </Section>
        </>
      )}
    </Screen>
  );
}
