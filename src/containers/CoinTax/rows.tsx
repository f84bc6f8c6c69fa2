import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DisposalLine } from '../../components/DisposalLine';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { taxYearOf } from '../../core/calendar';
import { hasUnknownCost } from '../../core/fifo';
import { formatDate } from '../../core/format';
import { decimal, type Decimal } from '../../core/money';
import { resultsUnder, saleTotals, type Sale } from '../../core/tax';
import { kindOf } from '../../core/trades';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useWork } from '../../hooks/useWork';
import type { breakdown } from '../../i18n/breakdown';
import type { Disposal, Receipt, WriteOff } from '../../models/book';
import type { FeeReading } from '../../models/filing';
import type { Trade } from '../../models/trade';
import { Icon, Text, Touch } from '../../styles';

interface SaleRowProps {
  sale: Sale;
  reading: FeeReading;
  isOpen: boolean;
  onToggle: () => void;
}

export function SaleRow({ sale, reading, isOpen, onToggle }: SaleRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantityOf, rupeesOf } = useHideableAmounts();
  const { trade } = sale;
  const totals = useWork(useCallback(() => saleTotals(sale), [sale]));
  const results = totals && resultsUnder(totals, reading);
  const result = (kind: 'gain' | 'loss', amount: Decimal) =>
    amount.isZero() ? null : (
      <Text size={12} tone={kind}>
        {t(`breakdown.sale.${kind}`, {
          amount: rupeesOf(amount),
        })}
      </Text>
    );
  return (
    <>
      <Row
        expanded={isOpen}
        onPress={onToggle}
        title={t('breakdown.sale.sold', {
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
          results && (
            <>
              <Amount amount={totals.proceeds} />
              {result('gain', results.gains)}
              {result('loss', results.losses)}
            </>
          )
        }
      />
      {isOpen ? (
        <Button
          kind='link'
          className='ml-2 self-start'
          label={t('breakdown.sale.open')}
          onPress={() =>
            navigation.navigate('TradeForm', { tradeId: trade.id })
          }
        />
      ) : null}
    </>
  );
}

/** Leads to the lot's trade, or to the fix when its cost is unknown. */
export function LotRow({
  disposal,
  reading,
}: {
  disposal: Disposal;
  reading: FeeReading;
}) {
  const navigation = useNavigation();
  const { lot, sale } = disposal;
  return (
    <Touch
      className='bg-canvas'
      onPress={() =>
        lot && !hasUnknownCost(disposal)
          ? navigation.navigate('TradeForm', { tradeId: lot.trade.id })
          : navigation.navigate('Problems', {
              coinId: sale.coinId,
              year: taxYearOf(sale.executedAt),
            })
      }>
      <DisposalLine disposal={disposal} reading={reading} />
    </Touch>
  );
}

type EntryKind = keyof typeof breakdown.entry;

interface EntryRowProps {
  trade: Trade;
  at: string;
  quantity: Decimal;
  amount: Decimal;
  caption: string;
}

function EntryRow({ trade, at, quantity, amount, caption }: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantityOf } = useHideableAmounts();
  return (
    <Row
      title={t(`breakdown.entry.${kindOf(trade).kind as EntryKind}`, {
        coins: quantityOf(quantity, trade.symbol),
      })}
      subtitle={`${formatDate(at)} · ${trade.exchange}`}
      trailing={
        <>
          <Amount amount={amount} />
          <Text size={12} tone='muted'>
            {caption}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('TradeForm', { tradeId: trade.id })}
    />
  );
}

export function ReceiptRow({ trade, incomeInr }: Receipt) {
  const { t } = useTranslation();
  return (
    <EntryRow
      trade={trade}
      at={trade.executedAt}
      quantity={decimal(trade.quantity)}
      amount={incomeInr}
      caption={t('breakdown.income')}
    />
  );
}

export function WriteOffRow({ trade, at, qty, costInr }: WriteOff) {
  const { t } = useTranslation();
  return (
    <EntryRow
      trade={trade}
      at={at}
      quantity={qty}
      amount={costInr}
      caption={t('breakdown.cost')}
    />
  );
}
