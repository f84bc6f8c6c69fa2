import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote, RowGroup } from '../../components/Card';
import { DidYouFile } from '../../components/MarkFiled';
import { Notice } from '../../components/Notice';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Row } from '../../components/Row';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import type { Dues as YearDues } from '../../core/filing';
import { useDues } from '../../hooks/useDues';
import { useLedger } from '../../hooks/useStores';
import { dateText } from '../../i18n/filingText';
import type { Payment } from '../../models/filing';
import type { RootParams } from '../../models/routes';
import { Icon } from '../../styles';
import { Balance } from './Balance';
import { Headline } from './Headline';
import { Instalments } from './Instalments';
import { PaymentDialog } from './PaymentDialog';
import { Payments } from './Payments';

function Reckoning({ dues }: { dues: YearDues }) {
  const { t } = useTranslation();
  const { filed, exemption } = dues;
  return (
    <>
      {filed ? (
        <Notice
          kind='info'
          icon='check-circle-outline'
          title={t('filing.next.filed', { date: dateText(filed.filedOn) })}
          text={t('dues.filedText')}
        />
      ) : null}
      {exemption ? (
        <Notice kind='info' text={t(`dues.exemption.${exemption}`)} />
      ) : null}
      <Balance dues={dues} />
      {exemption ? null : <Instalments dues={dues} />}
    </>
  );
}

export default function Dues() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year } = useRoute<RouteProp<RootParams, 'Dues'>>().params;
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const dues = useDues(year);
  const [editing, setEditing] = useState<{ payment?: Payment }>();
  const title = t('dues.title', { year: yearLabel(year) });

  if (!isReady || !dues) {
    return (
      <Screen title={title}>
        <Body>
          <SkeletonRows />
        </Body>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button label={t('dues.payments.add')} onPress={() => setEditing({})} />
      }>
      <Body hero={<Headline dues={dues} />}>
        <SampleBanner />
        <ProblemBanner year={year} />
        {dues.mayBeFiled ? (
          <DidYouFile dues={dues} />
        ) : (
          <Reckoning dues={dues} />
        )}
        <Payments dues={dues} onEdit={payment => setEditing({ payment })} />
        <RowGroup>
          <Row
            title={t('filing.choices.title')}
            subtitle={t('dues.choicesHint')}
            leading={<Icon name='tune-variant' />}
            onPress={() => navigation.navigate('YearChoices', { year })}
          />
          <Row
            title={t('dues.reminders')}
            subtitle={t('dues.remindersHint')}
            leading={<Icon name='bell-outline' />}
            onPress={() => navigation.navigate('Reminders')}
          />
          <Row
            title={t('tax.fileYear')}
            subtitle={t('dues.fileHint')}
            leading={<Icon name='format-list-checks' />}
            onPress={() =>
              navigation.navigate('FileYear', { year }, { pop: true })
            }
          />
        </RowGroup>
        <Footnote>{t('filing.cryptoOnly')}</Footnote>
      </Body>
      {editing ? (
        <PaymentDialog
          year={year}
          payment={editing.payment}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
    </Screen>
  );
}
