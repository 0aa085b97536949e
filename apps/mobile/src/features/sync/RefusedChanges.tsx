import { counted } from '@powerlog/shared/wording';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useLocalQuery } from '@/db';
import { usePreferences } from '@/features/preferences';
import { nameRow } from './name-row';
import type { FailedChange } from './outbox';

const MOST_LISTED = 50;

export function RefusedChanges({ changes }: { changes: FailedChange[] }): ReactNode {
  const { unit } = usePreferences();
  const listed = changes.slice(0, MOST_LISTED);
  const { data: rows } = useLocalQuery(['refused', listed, unit], ['Exercise'], (orm) =>
    Promise.all(
      listed.map(async (change) => ({ ...change, name: await nameRow(orm, change, unit) })),
    ),
  );
  return (
    <Section title={counted(changes.length, 'refused change')}>
      <RowGroup>
        {rows?.map(({ id, name, reason }) => (
          <ListRow key={id} title={name} detail={reason} />
        ))}
        {changes.length > listed.length && (
          <ListRow title={`And ${changes.length - listed.length} more`} />
        )}
      </RowGroup>
      <Text variant="label" tone="muted">
        Refused changes stay on this device and hold up nothing else. Editing one sends it again.
      </Text>
    </Section>
  );
}
