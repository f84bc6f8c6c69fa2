import { useTranslation } from 'react-i18next';
import { Money } from '../../components/Money';
import { Row } from '../../components/Row';
import type { PlacedLot } from '../../core/fifo';
import { formatDate, formatInr } from '../../core/format';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { Text } from '../../styles';

export function LotRow({
  lot,
  exchange,
}: {
  lot: PlacedLot;
  exchange: string;
}) {
  const { t } = useTranslation();
  const { hidden, quantityOf } = useHideableAmounts();
  const price = formatInr(lot.unitCostInr, { precision: 'price' });
  return (
    <Row
      title={quantityOf(lot.remainingQty, lot.trade.symbol)}
      subtitle={`${formatDate(lot.trade.executedAt)} · ${exchange}`}
      trailing={
        <>
          <Money amount={lot.costInr} hidden={hidden} />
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
