import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, type IconName } from '../../styles';

interface PanelProps {
  icon: IconName;
  title: string;
  body: string;
  width: number;
  shown: boolean;
}

export function Panel({
  icon,
  title,
  body,
  width,
  shown,
  children,
}: PropsWithChildren<PanelProps>) {
  const page = { width };
  return (
    <ScrollView
      aria-hidden={!shown}
      tabIndex={shown ? 0 : -1}
      style={page}
      contentContainerClassName='grow justify-center gap-4 p-6'>
      <View className='mb-4 h-44 w-44 items-center justify-center self-center rounded-full bg-wash'>
        <View className='h-28 w-28 items-center justify-center rounded-full bg-accent'>
          <Icon name={icon} size={56} tone='on-accent' />
        </View>
      </View>
      <Text role='heading' size={28} font='bold' className='text-center'>
        {title}
      </Text>
      <Text size={16} tone='muted' className='text-center'>
        {body}
      </Text>
      {children}
    </ScrollView>
  );
}
