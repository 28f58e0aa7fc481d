import { useLayoutEffect, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';
import { Overlay } from './Overlay';

interface DialogProps {
  label: string;
  onClose: () => void;
  fillsHeight?: boolean;
  children: ReactNode;
}

const TOP_MARGIN = 24;

/** Shows `children` at the bottom of a dimmed screen, above the keyboard, while mounted. */
export function Dialog({ label, onClose, fillsHeight = false, children }: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation(48);
  useAndroidBackButton(onClose);
  // Otherwise typing would continue in a field that the dialog covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const layoutStyle = {
    marginTop: insets.top + TOP_MARGIN,
    flexShrink: 1,
    flexGrow: fillsHeight ? 1 : 0,
  };
  return (
    <Overlay>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose}>
        <Animated.View
          style={{ flex: 1, backgroundColor: colors.backdrop, opacity: entranceStyle.opacity }}
        />
      </Pressable>
      <KeyboardAvoidingView behavior="padding" style={styles.positioner}>
        <Animated.View
          role="dialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[layoutStyle, entranceStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  positioner: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
