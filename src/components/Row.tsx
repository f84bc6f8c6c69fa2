import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touch } from '../styles';

interface RowProps {
  title: string;
  /** Beside the title, such as a Tag. */
  tag?: ReactNode;
  subtitle?: ReactNode;
  /** Its words are few, so they claim no more room than they fill. */
  brief?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** For a row that folds others away. */
  expanded?: boolean;
}

const ROW = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5';

export function Row({
  title,
  tag,
  subtitle,
  brief,
  leading,
  trailing,
  onPress,
  expanded,
}: RowProps) {
  const content = (
    <>
      {leading}
      {/* A wide figure drops below the words rather than squeezing them. */}
      <View className='flex-1 flex-row flex-wrap items-center gap-x-3'>
        <View className={clsx('max-w-full grow', !brief && 'basis-[120px]')}>
          <View className='flex-row items-center gap-1.5'>
            <Text size={16} font='strong' numberOfLines={3} className='shrink'>
              {title}
            </Text>
            {tag}
          </View>
          {subtitle ? (
            <Text size={12} tone='muted'>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? (
          <View className='ml-auto max-w-full items-end'>{trailing}</View>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} aria-expanded={expanded} className={ROW}>
      {content}
    </Touch>
  ) : (
    <View className={ROW}>{content}</View>
  );
}

interface LineProps {
  label: string;
  /** What the figure means, in plain words. */
  hint?: string;
  /** An inline Info, beside the label. */
  info?: ReactNode;
  strong?: boolean;
  testID?: string;
}

/** A labelled figure inside a Card. */
export function Line({
  label,
  hint,
  info,
  strong,
  testID,
  children,
}: PropsWithChildren<LineProps>) {
  return (
    <View className='py-1.5'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <View className='shrink flex-row items-baseline'>
          <Text font={strong ? 'bold' : 'text'} className='shrink'>
            {label}
          </Text>
          {info}
        </View>
        <View testID={testID} className='ml-auto max-w-full'>
          {children}
        </View>
      </View>
      {hint ? (
        <Text size={12} tone='muted'>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function Divider() {
  return <View className='my-1.5 h-px bg-line' />;
}

/** A caption over a figure. Several sit side by side in a StatCard. */
export function Stat({
  label,
  testID,
  children,
}: PropsWithChildren<{ label: string; testID?: string }>) {
  return (
    <View className='max-w-full'>
      <Text size={12} tone='muted'>
        {label}
      </Text>
      <View testID={testID}>{children}</View>
    </View>
  );
}

export function StatCard({ children }: PropsWithChildren) {
  return (
    <View className='flex-row flex-wrap justify-between gap-x-4 gap-y-2 rounded-xl border border-line bg-surface px-4 py-3'>
      {children}
    </View>
  );
}

export function Tag({
  label,
  className,
}: {
  label: string;
  className?: string;
}) {
  return (
    <View className={clsx('rounded bg-wash px-1.5', className)}>
      <Text size={12} font='strong' tone='wash-ink'>
        {label}
      </Text>
    </View>
  );
}
