import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useLedger, useStores } from '../../hooks/useStores';
import type { RootParams } from '../../models/routes';
import { Form } from './Form';

function StoredTrade({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  const { ledger } = useStores();
  // Read once, so that the form stays whole while it closes after a delete.
  const [trade] = useState(() =>
    ledger.getState().trades.find(({ id }) => id === tradeId),
  );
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
