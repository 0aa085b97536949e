import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Train(): ReactNode {
  return <Screen isTab title="Train" />;
}
