import { counted } from '@powerlog/shared/wording';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { DownloadProgress } from './DownloadProgress';
import { useSyncActivity, type Activity } from './status';

/** Being offline is normal in a gym, and gets no notice, unless part of the log is still missing. */
function troubleIn({ failed, problem, downloaded }: Activity): string | null {
  if (failed.length > 0) return `${counted(failed.length, 'refused change')}, kept on this device.`;
  if (problem?.isLasting) return 'Sync has stopped. Your log is safe on this device.';
  if (problem && downloaded !== null) return 'Part of your log has not downloaded yet.';
  return null;
}

/** A small line for Train. It is empty while all is well. */
export function SyncNotice(): ReactNode {
  const trouble = useSyncActivity(troubleIn);
  if (!trouble) return <DownloadProgress />;
  return (
    <Notice
      tone="warning"
      message={trouble}
      action={<Button kind="quiet" label="Review" onPress={() => router.push('/sync')} />}
    />
  );
}
