import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote, SectionTitle } from '../../components/Card';
import { DidYouFile } from '../../components/MarkFiled';
import { InYourReturn } from '../../components/reports/InYourReturn';
import { ShareWithCa } from '../../components/reports/ShareWithCa';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen } from '../../components/Screen';
import { YearChoice } from '../../components/YearChoice';
import { yearLabel } from '../../core/calendar';
import { useDues } from '../../hooks/useDues';
import type { RootParams } from '../../models/routes';
import { Checklist } from './Checklist';
import { Filed } from './Filed';
import { MarkButton } from './MarkButton';

export default function FileYear() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'FileYear'>>().params;
  // No screen leads here from a year before the flat rate.
  const dues = useDues(year)!;
  return (
    <Screen title={t('filing.year.title', { year: yearLabel(year) })}>
      <Body>
        <SampleBanner />
        {dues.mayBeFiled ? <DidYouFile dues={dues} /> : null}
        {dues.filed ? <Filed filed={dues.filed} /> : null}
        <Checklist dues={dues} />
        <View className='-my-3 flex-row items-baseline justify-between'>
          <SectionTitle>{t('filing.year.inYourReturn')}</SectionTitle>
          <YearChoice plain year={year} name='form' />
        </View>
        <InYourReturn year={year} />
        <View className='mt-1 gap-2'>
          <ShareWithCa year={year} />
          <MarkButton dues={dues} />
        </View>
        <Footnote>{t('filing.cryptoOnly')}</Footnote>
      </Body>
    </Screen>
  );
}
