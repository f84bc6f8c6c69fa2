import { useTranslation } from 'react-i18next';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { nextStep, type Dues } from '../../core/filing';
import type { Decimal } from '../../core/money';
import { useToday } from '../../hooks/useToday';
import { dateText } from '../../i18n/filingText';

export function Headline({ dues }: { dues: Dues }) {
  const { t } = useTranslation();
  const step = nextStep(dues, useToday());
  const moreBy = (date: string) => t('dues.moreBy', { date: dateText(date) });

  function figure(): [string, Decimal] {
    switch (step.kind) {
      case 'filed':
      case 'ask':
        return [t('dues.net'), dues.net];
      case 'exempt':
        return [t('dues.withReturn'), dues.balance];
      case 'instalment':
        return [moreBy(step.date), step.more];
      case 'return':
        return [
          step.date === dues.returnDue
            ? moreBy(step.date)
            : t('dues.stillToPay'),
          step.more,
        ];
    }
  }

  const [label, amount] = figure();
  return (
    <Hero label={label}>
      <HeroAmount testID='duesHeadline' amount={amount} />
    </Hero>
  );
}
