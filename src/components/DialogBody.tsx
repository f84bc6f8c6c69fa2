import { useRef, type PropsWithChildren } from 'react';
import {
  ScrollView,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
} from 'react-native';

/** Room for a field's hint or error. */
const BELOW_FIELD = 24;

/** A dialog's scrolling content. When the keyboard shortens it, the focused field stays in view. */
export function DialogBody({ children }: PropsWithChildren) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<FocusEvent['target']>(undefined);
  const lastHeight = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (hasShrunk && content.current) {
      focused.current?.measureLayout?.(content.current, (_x, y, _w, height) =>
        scroller.current?.scrollTo({
          y: Math.max(0, Math.min(y, y + height + BELOW_FIELD - layout.height)),
          animated: false,
        }),
      );
    }
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps='handled'
      tabIndex={0}
      onLayout={reveal}>
      <View
        ref={content}
        onFocus={({ target }) => (focused.current = target)}
        onBlur={() => (focused.current = undefined)}
        className='gap-3 px-4 pb-4'>
        {children}
      </View>
    </ScrollView>
  );
}
