import { useLayoutEffect, useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

interface Spot {
  x: number;
  y: number;
}

// Android takes two taps within 300 ms as a double tap, and iOS within 350.
const DOUBLE_TAP_MS = 350;
const SIZE = 48;

const useLastTap = create<{ tap?: Spot }>(() => ({}));

/** Covers the tapped spot for a moment, whatever the tap puts there. */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A key or a screen reader presses no spot.
  if (x > 0 || y > 0) {
    useLastTap.setState({ tap: { x, y } });
  }
}

const swallow = () => true;

/**
 * Takes the second half of a double tap, so that it never lands on the next
 * step's button. It goes last in each native layer: the app, and each modal.
 */
export function TapShield() {
  const tap = useLastTap(state => state.tap);
  const layer = useRef<View>(null);
  const [corner, setCorner] = useState({ left: 0, top: 0 });

  // The time runs from when the next step is drawn, however long that took.
  useLayoutEffect(() => {
    if (!tap) {
      return undefined;
    }
    const origin = layer.current?.getBoundingClientRect();
    setCorner({
      left: tap.x - SIZE / 2 - (origin?.left ?? 0),
      top: tap.y - SIZE / 2 - (origin?.top ?? 0),
    });
    const timer = setTimeout(
      () => useLastTap.setState({ tap: undefined }),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [tap]);

  const square = { ...corner, width: SIZE, height: SIZE };
  return tap ? (
    <View
      ref={layer}
      aria-hidden
      pointerEvents='box-none'
      className='absolute inset-0 z-50'>
      <View
        testID='tapShield'
        onStartShouldSetResponder={swallow}
        className='absolute select-none'
        style={square}
      />
    </View>
  ) : null;
}
