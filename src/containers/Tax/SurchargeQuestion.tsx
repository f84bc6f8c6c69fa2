import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { shouldAskSurcharge } from '../../core/filing';
import type { YearTax } from '../../core/tax';
import { useLedger } from '../../hooks/useStores';

export function SurchargeQuestion({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chosen = useLedger(ledger => ledger.tables.yearChoices);
  return shouldAskSurcharge(summary, chosen) ? (
    <Notice
      title={t('filing.choices.askSurcharge')}
      text={t('filing.choices.askSurchargeText')}
      action={{
        label: t('filing.choices.choose'),
        onPress: () =>
          navigation.navigate('YearChoices', { year: summary.year }),
      }}
    />
  ) : null;
}
