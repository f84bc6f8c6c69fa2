import { clsx } from 'clsx';
import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '../styles';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      {...props}
      className={clsx(
        'rounded-xl border border-line bg-surface p-4',
        className,
      )}
    />
  );
}

/** One row's part of a card, for lists that draw only the rows in view. */
export function CardSlice({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-t border-line bg-surface',
        first && 'rounded-t-xl',
        last && 'rounded-b-xl border-b',
      )}>
      {children}
    </View>
  );
}

/** A card of a few rows with lines between them. Long lists use CardList. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice
          key={(row as { key?: string }).key ?? index}
          first={index === 0}
          last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

/** The spaced caption over a group. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role='heading'
      size={12}
      tone='muted'
      className='mt-2 uppercase tracking-[1.5px]'>
      {children}
    </Text>
  );
}

export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text size={12} tone='muted' className='text-center'>
      {children}
    </Text>
  );
}
