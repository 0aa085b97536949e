import { chunksOf } from '@powerlog/shared/lists';
import {
  filterMeets,
  MAX_MEETS_PER_PAGE,
  type Meet,
  type MeetEntry,
  type MeetFilter,
  type MeetPage,
  type MeetStatus,
} from '@powerlog/shared/meets';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/features/auth';
import { keepMeets, keepResults, readKeptMeets, readKeptResults, type Kept } from './meet-cache';
import { retryWhileOffline, useKept, type Shown } from './use-kept';

/** Short, because what was kept is on screen meanwhile and should soon be marked as such. */
const TIMEOUT_MS = 10_000;
const FRESH_MS = 30_000;

async function ask<Reply>(path: string, params?: object): Promise<Reply> {
  return (await api.get<Reply>(path, { params, timeout: TIMEOUT_MS })).data;
}

async function fetchPage(params: object): Promise<MeetPage> {
  const page = await ask<MeetPage>('/meets', params);
  keepMeets(page.meets);
  return page;
}

async function fromKeptMeets<Data>(
  pick: (meets: Meet[]) => Data | undefined,
): Promise<Kept<Data> | null> {
  const kept = await readKeptMeets();
  const data = kept ? pick(kept.data) : undefined;
  return kept && data !== undefined ? { data, at: kept.at } : null;
}

function useServerQuery<Data>(
  queryKey: unknown[],
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn,
    staleTime: FRESH_MS,
    refetchInterval: retryWhileOffline,
    subscribed: useIsFocused(),
  });
}

export function useMeets(
  filter: MeetFilter,
): Shown<Meet[]> & { isSettled: boolean; loadMore(): void } {
  const key = ['meets', filter];
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => fetchPage({ ...filter, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.meets),
    staleTime: FRESH_MS,
    refetchInterval: retryWhileOffline,
    subscribed: useIsFocused(),
  });
  return {
    ...useKept(key, query, () => fromKeptMeets((meets) => filterMeets(meets, filter))),
    isSettled: query.isFetched,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
  };
}

export function useMeetsById(ids: string[]): Meet[] {
  const key = ['meets by id', ids];
  const query = useServerQuery(key, async () => {
    const meets: Meet[] = [];
    for (const some of chunksOf(ids, MAX_MEETS_PER_PAGE)) {
      meets.push(...(await fetchPage({ ids: some.join(), limit: some.length })).meets);
    }
    return meets;
  });
  return (
    useKept(key, query, () => fromKeptMeets((meets) => meets.filter(({ id }) => ids.includes(id))))
      .data ?? []
  );
}

export function useFederations(status: MeetStatus): string[] {
  const key = ['federations', status];
  const query = useServerQuery(
    key,
    async () =>
      (await ask<{ federations: string[] }>('/meets/federations', { status })).federations,
  );
  const namesIn = (meets: Meet[]): string[] =>
    [...new Set(filterMeets(meets, { status }).map((meet) => meet.federation))].sort();
  return useKept(key, query, () => fromKeptMeets(namesIn)).data ?? [];
}

export function useMeet(id: string): Shown<Meet> {
  const key = ['meet', id];
  const query = useServerQuery(key, async () => {
    const meet = await ask<Meet>(`/meets/${encodeURIComponent(id)}`);
    keepMeets([meet]);
    return meet;
  });
  return useKept(key, query, () => fromKeptMeets((meets) => meets.find((meet) => meet.id === id)));
}

/** All of a meet's entries. They are filtered and sorted on the device, so that works offline. */
export function useEntries(meetId: string): Shown<MeetEntry[]> {
  const key = ['meet entries', meetId];
  const query = useServerQuery(key, async () => {
    const { entries } = await ask<{ entries: MeetEntry[] }>(
      `/meets/${encodeURIComponent(meetId)}/entries`,
    );
    keepResults(meetId, entries);
    return entries;
  });
  return useKept(key, query, () => readKeptResults(meetId));
}
