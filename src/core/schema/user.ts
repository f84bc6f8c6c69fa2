import type {
  CheckMark,
  OwnPrice,
  Usage,
  WatchedCoin,
} from '../../models/tables';
import { amount, count, id, instant, oneOf, text, type Table } from './columns';

export const watchlist: Table<WatchedCoin> = {
  columns: { id, symbol: text, name: text },
};

export const ownPrices: Table<OwnPrice> = {
  columns: { id, priceInr: amount, setAt: instant },
};

export const checkMarks: Table<CheckMark> = { columns: { id } };

export const usage: Table<Usage> = {
  columns: { id: oneOf({ imports: true }), used: count },
  staysOnPhone: true,
};
