import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Videos(): ReactNode {
  return <Screen isTab title="Videos" />;
}
