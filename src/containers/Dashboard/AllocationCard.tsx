import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Card, SectionTitle } from '../../components/Card';
import { exchangeNames } from '../../core/fifo';
import { formatPercent } from '../../core/format';
import type { Allocation } from '../../core/portfolio';
import { useLedger } from '../../hooks/useStores';
import { Icon, Text, Touch, useColors } from '../../styles';
import { HeldOnDialog } from './HeldOnDialog';
import { useLivePortfolio } from './livePortfolio';
import { colorCoins, colorExchanges, type ColoredSlice } from './sliceColors';
import { SplitBar } from './SplitBar';

const DONUT_RADIUS = 52;
const HOLE_RADIUS = 35;

function LegendEntry({
  slice,
  nameClass,
}: {
  slice: ColoredSlice;
  nameClass: string;
}) {
  const { t } = useTranslation();
  const fill = { backgroundColor: slice.color };
  return (
    <View className='max-w-full shrink flex-row items-center gap-1.5'>
      <View className='h-2.5 w-2.5 rounded-sm' style={fill} />
      <Text size={12} numberOfLines={1} className={nameClass}>
        {slice.name ?? t('dashboard.others')}
      </Text>
      <Text size={12} font='bold'>
        {slice.percent === 0
          ? t('dashboard.tinyShare')
          : formatPercent(slice.percent, 0)}
      </Text>
    </View>
  );
}

type Exchanges = readonly string[] | 'all';

/** The legends say all that the charts show, so screen readers skip the charts. */
function ChartsOf({
  coins,
  exchanges,
  onOpen,
}: Allocation & { onOpen: (exchanges: Exchanges) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const summaries = useLedger(ledger => ledger.coins);
  const names = exchangeNames(summaries);
  const byCoin = colorCoins(coins, colors, id => summaries.get(id)?.symbol);
  const byExchange = colorExchanges(exchanges, colors, key => names.get(key));
  return (
    <Card className='pb-1'>
      <View className='flex-row items-center gap-5'>
        <View aria-hidden>
          <PieChart
            donut
            radius={DONUT_RADIUS}
            innerRadius={HOLE_RADIUS}
            innerCircleColor={colors.surface}
            data={byCoin.map(({ fraction, color }) => ({
              value: fraction,
              color,
            }))}
          />
        </View>
        <View testID='by-coin' className='flex-1 gap-1.5'>
          {byCoin.map(slice => (
            <LegendEntry key={slice.color} slice={slice} nameClass='flex-1' />
          ))}
        </View>
      </View>
      <Touch
        aria-label={t('dashboard.byExchange')}
        onPress={() => onOpen('all')}
        className='justify-end pb-1'>
        <SplitBar slices={byExchange} />
      </Touch>
      <View testID='by-exchange' className='flex-row flex-wrap gap-x-2'>
        {byExchange.map(slice => (
          <Touch
            key={slice.color}
            onPress={() => onOpen(slice.keys)}
            className='max-w-full flex-row items-center'>
            <LegendEntry slice={slice} nameClass='shrink' />
            <Icon name='chevron-right' size={16} tone='muted' />
          </Touch>
        ))}
      </View>
    </Card>
  );
}

const legendOf = ({ coins, exchanges }: Allocation) =>
  JSON.stringify(
    [coins, exchanges].map(slices =>
      slices.map(({ keys, percent }) => [keys.slice().sort(), percent]),
    ),
  );

/** The charts are slow to draw, so they wait for a share to move by a whole percent. */
const Charts = memo(ChartsOf, (a, b) => legendOf(a) === legendOf(b));

export function AllocationCard() {
  const { t } = useTranslation();
  const { allocation } = useLivePortfolio();
  const [opened, setOpened] = useState<Exchanges>();
  return allocation.coins.length > 0 ? (
    <>
      <SectionTitle>{t('dashboard.allocation')}</SectionTitle>
      <Charts {...allocation} onOpen={setOpened} />
      {opened ? (
        <HeldOnDialog exchanges={opened} onClose={() => setOpened(undefined)} />
      ) : null}
    </>
  ) : null;
}
