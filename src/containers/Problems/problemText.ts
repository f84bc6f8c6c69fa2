import { formatDate, formatQuantity } from '../../core/format';
import { i18n } from '../../i18n';
import type { Problem } from '../../models/book';
import type { TradeType } from '../../models/trade';

export const problemText = ({ trade, quantity }: Problem): string =>
  i18n.t(`tax.problems.why.${trade.type as Exclude<TradeType, 'buy'>}`, {
    quantity: formatQuantity(quantity),
    symbol: trade.symbol,
    date: formatDate(trade.executedAt),
  });
