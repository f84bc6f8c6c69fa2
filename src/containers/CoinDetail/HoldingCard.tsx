import { useTranslation } from 'react-i18next';
import { Card, SectionTitle } from '../../components/Card';
import { Money } from '../../components/Money';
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
  const { hidden, quantityOf } = useHideableAmounts();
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
              <Money amount={value} hidden={hidden} />
            </Line>
            <Line label={t('dashboard.invested')} testID='coin-invested'>
              <Money amount={book.cost} hidden={hidden} />
            </Line>
            <Line label={t('dashboard.coin.averageCost')} testID='average-cost'>
              <Money
                amount={averageCost(book)}
                precision='price'
                hidden={hidden}
              />
            </Line>
            <Line label={t('dashboard.unrealized')} testID='coin-unrealized'>
              <Money amount={unrealized} signed hidden={hidden} />
            </Line>
          </>
        ) : null}
        <Divider />
        <Line
          label={t('dashboard.realizedIn', { year: yearLabel(year) })}
          testID='coin-realized'>
          <Money amount={coinRealizedIn(book, year)} signed hidden={hidden} />
        </Line>
        <Line
          label={t('dashboard.coin.realizedEver')}
          testID='coin-realized-ever'>
          <Money amount={coinRealizedEver(book)} signed hidden={hidden} />
        </Line>
      </Card>
    </>
  );
}
