import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatCount, formatInr } from '../../core/format';
import type { ReturnSheet } from '../../core/reports/returnSheet';
import { receiptsAbove } from '../../core/reports/scheduleVda';
import { Text } from '../../styles';
import { Card } from '../Card';
import { Money } from '../Money';
import { Notice } from '../Notice';
import { Line } from '../Row';
import { SkeletonRows } from '../Skeleton';
import { useYearChoice } from '../YearChoice';

interface SummaryProps {
  sheet: ReturnSheet;
  /** Called before another screen opens. */
  onLeave: () => void;
}

function BelowReceipts({ sheet, onLeave }: SummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year, rules, saleFees } = sheet.totals;
  const reading = useYearChoice(year, 'reading');
  const receipts = receiptsAbove(sheet.schedule, sheet.statement);
  if (!receipts || !rules) {
    return null;
  }
  const form = rules.tdsStatementForm;
  const goGross = {
    label: t('reports.vda.belowReceipts.gross'),
    onPress: () => reading.onChange('feesNotDeducted'),
  };
  const compare = {
    label: t('reports.vda.belowReceipts.compare'),
    onPress() {
      onLeave();
      navigation.navigate('Form26as', { year });
    },
  };
  return (
    <Notice
      title={t('reports.vda.belowReceipts.title', { form })}
      text={t('reports.vda.belowReceipts.text', {
        form,
        receipts: formatInr(receipts, { precision: 'rupees' }),
      })}
      action={
        reading.value === 'feesDeducted' && !saleFees.isZero()
          ? goGross
          : compare
      }
    />
  );
}

/** What to see of Schedule VDA before it is shared. With no sheet yet, its outline. */
export function VdaSummary({
  sheet,
  onLeave,
}: Omit<SummaryProps, 'sheet'> & Partial<SummaryProps>) {
  const { t } = useTranslation();
  if (!sheet) {
    return <SkeletonRows count={2} />;
  }
  const { schedule, totals } = sheet;
  return (
    <>
      <BelowReceipts sheet={sheet} onLeave={onLeave} />
      <Card className='py-2.5'>
        <Line testID='vdaRows' label={t('reports.vda.rows')}>
          <Text size={16} font='money'>
            {formatCount(schedule.rows.length)}
          </Text>
        </Line>
        <Line testID='vdaConsideration' label={t('reports.vda.consideration')}>
          <Money amount={schedule.consideration} precision='rupees' />
        </Line>
        <Line strong testID='vdaIncome' label={t('reports.vda.total')}>
          <Money amount={schedule.income} precision='rupees' />
        </Line>
        <Line
          label={t('reports.vda.estimate')}
          hint={t('reports.vda.estimateHint')}>
          <Money amount={totals.liability?.taxable ?? null} />
        </Line>
      </Card>
    </>
  );
}
