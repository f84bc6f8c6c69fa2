import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSlice } from './Card';

interface CardListProps<Item>
  extends Omit<FlashListProps<Item>, 'renderItem' | 'data'> {
  data: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

// A phone's default. The browser's is twice as much.
export const DRAWN_BEYOND_VIEW = 250;
const STAY_AT_OFFSET = { disabled: true };

/** A long list drawn as one card. Wrap its header and footer in a Stack. */
export function CardList<Item>({
  data,
  renderRow,
  ...props
}: CardListProps<Item>): ReactElement {
  const lastIndex = data.length - 1;
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View className='px-4'>
        <CardSlice first={index === 0} last={index === lastIndex}>
          {renderRow(item, index)}
        </CardSlice>
      </View>
    ),
    [lastIndex, renderRow],
  );
  return (
    <FlashList
      drawDistance={DRAWN_BEYOND_VIEW}
      keyboardShouldPersistTaps='handled'
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      ListFooterComponent={<View className='h-4' />}
      {...props}
      data={data}
      renderItem={renderItem}
    />
  );
}
