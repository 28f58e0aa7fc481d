import { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { getRevealOffset } from './keyboardScroll';

interface KeyboardAwareScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'refreshControl' | 'alwaysBounceVertical'
> {
  contentStyle: ViewStyle;
}

/** Scrolls to the focused field. A KeyboardAvoidingView around it only makes it shorter. */
export function KeyboardAwareScrollView({
  contentStyle,
  children,
  ...props
}: KeyboardAwareScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function revealFocusedField() {
    if (!content.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    // The callback is not called for a field outside `content`, such as one in a sheet above it.
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const offset = getRevealOffset({ top, height }, viewport.current);
      if (offset !== null) scrollView.current?.scrollTo({ y: offset });
    });
  }

  // The view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    viewport.current.height = nativeEvent.layout.height;
    if (Keyboard.isVisible()) revealFocusedField();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    viewport.current.top = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...props}
    >
      <View ref={content} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
