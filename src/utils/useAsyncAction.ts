import {useRef, useState} from 'react';

/** Wraps `action` so that a call made while it is still running is ignored. */
export function useAsyncAction(action: () => unknown): {
  runAction: () => Promise<void>;
  isRunning: boolean;
} {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning};
}
