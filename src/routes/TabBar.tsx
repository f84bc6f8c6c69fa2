import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParams } from '../models/routes';
import { Icon, Text, Touch, type IconName } from '../styles';

const ICONS: Record<keyof TabParams, IconName> = {
  Dashboard: 'view-dashboard-outline',
  Market: 'chart-line',
  Trades: 'swap-horizontal',
  Tax: 'file-percent-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const aboveHomeBar = { paddingBottom: insets.bottom };
  return (
    <View
      role='tablist'
      className='flex-row border-t border-line bg-surface'
      style={aboveHomeBar}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const tone = selected ? 'ink' : 'muted';
        return (
          <Touch
            key={route.key}
            role='tab'
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className='flex-1 items-center py-2'>
            <Icon name={ICONS[name]} tone={tone} />
            <Text
              size={12}
              font='bold'
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
