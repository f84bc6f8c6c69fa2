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
import { useBooks } from '../../hooks/useBooks';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { usePrices } from '../../hooks/usePrices';
import { useLedger, useStores } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { useYearTax } from '../../hooks/useYearTax';
import { fieldErrorText } from '../../i18n/fieldError';
import type { RootParams } from '../../models/routes';
import { Result } from './Result';

export function SaleForm({
  first,
}: {
  first: NonNullable<RootParams['Simulator']>;
}) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const coins = useLedger(ledger => ledger.coins);
  const year = useYearTax(useCurrentTaxYear());
  const { quoteOf } = usePrices(first.coinId ? [first.coinId] : []);
  const [coin, setCoin] = useState<
    { coinId: string; symbol: string } | undefined
  >(() =>
    first.coinId
      ? {
          coinId: first.coinId,
          symbol:
            (coins.get(first.coinId) ?? quoteOf(first.coinId))?.symbol ??
            first.coinId,
        }
      : largestHolding(coins),
  );
  const [quantity, setQuantity] = useState(first.quantity ?? '');
  const [typedPrice, setTypedPrice] = useState(first.priceInr);
  const { coinId = '', symbol = '' } = coin ?? {};
  const coinIds = coin ? [coinId] : [];
  const books = useBooks(coinIds);
  const livePrice = usePrices(coinIds).priceOf(coinId);
  const priceInr = typedPrice ?? livePrice?.toFixed() ?? '';
  const held = coins.get(coinId)?.quantity ?? ZERO;
  const outcome = useWork(
    useCallback(
      () =>
        books &&
        simulateSale(
          year,
          books.get(coinId)?.lots ?? [],
          { coinId, symbol, quantity, priceInr },
          clock.now(),
        ),
      [books, clock, coinId, symbol, quantity, priceInr, year],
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
          if (picked.coinId !== coinId) {
            setCoin(picked);
            setQuantity('');
            setTypedPrice(undefined);
          }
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
        <Result
          simulation={outcome.simulation}
          surcharge={year.choices.surcharge}
        />
      ) : (
        <Footnote>{t('simulator.prompt')}</Footnote>
      )}
      <Footnote>{t('simulator.nothingSaved')}</Footnote>
    </>
  );
}
