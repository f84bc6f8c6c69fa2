import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { entryOfEvent } from '../../core/trades';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import type { RootParams } from '../../models/routes';
import type { Trade } from '../../models/trade';
import { wholeEvents } from '../../services/database/events';
import type { Turn } from '../../stores/ledger';
import { Form } from './Form';

function StoredEvent({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  // Read once, so that the form stays whole while it closes after a delete.
  const [event, setEvent] = useState<Trade[]>();
  const read = useCallback(
    ({ database }: Turn) => wholeEvents(database, [tradeId]),
    [tradeId],
  );
  const { value: found } = useLedgerRead(event ? undefined : read);
  if (found && !event) {
    setEvent(found);
  }
  return event && event.length > 0 ? (
    <Form event={event} fields={entryOfEvent(event)} />
  ) : (
    <Screen title={t('trades.form.edit')}>
      <Body>
        {event ? (
          <EmptyState
            icon='book-open-outline'
            title={t('trades.form.gone')}
            text={t('trades.form.goneHint')}
          />
        ) : (
          <SkeletonRows />
        )}
      </Body>
    </Screen>
  );
}

export default function TradeForm({
  route: { params: { tradeId, fields } = {} },
}: NativeStackScreenProps<RootParams, 'TradeForm'>) {
  return tradeId ? (
    <StoredEvent key={tradeId} tradeId={tradeId} />
  ) : (
    <Form fields={fields} />
  );
}
