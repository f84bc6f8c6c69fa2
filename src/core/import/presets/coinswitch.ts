import type { Layout } from '../types';
import {
  MARKET_COLUMNS,
  MARKET_REQUIRED,
  readMarketTrade,
  type MarketField,
} from './marketTrades';

export const coinswitch: Layout<MarketField> = {
  id: 'coinswitch',
  preset: 'coinswitch',
  columns: MARKET_COLUMNS,
  required: ['id', ...MARKET_REQUIRED],
  sheets: ['spottrades'],
  read: cells => readMarketTrade(cells, 'CoinSwitch'),
};
