import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { nextStep, shouldAskSurcharge, type Dues } from '../../core/filing';
import { needsReading } from '../../core/reports/scheduleVda';
import { rulesFor } from '../../core/tax';
import { useChecks } from '../../hooks/useChecks';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLedger } from '../../hooks/useStores';
import { useTdsComparison } from '../../hooks/useTdsComparison';
import { useToday } from '../../hooks/useToday';
import { useYearTax } from '../../hooks/useYearTax';
import { counted } from '../../i18n/counted';
import { nextStepText, verdictText } from '../../i18n/filingText';
import type { TaxYear } from '../../models/summary';
import { Icon } from '../../styles';

const MARKS = {
  done: { name: 'check-circle', tone: 'gain' },
  warning: { name: 'alert-circle', tone: 'wash-ink' },
  open: { name: 'circle-outline', tone: 'muted' },
} as const;

interface StepProps {
  title: string;
  detail: string;
  state: keyof typeof MARKS;
  route: 'Problems' | 'Form26as' | 'YearChoices' | 'Dues';
  year: TaxYear;
}

function Step({ title, detail, state, route, year }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={title}
      subtitle={detail}
      leading={
        <View role='img' aria-label={t(`filing.year.state.${state}`)}>
          <Icon {...MARKS[state]} />
        </View>
      }
      trailing={<Icon name='chevron-right' size={20} />}
      onPress={() => navigation.navigate(route, { year }, { pop: true })}
    />
  );
}

function History({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const { count } = useChecks({ year });
  return (
    <Step
      route='Problems'
      year={year}
      title={t('filing.year.history')}
      state={count > 0 ? 'warning' : 'done'}
      detail={
        count > 0
          ? t('checks.count', counted(count))
          : t('filing.year.nothingToCheck')
      }
    />
  );
}

function Tds({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const isLocked = useIsLocked('form26asQuarters');
  const exchanges = useTdsComparison(year)?.exchanges;
  const worst = exchanges?.find(({ verdict }) => verdict !== 'agrees');
  const quarters = t('form26as.quarters', { returnObjects: true }).filter(
    (_, quarter) => worst?.quarters[quarter]?.verdict === worst?.verdict,
  );

  function detail() {
    if (!worst) {
      return t(exchanges ? 'form26as.allAgree' : 'form26as.notGiven');
    }
    const verdict = verdictText(worst, rupeesOf);
    return isLocked || quarters.length !== 1
      ? verdict
      : t('form26as.inQuarter', { verdict, quarter: quarters[0]! });
  }

  return (
    <Step
      route='Form26as'
      year={year}
      title={t('form26as.step', { form: rulesFor(year)!.tdsStatementForm })}
      state={worst ? 'warning' : exchanges ? 'done' : 'open'}
      detail={detail()}
    />
  );
}

function Choices({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const tax = useYearTax(year);
  const chosen = useLedger(ledger => ledger.tables.yearChoices);
  const { surcharge, reading } = tax.choices;
  const asks = shouldAskSurcharge(tax, chosen);
  return (
    <Step
      route='YearChoices'
      year={year}
      title={t('filing.choices.title')}
      state={asks ? 'warning' : needsReading(tax, chosen) ? 'open' : 'done'}
      detail={[
        asks
          ? t('filing.choices.askSurcharge')
          : t(`filing.choices.options.surcharge.${surcharge}`),
        t(`filing.choices.options.reading.${reading}`),
      ].join(' · ')}
    />
  );
}

function Balance({ dues }: { dues: Dues }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const step = nextStep(dues, useToday());
  const words =
    step.kind === 'filed' || step.kind === 'ask'
      ? {
          title: t('dues.payments.title'),
          detail: t('filing.next.paid', { amount: rupeesOf(dues.paid) }),
        }
      : nextStepText(step, dues, rupeesOf);
  const isDone = dues.filed || dues.balance.isZero();
  return (
    <Step
      route='Dues'
      year={dues.year}
      state={isDone ? 'done' : 'open'}
      {...words}
    />
  );
}

export function Checklist({ dues }: { dues: Dues }) {
  return (
    <RowGroup>
      <History year={dues.year} />
      <Tds year={dues.year} />
      <Choices year={dues.year} />
      <Balance dues={dues} />
    </RowGroup>
  );
}
