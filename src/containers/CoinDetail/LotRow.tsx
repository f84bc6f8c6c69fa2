import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { unitCost, type PlacedLot } from '../../core/fifo';
import { formatDate, formatInr } from '../../core/format';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { Text } from '../../styles';

export function LotRow({
  placed: { lot, remainingQty, costInr },
  exchange,
}: {
  placed: PlacedLot;
  exchange: string;
}) {
  const { t } = useTranslation();
  const { hidden, quantityOf } = useHideableAmounts();
  const price = formatInr(unitCost(lot.totalInr, lot.quantity), {
    precision: 'price',
  });
  return (
    <Row
      title={quantityOf(remainingQty, lot.trade.symbol)}
      subtitle={`${formatDate(lot.trade.executedAt)} · ${exchange}`}
      trailing={
        <>
          <Amount amount={costInr} />
          {hidden ? null : (
            <Text size={12} tone='muted'>
              {t('dashboard.coin.lotCost', { price })}
            </Text>
          )}
        </>
      }
    />
  );
}
