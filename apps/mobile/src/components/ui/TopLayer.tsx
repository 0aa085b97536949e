import type { ReactNode } from 'react';

/** Above sheets and dialogs. On a phone, standing last in the root is enough. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
