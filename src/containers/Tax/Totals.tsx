import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Choice';
import { Info } from '../../components/Info';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import { useYearChoice } from '../../components/YearChoice';
import { realizedOf } from '../../core/fifo';
import { ZERO, type Decimal } from '../../core/money';
import type { YearTax } from '../../core/tax';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';

type Total =
  | 'gains'
  | 'losses'
  | 'earlierLosses'
  | 'realized'
  | 'feesAddedBack'
  | 'taxable'
  | 'tax'
  | 'surcharge'
  | 'cess'
  | 'tds'
  | 'excessTds'
  | 'receivedIncome'
  | 'writtenOff';

type Figure = [Total, Decimal];

const ifAny = (...figures: Figure[]) =>
  figures.filter(([, amount]) => !amount.isZero());

/** The year's figures, in the groups that lines divide. */
function groupsOf(summary: YearTax): Figure[][] {
  const { liability } = summary;
  const results: Figure[] = [
    ['gains', summary.gains],
    [liability ? 'losses' : 'earlierLosses', summary.losses],
    ...ifAny([
      'feesAddedBack',
      liability?.taxable.minus(summary.gains) ?? ZERO,
    ]),
  ];
  const tax: Figure[] = liability
    ? [
        ['taxable', liability.taxable],
        ['tax', liability.tax],
        ...ifAny(['surcharge', liability.surcharge]),
        ['cess', liability.cess],
        ['tds', summary.tds],
        ...ifAny(['excessTds', liability.excessTds]),
      ]
    : [];
  const apart = ifAny(
    ['receivedIncome', summary.receivedIncome],
    ['writtenOff', summary.writtenOff],
  );
  return [results, tax, apart].filter(group => group.length > 0);
}

function OtherReading({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { year, choices, liability, otherReading } = summary;
  const reading = useYearChoice(year, 'reading');
  if (
    !liability ||
    !otherReading ||
    otherReading.taxable.eq(liability.taxable)
  ) {
    return null;
  }
  const amount = rupeesOf(otherReading.taxable);
  // Under a line, or it would read as the sum of the figures above it.
  return (
    <>
      <Divider />
      <Line
        testID='otherPayable'
        label={t(`tax.otherReading.${choices.reading}`)}
        info={
          <Info
            inline
            title={t('filing.choices.reading')}
            text={[
              t('tax.otherReading.text'),
              t('tax.otherReading.taxable', { amount }),
            ]}>
            <Chips {...reading} />
          </Info>
        }>
        <Amount amount={otherReading.payable} />
      </Line>
    </>
  );
}

export function Totals({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const { act = '', taxSection = '', tdsSection = '' } = summary.rules ?? {};
  const { surcharge } = summary.choices;
  const labelOf = (total: Total) => t(`tax.total.${total}`, { surcharge });
  const hintOf = (total: Total) =>
    t(`tax.total.${total}Hint`, { act, taxSection, tdsSection });
  const groups = groupsOf(summary);
  const realized: Figure = ['realized', realizedOf(summary)];

  function infoOf(total: Total) {
    if (total === 'receivedIncome' || total === 'writtenOff') {
      return <Info inline title={labelOf(total)} text={hintOf(total)} />;
    }
    return total === 'taxable' ? (
      <Info inline title={t('tax.explanation')}>
        <View>
          {[...groups[0]!, realized, ...groups.slice(1).flat()].map(
            ([each, amount]) => (
              <Line strong key={each} label={labelOf(each)} hint={hintOf(each)}>
                <Amount amount={amount} signed={each === 'realized'} />
              </Line>
            ),
          )}
        </View>
      </Info>
    ) : null;
  }

  return (
    <Card className='py-2'>
      {groups.map((group, index) => (
        <View key={index}>
          {index > 0 ? <Divider /> : null}
          {group.map(([total, amount]) => (
            <Line
              key={total}
              testID={total}
              label={labelOf(total)}
              info={infoOf(total)}
              strong={total === 'taxable'}>
              <Amount amount={total === 'tds' ? amount.negated() : amount} />
            </Line>
          ))}
          {group[0]![0] === 'taxable' ? (
            <OtherReading summary={summary} />
          ) : null}
        </View>
      ))}
    </Card>
  );
}
