import { View } from 'react-native';
import { halvesOf, rowKey } from '../../core/trades';
import type { TradeListRow } from '../../models/entry';
import { Icon, Touch } from '../../styles';
import { ListedRow } from './ListedRow';

interface TickRowProps {
  row: TradeListRow;
  ticked: ReadonlySet<string>;
  onToggle: (eventId: string) => void;
}

/** A row while many are being picked. The halves of a pair are picked apart. */
export function TickRow({ row, ticked, onToggle }: TickRowProps) {
  return (row.isPair ? halvesOf(row) : [row]).map((event, index) => {
    const isTicked = ticked.has(rowKey(event));
    return (
      <Touch
        key={index}
        role='checkbox'
        aria-checked={isTicked}
        onPress={() => onToggle(rowKey(event))}>
        <ListedRow
          row={event}
          leading={
            <View className='w-8 items-center'>
              <Icon
                name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              />
            </View>
          }
        />
      </Touch>
    );
  });
}
