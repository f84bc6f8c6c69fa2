import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Text, type IconName } from '../../styles';

interface PanelProps {
  icon: IconName;
  title: string;
  body: string;
  width: number;
  shown: boolean;
}

const TALL_ENOUGH = 720;

export function Panel({
  icon,
  title,
  body,
  width,
  shown,
  children,
}: PropsWithChildren<PanelProps>) {
  const page = { width };
  const { height, fontScale } = useWindowDimensions();
  // The picture gives way, so that the disclaimer is in view.
  const hasPicture = !children || height / fontScale >= TALL_ENOUGH;
  return (
    <ScrollView
      aria-hidden={!shown}
      tabIndex={shown ? 0 : -1}
      style={page}
      contentContainerClassName='grow justify-center gap-4 p-6'>
      {hasPicture ? (
        <View className='mb-4 h-44 w-44 items-center justify-center self-center rounded-full bg-wash'>
          <View className='h-28 w-28 items-center justify-center rounded-full bg-accent'>
            <Icon name={icon} size={56} tone='on-accent' />
          </View>
        </View>
      ) : null}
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
