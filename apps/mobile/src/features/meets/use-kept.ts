import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { Kept } from './meet-cache';

export type Shown<Data> = {
  data: Data | undefined;
  /** Set while the server is out of reach and `data` is what it said at that time. */
  offlineSince?: number;
  /** Set only when there is nothing to show. */
  error?: Error;
  retry(): void;
};

type ServerQuery<Data> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  errorUpdatedAt: number;
  refetch(): unknown;
};

const RETRY_MS = 15_000;

function isOutOfReach(error: Error | null): boolean {
  return isAxiosError(error) && (error.response?.status ?? 500) >= 500;
}

/** For a server query: while it is out of reach it asks again, so the offline mark clears itself. */
export function retryWhileOffline(query: { state: { error: Error | null } }): number | false {
  return isOutOfReach(query.state.error) && RETRY_MS;
}

/** The server's answer, or what was kept of it while that is on its way or out of reach. */
export function useKept<Data>(
  key: readonly unknown[],
  server: ServerQuery<Data>,
  readKept: () => Promise<Kept<Data> | null>,
): Shown<Data> {
  const kept = useQuery({
    queryKey: ['kept', ...key],
    queryFn: readKept,
    enabled: server.data === undefined,
    gcTime: 0,
  });
  const retry = (): void => void server.refetch();
  const known =
    server.data === undefined ? kept.data : { data: server.data, at: server.dataUpdatedAt };
  // A retry clears the error while it runs, which must not make the offline mark blink.
  const isOffline = server.error
    ? isOutOfReach(server.error)
    : server.errorUpdatedAt > server.dataUpdatedAt;
  if (known && isOffline) return { data: known.data, offlineSince: known.at, retry };
  if (!server.error) return { data: known?.data, retry };
  return { data: undefined, error: kept.isLoading ? undefined : server.error, retry };
}
