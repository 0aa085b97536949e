import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, FailedState, goBack, IconButton } from '@/components/ui';
import { isAmong, readRow, useLocalQuery, videos } from '@/db';
import { usePreferences } from '@/features/preferences';
import { Cinema } from '../Cinema';
import { useClipFilter } from '../clip-filter';
import { CLIP_TABLES, conditionOf, readClipIds, readClips } from '../clip-queries';
import { Player } from './Player';

/** Enough on each side that a quick second swipe finds its clip already read. */
const CLIPS_READ_AHEAD = 3;

export function PlayerScreen(): ReactNode {
  const { id: openedId } = useLocalSearchParams<{ id: string }>();
  const [shownId, setShownId] = useState(openedId);
  const filter = useClipFilter();
  const { unit } = usePreferences();
  const isFocused = useIsFocused();

  const order = useLocalQuery(['clip order', filter, unit, openedId], CLIP_TABLES, async (orm) => {
    const kept = await readClipIds(orm, await conditionOf(orm, filter, unit));
    // A link, or an edit of its set, can put the clip outside the grid's filter.
    const isHidden = !kept.includes(shownId) && (await readRow(orm, 'Video', shownId));
    return isHidden ? readClipIds(orm, undefined) : kept;
  });
  const ids = order.data ?? [];
  const index = ids.indexOf(shownId);
  const nearIds = ids.slice(Math.max(0, index - CLIPS_READ_AHEAD), index + CLIPS_READ_AHEAD + 1);
  const near = useLocalQuery(
    ['clips by id', nearIds],
    CLIP_TABLES,
    (orm) => readClips(orm, isAmong(videos.id, nearIds), nearIds.length),
    { keepPrevious: true },
  );
  const clip = near.data?.find(({ id }) => id === shownId);
  const error = order.error ?? near.error;

  // Behind another screen no player exists, so nothing plays on.
  if (clip && index >= 0 && isFocused) {
    return <Player clip={clip} near={near.data ?? []} ids={ids} onShow={setShownId} />;
  }
  return (
    <Cinema top={<IconButton icon="arrow-back" label="Back" onPress={goBack} />}>
      {error && (
        <FailedState
          title="The video did not open"
          error={error}
          onRetry={() => [order, near].forEach((query) => query.refetch())}
        />
      )}
      {order.data && !order.isFetching && index < 0 && (
        <EmptyState
          icon="videocam-off-outline"
          title="Video not found"
          message="It was deleted, or has not synced to this device yet."
        />
      )}
    </Cinema>
  );
}
