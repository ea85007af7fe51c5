import { useEffect, useEffectEvent, useState } from 'react';

interface DeferredExit<Result> {
  isExiting: boolean;
  requestExit(result: Result): void;
}

/** Calls `onExit` one render after `requestExit`, so that a discard guard can turn off first. */
export function useDeferredExit<Result extends object>(
  onExit: (result: Result) => void,
): DeferredExit<Result> {
  const [result, setResult] = useState<Result | null>(null);
  const exitScreen = useEffectEvent(onExit);
  useEffect(() => {
    if (result) {
      // A microtask runs after all effects of this render, including those of a parent's guard.
      void Promise.resolve().then(() => exitScreen(result));
    }
  }, [result]);
  return { isExiting: result !== null, requestExit: setResult };
}
