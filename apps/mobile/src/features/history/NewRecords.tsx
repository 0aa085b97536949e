import { changeText, recordDecimals, recordName, recordText } from '@powerlog/shared/progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { usePreferences } from '@/features/preferences';
import type { ExerciseReport } from './session-report';

/** Only what beat an earlier workout. A "first" is marked on its set instead. */
export function NewRecords({ exercises }: { exercises: ExerciseReport[] }): ReactNode {
  const { unit } = usePreferences();
  const rows = exercises.flatMap(({ name, records }) =>
    records.flatMap((record) =>
      record.previous === null ? (
        []
      ) : (
        <ListRow
          key={`${record.setId}/${record.kind}`}
          icon="trophy"
          tone="record"
          title={name}
          detail={`${recordName(record)}, was ${recordText({ ...record, weight: record.previous }, unit)}`}
          trailing={
            <Column gap="none" style={styles.figures}>
              <Text variant="figure" tone="record">
                {recordText(record, unit)}
              </Text>
              <Text variant="label" tone="muted">
                {changeText(record.weight - record.previous, unit, recordDecimals(record))}
              </Text>
            </Column>
          }
        />
      ),
    ),
  );
  return (
    <Section title="New PRs">
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Text tone="muted">{noRecordsText(exercises)}</Text>
      )}
    </Section>
  );
}

function noRecordsText(exercises: ExerciseReport[]): string {
  return exercises.some(({ records }) => records.length > 0)
    ? 'The sets marked “first” are now your records to beat.'
    : 'None this time.';
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
