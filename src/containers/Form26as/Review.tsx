import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Footnote, RowGroup, SectionTitle } from '../../components/Card';
import { DiscardDialog } from '../../components/Discard';
import { ExchangeField } from '../../components/ExchangeField';
import { Amount } from '../../components/Money';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { FormBody, Screen } from '../../components/Screen';
import { atExchange } from '../../core/filing';
import type { Entry, Statement } from '../../core/filing/form26as';
import { formatDate } from '../../core/format';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { TaxYear } from '../../models/summary';
import { Text } from '../../styles';
import { DeductorFacts } from './Deductors';

const UNCREDITED_SHOWN = 50;

function Uncredited({ rows }: { rows: readonly Entry[] }) {
  const { t } = useTranslation();
  const unshown = rows.length - UNCREDITED_SHOWN;
  return rows.length === 0 ? null : (
    <>
      <SectionTitle>{t('form26as.review.uncredited')}</SectionTitle>
      <Text size={12} tone='muted'>
        {t('form26as.review.uncreditedText')}
      </Text>
      <RowGroup>
        {rows
          .slice(0, UNCREDITED_SHOWN)
          .map(({ name, date, status, tds }, index) => (
            <Row
              key={index}
              title={name}
              subtitle={t('form26as.review.status', {
                date: formatDate(date),
                status,
              })}
              trailing={<Amount amount={tds} />}
            />
          ))}
      </RowGroup>
      {unshown > 0 ? (
        <Footnote>{t('form26as.review.more', counted(unshown))}</Footnote>
      ) : null}
    </>
  );
}

interface ReviewProps {
  title: string;
  year: TaxYear;
  statement: Statement;
  replaces: boolean;
  onEnd: () => void;
}

/** What was read, before any of it is stored. */
export function Review({
  title,
  year,
  statement,
  replaces,
  onEnd,
}: ReviewProps) {
  const { t } = useTranslation();
  const { form26as } = useStores();
  const { perform, busy } = useAction();
  const guard = useLeaveGuard(true);
  const { deductors, uncredited } = statement;
  const [exchanges, setExchanges] = useState(() =>
    deductors.map(({ exchange }) => exchange ?? ''),
  );

  async function save() {
    const confirmed = deductors.map((each, place) =>
      atExchange(each, exchanges[place]!),
    );
    if (
      (await perform(() => form26as.save(year, confirmed)))?.status === 'done'
    ) {
      onEnd();
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('form26as.review.save')} busy={busy} onPress={save} />
      }>
      <FormBody>
        <Text>
          {t(`form26as.review.${deductors.length > 0 ? 'intro' : 'none'}`)}
        </Text>
        {deductors.map((deductor, place) => (
          <Card key={place} className='gap-2 pb-2'>
            <DeductorFacts deductor={deductor} />
            <ExchangeField
              placeholder={t('form26as.review.choose')}
              label={t('form26as.review.exchange', { name: deductor.name })}
              value={exchanges[place]!}
              onChange={typed =>
                setExchanges(
                  exchanges.map((each, at) => (at === place ? typed : each)),
                )
              }
            />
          </Card>
        ))}
        <Uncredited rows={uncredited} />
        {replaces ? (
          <Notice kind='info' text={t('form26as.review.replaces')} />
        ) : null}
      </FormBody>
      {guard.isAsking ? (
        <DiscardDialog onKeep={guard.stay} onDiscard={onEnd} />
      ) : null}
    </Screen>
  );
}
