import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle } from '../../components/Card';
import { CoinBadge } from '../../components/CoinBadge';
import { Dialog } from '../../components/Dialog';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { coinName } from '../../core/coins';
import { exchangeNames } from '../../core/fifo';
import { heldByExchange } from '../../core/portfolio';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useLedger } from '../../hooks/useStores';
import { useLivePortfolio } from './livePortfolio';

interface HeldOnDialogProps {
  /** Exchange keys. */
  exchanges: readonly string[] | 'all';
  onClose: () => void;
}

/** Lists what is held on these exchanges. */
export function HeldOnDialog({ exchanges, onClose }: HeldOnDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantityOf } = useHideableAmounts();
  const { priceOf, quoteOf } = useLivePortfolio().prices;
  const coins = useLedger(ledger => ledger.coins);
  const names = exchangeNames(coins);
  const held = heldByExchange(coins.values(), priceOf).filter(
    ([key]) => exchanges === 'all' || exchanges.includes(key),
  );
  const onlyName = held.length === 1 && names.get(held[0]![0]);

  return (
    <Dialog title={onlyName || t('dashboard.byExchange')} onClose={onClose}>
      {held.map(([key, balances]) => (
        <Fragment key={key}>
          {onlyName ? null : <SectionTitle>{names.get(key)!}</SectionTitle>}
          <RowGroup>
            {balances.map(({ coin, quantity, value }) => (
              <Row
                brief
                key={coin.coinId}
                leading={
                  <CoinBadge coinId={coin.coinId} symbol={coin.symbol} />
                }
                title={quoteOf(coin.coinId)?.name ?? coinName(coin)}
                subtitle={quantityOf(quantity, coin.symbol)}
                trailing={<Amount amount={value} />}
                onPress={() => {
                  onClose();
                  navigation.navigate('CoinDetail', { coinId: coin.coinId });
                }}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Dialog>
  );
}
