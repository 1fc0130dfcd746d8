import { type ComponentRef, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Leaves room for the field's error text. */
const FIELD_MARGIN = 28;

export type FieldScrollViewProps = Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'onContentSizeChange'
>;

/**
 * A ScrollView that keeps its focused text field in view. iOS does not scroll to a multiline field,
 * nor after a KeyboardAvoidingView has made the scroll view shorter.
 */
export function FieldScrollView(props: FieldScrollViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function scrollToFocusedField({ onlyIfPartlyVisible }: { onlyIfPartlyVisible: boolean }): void {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    // The callback does not run for a field outside `content`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
      const { offset, height: viewportHeight } = viewport.current;
      if (onlyIfPartlyVisible && top >= offset + viewportHeight) return;
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
      if (minOffset > offset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }

  const handleKeyboardShow = useEffectEvent(() =>
    scrollToFocusedField({ onlyIfPartlyVisible: false }),
  );
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      // A multiline field grows as the user types. One that the user scrolled away from stays there.
      onContentSizeChange={() => {
        if (Keyboard.isVisible()) scrollToFocusedField({ onlyIfPartlyVisible: true });
      }}
    />
  );
}
