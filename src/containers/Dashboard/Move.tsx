import { View } from 'react-native';
import { Change, Money } from '../../components/Money';
import { fromQuote, roundToRupees } from '../../core/money';
import { useSettings } from '../../hooks/useStores';
import { Text } from '../../styles';

interface MoveProps {
  amount: number;
  percent: number | null;
  period: string;
  testID: string;
}

/** What prices did to the portfolio over a period. */
export function Move({ amount, percent, period, testID }: MoveProps) {
  const hidden = useSettings(settings => settings.hideAmounts);
  return (
    <View
      testID={testID}
      className='shrink flex-row flex-wrap items-baseline justify-center gap-x-1.5'>
      {hidden ? null : (
        <Money
          amount={roundToRupees(fromQuote(amount))}
          size={12}
          precision='rupees'
          signed
        />
      )}
      <Change percent={percent} />
      <Text size={12} tone='muted'>
        {period}
      </Text>
    </View>
  );
}
