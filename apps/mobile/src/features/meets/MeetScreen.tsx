import { dateText } from '@powerlog/shared/calendar';
import { meetPlace, type Meet } from '@powerlog/shared/meets';
import { dotted } from '@powerlog/shared/wording';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { attempt, Button, IconButton, ListRow, RowGroup, Screen, Text } from '@/components/ui';
import { useMeet } from './meet-queries';
import { Awaited, OfflineNotice } from './Notices';
import { ResultsList } from './ResultsList';
import { setSaved, useSavedIds } from './saved-meets';

export function MeetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const shown = useMeet(id);
  const isSaved = useSavedIds()?.includes(id) ?? false;
  const toggleSaved = (): Promise<boolean> =>
    attempt('The change was not saved', () => setSaved(id, !isSaved));
  const meet = shown.data;

  if (!meet) {
    return (
      <Screen title="Meet">
        <Awaited shown={shown} failure="The meet did not load" />
      </Screen>
    );
  }
  if (meet.status === 'completed') {
    return (
      <Screen
        title={meet.name}
        subtitle={dotted(dateText(meet.date), meet.federation, meetPlace(meet))}
        scrolls={false}
        // A meet saved while upcoming stays saved once its results are in.
        actions={
          isSaved && (
            <IconButton
              icon="bookmark"
              label="Remove from saved"
              tone="accent"
              onPress={toggleSaved}
            />
          )
        }
      >
        <ResultsList meetId={id} />
      </Screen>
    );
  }
  return (
    <Screen title="Upcoming meet" width="form">
      <OfflineNotice shown={shown} />
      <UpcomingFacts meet={meet} />
      <Button
        large
        kind={isSaved ? 'secondary' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove from saved' : 'Save'}
        onPress={toggleSaved}
      />
    </Screen>
  );
}

function UpcomingFacts({ meet }: { meet: Meet }): ReactNode {
  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {meet.name}
      </Text>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={format(parseISO(meet.date), 'EEEE d MMMM yyyy')}
          detail="Date"
        />
        <ListRow
          icon="location-outline"
          title={meetPlace(meet) || 'Not announced'}
          detail="Location"
        />
        <ListRow icon="ribbon-outline" title={meet.federation} detail="Federation" />
      </RowGroup>
    </>
  );
}
