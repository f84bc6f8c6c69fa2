import { useTranslation } from 'react-i18next';
import { formatInr } from '../../core/format';
import type { YearTax } from '../../core/tax';
import { Text } from '../../styles';
import { RowGroup } from '../Card';
import { Money } from '../Money';
import { Row } from '../Row';
import { useYearChoice } from '../YearChoice';

/** Both readings of sale fees, each with what it makes payable. A tap stores one. */
export function ReadingQuestion({ totals }: { totals: YearTax }) {
  const { t } = useTranslation();
  const { year, saleFees, choices, liability, otherReading } = totals;
  const { options, onChange } = useYearChoice(year, 'reading');
  return (
    <>
      <Text>{t('reports.export.ask.text', { fees: formatInr(saleFees) })}</Text>
      <RowGroup>
        {options.map(({ value, label }) => (
          <Row
            key={value}
            title={label}
            onPress={() => onChange(value)}
            trailing={
              <>
                <Money
                  amount={
                    (value === choices.reading ? liability : otherReading)!
                      .payable
                  }
                />
                <Text size={12} tone='muted'>
                  {t('reports.export.ask.payable')}
                </Text>
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
