import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { Body, Screen } from '../../components/Screen';
import { useYearChoice } from '../../components/YearChoice';
import { yearLabel } from '../../core/calendar';
import { returnDueDate, shouldAskSurcharge } from '../../core/filing';
import { needsReading } from '../../core/reports/scheduleVda';
import { useAction } from '../../hooks/useAction';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useLedger, useStores } from '../../hooks/useStores';
import { useYearTax } from '../../hooks/useYearTax';
import { dateText } from '../../i18n/filingText';
import type { RootParams } from '../../models/routes';
import { Text } from '../../styles';
import { Question } from './Question';

export default function YearChoices() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'YearChoices'>>().params;
  const { filing } = useStores();
  const { perform } = useAction();
  const { rupeesOf } = useHideableAmounts();
  const tax = useYearTax(year);
  const { choices, liability, otherReading } = tax;
  const chosen = useLedger(ledger => ledger.tables.yearChoices);
  return (
    <Screen title={t('filing.choices.titleFor', { year: yearLabel(year) })}>
      <Body>
        <Text tone='muted'>{t('filing.choices.intro')}</Text>
        <Question
          {...useYearChoice(year, 'form')}
          hint={t('filing.choices.formHint')}
          detailOf={form =>
            t('filing.choices.dueOn', {
              date: dateText(returnDueDate(year, form)),
            })
          }
        />
        <Question
          {...useYearChoice(year, 'reading')}
          value={needsReading(tax, chosen) ? undefined : choices.reading}
          hint={t('filing.choices.readingHint')}
          detailOf={reading => {
            const owed = reading === choices.reading ? liability : otherReading;
            return owed
              ? t('filing.choices.payableUnder', {
                  amount: rupeesOf(owed.payable),
                })
              : undefined;
          }}
        />
        <Question
          {...useYearChoice(year, 'surcharge')}
          value={
            shouldAskSurcharge(tax, chosen) ? undefined : choices.surcharge
          }
          hint={t('filing.choices.surchargeHint')}
          detailOf={rate => t(`filing.choices.surchargeWhen.${rate}`)}
        />
        <Question
          label={t('filing.choices.senior')}
          hint={t('filing.choices.seniorHint')}
          options={[
            { value: false, label: t('filing.choices.no') },
            { value: true, label: t('filing.choices.yes') },
          ]}
          value={choices.isExemptSenior}
          onChange={isExemptSenior =>
            perform(() => filing.choose(year, { isExemptSenior }))
          }
        />
        <Footnote>{t('filing.cryptoOnly')}</Footnote>
      </Body>
    </Screen>
  );
}
