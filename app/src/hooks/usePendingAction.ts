import { useRef, useState } from 'react';
import { showErrorToast } from '../components/common/toasts';

/** May return a promise. */
export type Action = () => unknown;

/** Wraps `action` so that a second tap is ignored while its promise is pending. */
export function usePendingAction(action: Action | undefined) {
  const [isPending, setIsPending] = useState(false);
  // State alone would let two taps within one frame through.
  const isRunning = useRef(false);

  function runAction(): void {
    if (isRunning.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    void result.catch(showErrorToast).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return { runAction, isPending };
}
