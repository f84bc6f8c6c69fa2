// Made-up figures, the same on every run.
import { KNOWN_COINS } from '../../../core/coins';

const COUNT = 340;

const MAJOR_COINS = 100;

const PRICES: Record<string, number> = {
  BTC: 8_000_000,
  ETH: 260_000,
  USDT: 88,
  USDC: 88,
  DAI: 88,
  XRP: 210.4,
  SOL: 12_500,
  BNB: 62_000,
  DOGE: 14.26,
  SHIB: 0.001087,
  ADA: 42.73,
  PEPE: 0.0009124,
  BONK: 0.001312,
  BTT: 0.00004871,
  LINK: 1204.8,
};

/** A fixed scatter from 0 to 1. */
const scatter = (index: number, step: number) =>
  (((index + 3) * (index + 11) * step) % 1009) / 1009;

const rounded = (value: number) => Number(value.toPrecision(5));

export const SAMPLE_COINS = Array.from({ length: COUNT }, (_, index) => {
  const rank = index + 1;
  const { id, ticker, name } = KNOWN_COINS[index] ?? {
    id: `sample-coin-${rank}`,
    ticker: `SMP${rank}`,
    name: `Sample Coin ${rank}`,
  };
  const price = PRICES[ticker] ?? rounded(10 ** (scatter(index, 37) * 4 - 1));
  const cap = Math.round(1.6e14 / rank ** 2);
  const isThin = rank > MAJOR_COINS && rank % 20 === 0;
  const swing = isThin
    ? 90
    : price === PRICES.USDT
    ? 0.1
    : index < 2 || rank > MAJOR_COINS
    ? 5
    : 16;
  const change = (step: number, scale: number) =>
    rounded((scatter(index, step) * 2 - 1) * swing * scale);
  return {
    id,
    symbol: ticker.toLowerCase(),
    name,
    current_price: price,
    market_cap: cap,
    market_cap_rank: rank,
    total_volume: isThin
      ? 150_000
      : Math.round(cap * (0.02 + scatter(index, 53) / 10)),
    price_change_percentage_1h_in_currency: change(71, 0.15),
    price_change_percentage_24h_in_currency: change(113, 1),
    price_change_percentage_7d_in_currency: change(197, isThin ? 1 : 2),
    price_change_percentage_30d_in_currency: change(251, isThin ? 1 : 3),
  };
});

export type SampleCoin = (typeof SAMPLE_COINS)[number];

export const SAMPLE_TRENDING = [21, 12, 5, 0, 48, 62, 39, 1, 58, 44, 8, 29].map(
  index => SAMPLE_COINS[index]!,
);
