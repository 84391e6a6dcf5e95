import { useRef, useState } from 'react';

export interface SingleFlight {
  isRunning: boolean;
  /** Runs `action` unless an earlier one is still running, so a double tap acts once. */
  runAction: (action: () => Promise<unknown>) => void;
}

export function useSingleFlight(): SingleFlight {
  // The state lags by one render, and a second tap can arrive before that.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
