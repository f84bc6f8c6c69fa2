import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';

export interface LongListProps<Item>
  extends Omit<FlashListProps<Item>, 'data' | 'onEndReached'> {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
}

// A phone's default. The browser's is twice as much.
const DRAWN_BEYOND_VIEW = 250;
const STAY_AT_OFFSET = { disabled: true };
// FlashList places every row that it is given, so it gets more only near its end.
const ROWS_AT_ONCE = 1000;
const SCREENS_AHEAD = 10;

/** Draws only the rows in view, however many there are. */
export function LongList<Item>({ data, ...props }: LongListProps<Item>) {
  const [count, setCount] = useState(ROWS_AT_ONCE);
  const given = useMemo(() => data.slice(0, count), [count, data]);
  return (
    <FlashList
      drawDistance={DRAWN_BEYOND_VIEW}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      ListFooterComponent={<View className='h-4' />}
      {...props}
      data={given}
      onEndReachedThreshold={SCREENS_AHEAD}
      onEndReached={
        count < data.length ? () => setCount(count + ROWS_AT_ONCE) : undefined
      }
    />
  );
}
