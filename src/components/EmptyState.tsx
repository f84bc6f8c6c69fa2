import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '../styles';
import { Button } from './Button';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className='items-center gap-2 px-4 py-10'>
      <View className='mb-2 h-16 w-16 items-center justify-center rounded-full bg-wash'>
        <Icon name={icon} size={32} tone='wash-ink' />
      </View>
      <Text role='heading' size={20} font='bold' className='text-center'>
        {title}
      </Text>
      <Text tone='muted' className='text-center'>
        {text}
      </Text>
      {children ? (
        <View className='mt-4 gap-2 self-stretch'>{children}</View>
      ) : null}
    </View>
  );
}

export function NoTrades() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon='book-open-outline'
      title={t('common.noTrades')}
      text={t('common.noTradesHint')}>
      <Button
        label={t('common.importCsv')}
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        kind='secondary'
        label={t('common.addTrade')}
        onPress={() => navigation.navigate('TradeForm')}
      />
    </EmptyState>
  );
}
