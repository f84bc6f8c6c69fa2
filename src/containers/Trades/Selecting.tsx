import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { TradeSummary } from '../../components/TradeRow';
import { counted } from '../../i18n/counted';
import type { Trade } from '../../models/trade';
import { Icon, Touch } from '../../styles';
import { BulkActions } from './BulkActions';

interface SelectingProps {
  trades: readonly Trade[];
  onDone: () => void;
}

const idOf = (trade: Trade) => trade.id;

/** The Trades tab while many are being picked. */
export function Selecting({ trades, onDone }: SelectingProps) {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  // An action never reaches a trade that has left the list.
  const ids = useMemo(
    () => new Set(trades.map(idOf).filter(id => ticked.has(id))),
    [ticked, trades],
  );
  const hasAll = ids.size === trades.length;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          onDone();
          return true;
        }).remove;
      }
    }, [onDone]),
  );

  function toggle(id: string) {
    const next = new Set(ids);
    if (!next.delete(id)) {
      next.add(id);
    }
    setTicked(next);
  }

  return (
    <Screen
      leave='tab'
      title={t('trades.select.title', counted(ids.size))}
      actions={
        <>
          <Button
            kind='link'
            label={t(hasAll ? 'trades.select.none' : 'trades.select.all')}
            onPress={() => setTicked(new Set(hasAll ? [] : trades.map(idOf)))}
          />
          <IconButton
            icon='close'
            label={t('trades.select.stop')}
            onPress={onDone}
          />
        </>
      }
      footer={<BulkActions ids={ids} onDone={onDone} />}>
      <CardList
        data={trades}
        keyExtractor={idOf}
        ListHeaderComponent={<View className='h-4' />}
        renderRow={trade => (
          <Touch
            role='checkbox'
            aria-checked={ids.has(trade.id)}
            onPress={() => toggle(trade.id)}>
            <TradeSummary
              trade={trade}
              leading={
                <Icon
                  name={
                    ids.has(trade.id)
                      ? 'checkbox-marked'
                      : 'checkbox-blank-outline'
                  }
                />
              }
            />
          </Touch>
        )}
      />
    </Screen>
  );
}
