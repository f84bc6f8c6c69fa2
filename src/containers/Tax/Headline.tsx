import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { yearLabel } from '../../core/calendar';
import { realizedOf } from '../../core/fifo';
import type { YearTax } from '../../core/tax';

export function Headline({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year, rules, liability } = summary;
  if (!rules || !liability) {
    return (
      <Hero label={t('tax.total.realized')}>
        <HeroAmount amount={realizedOf(summary)} signed />
        <Footnote>{t('tax.beforeFlatRate')}</Footnote>
      </Hero>
    );
  }
  return (
    <Hero
      label={`${t('tax.payable')} · ${t(`tax.term.${rules.yearTerm}`, {
        year: yearLabel(year),
      })}`}
      actions={
        <>
          <Button
            kind='tinted'
            className='grow'
            icon='file-document-outline'
            label={t('tax.advancedReport')}
            onPress={() => navigation.navigate('AdvancedReport', { year })}
          />
          <Button
            kind='tinted'
            className='grow'
            icon='export-variant'
            label={t('tax.scheduleVda')}
            onPress={() => navigation.navigate('ScheduleVda', { year })}
          />
        </>
      }>
      <HeroAmount testID='payable' amount={liability.payable} />
      <Footnote>{t('tax.surcharge')}</Footnote>
    </Hero>
  );
}
