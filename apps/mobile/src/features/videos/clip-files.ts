import { mediaFiles } from '@/platform/media-files';
import { pathName } from '@/platform/path-name';

export const NOT_UPLOADED_YET = 'The device that filmed it has not uploaded it yet.';

function accountFolder(accountId: string): string {
  return `videos/${pathName(accountId)}`;
}

/** Holds a clip and its thumbnail. */
export function clipFolder(accountId: string, clipId: string): string {
  return `${accountFolder(accountId)}/${pathName(clipId)}`;
}

export function thumbnailPath(accountId: string, clipId: string): string {
  return `${clipFolder(accountId, clipId)}/thumbnail.jpg`;
}

/** Null on the lifter's other devices. A synced path that leaves the clip's folder is not followed. */
export async function localClipUri(
  accountId: string,
  clip: { id: string; localUri: string },
): Promise<string | null> {
  const folder = clip.localUri.replace(/\/[\w-]+\.\w+$/, '');
  return folder === clipFolder(accountId, clip.id) ? mediaFiles.uriOf(clip.localUri) : null;
}

export function eraseLocalVideos(accountId: string): Promise<void> {
  return mediaFiles.removeFolder(accountFolder(accountId));
}

export function clipRoute(clipId: string): string {
  return `/videos/${encodeURIComponent(clipId)}`;
}
