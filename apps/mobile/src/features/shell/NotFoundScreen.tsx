import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState icon="compass-outline" title="This link leads nowhere">
        <Button label="Go to Train" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
