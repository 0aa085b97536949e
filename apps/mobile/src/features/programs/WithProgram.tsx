import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Button, EmptyState, FailedState, Screen } from '@/components/ui';
import { useStoredProgram, type StoredProgram } from './data/read-program';

export function NoSuchProgram(): ReactNode {
  return (
    <EmptyState icon="calendar-outline" title="No such program" message="It may have been deleted.">
      <Button label="See your programs" onPress={() => router.dismissTo('/programs')} />
    </EmptyState>
  );
}

/** Shows `page` once the route's program has been read. */
export function WithProgram({
  page: Page,
}: {
  page: ComponentType<{ stored: StoredProgram }>;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isStale, refetch } = useStoredProgram(id);
  // The editor starts from what it is first given, which must not be an outdated reading.
  const [isFresh, setFresh] = useState(false);
  if (!isFresh && !isStale) setFresh(true);
  if (data && isFresh) return <Page stored={data} />;
  return (
    <Screen title="Program">
      {error && (
        <FailedState title="The program could not be read" error={error} onRetry={refetch} />
      )}
      {data === null && <NoSuchProgram />}
    </Screen>
  );
}
