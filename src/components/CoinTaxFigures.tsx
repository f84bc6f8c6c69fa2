import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatInr } from '../core/format';
import { amountIn, type CoinTax } from '../core/tax';
import { Amount } from './Money';
import { Stat } from './Row';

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

/** A coin's year: proceeds less cost and fees equals gains less losses. */
export function CoinTaxFigures({ coin }: { coin: CoinTax }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(
    ...COLUMNS.map(
      column =>
        formatInr(amountIn(coin, column)!, { precision: 'trim' }).length,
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
          <Stat label={t(`tax.column.${column}`)}>
            <Amount
              amount={amountIn(coin, column)}
              size={14}
              precision='trim'
            />
          </Stat>
        </View>
      ))}
    </View>
  );
}
