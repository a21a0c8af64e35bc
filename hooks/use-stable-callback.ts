import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function of fixed identity that calls the latest `callback`, so that memoized rows skip rendering. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args) => latestCallback.current(...args), []);
}
