import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** A null `content` removes the overlay. */
type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay>(() => {
  throw new Error('An overlay must be rendered inside <OverlayHost>');
});

/**
 * Draws overlays above `children`. React Native's Modal is not used: on iOS it covers toasts, and
 * it cannot open while another modal or a system picker is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays(current => {
      const next = new Map(current).set(id, content);
      if (content === null) next.delete(id);
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Returns the setter of one overlay, which is removed when the caller unmounts. */
export function useOverlay(): (content: ReactNode) => void {
  const setOverlay = use(OverlayContext);
  const id = useId();
  useLayoutEffect(() => () => setOverlay(id, null), [id, setOverlay]);
  return useCallback(content => setOverlay(id, content), [id, setOverlay]);
}

/** `children` see the app-wide contexts, but not those of the screen, such as its route. */
export function Overlay({ children }: { children: ReactNode }) {
  const setContent = useOverlay();
  useLayoutEffect(() => setContent(children), [children, setContent]);
  return null;
}

/** Returns a function that shows a sheet and resolves to the sheet's answer. */
export function usePrompt() {
  const setOverlay = useOverlay();
  return <Answer,>(renderSheet: (onAnswer: (answer: Answer) => void) => ReactNode) =>
    new Promise<Answer>(resolve => setOverlay(renderSheet(resolve))).finally(() =>
      setOverlay(null),
    );
}
