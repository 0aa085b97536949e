import {
  filterMeets,
  MAX_MEET_SEARCH_LENGTH,
  type MeetFilter,
  type MeetStatus,
} from '@powerlog/shared/meets';
import { OPEN_RANGE, type Range } from '@powerlog/shared/ranges';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChipRow,
  ChoiceChip,
  Column,
  DateRangeChip,
  EmptyState,
  Screen,
  SearchField,
  Segmented,
  useOncePaused,
  type Choice,
} from '@/components/ui';
import { today } from '@/platform/today';
import { space } from '@/theme';
import { useFederations, useMeets, useMeetsById } from './meet-queries';
import { MeetList } from './MeetList';
import { Awaited, Credit, OfflineNotice } from './Notices';
import { useSavedIds } from './saved-meets';

type Narrowing = { federation: string | null; dates: Range<string> };

const LISTS: Choice<MeetStatus>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'completed', label: 'Results' },
];
const NOT_NARROWED: Narrowing = { federation: null, dates: OPEN_RANGE };
const TYPING_PAUSE_MS = 200;

function filterOf(status: MeetStatus, q: string, { federation, dates }: Narrowing): MeetFilter {
  const startsToday = status === 'upcoming' && (dates.from ?? '') < today();
  return {
    status,
    q,
    federation: federation ?? undefined,
    from: startsToday ? today() : (dates.from ?? undefined),
    to: dates.to ?? undefined,
  };
}

export function MeetsScreen(): ReactNode {
  const [status, setStatus] = useState<MeetStatus>('upcoming');
  const [search, setSearch] = useState('');
  // Dates that suit one list would empty the other, so each has its own filters.
  const [narrowings, setNarrowings] = useState({ upcoming: NOT_NARROWED, completed: NOT_NARROWED });
  const narrowing = narrowings[status];
  const narrow = (changes: Partial<Narrowing>): void =>
    setNarrowings({ ...narrowings, [status]: { ...narrowing, ...changes } });

  const filter = filterOf(status, useOncePaused(search.trim(), TYPING_PAUSE_MS), narrowing);
  const meets = useMeets(filter);
  const saved = filterMeets(useMeetsById(useSavedIds() ?? []), filter);
  const federations = useFederations(status);
  const isFiltered = !!(
    filter.q ||
    narrowing.federation ||
    narrowing.dates.from ||
    narrowing.dates.to
  );

  const clear = (): void => {
    setSearch('');
    narrow(NOT_NARROWED);
  };

  function whenEmpty(): ReactNode {
    if (!meets.data || !meets.isSettled)
      return <Awaited shown={meets} failure="Meets did not load" />;
    if (isFiltered) {
      return (
        <EmptyState icon="search" title="No meets match" message="Try fewer words or wider dates.">
          <Button label="Clear filters" onPress={clear} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="trophy-outline"
        title={status === 'upcoming' ? 'No upcoming meets' : 'No results yet'}
        message={
          meets.offlineSince
            ? 'None were seen on this device. Connect to look for more.'
            : 'Whoever runs this server adds meets from a file, with the command “powerlog meets load FILE”.'
        }
      />
    );
  }

  return (
    <Screen title="Meets" isTab scrolls={false}>
      <Column gap="sm" style={styles.filters}>
        <Segmented label="List" choices={LISTS} value={status} onChange={setStatus} />
        <SearchField
          label="Search meets"
          maxLength={MAX_MEET_SEARCH_LENGTH}
          value={search}
          onChangeText={setSearch}
        />
        <ChipRow>
          <ChoiceChip
            title="Federation"
            allLabel="All federations"
            choices={federations.map((name) => ({ value: name, label: name }))}
            value={narrowing.federation}
            onChange={(federation) => narrow({ federation })}
          />
          <DateRangeChip value={narrowing.dates} onChange={(dates) => narrow({ dates })} />
        </ChipRow>
        <OfflineNotice shown={meets} />
      </Column>
      <MeetList
        // A fresh list starts at its top, and a browser's tab order then follows what is seen.
        key={JSON.stringify([filter, saved.map(({ id }) => id)])}
        saved={saved}
        meets={meets.data ?? []}
        empty={whenEmpty()}
        onEndReached={meets.loadMore}
      />
      {status === 'completed' && !!meets.data?.length && <Credit />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
