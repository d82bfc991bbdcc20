import { useCallback, useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous task, and returns the signal of the next one. */
  createSignal(): AbortSignal;
  abortTask(): void;
}

/** Makes one task at a time cancellable, and aborts it when the component unmounts. */
export function useAbortController(): AbortControls {
  const controllerRef = useRef<AbortController>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  const createSignal = useCallback(() => {
    abortTask();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }, [abortTask]);

  useEffect(() => abortTask, [abortTask]);
  return { createSignal, abortTask };
}
