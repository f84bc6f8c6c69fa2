import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Info } from '../../components/Info';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import { belatedReturnDate, instantOn, type Dues } from '../../core/filing';
import { formatMonth } from '../../core/format';
import { rulesFor } from '../../core/tax';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useToday } from '../../hooks/useToday';
import { dateText } from '../../i18n/filingText';

function Interest({ dues }: { dues: Dues }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { defermentSection, shortfallSection } = rulesFor(dues.year)!;
  const deferment = t('dues.interest', { section: defermentSection });
  const shortfall = t('dues.interest', { section: shortfallSection });
  return (
    <>
      <Line
        testID='interest234C'
        label={deferment}
        info={<Info inline title={deferment} text={t('dues.defermentText')} />}>
        <Amount amount={dues.interest234C} />
      </Line>
      <Line
        testID='interest234B'
        label={shortfall}
        info={
          <Info inline title={shortfall} text={t('dues.shortfallText')}>
            {dues.lateMonths.map(month => (
              <Line
                key={month.firstDate}
                label={t('dues.lateMonth', {
                  month: formatMonth(instantOn(month.firstDate)),
                  amount: rupeesOf(month.shortfall),
                })}>
                <Amount amount={month.interest} />
              </Line>
            ))}
          </Info>
        }>
        <Amount amount={dues.interest234B} />
      </Line>
    </>
  );
}

/** From the year's payable amount to what is left of it. */
export function Balance({ dues }: { dues: Dues }) {
  const { t } = useTranslation();
  const today = useToday();
  const { filed, returnDue } = dues;
  const belated = belatedReturnDate(dues.year);
  const standing =
    today <= returnDue ? 'ahead' : today <= belated ? 'belated' : 'past';
  const returnNote = t(`dues.returnDate.${standing}`, {
    date: dateText(returnDue),
    belated: dateText(belated),
  });
  return (
    <Card className='py-2'>
      <Line testID='net' label={t('dues.net')}>
        <Amount amount={dues.net} />
      </Line>
      {dues.exemption ? null : <Interest dues={dues} />}
      <Line testID='paid' label={t('dues.paid')}>
        <Amount amount={dues.paid.negated()} />
      </Line>
      <Divider />
      <Line
        strong
        testID='balance'
        label={t(filed ? 'dues.unrecorded' : 'dues.balance')}
        hint={filed ? undefined : returnNote}>
        <Amount amount={dues.balance} />
      </Line>
      {dues.paidInExcess.isZero() ? null : (
        <Line testID='paidInExcess' label={t('dues.paidInExcess')}>
          <Amount amount={dues.paidInExcess} />
        </Line>
      )}
    </Card>
  );
}
