import { clsx } from 'clsx';
import { View } from 'react-native';
import { cellText, type Row } from '../../reports/document';
import { Text } from '../../styles';
import { Money } from '../Money';
import { Line } from '../Row';

/**
 * A phone is too narrow for a table, so a row's first and last cells share a
 * line, and the cells between them go below with their columns' names.
 */
export function TableRow({ columns, row }: { columns: string[]; row: Row }) {
  const { cells, strong } = row;
  const last = cells[cells.length - 1]!;
  const details = cells
    .map((cell, index) => ({ text: cellText(cell), label: columns[index]! }))
    .slice(1, -1)
    .filter(({ text }) => text !== '');
  const isWide = columns.length > 2;
  return (
    <View className={clsx('px-4 py-1', strong && 'bg-wash')}>
      <Line label={cellText(cells[0]!)} strong={strong || isWide}>
        <View className='flex-row flex-wrap items-baseline justify-end gap-x-2'>
          {isWide && last !== '' ? (
            <Text size={12} tone='muted'>
              {columns[columns.length - 1]}
            </Text>
          ) : null}
          {typeof last !== 'string' && last.kind === 'money' ? (
            <Money amount={last.amount} {...last.style} />
          ) : (
            <Text size={16} font='money'>
              {cellText(last)}
            </Text>
          )}
        </View>
      </Line>
      {details.length > 0 ? (
        <View className='flex-row flex-wrap gap-x-3 pb-1.5'>
          {details.map(({ text, label }) => (
            <Text key={label} size={12} tone='muted' className='max-w-full'>
              {`${label} `}
              <Text size={12}>{text}</Text>
            </Text>
          ))}
        </View>
      ) : null}
    </View>
  );
}
