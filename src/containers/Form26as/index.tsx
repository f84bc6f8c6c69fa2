import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote, SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Body, Screen } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import type { Statement } from '../../core/filing/form26as';
import { rulesFor } from '../../core/tax';
import { useStores } from '../../hooks/useStores';
import { useTdsComparison } from '../../hooks/useTdsComparison';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import type { RootParams } from '../../models/routes';
import { Comparison, ReportedTotal } from './Comparison';
import { DeductorDialog } from './DeductorDialog';
import { Deductors } from './Deductors';
import { GiveForm } from './GiveForm';
import { Review } from './Review';

export default function Form26as() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'Form26as'>>().params;
  const { form26as } = useStores();
  const { edit } = useTradeEdit();
  const given = useTdsComparison(year);
  const [read, setRead] = useState<Statement>();
  const [editing, setEditing] = useState<{ place?: number }>();
  const form = rulesFor(year)!.tdsStatementForm;
  const title = t('form26as.title', { form, year: yearLabel(year) });

  if (read) {
    return (
      <Review
        title={title}
        year={year}
        statement={read}
        replaces={given !== undefined}
        onEnd={() => setRead(undefined)}
      />
    );
  }
  const giveForm = (
    <GiveForm
      year={year}
      isFirst={!given}
      onRead={setRead}
      onType={() => setEditing({})}
    />
  );
  return (
    <Screen title={title}>
      {given ? (
        <Body hero={<ReportedTotal year={year} deductors={given.deductors} />}>
          <Comparison exchanges={given.exchanges} />
          <Deductors
            deductors={given.deductors}
            onEdit={place => setEditing({ place })}
          />
          <SectionTitle>{t('form26as.again')}</SectionTitle>
          {giveForm}
          <Button
            kind='danger'
            label={t('form26as.remove')}
            onPress={() =>
              edit(() => form26as.remove(year), t('form26as.removed'))
            }
          />
          <Footnote>{t('form26as.privacy')}</Footnote>
        </Body>
      ) : (
        <Body>
          <EmptyState
            icon='file-compare'
            title={t('form26as.introTitle')}
            text={t('form26as.intro')}>
            {giveForm}
          </EmptyState>
          <Footnote>{t('form26as.privacy')}</Footnote>
        </Body>
      )}
      {editing ? (
        <DeductorDialog
          year={year}
          place={editing.place}
          deductor={given?.deductors[editing.place ?? -1]}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
    </Screen>
  );
}
