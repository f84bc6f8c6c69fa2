import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Footnote } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { LockedRows } from '../../components/Locked';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import {
  hasQuarters,
  isUnmatched,
  reportedBy,
  type Compared,
  type ExchangeComparison,
  type SalesAndTds,
} from '../../core/filing';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useYearTax } from '../../hooks/useYearTax';
import { verdictText } from '../../i18n/filingText';
import type { Deductor } from '../../models/filing';
import type { TaxYear } from '../../models/summary';
import { Icon, Text } from '../../styles';

interface ReportedTotalProps {
  year: TaxYear;
  deductors: readonly Deductor[];
}

export function ReportedTotal({ year, deductors }: ReportedTotalProps) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { tds, rules } = useYearTax(year);
  return (
    <Hero label={t('form26as.reported', { form: rules!.tdsStatementForm })}>
      <HeroAmount testID='reportedTds' amount={reportedBy(deductors).tds} />
      <Footnote>{t('form26as.recorded', { amount: rupeesOf(tds) })}</Footnote>
    </Hero>
  );
}

function Side({ label, sums }: { label: string; sums: SalesAndTds }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  return (
    <Line
      label={t('form26as.onSales', {
        side: label,
        value: rupeesOf(sums.value),
      })}>
      <Amount amount={sums.tds} />
    </Line>
  );
}

function Quarters({ quarters }: { quarters: readonly Compared[] }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const names = t('form26as.quarters', { returnObjects: true });
  const sumsOf = ({ tds, value }: SalesAndTds) =>
    t('form26as.sums', { tds: rupeesOf(tds), value: rupeesOf(value) });
  return quarters.map(({ reported, recorded, difference, verdict }, quarter) =>
    [reported, recorded].every(
      ({ tds, value }) => tds.isZero() && value.isZero(),
    ) ? null : (
      <View key={quarter}>
        <Divider />
        <Line
          label={names[quarter]!}
          hint={t('form26as.quarterSums', {
            reported: sumsOf(reported),
            recorded: sumsOf(recorded),
          })}>
          <Text
            font='strong'
            tone={verdict === 'agrees' ? 'muted' : 'wash-ink'}>
            {t(`form26as.quarterVerdict.${verdict}`, {
              amount: rupeesOf(difference.abs()),
            })}
          </Text>
        </Line>
      </View>
    ),
  );
}

export function Comparison({ exchanges }: { exchanges: ExchangeComparison[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rupeesOf } = useHideableAmounts();
  const isLocked = useIsLocked('form26asQuarters');
  return (
    <>
      {exchanges.map(exchange => {
        const { key, verdict, reported, recorded, quarters } = exchange;
        const agrees = verdict === 'agrees';
        return (
          <Card key={key} className='pb-2'>
            <View className='flex-row items-center gap-2'>
              <Icon
                name={agrees ? 'check-circle' : 'alert-circle'}
                tone={agrees ? 'gain' : 'wash-ink'}
              />
              <Text role='heading' size={16} font='strong' className='flex-1'>
                {verdictText(exchange, rupeesOf)}
              </Text>
            </View>
            <Text size={12} tone='muted' className='my-1'>
              {t(
                `form26as.advice.${
                  isUnmatched(exchange) ? 'unmatched' : verdict
                }`,
              )}
            </Text>
            <Side label={t('form26as.inForm')} sums={reported} />
            <Side label={t('form26as.inTrades')} sums={recorded} />
            {isLocked ? null : <Quarters quarters={quarters} />}
            {verdict === 'more' && !isUnmatched(exchange) ? (
              <Button
                kind='tinted'
                className='my-2'
                icon='tray-arrow-down'
                label={t('form26as.importFile')}
                onPress={() => navigation.navigate('Import')}
              />
            ) : null}
          </Card>
        );
      })}
      {isLocked &&
      exchanges.some(({ deductors }) => deductors.some(hasQuarters)) ? (
        <LockedRows
          feature='form26asQuarters'
          rest={t('form26as.lockedQuarters')}
          detail={t('form26as.lockedDetail')}
        />
      ) : null}
    </>
  );
}
