import { useRef, useState } from 'react';

/** Wraps `action` so that calls made while it runs are ignored, even those within the same frame. */
export function useExclusiveAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
