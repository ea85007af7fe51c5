import { useEffect, useEffectEvent, useState } from 'react';

interface DeferredExit<Result> {
  isExiting: boolean;
  requestExit(result: Result): void;
}

/** Calls `onExit` after the render that follows `requestExit`, so a discard guard can turn off first. */
export function useDeferredExit<Result extends object>(
  onExit: (result: Result) => void,
): DeferredExit<Result> {
  const [result, setResult] = useState<Result | null>(null);
  const exitScreen = useEffectEvent(onExit);
  useEffect(() => {
    if (result) {
      exitScreen(result);
    }
  }, [result]);
  return { isExiting: result !== null, requestExit: setResult };
}
