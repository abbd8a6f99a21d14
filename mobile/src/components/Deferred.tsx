import {startTransition, useEffect, useState, type ReactNode} from 'react';

/** Most local reads end sooner, and a skeleton would only flash and delay their result. */
export const SKELETON_DELAY_MS = 150;

interface DeferredProps {
  delayMs?: number;
  children: ReactNode;
}

/** Mounts `children` after the rest of the screen is painted, in a render that input can interrupt. */
export function Deferred({delayMs = 16, children}: DeferredProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isMounted && children;
}
