import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { costOf } from '../../core/fifo';
import { formatInr } from '../../core/format';
import { resultsUnder, type CoinTax } from '../../core/tax';
import type { FeeReading } from '../../models/filing';
import { Amount } from '../../components/Money';
import { Stat } from '../../components/Row';

const COLUMNS = [
  'proceeds',
  'cost',
  'saleFees',
  'gains',
  'losses',
  'tds',
] as const;

const CHARACTER_WIDTH = 8;
const GUTTERS = 90;

/** A coin's year: proceeds less cost and any deducted fees equals gains less losses. */
export function Grid({
  coin,
  reading,
}: {
  coin: CoinTax;
  reading: FeeReading;
}) {
  const { t } = useTranslation();
  const amounts = {
    ...coin,
    ...resultsUnder(coin, reading),
    cost: costOf(coin),
  };
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(
    ...COLUMNS.map(
      column => formatInr(amounts[column], { precision: 'trim' }).length,
    ),
  );
  const fitsThree =
    3 * longest * CHARACTER_WIDTH * fontScale <= width - GUTTERS;
  return (
    <View className='flex-row flex-wrap gap-y-2'>
      {COLUMNS.map(column => (
        <View
          key={column}
          className={clsx('pr-2', fitsThree ? 'min-w-[33%]' : 'min-w-[50%]')}>
          <Stat label={t(`breakdown.figure.${column}`)}>
            <Amount amount={amounts[column]} size={14} precision='trim' />
          </Stat>
        </View>
      ))}
    </View>
  );
}
