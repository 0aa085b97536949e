import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import {
  attempt,
  Button,
  Notice,
  notify,
  ProgressBar,
  reasonOf,
  Sheet,
  Text,
} from '@/components/ui';
import { linkSharing } from '@/platform/share-link';
import type { Clip } from '../clip-queries';
import { useUploadStatus } from '../upload/uploader';
import { makeLink } from './share-clip';

const NOT_PUBLIC =
  'This server has no public address (PUBLIC_URL is not set), so the link will not open from elsewhere.';

/** A browser shares or copies only straight after a tap, which an upload would outlast. */
export function ShareSheet({ clip, onClose }: { clip: Clip; onClose(): void }): ReactNode {
  const {
    data: link,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['share link', clip.id],
    queryFn: () => makeLink(clip.id),
    staleTime: Infinity,
    gcTime: 0,
  });
  const fraction = useUploadStatus((all) => all[clip.id]?.fraction) ?? 0;
  useEffect(() => {
    if (link === null) onClose();
  }, [link, onClose]);

  async function send(url: string): Promise<void> {
    if (!(await attempt('The link was not shared', () => linkSharing.send(url)))) return;
    if (!linkSharing.hasSheet()) notify('Link copied');
    onClose();
  }

  return (
    <Sheet
      title="Share video"
      subtitle="Anyone with the link can watch it, until you delete it."
      onClose={onClose}
    >
      {isFetching && (
        <>
          <Text role="status" tone="muted">
            {clip.uploadState === 'uploaded'
              ? 'Getting the link…'
              : `Uploading ${Math.floor(fraction * 100)}%`}
          </Text>
          <ProgressBar label="Upload" fraction={clip.uploadState === 'uploaded' ? 1 : fraction} />
        </>
      )}
      {error && !isFetching && (
        <>
          <Notice tone="danger" message={reasonOf(error)} />
          <Button label="Try again" onPress={refetch} />
        </>
      )}
      {link && (
        <>
          <Text selectable variant="label">
            {link.url}
          </Text>
          {!link.isPublic && <Notice tone="warning" message={NOT_PUBLIC} />}
          <Button
            kind="primary"
            large
            label={linkSharing.hasSheet() ? 'Send link' : 'Copy link'}
            onPress={() => send(link.url)}
          />
        </>
      )}
    </Sheet>
  );
}
