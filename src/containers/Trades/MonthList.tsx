import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSlice, SectionTitle } from '../../components/Card';
import { formatMonth } from '../../core/format/listDates';
import { rowKey } from '../../core/trades';
import type { TradeListRow } from '../../models/entry';

type Item = string | { row: TradeListRow; first: boolean; last: boolean };

function underMonths(rows: readonly TradeListRow[]): Item[] {
  const months = rows.map(({ at }) => formatMonth(at));
  return rows.flatMap((row, index) => {
    const month = months[index]!;
    const first = month !== months[index - 1];
    const item = { row, first, last: month !== months[index + 1] };
    return first ? [month, item] : item;
  });
}

const keyOf = (item: Item) =>
  typeof item === 'string' ? item : rowKey(item.row);
const typeOf = (item: Item) => typeof item;

const STAY_AT_OFFSET = { disabled: true };
const DRAWN_BEYOND_VIEW = 250;
const SCREENS_AHEAD = 3;

interface MonthListProps {
  rows: readonly TradeListRow[];
  renderRow: (row: TradeListRow) => ReactNode;
  onNearEnd?: () => void;
}

/** A card for each month. It asks for more rows as its end comes near. */
export function MonthList({ rows, renderRow, onNearEnd }: MonthListProps) {
  const items = useMemo(() => underMonths(rows), [rows]);
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      typeof item === 'string' ? (
        <View className='px-4 py-2'>
          <SectionTitle>{item}</SectionTitle>
        </View>
      ) : (
        <View className='px-4'>
          <CardSlice first={item.first} last={item.last}>
            {renderRow(item.row)}
          </CardSlice>
        </View>
      ),
    [renderRow],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      drawDistance={DRAWN_BEYOND_VIEW}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      onEndReached={onNearEnd}
      onEndReachedThreshold={SCREENS_AHEAD}
      ListFooterComponent={<View className='h-4' />}
    />
  );
}
