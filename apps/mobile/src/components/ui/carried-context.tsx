import { createContext, use, useState, type Context, type ReactNode } from 'react';

const carried: Context<unknown>[] = [];

/**
 * A context that reaches into sheets and dialogs. A phone draws those at the root of the app,
 * where a screen's ordinary context is lost; a browser keeps it, and so hides the mistake.
 */
export function createCarriedContext<Value>(fallback: Value): Context<Value> {
  const context = createContext(fallback);
  carried.push(context as Context<unknown>);
  return context;
}

/** The children, inside the values that the carried contexts have here. */
export function useCarriedContexts(children: ReactNode): ReactNode {
  // A module that loads later adds to the list, and one more provider would remount the children.
  const [contexts] = useState(() => [...carried]);
  let provided = children;
  for (const Carried of contexts) provided = <Carried value={use(Carried)}>{provided}</Carried>;
  return provided;
}
