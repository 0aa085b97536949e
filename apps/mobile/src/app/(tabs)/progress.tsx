import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Progress(): ReactNode {
  return <Screen isTab title="Progress" />;
}
