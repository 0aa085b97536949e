import { formatBytes, type ShareLink } from '@powerlog/shared/videos';
import { confirm } from '@/components/ui';
import { read, readRow, write } from '@/db';
import { api, currentAccount, serverAccess } from '@/features/auth';
import { syncNow } from '@/features/sync';
import { readConnection } from '@/platform/connection';
import { clipRoute, localClipUri, NOT_UPLOADED_YET } from '../clip-files';
import { currentUploader } from '../upload/UploadRunner';

type Link = { url: string; isPublic: boolean };

/** Finishes the upload if need be. Null when the lifter would rather wait for Wi-Fi. */
export async function makeLink(clipId: string): Promise<Link | null> {
  const video = await read((orm) => readRow(orm, 'Video', clipId));
  if (!video) throw new Error('This video was deleted.');
  const isUploaded = video.uploadState === 'uploaded';
  if (await localClipUri(currentAccount()?.id ?? '', video)) {
    const needsLeave =
      !isUploaded &&
      (await readConnection()) === 'metered' &&
      !(await currentUploader().mayUseNetwork());
    const question = {
      title: 'Upload on mobile data?',
      message: `Sharing needs this video on the server. It is ${formatBytes(video.sizeBytes)}.`,
      action: 'Upload now',
      cancel: 'Wait for Wi-Fi',
    };
    if (needsLeave && !(await confirm(question))) return null;
    await currentUploader().finish(video);
  } else if (!isUploaded) {
    throw new Error(NOT_UPLOADED_YET);
  }
  const { shareToken, url } = (await api.post<ShareLink>(`${clipRoute(clipId)}/share`)).data;
  await write((tx) => tx.patch('Video', clipId, { shareToken }));
  // The page reads the set's figures from the server.
  void syncNow();
  return { url: url ?? `${serverAccess().baseURL}/s/${shareToken}`, isPublic: url !== null };
}
