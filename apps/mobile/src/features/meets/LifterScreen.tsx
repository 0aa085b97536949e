import { dateText } from '@powerlog/shared/calendar';
import { LIFTS, mergePerformances, type MeetEntry } from '@powerlog/shared/meets';
import { dotted } from '@powerlog/shared/wording';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Card,
  EmptyState,
  Inline,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Stat,
  Text,
} from '@/components/ui';
import { usePreferences } from '@/features/preferences';
import { LiftAttempts } from './LiftAttempts';
import { useEntries, useMeet } from './meet-queries';
import { Awaited, Credit, OfflineNotice } from './Notices';
import { classText, liftText, placeText, scoreText, SORT_NAMES, traitText } from './wording';

export function LifterScreen(): ReactNode {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
  const meet = useMeet(id).data;
  const shown = useEntries(id);
  const entry = shown.data?.find((each) => each.id === entryId);
  return (
    <Screen
      title={entry?.lifterName ?? 'Lifter'}
      subtitle={meet && dotted(meet.name, dateText(meet.date))}
      width="form"
    >
      <OfflineNotice shown={shown} />
      {!shown.data && <Awaited shown={shown} failure="The results did not load" />}
      {shown.data && !entry && (
        <EmptyState
          icon="person-outline"
          title="Lifter not found"
          message="Go back and choose from the meet’s results."
        />
      )}
      {shown.data && entry && <LifterDetail entry={entry} entries={shown.data} />}
    </Screen>
  );
}

function LifterDetail({ entry, entries }: { entry: MeetEntry; entries: MeetEntry[] }): ReactNode {
  const { unit } = usePreferences();
  // Merging keeps the first row of each performance, so this entry leads its own.
  const [performance] = mergePerformances([
    entry,
    ...entries.filter((each) => each.lifterName === entry.lifterName),
  ]);
  const traits = (['sex', 'equipment', 'event'] as const).map((trait) => traitText(entry, trait));
  return (
    <>
      <Card>
        <Inline wrap gap="lg">
          <Stat
            label={SORT_NAMES.total}
            value={liftText(entry.total, unit)}
            unit={entry.total === null ? undefined : unit}
            tone="accent"
          />
          <Stat label={SORT_NAMES.dots} value={scoreText(entry.dots)} />
          <Stat label={SORT_NAMES.wilks} value={scoreText(entry.wilks)} />
        </Inline>
        <Text variant="label" tone="muted">
          {dotted(...traits, classText(entry.weightClass))}
        </Text>
      </Card>
      {LIFTS.map((lift) => (
        <LiftAttempts key={lift} entry={entry} lift={lift} unit={unit} />
      ))}
      <Section title="Entry">
        <RowGroup>
          <ListRow
            title="Bodyweight"
            value={
              entry.bodyweight === null
                ? 'Not recorded'
                : `${liftText(entry.bodyweight, unit)} ${unit}`
            }
          />
          {performance?.placings.map(({ division, place }) => (
            <ListRow key={division} title={division || 'Place'} value={placeText(place)} />
          ))}
        </RowGroup>
      </Section>
      <Credit />
    </>
  );
}
