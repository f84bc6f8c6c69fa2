import { clsx } from 'clsx';
import { View } from 'react-native';
import { Money } from '../../components/Money';
import { Line, Stat } from '../../components/Row';
import { cellText, type Cell, type Row } from '../../core/reports/document';
import { Text } from '../../styles';

function Value({ cell, size }: { cell: Cell; size: 14 | 16 }) {
  return typeof cell !== 'string' && cell.kind === 'money' ? (
    <Money amount={cell.amount} size={size} {...cell.style} />
  ) : (
    <Text size={size}>{cellText(cell)}</Text>
  );
}

/**
 * A phone is too narrow for a table, so a row's first and last cells share a
 * line, and the cells between them go below with their columns' names.
 */
export function TableRow({ columns, row }: { columns: string[]; row: Row }) {
  const { cells, strong } = row;
  const details = cells
    .map((cell, index) => ({ cell, label: columns[index]! }))
    .slice(1, -1)
    .filter(({ cell }) => cell !== '');
  const hasDetails = columns.length > 2;
  return (
    <View className={clsx('px-4 py-1', strong && 'bg-wash')}>
      <Line label={cellText(cells[0]!)} strong={strong || hasDetails}>
        <View className='flex-row flex-wrap items-baseline justify-end gap-x-2'>
          {hasDetails ? (
            <Text size={12} tone='muted'>
              {columns[columns.length - 1]}
            </Text>
          ) : null}
          <Value cell={cells[cells.length - 1]!} size={16} />
        </View>
      </Line>
      <View className='flex-row flex-wrap'>
        {details.map(({ cell, label }) => (
          <View key={label} className='w-1/2 pb-2 pr-2'>
            <Stat label={label}>
              <Value cell={cell} size={14} />
            </Stat>
          </View>
        ))}
      </View>
    </View>
  );
}
