import { notifyManager, QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { onTablesChanged, read } from './current';
import type { Orm, TableName } from './transaction';

export const queryClient = new QueryClient({
  // Offline is normal here, so a query runs, and fails, rather than pauses.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

// An answer is drawn at once, not after a timer.
notifyManager.setScheduler((tell) => void Promise.resolve().then(tell));

onTablesChanged((changed) => {
  void queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      (meta?.tables as TableName[] | undefined)?.some((table) => changed.has(table)) ?? false,
  });
});

/**
 * Reads from SQLite, and again whenever one of `tables` changes. A screen that is out of sight
 * waits until it is shown, so that logging a set never pays for the other tabs.
 */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  tables: TableName[],
  query: (orm: Orm) => PromiseLike<Data>,
  options: { enabled?: boolean; keepPrevious?: boolean } = {},
): UseQueryResult<Data> {
  return useQuery<Data>({
    queryKey: ['local', ...key],
    queryFn: () => read(query),
    meta: { tables },
    staleTime: Infinity,
    subscribed: useIsFocused(),
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? (previous) => previous : undefined,
  });
}
