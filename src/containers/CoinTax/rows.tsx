import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DisposalLine } from '../../components/DisposalLine';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { formatDate } from '../../core/format';
import { decimal, type Decimal } from '../../core/money';
import { saleTotals, type Sale } from '../../core/tax';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useWork } from '../../hooks/useWork';
import type { Disposal } from '../../models/book';
import { Icon, Text, Touch } from '../../styles';

interface SaleRowProps {
  sale: Sale;
  isOpen: boolean;
  onToggle: () => void;
}

export function SaleRow({ sale, isOpen, onToggle }: SaleRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantityOf, rupeesOf } = useHideableAmounts();
  const { trade } = sale;
  const totals = useWork(useCallback(() => saleTotals(sale), [sale]));
  const result = (kind: 'gain' | 'loss', amount: Decimal) =>
    amount.isZero() ? null : (
      <Text size={12} tone={kind}>
        {t(`tax.sale.${kind}`, {
          amount: rupeesOf(amount),
        })}
      </Text>
    );
  return (
    <>
      <Row
        expanded={isOpen}
        onPress={onToggle}
        title={t('tax.sale.sold', {
          coins: quantityOf(decimal(trade.quantity), trade.symbol),
        })}
        tag={
          <Icon
            name={isOpen ? 'menu-up' : 'menu-down'}
            size={20}
            tone='muted'
          />
        }
        subtitle={`${formatDate(trade.executedAt)} · ${trade.exchange}`}
        trailing={
          totals && (
            <>
              <Amount amount={totals.proceeds} />
              {result('gain', totals.gains)}
              {result('loss', totals.losses)}
            </>
          )
        }
      />
      {isOpen ? (
        <Button
          kind='link'
          className='ml-2 self-start'
          label={t('tax.sale.open')}
          onPress={() =>
            navigation.navigate('TradeForm', { tradeId: trade.id })
          }
        />
      ) : null}
    </>
  );
}

/** Leads to the lot's buy, or to the fix when it has none. */
export function LotRow({ disposal }: { disposal: Disposal }) {
  const navigation = useNavigation();
  const { lot, sale } = disposal;
  return (
    <Touch
      className='bg-canvas'
      onPress={() =>
        lot
          ? navigation.navigate('TradeForm', { tradeId: lot.trade.id })
          : navigation.navigate('Problems', { coinId: sale.coinId })
      }>
      <DisposalLine disposal={disposal} />
    </Touch>
  );
}
