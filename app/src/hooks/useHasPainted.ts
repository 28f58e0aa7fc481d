import { startTransition, useEffect, useState } from 'react';

/** False until the caller's first frame is on screen. The render that follows is interruptible. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // The outer callback runs before the first frame is drawn, and the inner one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
