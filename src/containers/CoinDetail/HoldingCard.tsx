import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import { yearLabel } from '../../core/calendar';
import { hasOpenLots } from '../../core/fifo';
import {
  averageCost,
  coinRealizedEver,
  coinRealizedIn,
  type Holding,
} from '../../core/portfolio';
import { useCurrentTaxYear } from '../../hooks/useCurrentTaxYear';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { Text } from '../../styles';

export function HoldingCard({ holding }: { holding: Holding }) {
  const { t } = useTranslation();
  const { quantityOf } = useHideableAmounts();
  const year = useCurrentTaxYear();
  const { book, value, unrealized } = holding;
  return (
    <>
      <SectionTitle>{t('dashboard.coin.yourHolding')}</SectionTitle>
      <Card>
        <Line label={t('common.field.quantity')} testID='coin-quantity'>
          <Text font='bold'>{quantityOf(book.quantity, book.symbol)}</Text>
        </Line>
        {hasOpenLots(book) ? (
          <>
            <Line label={t('dashboard.coin.value')} testID='coin-value'>
              <Amount amount={value} />
            </Line>
            <Line label={t('dashboard.invested')} testID='coin-invested'>
              <Amount amount={book.cost} />
            </Line>
            <Line label={t('dashboard.coin.averageCost')} testID='average-cost'>
              <Amount amount={averageCost(book)} precision='price' />
            </Line>
            <Line label={t('dashboard.unrealized')} testID='coin-unrealized'>
              <Amount amount={unrealized} signed />
            </Line>
          </>
        ) : null}
        <Divider />
        <Line
          label={t('dashboard.realizedIn', { year: yearLabel(year) })}
          testID='coin-realized'>
          <Amount amount={coinRealizedIn(book, year)} signed />
        </Line>
        <Line
          label={t('dashboard.coin.realizedEver')}
          testID='coin-realized-ever'>
          <Amount amount={coinRealizedEver(book)} signed />
        </Line>
      </Card>
    </>
  );
}
