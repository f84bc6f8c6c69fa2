import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import { realizedOf } from '../../core/fifo';
import type { Decimal } from '../../core/money';
import type { YearTax } from '../../core/tax';
import { Text } from '../../styles';

type Total =
  | 'gains'
  | 'losses'
  | 'realized'
  | 'taxable'
  | 'tax'
  | 'cess'
  | 'tds'
  | 'excessTds';

export function Totals({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const { rules, liability, otherReading: withoutSaleFees } = summary;
  const { act = '', taxSection = '', tdsSection = '' } = rules ?? {};
  const line = (total: Total, amount: Decimal) => (
    <Line
      testID={total}
      label={t(`tax.total.${total}`)}
      hint={t(`tax.total.${total}Hint`, { act, taxSection, tdsSection })}
      strong={total === 'taxable'}>
      <Amount amount={amount} signed={total === 'realized'} />
    </Line>
  );
  return (
    <>
      <Card className='py-2.5'>
        {line('gains', summary.gains)}
        {line('losses', summary.losses)}
        {line('realized', realizedOf(summary))}
        {liability ? (
          <>
            <Divider />
            {line('taxable', liability.taxable)}
            {line('tax', liability.tax)}
            {line('cess', liability.cess)}
            {line('tds', summary.tds)}
            {liability.excessTds.isZero()
              ? null
              : line('excessTds', liability.excessTds)}
          </>
        ) : null}
      </Card>
      {withoutSaleFees && !withoutSaleFees.taxable.eq(summary.gains) ? (
        <Card>
          <Text font='bold'>{t('tax.strict.title')}</Text>
          <Text size={12} tone='muted'>
            {t('tax.strict.text')}
          </Text>
          <Line testID='taxableWithoutFees' label={t('tax.total.taxable')}>
            <Amount amount={withoutSaleFees.taxable} />
          </Line>
          <Line testID='payableWithoutFees' label={t('tax.payable')}>
            <Amount amount={withoutSaleFees.payable} />
          </Line>
        </Card>
      ) : null}
    </>
  );
}
