import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Footnote } from '../../components/Card';
import { Segmented } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Labelled } from '../../components/Field';
import { ImportGapNotice } from '../../components/ImportGapNotice';
import { Money } from '../../components/Money';
import { ProblemBanner } from '../../components/ProblemBanner';
import { Line } from '../../components/Row';
import { SkeletonRows } from '../../components/Skeleton';
import { yearLabel } from '../../core/calendar';
import { gainsWithoutSaleFees } from '../../core/fifo';
import { formatCount } from '../../core/format';
import { FEE_READINGS, scheduleVda } from '../../core/reports/scheduleVda';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { useYearTax } from '../../hooks/useYearTax';
import type { Books, TaxYear } from '../../models/book';
import type { FeeReading } from '../../models/filing';
import type { VdaFormat } from '../../stores/tax';
import { Text } from '../../styles';

export function Export({ books, year }: { books: Books; year: TaxYear }) {
  const { t } = useTranslation();
  const { tax } = useStores();
  const { perform, busy } = useAction();
  const summary = useYearTax(year);
  const [reading, setReading] = useState<FeeReading>('feesDeducted');
  const schedule = useWork(
    useCallback(
      () => scheduleVda(books, year, reading),
      [books, year, reading],
    ),
  );
  const share = (format: VdaFormat) =>
    perform(() => tax.shareScheduleVda(year, reading, format));

  if (summary.sales === 0) {
    return (
      <EmptyState
        icon='calendar-blank-outline'
        title={t('reports.insights.noSalesTitle', { year: yearLabel(year) })}
        text={t('reports.vda.noRowsHint')}
      />
    );
  }
  return (
    <>
      <Text>{t('reports.vda.intro')}</Text>
      <ProblemBanner year={year} />
      <ImportGapNotice />
      {summary.saleFees.isZero() ? null : (
        <Labelled
          label={t('reports.vda.reading')}
          hint={t('reports.vda.readingHint')}>
          <Segmented
            label={t('reports.vda.reading')}
            options={FEE_READINGS.map(value => ({
              value,
              label: t(`reports.vda.${value}`),
            }))}
            value={reading}
            onChange={setReading}
          />
        </Labelled>
      )}
      {schedule ? (
        <Card>
          <Line testID='vdaRows' label={t('reports.vda.rows')}>
            <Text size={16} font='money'>
              {formatCount(schedule.rows.length)}
            </Text>
          </Line>
          <Line strong testID='vdaIncome' label={t('reports.vda.total')}>
            <Money amount={schedule.income} precision='rupees' />
          </Line>
          <Line
            label={t('reports.vda.estimate')}
            hint={t('reports.vda.estimateHint')}>
            <Money
              amount={
                reading === 'feesDeducted'
                  ? summary.gains
                  : gainsWithoutSaleFees(summary)
              }
            />
          </Line>
        </Card>
      ) : (
        <SkeletonRows count={2} />
      )}
      <Button
        icon='export-variant'
        label={t('reports.vda.shareCsv')}
        busy={busy}
        onPress={() => share('csv')}
      />
      <Button
        kind='secondary'
        label={t('reports.vda.shareJson')}
        disabled={busy}
        onPress={() => share('json')}
      />
      <Footnote>{t('reports.vda.jsonHint')}</Footnote>
      <Footnote>{t('common.estimate')}</Footnote>
    </>
  );
}
