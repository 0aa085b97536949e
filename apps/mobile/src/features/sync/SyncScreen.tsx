import type { ReactNode } from 'react';
import { Button, Card, Column, Notice, Screen, Text } from '@/components/ui';
import { DownloadProgress } from './DownloadProgress';
import { RefusedChanges } from './RefusedChanges';
import { retryFailed } from './run-sync';
import { useSyncActivity, useSyncStanding } from './status';
import { describeLastSync, describeUnsent } from './wording';

export function SyncScreen(): ReactNode {
  const standing = useSyncStanding();
  const { isSyncing, problem, failed } = useSyncActivity();
  return (
    <Screen title="Sync" width="form">
      {standing && (
        <Card>
          <Column gap="xs" role="status">
            <Text variant="heading">{describeUnsent(standing.unsent)}</Text>
            <Text tone="muted">{describeLastSync(standing.syncedAt)}</Text>
          </Column>
          <DownloadProgress />
          {problem && <Notice tone="warning" message={problem.reason} />}
          <Button
            kind="primary"
            label={failed.length > 0 ? 'Send again' : 'Sync now'}
            busy={isSyncing}
            onPress={retryFailed}
          />
        </Card>
      )}
      {failed.length > 0 ? (
        <RefusedChanges changes={failed} />
      ) : (
        <Text variant="label" tone="muted">
          Everything is saved on this device first, and sent whenever the server can be reached.
        </Text>
      )}
    </Screen>
  );
}
