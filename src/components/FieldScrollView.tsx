import {
  type ComponentRef,
  createContext,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Leaves room for the field's error text. */
const FIELD_MARGIN = 28;

type ScrollToField = (
  field: Pick<ComponentRef<typeof View>, 'measureLayout'> | null | undefined,
  options?: { onlyIfPartlyVisible: boolean },
) => void;

const ScrollToFieldContext = createContext<ScrollToField>(() => {});

/** Returns the function that brings a view of the enclosing FieldScrollView into view. */
export function useScrollToField(): ScrollToField {
  return useContext(ScrollToFieldContext);
}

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

  const scrollToField = useCallback<ScrollToField>((field, options) => {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    // The callback does not run for a field outside `content`.
    field?.measureLayout(content, (_x, top, _width, height) => {
      const { offset, height: viewportHeight } = viewport.current;
      const isOutOfView = top >= offset + viewportHeight || top + height <= offset;
      if (options?.onlyIfPartlyVisible && isOutOfView) return;
      const minOffset = top + height + FIELD_MARGIN - viewportHeight;
      const newOffset = Math.min(top, Math.max(offset, minOffset));
      if (newOffset !== offset) scrollRef.current?.scrollTo({ y: newOffset });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToField(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToField]);

  return (
    <ScrollToFieldContext value={scrollToField}>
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
          if (!Keyboard.isVisible()) return;
          scrollToField(TextInput.State.currentlyFocusedInput(), { onlyIfPartlyVisible: true });
        }}
      />
    </ScrollToFieldContext>
  );
}
