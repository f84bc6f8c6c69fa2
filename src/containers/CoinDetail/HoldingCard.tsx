import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import { yearLabel } from '../../core/calendar';
import { hasOpenLots } from '../../core/fifo';
import type { Decimal } from '../../core/money';
import {
  averageCost,
  coinRealizedEver,
  coinRealizedIn,
  unrealizedAt,
  valueAt,
} from '../../core/portfolio';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import type { CoinSummary } from '../../models/summary';
import { Text } from '../../styles';

export function HoldingCard({
  coin,
  price,
}: {
  coin: CoinSummary;
  price: Decimal | null;
}) {
  const { t } = useTranslation();
  const { quantityOf } = useHideableAmounts();
  const year = useCurrentTaxYear();
  return (
    <>
      <SectionTitle>{t('dashboard.coin.yourHolding')}</SectionTitle>
      <Card>
        <Line label={t('common.field.quantity')} testID='coin-quantity'>
          <Text font='bold'>{quantityOf(coin.quantity, coin.symbol)}</Text>
        </Line>
        {hasOpenLots(coin) ? (
          <>
            <Line label={t('dashboard.coin.value')} testID='coin-value'>
              <Amount amount={valueAt(coin.quantity, price)} />
            </Line>
            <Line label={t('dashboard.invested')} testID='coin-invested'>
              <Amount amount={coin.cost} />
            </Line>
            <Line label={t('dashboard.coin.averageCost')} testID='average-cost'>
              <Amount amount={averageCost(coin)} precision='price' />
            </Line>
            <Line label={t('dashboard.unrealized')} testID='coin-unrealized'>
              <Amount amount={unrealizedAt(coin, price)} signed />
            </Line>
          </>
        ) : null}
        <Divider />
        <Line
          label={t('dashboard.realizedIn', { year: yearLabel(year) })}
          testID='coin-realized'>
          <Amount amount={coinRealizedIn(coin, year)} signed />
        </Line>
        <Line
          label={t('dashboard.coin.realizedEver')}
          testID='coin-realized-ever'>
          <Amount amount={coinRealizedEver(coin)} signed />
        </Line>
      </Card>
    </>
  );
}
