import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote } from '../../components/Card';
import { Chip } from '../../components/Choice';
import { CoinPicker } from '../../components/CoinPicker';
import { Field } from '../../components/Field';
import { PriceNote } from '../../components/PriceNote';
import { SkeletonRows } from '../../components/Skeleton';
import { formatQuantity } from '../../core/format';
import { ZERO } from '../../core/money';
import {
  HOLDING_PARTS,
  largestHolding,
  partOf,
  simulateSale,
} from '../../core/tax';
import { usePrices } from '../../hooks/usePrices';
import { useStores } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { fieldErrorText } from '../../i18n/fieldError';
import { Result } from './Result';
import type { Books } from '../../models/book';

export function SaleForm({
  books,
  firstCoinId,
}: {
  books: Books;
  firstCoinId?: string;
}) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const { quoteOf } = usePrices(firstCoinId ? [firstCoinId] : []);
  const [coin, setCoin] = useState<
    { coinId: string; symbol: string } | undefined
  >(() =>
    firstCoinId
      ? {
          coinId: firstCoinId,
          symbol:
            (books.get(firstCoinId) ?? quoteOf(firstCoinId))?.symbol ??
            firstCoinId,
        }
      : largestHolding(books),
  );
  const [quantity, setQuantity] = useState('');
  const [typedPrice, setTypedPrice] = useState<string>();
  const { coinId = '', symbol = '' } = coin ?? {};
  const coinIds = coin ? [coinId] : [];
  const livePrice = usePrices(coinIds).priceOf(coinId);
  const priceInr = typedPrice ?? livePrice?.toFixed() ?? '';
  const held = books.get(coinId)?.quantity ?? ZERO;
  const outcome = useWork(
    useCallback(
      () =>
        simulateSale(
          books,
          { coinId, symbol, quantity, priceInr },
          clock.now(),
        ),
      [books, clock, coinId, symbol, quantity, priceInr],
    ),
  );

  // A blank field or a leading 0 is typing in progress, not a mistake.
  function errorOf(field: 'quantity' | 'priceInr') {
    const error = outcome?.errors?.[field];
    return error && error !== 'required' && error !== 'zero'
      ? fieldErrorText(field, error)
      : undefined;
  }

  return (
    <>
      <CoinPicker
        value={coin}
        onChange={picked => {
          setCoin(picked);
          setTypedPrice(undefined);
        }}
      />
      <View>
        <Field
          label={t('common.field.quantity')}
          inputMode='decimal'
          value={quantity}
          onChangeText={setQuantity}
          error={errorOf('quantity')}
          hint={
            coin &&
            t('simulator.held', { quantity: formatQuantity(held), symbol })
          }
        />
        {held.isZero() ? null : (
          <View className='flex-row flex-wrap gap-x-2'>
            {HOLDING_PARTS.map(part => (
              <Chip
                key={part}
                label={t(`simulator.part.${part}`)}
                selected={quantity === partOf(held, part)}
                onPress={() => setQuantity(partOf(held, part))}
              />
            ))}
          </View>
        )}
      </View>
      <Field
        label={t('simulator.price')}
        inputMode='decimal'
        value={priceInr}
        onChangeText={setTypedPrice}
        error={errorOf('priceInr')}
      />
      {typedPrice === undefined ? <PriceNote coinIds={coinIds} /> : null}
      {!outcome ? (
        <SkeletonRows count={3} />
      ) : outcome.simulation ? (
        <Result simulation={outcome.simulation} />
      ) : (
        <Footnote>{t('simulator.prompt')}</Footnote>
      )}
      <Footnote>{t('simulator.nothingSaved')}</Footnote>
    </>
  );
}
