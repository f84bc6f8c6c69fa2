import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { realizedOf } from '../../core/fifo';
import type { YearTax } from '../../core/tax';
import { NextPayment } from './NextPayment';

export function Headline({ summary }: { summary: YearTax }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year, liability, choices } = summary;
  const report = (
    <Button
      kind='tinted'
      className='grow'
      icon='file-document-outline'
      label={t(liability ? 'tax.report' : 'tax.advancedReport')}
      spokenLabel={t('tax.advancedReport')}
      onPress={() => navigation.navigate('AdvancedReport', { year })}
    />
  );
  if (!liability) {
    return (
      <Hero label={t('tax.total.realized')} actions={report}>
        <HeroAmount amount={realizedOf(summary)} signed />
        <Footnote>{t('tax.beforeFlatRate')}</Footnote>
      </Hero>
    );
  }
  return (
    <Hero
      label={t(
        `tax.payableWith.${choices.surcharge === '0' ? 'none' : 'some'}`,
        { rate: choices.surcharge },
      )}
      actions={
        <>
          <NextPayment summary={summary} />
          {report}
          <Button
            kind='tinted'
            className='grow'
            icon='export-variant'
            label={t('tax.scheduleVda')}
            onPress={() => navigation.navigate('ScheduleVda', { year })}
          />
          <Button
            kind='tinted'
            className='grow'
            icon='format-list-checks'
            label={t('tax.file')}
            spokenLabel={t('tax.fileYear')}
            onPress={() => navigation.navigate('FileYear', { year })}
          />
        </>
      }>
      <HeroAmount testID='payable' amount={liability.payable} />
    </Hero>
  );
}
