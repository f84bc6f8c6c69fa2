import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../styles';

interface HeroProps {
  label: string;
  /** Tinted buttons, each with `grow`. */
  actions?: ReactNode;
}

/** A screen's headline figure, above a curved foot. */
export function Hero({
  label,
  actions,
  children,
}: PropsWithChildren<HeroProps>) {
  return (
    <View className='rounded-b-hero bg-surface px-5 pb-5'>
      <View className='items-center'>
        <Text size={12} tone='muted' className='text-center'>
          {label}
        </Text>
        {children}
      </View>
      {actions ? (
        <View className='mt-4 flex-row flex-wrap gap-2'>{actions}</View>
      ) : null}
    </View>
  );
}
