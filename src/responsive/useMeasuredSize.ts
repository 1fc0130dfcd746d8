import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is the window's until its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A screen in a hidden tab can report a zero width, which would reset its scroll position.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size ?? windowSize, handleLayout];
}
