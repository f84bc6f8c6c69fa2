import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSettings } from '../hooks/useStores';
import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type Colors = (typeof palette)[Scheme];

/** For charts and coin badges. Each carries white text at a contrast of 4.5. */
export const SERIES_COLORS = [
  '#B85C00',
  '#5566CC',
  '#7B4FD0',
  '#1F76B8',
  '#2F7F3F',
  '#B83C78',
  '#8A6D12',
  '#566171',
] as const;

export function useScheme(): Scheme {
  const chosen = useSettings(settings => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

/** For props that take a colour rather than a class. */
export const useColors = (): Colors => palette[useScheme()];

const asVariables = (colors: Colors) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [`--${token}`, color]),
    ),
  );

const VARIABLES = {
  light: asVariables(palette.light),
  dark: asVariables(palette.dark),
};

/** Gives its children the theme's variables. Each modal needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className='flex-1' style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
