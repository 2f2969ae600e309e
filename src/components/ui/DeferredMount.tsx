import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible render, after the one that responds to the user's touch. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
