import { useState } from 'react';
import { CoinPicker } from '../../components/CoinPicker';
import { LinkOffer } from '../../components/LinkCoin';
import type { Coin } from '../../models/market';
import { errorOf, type FormPart } from './controls';

const SYMBOLS = {
  coinId: 'symbol',
  otherCoinId: 'otherSymbol',
  feeCoinId: 'feeSymbol',
} as const;

interface CoinFieldProps extends FormPart {
  name: keyof typeof SYMBOLS;
  label?: string;
}

export function CoinField({ form, name, label }: CoinFieldProps) {
  const [picked, setPicked] = useState<Coin>();
  const coinId = form.values[name];
  const symbol = form.values[SYMBOLS[name]];

  function pick(coin: Coin) {
    setPicked(coin);
    void form.setValues({
      ...form.values,
      [name]: coin.coinId,
      [SYMBOLS[name]]: coin.symbol,
    });
  }

  return (
    <>
      <CoinPicker
        label={label}
        value={picked ?? (coinId ? { coinId, symbol } : undefined)}
        error={errorOf(form, name)}
        onChange={pick}
      />
      {picked ? <LinkOffer listed={picked} /> : null}
    </>
  );
}
