import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import { useSyncActivity, useSyncStanding } from './status';
import { describeLastSync, describeUnsent } from './wording';

/** The state of sync, for Settings. It leads to the Sync screen. */
export function SyncRows(): ReactNode {
  const standing = useSyncStanding();
  const needsAttention = useSyncActivity(
    ({ failed, problem }) => failed.length > 0 || !!problem?.isLasting,
  );
  const icon = standing?.unsent === 0 ? 'cloud-done-outline' : 'cloud-upload-outline';
  return (
    <ListRow
      icon={needsAttention ? 'alert-circle' : icon}
      tone={needsAttention ? 'warning' : undefined}
      title={standing ? describeUnsent(standing.unsent) : 'Sync'}
      detail={standing && describeLastSync(standing.syncedAt)}
      onPress={() => router.push('/sync')}
    />
  );
}
