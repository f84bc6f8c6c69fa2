import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { rowKey } from '../../core/trades';
import type { TradeListRow } from '../../models/entry';
import { Icon, Text, Touch } from '../../styles';
import { ListedRow } from './ListedRow';
import { useRowActions, type OnPair } from './useRowActions';

function DeletePanel() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className='w-40 items-center justify-center bg-loss'>
      <Icon name='trash-can-outline' size={20} tone='surface' />
      <Text size={12} font='bold' tone='surface'>
        {t('trades.delete')}
      </Text>
    </View>
  );
}

const renderPanel = () => <DeletePanel />;

interface SwipeRowProps {
  row: TradeListRow;
  onPair: OnPair;
}

/** A swipe to the left deletes. Screen readers delete from the trade's form. */
export const SwipeRow = memo(function SwipeRowOf({
  row,
  onPair,
}: SwipeRowProps) {
  const actions = useRowActions();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse's drag ends in a click, which must not open the trade.
  const swiped = useRef<{ key: string; isDeleted?: boolean }>(undefined);

  // The list reuses this view for another row, or for the same one after an undo.
  useLayoutEffect(() => {
    const { key, isDeleted } = swiped.current ?? {};
    if (key && (isDeleted || key !== rowKey(row))) {
      swiped.current = undefined;
      swipeable.current?.reset();
    }
  }, [row]);

  async function onSwiped() {
    const swipe = swiped.current;
    if (row.isPair) {
      onPair(row, 'delete');
    } else if (swipe && (await actions.delete(row))) {
      swipe.isDeleted = true;
      return;
    }
    swipeable.current?.close();
  }

  function onPress() {
    if (!swiped.current) {
      return row.isPair ? onPair(row, 'open') : actions.open(row);
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderPanel}
      onSwipeableOpenStartDrag={() => (swiped.current = { key: rowKey(row) })}
      onSwipeableClose={() => (swiped.current = undefined)}
      onSwipeableOpen={onSwiped}>
      <View className='bg-surface'>
        <Touch onPress={onPress}>
          <ListedRow row={row} />
        </Touch>
      </View>
    </Swipeable>
  );
});
