import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { Form } from './Form';
import type { Turn } from '../../stores/ledger';
import { useLedgerRead } from '../../hooks/useLedgerRead';

function StoredTrade({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  const { value: found } = useLedgerRead(
    useCallback(
      ({ database }: Turn) => database.find('trades', 'id', [tradeId]),
      [tradeId],
    ),
  );
  // Kept, so that the form stays whole while it closes after a delete.
  const [trade, setTrade] = useState(found?.[0]);
  if (!trade && found?.[0]) {
    setTrade(found[0]);
  }
  if (!found) {
    return null;
  }
  return trade ? (
    <Form editing={trade} fields={trade} />
  ) : (
    <Screen title={t('trades.form.edit')}>
      <EmptyState
        icon='book-open-outline'
        title={t('trades.form.gone')}
        text={t('trades.form.goneHint')}
      />
    </Screen>
  );
}

export default function TradeForm({
  route: { params: { tradeId, fields } = {} },
}: NativeStackScreenProps<RootParams, 'TradeForm'>) {
  const { t } = useTranslation();
  const ready = useLedger(ledger => ledger.status === 'ready');
  if (!tradeId) {
    return <Form fields={fields} />;
  }
  return ready ? (
    <StoredTrade key={tradeId} tradeId={tradeId} />
  ) : (
    <Screen title={t('trades.form.edit')}>
      <Body>
        <SkeletonRows />
      </Body>
    </Screen>
  );
}
