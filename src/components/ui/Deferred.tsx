import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a second, interruptible render, so that the content around it paints first. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
