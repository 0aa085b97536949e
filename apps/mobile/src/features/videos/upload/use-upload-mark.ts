import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import type { Clip } from '../clip-queries';
import { useUploadStatus } from './uploader';

type UploadMark = { text: string; icon: IconName; tone: Tone; percent?: string };

/** How a clip's upload stands. Null once it is on the server. */
export function useUploadMark({ id, uploadState }: Clip): UploadMark | null {
  const { fraction, failure } = useUploadStatus((all) => all[id]) ?? {};
  if (uploadState === 'uploaded') return null;
  if (fraction !== undefined) {
    const percent = `${Math.floor(fraction * 100)}%`;
    return { text: `Uploading ${percent}`, icon: 'cloud-upload-outline', tone: 'accent', percent };
  }
  if (uploadState !== 'failed')
    return { text: 'Not uploaded yet', icon: 'cloud-offline-outline', tone: 'text' };
  const text = `Upload failed, and will be tried again. ${failure ?? ''}`.trim();
  return { text, icon: 'alert-circle', tone: 'warning' };
}
