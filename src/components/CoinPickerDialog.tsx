import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnlisted } from '../core/coins';
import { newUnlistedCoin } from '../core/trades';
import { useCoinSearch } from '../hooks/useCoinSearch';
import { useLedger } from '../hooks/useStores';
import type { Coin } from '../models/market';
import { Icon, Text } from '../styles';
import { CoinBadge } from './CoinBadge';
import { CoinListNote } from './CoinListNote';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { Row, Tag } from './Row';

interface CoinPickerDialogProps {
  onPick: (coin: Coin) => void;
  onClose: () => void;
}

const MOST_SHOWN = 20;

export function CoinPickerDialog({ onPick, onClose }: CoinPickerDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const books = useLedger(ledger => ledger.coins);
  const { coins: found, missingList } = useCoinSearch(text);
  const coins = found.slice(0, MOST_SHOWN);
  const unlisted = newUnlistedCoin(text, books);
  return (
    <Dialog title={t('trades.coin.choose')} onClose={onClose}>
      <Field
        autoFocus
        autoCapitalize='none'
        label={t('trades.coin.search')}
        value={text}
        onChangeText={setText}
      />
      {/* Tall enough that the search field stays put as the results shrink. */}
      <View className='-mx-4 min-h-[720px]'>
        {coins.map(coin => (
          <Row
            key={coin.coinId}
            title={coin.name}
            subtitle={coin.symbol}
            tag={
              isUnlisted(coin.coinId) && (
                <Tag label={t('trades.coin.unlisted')} />
              )
            }
            leading={<CoinBadge coinId={coin.coinId} symbol={coin.symbol} />}
            onPress={() => onPick(coin)}
          />
        ))}
        {missingList && text.trim() ? (
          <View className='px-4 py-2'>
            <CoinListNote poll={missingList} />
          </View>
        ) : null}
        {unlisted ? (
          <Row
            title={t('trades.coin.useUnlisted', unlisted)}
            subtitle={t('trades.coin.unlistedHint')}
            leading={<Icon name='plus-circle-outline' size={32} tone='muted' />}
            onPress={() => onPick(unlisted)}
          />
        ) : null}
        {coins.length === 0 && !unlisted && !missingList ? (
          <Text tone='muted' className='px-4'>
            {t('trades.coin.noMatch')}
          </Text>
        ) : null}
      </View>
    </Dialog>
  );
}
