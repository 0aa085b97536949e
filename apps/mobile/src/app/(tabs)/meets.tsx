import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Meets(): ReactNode {
  return <Screen isTab title="Meets" />;
}
