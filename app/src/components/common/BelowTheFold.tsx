import type { ReactNode } from 'react';
import { useHasPainted } from '../../hooks/useHasPainted';

/** Renders the part of a long screen that starts out of view once the first frame is drawn. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useHasPainted() ? children : null;
}
