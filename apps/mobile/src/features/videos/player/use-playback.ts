import type { Playback as PlaybackAddress } from '@powerlog/shared/videos';
import { useQuery } from '@tanstack/react-query';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { queryClient } from '@/db';
import { api, currentAccount, serverAccess } from '@/features/auth';
import { mayAutoplay } from '@/platform/player-input';
import { clipRoute, localClipUri, NOT_UPLOADED_YET } from '../clip-files';
import type { Clip } from '../clip-queries';

/** The file here if this device filmed the clip, and otherwise the server's. */
export async function findClipSource(clip: Clip): Promise<string> {
  const local = await localClipUri(currentAccount()?.id ?? '', clip);
  if (local) return local;
  if (clip.uploadState !== 'uploaded') throw new Error(NOT_UPLOADED_YET);
  const { data } = await api.post<PlaybackAddress>(`${clipRoute(clip.id)}/playback`);
  return serverAccess().baseURL + data.path;
}

export function useClipSource(clip: Clip): { data?: string; error: Error | null; reload(): void } {
  const queryKey = ['clip source', clip.id];
  const { data, error } = useQuery({
    queryKey,
    queryFn: () => findClipSource(clip),
    // The server's address lapses, so it is asked for at each visit and never during one.
    staleTime: Infinity,
    gcTime: 0,
  });
  return { data, error, reload: () => void queryClient.resetQueries({ queryKey }) };
}

export type Playback = { isReady: boolean; isPlaying: boolean; error?: Error; toggle(): void };
type Report = Omit<Playback, 'toggle'>;

const LOADING: Report = { isReady: false, isPlaying: false };

/** Starts each new player once it can play, and follows its state. */
export function usePlayback(player: VideoPlayer): Playback {
  const [heard, setHeard] = useState({ player, report: LOADING });
  useEffect(() => {
    let report = LOADING;
    const update = (changes: Partial<Report>): void => {
      report = { ...report, ...changes };
      setHeard({ player, report });
    };
    const follow = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status === 'error')
        update({
          error: new Error('The connection failed, or this device cannot read its format.'),
        });
      if (status !== 'readyToPlay' || report.isReady) return;
      update({ isReady: true });
      if (mayAutoplay()) player.play();
    };
    const listeners = [
      player.addListener('statusChange', follow),
      player.addListener('playingChange', ({ isPlaying }) => update({ isPlaying })),
    ];
    follow(player);
    return () => listeners.forEach((listener) => listener.remove());
  }, [player]);

  const report = heard.player === player ? heard.report : LOADING;
  return {
    ...report,
    toggle: () => report.isReady && (report.isPlaying ? player.pause() : player.play()),
  };
}
