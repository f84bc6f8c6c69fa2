import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { ProBenefits, UnlockButton } from '../../components/Locked';
import { LockedSheet } from '../../components/reports/InYourReturn';
import { NoSchedule } from '../../components/reports/NoSchedule';
import { SectionList } from '../../components/reports/SectionList';
import { ShareWithCa } from '../../components/reports/ShareWithCa';
import { YearNotices } from '../../components/reports/YearNotices';
import { Body, Screen, Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { YearChoice } from '../../components/YearChoice';
import { yearLabel } from '../../core/calendar';
import {
  returnSheet,
  type ReturnSheet as Sheet,
} from '../../core/reports/returnSheet';
import { rulesFor, type TaxRules } from '../../core/tax';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useLatest } from '../../hooks/useLatest';
import { useReportWork } from '../../hooks/useReportWork';
import type { TaxYear } from '../../models/book';
import type { RootParams } from '../../models/routes';
import { sheetDocument } from '../../reports/returnSheet';
import { returnOf } from '../../reports/scheduleVda';
import { Text } from '../../styles';

function Whole({ sheet, rules }: { sheet: Sheet; rules: TaxRules }) {
  const { t } = useTranslation();
  const { year, choices } = sheet.totals;
  const { sections } = useMemo(
    () => sheetDocument(sheet, rules),
    [rules, sheet],
  );
  return (
    <SectionList
      sections={sections}
      header={
        <View className='gap-2 px-4 pt-2'>
          <View className='flex-row flex-wrap items-center justify-between gap-x-3'>
            <Text font='strong'>
              {t('reports.sheet.year', returnOf(year, choices.form))}
            </Text>
            <YearChoice year={year} name='form' />
          </View>
          <YearNotices year={year} />
        </View>
      }
    />
  );
}

function Preview({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const { year, choices } = sheet.totals;
  return (
    <Body
      hero={
        <Hero label={t('reports.sheet.hero', returnOf(year, choices.form))}>
          <HeroAmount amount={sheet.schedule.income} precision='rupees' />
        </Hero>
      }>
      <YearNotices year={year} />
      <LockedSheet sheet={sheet} />
      <ProBenefits />
    </Body>
  );
}

function Content({ year, rules }: { year: TaxYear; rules: TaxRules }) {
  const isLocked = useIsLocked('returnSheet');
  const sheet = useLatest(useReportWork(returnSheet, year));
  if (!sheet) {
    return (
      <Stack>
        <SkeletonRows />
      </Stack>
    );
  }
  return isLocked ? (
    <Preview sheet={sheet} />
  ) : (
    <Whole sheet={sheet} rules={rules} />
  );
}

export default function ReturnSheet() {
  const { t } = useTranslation();
  const { year } = useRoute<RouteProp<RootParams, 'ReturnSheet'>>().params;
  const isLocked = useIsLocked('returnSheet');
  const rules = rulesFor(year);
  return (
    <Screen
      title={t('reports.sheet.screen', { year: yearLabel(year) })}
      footer={
        isLocked ? (
          <UnlockButton feature='returnSheet' />
        ) : (
          <ShareWithCa year={year} />
        )
      }>
      {rules ? (
        <Content key={year} year={year} rules={rules} />
      ) : (
        <NoSchedule year={year} />
      )}
    </Screen>
  );
}
