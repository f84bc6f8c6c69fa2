import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TradeSummary } from '../../components/TradeRow';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import type { Trade } from '../../models/trade';
import { Icon, Text } from '../../styles';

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

/** A swipe to the left deletes. Screen readers delete from the trade's form. */
export const SwipeRow = memo(function SwipeRowOf({ trade }: { trade: Trade }) {
  const navigation = useNavigation();
  const { remove } = useTradeEdit();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse's drag ends in a click, which must not open the trade.
  const isSwiped = useRef(false);

  // The list reuses a row for another trade.
  useLayoutEffect(() => {
    if (isSwiped.current) {
      isSwiped.current = false;
      swipeable.current?.reset();
    }
  }, [trade.id]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderPanel}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableOpen={async () => {
        if (!(await remove(trade.id))) {
          swipeable.current?.close();
        }
      }}>
      <View className='bg-surface'>
        <TradeSummary
          trade={trade}
          onPress={() => {
            if (!isSwiped.current) {
              navigation.navigate('TradeForm', { tradeId: trade.id });
            }
          }}
        />
      </View>
    </Swipeable>
  );
});
