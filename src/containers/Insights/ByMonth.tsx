import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Divider } from '../../components/Row';
import { indiaTime } from '../../core/calendar';
import { MONTHS } from '../../core/format';
import type { Month } from '../../core/reports/insights';
import { Text } from '../../styles';

const TALLEST_BAR = 88;

export const hasSales = ({ gains, losses }: Month) =>
  !gains.isZero() || !losses.isZero();

export const nameOf = ({ firstDay }: Month) =>
  MONTHS[indiaTime(firstDay).month - 1]!;

const heightOf = (percent: number) => ({
  height: Math.ceil((percent * TALLEST_BAR) / 100),
});

/** Gains rise from the axis and losses hang below it, on one scale. */
function Chart({ months }: { months: Month[] }) {
  const { t } = useTranslation();
  return (
    <View accessible role='img' aria-label={t('insights.chart')}>
      <View className='flex-row items-end gap-1.5'>
        {months.map(({ firstDay, gainsBar }) => (
          <View
            key={firstDay}
            className='flex-1 rounded-t bg-gain'
            style={heightOf(gainsBar)}
          />
        ))}
      </View>
      <View className='h-px bg-muted' />
      <View className='flex-row items-start gap-1.5'>
        {months.map(({ firstDay, lossesBar }) => (
          <View
            key={firstDay}
            className='flex-1 rounded-b bg-loss'
            style={heightOf(lossesBar)}
          />
        ))}
      </View>
      <View className='mt-1 flex-row gap-1.5'>
        {months.map(month => (
          <Text
            key={month.firstDay}
            size={12}
            tone='muted'
            className='flex-1 text-center'>
            {nameOf(month).charAt(0)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ByMonth({ months }: { months: Month[] }) {
  const { t } = useTranslation();
  const active = months.filter(hasSales);
  return (
    <>
      <SectionTitle>{t('insights.byMonth')}</SectionTitle>
      <Card className='gap-1.5'>
        <Chart months={months} />
        <Divider />
        {active.map(month => (
          <View
            key={month.firstDay}
            className='flex-row flex-wrap items-baseline justify-end gap-x-2'>
            <Text className='grow'>{nameOf(month)}</Text>
            <View className='min-w-[38%] items-end'>
              <Amount signed size={14} amount={month.gains} />
            </View>
            <View className='min-w-[38%] items-end'>
              <Amount signed size={14} amount={month.losses.negated()} />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
