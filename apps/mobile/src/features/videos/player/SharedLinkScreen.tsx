import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { eq } from 'drizzle-orm';
import { openURL } from 'expo-linking';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { attempt, Button, EmptyState, FailedState, Screen } from '@/components/ui';
import { read, videos } from '@/db';
import { api, serverAccess } from '@/features/auth';

/** The signed-in lifter's own clip behind a link, or null when it is not theirs. */
async function findOwnClipId(token: string): Promise<string | null> {
  const [here] = await read((orm) =>
    orm.select({ id: videos.id }).from(videos).where(eq(videos.shareToken, token)),
  );
  if (here) return here.id;
  try {
    return (await api.get<{ id: string }>(`/videos/shared/${encodeURIComponent(token)}`)).data.id;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 404) return null;
    throw error;
  }
}

export function SharedLinkScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const {
    data: id,
    error,
    refetch,
  } = useQuery({
    queryKey: ['shared link', token],
    queryFn: () => findOwnClipId(token),
    gcTime: 0,
  });
  if (id) return <Redirect href={`/video/${encodeURIComponent(id)}`} />;
  const openPage = (): Promise<unknown> =>
    openURL(`${serverAccess().baseURL}/s/${encodeURIComponent(token)}`);
  return (
    <Screen title="Shared video">
      {error && <FailedState title="The link did not open" error={error} onRetry={refetch} />}
      {id === null && (
        <EmptyState
          icon="link-outline"
          title="Not one of your videos"
          message="Another lifter’s video plays on its web page."
        >
          <Button
            kind="primary"
            label="Open the web page"
            onPress={() => attempt('The page did not open', openPage)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
