import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api, useAccount } from '@/features/auth';
import { mediaFiles } from '@/platform/media-files';
import { clipRoute, thumbnailPath } from './clip-files';
import type { Clip } from './clip-queries';

/** A clip filmed on another device has its thumbnail fetched once, and kept for use offline. */
async function findThumbnail(
  accountId: string,
  clipId: string,
  isUploaded: boolean,
): Promise<string | null> {
  const path = thumbnailPath(accountId, clipId);
  const kept = await mediaFiles.uriOf(path);
  if (kept || !isUploaded) return kept;
  const { data } = await api.get<ArrayBuffer>(`${clipRoute(clipId)}/thumbnail`, {
    responseType: 'arraybuffer',
  });
  await mediaFiles.write(path, new Uint8Array(data));
  return mediaFiles.uriOf(path);
}

/** Fills its parent, and draws nothing while there is no picture. */
export function Thumbnail({ clip, fit }: { clip: Clip; fit: 'cover' | 'contain' }): ReactNode {
  const accountId = useAccount()?.id ?? '';
  const isUploaded = clip.uploadState === 'uploaded';
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', accountId, clip.id, isUploaded],
    queryFn: () => findThumbnail(accountId, clip.id, isUploaded),
    staleTime: Infinity,
  });
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={clip.id}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
