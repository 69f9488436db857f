import { useRef, useState } from 'react';

/** Wraps `action` so that calls made while it runs are ignored, even those within the same frame. */
export function useExclusiveAction(action: () => Promise<unknown>) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
