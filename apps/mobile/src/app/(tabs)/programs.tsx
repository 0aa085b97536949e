import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Programs(): ReactNode {
  return <Screen isTab title="Programs" />;
}
