import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, for charts that need it as a number. It is 0 until laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setWidth(nativeEvent.layout.width);
  return { width, onLayout };
}
