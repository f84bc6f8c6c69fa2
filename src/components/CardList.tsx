import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSlice } from './Card';
import { LongList, type LongListProps } from './LongList';

interface CardListProps<Item> extends Omit<LongListProps<Item>, 'renderItem'> {
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A long list drawn as one card. Wrap its header and footer in a Stack. */
export function CardList<Item>({
  renderRow,
  ...props
}: CardListProps<Item>): ReactElement {
  const lastIndex = props.data.length - 1;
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
  return <LongList {...props} renderItem={renderItem} />;
}
