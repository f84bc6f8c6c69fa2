import { useTranslation } from 'react-i18next';
import { formatDate, formatQuantity } from '../../core/format';
import { decimal } from '../../core/money';
import { kindOf } from '../../core/trades';
import { counted } from '../../i18n/counted';
import type { Trade, TradeKind } from '../../models/trade';
import { Text } from '../../styles';

const MOST_LISTED = 4;

/** The trades that a fix would add or change. */
export function Recorded({ trades = [] }: { trades?: readonly Trade[] }) {
  const { t } = useTranslation();
  const nameOf = (kind: TradeKind) =>
    kind === 'buy' || kind === 'sell'
      ? t(`common.tradeType.${kind}`)
      : t(`trades.kind.${kind}`);
  const lines =
    trades.length > MOST_LISTED
      ? [t('checks.form.trades', counted(trades.length))]
      : trades.map(trade =>
          [
            nameOf(kindOf(trade).kind),
            `${formatQuantity(decimal(trade.quantity))} ${trade.symbol}`,
            trade.exchange,
            formatDate(trade.executedAt),
          ].join(' · '),
        );
  return (
    <>
      <Text font='bold'>{t('checks.form.records')}</Text>
      <Text size={12} tone='muted'>
        {lines.join('\n')}
      </Text>
    </>
  );
}
