import type { ReactNode } from 'react';
import { useOverlay } from '../../common/Overlay';

/** Returns a function that shows a sheet and resolves to the sheet's answer. */
export function usePrompt() {
  const setOverlay = useOverlay();
  return <Answer>(renderSheet: (onAnswer: (answer: Answer) => void) => ReactNode) =>
    new Promise<Answer>(resolve => setOverlay(renderSheet(resolve))).finally(() =>
      setOverlay(null),
    );
}
