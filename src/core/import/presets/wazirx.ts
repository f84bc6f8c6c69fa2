import type { Layout } from '../types';
import {
  MARKET_COLUMNS,
  MARKET_REQUIRED,
  readMarketTrade,
  type MarketField,
} from './marketTrades';

export const wazirx: Layout<MarketField> = {
  id: 'wazirx',
  preset: 'wazirx',
  columns: MARKET_COLUMNS,
  required: MARKET_REQUIRED,
  sheets: ['exchangetrades', 'p2ptrades'],
  read: cells => readMarketTrade(cells, 'WazirX'),
};
