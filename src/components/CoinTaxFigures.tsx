import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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

/** A coin's year: proceeds less cost and fees equals gains less losses. */
export function CoinTaxFigures({ coin }: { coin: CoinTax }) {
  const { t } = useTranslation();
  return (
    <View className='flex-row flex-wrap gap-y-2'>
      {COLUMNS.map(column => (
        <View key={column} className='min-w-[33%] pr-2'>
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
