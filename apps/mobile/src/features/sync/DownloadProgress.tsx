import type { ReactNode } from 'react';
import { Column, ProgressBar, Text } from '@/components/ui';
import { useSyncActivity } from './status';

export function DownloadProgress(): ReactNode {
  const fraction = useSyncActivity(({ downloaded }) => downloaded);
  if (fraction === null) return null;
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted">
        Downloading your log: {Math.floor(fraction * 100)}%
      </Text>
      <ProgressBar label="Downloading your log" fraction={fraction} />
    </Column>
  );
}
