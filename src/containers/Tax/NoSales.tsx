import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { yearLabel } from '../../core/calendar';
import { activeYears } from '../../core/tax';
import { useLedger } from '../../hooks/useStores';
import type { TaxYear } from '../../models/book';

interface NoSalesProps {
  year: TaxYear;
  onChoose: (year: TaxYear) => void;
}

/** An empty year, with the way to the latest one that has figures. */
export function NoSales({ year, onChoose }: NoSalesProps) {
  const { t } = useTranslation();
  const latest = useLedger(ledger => activeYears(ledger.coins)[0]);
  return (
    <EmptyState
      icon='calendar-blank-outline'
      title={t('tax.noSales', { year: yearLabel(year) })}
      text={t('tax.noSalesHint')}>
      {latest ? (
        <Button
          label={t('tax.seeYear', { year: yearLabel(latest) })}
          onPress={() => onChoose(latest)}
        />
      ) : null}
    </EmptyState>
  );
}
