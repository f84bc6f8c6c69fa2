import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowGroup, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Divider, Line, Stat } from '../../components/Row';
import { yearLabel } from '../../core/calendar';
import { formatCount } from '../../core/format';
import type { ChargesByExchange } from '../../core/reports/charges';
import type { Insights, YearSummary } from '../../core/reports/insights';
import { counted } from '../../i18n/counted';
import { Text } from '../../styles';
import { Percent } from './Percent';

export function TaxBite({ summary }: { summary: YearSummary }) {
  const { t } = useTranslation();
  const { realized, levy, effectiveRate, losses, reliefLost } = summary;
  return (
    <>
      <SectionTitle>{t('insights.rate')}</SectionTitle>
      <Card className='py-2.5'>
        <Line label={t('insights.realized')}>
          <Amount signed amount={realized} />
        </Line>
        {levy ? (
          <>
            <Line label={t('insights.levy')}>
              <Amount amount={levy} />
            </Line>
            <Line
              strong
              testID='effective-rate'
              label={t('insights.effectiveRate')}
              hint={t(
                effectiveRate === null
                  ? 'insights.noProfit'
                  : 'insights.effectiveRateHint',
              )}>
              <Percent percent={effectiveRate} />
            </Line>
            <Divider />
            <Line label={t('insights.lossesWithoutRelief')}>
              <Amount amount={losses} />
            </Line>
            <Line
              testID='relief-lost'
              label={t('insights.reliefLost')}
              hint={t('insights.reliefLostHint')}>
              <Amount amount={reliefLost} />
            </Line>
          </>
        ) : (
          <Text size={12} tone='muted'>
            {t('reports.beforeFlatRate')}
          </Text>
        )}
      </Card>
    </>
  );
}

export function SaleHabits({ found }: { found: Insights }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('insights.sales')}</SectionTitle>
      <Card className='py-2.5'>
        <Line
          strong
          label={t('insights.atGain')}
          hint={t('insights.atGainHint', {
            ...counted(found.summary.sales),
            won: formatCount(found.salesAtGain),
          })}>
          <Percent percent={found.percentAtGain} />
        </Line>
        <Divider />
        {found.holdingPeriods.map(({ id, disposals, realized }) => (
          <Line
            key={id}
            label={t(`insights.held.${id}`)}
            hint={t('insights.disposals', counted(disposals))}>
            <Amount signed amount={realized} />
          </Line>
        ))}
      </Card>
    </>
  );
}

function StatRow({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className='gap-1 px-4 py-3'>
      <Text font='bold'>{title}</Text>
      <View className='flex-row flex-wrap justify-between gap-x-4 gap-y-1'>
        {children}
      </View>
    </View>
  );
}

export function Charges({ charges }: { charges: ChargesByExchange }) {
  const { t } = useTranslation();
  const { exchanges, total } = charges;
  const rows =
    exchanges.length > 1
      ? [...exchanges, { ...total, name: t('reports.total') }]
      : exchanges;
  return (
    <>
      <SectionTitle>{t('insights.charges')}</SectionTitle>
      <RowGroup>
        {rows.map(({ name, fees, tds }, index) => (
          <StatRow key={index} title={name}>
            <View className='min-w-[45%]'>
              <Stat label={t('insights.fees')}>
                <Amount amount={fees} />
              </Stat>
            </View>
            <View className='min-w-[45%]'>
              <Stat label={t('insights.tds')}>
                <Amount amount={tds} />
              </Stat>
            </View>
          </StatRow>
        ))}
      </RowGroup>
    </>
  );
}

export function YearAgainstYear({ years }: { years: YearSummary[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('insights.years')}</SectionTitle>
      <RowGroup>
        {years.map(({ year, sales, realized, levy, effectiveRate }) => (
          <StatRow
            key={year}
            title={t('insights.yearOfSales', {
              ...counted(sales),
              year: yearLabel(year),
            })}>
            <Stat label={t('insights.realized')}>
              <Amount signed precision='rupees' amount={realized} />
            </Stat>
            <Stat label={t('insights.levy')}>
              <Amount precision='rupees' amount={levy} />
            </Stat>
            <Stat label={t('insights.shortRate')}>
              <Percent percent={effectiveRate} />
            </Stat>
          </StatRow>
        ))}
      </RowGroup>
    </>
  );
}
